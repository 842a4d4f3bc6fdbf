// Package httpapi serves the OpenAPI contract with Gin. Its handlers decode, call a service and respond.
package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/config"
)

const serverTimeHeader = "X-Server-Time"

// Options holds what NewRouter needs besides the services.
type Options struct {
	Config  config.Config
	Clock   clockwork.Clock
	Metrics prometheus.Registerer
	// CheckReadiness returns an error while the instance cannot serve requests.
	CheckReadiness func(ctx context.Context) error
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler for the API, the health checks and the web app.
func NewRouter(services Services, options Options) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI file: %w", err)
	}
	router := gin.New()
	router.MaxMultipartMemory = 1 << 20 // Larger uploads are buffered in a temporary file.
	if err := router.SetTrustedProxies(options.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, recordDuration(options.Metrics), renderError, gin.CustomRecoveryWithWriter(nil, reportPanic))
	router.Use(allowAppOrigins(options.Config))

	router.GET("/healthz", func(c *gin.Context) { c.String(http.StatusOK, "ok") })
	router.GET("/readyz", reportReadiness(options.CheckReadiness))
	router.NoRoute(serveWebApp(options.Config.WebDirectory))

	operations := router.Group(api.BasePath,
		setAPIHeaders(options.Clock), findOperation(spec), authenticate(services.Accounts), validateRequest)
	RegisterHandlersWithOptions(operations, &handlers{Services: services}, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "%s", err))
		},
	})
	return router, nil
}

func allowAppOrigins(settings config.Config) gin.HandlerFunc {
	origins := settings.AppOrigins()
	return cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool { return slices.Contains(origins, origin) },
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{serverTimeHeader},
		MaxAge:          2 * time.Hour,
	})
}

func setAPIHeaders(clock clockwork.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header(serverTimeHeader, clock.Now().UTC().Format("2006-01-02T15:04:05.000Z"))
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
	}
}

func reportReadiness(checkReadiness func(context.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := checkReadiness(c.Request.Context()); err != nil {
			abortWithError(c, apperror.New(api.ErrorCodeUnavailable, "PostgreSQL is unreachable"))
			return
		}
		c.String(http.StatusOK, "ok")
	}
}

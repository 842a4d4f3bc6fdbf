package httpapi

import (
	"strconv"
	"time"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// recordDuration observes each request by operation and status. Requests outside the API share one label.
func recordDuration(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "tilelight_http_request_duration_seconds",
		Help: "Duration of HTTP requests. For streamPanel it is the lifetime of the stream.",
	}, []string{"operation", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		observeRequest(durations, c, time.Since(startedAt))
	}
}

func observeRequest(durations *prometheus.HistogramVec, c *gin.Context, duration time.Duration) {
	operationID := "other"
	if route, ok := c.Value(routeKey).(*routers.Route); ok {
		operationID = route.Operation.OperationID
	}
	durations.WithLabelValues(operationID, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
}

// Package app wires the server from a Dependencies value. Both entry points and the tests use it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"tilelight/server/internal/config"
	"tilelight/server/internal/httpapi"
	"tilelight/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a 20 MB upload on a slow connection. Streams renew their own deadlines.
	transferTimeout = 3 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// App is one server instance.
type App struct {
	Handler        http.Handler
	MetricsHandler http.Handler
	Services       httpapi.Services
	Jobs           *jobs.Runner
	config         config.Config
}

// New wires an instance. It starts nothing.
func New(dependencies Dependencies) (*App, error) {
	runner := jobs.NewRunner(dependencies.Redis)
	services := newServices(dependencies, runner)
	registry := newMetricsRegistry(dependencies.DB, services.Streams)
	handler, err := httpapi.NewRouter(services, httpapi.Options{
		Config:  dependencies.Config,
		Clock:   dependencies.Clock,
		Metrics: registry,
		// Redis is not checked: without it, streams still follow changes through PostgreSQL.
		CheckReadiness: dependencies.DB.Pool.Ping,
	})
	if err != nil {
		return nil, err
	}
	return &App{
		Handler:        handler,
		MetricsHandler: newMetricsHandler(registry),
		Services:       services,
		Jobs:           runner,
		config:         dependencies.Config,
	}, nil
}

// Run serves HTTP and runs the background jobs until ctx is canceled, then stops gracefully.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error { return a.Services.Streams.Run(ctx) })
	group.Go(func() error { return serveHTTP(ctx, a.config.ListenAddress, a.Handler) })
	if a.config.MetricsAddress != "" {
		group.Go(func() error { return serveHTTP(ctx, a.config.MetricsAddress, a.MetricsHandler) })
	}
	return group.Wait()
}

func serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	server := &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	shutdownResult := make(chan error, 1)
	context.AfterFunc(ctx, func() {
		shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
		defer cancel()
		shutdownResult <- server.Shutdown(shutdownCtx)
	})

	slog.Info("listening", "address", address)
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve on %s: %w", address, err)
	}
	return <-shutdownResult
}

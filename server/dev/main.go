// Command dev runs the server for `npm run dev` and the browser tests. It creates and migrates its own
// database, and injects an adjustable clock and the fake receipt verifiers.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"tilelight/server/internal/app"
	"tilelight/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	if err := prepareDatabase(ctx); err != nil {
		return err
	}
	if err := prepareRedis(); err != nil {
		return err
	}
	settings, err := config.Load()
	if err != nil {
		return fmt.Errorf("invalid settings:\n%w", err)
	}
	slog.SetLogLoggerLevel(settings.LogLevel)

	clock := newAdjustableClock()
	dependencies, err := app.OpenDependencies(ctx, settings, clock)
	if err != nil {
		return err
	}
	defer dependencies.Close()
	dependencies.Verifiers = newFakeVerifiers()
	instance, err := app.New(dependencies)
	if err != nil {
		return err
	}

	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev/clock", clock.handleRead)
	mux.HandleFunc("POST /dev/clock", clock.handleAdvance)
	mux.Handle("/", instance.Handler)
	instance.Handler = mux
	return instance.Run(ctx)
}

// Command tilelight is the production server and its operator tools.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/app"
	"tilelight/server/internal/config"
	"tilelight/server/migrations"
)

const usage = `Usage: tilelight COMMAND

Commands:
  serve          serve the API and the web app, and run background jobs
  migrate        apply pending database migrations
  grant-license  add paid time to a location without a store; see grant-license --help

Settings are environment variables; docs/deployment.md lists them.`

var commands = map[string]func(ctx context.Context, args []string) error{
	"serve":         runServe,
	"migrate":       runMigrate,
	"grant-license": runGrantLicense,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "tilelight:", err)
		os.Exit(1)
	}
}

func runServe(ctx context.Context, _ []string) error {
	return runWithApp(ctx, func(instance *app.App) error { return instance.Run(ctx) })
}

func runMigrate(context.Context, []string) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	return migrations.Apply(databaseURL)
}

// runWithApp wires an instance to the real services for the duration of run.
func runWithApp(ctx context.Context, run func(instance *app.App) error) error {
	settings, err := config.Load()
	if err != nil {
		return fmt.Errorf("invalid settings:\n%w", err)
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	dependencies, err := app.OpenDependencies(ctx, settings, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	defer dependencies.Close()
	instance, err := app.New(dependencies)
	if err != nil {
		return err
	}
	return run(instance)
}

// Package device stores the devices, states and scenes of a location, and sends commands to them.
package device

import (
	"context"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/outage"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/stream"
)

const (
	// RetentionTimer names the timer that deletes old history events and command logs.
	RetentionTimer = "device:retention"

	eventRetention      = 7 * 24 * time.Hour
	commandLogRetention = 90 * 24 * time.Hour
)

// Service holds the device rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Access    *access.Service
	Hub       hub.Client
	Gateway   *gateway.Service
	Outages   *outage.Monitor
	Limiter   *ratelimit.Limiter
	Publisher *stream.Publisher
}

// RegisterJobs adds the service's timer and task handler to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: RetentionTimer, Schedule: "*/10 * * * *", Run: s.deleteOldRows})
	jobs.AddHandler(runner, statusReadTask, s.readUnconfirmedStatus)
}

func (s *Service) deleteOldRows(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.DB.DeleteOldDeviceEvents(ctx, now.Add(-eventRetention)),
		s.DB.DeleteOldCommandLogs(ctx, now.Add(-commandLogRetention)),
	)
}

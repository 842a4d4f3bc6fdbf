// Package outage detects hub events that the server missed, and has their locations synced. The hub
// does not deliver an event again.
package outage

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/database"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/jobs"
)

const (
	// HeartbeatTimer names the timer that records the instance's heartbeat and checks for missed events.
	HeartbeatTimer = "outage:heartbeat"
	// DetectionDelay is how long an instance that has started or reconnected waits for another
	// instance's heartbeat. It covers two heartbeats and a second of clock skew.
	DetectionDelay = 3 * time.Second

	heartbeatTimeout = 10 * time.Second
)

// Monitor marks a location as stale, until its next sync, if one of its webhooks could not be stored.
// It marks every location after a period in which no instance could store any.
type Monitor struct {
	db      *database.DB
	clock   clockwork.Clock
	gateway *gateway.Service
	// availableSince is the instance's start or its last failed heartbeat. Only HeartbeatTimer uses it.
	availableSince time.Time

	mutex            sync.Mutex
	missedInstallIDs map[string]struct{}
}

// NewMonitor returns the Monitor of an instance that starts now.
func NewMonitor(db *database.DB, clock clockwork.Clock, hubGateway *gateway.Service) *Monitor {
	return &Monitor{db: db, clock: clock, gateway: hubGateway, availableSince: clock.Now(), missedInstallIDs: map[string]struct{}{}}
}

// RegisterJobs adds the monitor's timer to runner.
func (m *Monitor) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: HeartbeatTimer, Schedule: "@every 1s", Run: m.detectMissedEvents})
}

// RecordMissedWebhooks notes that a webhook of each of installIDs was not stored. It does no I/O,
// because the usual cause is that PostgreSQL is unreachable.
func (m *Monitor) RecordMissedWebhooks(installIDs ...string) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for _, installID := range installIDs {
		m.missedInstallIDs[installID] = struct{}{}
	}
}

func (m *Monitor) takeMissedInstallIDs() []string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	defer clear(m.missedInstallIDs)
	return slices.Collect(maps.Keys(m.missedInstallIDs))
}

func (m *Monitor) detectMissedEvents(ctx context.Context) error {
	if m.clock.Since(m.availableSince) < DetectionDelay {
		return nil
	}
	installIDs := m.takeMissedInstallIDs()
	staleCount, err := m.recordHeartbeat(ctx, installIDs)
	if err != nil {
		m.availableSince = m.clock.Now()
		m.RecordMissedWebhooks(installIDs...)
		return fmt.Errorf("record heartbeat: %w", err)
	}
	if staleCount == 0 {
		return nil
	}
	slog.Info("syncing locations that may have missed hub events", "locationCount", staleCount)
	return m.gateway.EnqueueDueSyncs(ctx)
}

// recordHeartbeat returns the number of locations that it marked as stale. Their open streams find the
// new revision in the periodic recheck.
func (m *Monitor) recordHeartbeat(ctx context.Context, missedInstallIDs []string) (staleCount int64, err error) {
	ctx, cancel := context.WithTimeout(ctx, heartbeatTimeout)
	defer cancel()
	now := m.clock.Now()
	err = m.db.RunInTx(ctx, func(queries *database.Queries) error {
		lastHeartbeatAt, err := queries.LockHeartbeat(ctx)
		if err != nil {
			return err
		}
		if lastHeartbeatAt.Before(m.availableSince) {
			staleCount, err = queries.InvalidateLocations(ctx, database.InvalidateLocationsParams{Now: now})
		} else if len(missedInstallIDs) > 0 {
			staleCount, err = queries.InvalidateLocations(ctx, database.InvalidateLocationsParams{InstallIDs: missedInstallIDs, Now: now})
		}
		if err != nil {
			return err
		}
		return queries.RecordHeartbeat(ctx, now)
	})
	return staleCount, err
}

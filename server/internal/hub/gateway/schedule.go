package gateway

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"tilelight/server/internal/database"
)

const (
	// SyncTask is the task that syncs a location if its next_sync_at has passed. Its payload is the
	// location's id. PostgreSQL holds the schedule, so a duplicate task does nothing and a lost one is
	// queued again by EnqueueDueSyncs.
	SyncTask = "location:sync"

	// requestedSyncDelay lets one sync cover a burst of lifecycle events.
	requestedSyncDelay = time.Second
	minOutageRetry     = 5 * time.Second
	maxOutageRetry     = 30 * time.Minute
)

// RequestSync schedules a full sync of locationID for the next few seconds.
func (s *Service) RequestSync(ctx context.Context, locationID uuid.UUID) error {
	return s.ScheduleFullSync(ctx, locationID, 0)
}

// ScheduleFullSync schedules a sync that also reads rooms and scenes and checks the subscriptions,
// unless one is due earlier.
func (s *Service) ScheduleFullSync(ctx context.Context, locationID uuid.UUID, delay time.Duration) error {
	rowCount, err := s.DB.ScheduleFullSync(ctx, database.ScheduleFullSyncParams{ID: locationID, SyncAt: s.Clock.Now().Add(delay)})
	if err != nil {
		return fmt.Errorf("schedule sync of location %s: %w", locationID, err)
	}
	// An overdue sync has no task until the next EnqueueDueSyncs, which an immediate request does not wait for.
	if rowCount > 0 || delay == 0 {
		s.EnqueueDelayed(ctx, SyncTask, locationID, delay+requestedSyncDelay)
	}
	return nil
}

// EnqueueDelayed queues a task that runs once after delay. A failure is only logged, because the
// periodic sync repairs whatever the task would have.
func (s *Service) EnqueueDelayed(ctx context.Context, taskType string, payload any, delay time.Duration) {
	if err := s.Jobs.Enqueue(ctx, taskType, payload, asynq.MaxRetry(0), asynq.ProcessIn(delay)); err != nil {
		slog.Warn("enqueue delayed task", "error", err)
	}
}

// EnqueueDueSyncs queues a SyncTask for each location whose next_sync_at has passed.
func (s *Service) EnqueueDueSyncs(ctx context.Context) error {
	locationIDs, err := s.DB.ListLocationsToSync(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list locations to sync: %w", err)
	}
	return s.enqueueEach(ctx, SyncTask, locationIDs)
}

// RecordOutage marks the location's states as stale and schedules the sync that ends that. The delay is
// a tenth of the outage so far: a short outage ends promptly and a long one costs few calls.
func (s *Service) RecordOutage(ctx context.Context, location database.Location) error {
	delay := minOutageRetry
	if location.UnreachableSince != nil {
		delay = min(max(s.Clock.Since(*location.UnreachableSince)/10, minOutageRetry), maxOutageRetry)
	}
	return errors.Join(s.MarkStale(ctx, location.ID), s.ScheduleFullSync(ctx, location.ID, delay))
}

// MarkStale marks the states of locationID as stale until a sync succeeds.
func (s *Service) MarkStale(ctx context.Context, locationID uuid.UUID) error {
	rowCount, err := s.DB.MarkHubUnreachable(ctx, database.MarkHubUnreachableParams{ID: locationID, Now: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("mark hub of location %s as unreachable: %w", locationID, err)
	}
	if rowCount > 0 {
		s.Publisher.PublishLocationChange(ctx, locationID)
	}
	return nil
}

package gateway

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"tilelight/server/internal/hub"
	"tilelight/server/internal/jobs"
)

const taskUniquenessWindow = time.Minute

// ReleaseIfUnused uninstalls and deletes an authorization that no location or consent refers to.
// TokenTimer retries after a failure.
func (s *Service) ReleaseIfUnused(ctx context.Context, authorizationID uuid.UUID) error {
	isUnused, err := s.DB.IsHubAuthorizationUnused(ctx, authorizationID)
	if err != nil || !isUnused {
		return err
	}
	err = s.Call(ctx, authorizationID, func(token hub.Token) error { return s.Hub.Uninstall(ctx, token) })
	if err != nil && !errors.Is(err, hub.ErrUnauthorized) && !errors.Is(err, hub.ErrNotFound) {
		return fmt.Errorf("uninstall authorization %s: %w", authorizationID, err)
	}
	return s.DB.DeleteHubAuthorization(ctx, authorizationID)
}

// refreshIdleToken also covers expired locations, whose refresh token would lapse after 30 days unused.
func (s *Service) refreshIdleToken(ctx context.Context, authorizationID uuid.UUID) error {
	authorization, err := s.DB.GetHubAuthorization(ctx, authorizationID)
	if err != nil || authorization.RefreshAt.After(s.Clock.Now()) {
		return err
	}
	if _, err := s.refreshToken(ctx, authorization); !errors.Is(err, hub.ErrUnauthorized) {
		return err
	}
	return nil
}

func (s *Service) enqueueTokenTasks(ctx context.Context) error {
	dueIDs, err := s.DB.ListHubAuthorizationsToRefresh(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list authorizations to refresh: %w", err)
	}
	unusedIDs, err := s.DB.ListUnusedHubAuthorizations(ctx)
	if err != nil {
		return fmt.Errorf("list unused authorizations: %w", err)
	}
	return errors.Join(s.enqueueEach(ctx, refreshTask, dueIDs), s.enqueueEach(ctx, releaseTask, unusedIDs))
}

// enqueueEach queues one task per id. The tasks have no retries, because their timer finds the id again.
func (s *Service) enqueueEach(ctx context.Context, taskType string, ids []uuid.UUID) error {
	for _, id := range ids {
		err := s.Jobs.Enqueue(ctx, taskType, id, asynq.Queue(jobs.BulkQueue), asynq.MaxRetry(0), asynq.Unique(taskUniquenessWindow))
		if err != nil {
			return err
		}
	}
	return nil
}

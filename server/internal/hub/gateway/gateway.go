// Package gateway calls the hub on behalf of a location. It owns the stored tokens, and records what
// each call reveals about the authorization and the hub's reachability.
package gateway

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

const (
	// TokenTimer names the timer that refreshes idle tokens and releases unused authorizations.
	TokenTimer  = "gateway:tokens"
	refreshTask = "gateway:refresh"
	releaseTask = "gateway:release"
)

// Service holds the rules for hub authorizations.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Hub       hub.Client
	Keyring   *secret.Keyring
	Publisher *stream.Publisher
	Jobs      *jobs.Runner
	// RefreshSlots bounds the concurrent token refreshes.
	RefreshSlots *semaphore.Weighted
}

// RegisterJobs adds the service's timer and task handlers to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: TokenTimer, Schedule: "*/15 * * * *", Run: s.enqueueTokenTasks})
	jobs.AddHandler(runner, refreshTask, s.refreshIdleToken)
	jobs.AddHandler(runner, releaseTask, s.ReleaseIfUnused)
}

// GetActiveLocation returns locationID and true, or false if it is expired, unauthorized or deleted and
// therefore makes no device calls.
func (s *Service) GetActiveLocation(ctx context.Context, locationID uuid.UUID) (database.Location, bool, error) {
	row, err := s.DB.GetLocationWithConnector(ctx, locationID)
	if err != nil && !database.IsNoRows(err) {
		return database.Location{}, false, fmt.Errorf("get location %s: %w", locationID, err)
	}
	return row.Location, err == nil && connector.RequireActive(row.Connector, s.Clock.Now()) == nil, nil
}

// CallForLocation is Call with the location's authorization. An outage also marks the hub unreachable.
func (s *Service) CallForLocation(ctx context.Context, location database.Location, call func(hub.Token) error) error {
	err := s.Call(ctx, location.AuthorizationID, call)
	if errors.Is(err, hub.ErrUnavailable) && ctx.Err() == nil {
		return errors.Join(err, s.RecordOutage(ctx, location))
	}
	return err
}

// ToAppError adds the matching API error to a hub error, which stays in the chain for the request log.
// It returns any other error unchanged.
func ToAppError(err error) error {
	var appErr *apperror.Error
	switch {
	case errors.Is(err, hub.ErrUnauthorized):
		appErr = apperror.New(api.ErrorCodeReconnectNeeded, "the hub refused the authorization")
	case errors.Is(err, hub.ErrRateLimited):
		appErr = apperror.New(api.ErrorCodeRateLimited, "the hub's rate limit is exceeded")
	case errors.Is(err, hub.ErrRejected):
		appErr = apperror.New(api.ErrorCodeCommandFailed, "the hub rejected the request")
	case errors.Is(err, hub.ErrUnavailable), errors.Is(err, hub.ErrNotFound):
		appErr = apperror.New(api.ErrorCodeHubUnavailable, "the hub is unavailable")
	default:
		return err
	}
	return fmt.Errorf("%w: %w", appErr, err)
}

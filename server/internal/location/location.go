// Package location links hub locations to accounts and keeps their stored data in sync with the hub.
package location

import (
	"context"
	"fmt"
	"log/slog"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

const (
	// SyncTimer names the timer that queues the syncs that are due.
	SyncTimer = "location:sync"
	// ConsentExpiryTimer names the timer that deletes abandoned consents.
	ConsentExpiryTimer = "location:consentExpiry"
)

// Service holds the location rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Access    *access.Service
	Hub       hub.Client
	Gateway   *gateway.Service
	Keyring   *secret.Keyring
	Limiter   *ratelimit.Limiter
	Publisher *stream.Publisher
	// AppOrigins lists the origins, besides the app's URL scheme, to which a consent can return.
	AppOrigins []string
}

// RegisterJobs adds the service's timers and task handler to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: SyncTimer, Schedule: "@every 15s", Run: s.Gateway.EnqueueDueSyncs})
	runner.AddTimer(jobs.Timer{Name: ConsentExpiryTimer, Schedule: "@hourly", Run: func(ctx context.Context) error {
		return s.DB.DeleteExpiredHubConsents(ctx, s.Clock.Now())
	}})
	jobs.AddHandler(runner, gateway.SyncTask, s.syncIfDue)
}

// ListLocations returns the principal's locations, oldest first.
func (s *Service) ListLocations(ctx context.Context, principal access.Principal) (api.LocationList, error) {
	rows, err := s.DB.ListLocationSummaries(ctx, principal.UserID)
	if err != nil {
		return api.LocationList{}, fmt.Errorf("list locations of user %s: %w", principal.UserID, err)
	}
	locations := make([]api.Location, len(rows))
	for index, row := range rows {
		locations[index] = api.Location{
			ID:               row.Location.ID,
			OwnerID:          row.Location.OwnerID,
			HubLocationID:    row.Location.HubLocationID,
			Name:             row.Location.Name,
			ConnectorState:   connector.GetState(row.Connector, s.Clock.Now()),
			TrialEndsAt:      row.Connector.TrialEndsAt,
			LicenseEndsAt:    row.Connector.LicenseEndsAt,
			PurchaseRef:      row.Location.PurchaseRef,
			DeviceCount:      int(row.DeviceCount),
			PanelCount:       int(row.PanelCount),
			TemperatureScale: row.Location.TemperatureScale,
			IsHubReachable:   row.Location.IsHubReachable,
			LastSyncAt:       row.Location.LastSyncAt,
		}
	}
	return api.LocationList{Items: locations}, nil
}

// GetLocation returns one of the principal's locations.
func (s *Service) GetLocation(ctx context.Context, principal access.Principal, locationID uuid.UUID) (api.Location, error) {
	locations, err := s.ListLocations(ctx, principal)
	if err != nil {
		return api.Location{}, err
	}
	for _, location := range locations.Items {
		if location.ID == locationID {
			return location, nil
		}
	}
	return api.Location{}, apperror.NotFound("location")
}

// UpdateLocation renames a location. A sync never changes the name back.
func (s *Service) UpdateLocation(
	ctx context.Context, principal access.Principal, locationID uuid.UUID, update api.LocationUpdate,
) (api.Location, error) {
	if err := s.Access.RequireLocationOwner(ctx, principal, locationID); err != nil {
		return api.Location{}, err
	}
	if err := s.DB.RenameLocation(ctx, database.RenameLocationParams{ID: locationID, Name: strings.TrimSpace(update.Name)}); err != nil {
		return api.Location{}, fmt.Errorf("rename location %s: %w", locationID, err)
	}
	s.Publisher.PublishLocationChange(ctx, locationID)
	return s.GetLocation(ctx, principal, locationID)
}

// DeleteLocation deletes a location with its panels, tiles and shares. Its trial and license remain.
func (s *Service) DeleteLocation(ctx context.Context, principal access.Principal, locationID uuid.UUID) error {
	if err := s.Access.RequireLocationOwner(ctx, principal, locationID); err != nil {
		return err
	}
	return s.deleteLocations(ctx, database.DeleteLocationsParams{OwnerID: principal.UserID, ID: &locationID})
}

// DeleteAllLocations deletes every location of ownerID, in preparation for deleting the account.
func (s *Service) DeleteAllLocations(ctx context.Context, ownerID uuid.UUID) error {
	return s.deleteLocations(ctx, database.DeleteLocationsParams{OwnerID: ownerID})
}

func (s *Service) deleteLocations(ctx context.Context, params database.DeleteLocationsParams) error {
	var rows []database.DeleteLocationsRow
	// The cascade locks devices before panels, and an edit locks them in the opposite order.
	err := s.DB.RunInOwnerTx(ctx, params.OwnerID, func(queries *database.Queries) (err error) {
		rows, err = queries.DeleteLocations(ctx, params)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete locations of user %s: %w", params.OwnerID, err)
	}
	for _, row := range rows {
		s.Publisher.PublishLocationChange(ctx, row.ID)
		s.releaseAuthorization(ctx, row.AuthorizationID)
	}
	return nil
}

// releaseAuthorization does not fail the caller's request, because gateway.TokenTimer retries.
func (s *Service) releaseAuthorization(ctx context.Context, authorizationID uuid.UUID) {
	if err := s.Gateway.ReleaseIfUnused(ctx, authorizationID); err != nil {
		slog.Warn("release hub authorization", "error", err)
	}
}

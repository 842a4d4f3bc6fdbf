package location

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

const (
	// TrialDuration is the time from a hub location's first link, by any account, to the end of its trial.
	TrialDuration    = 14 * 24 * time.Hour
	maxLocationCount = 20
)

// CreateLocation links a hub location of a grant and reads its devices. If the principal has already
// linked that hub location, it is reconnected instead.
func (s *Service) CreateLocation(ctx context.Context, principal access.Principal, request api.LocationCreate) (api.Location, error) {
	request.ID = new(api.ResolveID(request.ID))
	var existing *database.Location
	err := s.DB.RunInOwnerTx(ctx, principal.UserID, func(queries *database.Queries) (err error) {
		existing, err = s.linkLocation(ctx, queries, principal.UserID, request)
		return err
	})
	if err != nil {
		return api.Location{}, fmt.Errorf("link hub location %s: %w", request.HubLocationID, err)
	}

	// The link is committed, so the first sync finishes even if the caller disconnects.
	ctx = context.WithoutCancel(ctx)
	locationID := *request.ID
	if existing != nil {
		locationID = existing.ID
		// The previous install is released last, so that its events cover the time until the new subscriptions exist.
		defer s.releaseAuthorization(ctx, existing.AuthorizationID)
	}
	if err := s.syncIfDue(ctx, locationID); err != nil {
		return api.Location{}, err
	}
	return s.GetLocation(ctx, principal, locationID)
}

// ReconnectLocation replaces a location's authorization with that of a grant for the same hub location.
func (s *Service) ReconnectLocation(
	ctx context.Context, principal access.Principal, locationID uuid.UUID, request api.LocationReconnect,
) (api.Location, error) {
	location, err := s.GetLocation(ctx, principal, locationID)
	if err != nil {
		return api.Location{}, err
	}
	return s.CreateLocation(ctx, principal, api.LocationCreate{HubGrantID: request.HubGrantID, HubLocationID: location.HubLocationID})
}

// linkLocation returns the previous row of the location that request refers to, or nil if it is new.
func (s *Service) linkLocation(
	ctx context.Context, queries *database.Queries, ownerID uuid.UUID, request api.LocationCreate,
) (*database.Location, error) {
	rows, err := queries.ListLocationSummaries(ctx, ownerID)
	if err != nil {
		return nil, err
	}
	var existing *database.Location
	for _, row := range rows {
		if row.Location.ID == *request.ID {
			return &row.Location, nil
		}
		if row.Location.HubLocationID == request.HubLocationID {
			existing = &row.Location
		}
	}
	granted, err := s.consumeGrant(ctx, queries, ownerID, request)
	switch {
	case err != nil:
		return nil, err
	case existing != nil:
		return existing, queries.ReplaceLocationAuthorization(ctx, database.ReplaceLocationAuthorizationParams{
			ID:               existing.ID,
			AuthorizationID:  granted.authorizationID,
			TemperatureScale: api.TemperatureScale(granted.TemperatureScale),
			Now:              s.Clock.Now(),
		})
	case len(rows) >= maxLocationCount:
		return nil, apperror.LimitExceeded(api.ErrorCodeLocationLimit, maxLocationCount, "locations per account")
	default:
		return nil, s.insertLocation(ctx, queries, *request.ID, ownerID, granted)
	}
}

func (s *Service) insertLocation(
	ctx context.Context, queries *database.Queries, locationID, ownerID uuid.UUID, granted grantedLocation,
) error {
	now := s.Clock.Now()
	if err := queries.StartTrial(ctx, database.StartTrialParams{HubLocationID: granted.ID, EndsAt: now.Add(TrialDuration)}); err != nil {
		return err
	}
	purchaseRef, err := queries.UpsertEntitlement(ctx, database.UpsertEntitlementParams{OwnerID: ownerID, HubLocationID: granted.ID})
	if err != nil {
		return err
	}
	err = queries.CreateLocation(ctx, database.CreateLocationParams{
		ID:               locationID,
		OwnerID:          ownerID,
		HubLocationID:    granted.ID,
		PurchaseRef:      purchaseRef,
		AuthorizationID:  granted.authorizationID,
		Name:             granted.Name,
		TemperatureScale: api.TemperatureScale(granted.TemperatureScale),
		Now:              now,
	})
	if database.IsViolation(err, "locations_pkey") {
		return apperror.IDConflict(locationID)
	}
	return err
}

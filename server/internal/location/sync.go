package location

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

// The hub's API is metered. At these intervals an idle location makes about 1,900 calls a month.
const (
	syncInterval     = 30 * time.Minute
	fullSyncInterval = 6 * time.Hour
	// syncJitter spreads out the locations that became due together during a restart or an outage.
	syncJitter = 2 * time.Minute

	// syncLease is the time after which a sync is repeated if its instance has not finished it.
	syncLease = 90 * time.Second

	manualSyncInterval = time.Minute
)

// SyncLocation runs a full sync now, unless one began within manualSyncInterval. The response reports a
// failure in isHubReachable or connectorState.
func (s *Service) SyncLocation(ctx context.Context, principal access.Principal, locationID uuid.UUID) (api.Location, error) {
	if err := s.Access.RequireLocationOwner(ctx, principal, locationID); err != nil {
		return api.Location{}, err
	}
	now := s.Clock.Now()
	err := s.DB.ForceFullSync(ctx, database.ForceFullSyncParams{ID: locationID, Now: now, LatestAttemptAt: now.Add(-manualSyncInterval)})
	if err != nil {
		return api.Location{}, fmt.Errorf("force sync of location %s: %w", locationID, err)
	}
	if err := s.syncIfDue(context.WithoutCancel(ctx), locationID); err != nil {
		return api.Location{}, err
	}
	return s.GetLocation(ctx, principal, locationID)
}

// syncIfDue reconciles the location with the hub if its next_sync_at has passed and no other caller
// claims it first. A hub failure is recorded on the location and retried, and is not an error.
func (s *Service) syncIfDue(ctx context.Context, locationID uuid.UUID) error {
	now := s.Clock.Now()
	leaseEndsAt := now.Add(syncLease)
	isFull, err := s.DB.ClaimSync(ctx, database.ClaimSyncParams{ID: locationID, Now: now, LeaseEndsAt: leaseEndsAt})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim sync of location %s: %w", locationID, err)
	}
	location, isActive, err := s.Gateway.GetActiveLocation(ctx, locationID)
	if err != nil {
		return err
	}
	var capabilities []string
	var syncErr error
	if isActive {
		capabilities, syncErr = s.syncContents(ctx, location, isFull)
	}
	err = s.DB.FinishSync(ctx, database.FinishSyncParams{
		ID: locationID, LeaseEndsAt: leaseEndsAt,
		NextSyncAt: now.Add(syncInterval - rand.N(syncJitter)), NextFullSyncAt: now.Add(fullSyncInterval),
	})
	switch {
	case err != nil:
		return fmt.Errorf("finish sync of location %s: %w", locationID, err)
	case syncErr != nil:
		return s.recordSyncFailure(ctx, location, syncErr)
	case isActive && (isFull || !slices.Equal(capabilities, location.SubscribedCapabilities)):
		return s.updateSubscriptions(ctx, location, capabilities)
	default:
		return nil
	}
}

func (s *Service) recordSyncFailure(ctx context.Context, location database.Location, syncErr error) error {
	if errors.Is(syncErr, errSuperseded) {
		return nil
	}
	slog.Warn("sync location", "locationId", location.ID, "error", syncErr)
	if errors.Is(syncErr, hub.ErrUnauthorized) {
		// The gateway has marked the authorization as refused, and only a new consent helps.
		return nil
	}
	return s.Gateway.RecordOutage(ctx, location)
}

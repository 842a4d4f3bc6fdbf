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

	manualSyncInterval = time.Minute
	subscriptionRetry  = 5 * time.Minute
	// subscriptionFollowUp is the delay of the sync that covers the time between a read and a new subscription.
	subscriptionFollowUp = 2 * time.Minute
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
	isFull, err := s.DB.ClaimSync(ctx, database.ClaimSyncParams{
		ID: locationID, Now: now, NextSyncAt: now.Add(syncInterval - rand.N(syncJitter)), NextFullSyncAt: now.Add(fullSyncInterval),
	})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim sync of location %s: %w", locationID, err)
	}
	location, isActive, err := s.Gateway.GetActiveLocation(ctx, locationID)
	if err != nil || !isActive {
		return err
	}

	contents, err := s.readContents(ctx, location, isFull)
	if err != nil {
		return s.recordReadFailure(ctx, location, err)
	}
	capabilities, err := s.storeContents(ctx, contents)
	if errors.Is(err, errSuperseded) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store contents of location %s: %w", locationID, err)
	}
	s.Publisher.PublishLocationChange(ctx, locationID)

	if isFull || !slices.Equal(capabilities, location.SubscribedCapabilities) {
		return s.updateSubscriptions(ctx, location, capabilities)
	}
	return nil
}

func (s *Service) recordReadFailure(ctx context.Context, location database.Location, readErr error) error {
	slog.Warn("read location from the hub", "locationId", location.ID, "error", readErr)
	if errors.Is(readErr, hub.ErrUnauthorized) {
		// The gateway has marked the authorization as refused, and only a new consent helps.
		return nil
	}
	return s.Gateway.MarkUnreachable(ctx, location)
}

func (s *Service) updateSubscriptions(ctx context.Context, location database.Location, capabilities []string) error {
	err := s.Gateway.Call(ctx, location.AuthorizationID, func(token hub.Token) error {
		return s.Hub.Subscribe(ctx, token, location.HubLocationID, capabilities)
	})
	if err != nil {
		slog.Warn("subscribe to hub events", "locationId", location.ID, "error", err)
		if errors.Is(err, hub.ErrRateLimited) || errors.Is(err, hub.ErrUnavailable) {
			return s.Gateway.ScheduleFullSync(ctx, location.ID, subscriptionRetry)
		}
		// A rejection is likely to repeat, so it waits for the next regular sync.
		return nil
	}
	if slices.Equal(capabilities, location.SubscribedCapabilities) {
		return nil
	}
	err = s.DB.SetSubscribedCapabilities(ctx, database.SetSubscribedCapabilitiesParams{
		ID: location.ID, Capabilities: capabilities, FollowUpAt: s.Clock.Now().Add(subscriptionFollowUp),
	})
	if err != nil {
		return fmt.Errorf("store subscriptions of location %s: %w", location.ID, err)
	}
	return nil
}

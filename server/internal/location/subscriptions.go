package location

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

const (
	subscriptionRetryDelay = 5 * time.Minute
	// followUpSyncDelay is the delay of the sync that covers the time between a read and a new subscription.
	followUpSyncDelay = 2 * time.Minute
)

func (s *Service) updateSubscriptions(ctx context.Context, location database.Location, capabilities []string) error {
	err := s.Gateway.Call(ctx, location.AuthorizationID, func(token hub.Token) error {
		return s.Hub.Subscribe(ctx, token, location.HubLocationID, capabilities)
	})
	hasChanged := !slices.Equal(capabilities, location.SubscribedCapabilities)
	if err != nil {
		return s.recordSubscriptionFailure(ctx, location, hasChanged, err)
	}
	if !hasChanged {
		return nil
	}
	err = s.DB.SetSubscribedCapabilities(ctx, database.SetSubscribedCapabilitiesParams{
		ID: location.ID, Capabilities: capabilities, FollowUpAt: s.Clock.Now().Add(followUpSyncDelay),
	})
	if err != nil {
		return fmt.Errorf("store subscriptions of location %s: %w", location.ID, err)
	}
	return nil
}

// recordSubscriptionFailure marks the location as stale if hasChanged, since some devices then send no events.
func (s *Service) recordSubscriptionFailure(ctx context.Context, location database.Location, hasChanged bool, subscribeErr error) error {
	slog.Warn("subscribe to hub events", "locationId", location.ID, "error", subscribeErr)
	if hasChanged {
		if err := s.Gateway.MarkStale(ctx, location.ID); err != nil {
			return err
		}
	}
	if errors.Is(subscribeErr, hub.ErrRateLimited) || errors.Is(subscribeErr, hub.ErrUnavailable) {
		return s.Gateway.ScheduleFullSync(ctx, location.ID, subscriptionRetryDelay)
	}
	// A rejection is likely to repeat, so it waits for the next regular sync.
	return nil
}

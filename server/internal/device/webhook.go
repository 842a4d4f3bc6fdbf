package device

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
)

const webhookTimeout = 15 * time.Second

// ReceiveWebhook authenticates request and applies its events to the locations of its install. It
// accepts events that it has no use for, because the hub disables a target that fails.
func (s *Service) ReceiveWebhook(ctx context.Context, request hub.WebhookRequest) error {
	notification, err := s.Hub.ReceiveWebhook(ctx, request)
	switch {
	case errors.Is(err, hub.ErrInvalidSignature):
		return apperror.New(api.ErrorCodeDenied, "%s", err)
	case errors.Is(err, hub.ErrInvalidMessage):
		return apperror.InvalidField("body", "%s", err)
	case err != nil:
		return gateway.ToAppError(err)
	}
	// The hub does not deliver an event again, so store it even if the hub has stopped waiting.
	if err = s.applyNotification(context.WithoutCancel(ctx), notification); err != nil {
		s.Outages.RecordMissedWebhooks(notification.InstallID)
	}
	return err
}

func (s *Service) applyNotification(ctx context.Context, notification hub.Notification) error {
	ctx, cancel := context.WithTimeout(ctx, webhookTimeout)
	defer cancel()
	if notification.IsUninstalled {
		return s.Gateway.RecordUninstall(ctx, notification.InstallID)
	}
	connectors, err := s.DB.ListInstallConnectors(ctx, notification.InstallID)
	if err != nil {
		return fmt.Errorf("list connectors of install %s: %w", notification.InstallID, err)
	}
	for _, row := range connectors {
		// The states of an expired or unauthorized location are frozen.
		if connector.RequireActive(row, s.Clock.Now()) != nil {
			continue
		}
		if err := s.applyEvents(ctx, row.LocationID, notification); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) applyEvents(ctx context.Context, locationID uuid.UUID, notification hub.Notification) error {
	batch := newReportBatch(locationID, s.Clock.Now(), nil)
	for _, event := range notification.StateEvents {
		batch.addState(event.DeviceID, event.State)
	}
	for _, event := range notification.HealthEvents {
		batch.addHealth(event.DeviceID, event.Health, event.ChangedAt)
	}
	if err := s.storeAndPublish(ctx, batch); err != nil {
		return err
	}
	if notification.HasInventoryChange {
		return s.Gateway.RequestSync(ctx, locationID)
	}
	return nil
}

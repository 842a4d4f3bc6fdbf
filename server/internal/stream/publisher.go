// Package stream fans changes out to the open panel streams of every instance.
package stream

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"tilelight/server/api"
)

const (
	// ChannelName is the Redis channel that carries every change.
	ChannelName    = "tilelight:changes"
	publishTimeout = 3 * time.Second
)

// change is the message that instances exchange through Redis. One of its first four fields is set.
type change struct {
	PanelID    uuid.UUID      `json:"panelId,omitzero"`
	LocationID uuid.UUID      `json:"locationId,omitzero"`
	UserID     uuid.UUID      `json:"userId,omitzero"`
	Kiosk      *kioskDelivery `json:"kiosk,omitzero"`

	Revision     int64                  `json:"revision,omitzero"`
	DeviceEvents []api.DeviceStateEvent `json:"deviceEvents,omitzero"`
}

// Publisher announces committed changes. A failed announcement is only logged: each write also
// increments a revision, from which streams detect a missed change.
type Publisher struct {
	Redis *redis.Client
}

// PublishPanelChange announces that each of panelIDs was deleted or that its revision was incremented.
func (p *Publisher) PublishPanelChange(ctx context.Context, panelIDs ...uuid.UUID) {
	changes := make([]change, len(panelIDs))
	for index, panelID := range panelIDs {
		changes[index] = change{PanelID: panelID}
	}
	p.announceChanges(ctx, changes...)
}

// PublishLocationChange announces that locationID was deleted or that its revision was incremented.
// Its open panels receive a new snapshot.
func (p *Publisher) PublishLocationChange(ctx context.Context, locationID uuid.UUID) {
	p.announceChanges(ctx, change{LocationID: locationID})
}

// PublishDeviceEvents announces the events of one write, which incremented the location's revision by
// one, to revision.
func (p *Publisher) PublishDeviceEvents(ctx context.Context, locationID uuid.UUID, revision int64, events []api.DeviceStateEvent) {
	p.announceChanges(ctx, change{LocationID: locationID, Revision: revision, DeviceEvents: events})
}

// PublishAccessChange announces that a share or session of userID changed or ended.
func (p *Publisher) PublishAccessChange(ctx context.Context, userID uuid.UUID) {
	p.announceChanges(ctx, change{UserID: userID})
}

func (p *Publisher) announceChanges(ctx context.Context, changes ...change) {
	// The write is committed, so publish even if the caller has disconnected.
	if err := p.publishChanges(context.WithoutCancel(ctx), changes...); err != nil {
		slog.Warn("announce changes", "error", err)
	}
}

func (p *Publisher) publishChanges(ctx context.Context, changes ...change) error {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	for _, message := range changes {
		payload, err := json.Marshal(message)
		if err != nil {
			return fmt.Errorf("encode change: %w", err)
		}
		if err := p.Redis.Publish(ctx, ChannelName, payload).Err(); err != nil {
			return fmt.Errorf("publish to %s: %w", ChannelName, err)
		}
	}
	return nil
}

// Package stream fans changes out to the open panel streams of every instance.
package stream

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"tilelight/server/api"
)

const (
	channelName    = "tilelight:changes"
	publishTimeout = 500 * time.Millisecond
)

// change is the message that instances exchange through Redis.
type change struct {
	PanelID      uuid.UUID              `json:"panelId,omitzero"`
	LocationID   uuid.UUID              `json:"locationId,omitzero"`
	UserID       uuid.UUID              `json:"userId,omitzero"`
	Revision     int64                  `json:"revision,omitzero"`
	DeviceEvents []api.DeviceStateEvent `json:"deviceEvents,omitzero"`
}

// Publisher announces committed changes. A failed publish is only logged: each write also increments
// a revision, from which streams detect a missed change.
type Publisher struct {
	Redis *redis.Client
}

// PublishPanelChange announces that panelID was deleted or that its revision was incremented.
func (p *Publisher) PublishPanelChange(ctx context.Context, panelID uuid.UUID) {
	p.publish(ctx, change{PanelID: panelID})
}

// PublishLocationChange announces that locationID was deleted or that its revision was incremented.
// Its open panels receive a new snapshot.
func (p *Publisher) PublishLocationChange(ctx context.Context, locationID uuid.UUID) {
	p.publish(ctx, change{LocationID: locationID})
}

// PublishDeviceEvents announces the events of one write, which incremented the location's revision by
// one, to revision.
func (p *Publisher) PublishDeviceEvents(ctx context.Context, locationID uuid.UUID, revision int64, events []api.DeviceStateEvent) {
	p.publish(ctx, change{LocationID: locationID, Revision: revision, DeviceEvents: events})
}

// PublishAccessChange announces that a share or session of userID changed or ended.
func (p *Publisher) PublishAccessChange(ctx context.Context, userID uuid.UUID) {
	p.publish(ctx, change{UserID: userID})
}

func (p *Publisher) publish(ctx context.Context, message change) {
	// The write is committed, so publish even if the caller has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(message)
	if err == nil {
		err = p.Redis.Publish(ctx, channelName, payload).Err()
	}
	if err != nil {
		slog.Warn("publish change", "error", err)
	}
}

package device

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

const (
	statusReadTask = "device:statusRead"
	// confirmationTimeout leaves time for the read before the app's own timeout of 15 s.
	confirmationTimeout = 8 * time.Second
)

// sentCommand is the payload of statusReadTask.
type sentCommand struct {
	LocationID uuid.UUID
	DeviceID   uuid.UUID
	Command    hub.Command
	// Revision is the location's revision before the command was sent.
	Revision int64
}

func (s *Service) scheduleStatusRead(ctx context.Context, location database.Location, deviceID uuid.UUID, command hub.Command) {
	payload := sentCommand{LocationID: location.ID, DeviceID: deviceID, Command: command, Revision: location.Revision}
	s.Gateway.EnqueueDelayed(ctx, statusReadTask, payload, confirmationTimeout)
}

// readUnconfirmedStatus reads the device's status once if no event has followed the command.
func (s *Service) readUnconfirmedStatus(ctx context.Context, sent sentCommand) error {
	isConfirmed, err := s.DB.HasCapabilityChanged(ctx, database.HasCapabilityChangedParams{
		DeviceID: sent.DeviceID, Component: sent.Command.Component, Capability: sent.Command.Capability, SinceRevision: sent.Revision,
	})
	if err != nil || isConfirmed {
		return err
	}
	location, isActive, err := s.Gateway.GetActiveLocation(ctx, sent.LocationID)
	if err != nil || !isActive {
		return err
	}

	var states []hub.State
	err = s.Gateway.CallForLocation(ctx, location, func(token hub.Token) (err error) {
		states, err = s.Hub.GetDeviceStates(ctx, token, sent.Command.DeviceID)
		return err
	})
	if err != nil {
		return fmt.Errorf("read status of device %s: %w", sent.DeviceID, err)
	}
	batch := newReportBatch(location.ID, s.Clock.Now(), &location.Revision)
	for _, state := range states {
		batch.addState(sent.Command.DeviceID, state)
	}
	return s.storeAndPublish(ctx, batch)
}

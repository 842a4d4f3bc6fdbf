package device

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

// Valid arguments are far shorter. Longer ones belong to a refused attempt and are left out of the log.
const maxLoggedArgumentBytes = 256

var noArguments = json.RawMessage("[]")

// SendCommand sends request to deviceID if the tile that request names permits it, and logs the attempt.
func (s *Service) SendCommand(ctx context.Context, principal access.Principal, deviceID uuid.UUID, request api.DeviceCommand) error {
	current, err := s.beginAttempt(ctx, principal, request.TileID)
	if err != nil {
		return err
	}
	device, err := s.DB.GetLocationDevice(ctx, database.GetLocationDeviceParams{ID: deviceID, LocationID: current.location.ID})
	if database.IsNoRows(err) {
		return apperror.NotFound("device")
	}
	if err != nil {
		return fmt.Errorf("get device %s: %w", deviceID, err)
	}
	profile, err := decodeProfile(device)
	if err != nil {
		return err
	}
	current.log.DeviceID, current.log.TargetLabel = &device.ID, device.Label
	current.log.Capability, current.log.Command = &request.Capability, request.Command
	current.log.Arguments = encodeArguments(request.Arguments)

	tile := current.grant.Tile
	if tile.DeviceID == nil || *tile.DeviceID != deviceID {
		return s.logAttempt(ctx, current, apperror.NotFound("device"))
	}
	// A tile whose option no longer exists gets the zero Option, which has no commands.
	option, _ := profile.FindOption(capability.AttributeKey{
		Component: *tile.Component, Capability: *tile.Capability, Attribute: *tile.Attribute,
	})
	current.log.TargetLabel = formatTargetLabel(device.Label, profile, option.Component)
	if err := s.checkCommand(current.grant, device, option, request); err != nil {
		return s.logAttempt(ctx, current, err)
	}

	command := hub.Command{
		DeviceID: device.HubDeviceID, Component: option.Component,
		Capability: request.Capability, Name: request.Command, Arguments: request.Arguments,
	}
	err = s.sendAttempt(ctx, current, func(ctx context.Context, token hub.Token) error { return s.Hub.SendCommand(ctx, token, command) })
	if err == nil && option.ShowsCapability(command.Capability) {
		s.scheduleStatusRead(ctx, current.location, deviceID, command)
	}
	return err
}

func (s *Service) checkCommand(grant access.TileGrant, device database.Device, option capability.Option, request api.DeviceCommand) error {
	if err := grant.RequireControl(s.Clock.Now()); err != nil {
		return err
	}
	spec, isOffered := option.FindCommand(request.Capability, request.Command)
	if !isOffered {
		return apperror.New(api.ErrorCodeDenied, "tile %s does not send %s.%s", grant.Tile.ID, request.Capability, request.Command)
	}
	if err := capability.ValidateArguments(spec, request.Arguments); err != nil {
		return apperror.InvalidField("arguments", "%s", err)
	}
	// An offline device is not refused: the hub's health can lag behind a device that works again.
	if device.IsRemoved {
		return newRemovedTargetError()
	}
	return nil
}

func encodeArguments(arguments []any) json.RawMessage {
	encoded, err := json.Marshal(arguments)
	if err != nil || len(arguments) == 0 || len(encoded) > maxLoggedArgumentBytes {
		return noArguments
	}
	return encoded
}

func formatTargetLabel(deviceLabel string, profile capability.Profile, componentID string) string {
	for _, component := range profile.Components {
		if component.ID == componentID && component.Label != nil {
			return fmt.Sprintf("%s (%s)", deviceLabel, *component.Label)
		}
	}
	return deviceLabel
}

package hubtest

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"tilelight/server/internal/hub"
)

// WebhookAuthorization is the Authorization header that ReceiveWebhook accepts.
const WebhookAuthorization = "Signature hubtest"

func readLocation[Item any](h *Hub, method string, token hub.Token, read func(*Location) []Item) ([]Item, error) {
	var items []Item
	err := h.runAuthorized(method, token, func(_ *Install, location *Location) error {
		items = slices.Clone(read(location))
		return nil
	})
	return items, err
}

// ListLocations implements hub.Client.
func (h *Hub) ListLocations(_ context.Context, token hub.Token) ([]hub.Location, error) {
	return readLocation(h, "ListLocations", token, func(location *Location) []hub.Location { return []hub.Location{location.Location} })
}

// ListRooms implements hub.Client.
func (h *Hub) ListRooms(_ context.Context, token hub.Token, _ string) ([]hub.Room, error) {
	return readLocation(h, "ListRooms", token, func(location *Location) []hub.Room { return location.Rooms })
}

// ListScenes implements hub.Client.
func (h *Hub) ListScenes(_ context.Context, token hub.Token, _ string) ([]hub.Scene, error) {
	return readLocation(h, "ListScenes", token, func(location *Location) []hub.Scene { return location.Scenes })
}

// ListDevices implements hub.Client.
func (h *Hub) ListDevices(_ context.Context, token hub.Token, _ string) ([]hub.Device, error) {
	defer h.AfterListDevices()
	return readLocation(h, "ListDevices", token, func(location *Location) []hub.Device { return cloneDevices(location.Devices) })
}

// GetDeviceStates implements hub.Client.
func (h *Hub) GetDeviceStates(_ context.Context, token hub.Token, deviceID string) ([]hub.State, error) {
	var states []hub.State
	err := h.runOnDevice("GetDeviceStates", token, deviceID, func(device *hub.Device) { states = slices.Clone(device.States) })
	return states, err
}

// SendCommand implements hub.Client.
func (h *Hub) SendCommand(_ context.Context, token hub.Token, command hub.Command) error {
	return h.runOnDevice("SendCommand", token, command.DeviceID, func(*hub.Device) { h.commands = append(h.commands, command) })
}

func (h *Hub) runOnDevice(method string, token hub.Token, deviceID string, operation func(*hub.Device)) error {
	return h.runAuthorized(method, token, func(_ *Install, location *Location) error {
		device := location.findDevice(deviceID)
		if device == nil {
			return hub.ErrNotFound
		}
		operation(device)
		return nil
	})
}

// ExecuteScene implements hub.Client.
func (h *Hub) ExecuteScene(_ context.Context, token hub.Token, sceneID string) error {
	return h.runAuthorized("ExecuteScene", token, func(*Install, *Location) error {
		h.executedSceneIDs = append(h.executedSceneIDs, sceneID)
		return nil
	})
}

// Subscribe implements hub.Client.
func (h *Hub) Subscribe(_ context.Context, token hub.Token, _ string, capabilities []string) error {
	return h.runAuthorized("Subscribe", token, func(install *Install, _ *Location) error {
		install.Capabilities = capabilities
		return nil
	})
}

// ReceiveWebhook implements hub.Client. The body is a hub.Notification encoded as JSON.
func (h *Hub) ReceiveWebhook(_ context.Context, request hub.WebhookRequest) (hub.Notification, error) {
	var notification hub.Notification
	if request.Header.Get("Authorization") != WebhookAuthorization {
		return notification, hub.ErrInvalidSignature
	}
	if err := json.Unmarshal(request.Body, &notification); err != nil {
		return notification, fmt.Errorf("%w: %w", hub.ErrInvalidMessage, err)
	}
	return notification, nil
}

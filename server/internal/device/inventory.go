package device

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

// Inventory is the result of reading a location's devices from the hub.
type Inventory struct {
	// Location is the row as it was before the read.
	Location  database.Location
	Devices   []hub.Device
	RoomNames map[string]string
	ReadAt    time.Time
}

// StoreInventory replaces the location's devices and states, and returns the capabilities to subscribe
// to. The caller holds the location's row lock and publishes the change.
func StoreInventory(ctx context.Context, queries *database.Queries, inventory Inventory) ([]string, error) {
	location := inventory.Location
	batch := newReportBatch(location.ID, inventory.ReadAt, &location.Revision)
	descriptions := make([]capability.Description, len(inventory.Devices))
	hubDeviceIDs := make([]string, len(inventory.Devices))
	for index, device := range inventory.Devices {
		description := capability.DescribeDevice(device, string(location.TemperatureScale))
		if err := inventory.storeDevice(ctx, queries, device, description); err != nil {
			return nil, fmt.Errorf("store hub device %s: %w", device.ID, err)
		}
		for _, state := range description.States {
			batch.addState(device.ID, state)
		}
		batch.addHealth(device.ID, device.Health, device.HealthChangedAt)
		descriptions[index], hubDeviceIDs[index] = description, device.ID
	}
	for _, group := range batch.groups {
		if _, err := batch.storeGroup(ctx, queries, group); err != nil {
			return nil, err
		}
	}
	err := queries.MarkOtherDevicesRemoved(ctx, database.MarkOtherDevicesRemovedParams{
		LocationID: location.ID, HubDeviceIDs: hubDeviceIDs, Now: inventory.ReadAt,
	})
	return capability.ListSubscriptions(descriptions), err
}

func (i Inventory) storeDevice(
	ctx context.Context, queries *database.Queries, device hub.Device, description capability.Description,
) error {
	keys := []capability.AttributeKey{healthKey}
	for _, state := range description.States {
		keys = append(keys, getKey(state))
	}
	encodedKeys, keysErr := json.Marshal(keys)
	encodedProfile, profileErr := json.Marshal(description.Profile)
	if err := errors.Join(keysErr, profileErr); err != nil {
		return err
	}
	params := database.UpsertDeviceParams{
		LocationID:    i.Location.ID,
		HubDeviceID:   device.ID,
		Label:         device.Label,
		Category:      device.Category,
		Capabilities:  description.Capabilities,
		Supported:     description.IsSupported,
		Profile:       string(encodedProfile),
		AttributeKeys: encodedKeys,
		Now:           i.ReadAt,
	}
	if roomName, hasRoom := i.RoomNames[device.RoomID]; hasRoom {
		params.RoomName = &roomName
	}
	return queries.UpsertDevice(ctx, params)
}

package device

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
)

// Health is stored as an attribute, so that it is ordered, recorded and published like any other.
var healthKey = capability.HealthOption().Anchor()

// Record is a device as its owner sees it, without TileOptions, and its profile.
type Record struct {
	api.Device
	// Profile is shared between requests and must not be modified.
	Profile capability.Profile
}

// ListDevices returns the devices of one of the principal's locations, with their tile options.
func (s *Service) ListDevices(ctx context.Context, principal access.Principal, locationID uuid.UUID) (api.DeviceList, error) {
	if err := s.Access.RequireLocationOwner(ctx, principal, locationID); err != nil {
		return api.DeviceList{}, err
	}
	records, err := ListByLocation(ctx, s.DB.Queries, locationID)
	if err != nil {
		return api.DeviceList{}, err
	}
	devices := make([]api.Device, len(records))
	for index, record := range records {
		for _, option := range record.Profile.Options {
			record.TileOptions = append(record.TileOptions, option.TileOption)
		}
		devices[index] = record.Device
	}
	return api.DeviceList{Items: devices}, nil
}

// ListByLocation returns the devices that the hub location currently has, ordered by label.
func ListByLocation(ctx context.Context, queries *database.Queries, locationID uuid.UUID) ([]Record, error) {
	deviceIDs, err := queries.ListPresentDeviceIDs(ctx, locationID)
	if err != nil {
		return nil, fmt.Errorf("list devices of location %s: %w", locationID, err)
	}
	return ListByID(ctx, queries, deviceIDs)
}

// ListByID returns the devices with deviceIDs, removed ones included, ordered by label.
func ListByID(ctx context.Context, queries *database.Queries, deviceIDs []uuid.UUID) ([]Record, error) {
	rows, err := queries.ListDevicesByID(ctx, deviceIDs)
	if err != nil {
		return nil, fmt.Errorf("list devices by id: %w", err)
	}
	states, err := queries.ListDeviceStates(ctx, deviceIDs)
	if err != nil {
		return nil, fmt.Errorf("list device states: %w", err)
	}
	statesByDeviceID := map[uuid.UUID][]database.DeviceState{}
	for _, state := range states {
		statesByDeviceID[state.DeviceID] = append(statesByDeviceID[state.DeviceID], state)
	}
	records := make([]Record, len(rows))
	for index, row := range rows {
		profile, err := decodeProfile(row.Device)
		if err != nil {
			return nil, err
		}
		status := toStateEvent(row.Device.ID, statesByDeviceID[row.Device.ID], row.TemperatureScale)
		records[index] = Record{Device: toAPIDevice(row.Device, profile, status), Profile: profile}
	}
	return records, nil
}

func toAPIDevice(row database.Device, profile capability.Profile, status api.DeviceStateEvent) api.Device {
	device := api.Device{
		ID:           row.ID,
		LocationID:   row.LocationID,
		HubDeviceID:  &row.HubDeviceID,
		Label:        row.Label,
		RoomName:     row.RoomName,
		Category:     row.Category,
		Components:   slices.Clone(profile.Components),
		Capabilities: row.Capabilities,
		Supported:    row.Supported,
		Health:       api.DeviceHealthUnknown,
		LastStatus:   status.States,
		UpdatedAt:    row.UpdatedAt,
	}
	if row.IsRemoved {
		device.Health, device.HealthChangedAt = api.DeviceHealthRemoved, &row.UpdatedAt
	} else if status.Health != nil {
		device.Health, device.HealthChangedAt = *status.Health, status.HealthChangedAt
	}
	return device
}

// toStateEvent separates the health row from the other rows of one device and fills in missing units.
func toStateEvent(deviceID uuid.UUID, rows []database.DeviceState, scale api.TemperatureScale) api.DeviceStateEvent {
	event := api.DeviceStateEvent{DeviceID: deviceID, States: make([]api.AttributeState, 0, len(rows))}
	for _, row := range rows {
		if row.Capability == healthKey.Capability {
			event.Health, event.HealthChangedAt = new(api.DeviceHealth(strings.Trim(string(row.Value), `"`))), row.UpdatedAt
			continue
		}
		if defaultUnit := capability.GetDefaultUnit(row.Attribute, string(scale)); row.Unit == nil && defaultUnit != "" {
			row.Unit = &defaultUnit
		}
		event.States = append(event.States, api.AttributeState{
			Component:  row.Component,
			Capability: row.Capability,
			Attribute:  row.Attribute,
			Value:      row.Value,
			Unit:       row.Unit,
			UpdatedAt:  row.UpdatedAt,
		})
	}
	return event
}

package location

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"

	"tilelight/server/internal/database"
	"tilelight/server/internal/device"
	"tilelight/server/internal/hub"
)

var errSuperseded = errors.New("the location is deleted or has a more recent sync")

// hubContents is what one sync read from the hub.
type hubContents struct {
	device.Inventory
	scenes []hub.Scene
	// hasScenes is false if scenes were not read, in which case the stored ones are kept.
	hasScenes bool
}

// syncContents copies the hub's contents to the database and returns the capabilities to subscribe to.
func (s *Service) syncContents(ctx context.Context, location database.Location, isFull bool) ([]string, error) {
	contents, err := s.readContents(ctx, location, isFull)
	if err != nil {
		return nil, fmt.Errorf("read contents: %w", err)
	}
	capabilities, err := s.storeContents(ctx, contents)
	if err != nil {
		return nil, fmt.Errorf("store contents: %w", err)
	}
	s.Publisher.PublishLocationChange(ctx, location.ID)
	return capabilities, nil
}

// readContents makes one hub call, or three for a full sync.
func (s *Service) readContents(ctx context.Context, location database.Location, isFull bool) (hubContents, error) {
	contents := hubContents{Inventory: device.Inventory{Location: location, ReadAt: s.Clock.Now()}}
	if err := json.Unmarshal(location.RoomNames, &contents.RoomNames); err != nil {
		return contents, fmt.Errorf("decode room names: %w", err)
	}
	err := s.Gateway.Call(ctx, location.AuthorizationID, func(token hub.Token) (err error) {
		contents.Devices, err = s.Hub.ListDevices(ctx, token, location.HubLocationID)
		if err == nil && isFull {
			s.readRoomsAndScenes(ctx, token, &contents)
		}
		return err
	})
	return contents, err
}

// readRoomsAndScenes keeps the previous data after a failure, so that states are still updated. The
// hub allows only 50 room reads an hour, and a consent need not include the scene scopes.
func (s *Service) readRoomsAndScenes(ctx context.Context, token hub.Token, contents *hubContents) {
	rooms, roomsErr := s.Hub.ListRooms(ctx, token, contents.Location.HubLocationID)
	if roomsErr == nil {
		clear(contents.RoomNames)
		for _, room := range rooms {
			contents.RoomNames[room.ID] = room.Name
		}
	}
	scenes, scenesErr := s.Hub.ListScenes(ctx, token, contents.Location.HubLocationID)
	contents.scenes, contents.hasScenes = scenes, scenesErr == nil
	if err := errors.Join(roomsErr, scenesErr); err != nil {
		slog.Warn("read rooms and scenes", "locationId", contents.Location.ID, "error", err)
	}
}

// storeContents writes contents in one transaction and returns the capabilities to subscribe to.
func (s *Service) storeContents(ctx context.Context, contents hubContents) ([]string, error) {
	location := contents.Location
	roomNames, err := json.Marshal(contents.RoomNames)
	if err != nil {
		return nil, fmt.Errorf("encode room names: %w", err)
	}
	var capabilities []string
	err = s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		rowCount, err := queries.RecordSync(ctx, database.RecordSyncParams{
			ID: location.ID, SyncedAt: contents.ReadAt, PreviousSyncAt: location.LastSyncAt, RoomNames: roomNames,
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return errSuperseded
		}
		if capabilities, err = device.StoreInventory(ctx, queries, contents.Inventory); err != nil || !contents.hasScenes {
			return err
		}
		return device.StoreScenes(ctx, queries, location.ID, contents.scenes)
	})
	return capabilities, err
}

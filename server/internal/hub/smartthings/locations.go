package smartthings

import (
	"context"
	"fmt"
	"net/http"

	"tilelight/server/internal/hub"
)

type locationPayload struct {
	LocationID       string `json:"locationId"`
	Name             string `json:"name"`
	TemperatureScale string `json:"temperatureScale"`
}

type roomPayload struct {
	ID   string `json:"roomId"`
	Name string `json:"name"`
}

type scenePayload struct {
	ID   string `json:"sceneId"`
	Name string `json:"sceneName"`
}

// ListLocations implements hub.Client. The list omits temperatureScale, so each location is also read.
func (c *Client) ListLocations(ctx context.Context, token hub.Token) ([]hub.Location, error) {
	locationIDs, err := fetchList(ctx, c, c.newRequest(token, http.MethodGet, "/locations"),
		func(location locationPayload) string { return location.LocationID })
	if err != nil {
		return nil, err
	}
	locations := make([]hub.Location, len(locationIDs))
	for index, locationID := range locationIDs {
		location, err := fetchJSON[locationPayload](ctx, c, c.newRequest(token, http.MethodGet, "/locations/%s", locationID))
		if err != nil {
			return nil, err
		}
		if location.TemperatureScale != "F" {
			location.TemperatureScale = "C"
		}
		locations[index] = hub.Location{ID: locationID, Name: location.Name, TemperatureScale: location.TemperatureScale}
	}
	return locations, nil
}

// ListRooms implements hub.Client.
func (c *Client) ListRooms(ctx context.Context, token hub.Token, locationID string) ([]hub.Room, error) {
	return fetchList(ctx, c, c.newRequest(token, http.MethodGet, "/locations/%s/rooms", locationID),
		func(room roomPayload) hub.Room { return hub.Room(room) })
}

// ListScenes implements hub.Client.
func (c *Client) ListScenes(ctx context.Context, token hub.Token, locationID string) ([]hub.Scene, error) {
	return fetchList(ctx, c, c.newRequest(token, http.MethodGet, "/scenes?locationId=%s", locationID),
		func(scene scenePayload) hub.Scene { return hub.Scene(scene) })
}

// ExecuteScene implements hub.Client.
func (c *Client) ExecuteScene(ctx context.Context, token hub.Token, sceneID string) error {
	result, err := fetchJSON[resultPayload](ctx, c, c.newRequest(token, http.MethodPost, "/scenes/%s/execute", sceneID))
	if err == nil && result.Status != "success" {
		return fmt.Errorf("scene %s returned status %q: %w", sceneID, result.Status, hub.ErrRejected)
	}
	return err
}

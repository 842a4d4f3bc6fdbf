package smartthings

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/hub"
)

func TestListLocationsIncludesTheTemperatureScale(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse("GET /v1/locations", http.StatusOK, `{"items":[{"locationId":"location-1","name":"Cabin"}],"_links":{}}`)
	stub.addResponse("GET /v1/locations/location-1", http.StatusOK, `{"locationId":"location-1","name":"Cabin","temperatureScale":"F"}`)

	locations, err := stub.client.ListLocations(t.Context(), testToken)

	require.NoError(t, err)
	assert.Equal(t, []hub.Location{{ID: "location-1", Name: "Cabin", TemperatureScale: "F"}}, locations)
}

func TestListRoomsReturnsNames(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse("GET /v1/locations/location-1/rooms", http.StatusOK, `{"items":[{"roomId":"room-1","name":"Porch"}]}`)

	rooms, err := stub.client.ListRooms(t.Context(), testToken, "location-1")

	require.NoError(t, err)
	assert.Equal(t, []hub.Room{{ID: "room-1", Name: "Porch"}}, rooms)
}

func TestListScenesReturnsNames(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse("GET /v1/scenes", http.StatusOK, `{"items":[{"sceneId":"scene-1","sceneName":"Good night","createdDate":1700000000000}]}`)

	scenes, err := stub.client.ListScenes(t.Context(), testToken, "location-1")

	require.NoError(t, err)
	assert.Equal(t, []hub.Scene{{ID: "scene-1", Name: "Good night"}}, scenes)
}

func TestExecuteSceneChecksTheResultStatus(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse("POST /v1/scenes/scene-1/execute", http.StatusOK, `{"status":"success"}`)
	stub.addResponse("POST /v1/scenes/scene-2/execute", http.StatusOK, `{"status":"failure"}`)

	require.NoError(t, stub.client.ExecuteScene(t.Context(), testToken, "scene-1"))
	assert.ErrorIs(t, stub.client.ExecuteScene(t.Context(), testToken, "scene-2"), hub.ErrRejected)
}

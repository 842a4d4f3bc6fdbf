package smartthings

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/hub"
)

const (
	devicesRoute  = "GET /v1/devices"
	commandsRoute = "POST /v1/devices/device-1/commands"
)

var setLevelCommand = hub.Command{DeviceID: "device-1", Component: "main", Capability: "switchLevel", Name: "setLevel", Arguments: []any{40}}

func TestListDevicesReadsDescriptionStatusAndHealthInOneRequest(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(devicesRoute, http.StatusOK, `{"_links":null,"items":[{
		"deviceId":"device-1","name":"tilt-sensor","label":" Garage ","roomId":"room-1","allowed":[],
		"healthState":{"state":"UNHEALTHY","lastUpdatedDate":"2027-02-01T08:00:00.000Z"},
		"components":[{"id":"main","label":"main",
			"categories":[{"name":"ContactSensor","categoryType":"manufacturer"},{"name":"GarageDoor","categoryType":"user"}],
			"capabilities":[
				{"id":"battery","status":{"battery":{"value":0,"unit":"%","timestamp":"2027-02-01T08:00:00Z"}}},
				{"id":"refresh","status":{}}]}]}]}`)

	devices, err := stub.client.ListDevices(t.Context(), testToken, "location-1")

	require.NoError(t, err)
	changedAt := time.Date(2027, 2, 1, 8, 0, 0, 0, time.UTC)
	assert.Equal(t, []hub.Device{{
		ID: "device-1", Label: "Garage", RoomID: "room-1", Category: "GarageDoor",
		Components: []hub.Component{{ID: "main", Label: "main", Capabilities: []string{"battery", "refresh"}}},
		States:     []hub.State{{Component: "main", Capability: "battery", Attribute: "battery", Value: 0.0, Unit: "%", ChangedAt: changedAt}},
		Health:     hub.HealthOffline, HealthChangedAt: changedAt,
	}}, devices)
	request := stub.listRequests(devicesRoute)[0]
	assert.Equal(t, "locationId=location-1&includeStatus=true&includeHealth=true", request.URL.RawQuery)
	assert.Equal(t, "Bearer access-1", request.Header.Get("Authorization"))
}

func TestListDevicesToleratesMissingAndMalformedFields(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(devicesRoute, http.StatusOK, `{"items":[{"deviceId":"device-1","name":"Tag","healthState":{"lastUpdatedDate":"never"}}]}`)

	devices, err := stub.client.ListDevices(t.Context(), testToken, "location-1")

	require.NoError(t, err)
	assert.Equal(t, []hub.Device{{ID: "device-1", Label: "Tag", Category: "Other", Health: hub.HealthUnknown}}, devices)
}

func TestOneMalformedDeviceDoesNotFailTheList(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(devicesRoute, http.StatusOK, `{"items":[
		{"label":"Lamp\u0000","components":[{"capabilities":[{"id":"switch","status":{"switch":{"value":"on","unit":7}}}]}]},
		{"label":"A\\u0000"}]}`)

	devices, err := stub.client.ListDevices(t.Context(), testToken, "location-1")

	require.NoError(t, err)
	assert.Equal(t, "Lamp", devices[0].Label)
	assert.Equal(t, "on", devices[0].States[0].Value)
	assert.Equal(t, `A\u0000`, devices[1].Label)
}

func TestListFollowsNextLinks(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(devicesRoute, http.StatusOK, `{"items":[{"deviceId":"a"}],"_links":{"next":{"href":"ORIGIN/devices?page=1"}}}`)
	stub.addResponse("GET /devices", http.StatusOK, `{"items":[{"deviceId":"b"}],"_links":{"next":null}}`)

	devices, err := stub.client.ListDevices(t.Context(), testToken, "location-1")

	require.NoError(t, err)
	assert.Len(t, devices, 2)
}

func TestListSendsNoTokenToAnotherOrigin(t *testing.T) {
	stub, otherStub := newStubAPI(t), newStubAPI(t)
	otherStub.addResponse(devicesRoute, http.StatusOK, `{}`)
	stub.addResponse(devicesRoute, http.StatusOK, `{"items":[],"_links":{"next":{"href":"`+otherStub.url+`/v1/devices"}}}`)

	_, err := stub.client.ListDevices(t.Context(), testToken, "location-1")

	require.ErrorIs(t, err, hub.ErrUnavailable)
	assert.Empty(t, otherStub.listRequests(devicesRoute))
}

func TestListStopsAtACycleOfNextLinks(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(devicesRoute, http.StatusOK, `{"items":[],"_links":{"next":{"href":"ORIGIN/v1/devices"}}}`)

	_, err := stub.client.ListDevices(t.Context(), testToken, "location-1")

	assert.ErrorIs(t, err, hub.ErrUnavailable)
}

func TestGetDeviceStatesReadsEveryComponent(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse("GET /v1/devices/device-1/status", http.StatusOK,
		`{"components":{"main":{"switch":{"switch":{"value":null}}},"relay1":{"switch":{"switch":{"value":"on"}}}}}`)

	states, err := stub.client.GetDeviceStates(t.Context(), testToken, "device-1")

	require.NoError(t, err)
	assert.ElementsMatch(t, []hub.State{
		{Component: "main", Capability: "switch", Attribute: "switch"},
		{Component: "relay1", Capability: "switch", Attribute: "switch", Value: "on"},
	}, states)
}

func TestSendCommandPostsPositionalArguments(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(commandsRoute, http.StatusOK, `{"results":[{"id":"1","status":"ACCEPTED"}]}`)

	require.NoError(t, stub.client.SendCommand(t.Context(), testToken, setLevelCommand))

	assert.JSONEq(t, `{"commands":[{"component":"main","capability":"switchLevel","command":"setLevel","arguments":[40]}]}`,
		stub.listRequests(commandsRoute)[0].body)
}

func TestSendCommandReportsAFailedResult(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(commandsRoute, http.StatusOK, `{"results":[{"id":"1","status":"FAILED"}]}`)

	assert.ErrorIs(t, stub.client.SendCommand(t.Context(), testToken, setLevelCommand), hub.ErrRejected)
}

func TestErrorStatusesAreClassifiedAndNotRetried(t *testing.T) {
	expectedErrors := map[int]error{
		401: hub.ErrUnauthorized, 402: hub.ErrUnavailable, 403: hub.ErrNotFound, 409: hub.ErrRejected,
		418: hub.ErrUnavailable, 422: hub.ErrRejected, 429: hub.ErrRateLimited, 503: hub.ErrUnavailable,
	}
	for status, expected := range expectedErrors {
		t.Run(strconv.Itoa(status), func(t *testing.T) {
			stub := newStubAPI(t)
			stub.addResponse(commandsRoute, status, "")

			require.ErrorIs(t, stub.client.SendCommand(t.Context(), testToken, setLevelCommand), expected)
			assert.Len(t, stub.listRequests(commandsRoute), 1)
		})
	}
}

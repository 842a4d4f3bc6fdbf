package testserver

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
)

// LinkedLocation is a location of the fake hub that Owner has linked.
type LinkedLocation struct {
	// Location is the response to the link request.
	api.Location
	Owner  *Client
	server *Server
}

// LinkLocation adds a hub location named "Home" with devices, and links it for owner.
func (s *Server) LinkLocation(owner *Client, devices ...hub.Device) *LinkedLocation {
	s.t.Helper()
	return s.LinkHubLocation(owner, s.Hub.AddLocation("Home", devices...))
}

// LinkHubLocation links an existing hub location for owner through the consent endpoints.
func (s *Server) LinkHubLocation(owner *Client, hubLocationID string) *LinkedLocation {
	s.t.Helper()
	response := owner.Post("/locations", api.LocationCreate{HubGrantID: s.CreateHubGrant(owner, hubLocationID).ID, HubLocationID: hubLocationID})
	return &LinkedLocation{Location: Decode[api.Location](response), Owner: owner, server: s}
}

// CreateHubGrant consents to hubLocationID as user and redeems the code.
func (s *Server) CreateHubGrant(user *Client, hubLocationID string) api.HubGrant {
	s.t.Helper()
	returnURL := s.CompleteConsent(s.BeginConsent(user), "code", s.Hub.GrantConsent(hubLocationID))
	return Decode[api.HubGrant](user.Post("/hub/grants", api.HubGrantCreate{Code: returnURL.Query().Get("code")}))
}

// BeginConsent creates a consent for user and returns its OAuth state.
func (s *Server) BeginConsent(user *Client) string {
	s.t.Helper()
	consent := Decode[api.HubConsent](user.Post("/hub/consents", api.HubConsentCreate{ReturnURL: AppURL + "/link"}))
	consentURL, err := url.Parse(consent.ConsentURL)
	require.NoError(s.t, err)
	return consentURL.Query().Get("state")
}

// CompleteConsent calls the OAuth callback with state and one more parameter, and returns its redirect.
func (s *Server) CompleteConsent(state, parameterName, value string) *url.URL {
	s.t.Helper()
	response := s.NewClient("").Get("/hub/callback?" + url.Values{"state": {state}, parameterName: {value}}.Encode())
	require.Equal(s.t, http.StatusFound, response.Status)
	returnURL, err := url.Parse(response.Header.Get("Location"))
	require.NoError(s.t, err)
	return returnURL
}

// AdvanceAndRunTimer moves the clocks of the server and of Redis by duration, then runs the timer called
// name and every queued task.
func (s *Server) AdvanceAndRunTimer(duration time.Duration, name string) {
	s.t.Helper()
	s.Clock.Advance(duration)
	s.Redis.FastForward(duration)
	s.RunTimer(name)
	require.NoError(s.t, s.RunTasks())
}

// Path returns the location's API path.
func (l *LinkedLocation) Path() string {
	return "/locations/" + l.ID.String()
}

// GetCurrent returns the location as the API reports it now.
func (l *LinkedLocation) GetCurrent() api.Location {
	return Decode[api.Location](l.Owner.Get(l.Path()))
}

// Reconnect sends the owner's request to reconnect the location with a new grant for hubLocationID.
func (l *LinkedLocation) Reconnect(hubLocationID string) *Response {
	return l.Owner.Post(l.Path()+"/reconnect", api.LocationReconnect{HubGrantID: l.server.CreateHubGrant(l.Owner, hubLocationID).ID})
}

// ListCommandLogs returns the first page of the location's command log.
func (l *LinkedLocation) ListCommandLogs() []api.CommandLog {
	return Decode[api.CommandLogPage](l.Owner.Get(l.Path() + "/command-logs")).Items
}

// SendCommand sends a command to tile's device through tile.
func (c *Client) SendCommand(tile api.Tile, capability, command string, arguments ...any) *Response {
	request := api.DeviceCommand{TileID: tile.ID, Capability: capability, Command: command, Arguments: arguments}
	return c.Post("/devices/"+tile.DeviceID.String()+"/command", request)
}

// ListDevices returns the location's devices as the API reports them now.
func (l *LinkedLocation) ListDevices() []api.Device {
	return Decode[api.DeviceList](l.Owner.Get(l.Path() + "/devices")).Items
}

// GetDevice returns the device with label as the API reports it now.
func (l *LinkedLocation) GetDevice(label string) api.Device {
	l.server.t.Helper()
	devices := l.ListDevices()
	index := slices.IndexFunc(devices, func(device api.Device) bool { return device.Label == label })
	require.GreaterOrEqualf(l.server.t, index, 0, "no device has the label %q", label)
	return devices[index]
}

// GetState returns the first state named attribute of the device with label.
func (l *LinkedLocation) GetState(label, attribute string) api.AttributeState {
	l.server.t.Helper()
	states := l.GetDevice(label).LastStatus
	index := slices.IndexFunc(states, func(state api.AttributeState) bool { return state.Attribute == attribute })
	require.GreaterOrEqualf(l.server.t, index, 0, "device %q has no attribute %q", label, attribute)
	return states[index]
}

// GetValue returns the decoded value of GetState.
func (l *LinkedLocation) GetValue(label, attribute string) any {
	l.server.t.Helper()
	var value any
	require.NoError(l.server.t, json.Unmarshal(l.GetState(label, attribute).Value, &value))
	return value
}

// SetHubState changes a main attribute on the hub without a webhook, and returns the matching event.
func (l *LinkedLocation) SetHubState(label, capability, attribute string, value any) hub.StateEvent {
	event := hub.StateEvent{DeviceID: *l.GetDevice(label).HubDeviceID, State: hubtest.NewState(capability, attribute, value)}
	event.ChangedAt = l.server.Clock.Now()
	l.server.Hub.SetState(l.HubLocationID, event)
	return event
}

// EmitState changes a main attribute on the hub and delivers its webhook.
func (l *LinkedLocation) EmitState(label, capability, attribute string, value any) {
	l.server.t.Helper()
	l.SendEvents(l.SetHubState(label, capability, attribute, value))
}

// SendEvents delivers events in one webhook, without changing the hub's own states.
func (l *LinkedLocation) SendEvents(events ...hub.StateEvent) {
	l.server.t.Helper()
	l.SendWebhook(hub.Notification{StateEvents: events})
}

// UpdateHub lets update change the hub location, delivers a lifecycle event and runs the resulting sync.
func (l *LinkedLocation) UpdateHub(update func(*hubtest.Location)) {
	l.server.t.Helper()
	l.server.Hub.UpdateLocation(l.HubLocationID, update)
	l.SendWebhook(hub.Notification{HasInventoryChange: true})
	require.NoError(l.server.t, l.server.RunTasks())
}

// AddScene adds a scene to the hub location and returns it as the API reports it. Its hub id is name.
func (l *LinkedLocation) AddScene(name string) api.Scene {
	l.server.t.Helper()
	l.UpdateHub(func(location *hubtest.Location) {
		location.Scenes = append(location.Scenes, hub.Scene{ID: name, Name: name})
	})
	scenes := Decode[api.SceneList](l.Owner.Get(l.Path() + "/scenes")).Items
	return scenes[slices.IndexFunc(scenes, func(scene api.Scene) bool { return scene.Name == name })]
}

// SendWebhook delivers notification and requires the server to accept it.
func (l *LinkedLocation) SendWebhook(notification hub.Notification) {
	l.server.t.Helper()
	l.PostWebhook(notification).RequireSuccess()
}

// PostWebhook sends notification. Its InstallID defaults to the location's latest install.
func (l *LinkedLocation) PostWebhook(notification hub.Notification) *Response {
	if installs := l.server.Hub.ListInstalls(l.HubLocationID); notification.InstallID == "" {
		notification.InstallID = installs[len(installs)-1].Token.InstallID
	}
	body, err := json.Marshal(notification)
	require.NoError(l.server.t, err)
	sender := l.server.NewClient("")
	request := sender.NewRequest(http.MethodPost, "/hub/webhook", bytes.NewReader(body))
	request.Header.Set("Authorization", hubtest.WebhookAuthorization)
	return sender.Do(request)
}

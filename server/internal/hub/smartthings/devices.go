package smartthings

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"tilelight/server/internal/hub"
)

type devicePayload struct {
	DeviceID    string             `json:"deviceId"`
	Name        string             `json:"name"`
	Label       string             `json:"label"`
	RoomID      string             `json:"roomId"`
	Components  []componentPayload `json:"components"`
	HealthState struct {
		State           string    `json:"state"`
		LastUpdatedDate timestamp `json:"lastUpdatedDate"`
	} `json:"healthState"`
}

type componentPayload struct {
	ID           string `json:"id"`
	Label        string `json:"label"`
	Capabilities []struct {
		ID     string           `json:"id"`
		Status capabilityStatus `json:"status"`
	} `json:"capabilities"`
	Categories []struct {
		Name         string `json:"name"`
		CategoryType string `json:"categoryType"`
	} `json:"categories"`
}

// capabilityStatus maps attribute names to their states.
type capabilityStatus map[string]struct {
	Value     any       `json:"value"`
	Unit      string    `json:"unit"`
	Timestamp timestamp `json:"timestamp"`
}

type commandPayload struct {
	Component  string `json:"component"`
	Capability string `json:"capability"`
	Command    string `json:"command"`
	Arguments  []any  `json:"arguments,omitempty"`
}

type resultPayload struct {
	Status string `json:"status"`
}

// ListDevices implements hub.Client with one request per 200 devices.
func (c *Client) ListDevices(ctx context.Context, token hub.Token, locationID string) ([]hub.Device, error) {
	call := c.newRequest(token, http.MethodGet, "/devices?locationId=%s&includeStatus=true&includeHealth=true", locationID)
	call.accept = deviceMediaType
	return fetchList(ctx, c, call, convertDevice)
}

// GetDeviceStates implements hub.Client.
func (c *Client) GetDeviceStates(ctx context.Context, token hub.Token, deviceID string) ([]hub.State, error) {
	type statusPayload struct {
		Components map[string]map[string]capabilityStatus `json:"components"`
	}
	response, err := fetchJSON[statusPayload](ctx, c, c.newRequest(token, http.MethodGet, "/devices/%s/status", deviceID))
	if err != nil {
		return nil, err
	}
	var states []hub.State
	for componentID, capabilities := range response.Components {
		for capabilityID, status := range capabilities {
			states = append(states, status.listStates(componentID, capabilityID)...)
		}
	}
	return states, nil
}

// SendCommand implements hub.Client.
func (c *Client) SendCommand(ctx context.Context, token hub.Token, command hub.Command) error {
	type resultsPayload struct {
		Results []resultPayload `json:"results"`
	}
	call := c.newRequest(token, http.MethodPost, "/devices/%s/commands", command.DeviceID)
	call.body = map[string][]commandPayload{"commands": {{command.Component, command.Capability, command.Name, command.Arguments}}}
	response, err := fetchJSON[resultsPayload](ctx, c, call)
	if slices.Contains(response.Results, resultPayload{Status: "FAILED"}) {
		return fmt.Errorf("command %s on device %s returned status FAILED: %w", command.Name, command.DeviceID, hub.ErrRejected)
	}
	return err
}

func convertDevice(payload devicePayload) hub.Device {
	device := hub.Device{
		ID:              payload.DeviceID,
		Label:           cmp.Or(strings.TrimSpace(payload.Label), strings.TrimSpace(payload.Name), "Unnamed device"),
		RoomID:          payload.RoomID,
		Category:        "Other",
		Health:          convertHealth(payload.HealthState.State),
		HealthChangedAt: payload.HealthState.LastUpdatedDate.Time,
	}
	for _, source := range payload.Components {
		component := hub.Component{ID: source.ID, Label: source.Label}
		for _, capability := range source.Capabilities {
			component.Capabilities = append(component.Capabilities, capability.ID)
			device.States = append(device.States, capability.Status.listStates(source.ID, capability.ID)...)
		}
		device.Components = append(device.Components, component)
		if source.ID == hub.MainComponent {
			device.Category = cmp.Or(source.findCategory("user"), source.findCategory("manufacturer"), device.Category)
		}
	}
	return device
}

func (p componentPayload) findCategory(categoryType string) string {
	for _, category := range p.Categories {
		if category.CategoryType == categoryType {
			return category.Name
		}
	}
	return ""
}

func (s capabilityStatus) listStates(componentID, capabilityID string) []hub.State {
	states := make([]hub.State, 0, len(s))
	for attribute, state := range s {
		states = append(states, hub.State{
			Component:  componentID,
			Capability: capabilityID,
			Attribute:  attribute,
			Value:      state.Value,
			Unit:       state.Unit,
			ChangedAt:  state.Timestamp.Time,
		})
	}
	return states
}

func convertHealth(state string) hub.Health {
	switch state {
	case "ONLINE":
		return hub.HealthOnline
	case "OFFLINE", "UNHEALTHY":
		return hub.HealthOffline
	default:
		return hub.HealthUnknown
	}
}

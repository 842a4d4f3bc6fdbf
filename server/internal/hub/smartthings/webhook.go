package smartthings

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"tilelight/server/internal/hub"
)

type messagePayload struct {
	MessageType      string              `json:"messageType"`
	ConfirmationData confirmationPayload `json:"confirmationData"`
	EventData        struct {
		InstalledApp struct {
			InstalledAppID string `json:"installedAppId"`
		} `json:"installedApp"`
		Events []eventPayload `json:"events"`
	} `json:"eventData"`
}

type confirmationPayload struct {
	AppID           string `json:"appId"`
	ConfirmationURL string `json:"confirmationUrl"`
}

// eventPayload omits deviceEvent.data, which can name the person who opened a lock.
type eventPayload struct {
	EventType   string    `json:"eventType"`
	EventTime   timestamp `json:"eventTime"`
	DeviceEvent struct {
		DeviceID    string `json:"deviceId"`
		ComponentID string `json:"componentId"`
		Capability  string `json:"capability"`
		Attribute   string `json:"attribute"`
		Value       any    `json:"value"`
		Unit        string `json:"unit"`
	} `json:"deviceEvent"`
	DeviceHealthEvent struct {
		DeviceID string `json:"deviceId"`
		Status   string `json:"status"`
	} `json:"deviceHealthEvent"`
	InstalledAppLifecycleEvent struct {
		Lifecycle string `json:"lifecycle"`
	} `json:"installedAppLifecycleEvent"`
}

// ReceiveWebhook implements hub.Client.
func (c *Client) ReceiveWebhook(ctx context.Context, request hub.WebhookRequest) (hub.Notification, error) {
	if err := c.verifySignature(ctx, request); err != nil {
		return hub.Notification{}, err
	}
	message, err := parseMessage(request.Body)
	if err != nil {
		return hub.Notification{}, err
	}
	if message.MessageType == "CONFIRMATION" {
		return hub.Notification{}, c.confirmTarget(ctx, message.ConfirmationData)
	}
	return convertEvents(message), nil
}

func parseMessage(body []byte) (messagePayload, error) {
	var message messagePayload
	if err := decodeJSON(body, &message); err != nil {
		return messagePayload{}, fmt.Errorf("%w: %w", hub.ErrInvalidMessage, err)
	}
	return message, nil
}

// confirmTarget proves to SmartThings that the webhook URL belongs to this app. SmartThings signs
// the messages of all apps with the same keys, so the signature does not identify the app.
func (c *Client) confirmTarget(ctx context.Context, confirmation confirmationPayload) error {
	if confirmation.AppID != c.settings.AppID {
		return fmt.Errorf("%w: confirmationData.appId names another app", hub.ErrInvalidMessage)
	}
	if !c.hasAPIOrigin(confirmation.ConfirmationURL) {
		return fmt.Errorf("%w: confirmationData.confirmationUrl has another origin", hub.ErrInvalidMessage)
	}
	_, err := c.sendRequest(ctx, request{method: http.MethodGet, url: confirmation.ConfirmationURL})
	return err
}

// convertEvents ignores unknown event types, because SmartThings disables a target that fails.
func convertEvents(message messagePayload) hub.Notification {
	notification := hub.Notification{InstallID: message.EventData.InstalledApp.InstalledAppID}
	for _, event := range message.EventData.Events {
		switch event.EventType {
		case "DEVICE_EVENT":
			notification.StateEvents = append(notification.StateEvents, hub.StateEvent{
				DeviceID: event.DeviceEvent.DeviceID,
				State: hub.State{
					Component:  cmp.Or(event.DeviceEvent.ComponentID, hub.MainComponent),
					Capability: event.DeviceEvent.Capability,
					Attribute:  event.DeviceEvent.Attribute,
					Value:      event.DeviceEvent.Value,
					Unit:       event.DeviceEvent.Unit,
					ChangedAt:  event.EventTime.Time,
				},
			})
		case "DEVICE_HEALTH_EVENT":
			notification.HealthEvents = append(notification.HealthEvents, hub.HealthEvent{
				DeviceID:  event.DeviceHealthEvent.DeviceID,
				Health:    convertHealth(event.DeviceHealthEvent.Status),
				ChangedAt: event.EventTime.Time,
			})
		case "DEVICE_LIFECYCLE_EVENT", "SCENE_LIFECYCLE_EVENT":
			notification.HasInventoryChange = true
		case "INSTALLED_APP_LIFECYCLE_EVENT":
			if event.InstalledAppLifecycleEvent.Lifecycle == "DELETE" {
				notification.IsUninstalled = true
			}
		}
	}
	return notification
}

package smartthings

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"tilelight/server/internal/hub"
)

// subscription identifies a source of events. capability is set for source type CAPABILITY only.
type subscription struct {
	sourceType string
	capability string
}

// detailKeys maps a source type to the name of its object in the request body.
var detailKeys = map[string]string{
	"DEVICE_HEALTH":    "deviceHealth",
	"DEVICE_LIFECYCLE": "deviceLifecycle",
	"SCENE_LIFECYCLE":  "sceneLifecycle",
	"CAPABILITY":       "capability",
}

type subscriptionDetail struct {
	LocationID      string `json:"locationId"`
	Capability      string `json:"capability,omitempty"`
	Attribute       string `json:"attribute,omitempty"`
	Value           any    `json:"value,omitempty"`
	StateChangeOnly bool   `json:"stateChangeOnly,omitempty"`
}

type subscriptionPayload struct {
	ID         string             `json:"id"`
	SourceType string             `json:"sourceType"`
	Capability subscriptionDetail `json:"capability"`
}

// Subscribe implements hub.Client. It applies only the difference from the current subscriptions,
// because SmartThings allows 40 creations per 15 minutes and replacing one would lose events.
func (c *Client) Subscribe(ctx context.Context, token hub.Token, locationID string, capabilities []string) error {
	existing, err := fetchList(ctx, c, c.newRequest(token, http.MethodGet, "/installedapps/%s/subscriptions", token.InstallID),
		func(payload subscriptionPayload) subscriptionPayload { return payload })
	if err != nil {
		return err
	}

	missing := listRequiredSubscriptions(capabilities)
	for _, payload := range existing {
		if index := slices.Index(missing, subscription{payload.SourceType, payload.Capability.Capability}); index >= 0 {
			missing = slices.Delete(missing, index, index+1)
			continue
		}
		call := c.newRequest(token, http.MethodDelete, "/installedapps/%s/subscriptions/%s", token.InstallID, payload.ID)
		if _, err := c.sendRequest(ctx, call); err != nil {
			return err
		}
	}

	// A refusal of one subscription does not keep the others from being created.
	var refusals []error
	for _, required := range missing {
		err := c.createSubscription(ctx, token, locationID, required)
		if err != nil && !errors.Is(err, hub.ErrRejected) && !errors.Is(err, hub.ErrNotFound) {
			return err
		}
		// A consent need not include the scene scopes, and no state depends on scene events.
		if required.sourceType != "SCENE_LIFECYCLE" {
			refusals = append(refusals, err)
		}
	}
	return errors.Join(refusals...)
}

func listRequiredSubscriptions(capabilities []string) []subscription {
	required := []subscription{{sourceType: "DEVICE_HEALTH"}, {sourceType: "DEVICE_LIFECYCLE"}, {sourceType: "SCENE_LIFECYCLE"}}
	for _, capability := range capabilities[:min(len(capabilities), hub.MaxSubscribedCapabilities)] {
		required = append(required, subscription{"CAPABILITY", capability})
	}
	return required
}

func (c *Client) createSubscription(ctx context.Context, token hub.Token, locationID string, required subscription) error {
	detail := subscriptionDetail{LocationID: locationID}
	if required.capability != "" {
		detail = subscriptionDetail{locationID, required.capability, "*", "*", true}
	}
	call := c.newRequest(token, http.MethodPost, "/installedapps/%s/subscriptions", token.InstallID)
	call.body = map[string]any{"sourceType": required.sourceType, detailKeys[required.sourceType]: detail}
	if _, err := c.sendRequest(ctx, call); err != nil {
		return fmt.Errorf("subscribe to %s %s: %w", required.sourceType, required.capability, err)
	}
	return nil
}

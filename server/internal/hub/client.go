// Package hub defines what the server needs from a smart-home hub platform.
package hub

import (
	"context"
	"errors"
	"net/http"
	"time"
)

// MaxSubscribedCapabilities is the platform's limit of 40 subscriptions per install, less those for
// health, device and scene events.
const MaxSubscribedCapabilities = 37

// Client errors. Any other error is a defect in the request or in the response.
var (
	// ErrUnauthorized means that the hub refused the access token, refresh token or consent code.
	ErrUnauthorized = errors.New("hub refused the authorization")
	// ErrUnavailable means an outage, a timeout or an exhausted quota. A new consent cannot fix it.
	ErrUnavailable = errors.New("hub is unavailable")
	// ErrRateLimited means that the hub is up and throttled this request.
	ErrRateLimited = errors.New("hub rate limit exceeded")
	// ErrNotFound means that the resource does not exist or the authorization does not cover it.
	ErrNotFound = errors.New("hub resource is not accessible")
	// ErrRejected means that the hub understood the request and did not execute it.
	ErrRejected = errors.New("hub rejected the request")
	// ErrInvalidSignature means that a webhook request is not authentic.
	ErrInvalidSignature = errors.New("invalid webhook signature")
	// ErrInvalidMessage means that an authentic webhook request has a malformed body.
	ErrInvalidMessage = errors.New("invalid webhook message")
)

// Client is a connection to the hub platform. Implementations are safe for concurrent use and never
// retry a request.
type Client interface {
	// BuildConsentURL returns the page on which a user authorizes access to one hub location.
	BuildConsentURL(state string) string
	ExchangeCode(ctx context.Context, code string) (Token, error)
	// RefreshToken invalidates token, so the caller must store the result before it uses it.
	RefreshToken(ctx context.Context, token Token) (Token, error)
	// Uninstall revokes token and deletes its subscriptions.
	Uninstall(ctx context.Context, token Token) error

	ListLocations(ctx context.Context, token Token) ([]Location, error)
	ListRooms(ctx context.Context, token Token, locationID string) ([]Room, error)
	ListScenes(ctx context.Context, token Token, locationID string) ([]Scene, error)
	// ListDevices returns every device of the location with its states and health.
	ListDevices(ctx context.Context, token Token, locationID string) ([]Device, error)
	GetDeviceStates(ctx context.Context, token Token, deviceID string) ([]State, error)

	// SendCommand returns once the hub has queued command. The new state arrives as an event.
	SendCommand(ctx context.Context, token Token, command Command) error
	ExecuteScene(ctx context.Context, token Token, sceneID string) error

	// Subscribe requests webhooks for health and lifecycle events and for capabilities, which is
	// ordered by descending priority: those past MaxSubscribedCapabilities get no events.
	Subscribe(ctx context.Context, token Token, locationID string, capabilities []string) error
	// ReceiveWebhook authenticates and decodes request. It completes a handshake message itself and
	// returns an empty Notification for it.
	ReceiveWebhook(ctx context.Context, request WebhookRequest) (Notification, error)
}

// Token is the credential of one install, which covers one hub location.
type Token struct {
	InstallID    string    `json:"installId"`
	AccessToken  string    `json:"accessToken"`
	RefreshToken string    `json:"refreshToken"`
	ExpiresAt    time.Time `json:"expiresAt"`
}

// WebhookRequest is a POST request that has not been authenticated yet.
type WebhookRequest struct {
	// ClientID identifies the sender for rate limits.
	ClientID string
	Path     string
	Header   http.Header
	Body     []byte
}

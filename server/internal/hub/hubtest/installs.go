package hubtest

import (
	"context"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"

	"tilelight/server/internal/hub"
)

// TokenLifetime is how long an access token is valid.
const TokenLifetime = 24 * time.Hour

// Install is one completed consent.
type Install struct {
	Token      hub.Token
	LocationID string
	// Capabilities holds the argument of the last Subscribe call.
	Capabilities []string
}

// GrantConsent returns the code with which the consent page would redirect after the user chose
// locationID.
func (h *Hub) GrantConsent(locationID string) string {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	code := uuid.NewString()
	h.locationIDByCode[code] = locationID
	return code
}

// ListInstalls returns the location's installs, oldest first.
func (h *Hub) ListInstalls(locationID string) []Install {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var installs []Install
	for _, install := range h.installs {
		if install.LocationID == locationID {
			installs = append(installs, *install)
		}
	}
	return installs
}

// RevokeInstalls invalidates the access and refresh tokens of the location. It sends no event.
func (h *Hub) RevokeInstalls(locationID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.installs = slices.DeleteFunc(h.installs, func(install *Install) bool { return install.LocationID == locationID })
}

// BuildConsentURL implements hub.Client.
func (h *Hub) BuildConsentURL(state string) string {
	return "https://hub.example.test/authorize?state=" + url.QueryEscape(state)
}

// ExchangeCode implements hub.Client.
func (h *Hub) ExchangeCode(_ context.Context, code string) (hub.Token, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if err := h.recordCall("ExchangeCode"); err != nil {
		return hub.Token{}, err
	}
	locationID, isGranted := h.locationIDByCode[code]
	if !isGranted {
		return hub.Token{}, hub.ErrUnauthorized
	}
	delete(h.locationIDByCode, code)
	for _, install := range h.installs {
		if install.LocationID == locationID && h.locations[locationID].ReusesInstall {
			install.Token = h.issueToken(install.Token.InstallID)
			return install.Token, nil
		}
	}
	install := &Install{Token: h.issueToken(uuid.NewString()), LocationID: locationID}
	h.installs = append(h.installs, install)
	return install.Token, nil
}

// RefreshToken implements hub.Client. A refresh token works once.
func (h *Hub) RefreshToken(_ context.Context, token hub.Token) (hub.Token, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if err := h.recordCall("RefreshToken"); err != nil {
		return hub.Token{}, err
	}
	for _, install := range h.installs {
		if install.Token.RefreshToken == token.RefreshToken {
			install.Token = h.issueToken(token.InstallID)
			return install.Token, nil
		}
	}
	return hub.Token{}, hub.ErrUnauthorized
}

// Uninstall implements hub.Client.
func (h *Hub) Uninstall(_ context.Context, token hub.Token) error {
	return h.runAuthorized("Uninstall", token, func(install *Install, _ *Location) error {
		h.installs = slices.DeleteFunc(h.installs, func(other *Install) bool { return other == install })
		return nil
	})
}

func (h *Hub) issueToken(installID string) hub.Token {
	return hub.Token{
		InstallID:    installID,
		AccessToken:  uuid.NewString(),
		RefreshToken: uuid.NewString(),
		ExpiresAt:    h.clock.Now().Add(TokenLifetime),
	}
}

// runAuthorized calls operation under the mutex if method has no injected error and token is valid.
func (h *Hub) runAuthorized(method string, token hub.Token, operation func(*Install, *Location) error) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if err := h.recordCall(method); err != nil {
		return err
	}
	for _, install := range h.installs {
		if install.Token.AccessToken == token.AccessToken && h.clock.Now().Before(install.Token.ExpiresAt) {
			return operation(install, h.locations[install.LocationID])
		}
	}
	return hub.ErrUnauthorized
}

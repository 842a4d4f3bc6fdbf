package smartthings

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/oauth2"

	"tilelight/server/internal/hub"
)

func newOAuthConfig(settings Settings) oauth2.Config {
	return oauth2.Config{
		ClientID:     settings.ClientID,
		ClientSecret: settings.ClientSecret,
		RedirectURL:  settings.RedirectURL,
		Scopes:       []string{"r:locations:*", "r:devices:*", "x:devices:*", "r:scenes:*", "x:scenes:*"},
		Endpoint: oauth2.Endpoint{
			AuthURL:   settings.APIURL + "/oauth/authorize",
			TokenURL:  settings.APIURL + "/oauth/token",
			AuthStyle: oauth2.AuthStyleInHeader,
		},
	}
}

// BuildConsentURL implements hub.Client.
func (c *Client) BuildConsentURL(state string) string {
	return c.oauth.AuthCodeURL(state)
}

// ExchangeCode implements hub.Client.
func (c *Client) ExchangeCode(ctx context.Context, code string) (hub.Token, error) {
	ctx = context.WithValue(ctx, oauth2.HTTPClient, c.httpClient)
	issued, err := c.oauth.Exchange(ctx, code, oauth2.SetAuthURLParam("client_id", c.settings.ClientID))
	if err != nil {
		return hub.Token{}, classifyTokenError(err)
	}
	installID, _ := issued.Extra("installed_app_id").(string)
	if installID == "" {
		return hub.Token{}, fmt.Errorf("%w: token response has no installed_app_id", hub.ErrUnavailable)
	}
	return c.convertToken(installID, issued), nil
}

// RefreshToken implements hub.Client.
func (c *Client) RefreshToken(ctx context.Context, token hub.Token) (hub.Token, error) {
	ctx = context.WithValue(ctx, oauth2.HTTPClient, c.httpClient)
	issued, err := c.oauth.TokenSource(ctx, &oauth2.Token{RefreshToken: token.RefreshToken}).Token()
	if err != nil {
		return hub.Token{}, classifyTokenError(err)
	}
	return c.convertToken(token.InstallID, issued), nil
}

// Uninstall implements hub.Client.
func (c *Client) Uninstall(ctx context.Context, token hub.Token) error {
	_, err := c.sendRequest(ctx, c.newRequest(token, http.MethodDelete, "/installedapps/%s", token.InstallID))
	return err
}

func (c *Client) convertToken(installID string, issued *oauth2.Token) hub.Token {
	// issued.Expiry is based on the system clock, not on the injected one.
	lifetimeSec, _ := issued.Extra("expires_in").(float64)
	return hub.Token{
		InstallID:    installID,
		AccessToken:  issued.AccessToken,
		RefreshToken: issued.RefreshToken,
		ExpiresAt:    c.clock.Now().Add(time.Duration(lifetimeSec) * time.Second),
	}
}

// classifyTokenError treats only invalid_grant as a refusal: invalid_client is the operator's error.
// It drops the response body, whose error_description repeats the refresh token.
func classifyTokenError(err error) error {
	response, hasResponse := errors.AsType[*oauth2.RetrieveError](err)
	if !hasResponse {
		return fmt.Errorf("%w: %w", hub.ErrUnavailable, err)
	}
	cause := hub.ErrUnavailable
	if response.ErrorCode == "invalid_grant" {
		cause = hub.ErrUnauthorized
	}
	return fmt.Errorf("token endpoint returned status %d, error %q: %w", response.Response.StatusCode, response.ErrorCode, cause)
}

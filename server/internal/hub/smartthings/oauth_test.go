package smartthings

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/hub"
)

const (
	tokenRoute    = "POST /v1/oauth/token"
	tokenResponse = `{"access_token":"access-2","token_type":"bearer","refresh_token":"refresh-2","expires_in":86400,"installed_app_id":"install-1"}`
)

func TestConsentURLCarriesStateScopesAndRedirect(t *testing.T) {
	consentURL, err := url.Parse(newStubAPI(t).client.BuildConsentURL("state-1"))

	require.NoError(t, err)
	assert.Equal(t, "/v1/oauth/authorize", consentURL.Path)
	assert.Equal(t, url.Values{
		"client_id":     {"client-1"},
		"response_type": {"code"},
		"redirect_uri":  {"https://tilelight.example.test/api/v1/hub/callback"},
		"scope":         {"r:locations:* r:devices:* x:devices:* r:scenes:* x:scenes:*"},
		"state":         {"state-1"},
	}, consentURL.Query())
}

func TestExchangeCodeUsesBasicAuthenticationAndTheInjectedClock(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(tokenRoute, http.StatusOK, tokenResponse)

	token, err := stub.client.ExchangeCode(t.Context(), "code-1")

	require.NoError(t, err)
	expiresAt := stub.clock.Now().Add(24 * time.Hour)
	assert.Equal(t, hub.Token{InstallID: "install-1", AccessToken: "access-2", RefreshToken: "refresh-2", ExpiresAt: expiresAt}, token)
	username, password, _ := stub.listRequests(tokenRoute)[0].BasicAuth()
	assert.Equal(t, "client-1:secret-1", username+":"+password)
}

func TestRefreshTokenReturnsTheRotatedPair(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(tokenRoute, http.StatusOK, tokenResponse)

	token, err := stub.client.RefreshToken(t.Context(), testToken)

	require.NoError(t, err)
	assert.Equal(t, "refresh-2", token.RefreshToken)
	assert.Equal(t, "grant_type=refresh_token&refresh_token=refresh-1", stub.listRequests(tokenRoute)[0].body)
}

func TestOnlyInvalidGrantIsARefusal(t *testing.T) {
	cases := map[string]struct {
		status   int
		body     string
		expected error
	}{
		"invalid_grant":  {400, `{"error":"invalid_grant","error_description":"Invalid refresh token: refresh-1"}`, hub.ErrUnauthorized},
		"invalid_client": {401, `{"error":"invalid_client"}`, hub.ErrUnavailable},
		"rate limit":     {429, ``, hub.ErrUnavailable},
		"outage":         {503, `refresh-1`, hub.ErrUnavailable},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			stub := newStubAPI(t)
			stub.addResponse(tokenRoute, testCase.status, testCase.body)

			_, err := stub.client.RefreshToken(t.Context(), testToken)

			require.ErrorIs(t, err, testCase.expected)
			assert.NotContains(t, err.Error(), testToken.RefreshToken)
			assert.Len(t, stub.listRequests(tokenRoute), 1)
		})
	}
}

func TestUninstallDeletesTheInstall(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse("DELETE /v1/installedapps/install-1", http.StatusOK, `{"count":1}`)

	assert.NoError(t, stub.client.Uninstall(t.Context(), testToken))
}

package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/location"
	"tilelight/server/internal/testserver"
)

// allowConsent completes a consent of user for a new hub location, and returns the request that redeems it.
func allowConsent(server *testserver.Server, user *testserver.Client) api.HubGrantCreate {
	hubCode := server.Hub.GrantConsent(server.Hub.AddLocation("Cabin"))
	return api.HubGrantCreate{Code: server.CompleteConsent(server.BeginConsent(user), "code", hubCode).Query().Get("code")}
}

func TestConsentReturnsOnlyToTheApp(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	for _, returnURL := range []string{"tilelight://link", testserver.AppURL + "/link?step=2"} {
		owner.Post("/hub/consents", api.HubConsentCreate{ReturnURL: returnURL}).RequireSuccess()
	}
	for _, returnURL := range []string{
		"https://other.example.test", testserver.AppURL + ".example.test", testserver.AppURL + "@other.example.test", "//other.example.test", "",
	} {
		response := owner.Post("/hub/consents", api.HubConsentCreate{ReturnURL: returnURL})
		assert.Equal(t, "returnUrl", *response.RequireError(api.ErrorCodeInvalidRequest).Field)
	}
}

func TestCallbackReportsWhyAConsentFailed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)
	refusedState, lateState := server.BeginConsent(owner), server.BeginConsent(owner)

	assert.Equal(t, "error=denied", server.CompleteConsent(refusedState, "error", "access_denied").RawQuery)
	assert.Equal(t, "error=expired", server.CompleteConsent(refusedState, "code", "repeated").RawQuery)
	assert.Equal(t, "error=failed", server.CompleteConsent(server.BeginConsent(owner), "error", "invalid_scope").RawQuery)
	assert.Equal(t, "error=failed", server.CompleteConsent(server.BeginConsent(owner), "code", "unknown").RawQuery)
	server.Clock.Advance(31 * time.Minute)
	assert.Equal(t, "error=expired", server.CompleteConsent(lateState, "code", "late").RawQuery)
}

func TestCallbackWithAnUnknownStateDoesNotRedirect(t *testing.T) {
	t.Parallel()
	testserver.New(t).NewClient("").Get("/hub/callback?state=unknown&code=1").RequireError(api.ErrorCodeConsentExpired)
}

func TestConsentCodeWorksOnceAndOnlyForItsUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)
	request := allowConsent(server, owner)

	server.SignIn("other@example.test").Post("/hub/grants", request).RequireError(api.ErrorCodeConsentExpired)
	owner.Post("/hub/grants", request).RequireSuccess()
	owner.Post("/hub/grants", request).RequireError(api.ErrorCodeConsentExpired)
}

func TestConsentCodeSurvivesAHubOutage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)
	request := allowConsent(server, owner)

	server.Hub.SetError("ListLocations", hub.ErrUnavailable)
	owner.Post("/hub/grants", request).RequireError(api.ErrorCodeHubUnavailable)
	server.Hub.SetError("ListLocations", nil)

	owner.Post("/hub/grants", request).RequireSuccess()
}

func TestGrantMarksAnAlreadyLinkedLocation(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)

	grant := server.CreateHubGrant(linked.Owner, linked.HubLocationID)

	assert.Equal(t, []api.HubLocation{{HubLocationID: linked.HubLocationID, Name: "Home", IsLinked: true}}, grant.HubLocations)
}

func TestAbandonedGrantIsUninstalled(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	expectedInstalls := server.Hub.ListInstalls(linked.HubLocationID)
	server.CreateHubGrant(linked.Owner, linked.HubLocationID)

	server.Clock.Advance(time.Hour)
	server.RunTimer(location.ConsentExpiryTimer)
	server.RunTimer(gateway.TokenTimer)
	require.NoError(t, server.RunTasks())

	assert.Equal(t, expectedInstalls, server.Hub.ListInstalls(linked.HubLocationID))
}

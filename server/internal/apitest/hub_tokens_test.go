package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

func TestHubTokenIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)

	var stored []byte
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT encrypted_token FROM hub_authorizations").Scan(&stored))

	assert.NotContains(t, string(stored), server.Hub.ListInstalls(linked.HubLocationID)[0].Token.RefreshToken)
}

func TestIdleTokenIsRefreshedOnceBeforeItExpires(t *testing.T) {
	t.Parallel()
	server, _ := startWithLocation(t)

	server.AdvanceAndRunTimer(17*time.Hour, gateway.TokenTimer)
	assert.Zero(t, server.Hub.CountCalls("RefreshToken"))
	server.AdvanceAndRunTimer(time.Hour, gateway.TokenTimer)
	server.AddInstance().AdvanceAndRunTimer(time.Hour, gateway.TokenTimer)

	assert.Equal(t, 1, server.Hub.CountCalls("RefreshToken"))
}

func TestRefusedRefreshMakesTheLocationUnauthorized(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	server.Hub.RevokeInstalls(linked.HubLocationID)

	runPeriodicSync(server)
	callCount := server.Hub.CountCalls(hubtest.AllMethods)
	runPeriodicSync(server)

	assert.Equal(t, api.ConnectorStateUnauthorized, linked.GetCurrent().ConnectorState)
	assert.Equal(t, callCount, server.Hub.CountCalls(hubtest.AllMethods))
}

func TestRefusalOfANewlyRefreshedTokenMakesTheLocationUnauthorized(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	server.Hub.SetError("ListDevices", hub.ErrUnauthorized)

	runPeriodicSync(server)

	assert.Equal(t, api.ConnectorStateUnauthorized, linked.GetCurrent().ConnectorState)
	assert.Equal(t, 1, server.Hub.CountCalls("RefreshToken"))
}

func TestTokenEndpointOutageIsOnlyRetried(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	server.Clock.Advance(hubtest.TokenLifetime)

	server.Hub.SetError("RefreshToken", hub.ErrUnavailable)
	runPeriodicSync(server)
	assert.Equal(t, api.ConnectorStateTrial, linked.GetCurrent().ConnectorState)
	assert.False(t, linked.GetCurrent().IsHubReachable)

	server.Hub.SetError("RefreshToken", nil)
	runPeriodicSync(server)
	assert.True(t, linked.GetCurrent().IsHubReachable)
}

func TestUninstallEventMakesTheLocationUnauthorized(t *testing.T) {
	t.Parallel()
	_, linked := startWithLocation(t)

	linked.SendWebhook(hub.Notification{IsUninstalled: true})

	assert.Equal(t, api.ConnectorStateUnauthorized, linked.GetCurrent().ConnectorState)
}

func TestReconnectRefusesAConsentForAnotherHubLocation(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)

	linked.Reconnect(server.Hub.AddLocation("Cabin")).RequireError(api.ErrorCodeLocationMismatch)
}

func TestUninstallOfAReplacedAuthorizationDoesNotAffectTheLocation(t *testing.T) {
	t.Parallel()
	server, linked := startWithLocation(t)
	previousInstallID := server.Hub.ListInstalls(linked.HubLocationID)[0].Token.InstallID

	relinked := server.LinkHubLocation(linked.Owner, linked.HubLocationID)
	linked.SendWebhook(hub.Notification{InstallID: previousInstallID, IsUninstalled: true})

	assert.Equal(t, linked.ID, relinked.ID)
	assert.Len(t, server.Hub.ListInstalls(linked.HubLocationID), 1)
	assert.Equal(t, api.ConnectorStateTrial, linked.GetCurrent().ConnectorState)
}

func TestReconnectKeepsDevicesAndUpdatesTheirStates(t *testing.T) {
	t.Parallel()
	_, linked := startWithLocation(t, hubtest.NewSwitch("Lamp"))
	deviceID := linked.GetDevice("Lamp").ID
	linked.SendWebhook(hub.Notification{IsUninstalled: true})
	linked.SetHubState("Lamp", "switch", "switch", "on")

	reconnected := testserver.Decode[api.Location](linked.Reconnect(linked.HubLocationID))

	assert.Equal(t, linked.Location, reconnected)
	assert.Equal(t, deviceID, linked.GetDevice("Lamp").ID)
	assert.Equal(t, "on", linked.GetValue("Lamp", "switch"))
}

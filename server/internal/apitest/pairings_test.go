package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

func confirmPairing(user *testserver.Client, code string, panel *testserver.Panel) *testserver.Response {
	return user.Post("/pairings/confirm", api.PairingConfirmation{Code: code, PanelIDs: []uuid.UUID{panel.ID}})
}

func TestUnconfirmedPairingHasNoCredentials(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	assert.Nil(t, testserver.Decode[api.PairingResult](server.ClaimPairing(server.BeginPairing())).Credentials)
}

func TestPairingCodeIgnoresCaseAndSeparators(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	pairing := server.BeginPairing()

	confirmPairing(panel.Location.Owner, strings.ToLower(" "+pairing.Code[:3]+"-"+pairing.Code[3:]), panel).RequireSuccess()

	assert.Equal(t, &panel.ID, testserver.Decode[api.PairingResult](server.ClaimPairing(pairing)).StartPanelID)
}

func TestPairingCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	pairing := server.BeginPairing()
	confirmPairing(panel.Location.Owner, pairing.Code, panel).RequireSuccess()

	confirmPairing(panel.Location.Owner, pairing.Code, panel).RequireError(api.ErrorCodePairingExpired)
}

func TestPairingExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	pairing := server.BeginPairing()

	server.Clock.Advance(10 * time.Minute)

	confirmPairing(panel.Location.Owner, pairing.Code, panel).RequireError(api.ErrorCodePairingExpired)
	server.ClaimPairing(pairing).RequireError(api.ErrorCodePairingExpired)
}

func TestPairingAttemptsAreRateLimited(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	for range 10 {
		confirmPairing(panel.Location.Owner, "AAAAAA", panel).RequireError(api.ErrorCodePairingExpired)
	}

	confirmPairing(panel.Location.Owner, server.BeginPairing().Code, panel).RequireError(api.ErrorCodeRateLimited)
}

func TestPairedKioskOpensOnlyTheConfirmedPanels(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)
	otherPanel := panel.Location.CreatePanel("Office")

	kiosk := panel.PairKiosk(panel.Location.Owner, api.ShareRoleMember)

	assert.Len(t, testserver.Decode[api.PanelSummaryList](kiosk.Get("/panels")).Items, 1)
	kiosk.Get(otherPanel.Path() + "/snapshot").RequireError(api.ErrorCodeNotFound)
}

func TestKioskPairedByTheOwnerIsAMember(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)

	kiosk := panel.PairKiosk(panel.Location.Owner, api.ShareRoleMember)

	assert.Equal(t, api.RoleMember, panel.GetSnapshot(kiosk.Client).Role)
}

func TestPairedKioskNeverExceedsItsUsersRole(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)

	kiosk := panel.PairKiosk(panel.AddUser(inviteeEmail, api.ShareRoleViewer).Client, api.ShareRoleMember)

	assert.Equal(t, api.RoleViewer, panel.GetSnapshot(kiosk.Client).Role)
}

func TestRevokingAMemberClosesTheirPairedKiosk(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)
	stream := panel.PairKiosk(member.Client, api.ShareRoleMember).OpenStream(panel.ID)

	panel.Location.Owner.Delete(testserver.GetSharePath(member.Share)).RequireSuccess()

	stream.RequireAccessRemoved(api.AccessRemovedEventReasonRevoked)
}

func TestUnpairingClosesTheKiosksStream(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)
	kiosk := panel.PairKiosk(panel.Location.Owner, api.ShareRoleMember)
	stream := kiosk.OpenStream(panel.ID)

	panel.Location.Owner.Delete(kiosk.Path()).RequireSuccess()

	stream.RequireAccessRemoved(api.AccessRemovedEventReasonSignedOut)
}

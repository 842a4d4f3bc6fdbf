package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

func TestAccountDeletionRemovesItsData(t *testing.T) {
	t.Parallel()
	server, location := startWithLocation(t, hubtest.NewLock("Front door"))
	panel := location.CreatePanel("Hall")
	panel.AddDeviceTile("Front door", "")
	panel.InviteUser(inviteeEmail, api.ShareRoleViewer)

	location.Owner.Delete("/me").RequireSuccess()

	for _, table := range []string{"users", "sessions", "locations", "devices", "panels", "tiles", "shares"} {
		assert.Empty(t, queryStrings(t, server, "SELECT id::text FROM "+table), table)
	}
}

func TestAccountDeletionRemovesInvitationsToItsAddress(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	panel.InviteUser(inviteeEmail, api.ShareRoleViewer)

	server.SignIn(inviteeEmail).Delete("/me").RequireSuccess()

	assert.Empty(t, queryStrings(t, server, "SELECT invitee_email FROM shares"))
}

func TestAccountDeletionNeedsARecentSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)

	server.Clock.Advance(10 * time.Minute)

	owner.Delete("/me").RequireError(api.ErrorCodeRecentSignInRequired)
}

func TestVerificationCodeCountsAsARecentSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)
	server.Clock.Advance(time.Hour)

	owner.Post("/auth/verification-codes", nil).RequireSuccess()
	owner.Post("/auth/verifications", api.Verification{Code: server.Mailbox.GetLastMessage(ownerEmail).Code}).RequireSuccess()

	owner.Delete("/me").RequireSuccess()
}

package apitest

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/share"
	"tilelight/server/internal/testserver"
)

const inviteeEmail = "sitter@example.test"

func startWithEmptyPanel(t *testing.T) (*testserver.Server, *testserver.Panel) {
	t.Helper()
	server, location := startWithLocation(t)
	return server, location.CreatePanel("Hall")
}

func TestInvitationGrantsNothingUntilAccepted(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	invitation := panel.InviteUser(inviteeEmail, api.ShareRoleMember)
	invitee := server.SignIn(inviteeEmail)
	invitee.Get(panel.Path()).RequireError(api.ErrorCodeNotFound)

	invitee.AcceptInvitation(invitation).RequireSuccess()

	assert.Equal(t, api.RoleMember, panel.GetSnapshot(invitee).Role)
}

func TestInvitationIgnoresCaseAndSpacesInTheAddress(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)

	invitation := panel.InviteUser(" Sitter@Example.TEST ", api.ShareRoleViewer)

	server.SignIn(inviteeEmail).AcceptInvitation(invitation).RequireSuccess()
}

func TestInvitationWorksOnce(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	invitation := panel.InviteUser(inviteeEmail, api.ShareRoleViewer)
	invitee := server.SignIn(inviteeEmail)
	invitee.AcceptInvitation(invitation).RequireSuccess()

	invitee.AcceptInvitation(invitation).RequireError(api.ErrorCodeInvitationUsed)
}

func TestInvitationRefusesAnotherAccountAndStaysValid(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	invitation := panel.InviteUser(inviteeEmail, api.ShareRoleViewer)

	server.SignIn("other@example.test").AcceptInvitation(invitation).RequireError(api.ErrorCodeInvitationWrongAccount)

	server.SignIn(inviteeEmail).AcceptInvitation(invitation).RequireSuccess()
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	invitation := panel.InviteUser(inviteeEmail, api.ShareRoleViewer)

	server.Clock.Advance(7 * 24 * time.Hour)

	server.SignIn(inviteeEmail).AcceptInvitation(invitation).RequireError(api.ErrorCodeInvitationExpired)
}

func TestRevokedInvitationCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	invitation := panel.InviteUser(inviteeEmail, api.ShareRoleViewer)

	panel.Location.Owner.Delete(testserver.GetSharePath(invitation.Share)).RequireSuccess()

	server.SignIn(inviteeEmail).AcceptInvitation(invitation).RequireError(api.ErrorCodeInvitationRevoked)
}

func TestResendMailsAndRenewsAnExpiredInvitation(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	invitation := panel.InviteUser(inviteeEmail, api.ShareRoleViewer)
	server.Clock.Advance(8 * 24 * time.Hour)

	panel.Location.Owner.Post(testserver.GetSharePath(invitation.Share)+"/resend", nil).RequireSuccess()

	require.NoError(t, server.RunTasks())
	assert.Len(t, server.Mailbox.ListMessages(inviteeEmail), 2)
	server.SignIn(inviteeEmail).AcceptInvitation(invitation).RequireSuccess()
}

func TestInvitationMailIsRetriedAfterAnSMTPFailure(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	server.Mailbox.SetError(errors.New("connection refused"))
	panel.PostShare(inviteeEmail, api.ShareRoleViewer).RequireSuccess()
	require.Error(t, server.RunTasks())

	server.Mailbox.SetError(nil)
	require.NoError(t, server.RunTasks())

	assert.Len(t, server.Mailbox.ListMessages(inviteeEmail), 1)
}

func TestInvitationMailSurvivesTheLossOfTheQueue(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	panel.PostShare(inviteeEmail, api.ShareRoleViewer).RequireSuccess()
	for _, key := range server.Redis.Keys() {
		if strings.HasPrefix(key, "asynq:{default}") {
			server.Redis.Del(key)
		}
	}

	server.AdvanceAndRunTimer(5*time.Minute, share.DueMailTimer)
	server.AdvanceAndRunTimer(5*time.Minute, share.DueMailTimer)

	assert.Len(t, server.Mailbox.ListMessages(inviteeEmail), 1)
}

func TestLineBreaksInNamesDoNotReachTheInvitation(t *testing.T) {
	t.Parallel()
	server, location := startWithLocation(t)
	location.Owner.Patch("/me", api.UserUpdate{DisplayName: "Dana\r\nBcc: x"}).RequireSuccess()

	location.CreatePanel("<b>Hall\n\nway</b>").InviteUser(inviteeEmail, api.ShareRoleViewer)

	message := server.Mailbox.GetLastMessage(inviteeEmail)
	assert.Equal(t, "Dana Bcc: x shared “<b>Hall way</b>” with you", message.Subject)
	assert.NotContains(t, message.Paragraphs[0], "\n")
}

func TestSecondInvitationToAnAddressIsRefused(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)
	panel.PostShare(inviteeEmail, api.ShareRoleViewer).RequireSuccess()

	panel.PostShare("SITTER@example.test", api.ShareRoleMember).RequireError(api.ErrorCodeAlreadyShared)
}

func TestOwnerCannotInviteTheirOwnAddress(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)

	panel.PostShare(ownerEmail, api.ShareRoleViewer).RequireError(api.ErrorCodeSelfShare)
}

func TestRetriedInvitationSendsOneMail(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	request := api.ShareCreate{ID: new(uuid.New()), PanelID: panel.ID, InviteeEmail: inviteeEmail, Role: api.ShareRoleViewer}

	for range 2 {
		panel.Location.Owner.Post("/shares", request).RequireSuccess()
		require.NoError(t, server.RunTasks())
	}

	assert.Len(t, server.Mailbox.ListMessages(inviteeEmail), 1)
}

func TestShareLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)

	countByStatus := testserver.SendConcurrently(55, func(index int) *testserver.Response {
		return panel.PostShare(fmt.Sprintf("guest%d@example.test", index), api.ShareRoleViewer)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 50, http.StatusUnprocessableEntity: 5}, countByStatus)
}

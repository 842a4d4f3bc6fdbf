package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

func patchShare(panel *testserver.Panel, user *testserver.SharedUser, body testserver.Object) *testserver.Response {
	return panel.Location.Owner.Patch(testserver.GetSharePath(user.Share), body)
}

func TestRevokedShareEndsOnTheNextRequest(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)

	panel.Location.Owner.Delete(testserver.GetSharePath(member.Share)).RequireSuccess()

	member.Get(panel.Path() + "/snapshot").RequireError(api.ErrorCodeNotFound)
}

func TestSharedUserCanLeave(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)
	viewer := panel.AddUser(inviteeEmail, api.ShareRoleViewer)

	viewer.Delete(testserver.GetSharePath(viewer.Share)).RequireSuccess()

	assert.Empty(t, testserver.Decode[api.ShareList](panel.Location.Owner.Get("/shares?panelId="+panel.ID.String())).Items)
}

func TestShareEndsAtItsEndDate(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)
	patchShare(panel, member, testserver.Object{"endsAt": server.Clock.Now().Add(time.Hour)}).RequireSuccess()

	server.Clock.Advance(time.Hour)

	member.Get(panel.Path()).RequireError(api.ErrorCodeNotFound)
}

func TestAddressCanBeInvitedAgainAfterItsShareEnds(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)
	patchShare(panel, member, testserver.Object{"endsAt": server.Clock.Now().Add(time.Hour)}).RequireSuccess()
	server.Clock.Advance(time.Hour)

	panel.PostShare(inviteeEmail, api.ShareRoleMember).RequireSuccess()
}

func TestRoleChangeKeepsTheEndDate(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)
	endsAt := server.Clock.Now().Add(time.Hour)
	patchShare(panel, member, testserver.Object{"endsAt": endsAt}).RequireSuccess()

	updated := testserver.Decode[api.Share](patchShare(panel, member, testserver.Object{"role": "viewer"}))

	assert.Equal(t, api.ShareRoleViewer, updated.Role)
	assert.Equal(t, &endsAt, updated.EndsAt)
}

func TestNullClearsTheShareEndDate(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)
	patchShare(panel, member, testserver.Object{"endsAt": server.Clock.Now().Add(time.Hour)}).RequireSuccess()

	assert.Nil(t, testserver.Decode[api.Share](patchShare(panel, member, testserver.Object{"endsAt": nil})).EndsAt)
}

func TestShareEndDateMustBeInTheFuture(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)

	response := patchShare(panel, member, testserver.Object{"endsAt": server.Clock.Now()})

	assert.Equal(t, new("endsAt"), response.RequireError(api.ErrorCodeInvalidRequest).Field)
}

func TestEndDatePastTheYear9999IsRefused(t *testing.T) {
	t.Parallel()
	_, panel := startWithEmptyPanel(t)
	member := panel.AddUser(inviteeEmail, api.ShareRoleMember)

	response := patchShare(panel, member, testserver.Object{"endsAt": "9999-12-31T23:59:59-05:00"})

	assert.Equal(t, "endsAt", *response.RequireError(api.ErrorCodeInvalidRequest).Field)
}

package apitest

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/app"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/share"
	"tilelight/server/internal/testserver"
)

// slowServices blocks commands, token refreshes and mail to inviteeEmail until release is called.
type slowServices struct {
	hub.Client
	mailer       mail.Sender
	blockedCount atomic.Int32
	released     <-chan struct{}
	release      func()
}

func (s *slowServices) waitForRelease() {
	s.blockedCount.Add(1)
	<-s.released
}

func (s *slowServices) hasBlockedCall() bool {
	return s.blockedCount.Load() > 0
}

func (s *slowServices) SendCommand(ctx context.Context, token hub.Token, command hub.Command) error {
	err := s.Client.SendCommand(ctx, token, command)
	if err == nil {
		s.waitForRelease()
	}
	return err
}

func (s *slowServices) RefreshToken(ctx context.Context, token hub.Token) (hub.Token, error) {
	s.waitForRelease()
	return s.Client.RefreshToken(ctx, token)
}

func (s *slowServices) Send(ctx context.Context, message mail.Message) error {
	if message.To == inviteeEmail {
		s.waitForRelease()
	}
	return s.mailer.Send(ctx, message)
}

// newSlowFixture also returns a lock tile of the panel.
func newSlowFixture(t *testing.T) (*panelFixture, *slowServices, api.Tile) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	slow := &slowServices{released: ctx.Done(), release: cancel}
	server := testserver.New(t, func(dependencies *app.Dependencies) {
		slow.Client, slow.mailer = dependencies.Hub, dependencies.Mailer
		dependencies.Hub, dependencies.Mailer = slow, slow
	})
	f := addPanelOwner(t, server, ownerEmail)
	return f, slow, f.AddDeviceTile("Front door", "")
}

func runInBackground[Result any](run func() Result) <-chan Result {
	result := make(chan Result, 1)
	go func() {
		defer close(result)
		result <- run()
	}()
	return result
}

func TestSlowTokenRefreshesLeaveDatabaseConnectionsForEdits(t *testing.T) {
	t.Parallel()
	const commandCount = 2 * testserver.PoolSize
	f, slow, tile := newSlowFixture(t)
	f.server.Clock.Advance(hubtest.TokenLifetime)
	statusCounts := runInBackground(func() map[int]int {
		return testserver.SendConcurrently(commandCount, func(int) *testserver.Response { return f.owner.SendCommand(tile, "lock", "lock") })
	})
	f.server.WaitUntil(func() bool { return f.server.Hub.CountCalls("SendCommand") == commandCount })

	f.AddDeviceTile("Lamp", "")

	slow.release()
	assert.Equal(t, map[int]int{http.StatusAccepted: commandCount}, <-statusCounts)
}

func TestCommandIsNotSentAfterTheAppHasTimedOut(t *testing.T) {
	t.Parallel()
	f, slow, tile := newSlowFixture(t)
	f.server.Clock.Advance(hubtest.TokenLifetime)
	response := runInBackground(func() *testserver.Response { return f.owner.SendCommand(tile, "lock", "unlock") })
	f.server.WaitUntil(slow.hasBlockedCall)

	f.server.Clock.Advance(20 * time.Second)
	slow.release()

	(<-response).RequireError(api.ErrorCodeHubUnavailable)
	assert.Empty(t, f.server.Hub.Commands())
}

func TestPanelOnAnotherInstanceIsSyncedAfterAHubOutage(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddDeviceTile("Lamp", "")
	events := f.openRemoteStream(f.owner)
	f.server.Hub.SetError(hubtest.AllMethods, hub.ErrUnavailable)
	f.owner.SendCommand(tile, "switch", "on").RequireError(api.ErrorCodeHubUnavailable)
	require.False(t, events.ReadSnapshot().Location.IsHubReachable)
	f.Location.SetHubState("Lamp", "switch", "switch", "on")

	f.server.Hub.SetError(hubtest.AllMethods, nil)
	f.server.Clock.Advance(5 * time.Second)
	require.NoError(t, f.server.RunTasks())

	snapshot := events.ReadSnapshot()
	assert.True(t, snapshot.Location.IsHubReachable)
	assert.JSONEq(t, `"on"`, string(snapshot.Devices[0].LastStatus[0].Value))
	assert.Equal(t, 1, f.server.Hub.CountCalls("SendCommand"))
}

func TestSlowInvitationMailDelaysNoEditAndIsSentOnce(t *testing.T) {
	t.Parallel()
	f, slow, _ := newSlowFixture(t)
	instance := f.server.AddInstance()
	f.PostShare(inviteeEmail, api.ShareRoleViewer).RequireSuccess()
	tasksErr := runInBackground(f.server.RunTasks)
	f.server.WaitUntil(slow.hasBlockedCall)

	f.AddDeviceTile("Lamp", "")
	instance.RunTimer(share.DueMailTimer)

	slow.release()
	require.NoError(t, errors.Join(<-tasksErr, instance.RunTasks()))
	assert.Len(t, f.server.Mailbox.ListMessages(inviteeEmail), 1)
}

func TestAnotherInstanceSendsTheInvitationAfterAnSMTPOutage(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	instance := f.server.AddInstance()
	f.server.Mailbox.SetError(errors.New("connection refused"))
	f.PostShare(inviteeEmail, api.ShareRoleViewer).RequireSuccess()
	require.Error(t, f.server.RunTasks())
	f.server.Kill()

	f.server.Mailbox.SetError(nil)
	require.NoError(t, instance.RunTasks())

	assert.Len(t, f.server.Mailbox.ListMessages(inviteeEmail), 1)
}

package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

const (
	correctPIN = "1234"
	wrongPIN   = "0000"
)

// addProtectedLock adds a lock tile with correctPIN, and advances past the owner's recent sign-in.
func (f *panelFixture) addProtectedLock() api.Tile {
	tile := f.AddProtectedTile("Front door", correctPIN)
	f.server.Clock.Advance(10 * time.Minute)
	return tile
}

func (f *panelFixture) triggerLockout(tile api.Tile) api.Error {
	f.t.Helper()
	for expectedCount := 4; expectedCount > 0; expectedCount-- {
		require.Equal(f.t, expectedCount, *f.owner.SubmitPIN(tile, wrongPIN).RequireError(api.ErrorCodeWrongPIN).RemainingAttemptCount)
	}
	return f.owner.SubmitPIN(tile, wrongPIN).RequireError(api.ErrorCodePINLocked)
}

func unlockThroughTile(user *testserver.Client, tile api.Tile) *testserver.Response {
	return user.SendCommand(tile, "lock", "unlock")
}

func TestCorrectPINAllowsCommandsFor30Seconds(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.AddProtectedTile("Front door", correctPIN)
	unlockThroughTile(f.owner, tile).RequireError(api.ErrorCodePINRequired)

	f.owner.SubmitPIN(tile, correctPIN).RequireSuccess()

	f.server.Clock.Advance(29 * time.Second)
	unlockThroughTile(f.owner, tile).RequireSuccess()
	f.server.Clock.Advance(time.Second)
	unlockThroughTile(f.owner, tile).RequireError(api.ErrorCodePINRequired)
}

func TestPINGrantBelongsToOneSessionAndTile(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()

	f.owner.SubmitPIN(tile, correctPIN).RequireSuccess()

	unlockThroughTile(f.server.SignIn(ownerEmail), tile).RequireError(api.ErrorCodePINRequired)
	unlockThroughTile(f.owner, f.AddTile(api.TileCreate{SourceTileID: &tile.ID})).RequireError(api.ErrorCodePINRequired)
}

func TestFiveFailedAttemptsLockTheTileFor60Seconds(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()
	member, _ := f.addSharedUser(api.ShareRoleMember)

	lockout := f.triggerLockout(tile)

	assert.Equal(t, f.server.Clock.Now().Add(time.Minute), *lockout.RetryAt)
	f.server.Clock.Advance(59 * time.Second)
	member.SubmitPIN(tile, correctPIN).RequireError(api.ErrorCodePINLocked)
	f.server.Clock.Advance(time.Second)
	member.SubmitPIN(tile, correctPIN).RequireSuccess()
}

func TestLockoutReachesOpenPanels(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()
	events := f.owner.OpenStream(f.ID)

	lockout := f.triggerLockout(tile)

	assert.Equal(t, lockout.RetryAt, events.ReadSnapshot().Tiles[0].PINLockedUntil)
}

func TestCorrectFifthAttemptResetsTheFailedAttemptCount(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()
	f.executeSQL("UPDATE tiles SET failed_attempt_count = 4")

	f.owner.SubmitPIN(tile, correctPIN).RequireSuccess()

	assert.Equal(t, 4, *f.owner.SubmitPIN(tile, wrongPIN).RequireError(api.ErrorCodeWrongPIN).RemainingAttemptCount)
}

func TestConcurrentPINAttemptsCannotExceedFive(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()

	countByStatus := testserver.SendConcurrently(40, func(int) *testserver.Response { return f.owner.SubmitPIN(tile, wrongPIN) })

	assert.Equal(t, map[int]int{http.StatusForbidden: 4, http.StatusTooManyRequests: 36}, countByStatus)
	assert.Equal(t, []string{"5"}, queryStrings(t, f.server, "SELECT hit_count::text FROM rate_limits WHERE key LIKE '%PIN%'"))
}

func TestUserIsLimitedTo25FailedAttemptsADay(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()
	f.owner.SubmitPIN(tile, wrongPIN).RequireError(api.ErrorCodeWrongPIN)
	f.executeSQL("UPDATE rate_limits SET hit_count = 24 WHERE key LIKE '%PIN%'")

	f.owner.SubmitPIN(tile, correctPIN).RequireSuccess()
	f.owner.SubmitPIN(tile, wrongPIN).RequireError(api.ErrorCodeWrongPIN)

	duplicate := f.AddTile(api.TileCreate{SourceTileID: &tile.ID})
	assert.Equal(t, 25, *f.owner.SubmitPIN(duplicate, correctPIN).RequireError(api.ErrorCodeRateLimited).Limit)
	f.server.Clock.Advance(24 * time.Hour)
	f.owner.SubmitPIN(duplicate, correctPIN).RequireSuccess()
}

func TestViewerCannotSubmitAPIN(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	viewer, _ := f.addSharedUser(api.ShareRoleViewer)

	viewer.SubmitPIN(f.addProtectedLock(), correctPIN).RequireError(api.ErrorCodeDenied)
}

func TestPINHashIsKeyedAndNeverSent(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	tile := f.addProtectedLock()

	hash := queryStrings(t, f.server, "SELECT pin_hash FROM tiles")[0]

	require.ErrorIs(t, bcrypt.CompareHashAndPassword([]byte(hash), []byte(correctPIN)), bcrypt.ErrMismatchedHashAndPassword)
	assert.NotContains(t, string(f.owner.Get(f.Path()+"/snapshot").Body), hash)
	assert.Equal(t, new(4), tile.PINLength)
}

package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/account"
	"tilelight/server/internal/testserver"
)

func TestRequestWithoutATokenIs401(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusUnauthorized, testserver.New(t).NewClient("").Get("/me").Status)
}

func TestTokenWithAnAlteredSignatureIs401(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	token := server.SignIn(ownerEmail).Token

	server.NewClient(token[:len(token)-8] + "AAAAAAAA").Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestSignOutRevokesTheToken(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	owner.Delete("/auth/sessions/current").RequireSuccess()

	owner.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestSessionInUseNeverExpires(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)

	for range 12 {
		server.Clock.Advance(90 * 24 * time.Hour)
		owner.Get("/me").RequireSuccess()
	}
}

func TestSessionExpiresAfterAnIdleYear(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)

	server.Clock.Advance(365 * 24 * time.Hour)

	owner.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestDatabaseOutageIsNot401(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)

	server.DB.Pool.Close()

	assert.Equal(t, http.StatusInternalServerError, owner.Get("/me").Status)
}

func TestUserSignsOutAnotherOfTheirSessions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	firstSession := server.SignIn(ownerEmail)
	firstSessionID := testserver.Decode[api.SessionList](firstSession.Get("/auth/sessions")).Items[0].ID

	server.SignIn(ownerEmail).Delete("/auth/sessions/" + firstSessionID.String()).RequireSuccess()

	firstSession.Get("/me").RequireError(api.ErrorCodeUnauthenticated)
}

func TestSessionListMarksTheCurrentSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignIn(ownerEmail)
	server.Clock.Advance(time.Minute)

	sessions := testserver.Decode[api.SessionList](server.SignIn(ownerEmail).Get("/auth/sessions")).Items

	require.Len(t, sessions, 2)
	assert.True(t, sessions[0].IsCurrent)
	assert.False(t, sessions[1].IsCurrent)
}

func TestDisplayNameIsTrimmed(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	user := testserver.Decode[api.User](owner.Patch("/me", api.UserUpdate{DisplayName: "  Dana Reyes "}))

	assert.Equal(t, "Dana Reyes", user.DisplayName)
}

func TestVerificationCodeCannotSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignIn(ownerEmail).Post("/auth/verification-codes", nil).RequireSuccess()

	response := submitSignInCode(server, ownerEmail, server.Mailbox.GetLastMessage(ownerEmail).Code)

	response.RequireError(api.ErrorCodeCodeExpired)
}

func TestExpiryTimerDeletesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.RequestSignInCode("expired@example.test")
	server.Clock.Advance(10 * time.Minute)
	server.RequestSignInCode("current@example.test")

	server.RunTimer(account.ExpiryTimer)

	var emails []string
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT array_agg(email) FROM email_codes").Scan(&emails))
	assert.Equal(t, []string{"current@example.test"}, emails)
}

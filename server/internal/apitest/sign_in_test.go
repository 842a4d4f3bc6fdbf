package apitest

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/app"
	"tilelight/server/internal/testserver"
)

const ownerEmail = "owner@example.test"

func submitSignInCode(server *testserver.Server, email, code string) *testserver.Response {
	return server.NewClient("").Post("/auth/sessions", api.SessionCreate{Email: email, Code: code})
}

func requestSignInCode(server *testserver.Server, email string) *testserver.Response {
	return server.NewClient("").Post("/auth/codes", api.SignInCodeRequest{Email: email})
}

func TestSignInCreatesTheUser(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	user := testserver.Decode[api.User](owner.Get("/me"))

	assert.Equal(t, ownerEmail, user.Email)
}

func TestSignInCodeHasSixDigits(t *testing.T) {
	t.Parallel()
	assert.Regexp(t, `^\d{6}$`, testserver.New(t).RequestSignInCode(ownerEmail))
}

func TestSignInIgnoresCaseAndSpacesInTheAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expectedID := server.SignIn(ownerEmail).User.ID

	response := submitSignInCode(server, "  Owner@Example.TEST ", server.RequestSignInCode(ownerEmail))

	assert.Equal(t, expectedID, testserver.Decode[api.Credentials](response).User.ID)
}

func TestSignInAcceptsAPastedCodeWithSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(ownerEmail)

	submitSignInCode(server, ownerEmail, " "+code[:3]+"\u00a0"+code[3:]+"\n").RequireSuccess()
}

func TestSignInCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(ownerEmail)

	countByStatus := testserver.SendConcurrently(5, func(int) *testserver.Response {
		return submitSignInCode(server, ownerEmail, code)
	})

	assert.Equal(t, 1, countByStatus[http.StatusCreated])
}

func TestSignInCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(ownerEmail)

	server.Clock.Advance(10 * time.Minute)

	submitSignInCode(server, ownerEmail, code).RequireError(api.ErrorCodeCodeExpired)
}

func TestWrongSignInCodeReportsTheRemainingAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.RequestSignInCode(ownerEmail)

	response := submitSignInCode(server, ownerEmail, "1")

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, new(4), response.RequireError(api.ErrorCodeWrongCode).RemainingAttemptCount)
}

func TestFiveWrongAttemptsInvalidateTheSignInCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(ownerEmail)
	for range 5 {
		submitSignInCode(server, ownerEmail, "1").RequireError(api.ErrorCodeWrongCode)
	}

	submitSignInCode(server, ownerEmail, code).RequireError(api.ErrorCodeCodeExpired)
}

func TestSignInCodeDoesNotOpenAnotherAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.RequestSignInCode(ownerEmail)

	submitSignInCode(server, "other@example.test", code).RequireError(api.ErrorCodeCodeExpired)
}

func TestCodeRequestDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.SignIn(ownerEmail)

	assert.Equal(t, requestSignInCode(server, "unknown@example.test").Body, requestSignInCode(server, ownerEmail).Body)
}

func TestCodeRequestsAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 5 {
		server.RequestSignInCode(ownerEmail)
	}

	apiError := requestSignInCode(server, ownerEmail).RequireError(api.ErrorCodeRateLimited)

	server.Clock.Advance(server.Clock.Until(*apiError.RetryAt))
	requestSignInCode(server, ownerEmail).RequireSuccess()
}

func TestCodeRequestsAreLimitedPerClientDespiteForwardedHeaders(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Config.MailLimitPerClient = 2 })
	client := server.NewClient("")

	countByStatus := testserver.SendConcurrently(3, func(index int) *testserver.Response {
		body := fmt.Sprintf(`{"email": "user%d@example.test"}`, index)
		request := client.NewRequest(http.MethodPost, "/auth/codes", strings.NewReader(body))
		request.Header.Set("Content-Type", "application/json")
		request.Header.Set("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
		return client.Do(request)
	})

	assert.Equal(t, map[int]int{http.StatusAccepted: 2, http.StatusTooManyRequests: 1}, countByStatus)
}

func TestCodeRequestReportsAnSMTPFailure(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mailbox.SetError(errors.New("connection refused"))

	requestSignInCode(server, ownerEmail).RequireError(api.ErrorCodeMailUnavailable)
}

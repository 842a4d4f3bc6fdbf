package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

func TestMalformedRequestNamesItsCause(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)
	testCases := map[string]struct {
		method, path, body, expectedText string
	}{
		"missing field":  {http.MethodPatch, "/me", `{}`, "displayName"},
		"wrong type":     {http.MethodPatch, "/me", `{"displayName": 7}`, "displayName"},
		"blank name":     {http.MethodPatch, "/me", `{"displayName": "  "}`, "displayName"},
		"name too long":  {http.MethodPatch, "/me", `{"displayName": "` + strings.Repeat("a", 81) + `"}`, "displayName"},
		"NUL in text":    {http.MethodPatch, "/me", `{"displayName": "a\u0000"}`, "NUL"},
		"truncated JSON": {http.MethodPatch, "/me", `{"displayName"`, "body"},
		"empty body":     {http.MethodPatch, "/me", ``, "body"},
		"path id":        {http.MethodDelete, "/auth/sessions/7", ``, "id"},
		"missing query":  {http.MethodGet, "/tiles", ``, "panelId"},
	}

	for name, testCase := range testCases {
		apiError := owner.Send(testCase.method, testCase.path, testCase.body).RequireError(api.ErrorCodeInvalidRequest)
		assert.Contains(t, apiError.Message, testCase.expectedText, name)
	}
}

func TestFieldInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	response := owner.Patch("/me", `{"displayName": "Dana", "DISPLAYNAME": "`+strings.Repeat("a", 500)+`"}`)

	assert.Equal(t, "Dana", testserver.Decode[api.User](response).DisplayName)
}

func TestOversizedJSONBodyNamesTheLimit(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	response := owner.Patch("/me", api.UserUpdate{DisplayName: strings.Repeat("a", 257<<10)})

	assert.Equal(t, new(256<<10), response.RequireError(api.ErrorCodeBodyTooLarge).Limit)
}

func TestResponseCarriesTheServerTime(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	assert.Equal(t, "2027-01-08T12:00:00.000Z", owner.Get("/me").Header.Get("X-Server-Time"))
}

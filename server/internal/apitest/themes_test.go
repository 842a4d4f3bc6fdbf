package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
	"tilelight/server/internal/theme"
)

var themeRequest = api.ThemeCreate{Name: " Dusk ", Background: "abc", TileOn: "#ABC", TileOff: " #aabbcc ", Alert: "FF0000", Text: "#fff"}

func createTheme(user *testserver.Client) api.Theme {
	return testserver.Decode[api.Theme](user.Post("/themes", themeRequest))
}

func TestThemeColorsAreNormalized(t *testing.T) {
	t.Parallel()
	created := createTheme(testserver.New(t).SignIn(ownerEmail))

	assert.Equal(t,
		[]string{"Dusk", "#AABBCC", "#AABBCC", "#AABBCC", "#FF0000", "#FFFFFF"},
		[]string{created.Name, created.Background, created.TileOn, created.TileOff, created.Alert, created.Text})
}

func TestThemeListHasTheDefaultFirstAndOwnThemesLast(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createTheme(server.SignIn("unrelated@example.test"))
	owner := server.SignIn(ownerEmail)
	created := createTheme(owner)

	themes := testserver.Decode[api.ThemeList](owner.Get("/themes")).Items

	require.Len(t, themes, 7)
	assert.Equal(t, theme.DefaultID, themes[0].ID)
	assert.Equal(t, created, themes[6])
}

func TestBuiltInThemeCannotBeChanged(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)
	request := themeRequest
	request.ID = &theme.DefaultID

	owner.Post("/themes", request).RequireError(api.ErrorCodeIDConflict)
	owner.Patch("/themes/"+theme.DefaultID.String(), api.ThemeUpdate{Name: new("Mine")}).RequireError(api.ErrorCodeDenied)
	owner.Delete("/themes/" + theme.DefaultID.String()).RequireError(api.ErrorCodeDenied)
}

func TestThemeLimitHoldsUnderConcurrentRequestsAndAllowsARetry(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)
	retry := themeRequest
	retry.ID = new(createTheme(owner).ID)

	countByStatus := testserver.SendConcurrently(104, func(int) *testserver.Response { return owner.Post("/themes", themeRequest) })

	assert.Equal(t, map[int]int{http.StatusCreated: 99, http.StatusUnprocessableEntity: 5}, countByStatus)
	owner.Post("/themes", retry).RequireSuccess()
}

func TestThemeChangeReachesEveryOpenPanelThatUsesIt(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	themeID := createTheme(f.owner).ID
	var streams []*testserver.Stream
	for _, themedPanel := range []*testserver.Panel{f.Panel, f.Location.CreatePanel("Second")} {
		f.owner.Patch(themedPanel.Path(), testserver.Object{"themeId": themeID}).RequireSuccess()
		streams = append(streams, f.owner.OpenStream(themedPanel.ID))
	}

	f.owner.Patch("/themes/"+themeID.String(), api.ThemeUpdate{TileOn: new("0f0")}).RequireSuccess()

	for _, events := range streams {
		assert.Equal(t, "#00FF00", events.ReadSnapshot().Theme.TileOn)
	}
}

func TestDeletingAThemeReturnsItsPanelsToTheDefault(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	themeID := createTheme(f.owner).ID
	f.owner.Patch(f.Path(), testserver.Object{"themeId": themeID}).RequireSuccess()
	events := f.owner.OpenStream(f.ID)

	f.owner.Delete("/themes/" + themeID.String()).RequireSuccess()

	snapshot := events.ReadSnapshot()
	assert.Nil(t, snapshot.Panel.ThemeID)
	assert.Equal(t, theme.DefaultID, snapshot.Theme.ID)
}

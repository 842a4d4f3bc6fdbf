package apitest

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

const (
	publicMediaURL = "https://radar.example/loop.gif"
	secretMediaURL = "http://user:secret@camera.example/video.mjpg"
)

func postMediaSource(user *testserver.Client, request api.MediaSourceCreate) *testserver.Response {
	request.Fit = api.MediaFitCover
	return user.Post("/media-sources", request)
}

func createMediaSource(user *testserver.Client, request api.MediaSourceCreate) api.MediaSource {
	return testserver.Decode[api.MediaSource](postMediaSource(user, request))
}

func patchMediaSource(user *testserver.Client, sourceID uuid.UUID, update api.MediaSourceUpdate) *testserver.Response {
	return user.Patch("/media-sources/"+sourceID.String(), update)
}

func addMediaTile(panel *testserver.Panel, request api.MediaSourceCreate) api.Tile {
	source := createMediaSource(panel.Location.Owner, request)
	return panel.AddTile(api.TileCreate{Kind: new(api.TileKindMedia), MediaID: &source.ID})
}

func TestInvalidMediaSourceIsRefusedAndNothingIsSaved(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)

	for expectedCode, requests := range map[api.ErrorCode][]api.MediaSourceCreate{
		api.ErrorCodeUnsupportedFormat: {
			{URL: new("https://example.com/capture.bmp")},
			{URL: new(publicMediaURL), ContentType: new("text/html")},
		},
		api.ErrorCodeInvalidRequest: {
			{},
			{URL: new(publicMediaURL), RefreshSec: 4},
			{URL: new(publicMediaURL), RefreshSec: 3601},
			{URL: new(publicMediaURL), UploadedAssetID: new(uuid.New())},
		},
	} {
		for _, request := range requests {
			postMediaSource(owner, request).RequireError(expectedCode)
		}
	}

	assert.Empty(t, queryStrings(t, server, "SELECT format FROM media_sources"))
}

func TestMediaURLIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	source := createMediaSource(server.SignIn(ownerEmail), api.MediaSourceCreate{URL: new(secretMediaURL)})

	assert.Equal(t, secretMediaURL, *source.URL)
	assert.NotContains(t, queryStrings(t, server, "SELECT encode(encrypted_url, 'escape') FROM media_sources")[0], "secret")
}

func TestServerNeverFetchesAMediaURL(t *testing.T) {
	t.Parallel()
	camera := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { t.Error("the server fetched the URL") }))
	defer camera.Close()

	source := createMediaSource(testserver.New(t).SignIn(ownerEmail), api.MediaSourceCreate{URL: new(camera.URL + "/still.jpg")})

	assert.Equal(t, api.MediaFormatJpg, source.Format)
}

func TestMediaSourceIDCanBeRepeatedOnlyByItsOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner, otherUser := server.SignIn(ownerEmail), server.SignIn("other@example.test")
	request := api.MediaSourceCreate{ID: new(uuid.New()), URL: new(secretMediaURL)}
	expected := createMediaSource(owner, request)

	assert.Equal(t, expected, createMediaSource(owner, request))
	postMediaSource(otherUser, request).RequireError(api.ErrorCodeIDConflict)
	patchMediaSource(otherUser, expected.ID, api.MediaSourceUpdate{}).RequireError(api.ErrorCodeNotFound)
}

func TestMediaUpdateNeverWidensVisibilityByDefault(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)

	for name, testCase := range map[string]struct {
		update   api.MediaSourceUpdate
		expected api.MediaVisibility
	}{
		"another field":   {api.MediaSourceUpdate{RefreshSec: new(60)}, api.MediaVisibilityMembers},
		"public URL":      {api.MediaSourceUpdate{URL: new(publicMediaURL)}, api.MediaVisibilityMembers},
		"URL with secret": {api.MediaSourceUpdate{URL: new(secretMediaURL)}, api.MediaVisibilityOwner},
		"explicit choice": {api.MediaSourceUpdate{URL: new(secretMediaURL), Visibility: new(api.MediaVisibilityEveryone)}, api.MediaVisibilityEveryone},
	} {
		source := createMediaSource(owner, api.MediaSourceCreate{URL: new(publicMediaURL + "?key=1"), Visibility: new(api.MediaVisibilityMembers)})
		updated := testserver.Decode[api.MediaSource](patchMediaSource(owner, source.ID, testCase.update))
		assert.Equal(t, testCase.expected, updated.Visibility, name)
	}
}

func TestMediaUpdateReachesOpenPanels(t *testing.T) {
	t.Parallel()
	_, location := startWithLocation(t)
	panel := location.CreatePanel("Hall")
	tile := addMediaTile(panel, api.MediaSourceCreate{URL: new(publicMediaURL), RefreshSec: 60})
	stream := location.Owner.OpenStream(panel.ID)
	expected := stream.Snapshot.MediaSources[0]
	expected.RefreshSec = 0

	patchMediaSource(location.Owner, *tile.MediaID, api.MediaSourceUpdate{RefreshSec: new(0)}).RequireSuccess()

	assert.Equal(t, []api.MediaSource{expected}, stream.ReadSnapshot().MediaSources)
}

func TestSnapshotHoldsAMediaURLOnlyForTheRolesThatMaySeeIt(t *testing.T) {
	t.Parallel()
	_, location := startWithLocation(t)
	panel := location.CreatePanel("Hall")
	const memberURL = "http://camera.example/nursery.jpg"
	addMediaTile(panel, api.MediaSourceCreate{URL: new(publicMediaURL)})
	addMediaTile(panel, api.MediaSourceCreate{URL: new(memberURL), Visibility: new(api.MediaVisibilityMembers)})
	addMediaTile(panel, api.MediaSourceCreate{URL: new(secretMediaURL)})
	listURLs := func(user *testserver.Client) (urls []*string) {
		for _, source := range panel.GetSnapshot(user).MediaSources {
			urls = append(urls, source.URL)
		}
		return urls
	}

	assert.ElementsMatch(t, []*string{new(publicMediaURL), new(memberURL), new(secretMediaURL)}, listURLs(location.Owner))
	assert.ElementsMatch(t, []*string{new(publicMediaURL), new(memberURL), nil}, listURLs(panel.AddUser("member@example.test", api.ShareRoleMember).Client))
	assert.ElementsMatch(t, []*string{new(publicMediaURL), nil, nil}, listURLs(panel.AddUser("viewer@example.test", api.ShareRoleViewer).Client))
}

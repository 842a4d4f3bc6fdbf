package apitest

import (
	"bytes"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/app"
	"tilelight/server/internal/media"
	"tilelight/server/internal/media/mediatest"
	"tilelight/server/internal/panel"
	"tilelight/server/internal/testserver"
)

func newUploadRequest(t *testing.T, user *testserver.Client, content []byte) *http.Request {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	request := user.NewRequest(http.MethodPost, "/media", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

func postPhoto(t *testing.T, user *testserver.Client) *testserver.Response {
	return user.Do(newUploadRequest(t, user, mediatest.CreateSidewaysJPEG(t, 64, 32)))
}

type photoPanel struct {
	*testserver.Panel
	server    *testserver.Server
	owner     *testserver.Client
	asset     api.MediaAsset
	assetPath string
	tile      api.Tile
}

func startWithPhotoTile(t *testing.T, options ...testserver.Option) photoPanel {
	server := testserver.New(t, options...)
	owner := server.SignIn(ownerEmail)
	hall := server.LinkLocation(owner).CreatePanel("Hall")
	asset := testserver.Decode[api.MediaAsset](postPhoto(t, owner))
	tile := addMediaTile(hall, api.MediaSourceCreate{UploadedAssetID: &asset.ID})
	return photoPanel{Panel: hall, server: server, owner: owner, asset: asset, assetPath: "/media/" + asset.ID.String(), tile: tile}
}

func (p photoPanel) runCleanupAfter(durations ...time.Duration) {
	for _, duration := range durations {
		p.server.Clock.Advance(duration)
		p.server.RunTimer(panel.CleanupTimer)
		p.server.RunTimer(media.CleanupTimer)
	}
}

func TestUploadedPhotoIsServedUntilNothingUsesIt(t *testing.T) {
	t.Parallel()
	for name, settings := range mediatest.CreateStoreSettings(t) {
		t.Run(name, func(t *testing.T) {
			store, err := media.NewStore(settings)
			require.NoError(t, err)
			photo := startWithPhotoTile(t, func(dependencies *app.Dependencies) { dependencies.MediaStore = store })
			photo.runCleanupAfter(25*time.Hour, 25*time.Hour)

			response := photo.owner.Get(photo.assetPath)
			assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
			assert.Len(t, response.Body, photo.asset.ByteCount)
			assert.NotContains(t, string(response.Body), mediatest.Metadata)

			photo.owner.Delete(testserver.GetTilePath(photo.tile)).RequireSuccess()
			photo.runCleanupAfter(25*time.Hour, 25*time.Hour)

			_, err = store.Open(t.Context(), photo.asset.ID)
			require.ErrorIs(t, err, fs.ErrNotExist)
			assert.Empty(t, queryStrings(t, photo.server, "SELECT format FROM media_assets"))
		})
	}
}

func TestRestoredTileStillHasItsPhoto(t *testing.T) {
	t.Parallel()
	photo := startWithPhotoTile(t)
	photo.runCleanupAfter(48 * time.Hour)
	photo.owner.Delete(testserver.GetTilePath(photo.tile)).RequireSuccess()
	photo.runCleanupAfter(0, 23*time.Hour)

	photo.owner.Post(testserver.GetTilePath(photo.tile)+"/restore", nil).RequireSuccess()

	photo.owner.Get(photo.assetPath).RequireSuccess()
}

func TestUploadWithoutATileIsKeptForADay(t *testing.T) {
	t.Parallel()
	photo := startWithPhotoTile(t)
	unusedPath := "/media/" + testserver.Decode[api.MediaAsset](postPhoto(t, photo.owner)).ID.String()

	photo.runCleanupAfter(23 * time.Hour)
	photo.owner.Get(unusedPath).RequireSuccess()

	photo.runCleanupAfter(time.Hour)
	photo.owner.Get(unusedPath).RequireError(api.ErrorCodeNotFound)
}

func TestInvalidUploadIsRefusedAndNothingIsSaved(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.SignIn(ownerEmail)
	uploadFile := func(content []byte) *testserver.Response { return owner.Do(newUploadRequest(t, owner, content)) }

	uploadFile([]byte("<html><body>Sign in</body></html>")).RequireError(api.ErrorCodeUnsupportedFormat)
	uploadFile(mediatest.CreatePNGBomb(t, 50_000)).RequireError(api.ErrorCodeImageTooLarge)
	uploadFile(make([]byte, media.MaxUploadBytes+1)).RequireError(api.ErrorCodeImageTooLarge)
	owner.Post("/media", "{}").RequireError(api.ErrorCodeInvalidRequest)

	assert.Empty(t, queryStrings(t, server, "SELECT format FROM media_assets"))
}

func TestOversizedUploadIsRefusedBeforeItsBodyArrives(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).SignIn(ownerEmail)
	body, bodyWriter := io.Pipe()
	defer bodyWriter.Close()
	request := owner.NewRequest(http.MethodPost, "/media", body)
	request.ContentLength = 1 << 30

	assert.Equal(t, media.MaxUploadBytes, *owner.Do(request).RequireError(api.ErrorCodeImageTooLarge).Limit)
}

func TestStorageQuotaHoldsUnderConcurrentUploads(t *testing.T) {
	t.Parallel()
	photo := startWithPhotoTile(t)
	_, err := photo.server.DB.Pool.Exec(t.Context(), "UPDATE media_assets SET byte_count = $1 - 3 * byte_count", media.MaxAccountBytes)
	require.NoError(t, err)

	countByStatus := testserver.SendConcurrently(8, func(int) *testserver.Response { return postPhoto(t, photo.owner) })

	assert.Equal(t, 3, countByStatus[http.StatusCreated])
	postPhoto(t, photo.owner).RequireError(api.ErrorCodeStorageLimit)
}

func TestAnotherUserCanNeitherLoadNorUseAPhoto(t *testing.T) {
	t.Parallel()
	photo := startWithPhotoTile(t)
	otherUser := photo.server.SignIn("other@example.test")

	otherUser.Get(photo.assetPath).RequireError(api.ErrorCodeNotFound)
	postMediaSource(otherUser, api.MediaSourceCreate{UploadedAssetID: &photo.asset.ID}).RequireError(api.ErrorCodeNotFound)
}

func TestViewerCannotLoadOrRevalidateAPhotoAfter(t *testing.T) {
	t.Parallel()
	for name, removeAccess := range map[string]func(photo photoPanel, share api.Share) *testserver.Response{
		"the share is revoked": func(photo photoPanel, share api.Share) *testserver.Response {
			return photo.owner.Delete(testserver.GetSharePath(share))
		},
		"the tile is removed": func(photo photoPanel, _ api.Share) *testserver.Response {
			return photo.owner.Delete(testserver.GetTilePath(photo.tile))
		},
		"the source is limited to members": func(photo photoPanel, _ api.Share) *testserver.Response {
			return patchMediaSource(photo.owner, *photo.tile.MediaID, api.MediaSourceUpdate{Visibility: new(api.MediaVisibilityMembers)})
		},
	} {
		t.Run(name, func(t *testing.T) {
			photo := startWithPhotoTile(t)
			viewer := photo.AddUser("viewer@example.test", api.ShareRoleViewer)
			request := viewer.NewRequest(http.MethodGet, photo.assetPath, nil)
			request.Header.Set("If-None-Match", viewer.Get(photo.assetPath).Header.Get("ETag"))
			require.Equal(t, http.StatusNotModified, viewer.Do(request).Status)

			removeAccess(photo, viewer.Share).RequireSuccess()

			viewer.Do(request).RequireError(api.ErrorCodeNotFound)
		})
	}
}

package apitest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/testserver"
)

// permissionFixture holds one of every resource, all the owner's, and a client for each caller.
type permissionFixture struct {
	server  *testserver.Server
	clients map[caller]*testserver.Client

	location                                          *testserver.LinkedLocation
	panelID, themeID, assetID, mediaSourceID          uuid.UUID
	sessionID, kioskID, hubGrantID                    uuid.UUID
	switchTile, protectedTile, sceneTile, removedTile api.Tile
	invitation                                        testserver.Invitation
}

func newPermissionFixture(t *testing.T) *permissionFixture {
	t.Helper()
	server, location := startWithLocation(t, hubtest.NewSwitch("Lamp"), hubtest.NewLock("Door"))
	owner := location.Owner
	panel := location.CreatePanel("Hall")
	f := &permissionFixture{server: server, location: location, panelID: panel.ID}

	f.sessionID = testserver.Decode[api.SessionList](owner.Get("/auth/sessions")).Items[0].ID
	f.themeID = testserver.Decode[api.Theme](owner.Post("/themes", permissionTheme)).ID
	f.assetID = testserver.Decode[api.MediaAsset](uploadPixel(t, owner)).ID
	source := api.MediaSourceCreate{UploadedAssetID: &f.assetID, Fit: api.MediaFitCover}
	f.mediaSourceID = testserver.Decode[api.MediaSource](owner.Post("/media-sources", source)).ID

	panel.AddTile(api.TileCreate{Kind: new(api.TileKindMedia), MediaID: &f.mediaSourceID})
	f.switchTile = panel.AddDeviceTile("Lamp", "")
	f.protectedTile = panel.AddProtectedTile("Door", "1234")
	f.sceneTile = panel.AddTile(api.TileCreate{Kind: new(api.TileKindScene), SceneID: new(location.AddScene("Night").ID)})
	f.removedTile = panel.AddTile(api.TileCreate{Kind: new(api.TileKindClock)})
	owner.Delete(testserver.GetTilePath(f.removedTile)).RequireSuccess()

	f.hubGrantID = server.CreateHubGrant(owner, location.HubLocationID).ID
	f.invitation = panel.InviteUser(inviteeEmail, api.ShareRoleViewer)
	revoked := panel.AddUser("revoked@example.test", api.ShareRoleMember)
	owner.Delete(testserver.GetSharePath(revoked.Share)).RequireSuccess()
	kiosk := panel.PairKiosk(owner, api.ShareRoleMember)
	f.kioskID = kiosk.ID
	f.clients = map[caller]*testserver.Client{
		callerAnonymous: server.NewClient(""),
		callerUnrelated: server.SignIn("unrelated@example.test"),
		callerRevoked:   revoked.Client,
		callerViewer:    panel.AddUser("viewer@example.test", api.ShareRoleViewer).Client,
		callerKiosk:     kiosk.Client,
		callerMember:    panel.AddUser("member@example.test", api.ShareRoleMember).Client,
		callerOwner:     owner,
	}
	return f
}

var permissionTheme = api.ThemeCreate{Name: "Mono", Background: "000", TileOn: "555", TileOff: "111", Alert: "f00", Text: "fff"}

func uploadPixel(t *testing.T, client *testserver.Client) *testserver.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "pixel.png")
	require.NoError(t, err)
	require.NoError(t, png.Encode(file, image.NewGray(image.Rect(0, 0, 1, 1))))
	require.NoError(t, form.Close())
	request := client.NewRequest(http.MethodPost, "/media", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return client.Do(request)
}

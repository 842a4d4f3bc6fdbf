package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

func TestRepeatedPanelCreationReturnsTheSamePanel(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	request := api.PanelCreate{ID: new(uuid.New()), LocationID: f.LocationID, Name: " Kitchen "}

	countByStatus := testserver.SendConcurrently(4, func(int) *testserver.Response { return f.owner.Post("/panels", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, countByStatus)
	panels := listPanelSummaries(f.owner)
	require.Len(t, panels, 2)
	assert.Equal(t, "Kitchen", panels[1].Name)
}

func TestPanelCannotUseAnotherUsersResources(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	other := f.addUnrelatedOwner()

	f.owner.Post("/panels", api.PanelCreate{ID: &other.ID, LocationID: f.LocationID, Name: "A"}).RequireError(api.ErrorCodeIDConflict)
	f.owner.Post("/panels", api.PanelCreate{LocationID: other.LocationID, Name: "A"}).RequireError(api.ErrorCodeNotFound)
	f.owner.Patch(f.Path(), testserver.Object{"themeId": createTheme(other.owner).ID}).RequireError(api.ErrorCodeNotFound)
	f.owner.Put("/panels/order", api.PanelOrder{PanelIDs: []uuid.UUID{other.ID, f.ID}}).RequireError(api.ErrorCodeNotFound)
}

func TestPanelLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)

	countByStatus := testserver.SendConcurrently(55, func(int) *testserver.Response {
		return f.owner.Post("/panels", api.PanelCreate{LocationID: f.LocationID, Name: "Panel"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 49, http.StatusUnprocessableEntity: 6}, countByStatus)
	assert.Equal(t, 50, *f.owner.Post(f.Path()+"/duplicate", api.PanelDuplicate{}).RequireError(api.ErrorCodePanelLimit).Limit)
}

func TestPanelUpdateKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	themeID := createTheme(f.owner).ID
	f.owner.Patch(f.Path(), testserver.Object{"themeId": themeID, "spacerPx": 0, "fontScale": 1.5}).RequireSuccess()

	actual := testserver.Decode[api.Panel](f.owner.Patch(f.Path(), testserver.Object{"name": "Porch"}))

	expected := f.Panel.Panel
	expected.Name, expected.ThemeID, expected.SpacerPx, expected.FontScale, expected.Revision = "Porch", &themeID, 0, 1.5, 2
	assert.Equal(t, expected, actual)
	assert.Equal(t, expected, testserver.Decode[api.Panel](f.owner.Get(f.Path())))
}

func TestReducingColumnsRepacksEveryTile(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.addSpacer(0, 0, 4, 1)
	f.addSpacer(4, 0, 1, 2)
	f.addSpacer(5, 0, 1, 1)

	f.owner.Patch(f.Path(), api.PanelUpdate{Columns: new(2)}).RequireSuccess()

	assert.Equal(t, [][4]int{{0, 0, 2, 1}, {0, 1, 1, 2}, {1, 1, 1, 1}}, listAreas(f.ListTiles()...))
}

func TestDuplicatedPanelHasTheTilesButNotTheShares(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	original := f.addSpacer(2, 1, 3, 2)
	member, _ := f.addSharedUser(api.ShareRoleMember)

	duplicate := f.duplicatePanel()

	assert.Equal(t, "Hallway copy", duplicate.Name)
	assert.Equal(t, listAreas(original), listAreas(duplicate.ListTiles()...))
	member.Get(duplicate.Path()).RequireError(api.ErrorCodeNotFound)
}

func TestReorderingSomePanelsKeepsTheOthersInOrder(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.Location.CreatePanel("Second")
	third := f.Location.CreatePanel("Third")

	f.owner.Put("/panels/order", api.PanelOrder{PanelIDs: []uuid.UUID{third.ID, f.ID}}).RequireSuccess()

	panels := listPanelSummaries(f.owner)
	assert.Equal(t, []string{"Third", "Second", "Hallway"}, []string{panels[0].Name, panels[1].Name, panels[2].Name})
}

func TestPanelListHasAThumbnailOfTheFirstRows(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.AddDeviceTile("Front door", "")
	f.addSpacer(0, 8, 1, 1)

	summary := listPanelSummaries(f.owner)[0]

	assert.Equal(t, 2, summary.TileCount)
	expected := api.ThumbnailTile{Kind: api.TileKindDevice, W: 1, H: 1, Attribute: new("lock"), State: new("locked")}
	assert.Equal(t, []api.ThumbnailTile{expected}, summary.ThumbnailTiles)
}

func TestSharedUserListsOnlyTheSharedPanel(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	f.Location.CreatePanel("Private")
	viewer, share := f.addSharedUser(api.ShareRoleViewer)

	panels := listPanelSummaries(viewer)

	require.Len(t, panels, 1)
	assert.Equal(t, api.RoleViewer, panels[0].Role)
	assert.Equal(t, &share.ID, panels[0].ShareID)
	assert.Nil(t, panels[0].ShareCount)
	assert.Equal(t, new(1), listPanelSummaries(f.owner)[0].ShareCount)
}

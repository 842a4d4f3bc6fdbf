package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

func (f *panelFixture) listPreviews() []api.PanelPreview {
	return testserver.Decode[api.PanelPreviewList](f.owner.Get(f.Location.Path() + "/panel-templates")).Items
}

func TestTemplatePreviewsCoverEachRoomAndStoreNothing(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)

	var names []string
	for _, preview := range f.listPreviews() {
		names = append(names, preview.Name)
	}

	assert.Equal(t, []string{"Home", "Den", "Hall", "Security", "Batteries"}, names)
	assert.Len(t, listPanelSummaries(f.owner), 1)
}

func TestPanelFromATemplateMatchesItsPreview(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)

	for _, preview := range f.listPreviews() {
		created := f.decodePanel(f.owner.Post("/panels",
			api.PanelCreate{LocationID: f.LocationID, Name: preview.Name, Template: &preview.Template, RoomName: preview.RoomName}))

		tiles := created.ListTiles()
		require.Len(t, tiles, len(preview.Tiles))
		for index, expected := range preview.Tiles {
			expected.ID, expected.PanelID = tiles[index].ID, created.ID
			assert.Equal(t, expected, tiles[index])
		}
		assert.Equal(t, preview.Columns, created.Columns)
	}
}

func TestRoomTemplateNeedsAnExistingRoom(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	request := api.PanelCreate{LocationID: f.LocationID, Name: "Room", Template: new(api.PanelTemplateRoom)}

	assert.Equal(t, "roomName", *f.owner.Post("/panels", request).RequireError(api.ErrorCodeInvalidRequest).Field)
	request.RoomName = new(" den ")
	assert.NotEmpty(t, f.decodePanel(f.owner.Post("/panels", request)).ListTiles())
}

package apitest

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

func (f *panelFixture) listTileIDs() []uuid.UUID {
	var tileIDs []uuid.UUID
	for _, tile := range f.ListTiles() {
		tileIDs = append(tileIDs, tile.ID)
	}
	return tileIDs
}

// killInstanceDuringEdits sends concurrent requests to another instance, and kills it at its first response.
func (f *panelFixture) killInstanceDuringEdits() (requests []api.TileCreate, acknowledgedIDs []uuid.UUID) {
	instance := f.server.AddInstance()
	editor := instance.NewClient(f.owner.Token)
	killInstance := sync.OnceFunc(instance.Kill)
	var mutex sync.Mutex
	var group sync.WaitGroup
	for range 30 {
		request := api.TileCreate{ID: new(uuid.New()), PanelID: f.ID, Kind: new(api.TileKindClock)}
		requests = append(requests, request)
		group.Go(func() {
			if editor.TrySend(http.MethodPost, "/tiles", request) {
				killInstance()
				mutex.Lock()
				defer mutex.Unlock()
				acknowledgedIDs = append(acknowledgedIDs, *request.ID)
			}
		})
	}
	group.Wait()
	require.NotEmpty(f.t, acknowledgedIDs)
	return requests, acknowledgedIDs
}

func TestKilledInstanceLosesNoAcknowledgedEdit(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)

	_, acknowledgedIDs := f.killInstanceDuringEdits()

	assert.Subset(t, f.listTileIDs(), acknowledgedIDs)
}

func TestEditsRetriedAfterAKillApplyOnce(t *testing.T) {
	t.Parallel()
	f := newPanelFixture(t)
	requests, _ := f.killInstanceDuringEdits()

	for _, request := range requests {
		f.AddTile(request)
	}

	assert.Len(t, f.ListTiles(), len(requests))
}

func TestCommandInFlightOnAKilledInstanceIsLoggedAndNotSentAgain(t *testing.T) {
	t.Parallel()
	f, slow, tile := newSlowFixture(t)
	instance := f.server.AddInstance()
	isAcknowledged := runInBackground(func() bool {
		command := api.DeviceCommand{TileID: tile.ID, Capability: "lock", Command: "unlock"}
		return instance.NewClient(f.owner.Token).TrySend(http.MethodPost, "/devices/"+tile.DeviceID.String()+"/command", command)
	})
	f.server.WaitUntil(slow.hasBlockedCall)

	instance.Kill()
	runPeriodicSync(f.server)

	assert.False(t, <-isAcknowledged)
	assert.Len(t, f.server.Hub.Commands(), 1)
	assert.Len(t, f.Location.ListCommandLogs(), 1)
}

func TestGracefulStopClosesStreamsAndFinishesRequests(t *testing.T) {
	t.Parallel()
	f, slow, tile := newSlowFixture(t)
	instance, stopInstance := f.server.RunInstance()
	owner := instance.NewClient(f.owner.Token)
	events := owner.OpenStream(f.ID)
	response := runInBackground(func() *testserver.Response { return owner.SendCommand(tile, "lock", "lock") })
	f.server.WaitUntil(slow.hasBlockedCall)

	stopErr := runInBackground(stopInstance)

	events.RequireClosed()
	slow.release()
	(<-response).RequireSuccess()
	require.NoError(t, <-stopErr)
	assert.False(t, owner.TrySend(http.MethodGet, f.Path(), nil))
}

package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/testserver"
)

// newHistoryFixture returns a fixture whose states from link time are older than any history window.
func newHistoryFixture(t *testing.T) *panelFixture {
	t.Helper()
	f := newPanelFixture(t)
	f.server.Clock.Advance(8 * 24 * time.Hour)
	return f
}

// listHistoryValues returns the values of each series, by attribute.
func (f *panelFixture) listHistoryValues(user *testserver.Client, query string) map[string][]any {
	f.t.Helper()
	valuesByAttribute := map[string][]any{}
	for _, series := range testserver.Decode[api.PanelHistory](user.Get(f.Path() + "/history" + query)).Items {
		for _, point := range series.Points {
			valuesByAttribute[series.Attribute] = append(valuesByAttribute[series.Attribute], point.Value)
		}
	}
	return valuesByAttribute
}

func (f *panelFixture) emitTemperature(value float64, duration time.Duration) {
	f.Location.EmitState("Window", "temperatureMeasurement", "temperature", value)
	f.server.Clock.Advance(duration)
}

func TestHistoryAveragesNumbersPerBucketWithinTheWindow(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)
	f.AddDeviceTile("Window", "temperature")
	f.AddDeviceTile("Window", "temperature")
	f.emitTemperature(50, 24*time.Hour)
	f.emitTemperature(60, time.Minute)
	f.emitTemperature(61, 59*time.Minute)
	f.emitTemperature(70, time.Hour)

	assert.Equal(t, map[string][]any{"temperature": {60.5, 70.0}}, f.listHistoryValues(f.owner, ""))
	assert.Equal(t, map[string][]any{"temperature": {50.0, 60.5, 70.0}}, f.listHistoryValues(f.owner, "?hours=48"))
}

func TestHistoryKeepsTheLatest50ChangesOfAString(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)
	tile := f.AddDeviceTile("Front door", "")
	f.executeSQL(`INSERT INTO device_events (device_id, component, capability, attribute, value, occurred_at)
		SELECT $1, 'main', 'lock', 'lock', to_jsonb(age::text), $2::timestamptz - age * interval '1 minute'
		FROM generate_series(1, 80) AS age`, tile.DeviceID, f.server.Clock.Now())

	values := f.listHistoryValues(f.owner, "")["lock"]

	require.Len(t, values, 50)
	assert.Equal(t, []any{"50", "1"}, []any{values[0], values[49]})
}

func TestSharedUsersHistoryStartsWithTheirAccessAndCoversOnlyTheTiles(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)
	f.AddDeviceTile("Window", "temperature")
	f.emitTemperature(60, time.Minute)
	viewer, _ := f.addSharedUser(api.ShareRoleViewer)
	f.emitTemperature(70, time.Minute)
	f.Location.EmitState("Window", "contactSensor", "contact", "open")

	assert.Equal(t, map[string][]any{"temperature": {70.0}}, f.listHistoryValues(viewer, ""))
}

func TestHistoryKeepsTheOrderOfChangesWithinOneSecond(t *testing.T) {
	t.Parallel()
	f := newHistoryFixture(t)
	f.AddDeviceTile("Window", "contact")
	opening := f.Location.SetHubState("Window", "contactSensor", "contact", "open")
	opening.ChangedAt = opening.ChangedAt.Add(400 * time.Millisecond)
	f.Location.SendEvents(opening)

	f.Location.EmitState("Window", "contactSensor", "contact", "closed")

	assert.Equal(t, map[string][]any{"contact": {"open", "closed"}}, f.listHistoryValues(f.owner, ""))
}

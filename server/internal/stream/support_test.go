package stream

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"tilelight/server/api"
	"tilelight/server/internal/access"
)

const testTimeout = 10 * time.Second

var panelID, locationID, deviceID = uuid.New(), uuid.New(), uuid.New()

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// fakeStore holds one panel with one device, whose value is the location's revision.
type fakeStore struct {
	AccessChecker
	revision, loadCount atomic.Int64
	panelRevision       atomic.Int64
	isUnavailable       atomic.Bool
	// loadBarrier, while locked, blocks each load after it has read the revision.
	loadBarrier sync.Mutex
}

func (s *fakeStore) readView() (access.View, error) {
	if s.isUnavailable.Load() {
		return access.View{}, errors.New("database is unavailable")
	}
	return access.View{
		Audience:   access.Audience{PanelID: panelID, Role: api.RoleOwner},
		LocationID: locationID,
		Version: access.Version{
			PanelRevision: s.panelRevision.Load(), LocationRevision: s.revision.Load(), ConnectorState: api.ConnectorStateTrial,
		},
	}, nil
}

func (s *fakeStore) RequireView(context.Context, access.Principal, uuid.UUID) (access.View, error) {
	return s.readView()
}

func (s *fakeStore) ListViews(_ context.Context, keys []access.ViewKey) (map[access.ViewKey]access.View, error) {
	view, err := s.readView()
	views := map[access.ViewKey]access.View{}
	for _, key := range keys {
		views[key] = view
	}
	return views, err
}

func (s *fakeStore) LoadSnapshot(context.Context, access.Audience) (Snapshot, error) {
	view, err := s.readView()
	s.loadCount.Add(1)
	s.loadBarrier.Lock()
	defer s.loadBarrier.Unlock()
	return Snapshot{
		Body:    api.PanelSnapshot{Devices: []api.Device{{LastStatus: newStates(view.Version.LocationRevision)}}},
		Version: view.Version,
		Scope:   access.DeviceScope{deviceID: nil},
	}, err
}

func newStates(revision int64) []api.AttributeState {
	return []api.AttributeState{{Value: strconv.AppendInt(nil, revision, 10)}}
}

type fixture struct {
	t          *testing.T
	store      *fakeStore
	clock      *clockwork.FakeClock
	broker     *Broker
	publisher  *Publisher
	stopBroker context.CancelFunc
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	redisServer := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	ctx, cancel := context.WithCancel(t.Context())
	f := &fixture{t: t, store: &fakeStore{}, clock: clockwork.NewFakeClock(), publisher: &Publisher{Redis: client}, stopBroker: cancel}
	f.broker = &Broker{Redis: client, Clock: f.clock, Access: f.store, Snapshots: f.store}
	result := make(chan error)
	go func() { result <- f.broker.Run(ctx) }()
	t.Cleanup(func() { require.NoError(t, errors.Join(<-result, client.Close())) })
	f.waitUntil(func() bool { return redisServer.PubSubNumSub(ChannelName)[ChannelName] == 1 })
	f.waitForTimers(1)
	return f
}

func (f *fixture) waitUntil(isMet func() bool) {
	f.t.Helper()
	require.Eventually(f.t, isMet, testTimeout, time.Millisecond)
}

// waitForTimers counts the recheck timer, one heartbeat timer per subscription, and the gap timer.
func (f *fixture) waitForTimers(timerCount int) {
	f.t.Helper()
	ctx, cancel := context.WithTimeout(f.t.Context(), testTimeout)
	defer cancel()
	require.NoError(f.t, f.clock.BlockUntilContext(ctx, timerCount))
}

func (f *fixture) addSubscription() *Subscription {
	f.t.Helper()
	subscription, err := f.broker.Subscribe(f.t.Context(), access.Principal{UserID: uuid.New(), SessionID: uuid.New()}, panelID)
	require.NoError(f.t, err)
	return subscription
}

// openStream returns a subscription whose first snapshot has been read.
func (f *fixture) openStream() *Subscription {
	f.t.Helper()
	subscription := f.addSubscription()
	f.requireEvents(subscription, fmt.Sprint("snapshot ", f.store.revision.Load()))
	return subscription
}

// deliverRevisions commits revisions, and passes their events to the broker in the given order.
func (f *fixture) deliverRevisions(revisions ...int64) {
	f.store.revision.Store(max(f.store.revision.Load(), slices.Max(revisions)))
	for _, revision := range revisions {
		events := []api.DeviceStateEvent{{DeviceID: deviceID, States: newStates(revision)}}
		f.broker.applyChange(change{LocationID: locationID, Revision: revision, DeviceEvents: events})
	}
}

func (f *fixture) sendKioskCommand(sessionID uuid.UUID, command api.KioskCommandCommand) (isDelivered bool) {
	f.t.Helper()
	isDelivered, err := f.publisher.DeliverKioskCommand(f.t.Context(), sessionID, api.KioskCommand{Command: command})
	require.NoError(f.t, err)
	return isDelivered
}

var valuePattern = regexp.MustCompile(`"(?:value|command)":"?(\w+)`)

// requireEvents compares the next events, each as its name and value. The end of the stream is "closed".
func (f *fixture) requireEvents(subscription *Subscription, expected ...string) {
	f.t.Helper()
	ctx, cancel := context.WithTimeout(f.t.Context(), testTimeout)
	defer cancel()
	var actual []string
	for len(actual) < len(expected) {
		events, isOpen := subscription.ReadEvents(ctx)
		require.NoErrorf(f.t, ctx.Err(), "received %v, expected %v", actual, expected)
		for _, event := range events {
			if event.Name != HeartbeatEvent {
				actual = append(actual, fmt.Sprintf("%s %s", event.Name, valuePattern.FindSubmatch(event.Data)[1]))
			}
		}
		if !isOpen {
			actual = append(actual, "closed")
		}
	}
	require.Equal(f.t, expected, actual)
}

package stream

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
)

func TestReorderedAndRepeatedEventsAreDeliveredOnceInOrder(t *testing.T) {
	f := newFixture(t)
	subscription := f.openStream()

	f.deliverRevisions(3, 1, 1, 2, 4)

	f.requireEvents(subscription, "deviceState 1", "deviceState 2", "deviceState 3", "deviceState 4")
	assert.EqualValues(t, 1, f.store.loadCount.Load())
}

func TestGapIsRepairedByOneSnapshotForAllStreams(t *testing.T) {
	f := newFixture(t)
	first, second := f.openStream(), f.openStream()
	f.store.loadCount.Store(0)

	f.deliverRevisions(2, 4, 5)
	f.clock.Advance(gapTimeout)

	f.requireEvents(first, "snapshot 5")
	f.deliverRevisions(6)
	f.requireEvents(second, "snapshot 5", "deviceState 6")
	assert.EqualValues(t, 1, f.store.loadCount.Load())
}

func TestLostLastEventIsRepairedByThePeriodicRecheck(t *testing.T) {
	f := newFixture(t)
	subscription := f.openStream()
	f.store.revision.Store(1)

	f.clock.Advance(recheckInterval)
	f.waitForTimers(3)
	f.clock.Advance(gapTimeout)

	f.requireEvents(subscription, "snapshot 1")
}

func TestEventInTransitDuringARecheckCausesNoSnapshot(t *testing.T) {
	f := newFixture(t)
	subscription := f.openStream()
	f.store.revision.Store(1)
	f.clock.Advance(recheckInterval)
	f.waitForTimers(3)

	f.deliverRevisions(1)

	f.requireEvents(subscription, "deviceState 1")
	assert.EqualValues(t, 1, f.store.loadCount.Load())
}

func TestEventDuringALoadFollowsTheSnapshotAndDelaysNoOtherStream(t *testing.T) {
	f := newFixture(t)
	existing := f.openStream()
	f.store.loadBarrier.Lock()
	added := f.addSubscription()
	f.waitUntil(func() bool { return f.store.loadCount.Load() == 2 })

	f.deliverRevisions(1)

	f.requireEvents(existing, "deviceState 1")
	f.store.loadBarrier.Unlock()
	f.requireEvents(added, "snapshot 0", "deviceState 1")
}

func TestEventOlderThanTheSnapshotIsSkipped(t *testing.T) {
	f := newFixture(t)
	f.store.revision.Store(2)
	subscription := f.openStream()

	f.deliverRevisions(1, 2, 3)

	f.requireEvents(subscription, "deviceState 3")
}

func TestSimultaneousSubscriptionsShareSnapshots(t *testing.T) {
	f := newFixture(t)
	subscriptions := make([]*Subscription, 3000)

	f.store.loadBarrier.Lock()
	for index := range subscriptions {
		subscriptions[index] = f.addSubscription()
	}
	f.store.loadBarrier.Unlock()

	for _, subscription := range subscriptions {
		f.requireEvents(subscription, "snapshot 0")
	}
	assert.LessOrEqual(t, f.store.loadCount.Load(), int64(2))
}

func TestSlowReaderIsDisconnectedWithoutAffectingOthers(t *testing.T) {
	f := newFixture(t)
	slowReader, fastReader := f.openStream(), f.openStream()

	for revision := int64(1); revision <= maxQueueLength+1; revision++ {
		f.deliverRevisions(revision)
		f.requireEvents(fastReader, fmt.Sprint("deviceState ", revision))
	}

	f.requireEvents(slowReader, "closed")
}

func TestKioskCommandReachesOnlyItsSession(t *testing.T) {
	f := newFixture(t)
	first, second := f.openStream(), f.openStream()

	require.True(t, f.sendKioskCommand(first.key.SessionID, "dimScreen"))
	require.True(t, f.sendKioskCommand(second.key.SessionID, "wakeScreen"))

	f.requireEvents(second, "kioskCommand wakeScreen")
	f.requireEvents(first, "kioskCommand dimScreen")
}

func TestKioskCommandForASessionWithoutAStreamIsNotDelivered(t *testing.T) {
	assert.False(t, newFixture(t).sendKioskCommand(uuid.New(), "dimScreen"))
}

func TestFailedSnapshotClosesTheStream(t *testing.T) {
	f := newFixture(t)
	subscription := f.openStream()
	f.store.isUnavailable.Store(true)

	f.deliverRevisions(2)
	f.clock.Advance(gapTimeout)

	f.requireEvents(subscription, "closed")
}

func TestStreamsCloseWhenRechecksKeepFailing(t *testing.T) {
	f := newFixture(t)
	subscription := f.openStream()
	f.store.isUnavailable.Store(true)

	f.waitUntil(func() bool {
		f.clock.Advance(recheckInterval)
		return f.broker.CountStreams() == 0
	})

	f.requireEvents(subscription, "closed")
}

func TestStreamClosesWhenTheDatabaseLosesItsLatestRevisions(t *testing.T) {
	f := newFixture(t)
	f.store.revision.Store(5)
	subscription := f.openStream()

	f.store.revision.Store(3)
	f.clock.Advance(recheckInterval)

	f.requireEvents(subscription, "closed")
}

func TestStreamClosesWhenTheDatabaseLosesAPanelEdit(t *testing.T) {
	f := newFixture(t)
	f.store.panelRevision.Store(5)
	subscription := f.openStream()

	f.store.panelRevision.Store(4)
	f.clock.Advance(recheckInterval)

	f.requireEvents(subscription, "closed")
}

func TestShutdownClosesStreamsAndRefusesNewOnes(t *testing.T) {
	f := newFixture(t)
	subscription := f.openStream()

	f.stopBroker()

	f.requireEvents(subscription, "closed")
	_, err := f.broker.Subscribe(t.Context(), access.Principal{}, panelID)
	assert.Equal(t, api.ErrorCodeUnavailable, apperror.GetCode(err))
}

func TestReconnectsAndEventsLeaveNoStateBehind(t *testing.T) {
	f := newFixture(t)

	for revision := int64(1); revision <= 200; revision++ {
		subscription := f.openStream()
		f.deliverRevisions(revision)
		subscription.Close()
	}

	assert.Zero(t, f.broker.CountStreams())
	assert.Empty(t, f.broker.feedsByLocationID)
}

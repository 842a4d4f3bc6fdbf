package stream

import (
	"fmt"
	"maps"
	"math"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
)

// feed groups the subscriptions of one audience, which share each snapshot and each encoded event.
// The broker's mutex guards it.
type feed struct {
	audience      access.Audience
	locationID    uuid.UUID
	subscriptions map[*Subscription]struct{}
	scope         access.DeviceScope

	// required is the oldest version that a subscription may have without needing a new snapshot.
	required access.Version
	// backlog holds device events by location revision, until every subscription has passed that revision.
	backlog map[int64][]api.DeviceStateEvent
	// latestRevision is the highest location revision that is known to be committed.
	latestRevision int64
	// gapTimer runs while a subscription waits for a revision up to latestRevision.
	gapTimer clockwork.Timer
	// isLoading is true from the request for a snapshot until its delivery.
	isLoading bool
}

func newFeed(view access.View) *feed {
	return &feed{
		audience:       view.Audience,
		locationID:     view.LocationID,
		subscriptions:  map[*Subscription]struct{}{},
		required:       view.Version,
		latestRevision: view.Version.LocationRevision,
		backlog:        map[int64][]api.DeviceStateEvent{},
	}
}

func getFeedKey(audience access.Audience) string {
	return fmt.Sprint(audience)
}

func (f *feed) needsSnapshot(subscription *Subscription) bool {
	return !subscription.hasSnapshot() ||
		subscription.version.PanelRevision < f.required.PanelRevision ||
		subscription.version.LocationRevision < f.required.LocationRevision ||
		subscription.version.ConnectorState != f.required.ConnectorState
}

// observeVersion records a version read from the database. Its location revision does not become
// required, because the events up to it may still be in transit.
func (f *feed) observeVersion(version access.Version) {
	f.required.PanelRevision = max(f.required.PanelRevision, version.PanelRevision)
	f.required.ConnectorState = version.ConnectorState
	f.latestRevision = max(f.latestRevision, version.LocationRevision)
}

// getLatestVersion returns the highest revisions that are known to be committed.
func (f *feed) getLatestVersion() access.Version {
	return access.Version{PanelRevision: f.required.PanelRevision, LocationRevision: f.latestRevision}
}

func (f *feed) requireRevision(locationRevision int64) {
	f.required.LocationRevision = max(f.required.LocationRevision, locationRevision)
}

// deliverBacklog queues for each subscription the consecutive revisions after its own. It reports
// whether any subscription needs a snapshot, and whether any is waiting for a missing revision.
func (f *feed) deliverBacklog() (needsSnapshot, hasGap bool) {
	encodedByRevision := map[int64][]Event{}
	oldestRevision := int64(math.MaxInt64)
	for subscription := range f.subscriptions {
		if f.needsSnapshot(subscription) {
			needsSnapshot = true
			continue
		}
		f.advanceSubscription(subscription, encodedByRevision)
		oldestRevision = min(oldestRevision, subscription.version.LocationRevision)
	}
	// A snapshot that is being read can predate any event that arrives meanwhile.
	if !f.isLoading {
		maps.DeleteFunc(f.backlog, func(revision int64, _ []api.DeviceStateEvent) bool { return revision <= oldestRevision })
	}
	return needsSnapshot, oldestRevision < f.latestRevision
}

func (f *feed) advanceSubscription(subscription *Subscription, encodedByRevision map[int64][]Event) {
	for {
		revision := subscription.version.LocationRevision + 1
		deviceEvents, hasArrived := f.backlog[revision]
		if !hasArrived {
			return
		}
		events, isEncoded := encodedByRevision[revision]
		if !isEncoded {
			events = f.encodeDeviceEvents(deviceEvents)
			encodedByRevision[revision] = events
		}
		if len(events) > 0 {
			subscription.queue.addEvents(events)
		}
		subscription.version.LocationRevision = revision
	}
}

func (f *feed) encodeDeviceEvents(deviceEvents []api.DeviceStateEvent) []Event {
	var visibleEvents []api.DeviceStateEvent
	for _, event := range deviceEvents {
		states, isInScope := f.scope.FilterStates(event.DeviceID, event.States)
		if isInScope && (len(states) > 0 || event.Health != nil) {
			event.States = states
			visibleEvents = append(visibleEvents, event)
		}
	}
	return encodeEvents(DeviceStateEvent, visibleEvents...)
}

package stream

import (
	"time"

	"tilelight/server/internal/access"
)

// The caller of each method in this file holds the broker's mutex.

// gapTimeout is how long a committed revision may be in transit before it counts as lost.
const gapTimeout = 500 * time.Millisecond

// joinFeed adds subscription to the feed of view, and requests a snapshot for it. The feed collects
// events from here on, so none is lost while the snapshot is read.
func (b *Broker) joinFeed(subscription *Subscription, view access.View) {
	feeds := b.feedsByLocationID[view.LocationID]
	if feeds == nil {
		feeds = map[string]*feed{}
		b.feedsByLocationID[view.LocationID] = feeds
	}
	key := getFeedKey(view.Audience)
	if feeds[key] == nil {
		feeds[key] = newFeed(view)
	}
	subscription.feed, subscription.version = feeds[key], access.Version{}
	subscription.feed.subscriptions[subscription] = struct{}{}
	b.requestLoad(subscription.feed)
}

func (b *Broker) leaveFeed(subscription *Subscription) {
	previous := subscription.feed
	subscription.feed = nil
	delete(previous.subscriptions, subscription)
	if len(previous.subscriptions) > 0 {
		return
	}
	feeds := b.feedsByLocationID[previous.locationID]
	delete(feeds, getFeedKey(previous.audience))
	if len(feeds) == 0 {
		delete(b.feedsByLocationID, previous.locationID)
	}
}

// closeSubscription ends the stream after lastEvents. It does nothing if the stream is already closed.
func (b *Broker) closeSubscription(subscription *Subscription, lastEvents []Event) {
	if subscription.feed == nil {
		return
	}
	b.leaveFeed(subscription)
	delete(b.subscriptions, subscription)
	subscription.queue.closeWith(lastEvents)
}

// updateFeed delivers the events that target can deliver, and schedules the repair of the rest.
func (b *Broker) updateFeed(target *feed) {
	needsSnapshot, hasGap := target.deliverBacklog()
	if needsSnapshot {
		b.requestLoad(target)
	}
	if !hasGap || target.gapTimer != nil {
		return
	}
	awaitedRevision := target.latestRevision
	target.gapTimer = b.Clock.AfterFunc(gapTimeout, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		target.gapTimer = nil
		target.requireRevision(awaitedRevision)
		b.updateFeed(target)
	})
}

func (b *Broker) requestLoad(target *feed) {
	if !target.isLoading {
		target.isLoading = true
		b.pendingLoads = append(b.pendingLoads, target)
		sendSignal(b.loadRequested)
	}
}

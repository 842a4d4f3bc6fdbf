package stream

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"time"

	"tilelight/server/api"
	"tilelight/server/internal/access"
)

const (
	// recheckInterval keeps revocation within 5 s without Redis, even if one check fails.
	recheckInterval = 2 * time.Second
	recheckTimeout  = 5 * time.Second
	// maxFailedRechecks consecutive failures close every stream, since neither its access nor its
	// states can be confirmed.
	maxFailedRechecks = 2
)

// runRechecks compares streams with the database: all of them periodically, and those that a published
// change names at once. Checks run one at a time, so an older result never overwrites a newer one.
func (b *Broker) runRechecks(ctx context.Context) {
	timer := b.Clock.NewTimer(recheckInterval)
	defer timer.Stop()
	failureCount := 0
	for {
		isPeriodic := false
		select {
		case <-ctx.Done():
			return
		case <-b.recheckRequested:
		case <-timer.Chan():
			timer.Reset(recheckInterval)
			isPeriodic = true
		}

		err := b.recheckSubscriptions(ctx, isPeriodic)
		if err == nil || ctx.Err() != nil {
			failureCount = 0
			continue
		}
		slog.Warn("recheck streams", "error", err)
		if isPeriodic {
			failureCount++
		}
		if failureCount >= maxFailedRechecks {
			b.closeAllSubscriptions()
		}
	}
}

func (b *Broker) recheckSubscriptions(ctx context.Context, isPeriodic bool) error {
	subscriptions, knownVersions := b.takeRecheckTargets(isPeriodic)
	if len(subscriptions) == 0 {
		return nil
	}
	keys := make(map[access.ViewKey]struct{}, len(subscriptions))
	for _, subscription := range subscriptions {
		keys[subscription.key] = struct{}{}
	}
	ctx, cancel := context.WithTimeout(ctx, recheckTimeout)
	defer cancel()
	views, err := b.Access.ListViews(ctx, slices.Collect(maps.Keys(keys)))
	if err != nil {
		return err
	}
	for _, subscription := range subscriptions {
		if _, hasAccess := views[subscription.key]; !hasAccess {
			b.removeAccess(ctx, subscription)
		}
	}
	b.closeRolledBackFeeds(subscriptions, views, knownVersions)
	b.applyViews(subscriptions, views, isPeriodic)
	return nil
}

// takeRecheckTargets returns the subscriptions to check, and the latest version of each one's feed.
func (b *Broker) takeRecheckTargets(isPeriodic bool) (subscriptions []*Subscription, knownVersions map[*feed]access.Version) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	targets := b.subscriptions
	if !isPeriodic {
		targets, b.pendingRechecks = b.pendingRechecks, map[*Subscription]struct{}{}
	}
	knownVersions = map[*feed]access.Version{}
	for subscription := range targets {
		if subscription.feed != nil {
			subscriptions = append(subscriptions, subscription)
			knownVersions[subscription.feed] = subscription.feed.getLatestVersion()
		}
	}
	return subscriptions, knownVersions
}

// closeRolledBackFeeds closes the streams that were ahead of the database before views was read. After
// a crash or failover, PostgreSQL can reuse revisions, whose events those streams would skip.
func (b *Broker) closeRolledBackFeeds(subscriptions []*Subscription, views map[access.ViewKey]access.View, knownVersions map[*feed]access.Version) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, checked := range subscriptions {
		stored, known := views[checked.key].Version, knownVersions[checked.feed]
		if stored.LocationRevision < known.LocationRevision || stored.PanelRevision < known.PanelRevision {
			for subscription := range checked.feed.subscriptions {
				b.closeSubscription(subscription, nil)
			}
		}
	}
}

func (b *Broker) removeAccess(ctx context.Context, subscription *Subscription) {
	var lastEvents []Event
	// Without a reason the stream still closes, and the client learns the reason when it reconnects.
	if reason, err := b.Access.GetRemovalReason(ctx, subscription.key); err == nil {
		lastEvents = encodeEvents(AccessRemovedEvent, api.AccessRemovedEvent{Reason: reason})
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.closeSubscription(subscription, lastEvents)
}

func (b *Broker) applyViews(subscriptions []*Subscription, views map[access.ViewKey]access.View, isPeriodic bool) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	versionsByFeed := map[*feed]access.Version{}
	for _, subscription := range subscriptions {
		if subscription.feed == nil {
			continue
		}
		view, audience := views[subscription.key], subscription.feed.audience
		if view.Audience.Role != audience.Role || !slices.Equal(view.Audience.LinkedPanelIDs, audience.LinkedPanelIDs) {
			b.leaveFeed(subscription)
			b.joinFeed(subscription, view)
		}
		if view.Version != subscription.version {
			versionsByFeed[subscription.feed] = view.Version
		}
	}
	for target, version := range versionsByFeed {
		target.observeVersion(version)
		// An announced location change has no device events to wait for.
		if !isPeriodic {
			target.requireRevision(version.LocationRevision)
		}
		b.updateFeed(target)
	}
}

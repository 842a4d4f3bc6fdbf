package stream

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"golang.org/x/sync/errgroup"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
)

const (
	// maxConcurrentLoads leaves pool connections for requests when every client reconnects at once.
	maxConcurrentLoads = 3
	loadTimeout        = 10 * time.Second
)

// Snapshot is a panel as one audience sees it, read at a single version.
type Snapshot struct {
	Body    api.PanelSnapshot
	Version access.Version
	Scope   access.DeviceScope
}

// SnapshotLoader reads snapshots. It returns a notFound error for a deleted panel.
type SnapshotLoader interface {
	LoadSnapshot(ctx context.Context, audience access.Audience) (Snapshot, error)
}

func (b *Broker) runLoads(ctx context.Context) {
	var group errgroup.Group
	group.SetLimit(maxConcurrentLoads)
	for {
		select {
		case <-ctx.Done():
			_ = group.Wait()
			return
		case <-b.loadRequested:
		}
		b.mutex.Lock()
		feeds := b.pendingLoads
		b.pendingLoads = nil
		b.mutex.Unlock()
		for _, target := range feeds {
			group.Go(func() error {
				b.loadFeed(ctx, target)
				return nil
			})
		}
	}
}

// loadFeed reads one snapshot for all the subscriptions of target that need one. Those that come to
// need one meanwhile share the next load.
func (b *Broker) loadFeed(ctx context.Context, target *feed) {
	var recipients []*Subscription
	b.mutex.Lock()
	for subscription := range target.subscriptions {
		if target.needsSnapshot(subscription) {
			recipients = append(recipients, subscription)
		}
	}
	b.mutex.Unlock()

	if len(recipients) > 0 {
		if err := b.sendSnapshot(ctx, target, recipients); err != nil && ctx.Err() == nil {
			b.closeRecipients(recipients, err)
		}
	}

	b.mutex.Lock()
	defer b.mutex.Unlock()
	target.isLoading = false
	b.updateFeed(target)
}

func (b *Broker) sendSnapshot(ctx context.Context, target *feed, recipients []*Subscription) (err error) {
	// The HTTP middleware does not cover this goroutine, and one panel must not stop the process.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	snapshot, err := b.Snapshots.LoadSnapshot(ctx, target.audience)
	if err != nil {
		return err
	}
	events := encodeEvents(SnapshotEvent, snapshot.Body)

	b.mutex.Lock()
	defer b.mutex.Unlock()
	target.scope = snapshot.Scope
	target.observeVersion(snapshot.Version)
	for _, subscription := range recipients {
		// The subscription's role can change, or its access end, during the load.
		if subscription.feed == target {
			subscription.version = snapshot.Version
			subscription.queue.replaceState(events)
		}
	}
	return nil
}

// closeRecipients ends the streams whose snapshot failed with loadErr. Left open, they would present
// outdated states as current.
func (b *Broker) closeRecipients(recipients []*Subscription, loadErr error) {
	var lastEvents []Event
	if apperror.GetCode(loadErr) == api.ErrorCodeNotFound {
		lastEvents = encodeEvents(AccessRemovedEvent, api.AccessRemovedEvent{Reason: api.AccessRemovedEventReasonDeleted})
	} else {
		slog.Error("load snapshot", "error", loadErr)
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscription := range recipients {
		b.closeSubscription(subscription, lastEvents)
	}
}

package stream

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"tilelight/server/api"
	"tilelight/server/internal/access"
)

// AccessChecker is the part of access.Service that a Broker uses.
type AccessChecker interface {
	RequireView(ctx context.Context, principal access.Principal, panelID uuid.UUID) (access.View, error)
	ListViews(ctx context.Context, keys []access.ViewKey) (map[access.ViewKey]access.View, error)
	GetRemovalReason(ctx context.Context, key access.ViewKey) (api.AccessRemovedEventReason, error)
}

// Broker serves the open streams of one instance, while its Run method is running.
type Broker struct {
	Redis     *redis.Client
	Clock     clockwork.Clock
	Access    AccessChecker
	Snapshots SnapshotLoader

	initOnce         sync.Once
	loadRequested    chan struct{}
	recheckRequested chan struct{}

	// mutex guards the remaining fields. It is never held during I/O.
	mutex             sync.Mutex
	subscriptions     map[*Subscription]struct{}
	feedsByLocationID map[uuid.UUID]map[string]*feed
	pendingLoads      []*feed
	pendingRechecks   map[*Subscription]struct{}
	isStopped         bool
}

func (b *Broker) initState() {
	b.loadRequested = make(chan struct{}, 1)
	b.recheckRequested = make(chan struct{}, 1)
	b.subscriptions = map[*Subscription]struct{}{}
	b.feedsByLocationID = map[uuid.UUID]map[string]*feed{}
	b.pendingRechecks = map[*Subscription]struct{}{}
}

// Run delivers changes until ctx is canceled, then closes every stream.
func (b *Broker) Run(ctx context.Context) error {
	b.initOnce.Do(b.initState)
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() { b.runLoads(ctx) })
	group.Go(func() { b.runRechecks(ctx) })
	// The client reconnects and resubscribes by itself, also when Redis is down at this point.
	pubSub := b.Redis.Subscribe(ctx, ChannelName)
	group.Go(func() { b.receiveMessages(ctx, pubSub) })

	<-ctx.Done()
	b.mutex.Lock()
	b.isStopped = true
	b.mutex.Unlock()
	b.closeAllSubscriptions()
	return pubSub.Close()
}

// CountStreams returns the number of open streams.
func (b *Broker) CountStreams() int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return len(b.subscriptions)
}

func (b *Broker) receiveMessages(ctx context.Context, pubSub *redis.PubSub) {
	var receipts sync.WaitGroup
	defer receipts.Wait()
	for message := range pubSub.Channel() {
		var received change
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			slog.Error("decode change", "error", err)
			continue
		}
		if received.Kiosk == nil {
			b.applyChange(received)
		} else if b.deliverKioskCommand(*received.Kiosk) {
			receipts.Go(func() { b.sendReceipt(ctx, received.Kiosk.ReceiptKey) })
		}
	}
}

// applyChange finds the feeds of device events by index. Other changes are rare, so they scan the streams.
func (b *Broker) applyChange(received change) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if received.Revision > 0 {
		for _, target := range b.feedsByLocationID[received.LocationID] {
			target.backlog[received.Revision] = received.DeviceEvents
			target.latestRevision = max(target.latestRevision, received.Revision)
			b.updateFeed(target)
		}
		return
	}
	for subscription := range b.subscriptions {
		if subscription.key.PanelID == received.PanelID || subscription.userID == received.UserID ||
			subscription.feed.locationID == received.LocationID {
			b.pendingRechecks[subscription] = struct{}{}
			sendSignal(b.recheckRequested)
		}
	}
}

func (b *Broker) closeAllSubscriptions() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscription := range b.subscriptions {
		b.closeSubscription(subscription, nil)
	}
}

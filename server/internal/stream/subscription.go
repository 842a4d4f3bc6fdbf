package stream

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
)

const heartbeatInterval = 15 * time.Second

// Subscription is one open stream.
type Subscription struct {
	broker    *Broker
	key       access.ViewKey
	userID    uuid.UUID
	queue     *queue
	heartbeat clockwork.Timer

	// The broker's mutex guards the remaining fields. feed is nil once the subscription is closed.
	feed *feed
	// version is the state that the client has once it reads the queue. It is zero before the first snapshot.
	version access.Version
}

// Subscribe opens a stream of panelID, whose first event is a snapshot. The caller closes the result.
func (b *Broker) Subscribe(ctx context.Context, principal access.Principal, panelID uuid.UUID) (*Subscription, error) {
	b.initOnce.Do(b.initState)
	view, err := b.Access.RequireView(ctx, principal, panelID)
	if err != nil {
		return nil, err
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.isStopped {
		return nil, apperror.New(api.ErrorCodeUnavailable, "the instance is shutting down")
	}
	subscription := &Subscription{
		broker:    b,
		key:       access.ViewKey{SessionID: principal.SessionID, PanelID: panelID},
		userID:    principal.UserID,
		queue:     newQueue(),
		heartbeat: b.Clock.NewTimer(heartbeatInterval),
	}
	b.subscriptions[subscription] = struct{}{}
	b.joinFeed(subscription, view)
	return subscription, nil
}

// ReadEvents blocks until there are events to write or ctx ends. When isOpen is false, events are the last.
func (s *Subscription) ReadEvents(ctx context.Context) (events []Event, isOpen bool) {
	select {
	case <-ctx.Done():
		return nil, false
	case <-s.queue.ready:
		return s.queue.takeEvents()
	case <-s.heartbeat.Chan():
		s.heartbeat.Reset(heartbeatInterval)
		return encodeEvents(HeartbeatEvent, api.HeartbeatEvent{ServerTime: s.broker.Clock.Now()}), true
	}
}

// Close releases the subscription.
func (s *Subscription) Close() {
	s.heartbeat.Stop()
	s.broker.mutex.Lock()
	defer s.broker.mutex.Unlock()
	s.broker.closeSubscription(s, nil)
}

func (s *Subscription) hasSnapshot() bool {
	return s.version != access.Version{}
}

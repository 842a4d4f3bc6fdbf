package stream

import (
	"slices"
	"sync"
)

// maxQueueLength exceeds the number of devices in a location, which one write can change at once.
const maxQueueLength = 1024

// queue holds the events that one stream has yet to write. Adding to it never blocks. Unlike a
// buffered channel, it takes no memory while it is empty.
type queue struct {
	// ready receives a signal after each change.
	ready chan struct{}

	mutex    sync.Mutex
	events   []Event
	isClosed bool
}

func newQueue() *queue {
	return &queue{ready: make(chan struct{}, 1)}
}

// addEvents appends events. On overflow it closes the queue, and the reader reconnects for a snapshot.
func (q *queue) addEvents(events []Event) {
	q.applyChange(func() {
		q.events = append(q.events, events...)
		if len(q.events) > maxQueueLength {
			q.events, q.isClosed = nil, true
		}
	})
}

// replaceState substitutes snapshot for the queued events that it supersedes.
func (q *queue) replaceState(snapshot []Event) {
	q.applyChange(func() {
		commands := slices.DeleteFunc(q.events, func(event Event) bool { return event.Name != KioskCommandEvent })
		q.events = slices.Concat(snapshot, commands)
	})
}

// closeWith substitutes lastEvents for the queued events, and ignores all later changes.
func (q *queue) closeWith(lastEvents []Event) {
	q.applyChange(func() { q.events, q.isClosed = lastEvents, true })
}

func (q *queue) takeEvents() (events []Event, isOpen bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	events, q.events = q.events, nil
	return events, !q.isClosed
}

func (q *queue) applyChange(apply func()) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if !q.isClosed {
		apply()
		sendSignal(q.ready)
	}
}

// sendSignal sends on signals, whose capacity is 1, unless a signal is already pending.
func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}

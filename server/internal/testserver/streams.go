package testserver

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/stream"
)

const (
	eventTimeout      = 20 * time.Second
	clockStep         = 20 * time.Millisecond
	eventBufferLength = 4096
	maxEventBytes     = 4 << 20
	// closedEvent is the name of the pseudo-event that follows the last real one.
	closedEvent = "(closed)"
)

// Stream is an open panel stream. The fake clock drives its heartbeat and the periodic recheck.
type Stream struct {
	// Snapshot is the stream's first event.
	Snapshot api.PanelSnapshot
	server   *Server
	events   chan stream.Event
}

// OpenStream opens the stream of panelID and reads its first snapshot. It closes when the test ends.
func (c *Client) OpenStream(panelID uuid.UUID) *Stream {
	t := c.server.t
	t.Helper()
	response, err := c.server.transport.RoundTrip(c.NewRequest(http.MethodGet, "/panels/"+panelID.String()+"/stream", nil))
	require.NoError(t, err)
	t.Cleanup(func() { response.Body.Close() })
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.Contains(t, response.Header.Get("Content-Type"), "text/event-stream")

	opened := &Stream{server: c.server, events: make(chan stream.Event, eventBufferLength)}
	go opened.parseEvents(response.Body)
	opened.Snapshot = opened.ReadSnapshot()
	return opened
}

// ReadSnapshot requires the next event to be a snapshot, and returns it.
func (s *Stream) ReadSnapshot() api.PanelSnapshot {
	s.server.t.Helper()
	return ReadEvent[api.PanelSnapshot](s, stream.SnapshotEvent)
}

// ReadDeviceState requires the next event to be a deviceState, and returns it.
func (s *Stream) ReadDeviceState() api.DeviceStateEvent {
	s.server.t.Helper()
	return ReadEvent[api.DeviceStateEvent](s, stream.DeviceStateEvent)
}

// RequireAccessRemoved requires the next event to be accessRemoved with expectedReason, and the last.
func (s *Stream) RequireAccessRemoved(expectedReason api.AccessRemovedEventReason) {
	s.server.t.Helper()
	require.Equal(s.server.t, expectedReason, ReadEvent[api.AccessRemovedEvent](s, stream.AccessRemovedEvent).Reason)
	s.RequireClosed()
}

// RequireClosed requires the stream to end without another event.
func (s *Stream) RequireClosed() {
	s.server.t.Helper()
	ReadEvent[any](s, closedEvent)
}

// AdvanceClockUntilEvent advances the clock at the rate of system time until an event is ready to read.
func (s *Stream) AdvanceClockUntilEvent() {
	s.server.t.Helper()
	require.Eventually(s.server.t, func() bool {
		s.server.Clock.Advance(clockStep)
		return len(s.events) > 0
	}, eventTimeout, clockStep)
}

// ReadEvent requires the next event to be called expectedName, and returns its data. It skips
// heartbeats unless they are expected.
func ReadEvent[T any](s *Stream, expectedName string) (data T) {
	t := s.server.t
	t.Helper()
	for {
		select {
		case event := <-s.events:
			if event.Name == stream.HeartbeatEvent && expectedName != stream.HeartbeatEvent {
				continue
			}
			require.Equalf(t, expectedName, event.Name, "event data: %s", event.Data)
			require.NoError(t, json.Unmarshal(event.Data, &data))
			return data
		case <-time.After(eventTimeout):
			t.Fatalf("no %s event within %s", expectedName, eventTimeout)
		}
	}
}

func (s *Stream) parseEvents(body io.Reader) {
	scanner := bufio.NewScanner(body)
	scanner.Buffer(nil, maxEventBytes)
	var name string
	for scanner.Scan() {
		field, value, _ := bytes.Cut(scanner.Bytes(), []byte(":"))
		switch string(field) {
		case "event":
			name = string(value)
		case "data":
			s.events <- stream.Event{Name: name, Data: bytes.Clone(value)}
		}
	}
	s.events <- stream.Event{Name: closedEvent, Data: []byte("null")}
}

package stream

import (
	"encoding/json"
	"log/slog"
)

// The names of the server-sent events.
const (
	SnapshotEvent      = "snapshot"
	DeviceStateEvent   = "deviceState"
	KioskCommandEvent  = "kioskCommand"
	HeartbeatEvent     = "heartbeat"
	AccessRemovedEvent = "accessRemoved"
)

// Event is a server-sent event. Its Data is JSON that every recipient shares, so it must not be modified.
type Event struct {
	Name string
	Data []byte
}

// encodeEvents returns one event per payload. A payload that cannot be encoded is logged and omitted.
func encodeEvents[Payload any](name string, payloads ...Payload) []Event {
	events := make([]Event, 0, len(payloads))
	for _, payload := range payloads {
		data, err := json.Marshal(payload)
		if err != nil {
			slog.Error("encode event", "event", name, "error", err)
			continue
		}
		events = append(events, Event{Name: name, Data: data})
	}
	return events
}

package device

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

// A time further ahead than maxClockLead is ignored, because it would block every later report.
const maxClockLead = 15 * time.Minute

type reportKey struct {
	capability.AttributeKey
	HubDeviceID string `json:"hubDeviceId"`
}

// report is one element of the reports parameter of the ApplyStateReports query.
type report struct {
	reportKey
	Value      any       `json:"value"`
	Unit       string    `json:"unit,omitzero"`
	ChangedAt  time.Time `json:"changedAt,omitzero"`
	ReportedAt time.Time `json:"reportedAt,omitzero"`
}

// reportBatch collects the reports of one webhook or one read.
type reportBatch struct {
	locationID uuid.UUID
	receivedAt time.Time
	// readRevision is the location's revision before the read. It is nil for a webhook.
	readRevision *int64
	// One statement can update a row once, so groups[n] holds the nth report of each attribute.
	groups       [][]report
	reportCounts map[reportKey]int
}

func newReportBatch(locationID uuid.UUID, receivedAt time.Time, readRevision *int64) *reportBatch {
	return &reportBatch{locationID: locationID, receivedAt: receivedAt, readRevision: readRevision, reportCounts: map[reportKey]int{}}
}

// addState ignores a state whose attribute is not in the catalog.
func (b *reportBatch) addState(hubDeviceID string, state hub.State) {
	if state, isKnown := capability.SanitizeState(state); isKnown {
		key := reportKey{getKey(state), hubDeviceID}
		b.addReport(report{reportKey: key, Value: state.Value, Unit: state.Unit, ChangedAt: state.ChangedAt})
	}
}

func (b *reportBatch) addHealth(hubDeviceID string, health hub.Health, changedAt time.Time) {
	b.addReport(report{reportKey: reportKey{healthKey, hubDeviceID}, Value: health, ChangedAt: changedAt})
}

func (b *reportBatch) addReport(entry report) {
	if entry.ChangedAt.After(b.receivedAt.Add(maxClockLead)) {
		entry.ChangedAt = time.Time{}
	}
	// Webhook times can lack milliseconds, so reports are ordered by whole seconds.
	entry.ReportedAt = entry.ChangedAt.Truncate(time.Second)
	if entry.ChangedAt.IsZero() && b.readRevision == nil {
		entry.ChangedAt = b.receivedAt
	}
	index := b.reportCounts[entry.reportKey]
	b.reportCounts[entry.reportKey]++
	if index == len(b.groups) {
		b.groups = append(b.groups, nil)
	}
	b.groups[index] = append(b.groups[index], entry)
}

// storeGroup writes one of the batch's groups and returns the states that it changed.
func (b *reportBatch) storeGroup(ctx context.Context, queries *database.Queries, group []report) ([]database.ApplyStateReportsRow, error) {
	encoded, err := json.Marshal(group)
	if err != nil {
		return nil, fmt.Errorf("encode state reports: %w", err)
	}
	changes, err := queries.ApplyStateReports(ctx, database.ApplyStateReportsParams{
		LocationID: b.locationID, Reports: encoded, ReadRevision: b.readRevision, Now: b.receivedAt,
	})
	if err != nil {
		return nil, fmt.Errorf("store states of location %s: %w", b.locationID, err)
	}
	return changes, nil
}

func (s *Service) storeAndPublish(ctx context.Context, batch *reportBatch) error {
	for _, group := range batch.groups {
		changes, err := batch.storeGroup(ctx, s.DB.Queries, group)
		if err != nil {
			return err
		}
		if len(changes) > 0 {
			s.Publisher.PublishDeviceEvents(ctx, batch.locationID, changes[0].Revision, toStateEvents(changes))
		}
	}
	return nil
}

// toStateEvents returns one event per device. changes is ordered by device.
func toStateEvents(changes []database.ApplyStateReportsRow) []api.DeviceStateEvent {
	var events []api.DeviceStateEvent
	var rows []database.DeviceState
	for index, change := range changes {
		rows = append(rows, database.DeviceState{
			Component: change.Component, Capability: change.Capability, Attribute: change.Attribute,
			Value: change.Value, Unit: change.Unit, UpdatedAt: change.UpdatedAt,
		})
		if index == len(changes)-1 || changes[index+1].DeviceID != change.DeviceID {
			events = append(events, toStateEvent(change.DeviceID, rows, api.TemperatureScale(change.TemperatureScale)))
			rows = nil
		}
	}
	return events
}

func getKey(state hub.State) capability.AttributeKey {
	return capability.AttributeKey{Component: state.Component, Capability: state.Capability, Attribute: state.Attribute}
}

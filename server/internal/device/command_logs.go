package device

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

const (
	defaultLogPageSize = 50
	deletedUserName    = "Deleted account"
)

// ListCommandLogs returns one page of a location's log. The cursor is the id of the previous page's
// last entry, so new entries do not shift later pages.
func (s *Service) ListCommandLogs(
	ctx context.Context, principal access.Principal, locationID uuid.UUID, query api.ListCommandLogsParams,
) (api.CommandLogPage, error) {
	if err := s.Access.RequireLocationOwner(ctx, principal, locationID); err != nil {
		return api.CommandLogPage{}, err
	}
	pageSize := defaultLogPageSize
	if query.Limit != nil {
		pageSize = *query.Limit
	}
	// One extra row shows whether another page follows.
	params := database.ListCommandLogsParams{LocationID: locationID, RowCount: pageSize + 1}
	if query.Cursor != nil {
		cursorID, err := uuid.Parse(*query.Cursor)
		if err != nil {
			return api.CommandLogPage{}, apperror.InvalidField("cursor", "must be the nextCursor of a previous page")
		}
		params.CursorID = &cursorID
	}
	rows, err := s.DB.ListCommandLogs(ctx, params)
	if err != nil {
		return api.CommandLogPage{}, fmt.Errorf("list command logs of location %s: %w", locationID, err)
	}

	page := api.CommandLogPage{Items: make([]api.CommandLog, min(len(rows), pageSize))}
	for index := range page.Items {
		if page.Items[index], err = toAPICommandLog(rows[index].CommandLog, rows[index].DisplayName); err != nil {
			return api.CommandLogPage{}, err
		}
	}
	if len(rows) > pageSize {
		page.NextCursor = new(page.Items[pageSize-1].ID.String())
	}
	return page, nil
}

func toAPICommandLog(row database.CommandLog, displayName *string) (api.CommandLog, error) {
	entry := api.CommandLog{
		ID:          row.ID,
		UserID:      row.UserID,
		UserName:    deletedUserName,
		KioskName:   row.KioskName,
		DeviceID:    row.DeviceID,
		SceneID:     row.SceneID,
		TargetLabel: row.TargetLabel,
		Capability:  row.Capability,
		Command:     row.Command,
		Result:      row.Result,
		ErrorCode:   (*api.ErrorCode)(row.ErrorCode),
		At:          row.CreatedAt,
	}
	if displayName != nil {
		entry.UserName = *displayName
	}
	if err := json.Unmarshal(row.Arguments, &entry.Arguments); err != nil {
		return entry, fmt.Errorf("decode arguments of command log %s: %w", row.ID, err)
	}
	return entry, nil
}

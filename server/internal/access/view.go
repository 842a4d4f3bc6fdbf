package access

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/database"
)

// ViewKey identifies one session's view of one panel.
type ViewKey struct {
	SessionID uuid.UUID
	PanelID   uuid.UUID
}

// Audience determines the content of a snapshot. Sessions with equal audiences receive the same data.
type Audience struct {
	PanelID uuid.UUID
	Role    api.Role
	// LinkedPanelIDs holds, sorted, the targets of the panel's link tiles that the session can open.
	LinkedPanelIDs []uuid.UUID
}

// Version identifies the state of everything in a snapshot.
type Version struct {
	PanelRevision    int64
	LocationRevision int64
	// ConnectorState can change with time alone, so no revision covers it.
	ConnectorState api.ConnectorState
}

// View is what a session may currently see of a panel.
type View struct {
	Audience   Audience
	LocationID uuid.UUID
	Version    Version
}

// RequireView returns the principal's view of panelID.
func (s *Service) RequireView(ctx context.Context, principal Principal, panelID uuid.UUID) (View, error) {
	key := ViewKey{SessionID: principal.SessionID, PanelID: panelID}
	views, err := s.ListViews(ctx, []ViewKey{key})
	if err != nil {
		return View{}, err
	}
	view, hasAccess := views[key]
	if !hasAccess {
		return View{}, apperror.NotFound("panel")
	}
	return view, nil
}

// ListViews checks all keys in one query. A key without access is absent from the result.
func (s *Service) ListViews(ctx context.Context, keys []ViewKey) (map[ViewKey]View, error) {
	params := database.ListPanelViewsParams{Now: s.Clock.Now()}
	for _, key := range keys {
		params.SessionIDs = append(params.SessionIDs, key.SessionID)
		params.PanelIDs = append(params.PanelIDs, key.PanelID)
	}
	rows, err := s.DB.ListPanelViews(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("check %d panel views: %w", len(keys), err)
	}
	views := make(map[ViewKey]View, len(rows))
	for _, row := range rows {
		views[ViewKey{SessionID: row.SessionID, PanelID: row.PanelID}] = View{
			Audience:   Audience{PanelID: row.PanelID, Role: row.Role, LinkedPanelIDs: row.LinkedPanelIDs},
			LocationID: row.Connector.LocationID,
			Version: Version{
				PanelRevision:    row.PanelRevision,
				LocationRevision: row.LocationRevision,
				ConnectorState:   connector.GetState(row.Connector, params.Now),
			},
		}
	}
	return views, nil
}

// GetRemovalReason returns why key, which ListViews no longer returns, lost its access.
func (s *Service) GetRemovalReason(ctx context.Context, key ViewKey) (api.AccessRemovedEventReason, error) {
	reason, err := s.DB.GetAccessRemovalReason(ctx, database.GetAccessRemovalReasonParams{
		SessionID: key.SessionID, PanelID: key.PanelID, Now: s.Clock.Now(),
	})
	if err != nil {
		return "", fmt.Errorf("get access removal reason for panel %s: %w", key.PanelID, err)
	}
	return api.AccessRemovedEventReason(reason), nil
}

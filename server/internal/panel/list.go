package panel

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/database"
	"tilelight/server/internal/theme"
)

const thumbnailRowCount = 8

// GetPanel returns the settings of a panel that the principal can open.
func (s *Service) GetPanel(ctx context.Context, principal access.Principal, panelID uuid.UUID) (api.Panel, error) {
	if _, err := s.Access.RequirePanelViewer(ctx, principal, panelID); err != nil {
		return api.Panel{}, err
	}
	row, err := s.DB.GetPanel(ctx, panelID)
	return toAPIPanel(row), mapNoRows(err, "panel")
}

// ListPanels returns every panel that the principal can open.
func (s *Service) ListPanels(ctx context.Context, principal access.Principal) (api.PanelSummaryList, error) {
	now := s.Clock.Now()
	rows, err := s.DB.ListPanelSummaries(ctx, database.ListPanelSummariesParams{
		SessionID: principal.SessionID, UserID: principal.UserID, DefaultThemeID: theme.DefaultID, Now: now,
	})
	if err != nil {
		return api.PanelSummaryList{}, fmt.Errorf("list panels of user %s: %w", principal.UserID, err)
	}
	panelIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		panelIDs[index] = row.Panel.ID
	}
	thumbnails, err := s.listThumbnails(ctx, panelIDs)
	if err != nil {
		return api.PanelSummaryList{}, err
	}
	items := make([]api.PanelSummary, len(rows))
	for index, row := range rows {
		items[index] = toPanelSummary(row, now)
		items[index].ThumbnailTiles = append([]api.ThumbnailTile{}, thumbnails[row.Panel.ID]...)
	}
	return api.PanelSummaryList{Items: items}, nil
}

func (s *Service) listThumbnails(ctx context.Context, panelIDs []uuid.UUID) (map[uuid.UUID][]api.ThumbnailTile, error) {
	rows, err := s.DB.ListThumbnailTiles(ctx, database.ListThumbnailTilesParams{PanelIDs: panelIDs, RowCount: thumbnailRowCount})
	if err != nil {
		return nil, fmt.Errorf("list thumbnail tiles: %w", err)
	}
	tilesByPanelID := map[uuid.UUID][]api.ThumbnailTile{}
	for _, row := range rows {
		tile := api.ThumbnailTile{
			Kind: row.Kind, X: row.X, Y: row.Y, W: row.W, H: row.H, ColorOverride: row.ColorOverride, Attribute: row.Attribute,
		}
		if row.State != "" {
			tile.State = new(row.State)
		}
		tilesByPanelID[row.PanelID] = append(tilesByPanelID[row.PanelID], tile)
	}
	return tilesByPanelID, nil
}

func toPanelSummary(row database.ListPanelSummariesRow, now time.Time) api.PanelSummary {
	summary := api.PanelSummary{
		ID:             row.Panel.ID,
		OwnerID:        row.Panel.OwnerID,
		OwnerName:      row.OwnerName,
		LocationID:     row.Panel.LocationID,
		LocationName:   row.LocationName,
		Name:           row.Panel.Name,
		Columns:        row.Panel.ColumnCount,
		TileSizePx:     row.Panel.TileSizePx,
		SpacerPx:       row.Panel.SpacerPx,
		FontScale:      row.Panel.FontScale,
		ThemeID:        row.Panel.ThemeID,
		Theme:          theme.ToAPITheme(row.Theme),
		SortOrder:      row.Panel.SortOrder,
		Revision:       row.Panel.Revision,
		UpdatedAt:      row.Panel.UpdatedAt,
		Role:           row.Role,
		ConnectorState: connector.GetState(row.Connector, now),
		TileCount:      row.TileCount,
		ShareID:        row.ShareID,
	}
	if row.Role == api.RoleOwner {
		summary.ShareCount = new(row.ShareCount)
	}
	return summary
}

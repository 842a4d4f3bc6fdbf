package panel

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/theme"
)

// UpdatePanel changes a panel's settings. Tiles that no longer fit in its columns are repacked.
func (s *Service) UpdatePanel(ctx context.Context, principal access.Principal, panelID uuid.UUID, update api.PanelUpdate) (api.Panel, error) {
	return s.editPanel(ctx, principal, panelID, func(e *edit) error {
		if update.Name != nil {
			e.panel.Name = strings.TrimSpace(*update.Name)
			if err := e.invalidateLinkingPanels(ctx); err != nil {
				return err
			}
		}
		e.panel.TileSizePx = getOrDefault(update.TileSizePx, e.panel.TileSizePx)
		e.panel.SpacerPx = getOrDefault(update.SpacerPx, e.panel.SpacerPx)
		e.panel.FontScale = getOrDefault(update.FontScale, e.panel.FontScale)
		e.panel.ThemeID = applyNullable(update.ThemeID, e.panel.ThemeID)
		if err := e.checkTheme(ctx); err != nil {
			return err
		}
		if update.Columns != nil {
			if err := e.applyLayout(ctx, api.LayoutUpdate{Columns: update.Columns}); err != nil {
				return err
			}
		}
		return e.saveSettings(ctx)
	})
}

// DeletePanel deletes a panel with its tiles and shares.
func (s *Service) DeletePanel(ctx context.Context, principal access.Principal, panelID uuid.UUID) error {
	_, err := s.editPanel(ctx, principal, panelID, func(e *edit) error {
		tiles, err := e.queries.ListTiles(ctx, panelID)
		if err != nil {
			return err
		}
		// Deleting the panel deletes its PINs, after which a new tile would control the device without one.
		if slices.ContainsFunc(tiles, isProtected) {
			if err := principal.RequireRecentSignIn(e.now); err != nil {
				return err
			}
		}
		if err := e.invalidateLinkingPanels(ctx); err != nil {
			return err
		}
		return e.queries.DeletePanel(ctx, panelID)
	})
	return err
}

// ReorderPanels redistributes the sort orders of the listed panels among them. Other panels keep theirs.
func (s *Service) ReorderPanels(ctx context.Context, principal access.Principal, order api.PanelOrder) error {
	return s.DB.RunInOwnerTx(ctx, principal.UserID, func(queries *database.Queries) error {
		ownedPanels, err := queries.ListOwnedPanelOrder(ctx, principal.UserID)
		if err != nil {
			return fmt.Errorf("list panels of user %s: %w", principal.UserID, err)
		}
		var sortOrders []int
		for _, row := range ownedPanels {
			if slices.Contains(order.PanelIDs, row.ID) {
				sortOrders = append(sortOrders, row.SortOrder)
			}
		}
		if len(sortOrders) != len(order.PanelIDs) {
			return apperror.NotFound("panel").WithField("panelIds")
		}
		return queries.UpdatePanelOrder(ctx, database.UpdatePanelOrderParams{IDs: order.PanelIDs, SortOrders: sortOrders})
	})
}

func (e *edit) checkTheme(ctx context.Context) error {
	if e.panel.ThemeID == nil {
		return nil
	}
	_, err := theme.GetVisibleTheme(ctx, e.queries, e.principal.UserID, *e.panel.ThemeID)
	return err
}

func (e *edit) saveSettings(ctx context.Context) error {
	return e.queries.UpdatePanelSettings(ctx, database.UpdatePanelSettingsParams{
		ID:          e.panel.ID,
		Name:        e.panel.Name,
		ColumnCount: e.panel.ColumnCount,
		TileSizePx:  e.panel.TileSizePx,
		SpacerPx:    e.panel.SpacerPx,
		FontScale:   e.panel.FontScale,
		ThemeID:     e.panel.ThemeID,
	})
}

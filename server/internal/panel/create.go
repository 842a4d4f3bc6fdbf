package panel

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/starter"
)

const (
	maxPanelCount    = 50
	defaultFontScale = 1
	copySuffix       = " copy"
)

// CreatePanel creates a panel in one of the principal's locations, empty or from a template.
func (s *Service) CreatePanel(ctx context.Context, principal access.Principal, request api.PanelCreate) (api.Panel, error) {
	if err := s.Access.RequireLocationOwner(ctx, principal, request.LocationID); err != nil {
		return api.Panel{}, err
	}
	layout, err := s.buildStarterLayout(ctx, request)
	if err != nil {
		return api.Panel{}, err
	}
	return s.insertPanel(ctx, principal, api.ResolveID(request.ID), func(e *edit) ([]database.Tile, error) {
		e.panel = database.Panel{
			LocationID:  request.LocationID,
			Name:        strings.TrimSpace(request.Name),
			ColumnCount: layout.ColumnCount,
			TileSizePx:  getOrDefault(request.TileSizePx, layout.TileSizePx),
			SpacerPx:    getOrDefault(request.SpacerPx, starter.SpacerPx),
			FontScale:   getOrDefault(request.FontScale, defaultFontScale),
			ThemeID:     request.ThemeID,
		}
		return layout.Tiles, e.checkTheme(ctx)
	})
}

// DuplicatePanel copies a panel with its tiles, their PINs and their lockouts, and without its shares.
func (s *Service) DuplicatePanel(ctx context.Context, principal access.Principal, sourceID uuid.UUID, request api.PanelDuplicate) (api.Panel, error) {
	if err := s.Access.RequirePanelOwner(ctx, principal, sourceID); err != nil {
		return api.Panel{}, err
	}
	return s.insertPanel(ctx, principal, api.ResolveID(request.ID), func(e *edit) (_ []database.Tile, err error) {
		if e.panel, err = e.queries.GetPanel(ctx, sourceID); err != nil {
			return nil, mapNoRows(err, "panel")
		}
		e.panel.Name = strings.TrimSpace(getOrDefault(request.Name, starter.AppendSuffix(e.panel.Name, copySuffix)))
		return e.queries.ListTiles(ctx, sourceID)
	})
}

// insertPanel stores as panelID the settings that build assigns to the edit's panel, and copies of the
// tiles that it returns. If the principal already has panelID, it returns that panel.
func (s *Service) insertPanel(
	ctx context.Context, principal access.Principal, panelID uuid.UUID, build func(*edit) ([]database.Tile, error),
) (api.Panel, error) {
	e := &edit{principal: principal, now: s.Clock.Now()}
	err := s.DB.RunInOwnerTx(ctx, principal.UserID, func(queries *database.Queries) (err error) {
		e.queries = queries
		if e.panel, err = queries.GetPanel(ctx, panelID); !database.IsNoRows(err) {
			return err
		}
		tiles, err := build(e)
		if err != nil {
			return err
		}
		if err := e.appendPanel(ctx, panelID); err != nil {
			return err
		}
		return e.insertCopies(ctx, tiles)
	})
	if database.IsViolation(err, "panels_pkey") || (err == nil && e.panel.OwnerID != principal.UserID) {
		return api.Panel{}, apperror.IDConflict(panelID)
	}
	if err != nil {
		return api.Panel{}, fmt.Errorf("create panel %s: %w", panelID, err)
	}
	return toAPIPanel(e.panel), nil
}

// appendPanel stores the edit's panel as panelID, after the owner's other panels.
func (e *edit) appendPanel(ctx context.Context, panelID uuid.UUID) error {
	siblings, err := e.queries.ListOwnedPanelOrder(ctx, e.principal.UserID)
	if err != nil {
		return err
	}
	if len(siblings) >= maxPanelCount {
		return apperror.LimitExceeded(api.ErrorCodePanelLimit, maxPanelCount, "panels per account")
	}
	e.panel.ID, e.panel.OwnerID = panelID, e.principal.UserID
	e.panel.SortOrder, e.panel.Revision, e.panel.UpdatedAt = 0, 0, e.now
	if len(siblings) > 0 {
		e.panel.SortOrder = siblings[len(siblings)-1].SortOrder + 1
	}
	return e.queries.CreatePanel(ctx, database.CreatePanelParams(e.panel))
}

// insertCopies adds tiles to the edit's panel under new ids.
func (e *edit) insertCopies(ctx context.Context, tiles []database.Tile) error {
	protection, err := e.loadProtection(ctx, tiles)
	if err != nil {
		return err
	}
	params := make([]database.CreateTilesParams, 0, len(tiles))
	for _, tile := range tiles {
		tile.ID, tile.PanelID = uuid.New(), e.panel.ID
		protection.fillMissingPIN(&tile)
		params = append(params, database.CreateTilesParams(tile))
	}
	_, err = e.queries.CreateTiles(ctx, params)
	return err
}

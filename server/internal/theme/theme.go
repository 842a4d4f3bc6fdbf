// Package theme holds the rules for color themes.
package theme

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/stream"
)

const maxThemeCount = 100

// DefaultID identifies the built-in theme of a panel that has no themeId.
var DefaultID = uuid.MustParse("00000000-0000-4000-8000-000000000001")

// Service holds the theme rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Publisher *stream.Publisher
}

// ListThemes returns the built-in themes, followed by the principal's own.
func (s *Service) ListThemes(ctx context.Context, principal access.Principal) (api.ThemeList, error) {
	rows, err := s.DB.ListThemes(ctx, principal.UserID)
	if err != nil {
		return api.ThemeList{}, fmt.Errorf("list themes of user %s: %w", principal.UserID, err)
	}
	items := make([]api.Theme, len(rows))
	for index, row := range rows {
		items[index] = ToAPITheme(row)
	}
	return api.ThemeList{Items: items}, nil
}

// CreateTheme stores a theme for the principal.
func (s *Service) CreateTheme(ctx context.Context, principal access.Principal, request api.ThemeCreate) (api.Theme, error) {
	params := database.CreateThemeParams{
		ID:         api.ResolveID(request.ID),
		OwnerID:    principal.UserID,
		Name:       strings.TrimSpace(request.Name),
		Background: NormalizeColor(request.Background),
		TileOn:     NormalizeColor(request.TileOn),
		TileOff:    NormalizeColor(request.TileOff),
		Alert:      NormalizeColor(request.Alert),
		Text:       NormalizeColor(request.Text),
	}
	var row database.Theme
	err := s.DB.RunInOwnerTx(ctx, principal.UserID, func(queries *database.Queries) (err error) {
		row, err = queries.CreateTheme(ctx, params)
		if database.IsNoRows(err) {
			return apperror.IDConflict(params.ID)
		}
		if err != nil {
			return fmt.Errorf("create theme %s: %w", params.ID, err)
		}
		themeCount, err := queries.CountThemes(ctx, principal.UserID)
		if themeCount > maxThemeCount {
			return apperror.LimitExceeded(api.ErrorCodeThemeLimit, maxThemeCount, "themes per account")
		}
		return err
	})
	return ToAPITheme(row), err
}

// UpdateTheme changes one of the principal's themes, and with it every panel that uses it.
func (s *Service) UpdateTheme(ctx context.Context, principal access.Principal, themeID uuid.UUID, update api.ThemeUpdate) (api.Theme, error) {
	params := database.UpdateThemeParams{
		ID:         themeID,
		Background: NormalizeOptionalColor(update.Background),
		TileOn:     NormalizeOptionalColor(update.TileOn),
		TileOff:    NormalizeOptionalColor(update.TileOff),
		Alert:      NormalizeOptionalColor(update.Alert),
		Text:       NormalizeOptionalColor(update.Text),
	}
	if update.Name != nil {
		params.Name = new(strings.TrimSpace(*update.Name))
	}
	var row database.Theme
	err := s.editTheme(ctx, principal, themeID, func(queries *database.Queries) (err error) {
		row, err = queries.UpdateTheme(ctx, params)
		return err
	})
	return ToAPITheme(row), err
}

// DeleteTheme deletes one of the principal's themes. Its panels return to the default theme.
func (s *Service) DeleteTheme(ctx context.Context, principal access.Principal, themeID uuid.UUID) error {
	return s.editTheme(ctx, principal, themeID, func(queries *database.Queries) error {
		return queries.DeleteTheme(ctx, themeID)
	})
}

// editTheme calls write in a transaction, and sends a new snapshot to the panels that use themeID.
func (s *Service) editTheme(ctx context.Context, principal access.Principal, themeID uuid.UUID, write func(*database.Queries) error) error {
	var panelIDs []uuid.UUID
	err := s.DB.RunInOwnerTx(ctx, principal.UserID, func(queries *database.Queries) error {
		row, err := GetVisibleTheme(ctx, queries, principal.UserID, themeID)
		if err != nil {
			return err
		}
		if row.OwnerID == nil {
			return apperror.New(api.ErrorCodeDenied, "a built-in theme cannot be changed")
		}
		panelIDs, err = queries.IncrementThemePanelRevisions(ctx, database.IncrementThemePanelRevisionsParams{
			ThemeID: themeID, Now: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		return write(queries)
	})
	if err != nil {
		return fmt.Errorf("edit theme %s: %w", themeID, err)
	}
	s.Publisher.PublishPanelChange(ctx, panelIDs...)
	return nil
}

// GetVisibleTheme returns themeID if it is built in or userID owns it, and a notFound error otherwise.
func GetVisibleTheme(ctx context.Context, queries *database.Queries, userID, themeID uuid.UUID) (database.Theme, error) {
	row, err := queries.GetTheme(ctx, themeID)
	if database.IsNoRows(err) || (row.OwnerID != nil && *row.OwnerID != userID) {
		return database.Theme{}, apperror.NotFound("theme")
	}
	return row, err
}

// ToAPITheme converts a stored theme.
func ToAPITheme(row database.Theme) api.Theme {
	return api.Theme{
		ID:         row.ID,
		OwnerID:    row.OwnerID,
		Name:       row.Name,
		IsBuiltIn:  row.OwnerID == nil,
		Background: row.Background,
		TileOn:     row.TileOn,
		TileOff:    row.TileOff,
		Alert:      row.Alert,
		Text:       row.Text,
	}
}

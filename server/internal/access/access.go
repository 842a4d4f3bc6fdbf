// Package access decides who may view, control or edit a panel.
package access

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/database"
)

// Service answers access questions. A resource that the principal cannot see is reported as notFound.
type Service struct {
	DB    *database.DB
	Clock clockwork.Clock
}

// PanelGrant is a principal's access to one panel.
type PanelGrant struct {
	Role api.Role
	// AcceptedAt is when a shared user's access began. It is nil for the panel's owner.
	AcceptedAt *time.Time
}

// TileGrant is a principal's access to one tile.
type TileGrant struct {
	Tile        database.Tile
	Connector   database.Connector
	Role        api.Role
	HasPINGrant bool
}

// RequirePanelViewer returns the principal's grant on panelID, whatever its role.
func (s *Service) RequirePanelViewer(ctx context.Context, principal Principal, panelID uuid.UUID) (PanelGrant, error) {
	row, err := s.DB.GetPanelGrant(ctx, database.GetPanelGrantParams{
		SessionID: principal.SessionID, PanelID: panelID, Now: s.Clock.Now(),
	})
	if database.IsNoRows(err) {
		return PanelGrant{}, apperror.NotFound("panel")
	}
	if err != nil {
		return PanelGrant{}, fmt.Errorf("get grant for panel %s: %w", panelID, err)
	}
	return PanelGrant(row), nil
}

// RequirePanelOwner checks that the principal may edit and share panelID.
func (s *Service) RequirePanelOwner(ctx context.Context, principal Principal, panelID uuid.UUID) error {
	grant, err := s.RequirePanelViewer(ctx, principal, panelID)
	if err != nil {
		return err
	}
	return requireOwnerRole(grant.Role)
}

// RequireLocationOwner checks that the principal owns locationID.
func (s *Service) RequireLocationOwner(ctx context.Context, principal Principal, locationID uuid.UUID) error {
	isOwner, err := s.DB.IsLocationOwner(ctx, database.IsLocationOwnerParams{ID: locationID, OwnerID: principal.UserID})
	if err != nil {
		return fmt.Errorf("check owner of location %s: %w", locationID, err)
	}
	if !isOwner || principal.IsPaired {
		return apperror.NotFound("location")
	}
	return nil
}

// RequireTileViewer returns the principal's grant on tileID, whatever its role.
func (s *Service) RequireTileViewer(ctx context.Context, principal Principal, tileID uuid.UUID) (TileGrant, error) {
	row, err := s.DB.GetTileGrant(ctx, database.GetTileGrantParams{
		SessionID: principal.SessionID, TileID: tileID, Now: s.Clock.Now(),
	})
	if database.IsNoRows(err) {
		return TileGrant{}, apperror.NotFound("tile")
	}
	if err != nil {
		return TileGrant{}, fmt.Errorf("get grant for tile %s: %w", tileID, err)
	}
	return TileGrant(row), nil
}

// RequireControl checks the role, the connector state at now and the PIN grant that a command needs.
func (g TileGrant) RequireControl(now time.Time) error {
	if g.Role == api.RoleViewer {
		return apperror.New(api.ErrorCodeDenied, "the viewer role cannot send commands")
	}
	if err := connector.RequireActive(g.Connector, now); err != nil {
		return err
	}
	if g.Tile.PINHash != nil && !g.HasPINGrant {
		return apperror.New(api.ErrorCodePINRequired, "tile %s needs a current PIN grant", g.Tile.ID)
	}
	return nil
}

func requireOwnerRole(role api.Role) error {
	if role != api.RoleOwner {
		return apperror.New(api.ErrorCodeDenied, "the %s role cannot edit the panel", role)
	}
	return nil
}

package panel

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
)

// edit is one transaction in which the owner changes a panel or its tiles.
type edit struct {
	queries   *database.Queries
	principal access.Principal
	now       time.Time
	panel     database.Panel
	// linkingPanelIDs holds the other panels whose snapshots the edit changes.
	linkingPanelIDs []uuid.UUID
}

// editPanel checks that the principal owns panelID, and calls apply with the panel locked and its
// revision incremented. It then announces the change and returns the edited panel.
func (s *Service) editPanel(ctx context.Context, principal access.Principal, panelID uuid.UUID, apply func(*edit) error) (api.Panel, error) {
	if err := s.Access.RequirePanelOwner(ctx, principal, panelID); err != nil {
		return api.Panel{}, err
	}
	e := &edit{principal: principal, now: s.Clock.Now()}
	err := s.DB.RunInOwnerTx(ctx, principal.UserID, func(queries *database.Queries) (err error) {
		e.queries = queries
		e.panel, err = queries.IncrementPanelRevision(ctx, database.IncrementPanelRevisionParams{ID: panelID, Now: e.now})
		if err != nil {
			return mapNoRows(err, "panel")
		}
		return apply(e)
	})
	if err != nil {
		return api.Panel{}, fmt.Errorf("edit panel %s: %w", panelID, err)
	}
	s.Publisher.PublishPanelChange(ctx, append(e.linkingPanelIDs, panelID)...)
	return toAPIPanel(e.panel), nil
}

// invalidateLinkingPanels increments the revision of each panel that has a link tile to the edited one.
func (e *edit) invalidateLinkingPanels(ctx context.Context) (err error) {
	e.linkingPanelIDs, err = e.queries.IncrementLinkingPanelRevisions(ctx, e.panel.ID)
	return err
}

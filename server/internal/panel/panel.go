// Package panel holds the rules for panels, their tiles and tile PINs.
package panel

import (
	"context"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/media"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

// CleanupTimer names the timer that deletes expired PIN grants and tiles that can no longer be restored.
const CleanupTimer = "panel:cleanup"

const restoreWindow = 24 * time.Hour

// Service holds the panel rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Keyring   *secret.Keyring
	Access    *access.Service
	Publisher *stream.Publisher
	Media     *media.Service
}

// RegisterJobs adds the service's timers to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: CleanupTimer, Schedule: "@hourly", Run: s.deleteExpired})
}

func (s *Service) deleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(s.DB.DeleteExpiredPINGrants(ctx, now), s.DB.DeleteRemovedTiles(ctx, now.Add(-restoreWindow)))
}

func toAPIPanel(row database.Panel) api.Panel {
	return api.Panel{
		ID:         row.ID,
		OwnerID:    row.OwnerID,
		LocationID: row.LocationID,
		Name:       row.Name,
		Columns:    row.ColumnCount,
		TileSizePx: row.TileSizePx,
		SpacerPx:   row.SpacerPx,
		FontScale:  row.FontScale,
		ThemeID:    row.ThemeID,
		SortOrder:  row.SortOrder,
		Revision:   row.Revision,
		UpdatedAt:  row.UpdatedAt,
	}
}

// mapNoRows converts the error of a query that matched no row to a notFound error for resourceName.
func mapNoRows(err error, resourceName string) error {
	if database.IsNoRows(err) {
		return apperror.NotFound(resourceName)
	}
	return err
}

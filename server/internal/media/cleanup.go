package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
)

const (
	// CleanupTimer names the timer that deletes unused media sources, assets and files.
	CleanupTimer = "media:cleanup"
	// unusedRetention covers an upload whose form is still open, and the undo of a replaced source.
	unusedRetention = 24 * time.Hour
)

// RegisterJobs adds the service's timers to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: CleanupTimer, Schedule: "@hourly", Run: s.deleteUnused})
}

// deleteUnused counts a removed tile as a use of its source for as long as the tile can be restored.
func (s *Service) deleteUnused(ctx context.Context) error {
	now := s.Clock.Now()
	cutoff := now.Add(-unusedRetention)
	if err := s.DB.MarkUnusedMediaSources(ctx, now); err != nil {
		return fmt.Errorf("mark unused media sources: %w", err)
	}
	if err := s.DB.DeleteUnusedMediaSources(ctx, cutoff); err != nil {
		return fmt.Errorf("delete unused media sources: %w", err)
	}
	assetIDs, err := s.DB.ListUnusedMediaAssetIDs(ctx, cutoff)
	if err != nil {
		return fmt.Errorf("list unused media assets: %w", err)
	}
	var errs []error
	for _, assetID := range assetIDs {
		if err := s.deleteAsset(ctx, assetID); err != nil {
			errs = append(errs, fmt.Errorf("delete media asset %s: %w", assetID, err))
		}
	}
	return errors.Join(errs...)
}

// deleteAsset keeps the row if the store fails, so the next run retries. The foreign key stops it before
// the file is deleted if a source has started to use the asset.
func (s *Service) deleteAsset(ctx context.Context, assetID uuid.UUID) error {
	return s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		if err := queries.DeleteMediaAsset(ctx, assetID); err != nil {
			return err
		}
		return s.Store.Delete(ctx, assetID)
	})
}

package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

const urlKeyPurpose = "media URL"

// CreateSource stores a media source. Repeating a request with the same id returns the stored source.
func (s *Service) CreateSource(ctx context.Context, principal access.Principal, request api.MediaSourceCreate) (api.MediaSource, error) {
	if request.URL == nil && request.UploadedAssetID == nil {
		return api.MediaSource{}, apperror.InvalidField("url", "one of url and uploadedAssetId is required")
	}
	source := database.MediaSource{ID: api.ResolveID(request.ID), OwnerID: principal.UserID, Visibility: api.MediaVisibilityEveryone}
	err := s.applyUpdate(ctx, s.DB.Queries, &source, api.MediaSourceUpdate{
		URL: request.URL, ContentType: request.ContentType, UploadedAssetID: request.UploadedAssetID,
		RefreshSec: &request.RefreshSec, Fit: &request.Fit, Visibility: request.Visibility,
	})
	if err != nil {
		return api.MediaSource{}, err
	}
	stored, err := s.DB.CreateMediaSource(ctx, database.CreateMediaSourceParams{
		ID: source.ID, OwnerID: source.OwnerID, EncryptedURL: source.EncryptedURL, UploadedAssetID: source.UploadedAssetID,
		Format: source.Format, RefreshSec: source.RefreshSec, Fit: source.Fit, Visibility: source.Visibility,
	})
	if database.IsNoRows(err) {
		return api.MediaSource{}, apperror.IDConflict(source.ID)
	}
	if err != nil {
		return api.MediaSource{}, fmt.Errorf("create media source %s: %w", source.ID, err)
	}
	return s.toAPISource(stored, api.RoleOwner)
}

// UpdateSource changes a media source and sends a new snapshot to the panels that show it.
func (s *Service) UpdateSource(ctx context.Context, principal access.Principal, sourceID uuid.UUID, update api.MediaSourceUpdate) (api.MediaSource, error) {
	var source database.MediaSource
	var panelIDs []uuid.UUID
	err := s.DB.RunInOwnerTx(ctx, principal.UserID, func(queries *database.Queries) (err error) {
		source, err = queries.GetOwnedMediaSource(ctx, database.GetOwnedMediaSourceParams{ID: sourceID, OwnerID: principal.UserID})
		if database.IsNoRows(err) {
			return apperror.NotFound("media source")
		}
		if err != nil {
			return err
		}
		if err := s.applyUpdate(ctx, queries, &source, update); err != nil {
			return err
		}
		err = queries.UpdateMediaSource(ctx, database.UpdateMediaSourceParams{
			ID: sourceID, EncryptedURL: source.EncryptedURL, UploadedAssetID: source.UploadedAssetID,
			Format: source.Format, RefreshSec: source.RefreshSec, Fit: source.Fit, Visibility: source.Visibility,
		})
		if err != nil {
			return err
		}
		panelIDs, err = queries.IncrementMediaSourcePanelRevisions(ctx, sourceID)
		return err
	})
	if err != nil {
		return api.MediaSource{}, fmt.Errorf("update media source %s: %w", sourceID, err)
	}
	for _, panelID := range panelIDs {
		s.Publisher.PublishPanelChange(ctx, panelID)
	}
	return s.toAPISource(source, api.RoleOwner)
}

// ListPanelSources returns the sources of the tiles on panelID, as role may see them. It runs one query
// on queries, so a snapshot can read them inside its own transaction.
func (s *Service) ListPanelSources(ctx context.Context, queries *database.Queries, panelID uuid.UUID, role api.Role) ([]api.MediaSource, error) {
	rows, err := queries.ListPanelMediaSources(ctx, panelID)
	if err != nil {
		return nil, fmt.Errorf("list media sources of panel %s: %w", panelID, err)
	}
	sources := make([]api.MediaSource, len(rows))
	for index, row := range rows {
		if sources[index], err = s.toAPISource(row, role); err != nil {
			return nil, err
		}
	}
	return sources, nil
}

func (s *Service) toAPISource(row database.MediaSource, role api.Role) (api.MediaSource, error) {
	source := api.MediaSource{
		ID: row.ID, OwnerID: row.OwnerID, Format: row.Format,
		RefreshSec: row.RefreshSec, Fit: row.Fit, Visibility: row.Visibility,
	}
	if !isVisibleTo(row.Visibility, role) {
		return source, nil
	}
	source.UploadedAssetID = row.UploadedAssetID
	if row.EncryptedURL != nil {
		url, err := s.Keyring.Decrypt(urlKeyPurpose, row.EncryptedURL)
		if err != nil {
			return api.MediaSource{}, fmt.Errorf("read media source %s: %w", row.ID, err)
		}
		source.URL = new(string(url))
	}
	return source, nil
}

// isVisibleTo reports whether role receives the URL or the asset of a source with visibility.
func isVisibleTo(visibility api.MediaVisibility, role api.Role) bool {
	return role == api.RoleOwner ||
		visibility == api.MediaVisibilityEveryone ||
		(visibility == api.MediaVisibilityMembers && role == api.RoleMember)
}

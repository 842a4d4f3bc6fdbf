package media

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

const minRefreshSec = 5

// applyUpdate validates update and copies its fields to source.
func (s *Service) applyUpdate(ctx context.Context, queries *database.Queries, source *database.MediaSource, update api.MediaSourceUpdate) error {
	var err error
	switch {
	case update.URL != nil && update.UploadedAssetID != nil:
		err = apperror.InvalidField("url", "cannot be combined with uploadedAssetId")
	case update.URL != nil:
		err = s.setURL(source, *update.URL, *cmp.Or(update.ContentType, new("")))
	case update.ContentType != nil:
		err = apperror.InvalidField("contentType", "requires url")
	case update.UploadedAssetID != nil:
		err = setAsset(ctx, queries, source, *update.UploadedAssetID)
	}
	if err != nil {
		return err
	}
	source.Fit = *cmp.Or(update.Fit, &source.Fit)
	source.Visibility = *cmp.Or(update.Visibility, &source.Visibility)
	source.RefreshSec = *cmp.Or(update.RefreshSec, &source.RefreshSec)
	if source.RefreshSec != 0 && source.RefreshSec < minRefreshSec {
		return apperror.InvalidField("refreshSec", "must be 0 or at least %d", minRefreshSec)
	}
	return nil
}

// setURL restricts a URL that may hold a secret to the owner: the visibility chosen for the previous URL
// does not apply to a new secret. It never widens the visibility.
func (s *Service) setURL(source *database.MediaSource, input, contentType string) error {
	url, err := parseSourceURL(input)
	if err != nil {
		return err
	}
	if source.Format, err = resolveFormat(contentType, url.extension); err != nil {
		return err
	}
	source.EncryptedURL, source.UploadedAssetID = s.Keyring.Encrypt(urlKeyPurpose, []byte(url.text)), nil
	if url.mayHoldSecret {
		source.Visibility = api.MediaVisibilityOwner
	}
	return nil
}

func setAsset(ctx context.Context, queries *database.Queries, source *database.MediaSource, assetID uuid.UUID) error {
	asset, err := queries.GetOwnedMediaAsset(ctx, database.GetOwnedMediaAssetParams{ID: assetID, OwnerID: source.OwnerID})
	if database.IsNoRows(err) {
		return apperror.NotFound("media asset")
	}
	if err != nil {
		return fmt.Errorf("get media asset %s: %w", assetID, err)
	}
	source.EncryptedURL, source.UploadedAssetID, source.Format = nil, &asset.ID, asset.Format
	return nil
}

package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"slices"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/ratelimit"
)

const (
	// MaxUploadBytes is the size limit of one uploaded file.
	MaxUploadBytes = 20 << 20
	// MaxAccountBytes is the limit on the stored size of one account's assets.
	MaxAccountBytes = 500 << 20
)

var uploadRule = ratelimit.Rule{Name: "uploads per user", Limit: 120, Window: time.Hour}

// NewUploadSizeError reports a file larger than MaxUploadBytes.
func NewUploadSizeError() error {
	return apperror.LimitExceeded(api.ErrorCodeImageTooLarge, MaxUploadBytes, "bytes per upload")
}

// UploadAsset transcodes file, whose size is byteCount, and stores the result for the principal.
func (s *Service) UploadAsset(ctx context.Context, principal access.Principal, file io.ReaderAt, byteCount int64) (api.MediaAsset, error) {
	if byteCount > MaxUploadBytes {
		return api.MediaAsset{}, NewUploadSizeError()
	}
	if err := s.Limiter.CountHit(ctx, uploadRule, principal.UserID.String()); err != nil {
		return api.MediaAsset{}, err
	}
	output, err := s.Transcoder.transcode(ctx, file)
	if err != nil {
		return api.MediaAsset{}, err
	}
	asset := api.MediaAsset{
		ID: uuid.New(), Format: output.format, Width: output.size.X, Height: output.size.Y, ByteCount: len(output.content),
	}
	// The row comes first, so the cleanup job finds the file even if this process stops while writing it.
	if err := s.reserveQuota(ctx, principal.UserID, asset); err != nil {
		return api.MediaAsset{}, fmt.Errorf("create media asset %s: %w", asset.ID, err)
	}
	if err := s.Store.Put(ctx, asset.ID, output.content); err != nil {
		return api.MediaAsset{}, fmt.Errorf("store media asset %s: %w", asset.ID, err)
	}
	return asset, nil
}

func (s *Service) reserveQuota(ctx context.Context, ownerID uuid.UUID, asset api.MediaAsset) error {
	return s.DB.RunInOwnerTx(ctx, ownerID, func(queries *database.Queries) error {
		usedBytes, err := queries.SumMediaAssetBytes(ctx, ownerID)
		if err != nil {
			return err
		}
		if usedBytes+int64(asset.ByteCount) > MaxAccountBytes {
			return apperror.LimitExceeded(api.ErrorCodeStorageLimit, MaxAccountBytes, "bytes of uploads per account")
		}
		return queries.CreateMediaAsset(ctx, database.CreateMediaAssetParams{
			ID: asset.ID, OwnerID: ownerID, Format: asset.Format,
			Width: asset.Width, Height: asset.Height, ByteCount: asset.ByteCount, CreatedAt: s.Clock.Now(),
		})
	})
}

// OpenAsset returns the file of an asset that the principal owns or can see on a panel. The caller closes it.
func (s *Service) OpenAsset(ctx context.Context, principal access.Principal, assetID uuid.UUID) (io.ReadSeekCloser, error) {
	canSee, err := s.canSeeAsset(ctx, principal, assetID)
	if err != nil {
		return nil, fmt.Errorf("check access to media asset %s: %w", assetID, err)
	}
	if !canSee {
		return nil, apperror.NotFound("media asset")
	}
	file, err := s.Store.Open(ctx, assetID)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NotFound("media asset")
	}
	if err != nil {
		return nil, fmt.Errorf("open media asset %s: %w", assetID, err)
	}
	return file, nil
}

func (s *Service) canSeeAsset(ctx context.Context, principal access.Principal, assetID uuid.UUID) (bool, error) {
	if !principal.IsPaired {
		_, err := s.DB.GetOwnedMediaAsset(ctx, database.GetOwnedMediaAssetParams{ID: assetID, OwnerID: principal.UserID})
		if !database.IsNoRows(err) {
			return err == nil, err
		}
	}
	grants, err := s.DB.ListMediaAssetGrants(ctx, database.ListMediaAssetGrantsParams{
		AssetID: assetID, SessionID: principal.SessionID, Now: s.Clock.Now(),
	})
	return slices.ContainsFunc(grants, func(grant database.ListMediaAssetGrantsRow) bool {
		return isVisibleTo(grant.Visibility, grant.Role)
	}), err
}

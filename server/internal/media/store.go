package media

import (
	"context"
	"io"

	"github.com/google/uuid"

	"tilelight/server/internal/config"
)

// Store holds the files of uploaded assets.
type Store interface {
	// Put stores content under assetID.
	Put(ctx context.Context, assetID uuid.UUID, content []byte) error
	// Open returns the file of assetID, or an error that wraps fs.ErrNotExist. The caller closes it.
	Open(ctx context.Context, assetID uuid.UUID) (io.ReadSeekCloser, error)
	// Delete removes the file of assetID. A missing file is not an error.
	Delete(ctx context.Context, assetID uuid.UUID) error
}

// NewStore returns the object store if settings name a bucket, otherwise the disk store.
func NewStore(settings config.Media) (Store, error) {
	if settings.S3.Bucket != "" {
		return newObjectStore(settings.S3)
	}
	return newDiskStore(settings.Directory)
}

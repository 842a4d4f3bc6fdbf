package media

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

type diskStore struct {
	directory string
}

func newDiskStore(directory string) (Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return diskStore{directory: directory}, nil
}

// Put needs no atomic rename: no client knows assetID until the file is complete.
func (s diskStore) Put(_ context.Context, assetID uuid.UUID, content []byte) error {
	return os.WriteFile(s.getPath(assetID), content, 0o600)
}

func (s diskStore) Open(_ context.Context, assetID uuid.UUID) (io.ReadSeekCloser, error) {
	return os.Open(s.getPath(assetID))
}

func (s diskStore) Delete(_ context.Context, assetID uuid.UUID) error {
	return os.RemoveAll(s.getPath(assetID))
}

func (s diskStore) getPath(assetID uuid.UUID) string {
	return filepath.Join(s.directory, assetID.String())
}

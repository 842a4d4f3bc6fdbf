package media

import (
	"io"
	"io/fs"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
	"tilelight/server/internal/media/mediatest"
)

const storedContent = "0123456789"

// runOnEachStore calls run with each kind of store, which holds storedContent under assetID.
func runOnEachStore(t *testing.T, run func(t *testing.T, store Store, assetID uuid.UUID)) {
	for name, settings := range mediatest.CreateStoreSettings(t) {
		t.Run(name, func(t *testing.T) {
			store, err := NewStore(settings)
			require.NoError(t, err)
			assetID := uuid.New()
			require.NoError(t, store.Put(t.Context(), assetID, []byte(storedContent)))
			run(t, store, assetID)
		})
	}
}

func TestStoreReturnsTheContentFromAnyOffset(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store Store, assetID uuid.UUID) {
		file, err := store.Open(t.Context(), assetID)
		require.NoError(t, err)
		defer file.Close()

		for _, offset := range []int64{6, 0} {
			_, err := file.Seek(offset, io.SeekStart)
			require.NoError(t, err)
			content, err := io.ReadAll(file)
			require.NoError(t, err)
			assert.Equal(t, storedContent[offset:], string(content))
		}
	})
}

func TestStoreReportsADeletedFileAsMissing(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store Store, assetID uuid.UUID) {
		require.NoError(t, store.Delete(t.Context(), assetID))

		_, err := store.Open(t.Context(), assetID)

		assert.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestStoreDeletesAMissingFileWithoutError(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store Store, _ uuid.UUID) {
		assert.NoError(t, store.Delete(t.Context(), uuid.New()))
	})
}

func TestBucketWithoutAnEndpointNamesTheSetting(t *testing.T) {
	_, err := NewStore(config.Media{S3: config.S3{Bucket: "media"}})

	assert.ErrorContains(t, err, "S3_ENDPOINT")
}

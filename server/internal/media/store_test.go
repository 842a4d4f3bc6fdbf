package media

import (
	"io"
	"io/fs"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
)

const storedContent = "0123456789"

func startFakeS3(t *testing.T) config.S3 {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return config.S3{
		Bucket: "media", Endpoint: server.Listener.Addr().String(), Region: "us-east-1",
		AccessKeyID: "test", SecretAccessKey: "test",
	}
}

// runOnEachStore calls run with each kind of store, which holds storedContent under assetID.
func runOnEachStore(t *testing.T, run func(t *testing.T, store Store, assetID uuid.UUID)) {
	for name, settings := range map[string]config.Media{
		"disk":   {Directory: t.TempDir() + "/media"},
		"object": {S3: startFakeS3(t)},
	} {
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

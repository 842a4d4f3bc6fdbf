package mediatest

import (
	"net/http/httptest"
	"path/filepath"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
)

// CreateStoreSettings returns the settings of an empty store of each kind, by name.
func CreateStoreSettings(t testing.TB) map[string]config.Media {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return map[string]config.Media{
		"disk": {Directory: filepath.Join(t.TempDir(), "media")},
		"object": {S3: config.S3{
			Bucket: "media", Endpoint: server.Listener.Addr().String(), Region: "us-east-1",
			AccessKeyID: "test", SecretAccessKey: "test",
		}},
	}
}

package apitest

import (
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/app"
	"tilelight/server/internal/testserver"
)

func fetchWebPath(t *testing.T, path, acceptEncoding string) *httptest.ResponseRecorder {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"private.txt":           {Data: []byte("private")},
		"web/index.html":        {Data: []byte("index")},
		"web/_expo/entry.js":    {Data: []byte("script")},
		"web/_expo/entry.js.br": {Data: []byte("brotli script")},
	}))
	server := testserver.New(t, func(dependencies *app.Dependencies) { dependencies.Config.WebDirectory = directory + "/web" })

	request := httptest.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", acceptEncoding)
	response := httptest.NewRecorder()
	server.App.Handler.ServeHTTP(response, request)
	return response
}

func TestDeepLinkGetsTheIndexPageUncached(t *testing.T) {
	t.Parallel()
	response := fetchWebPath(t, "/panels/42/edit", "")

	assert.Equal(t, "index", response.Body.String())
	assert.Equal(t, "no-cache", response.Header().Get("Cache-Control"))
}

func TestPageAllowsOnlyItsOwnScripts(t *testing.T) {
	t.Parallel()
	assert.Contains(t, fetchWebPath(t, "/", "").Header().Get("Content-Security-Policy"), "script-src 'self';")
}

func TestHashedAssetIsImmutable(t *testing.T) {
	t.Parallel()
	response := fetchWebPath(t, "/_expo/entry.js", "")

	assert.Equal(t, "script", response.Body.String())
	assert.Contains(t, response.Header().Get("Cache-Control"), "immutable")
}

func TestAssetIsServedPrecompressed(t *testing.T) {
	t.Parallel()
	response := fetchWebPath(t, "/_expo/entry.js", "gzip, br")

	assert.Equal(t, "brotli script", response.Body.String())
	assert.Equal(t, "br", response.Header().Get("Content-Encoding"))
	assert.Contains(t, response.Header().Get("Content-Type"), "javascript")
}

func TestPathsOutsideTheWebAppAre404(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/_expo/missing.js", "/api/v1/missing", "/../private.txt"} {
		assert.Equal(t, http.StatusNotFound, fetchWebPath(t, path, "").Code, path)
	}
}

func TestReadinessFailsWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	assert.HTTPStatusCode(t, server.App.Handler.ServeHTTP, http.MethodGet, "/readyz", nil, http.StatusOK)

	server.DB.Pool.Close()

	assert.HTTPStatusCode(t, server.App.Handler.ServeHTTP, http.MethodGet, "/readyz", nil, http.StatusServiceUnavailable)
}

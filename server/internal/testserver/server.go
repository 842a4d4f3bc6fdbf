// Package testserver runs the whole server for API tests: real PostgreSQL, with a fake clock, hub and mailer.
package testserver

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/app"
	"tilelight/server/internal/config"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub/hubtest"
	"tilelight/server/internal/media"
)

// AppURL is the configured origin of both the API and the web app.
const AppURL = "https://tilelight.test"

// PoolSize is the number of PostgreSQL connections of an instance.
const PoolSize = 4

// StartTime is the fake clock's initial time.
var StartTime = time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)

// Server is one running instance.
type Server struct {
	URL     string
	App     *app.App
	DB      *database.DB
	Clock   *clockwork.FakeClock
	Redis   *miniredis.Miniredis
	Mailbox *Mailbox
	Hub     *hubtest.Hub

	t              testing.TB
	dependencies   app.Dependencies
	transport      http.RoundTripper
	httpServer     *httptest.Server
	databaseDialer *dialer
}

// Option changes an instance's dependencies before it connects and is wired.
type Option func(dependencies *app.Dependencies)

func init() {
	slog.SetLogLoggerLevel(slog.LevelError)
	// pgx returns times in the local zone, and testify compares zones as well as instants.
	time.Local = time.UTC
}

// New starts an instance with its own database and Redis. It stops when the test ends.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{
		t:       t,
		Clock:   clockwork.NewFakeClockAt(StartTime),
		Redis:   miniredis.RunT(t),
		Mailbox: &Mailbox{},
	}
	server.Hub = hubtest.NewHub(server.Clock)
	mediaStore, err := media.NewStore(config.Media{Directory: t.TempDir()})
	require.NoError(t, err)
	server.dependencies = app.Dependencies{
		Config: config.Config{
			PublicURL:          AppURL,
			AppURL:             AppURL,
			DatabaseURL:        CreateDatabase(t),
			RedisURL:           "redis://" + server.Redis.Addr(),
			SecretKey:          "0123456789abcdef0123456789abcdef",
			MailLimitPerClient: 1000,
		},
		Clock:      server.Clock,
		Mailer:     server.Mailbox,
		Hub:        server.Hub,
		MediaStore: mediaStore,
	}
	for _, option := range options {
		option(&server.dependencies)
	}
	server.startInstance()
	return server
}

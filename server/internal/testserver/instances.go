package testserver

import (
	"context"
	"net"
	"net/http/httptest"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/app"
	"tilelight/server/internal/database"
)

// AddInstance starts another instance on the same database, Redis and fakes, with its own connections.
func (s *Server) AddInstance() *Server {
	s.t.Helper()
	instance := *s
	instance.startInstance()
	return &instance
}

// RunInstance starts another instance as production does, with its own listener, workers and timers.
// stop has the effect of SIGTERM, and returns when the instance has stopped.
func (s *Server) RunInstance() (instance *Server, stop func() error) {
	s.t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	address := listener.Addr().String()
	instance = new(*s)
	instance.URL, instance.dependencies.Config.ListenAddress = "http://"+address, address
	instance.wireInstance()
	require.NoError(s.t, listener.Close())

	ctx, cancel := context.WithCancel(s.t.Context())
	result := make(chan error)
	go func() { result <- instance.App.Run(ctx) }()
	stop = sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	s.t.Cleanup(func() { require.NoError(s.t, stop()) })
	s.WaitUntil(func() bool {
		connection, err := net.Dial("tcp", address)
		return err == nil && connection.Close() == nil
	})
	return instance, stop
}

// Kill closes the instance's client and PostgreSQL sockets without finishing any request.
func (s *Server) Kill() {
	s.SetDatabaseReachable(false)
	require.NoError(s.t, s.httpServer.Config.Close())
}

// SetDatabaseReachable breaks or restores the network between this instance and PostgreSQL.
func (s *Server) SetDatabaseReachable(isReachable bool) {
	s.databaseDialer.setEnabled(isReachable)
	s.DB.Pool.Reset()
}

// WaitUntil polls isMet, and fails the test if it stays false.
func (s *Server) WaitUntil(isMet func() bool) {
	s.t.Helper()
	require.Eventually(s.t, isMet, eventTimeout, 5*time.Millisecond)
}

func (s *Server) startInstance() {
	s.t.Helper()
	s.wireInstance()
	s.httpServer = httptest.NewServer(s.App.Handler)
	s.t.Cleanup(s.httpServer.Close)
	s.URL, s.transport = s.httpServer.URL, s.httpServer.Client().Transport

	brokerResult := make(chan error)
	go func() { brokerResult <- s.App.Services.Streams.Run(s.t.Context()) }()
	s.t.Cleanup(func() { require.NoError(s.t, <-brokerResult) })
}

func (s *Server) wireInstance() {
	s.t.Helper()
	poolConfig, err := pgxpool.ParseConfig(s.dependencies.Config.DatabaseURL)
	require.NoError(s.t, err)
	poolConfig.AfterConnect = database.ConfigureConnection
	s.databaseDialer = &dialer{}
	poolConfig.ConnConfig.DialFunc = s.databaseDialer.dial
	// The default grows with the CPU count, and so does the number of parallel tests.
	poolConfig.MaxConns = PoolSize
	pool, err := pgxpool.NewWithConfig(s.t.Context(), poolConfig)
	require.NoError(s.t, err)
	s.DB = database.NewDB(pool)
	s.dependencies.DB = s.DB
	s.dependencies.Redis, err = app.NewRedisClient(s.dependencies.Config.RedisURL)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { s.dependencies.Close() })

	s.App, err = app.New(s.dependencies)
	require.NoError(s.t, err)
}

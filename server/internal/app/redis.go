package app

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// redisLogger adapts the logger of go-redis to slog.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, args...))
}

func init() {
	redis.SetLogger(redisLogger{})
}

// NewRedisClient returns a client for redisURL that honors context deadlines. It connects on first use.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	// While Redis is down, each write would otherwise wait through several dial backoffs.
	options.DialerRetries = 1
	return redis.NewClient(options), nil
}

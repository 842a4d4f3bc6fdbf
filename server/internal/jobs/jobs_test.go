package jobs_test

import (
	"context"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/jobs"
)

func TestRunProcessesAQueuedTask(t *testing.T) {
	runner := jobs.NewRunner(redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()}))
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	var actualPayload string
	jobs.AddHandler(runner, "test:record", func(_ context.Context, payload string) error {
		actualPayload = payload
		cancel()
		return nil
	})
	require.NoError(t, runner.Enqueue(ctx, "test:record", "payload"))

	require.NoError(t, runner.Run(ctx))

	assert.Equal(t, "payload", actualPayload)
}

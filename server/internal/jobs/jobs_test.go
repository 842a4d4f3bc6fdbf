package jobs_test

import (
	"context"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/jobs"
)

func newRunner(t *testing.T) (*jobs.Runner, context.Context, context.CancelFunc) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	return jobs.NewRunner(redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})), ctx, cancel
}

func TestRunProcessesAQueuedTask(t *testing.T) {
	runner, ctx, cancel := newRunner(t)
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

func TestTaskRunsBeforeABacklogOfBulkTasks(t *testing.T) {
	runner, ctx, cancel := newRunner(t)
	jobs.AddHandler(runner, "test:bulk", func(context.Context, int) error {
		<-ctx.Done()
		return nil
	})
	jobs.AddHandler(runner, "test:cancel", func(context.Context, int) error {
		cancel()
		return nil
	})
	for index := range 20 {
		require.NoError(t, runner.Enqueue(ctx, "test:bulk", index, asynq.Queue(jobs.BulkQueue)))
	}
	require.NoError(t, runner.Enqueue(ctx, "test:cancel", 0))

	require.NoError(t, runner.Run(ctx))

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}

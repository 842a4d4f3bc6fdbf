// Package jobs runs queued tasks with asynq and timers with cron.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
)

// The queues. A task in BulkQueue runs only while DefaultQueue is empty, so that a backlog of periodic
// work delays nothing that a user waits for.
const (
	DefaultQueue = "default"
	BulkQueue    = "bulk"
)

const (
	workerCount    = 10
	enqueueTimeout = 5 * time.Second
	timerTimeout   = 10 * time.Minute
)

// Timer is periodic work. Every instance runs every timer, so Run must be safe to call concurrently
// and repeatedly: it deletes by time, claims rows in SQL, or enqueues tasks under a unique id.
type Timer struct {
	Name string
	// Schedule is a cron expression, such as "@hourly" or "*/5 * * * *".
	Schedule string
	Run      func(ctx context.Context) error
}

// Runner holds the task handlers and timers of one instance.
type Runner struct {
	redis  *redis.Client
	client *asynq.Client
	mux    *asynq.ServeMux
	timers map[string]Timer
}

// NewRunner returns a Runner whose queue is stored in redisClient.
func NewRunner(redisClient *redis.Client) *Runner {
	return &Runner{
		redis:  redisClient,
		client: asynq.NewClientFromRedisClient(redisClient),
		mux:    asynq.NewServeMux(),
		timers: map[string]Timer{},
	}
}

// AddHandler registers handle for tasks of taskType. asynq retries a task whose handler returns an error.
func AddHandler[Payload any](r *Runner, taskType string, handle func(context.Context, Payload) error) {
	r.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode %s payload: %w: %w", taskType, err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}

// AddTimer registers timer.
func (r *Runner) AddTimer(timer Timer) {
	r.timers[timer.Name] = timer
}

// Enqueue queues a task with payload as JSON. A task that asynq.TaskID or asynq.Unique identifies as
// already queued is not an error.
func (r *Runner) Enqueue(ctx context.Context, taskType string, payload any, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode %s payload: %w", taskType, err)
	}
	// The task follows a committed write, so queue it even if the caller has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	_, err = r.client.EnqueueContext(ctx, asynq.NewTask(taskType, encoded), options...)
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("enqueue %s: %w", taskType, err)
	}
	return nil
}

// ProcessTask runs the handler of task. It implements asynq.Handler.
func (r *Runner) ProcessTask(ctx context.Context, task *asynq.Task) error {
	return r.mux.ProcessTask(ctx, task)
}

// RunTimer runs the timer called name once.
func (r *Runner) RunTimer(ctx context.Context, name string) error {
	timer, ok := r.timers[name]
	if !ok {
		return fmt.Errorf("no timer is named %q", name)
	}
	ctx, cancel := context.WithTimeout(ctx, timerTimeout)
	defer cancel()
	return timer.Run(ctx)
}

// Run processes tasks and timers until ctx is canceled, then waits for those in progress.
func (r *Runner) Run(ctx context.Context) error {
	scheduler := cron.New(cron.WithChain(cron.Recover(cron.DefaultLogger), cron.SkipIfStillRunning(cron.DiscardLogger)))
	for name, timer := range r.timers {
		_, err := scheduler.AddFunc(timer.Schedule, func() {
			if err := r.RunTimer(ctx, name); err != nil && ctx.Err() == nil {
				slog.Error("timer failed", "timer", name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule timer %s: %w", name, err)
		}
	}

	workers := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{DefaultQueue: 2, BulkQueue: 1},
		StrictPriority:           true,
		DelayedTaskCheckInterval: time.Second,
		Logger:                   asynqLogger{},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Warn("task failed", "task", task.Type(), "error", err)
		}),
	})
	if err := workers.Start(r); err != nil {
		return fmt.Errorf("start task workers: %w", err)
	}
	scheduler.Start()

	<-ctx.Done()
	<-scheduler.Stop().Done()
	workers.Shutdown()
	return nil
}

package testserver

import (
	"errors"
	"slices"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
)

const (
	maxTaskCount  = 1000
	maxTaskRounds = 10
)

// RunTimer runs the timer called name once. No timer runs by itself in tests.
func (s *Server) RunTimer(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunTimer(s.t.Context(), name))
}

// RunTasks runs each queued or delayed task once, including those that they enqueue, and returns their
// errors. A failed task stays queued for the next call. No worker runs by itself in tests.
func (s *Server) RunTasks() error {
	s.t.Helper()
	inspector := asynq.NewInspectorFromRedisClient(s.dependencies.Redis)
	errorsByTaskID := map[string]error{}
	var joinedErr error
	for range maxTaskRounds {
		for _, task := range s.ListTasks() {
			if errorsByTaskID[task.ID] != nil {
				continue
			}
			err := s.App.Jobs.ProcessTask(s.t.Context(), asynq.NewTask(task.Type, task.Payload))
			if err == nil || task.MaxRetry == 0 || errors.Is(err, asynq.SkipRetry) {
				require.NoError(s.t, inspector.DeleteTask(task.Queue, task.ID))
			}
			errorsByTaskID[task.ID] = err
			joinedErr = errors.Join(joinedErr, err)
		}
	}
	return joinedErr
}

// ListTasks returns the queued and the delayed tasks of every queue.
func (s *Server) ListTasks() []*asynq.TaskInfo {
	s.t.Helper()
	inspector := asynq.NewInspectorFromRedisClient(s.dependencies.Redis)
	queueNames, err := inspector.Queues()
	require.NoError(s.t, err)
	var tasks []*asynq.TaskInfo
	for _, queueName := range queueNames {
		pending, pendingErr := inspector.ListPendingTasks(queueName, asynq.PageSize(maxTaskCount))
		scheduled, scheduledErr := inspector.ListScheduledTasks(queueName, asynq.PageSize(maxTaskCount))
		require.NoError(s.t, errors.Join(pendingErr, scheduledErr))
		tasks = slices.Concat(tasks, pending, scheduled)
	}
	return tasks
}

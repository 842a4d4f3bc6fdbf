package testserver

import (
	"errors"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"
)

const (
	queueName     = "default"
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
				require.NoError(s.t, inspector.DeleteTask(queueName, task.ID))
			}
			errorsByTaskID[task.ID] = err
			joinedErr = errors.Join(joinedErr, err)
		}
	}
	return joinedErr
}

// ListTasks returns the queued tasks, followed by the delayed ones.
func (s *Server) ListTasks() []*asynq.TaskInfo {
	s.t.Helper()
	inspector := asynq.NewInspectorFromRedisClient(s.dependencies.Redis)
	pending, err := inspector.ListPendingTasks(queueName, asynq.PageSize(maxTaskCount))
	if errors.Is(err, asynq.ErrQueueNotFound) {
		return nil
	}
	require.NoError(s.t, err)
	scheduled, err := inspector.ListScheduledTasks(queueName, asynq.PageSize(maxTaskCount))
	require.NoError(s.t, err)
	return append(pending, scheduled...)
}

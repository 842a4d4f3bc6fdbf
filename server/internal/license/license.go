// Package license turns store receipts into paid time, and follows that time to its end or refund.
package license

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/stream"
)

const (
	// TermDayCount is the length of one purchased license.
	TermDayCount = 365

	day = 24 * time.Hour
)

// The names of the service's timers.
const (
	PendingTimer     = "license:pending"
	ConsumptionTimer = "license:consumption"
	RecheckTimer     = "license:recheck"
	ReminderTimer    = "license:reminder"
)

// Service holds the license rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Limiter   *ratelimit.Limiter
	Mailer    mail.Sender
	Publisher *stream.Publisher
	Jobs      *jobs.Runner
	Verifiers Verifiers
	AppURL    string
	// EnqueueSync queues a read of the location's device states from the hub.
	EnqueueSync func(ctx context.Context, locationID uuid.UUID) error
}

// RegisterJobs adds the service's task handler and timers to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	jobs.AddHandler(runner, consumeTask, s.consumePurchase)
	runner.AddTimer(jobs.Timer{Name: PendingTimer, Schedule: "* * * * *", Run: s.retryPendingReceipts})
	runner.AddTimer(jobs.Timer{Name: ConsumptionTimer, Schedule: "@hourly", Run: s.enqueueUnconsumed})
	runner.AddTimer(jobs.Timer{Name: RecheckTimer, Schedule: "*/10 * * * *", Run: s.recheckLicenses})
	runner.AddTimer(jobs.Timer{Name: ReminderTimer, Schedule: "*/10 * * * *", Run: s.sendReminders})
}

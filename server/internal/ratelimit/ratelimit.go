// Package ratelimit counts requests in fixed windows stored in PostgreSQL, shared by all instances.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

// Rule allows Limit hits per subject in each Window.
type Rule struct {
	// Name identifies the counter and appears in the error, for example "codes per address".
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	DB    *database.DB
	Clock clockwork.Clock
}

// CountHit records one hit for subject. It returns a rateLimited error once rule.Limit is exceeded.
func (l *Limiter) CountHit(ctx context.Context, rule Rule, subject string) error {
	now := l.Clock.Now()
	counter, err := l.DB.CountRateLimitHit(ctx, database.CountRateLimitHitParams{
		Key:          rule.Name + ":" + subject,
		Now:          now,
		WindowEndsAt: now.Add(rule.Window),
	})
	if err != nil {
		return fmt.Errorf("count hit for %q: %w", rule.Name, err)
	}
	if counter.HitCount > rule.Limit {
		unitName := fmt.Sprintf("%s in %s", rule.Name, rule.Window)
		return apperror.LimitExceeded(api.ErrorCodeRateLimited, rule.Limit, unitName).WithRetryAt(counter.WindowEndsAt)
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.DeleteExpiredRateLimits(ctx, l.Clock.Now())
}

// Package account signs users in by email code and manages their sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

// ExpiryTimer names the timer that deletes expired codes, sessions and rate limit counters.
const ExpiryTimer = "account:expiry"

// Service holds the account rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Keyring   *secret.Keyring
	Limiter   *ratelimit.Limiter
	Mailer    mail.Sender
	Publisher *stream.Publisher
	// MailLimitPerClient is the number of sign-in codes that one IP address can request in an hour.
	MailLimitPerClient int
	// DeleteLocations removes a user's locations and releases their hub authorizations.
	DeleteLocations func(ctx context.Context, ownerID uuid.UUID) error
}

// RegisterJobs adds the service's timers to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: ExpiryTimer, Schedule: "*/10 * * * *", Run: s.deleteExpired})
}

// GetUser returns the principal's user.
func (s *Service) GetUser(ctx context.Context, principal access.Principal) (api.User, error) {
	user, err := s.DB.GetUser(ctx, principal.UserID)
	if err != nil {
		return api.User{}, fmt.Errorf("get user %s: %w", principal.UserID, err)
	}
	return toAPIUser(user), nil
}

// UpdateUser changes the principal's display name.
func (s *Service) UpdateUser(ctx context.Context, principal access.Principal, update api.UserUpdate) (api.User, error) {
	user, err := s.DB.UpdateDisplayName(ctx, database.UpdateDisplayNameParams{
		ID: principal.UserID, DisplayName: strings.TrimSpace(update.DisplayName),
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update user %s: %w", principal.UserID, err)
	}
	return toAPIUser(user), nil
}

// DeleteUser deletes the principal's account and all its data. It needs a recent sign-in, because a
// kiosk can be signed in as the owner.
func (s *Service) DeleteUser(ctx context.Context, principal access.Principal) error {
	if err := principal.RequireRecentSignIn(s.Clock.Now()); err != nil {
		return err
	}
	if err := s.DeleteLocations(ctx, principal.UserID); err != nil {
		return fmt.Errorf("delete locations of user %s: %w", principal.UserID, err)
	}
	err := s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		email, err := queries.DeleteUser(ctx, principal.UserID)
		if err != nil {
			return err
		}
		// A pending invitation holds the address and no user_id, so it does not cascade.
		return queries.DeleteSharesByInvitee(ctx, email)
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", principal.UserID, err)
	}
	s.Publisher.PublishAccessChange(ctx, principal.UserID)
	return nil
}

func (s *Service) deleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.DB.DeleteExpiredEmailCodes(ctx, now),
		s.DB.DeleteExpiredSessions(ctx, now),
		s.Limiter.DeleteExpired(ctx),
	)
}

func toAPIUser(user database.User) api.User {
	return api.User{ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, CreatedAt: user.CreatedAt}
}

package access

import (
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

const recentSignInWindow = 10 * time.Minute

// Principal is an authenticated session.
type Principal struct {
	UserID     uuid.UUID
	SessionID  uuid.UUID
	DeviceName string
	// IsPaired marks a kiosk's session, which opens only the panels chosen at pairing.
	IsPaired bool
	// VerifiedAt is when the user last redeemed an email code on this session.
	VerifiedAt *time.Time
}

// HasRecentSignIn reports whether the session redeemed an email code within recentSignInWindow before now.
func (p Principal) HasRecentSignIn(now time.Time) bool {
	return p.VerifiedAt != nil && now.Sub(*p.VerifiedAt) < recentSignInWindow
}

// RequireRecentSignIn returns a recentSignInRequired error unless HasRecentSignIn is true.
func (p Principal) RequireRecentSignIn(now time.Time) error {
	if !p.HasRecentSignIn(now) {
		return apperror.New(api.ErrorCodeRecentSignInRequired, "this operation needs a sign-in within the last %s", recentSignInWindow)
	}
	return nil
}

package panel

import (
	"context"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

const (
	pinGrantLifetime       = 30 * time.Second
	pinLockoutDuration     = 60 * time.Second
	maxFailedAttempts      = 5
	maxDailyFailedAttempts = 25
)

// CreatePINGrant checks pin, and allows the session's commands through tileID for pinGrantLifetime.
func (s *Service) CreatePINGrant(ctx context.Context, principal access.Principal, tileID uuid.UUID, pin string) (api.PINGrant, error) {
	grant, err := s.Access.RequireTileViewer(ctx, principal, tileID)
	if err != nil {
		return api.PINGrant{}, err
	}
	if grant.Role == api.RoleViewer {
		return api.PINGrant{}, apperror.New(api.ErrorCodeDenied, "the viewer role cannot enter a PIN")
	}
	// A disconnect must not leave a correct PIN counted as a failure.
	ctx = context.WithoutCancel(ctx)
	tile, err := s.countAttempt(ctx, principal, tileID)
	if err != nil {
		return api.PINGrant{}, fmt.Errorf("count PIN attempt on tile %s: %w", tileID, err)
	}
	if bcrypt.CompareHashAndPassword([]byte(*tile.PINHash), s.computePINDigest(pin)) != nil {
		return api.PINGrant{}, s.rejectAttempt(ctx, tile)
	}
	return s.acceptAttempt(ctx, principal, tile)
}

// countAttempt records a failure before the PIN is compared, so that parallel guesses cannot exceed the
// limits and no lock is held during the comparison. It returns the updated tile.
func (s *Service) countAttempt(ctx context.Context, principal access.Principal, tileID uuid.UUID) (tile database.Tile, err error) {
	now := s.Clock.Now()
	err = s.DB.RunInTx(ctx, func(queries *database.Queries) (err error) {
		if tile, err = queries.LockTile(ctx, tileID); err != nil {
			return mapNoRows(err, "tile")
		}
		if !isProtected(tile) {
			return apperror.InvalidField("pin", "tile %s has no PIN", tileID)
		}
		if isLockedOut(tile, now) {
			return newLockoutError(tile)
		}
		counter, err := queries.CountRateLimitHit(ctx, database.CountRateLimitHitParams{
			Key: getDailyCounterKey(principal), Now: now, WindowEndsAt: now.Add(24 * time.Hour),
		})
		if err != nil {
			return err
		}
		if counter.HitCount > maxDailyFailedAttempts {
			return apperror.LimitExceeded(api.ErrorCodeRateLimited, maxDailyFailedAttempts, "failed PIN attempts per user in 24h").
				WithRetryAt(counter.WindowEndsAt)
		}
		tile.FailedAttemptCount, tile.PINLockedUntil = tile.FailedAttemptCount+1, nil
		if tile.FailedAttemptCount >= maxFailedAttempts {
			tile.FailedAttemptCount, tile.PINLockedUntil = 0, new(now.Add(pinLockoutDuration))
		}
		return queries.UpdatePINAttempts(ctx, database.UpdatePINAttemptsParams{
			ID: tileID, FailedAttemptCount: tile.FailedAttemptCount, PINLockedUntil: tile.PINLockedUntil,
		})
	})
	return tile, err
}

// rejectAttempt returns the error for a wrong PIN. It publishes a lockout to open panels.
func (s *Service) rejectAttempt(ctx context.Context, tile database.Tile) error {
	if tile.PINLockedUntil == nil {
		return apperror.New(api.ErrorCodeWrongPIN, "pin does not match").
			WithField("pin").WithRemainingAttempts(maxFailedAttempts - tile.FailedAttemptCount)
	}
	_, err := s.DB.IncrementPanelRevision(ctx, database.IncrementPanelRevisionParams{ID: tile.PanelID, Now: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("record lockout of tile %s: %w", tile.ID, mapNoRows(err, "tile"))
	}
	s.Publisher.PublishPanelChange(ctx, tile.PanelID)
	return newLockoutError(tile)
}

// acceptAttempt reverses countAttempt and stores the grant, provided that the tile still has the PIN of verified.
func (s *Service) acceptAttempt(ctx context.Context, principal access.Principal, verified database.Tile) (api.PINGrant, error) {
	expiresAt := s.Clock.Now().Add(pinGrantLifetime)
	err := s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		tile, err := queries.LockTile(ctx, verified.ID)
		if err != nil {
			return mapNoRows(err, "tile")
		}
		if !hasSamePIN(tile, verified) {
			return apperror.New(api.ErrorCodeWrongPIN, "the PIN of tile %s changed during the attempt", tile.ID).WithField("pin")
		}
		if err := queries.UpdatePINAttempts(ctx, database.UpdatePINAttemptsParams{ID: tile.ID}); err != nil {
			return err
		}
		if err := queries.RefundPINAttempt(ctx, getDailyCounterKey(principal)); err != nil {
			return err
		}
		return queries.UpsertPINGrant(ctx, database.UpsertPINGrantParams{TileID: tile.ID, SessionID: principal.SessionID, ExpiresAt: expiresAt})
	})
	if err != nil {
		return api.PINGrant{}, fmt.Errorf("store PIN grant for tile %s: %w", verified.ID, err)
	}
	return api.PINGrant{ExpiresAt: expiresAt}, nil
}

func (s *Service) hashPIN(pin string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword(s.computePINDigest(pin), bcrypt.DefaultCost)
	return string(hash), err
}

// computePINDigest keys pin with SECRET_KEY. There are so few PINs that a slow hash alone would not
// protect a leaked database.
func (s *Service) computePINDigest(pin string) []byte {
	return hex.AppendEncode(nil, s.Keyring.ComputeHMAC("tile PIN", pin))
}

func getDailyCounterKey(principal access.Principal) string {
	return "failed PIN attempts:" + principal.UserID.String()
}

func isLockedOut(tile database.Tile, now time.Time) bool {
	return tile.PINLockedUntil != nil && now.Before(*tile.PINLockedUntil)
}

func newLockoutError(tile database.Tile) error {
	return apperror.New(api.ErrorCodePINLocked, "tile %s is locked after %d failed attempts", tile.ID, maxFailedAttempts).
		WithRetryAt(*tile.PINLockedUntil).WithRemainingAttempts(0)
}

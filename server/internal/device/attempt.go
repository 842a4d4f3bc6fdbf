package device

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/ratelimit"
)

// sendTimeout is shorter than the app's request timeout of 20 s, so that no command reaches the hub
// after the app has reported its failure.
const sendTimeout = 12 * time.Second

// An attempt past this limit is not logged, which bounds the size of the log.
var commandLimit = ratelimit.Rule{Name: "commands per user", Limit: 120, Window: time.Minute}

// denialCodes are the errors that are logged as denied rather than failed.
var denialCodes = []api.ErrorCode{api.ErrorCodeDenied, api.ErrorCodeNotFound, api.ErrorCodePINRequired, api.ErrorCodeLicenseNeeded}

// attempt is one request to send a device command or run a scene through a tile.
type attempt struct {
	grant    access.TileGrant
	location database.Location
	log      database.UpsertCommandLogParams
}

func (s *Service) beginAttempt(ctx context.Context, principal access.Principal, tileID uuid.UUID) (attempt, error) {
	grant, err := s.Access.RequireTileViewer(ctx, principal, tileID)
	if err != nil {
		return attempt{}, err
	}
	if err := s.Limiter.CountHit(ctx, commandLimit, principal.UserID.String()); err != nil {
		return attempt{}, err
	}
	row, err := s.DB.GetLocationWithConnector(ctx, grant.Connector.LocationID)
	if err != nil {
		return attempt{}, fmt.Errorf("get location %s: %w", grant.Connector.LocationID, err)
	}
	// A version 7 id orders the entries that share a created_at.
	log := database.UpsertCommandLogParams{
		ID: uuid.Must(uuid.NewV7()), LocationID: row.Location.ID, UserID: &principal.UserID,
		Arguments: noArguments, CreatedAt: s.Clock.Now(),
	}
	if principal.IsPaired {
		log.KioskName = &principal.DeviceName
	}
	return attempt{grant: grant, location: row.Location, log: log}, nil
}

// sendAttempt logs the attempt before it calls send, so that nothing reaches the hub unlogged, and
// corrects the entry if send fails.
func (s *Service) sendAttempt(ctx context.Context, current attempt, send func(context.Context, hub.Token) error) error {
	ctx = context.WithoutCancel(ctx)
	if err := s.logAttempt(ctx, current, nil); err != nil {
		return err
	}
	err := s.Gateway.CallForLocation(ctx, current.location, func(token hub.Token) error {
		remainingTime := sendTimeout - s.Clock.Since(current.log.CreatedAt)
		if remainingTime <= 0 {
			return fmt.Errorf("%w: command was not sent within %s", hub.ErrUnavailable, sendTimeout)
		}
		sendCtx, cancel := context.WithTimeout(ctx, remainingTime)
		defer cancel()
		return send(sendCtx, token)
	})

	// Either result shows that the stored data is out of date: the target is gone, or an outage is over.
	isTargetMissing := errors.Is(err, hub.ErrNotFound)
	if isTargetMissing || (err == nil && !current.location.IsHubReachable) {
		if err := s.Gateway.RequestSync(ctx, current.location.ID); err != nil {
			slog.Warn("request sync after a command", "error", err)
		}
	}
	switch {
	case isTargetMissing:
		return s.logAttempt(ctx, current, newRemovedTargetError())
	case err != nil:
		return s.logAttempt(ctx, current, gateway.ToAppError(err))
	default:
		return nil
	}
}

// logAttempt stores the attempt with the result that attemptErr implies, and returns attemptErr.
func (s *Service) logAttempt(ctx context.Context, current attempt, attemptErr error) error {
	entry := current.log
	entry.Result = api.CommandResultOk
	if attemptErr != nil {
		code := apperror.GetCode(attemptErr)
		entry.Result, entry.ErrorCode = api.CommandResultFailed, new(string(code))
		if slices.Contains(denialCodes, code) {
			entry.Result = api.CommandResultDenied
		}
	}
	if err := s.DB.UpsertCommandLog(context.WithoutCancel(ctx), entry); err != nil {
		return errors.Join(attemptErr, fmt.Errorf("store command log: %w", err))
	}
	return attemptErr
}

func newRemovedTargetError() error {
	return apperror.New(api.ErrorCodeDeviceUnavailable, "the hub no longer has the tile's device or scene")
}

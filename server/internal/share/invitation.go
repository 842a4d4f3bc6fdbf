package share

import (
	"context"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/ratelimit"
)

const (
	maxSharesPerPanel  = 50
	invitationLifetime = 7 * 24 * time.Hour
)

var (
	invitationRule = ratelimit.Rule{Name: "invitations per account", Limit: 200, Window: 24 * time.Hour}
	resendRule     = ratelimit.Rule{Name: "resends per invitation", Limit: 3, Window: time.Hour}
)

// CreateShare stores a pending share and queues its invitation mail.
func (s *Service) CreateShare(ctx context.Context, principal access.Principal, request api.ShareCreate) (api.Share, error) {
	if err := s.Access.RequirePanelOwner(ctx, principal, request.PanelID); err != nil {
		return api.Share{}, err
	}
	email, err := mail.NormalizeAddress("inviteeEmail", request.InviteeEmail)
	if err != nil {
		return api.Share{}, err
	}
	if err := s.validateEndsAt(request.EndsAt); err != nil {
		return api.Share{}, err
	}
	if err := s.Limiter.CountHit(ctx, invitationRule, principal.UserID.String()); err != nil {
		return api.Share{}, err
	}

	shareID := api.ResolveID(request.ID)
	var share database.Share
	err = s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		share, err = insertShare(ctx, queries, database.CreateShareParams{
			ID:           shareID,
			PanelID:      request.PanelID,
			InviteeEmail: email,
			Role:         request.Role,
			TokenHMAC:    s.computeTokenHMAC(s.deriveToken(shareID)),
			EndsAt:       request.EndsAt,
			Now:          s.Clock.Now(),
		})
		return err
	})
	if err != nil {
		return api.Share{}, fmt.Errorf("create share of panel %s: %w", request.PanelID, err)
	}
	s.enqueueInvitationMail(ctx, share)
	return toAPIShare(share), nil
}

// insertShare locks the panel row, so that maxSharesPerPanel holds under concurrent requests.
func insertShare(ctx context.Context, queries *database.Queries, params database.CreateShareParams) (database.Share, error) {
	ownerEmail, err := queries.LockPanelForSharing(ctx, params.PanelID)
	if err != nil {
		return database.Share{}, err
	}
	if ownerEmail == params.InviteeEmail {
		return database.Share{}, apperror.New(api.ErrorCodeSelfShare, "inviteeEmail is the owner's address").WithField("inviteeEmail")
	}
	if err := queries.RevokeEndedShares(ctx, database.RevokeEndedSharesParams{PanelID: params.PanelID, Now: params.Now}); err != nil {
		return database.Share{}, err
	}
	openShares, err := queries.ListOpenShares(ctx, database.ListOpenSharesParams{PanelID: params.PanelID, Now: params.Now})
	if err != nil {
		return database.Share{}, err
	}
	for _, row := range openShares {
		if row.Share.InviteeEmail != params.InviteeEmail {
			continue
		}
		if row.Share.ID == params.ID {
			return row.Share, nil
		}
		return database.Share{}, apperror.New(api.ErrorCodeAlreadyShared, "inviteeEmail already has a share of this panel").WithField("inviteeEmail")
	}
	if len(openShares) >= maxSharesPerPanel {
		return database.Share{}, apperror.LimitExceeded(api.ErrorCodeShareLimit, maxSharesPerPanel, "shares per panel")
	}

	share, err := queries.CreateShare(ctx, params)
	if database.IsViolation(err, "shares_pkey") {
		return share, apperror.IDConflict(params.ID)
	}
	return share, err
}

// ResendInvitation queues a pending share's mail again and restarts its invitationLifetime.
func (s *Service) ResendInvitation(ctx context.Context, principal access.Principal, shareID uuid.UUID) (api.Share, error) {
	if err := s.requireShareOwner(ctx, principal, shareID); err != nil {
		return api.Share{}, err
	}
	if err := s.Limiter.CountHit(ctx, resendRule, shareID.String()); err != nil {
		return api.Share{}, err
	}
	if err := s.Limiter.CountHit(ctx, invitationRule, principal.UserID.String()); err != nil {
		return api.Share{}, err
	}
	share, err := s.DB.RenewInvitation(ctx, database.RenewInvitationParams{ID: shareID, Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return api.Share{}, apperror.New(api.ErrorCodeInvitationUsed, "share %s is not pending", shareID)
	}
	if err != nil {
		return api.Share{}, fmt.Errorf("renew invitation of share %s: %w", shareID, err)
	}
	s.enqueueInvitationMail(ctx, share)
	return toAPIShare(share), nil
}

// AcceptInvitation activates the share that token names, if the principal has the invited address.
func (s *Service) AcceptInvitation(ctx context.Context, principal access.Principal, token string) (api.Share, error) {
	var share database.Share
	err := s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		user, err := queries.GetUser(ctx, principal.UserID)
		if err != nil {
			return err
		}
		share, err = queries.LockShareByToken(ctx, s.computeTokenHMAC(token))
		if database.IsNoRows(err) {
			return apperror.NotFound("invitation")
		}
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := validateAcceptance(share, user.Email, now); err != nil {
			return err
		}
		share, err = queries.ActivateShare(ctx, database.ActivateShareParams{ID: share.ID, UserID: user.ID, Now: now})
		return err
	})
	if err != nil {
		return api.Share{}, fmt.Errorf("accept invitation for user %s: %w", principal.UserID, err)
	}
	s.publishAccessChange(ctx, share)
	return toAPIShare(share), nil
}

// validateAcceptance checks the address first, so that another account learns nothing of the share's state.
func validateAcceptance(share database.Share, email string, now time.Time) error {
	switch {
	case share.InviteeEmail != email:
		return apperror.New(api.ErrorCodeInvitationWrongAccount, "the invitation is for another address")
	case share.State == api.ShareStateRevoked:
		return apperror.New(api.ErrorCodeInvitationRevoked, "the invitation is revoked")
	case share.State == api.ShareStateActive && (share.EndsAt == nil || now.Before(*share.EndsAt)):
		return apperror.New(api.ErrorCodeInvitationUsed, "the invitation is already accepted")
	case !now.Before(getInvitationExpiry(share)):
		return apperror.New(api.ErrorCodeInvitationExpired, "the invitation is expired")
	default:
		return nil
	}
}

func getInvitationExpiry(share database.Share) time.Time {
	expiresAt := share.InvitedAt.Add(invitationLifetime)
	if share.EndsAt != nil && share.EndsAt.Before(expiresAt) {
		return *share.EndsAt
	}
	return expiresAt
}

// deriveToken computes the token from shareID, so that neither PostgreSQL nor the task queue stores it.
func (s *Service) deriveToken(shareID uuid.UUID) string {
	return base64.RawURLEncoding.EncodeToString(s.Keyring.ComputeHMAC("invitation token", shareID.String()))
}

func (s *Service) computeTokenHMAC(token string) []byte {
	return s.Keyring.ComputeHMAC("invitation lookup", token)
}

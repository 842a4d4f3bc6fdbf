// Package share invites users to panels, and changes and revokes their access.
package share

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

const maxDurationYears = 100

// Service holds the sharing rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Keyring   *secret.Keyring
	Limiter   *ratelimit.Limiter
	Publisher *stream.Publisher
	Access    *access.Service
	Jobs      *jobs.Runner
	Mailer    mail.Sender
	// AppURL is the origin of invitation links.
	AppURL string
}

// ListShares returns the pending and active shares of panelID that have not ended.
func (s *Service) ListShares(ctx context.Context, principal access.Principal, panelID uuid.UUID) (api.ShareList, error) {
	if err := s.Access.RequirePanelOwner(ctx, principal, panelID); err != nil {
		return api.ShareList{}, err
	}
	rows, err := s.DB.ListOpenShares(ctx, database.ListOpenSharesParams{PanelID: panelID, Now: s.Clock.Now()})
	if err != nil {
		return api.ShareList{}, fmt.Errorf("list shares of panel %s: %w", panelID, err)
	}
	items := make([]api.Share, len(rows))
	for index, row := range rows {
		items[index] = toAPIShare(row.Share)
		items[index].UserName = row.UserName
	}
	return api.ShareList{Items: items}, nil
}

// UpdateShare changes a share's role or end date. Open streams follow at once.
func (s *Service) UpdateShare(ctx context.Context, principal access.Principal, shareID uuid.UUID, update api.ShareUpdate) (api.Share, error) {
	if err := s.requireShareOwner(ctx, principal, shareID); err != nil {
		return api.Share{}, err
	}
	params := database.UpdateShareParams{ID: shareID, NewRole: (*string)(update.Role), HasEndsAt: update.EndsAt.IsSpecified()}
	if endsAt, err := update.EndsAt.Get(); err == nil {
		params.EndsAt = &endsAt
	}
	if err := s.validateEndsAt(params.EndsAt); err != nil {
		return api.Share{}, err
	}

	share, err := s.DB.UpdateShare(ctx, params)
	if database.IsNoRows(err) {
		return api.Share{}, apperror.NotFound("share")
	}
	if err != nil {
		return api.Share{}, fmt.Errorf("update share %s: %w", shareID, err)
	}
	s.publishAccessChange(ctx, share)
	return toAPIShare(share), nil
}

// RevokeShare ends a share, for the panel's owner or for the share's own user.
func (s *Service) RevokeShare(ctx context.Context, principal access.Principal, shareID uuid.UUID) error {
	share, err := s.getShare(ctx, shareID)
	if err != nil {
		return err
	}
	isLeaving := share.UserID != nil && *share.UserID == principal.UserID
	if !isLeaving {
		if err := s.Access.RequirePanelOwner(ctx, principal, share.PanelID); err != nil {
			return err
		}
	}
	share, err = s.DB.RevokeShare(ctx, database.RevokeShareParams{ID: shareID, Now: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("revoke share %s: %w", shareID, err)
	}
	s.publishAccessChange(ctx, share)
	return nil
}

func (s *Service) getShare(ctx context.Context, shareID uuid.UUID) (database.Share, error) {
	share, err := s.DB.GetShare(ctx, shareID)
	if database.IsNoRows(err) {
		return share, apperror.NotFound("share")
	}
	if err != nil {
		return share, fmt.Errorf("get share %s: %w", shareID, err)
	}
	return share, nil
}

func (s *Service) requireShareOwner(ctx context.Context, principal access.Principal, shareID uuid.UUID) error {
	share, err := s.getShare(ctx, shareID)
	if err != nil {
		return err
	}
	return s.Access.RequirePanelOwner(ctx, principal, share.PanelID)
}

func (s *Service) validateEndsAt(endsAt *time.Time) error {
	// The upper bound excludes a time that is past the year 9999 in UTC, which JSON cannot encode.
	if now := s.Clock.Now(); endsAt != nil && (!endsAt.After(now) || endsAt.After(now.AddDate(maxDurationYears, 0, 0))) {
		return apperror.InvalidField("endsAt", "must be within the next %d years", maxDurationYears)
	}
	return nil
}

func (s *Service) publishAccessChange(ctx context.Context, share database.Share) {
	if share.UserID != nil {
		s.Publisher.PublishAccessChange(ctx, *share.UserID)
	}
}

func toAPIShare(share database.Share) api.Share {
	return api.Share{
		ID:                  share.ID,
		PanelID:             share.PanelID,
		InviteeEmail:        share.InviteeEmail,
		UserID:              share.UserID,
		Role:                share.Role,
		State:               share.State,
		EndsAt:              share.EndsAt,
		InvitedAt:           share.InvitedAt,
		InvitationExpiresAt: getInvitationExpiry(share),
		CreatedAt:           share.CreatedAt,
		RevokedAt:           share.RevokedAt,
	}
}

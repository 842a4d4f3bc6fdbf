package account

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/ratelimit"
)

const defaultDeviceName = "Unknown device"

// SendSignInCode emails a sign-in code. It does not look the user up, so its response cannot reveal
// whether the address has an account.
func (s *Service) SendSignInCode(ctx context.Context, clientID string, request api.SignInCodeRequest) (api.CodeDelivery, error) {
	email, err := mail.NormalizeAddress("email", request.Email)
	if err != nil {
		return api.CodeDelivery{}, err
	}
	rule := ratelimit.Rule{Name: "codes per client", Limit: s.MailLimitPerClient, Window: time.Hour}
	if err := s.Limiter.CountHit(ctx, rule, clientID); err != nil {
		return api.CodeDelivery{}, err
	}
	return s.sendCode(ctx, signInPurpose, email)
}

// SignIn redeems a sign-in code and opens a session, creating the user on first use.
func (s *Service) SignIn(ctx context.Context, clientID string, request api.SessionCreate) (api.Credentials, error) {
	email, err := mail.NormalizeAddress("email", request.Email)
	if err != nil {
		return api.Credentials{}, err
	}
	rule := ratelimit.Rule{Name: "code attempts per client", Limit: s.MailLimitPerClient * maxCodeAttempts, Window: time.Hour}
	if err := s.Limiter.CountHit(ctx, rule, clientID); err != nil {
		return api.Credentials{}, err
	}
	if err := s.redeemCode(ctx, signInPurpose, email, request.Code); err != nil {
		return api.Credentials{}, err
	}

	now := s.Clock.Now()
	localPart, _, _ := strings.Cut(email, "@")
	user, err := s.DB.UpsertUser(ctx, database.UpsertUserParams{ID: uuid.New(), Email: email, DisplayName: localPart, CreatedAt: now})
	if err != nil {
		return api.Credentials{}, fmt.Errorf("upsert user: %w", err)
	}
	session := SessionParams{UserID: user.ID, DeviceName: defaultDeviceName, VerifiedAt: &now}
	if request.DeviceName != nil {
		session.DeviceName = strings.TrimSpace(*request.DeviceName)
	}
	sessionID, err := s.CreateSession(ctx, s.DB.Queries, session)
	if err != nil {
		return api.Credentials{}, err
	}
	return s.IssueCredentials(user, sessionID)
}

// SendVerificationCode emails a verification code to the principal's own address.
func (s *Service) SendVerificationCode(ctx context.Context, principal access.Principal) (api.CodeDelivery, error) {
	user, err := s.GetUser(ctx, principal)
	if err != nil {
		return api.CodeDelivery{}, err
	}
	return s.sendCode(ctx, verificationPurpose, user.Email)
}

// VerifySession redeems a verification code, after which the session counts as a recent sign-in.
func (s *Service) VerifySession(ctx context.Context, principal access.Principal, code string) error {
	user, err := s.GetUser(ctx, principal)
	if err != nil {
		return err
	}
	if err := s.redeemCode(ctx, verificationPurpose, user.Email, code); err != nil {
		return err
	}
	return s.DB.MarkSessionVerified(ctx, database.MarkSessionVerifiedParams{ID: principal.SessionID, Now: s.Clock.Now()})
}

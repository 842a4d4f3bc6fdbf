package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

const (
	// sessionIdleLifetime runs from a session's last use, so a kiosk never has to sign in again.
	sessionIdleLifetime = 365 * 24 * time.Hour
	// sessionRenewalInterval keeps authentication from writing on every request.
	sessionRenewalInterval = 10 * time.Minute
	tokenKeyPurpose        = "session token"
)

// SessionParams describes a new session.
type SessionParams struct {
	UserID     uuid.UUID
	DeviceName string
	VerifiedAt *time.Time
	// PairedRole is set for a paired kiosk only.
	PairedRole *api.ShareRole
}

// CreateSession stores a session through queries, which may belong to the caller's transaction.
func (s *Service) CreateSession(ctx context.Context, queries *database.Queries, params SessionParams) (uuid.UUID, error) {
	sessionID := uuid.New()
	now := s.Clock.Now()
	err := queries.CreateSession(ctx, database.CreateSessionParams{
		ID:         sessionID,
		UserID:     params.UserID,
		DeviceName: params.DeviceName,
		PairedRole: (*string)(params.PairedRole),
		VerifiedAt: params.VerifiedAt,
		Now:        now,
		ExpiresAt:  now.Add(sessionIdleLifetime),
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create session for user %s: %w", params.UserID, err)
	}
	return sessionID, nil
}

// IssueCredentials signs the token for sessionID. The token has no expiry claim: the session row holds it.
func (s *Service) IssueCredentials(user database.User, sessionID uuid.UUID) (api.Credentials, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: user.ID.String(), IssuedAt: jwt.NewNumericDate(s.Clock.Now())}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Keyring.DeriveKey(tokenKeyPurpose))
	if err != nil {
		return api.Credentials{}, fmt.Errorf("sign token for session %s: %w", sessionID, err)
	}
	return api.Credentials{Token: token, User: toAPIUser(user)}, nil
}

// Authenticate returns the principal that token names, and renews its session.
func (s *Service) Authenticate(ctx context.Context, token string) (access.Principal, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return access.Principal{}, apperror.New(api.ErrorCodeUnauthenticated, "the bearer token is missing or invalid")
	}
	now := s.Clock.Now()
	session, err := s.DB.GetActiveSession(ctx, database.GetActiveSessionParams{ID: sessionID, Now: now})
	if database.IsNoRows(err) {
		return access.Principal{}, apperror.New(api.ErrorCodeUnauthenticated, "the session is revoked or expired")
	}
	if err != nil {
		return access.Principal{}, fmt.Errorf("get session %s: %w", sessionID, err)
	}

	if now.Sub(session.LastUsedAt) >= sessionRenewalInterval {
		err := s.DB.RenewSession(ctx, database.RenewSessionParams{ID: sessionID, Now: now, ExpiresAt: now.Add(sessionIdleLifetime)})
		if err != nil {
			return access.Principal{}, fmt.Errorf("renew session %s: %w", sessionID, err)
		}
	}
	return access.Principal{
		UserID:     session.UserID,
		SessionID:  session.ID,
		DeviceName: session.DeviceName,
		IsPaired:   session.PairedRole != nil,
		VerifiedAt: session.VerifiedAt,
	}, nil
}

// ListSessions returns the active sessions of the principal's user.
func (s *Service) ListSessions(ctx context.Context, principal access.Principal) (api.SessionList, error) {
	sessions, err := s.DB.ListSessions(ctx, database.ListSessionsParams{UserID: principal.UserID, Now: s.Clock.Now()})
	if err != nil {
		return api.SessionList{}, fmt.Errorf("list sessions of user %s: %w", principal.UserID, err)
	}
	items := make([]api.Session, len(sessions))
	for index, session := range sessions {
		items[index] = api.Session{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			IsCurrent:  session.ID == principal.SessionID,
			IsPaired:   session.PairedRole != nil,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
		}
	}
	return api.SessionList{Items: items}, nil
}

// DeleteSession revokes one of the user's sessions and closes its streams.
func (s *Service) DeleteSession(ctx context.Context, principal access.Principal, sessionID uuid.UUID) error {
	deletedCount, err := s.DB.DeleteSession(ctx, database.DeleteSessionParams{ID: sessionID, UserID: principal.UserID})
	if err != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	if deletedCount == 0 {
		return apperror.NotFound("session")
	}
	s.Publisher.PublishAccessChange(ctx, principal.UserID)
	return nil
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.Keyring.DeriveKey(tokenKeyPurpose), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

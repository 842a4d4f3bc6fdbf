package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

const (
	tokenPurpose       = "hub token"
	refreshSlotTimeout = 8 * time.Second
)

// NewRefreshSlots returns slots for half of the pool of db. A refresh holds a connection while it waits
// for the hub, so a slow hub could otherwise block every request.
func NewRefreshSlots(db *database.DB) *semaphore.Weighted {
	return semaphore.NewWeighted(max(1, int64(db.Pool.Config().MaxConns/2)))
}

// StoreToken encrypts token and stores it as the authorization of its install.
func (s *Service) StoreToken(ctx context.Context, queries *database.Queries, token hub.Token) (database.HubAuthorization, error) {
	encoded, err := json.Marshal(token)
	if err != nil {
		return database.HubAuthorization{}, fmt.Errorf("encode token of install %s: %w", token.InstallID, err)
	}
	now := s.Clock.Now()
	return queries.UpsertHubAuthorization(ctx, database.UpsertHubAuthorizationParams{
		InstallID:      token.InstallID,
		EncryptedToken: s.Keyring.Encrypt(tokenPurpose, encoded),
		// The last quarter of the lifetime is left for retries.
		RefreshAt: now.Add(token.ExpiresAt.Sub(now) / 4 * 3),
	})
}

// Call runs call with the token of authorizationID. If the hub refuses the token, which means that it
// executed nothing, Call refreshes it and runs call once more. A refusal of the refresh or of the new
// token marks the authorization as refused.
func (s *Service) Call(ctx context.Context, authorizationID uuid.UUID, call func(hub.Token) error) error {
	authorization, err := s.DB.GetHubAuthorization(ctx, authorizationID)
	if err != nil {
		return fmt.Errorf("get authorization %s: %w", authorizationID, err)
	}
	if err := s.callWithToken(authorization, call); !errors.Is(err, hub.ErrUnauthorized) {
		return err
	}
	if authorization, err = s.refreshToken(ctx, authorization); err != nil {
		return err
	}
	return s.recordIfRefused(ctx, authorization, s.callWithToken(authorization, call))
}

// RecordUninstall marks the authorization of installID as refused.
func (s *Service) RecordUninstall(ctx context.Context, installID string) error {
	return s.markRefused(ctx, database.RefuseHubAuthorizationParams{InstallID: installID, Now: s.Clock.Now()})
}

func (s *Service) callWithToken(authorization database.HubAuthorization, call func(hub.Token) error) error {
	if authorization.RefusedAt != nil {
		return hub.ErrUnauthorized
	}
	encoded, err := s.Keyring.Decrypt(tokenPurpose, authorization.EncryptedToken)
	if err != nil {
		return err
	}
	var token hub.Token
	if err := json.Unmarshal(encoded, &token); err != nil {
		return fmt.Errorf("decode token of authorization %s: %w", authorization.ID, err)
	}
	return call(token)
}

// refreshToken replaces the token of stale, unless another caller already has. A refresh token works
// once, so the refresh holds the row lock and commits even if ctx is canceled.
func (s *Service) refreshToken(ctx context.Context, stale database.HubAuthorization) (database.HubAuthorization, error) {
	slotCtx, cancel := context.WithTimeout(ctx, refreshSlotTimeout)
	defer cancel()
	if err := s.RefreshSlots.Acquire(slotCtx, 1); err != nil {
		return stale, fmt.Errorf("%w: wait for other token refreshes: %w", hub.ErrUnavailable, err)
	}
	defer s.RefreshSlots.Release(1)

	ctx = context.WithoutCancel(ctx)
	var current database.HubAuthorization
	err := s.DB.RunInTx(ctx, func(queries *database.Queries) (err error) {
		current, err = queries.LockHubAuthorization(ctx, stale.ID)
		if err != nil || !bytes.Equal(current.EncryptedToken, stale.EncryptedToken) {
			return err
		}
		return s.callWithToken(current, func(token hub.Token) error {
			refreshed, err := s.Hub.RefreshToken(ctx, token)
			if err != nil {
				return err
			}
			current, err = s.StoreToken(ctx, queries, refreshed)
			return err
		})
	})
	if err != nil {
		return current, s.recordIfRefused(ctx, stale, fmt.Errorf("refresh token of authorization %s: %w", stale.ID, err))
	}
	return current, nil
}

// recordIfRefused marks authorization as refused if callErr is a refusal, and returns callErr.
func (s *Service) recordIfRefused(ctx context.Context, authorization database.HubAuthorization, callErr error) error {
	if !errors.Is(callErr, hub.ErrUnauthorized) {
		return callErr
	}
	return errors.Join(callErr, s.markRefused(ctx, database.RefuseHubAuthorizationParams{
		InstallID: authorization.InstallID, EncryptedToken: authorization.EncryptedToken, Now: s.Clock.Now(),
	}))
}

func (s *Service) markRefused(ctx context.Context, params database.RefuseHubAuthorizationParams) error {
	locationIDs, err := s.DB.RefuseHubAuthorization(ctx, params)
	if err != nil {
		return fmt.Errorf("mark install %s as refused: %w", params.InstallID, err)
	}
	for _, locationID := range locationIDs {
		s.Publisher.PublishLocationChange(ctx, locationID)
	}
	return nil
}

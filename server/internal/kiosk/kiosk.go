// Package kiosk pairs kiosks, records their status and relays remote commands to them.
package kiosk

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/account"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

// onlineTimeout allows for one lost report: the app reports its status every 30 s.
const onlineTimeout = 75 * time.Second

// Service holds the kiosk rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Keyring   *secret.Keyring
	Limiter   *ratelimit.Limiter
	Publisher *stream.Publisher
	Access    *access.Service
	Accounts  *account.Service
	// AppURL is the origin of pairing links.
	AppURL string
}

// ReportStatus registers the principal's session as a kiosk, or updates its status.
func (s *Service) ReportStatus(ctx context.Context, principal access.Principal, status api.KioskStatus) (api.Kiosk, error) {
	if status.PanelID != nil {
		// A panel that was just deleted or revoked must not keep the switches from being stored.
		_, err := s.Access.RequirePanelViewer(ctx, principal, *status.PanelID)
		if apperror.GetCode(err) == api.ErrorCodeNotFound {
			status.PanelID = nil
		} else if err != nil {
			return api.Kiosk{}, err
		}
	}
	kioskID, err := s.upsertKiosk(ctx, s.DB.Queries, principal.SessionID, status)
	if err != nil {
		return api.Kiosk{}, fmt.Errorf("store kiosk status of session %s: %w", principal.SessionID, err)
	}
	return s.getKiosk(ctx, principal, kioskID)
}

// ListKiosks returns the user's kiosks that are paired or have remote admin or scripting on.
func (s *Service) ListKiosks(ctx context.Context, principal access.Principal) (api.KioskList, error) {
	rows, err := s.DB.ListKiosks(ctx, database.ListKiosksParams{UserID: principal.UserID, Now: s.Clock.Now()})
	if err != nil {
		return api.KioskList{}, fmt.Errorf("list kiosks of user %s: %w", principal.UserID, err)
	}
	items := []api.Kiosk{}
	for _, row := range rows {
		if row.PairedRole != nil || row.Kiosk.RemoteAdmin || row.Kiosk.JSInterface {
			items = append(items, s.toAPIKiosk(row, principal))
		}
	}
	return api.KioskList{Items: items}, nil
}

// RenameKiosk changes a kiosk's name.
func (s *Service) RenameKiosk(ctx context.Context, principal access.Principal, kioskID uuid.UUID, name string) (api.Kiosk, error) {
	row, err := s.getKioskRow(ctx, principal, kioskID)
	if err != nil {
		return api.Kiosk{}, err
	}
	row.DeviceName = strings.TrimSpace(name)
	if err := s.DB.RenameSession(ctx, database.RenameSessionParams{ID: row.Kiosk.SessionID, DeviceName: row.DeviceName}); err != nil {
		return api.Kiosk{}, fmt.Errorf("rename kiosk %s: %w", kioskID, err)
	}
	return s.toAPIKiosk(row, principal), nil
}

// DeleteKiosk revokes the kiosk's session, which deletes the kiosk and closes its stream.
func (s *Service) DeleteKiosk(ctx context.Context, principal access.Principal, kioskID uuid.UUID) error {
	row, err := s.getKioskRow(ctx, principal, kioskID)
	if err != nil {
		return err
	}
	return s.Accounts.DeleteSession(ctx, principal, row.Kiosk.SessionID)
}

func (s *Service) upsertKiosk(ctx context.Context, queries *database.Queries, sessionID uuid.UUID, status api.KioskStatus) (uuid.UUID, error) {
	return queries.UpsertKiosk(ctx, database.UpsertKioskParams{
		ID:             uuid.New(),
		SessionID:      sessionID,
		PanelID:        status.PanelID,
		BatteryPercent: status.BatteryPercent,
		IsCharging:     status.IsCharging,
		RemoteAdmin:    status.RemoteAdmin,
		JSInterface:    status.JSInterface,
		AdminGranted:   status.AdminGranted,
		ScreenState:    string(status.ScreenState),
		LastSeenAt:     s.Clock.Now(),
	})
}

func (s *Service) getKiosk(ctx context.Context, principal access.Principal, kioskID uuid.UUID) (api.Kiosk, error) {
	row, err := s.getKioskRow(ctx, principal, kioskID)
	if err != nil {
		return api.Kiosk{}, err
	}
	return s.toAPIKiosk(row, principal), nil
}

func (s *Service) getKioskRow(ctx context.Context, principal access.Principal, kioskID uuid.UUID) (database.ListKiosksRow, error) {
	rows, err := s.DB.ListKiosks(ctx, database.ListKiosksParams{UserID: principal.UserID, KioskID: &kioskID, Now: s.Clock.Now()})
	if err != nil {
		return database.ListKiosksRow{}, fmt.Errorf("get kiosk %s: %w", kioskID, err)
	}
	if len(rows) == 0 {
		return database.ListKiosksRow{}, apperror.NotFound("kiosk")
	}
	return rows[0], nil
}

// isOnline requires an open panel, because commands travel on the panel's stream.
func (s *Service) isOnline(kiosk database.Kiosk) bool {
	return kiosk.PanelID != nil && s.Clock.Since(kiosk.LastSeenAt) < onlineTimeout
}

func (s *Service) toAPIKiosk(row database.ListKiosksRow, principal access.Principal) api.Kiosk {
	kiosk := row.Kiosk
	return api.Kiosk{
		ID:             kiosk.ID,
		Name:           row.DeviceName,
		PanelID:        kiosk.PanelID,
		PanelName:      row.PanelName,
		IsPaired:       row.PairedRole != nil,
		PairedPanelIDs: row.PairedPanelIDs,
		IsCurrent:      kiosk.SessionID == principal.SessionID,
		IsOnline:       s.isOnline(kiosk),
		BatteryPercent: kiosk.BatteryPercent,
		IsCharging:     kiosk.IsCharging,
		RemoteAdmin:    kiosk.RemoteAdmin,
		JSInterface:    kiosk.JSInterface,
		AdminGranted:   kiosk.AdminGranted,
		ScreenState:    api.ScreenState(kiosk.ScreenState),
		LastSeenAt:     kiosk.LastSeenAt,
	}
}

package kiosk

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

// ScriptTokenPrefix distinguishes a scripting token from a session token.
const ScriptTokenPrefix = "tlk_"

// SendAdminCommand relays command from another session of the kiosk's user.
func (s *Service) SendAdminCommand(ctx context.Context, principal access.Principal, kioskID uuid.UUID, command api.KioskCommand) error {
	row, err := s.getKioskRow(ctx, principal, kioskID)
	if err != nil {
		return err
	}
	if !row.Kiosk.RemoteAdmin {
		return apperror.New(api.ErrorCodeRemoteAdminDisabled, "remote admin is off in the kiosk's settings")
	}
	return s.deliverCommand(ctx, row.Kiosk, command)
}

// SendScriptCommand relays command from a script that holds the scripting token of kioskID.
func (s *Service) SendScriptCommand(ctx context.Context, token string, kioskID uuid.UUID, command api.KioskCommand) error {
	kiosk, err := s.DB.GetKioskByScriptToken(ctx, s.computeScriptTokenHMAC(token))
	if database.IsNoRows(err) {
		return apperror.New(api.ErrorCodeUnauthenticated, "the scripting token is invalid or was replaced")
	}
	if err != nil {
		return fmt.Errorf("get kiosk by scripting token: %w", err)
	}
	if kiosk.ID != kioskID {
		return apperror.NotFound("kiosk")
	}
	if !kiosk.JSInterface {
		return newScriptingDisabledError()
	}
	return s.deliverCommand(ctx, kiosk, command)
}

// CreateScriptToken issues the scripting token of the principal's own kiosk, replacing the previous one.
func (s *Service) CreateScriptToken(ctx context.Context, principal access.Principal) (api.ScriptToken, error) {
	token := ScriptTokenPrefix + rand.Text()
	kioskID, err := s.DB.SetScriptToken(ctx, database.SetScriptTokenParams{
		SessionID: principal.SessionID, ScriptTokenHMAC: s.computeScriptTokenHMAC(token),
	})
	if database.IsNoRows(err) {
		return api.ScriptToken{}, newScriptingDisabledError()
	}
	if err != nil {
		return api.ScriptToken{}, fmt.Errorf("store scripting token of session %s: %w", principal.SessionID, err)
	}
	return api.ScriptToken{KioskID: kioskID, Token: token}, nil
}

func (s *Service) deliverCommand(ctx context.Context, kiosk database.Kiosk, command api.KioskCommand) error {
	offlineErr := apperror.New(api.ErrorCodeKioskOffline, "the kiosk is offline or has no panel open")
	if !s.isOnline(kiosk) {
		return offlineErr
	}
	if err := s.validateCommand(ctx, kiosk, command); err != nil {
		return err
	}
	isDelivered, err := s.Publisher.DeliverKioskCommand(ctx, kiosk.SessionID, command)
	if err != nil {
		return fmt.Errorf("deliver %s to kiosk %s: %w", command.Command, kiosk.ID, err)
	}
	if !isDelivered {
		return offlineErr
	}
	return nil
}

func (s *Service) validateCommand(ctx context.Context, kiosk database.Kiosk, command api.KioskCommand) error {
	if command.Command == api.KioskCommandCommandTurnScreenOff && !kiosk.AdminGranted {
		return apperror.New(api.ErrorCodeAdminPermissionNeeded, "turnScreenOff needs the device administrator permission")
	}
	if command.Command != api.KioskCommandCommandOpenPanel {
		return nil
	}
	if command.PanelID == nil {
		return apperror.InvalidField("panelId", "is required by openPanel")
	}
	// The kiosk's own access decides, not the sender's.
	_, err := s.Access.RequirePanelViewer(ctx, access.Principal{SessionID: kiosk.SessionID}, *command.PanelID)
	return err
}

func (s *Service) computeScriptTokenHMAC(token string) []byte {
	return s.Keyring.ComputeHMAC("scripting token", token)
}

func newScriptingDisabledError() error {
	return apperror.New(api.ErrorCodeScriptingDisabled, "the scripting interface is off in the kiosk's settings")
}

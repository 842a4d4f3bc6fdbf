package kiosk

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/account"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/ratelimit"
)

const (
	// PairingExpiryTimer names the timer that deletes expired pairings.
	PairingExpiryTimer = "kiosk:pairingExpiry"

	pairingLifetime   = 10 * time.Minute
	pairingCodeLength = 6
	defaultKioskName  = "Wall display"
)

var (
	pairingRule      = ratelimit.Rule{Name: "pairing codes per client", Limit: 30, Window: time.Hour}
	confirmationRule = ratelimit.Rule{Name: "pairing attempts per account", Limit: 10, Window: pairingLifetime}

	// Vowels could spell words, and the other characters are easy to misread across a room.
	excludedCodeCharacters = regexp.MustCompile(`[AEIOUSZ25]`)
	codeSeparators         = regexp.MustCompile(`[^A-Z0-9]`)
)

// RegisterJobs adds the service's timer to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddTimer(jobs.Timer{Name: PairingExpiryTimer, Schedule: "@hourly", Run: func(ctx context.Context) error {
		return s.DB.DeleteExpiredPairings(ctx, s.Clock.Now())
	}})
}

// CreatePairing returns a code for the kiosk to show and a secret for it to poll with.
func (s *Service) CreatePairing(ctx context.Context, clientID string, request api.PairingCreate) (api.Pairing, error) {
	if err := s.Limiter.CountHit(ctx, pairingRule, clientID); err != nil {
		return api.Pairing{}, err
	}
	pairing := api.Pairing{Secret: rand.Text(), ExpiresAt: s.Clock.Now().Add(pairingLifetime)}
	// The insert does nothing when the code collides with that of another open pairing.
	for insertedCount := int64(0); insertedCount == 0; {
		pairing.Code = generatePairingCode()
		var err error
		insertedCount, err = s.DB.CreatePairing(ctx, database.CreatePairingParams{
			SecretHMAC: s.computeSecretHMAC(pairing.Secret),
			CodeHMAC:   s.computeCodeHMAC(pairing.Code),
			DeviceName: resolveName(request.DeviceName, defaultKioskName),
			ExpiresAt:  pairing.ExpiresAt,
		})
		if err != nil {
			return api.Pairing{}, fmt.Errorf("create pairing: %w", err)
		}
	}
	pairing.ConfirmURL = s.AppURL + "/pair?code=" + pairing.Code
	return pairing, nil
}

// ConfirmPairing creates the kiosk's session, limited to the confirmed panels.
func (s *Service) ConfirmPairing(ctx context.Context, principal access.Principal, request api.PairingConfirmation) (api.Kiosk, error) {
	if err := s.Limiter.CountHit(ctx, confirmationRule, principal.UserID.String()); err != nil {
		return api.Kiosk{}, err
	}
	for _, panelID := range request.PanelIDs {
		if _, err := s.Access.RequirePanelViewer(ctx, principal, panelID); err != nil {
			return api.Kiosk{}, err
		}
	}
	var kioskID uuid.UUID
	err := s.DB.RunInTx(ctx, func(queries *database.Queries) (err error) {
		kioskID, err = s.createPairedKiosk(ctx, queries, principal.UserID, request)
		return err
	})
	if err != nil {
		return api.Kiosk{}, fmt.Errorf("confirm pairing for user %s: %w", principal.UserID, err)
	}
	return s.getKiosk(ctx, principal, kioskID)
}

func (s *Service) createPairedKiosk(ctx context.Context, queries *database.Queries, userID uuid.UUID, request api.PairingConfirmation) (uuid.UUID, error) {
	now := s.Clock.Now()
	pairing, err := queries.ConsumePairingCode(ctx, database.ConsumePairingCodeParams{CodeHMAC: s.computeCodeHMAC(request.Code), Now: now})
	if database.IsNoRows(err) {
		return uuid.Nil, apperror.New(api.ErrorCodePairingExpired, "code is unknown, used or expired").WithField("code")
	}
	if err != nil {
		return uuid.Nil, err
	}

	role := api.ShareRoleMember
	if request.Role != nil {
		role = *request.Role
	}
	sessionID, err := s.Accounts.CreateSession(ctx, queries, account.SessionParams{
		UserID: userID, DeviceName: resolveName(request.Name, pairing.DeviceName), PairedRole: &role,
	})
	if err != nil {
		return uuid.Nil, err
	}
	if err := queries.AddSessionPanels(ctx, database.AddSessionPanelsParams{SessionID: sessionID, PanelIDs: request.PanelIDs}); err != nil {
		return uuid.Nil, err
	}
	// The new expiry gives a kiosk whose code was about to expire the time to claim its session.
	err = queries.ConfirmPairing(ctx, database.ConfirmPairingParams{
		SecretHMAC: pairing.SecretHMAC, SessionID: sessionID, StartPanelID: request.PanelIDs[0], ExpiresAt: now.Add(pairingLifetime),
	})
	if err != nil {
		return uuid.Nil, err
	}
	return s.upsertKiosk(ctx, queries, sessionID, api.KioskStatus{ScreenState: api.ScreenStateAwake})
}

// ClaimPairing returns the kiosk's credentials once its pairing is confirmed, and an empty result until then.
func (s *Service) ClaimPairing(ctx context.Context, pairingSecret string) (api.PairingResult, error) {
	pairing, err := s.DB.GetPairing(ctx, database.GetPairingParams{SecretHMAC: s.computeSecretHMAC(pairingSecret), Now: s.Clock.Now()})
	if database.IsNoRows(err) {
		return api.PairingResult{}, apperror.New(api.ErrorCodePairingExpired, "secret is unknown or expired")
	}
	if err != nil {
		return api.PairingResult{}, fmt.Errorf("get pairing: %w", err)
	}
	if pairing.SessionID == nil {
		return api.PairingResult{}, nil
	}

	user, err := s.DB.GetUser(ctx, *pairing.UserID)
	if err != nil {
		return api.PairingResult{}, fmt.Errorf("get user %s: %w", pairing.UserID, err)
	}
	credentials, err := s.Accounts.IssueCredentials(user, *pairing.SessionID)
	return api.PairingResult{Credentials: &credentials, StartPanelID: pairing.StartPanelID}, err
}

func generatePairingCode() string {
	code := ""
	for len(code) < pairingCodeLength {
		code += excludedCodeCharacters.ReplaceAllString(rand.Text(), "")
	}
	return code[:pairingCodeLength]
}

func (s *Service) computeCodeHMAC(code string) []byte {
	return s.Keyring.ComputeHMAC("pairing code", codeSeparators.ReplaceAllString(strings.ToUpper(code), ""))
}

func (s *Service) computeSecretHMAC(pairingSecret string) []byte {
	return s.Keyring.ComputeHMAC("pairing secret", pairingSecret)
}

func resolveName(name *string, defaultName string) string {
	if name == nil {
		return defaultName
	}
	return strings.TrimSpace(*name)
}

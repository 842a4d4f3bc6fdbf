package location

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/ratelimit"
)

const (
	appScheme       = "tilelight"
	consentLifetime = 30 * time.Minute
	statePurpose    = "hub consent state"
	codePurpose     = "hub consent code"
)

var consentLimit = ratelimit.Rule{Name: "consents per user", Limit: 60, Window: time.Hour}

// CreateConsent begins linking or reconnecting a location, and returns the hub's consent page.
func (s *Service) CreateConsent(ctx context.Context, principal access.Principal, request api.HubConsentCreate) (api.HubConsent, error) {
	if _, err := s.parseReturnURL(request.ReturnURL); err != nil {
		return api.HubConsent{}, err
	}
	if request.LocationID != nil {
		if err := s.Access.RequireLocationOwner(ctx, principal, *request.LocationID); err != nil {
			return api.HubConsent{}, err
		}
	}
	if err := s.Limiter.CountHit(ctx, consentLimit, principal.UserID.String()); err != nil {
		return api.HubConsent{}, err
	}
	state := rand.Text()
	err := s.DB.CreateHubConsent(ctx, database.CreateHubConsentParams{
		UserID:              principal.UserID,
		ReconnectLocationID: request.LocationID,
		ReturnURL:           request.ReturnURL,
		StateHMAC:           s.Keyring.ComputeHMAC(statePurpose, state),
		ExpiresAt:           s.Clock.Now().Add(consentLifetime),
	})
	if err != nil {
		return api.HubConsent{}, fmt.Errorf("create consent for user %s: %w", principal.UserID, err)
	}
	return api.HubConsent{ConsentURL: s.Hub.BuildConsentURL(state)}, nil
}

// CompleteConsent handles the hub's redirect and returns the app address to redirect to. The address
// carries a one-time code and nothing is linked yet: a user who completes a forwarded consent page gets a
// code that they cannot redeem, and the user who could redeem it never sees it.
func (s *Service) CompleteConsent(ctx context.Context, callback api.CompleteHubConsentParams) (string, error) {
	consent, err := s.DB.GetHubConsentByState(ctx, s.Keyring.ComputeHMAC(statePurpose, callback.State))
	if err != nil {
		return "", toConsentError(err)
	}
	returnURL, err := s.parseReturnURL(consent.ReturnURL)
	if err != nil {
		return "", err
	}
	code := rand.Text()
	claimedCount, err := s.DB.ClaimHubConsent(ctx, database.ClaimHubConsentParams{
		ID: consent.ID, CodeHMAC: s.Keyring.ComputeHMAC(codePurpose, code), Now: s.Clock.Now(),
	})
	if err != nil {
		return "", fmt.Errorf("claim consent %s: %w", consent.ID, err)
	}

	query := returnURL.Query()
	switch {
	case claimedCount == 0:
		query.Set("error", "expired")
	case callback.Error != nil && *callback.Error == "access_denied":
		query.Set("error", "denied")
	case callback.Code == nil:
		query.Set("error", "failed")
	default:
		if err := s.exchangeCode(ctx, consent.ID, *callback.Code); err != nil {
			slog.Warn("exchange hub consent code", "error", err)
			query.Set("error", "failed")
		} else {
			query.Set("code", code)
		}
	}
	returnURL.RawQuery = query.Encode()
	return returnURL.String(), nil
}

func (s *Service) exchangeCode(ctx context.Context, consentID uuid.UUID, hubCode string) error {
	// The exchange can invalidate a linked location's token, so its result must be stored.
	ctx = context.WithoutCancel(ctx)
	token, err := s.Hub.ExchangeCode(ctx, hubCode)
	if err != nil {
		return err
	}
	return s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		authorization, err := s.Gateway.StoreToken(ctx, queries, token)
		if err != nil {
			return err
		}
		// A reused install makes its unauthorized locations active again, with states that are out of date.
		err = queries.ScheduleAuthorizationSyncs(ctx, database.ScheduleAuthorizationSyncsParams{
			AuthorizationID: authorization.ID, Now: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		return queries.SetHubConsentAuthorization(ctx, database.SetHubConsentAuthorizationParams{
			ID: consentID, AuthorizationID: &authorization.ID, ExpiresAt: s.Clock.Now().Add(consentLifetime),
		})
	})
}

func (s *Service) parseReturnURL(rawURL string) (*url.URL, error) {
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.User != nil || (parsed.Scheme != appScheme && !slices.Contains(s.AppOrigins, parsed.Scheme+"://"+parsed.Host)) {
		return nil, apperror.InvalidField("returnUrl", "must have the scheme %s or one of the app's origins", appScheme)
	}
	return parsed, nil
}

// toConsentError converts the error of a query that selects one consent.
func toConsentError(err error) error {
	if database.IsNoRows(err) {
		return apperror.New(api.ErrorCodeConsentExpired, "the consent is unknown, used or expired")
	}
	return fmt.Errorf("query consent: %w", err)
}

package location

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/gateway"
)

// grantedLocation is a hub location and the authorization that covers it.
type grantedLocation struct {
	hub.Location
	authorizationID uuid.UUID
}

// RedeemConsent exchanges the one-time code of a consent that the principal began for a grant. The code
// stays valid if the hub cannot be read.
func (s *Service) RedeemConsent(ctx context.Context, principal access.Principal, request api.HubGrantCreate) (api.HubGrant, error) {
	consent, err := s.DB.GetHubConsentByCode(ctx, database.GetHubConsentByCodeParams{
		CodeHMAC: s.Keyring.ComputeHMAC(codePurpose, request.Code), UserID: principal.UserID, Now: s.Clock.Now(),
	})
	if err != nil {
		return api.HubGrant{}, toConsentError(err)
	}
	linked, err := s.ListLocations(ctx, principal)
	if err != nil {
		return api.HubGrant{}, err
	}
	var hubLocations []hub.Location
	err = s.Gateway.Call(ctx, *consent.AuthorizationID, func(token hub.Token) (err error) {
		hubLocations, err = s.Hub.ListLocations(ctx, token)
		return err
	})
	if err != nil {
		return api.HubGrant{}, gateway.ToAppError(err)
	}
	encoded, err := json.Marshal(hubLocations)
	if err != nil {
		return api.HubGrant{}, fmt.Errorf("encode hub locations of consent %s: %w", consent.ID, err)
	}
	grantID, err := s.DB.RedeemHubConsent(ctx, database.RedeemHubConsentParams{ID: consent.ID, HubLocations: encoded})
	if err != nil {
		return api.HubGrant{}, toConsentError(err)
	}

	grant := api.HubGrant{ID: grantID, LocationID: consent.ReconnectLocationID, HubLocations: make([]api.HubLocation, len(hubLocations))}
	for index, hubLocation := range hubLocations {
		isLinked := slices.ContainsFunc(linked.Items, func(location api.Location) bool { return location.HubLocationID == hubLocation.ID })
		grant.HubLocations[index] = api.HubLocation{HubLocationID: hubLocation.ID, Name: hubLocation.Name, IsLinked: isLinked}
	}
	return grant, nil
}

// consumeGrant deletes the grant that request names and returns its location request.HubLocationID.
func (s *Service) consumeGrant(
	ctx context.Context, queries *database.Queries, userID uuid.UUID, request api.LocationCreate,
) (grantedLocation, error) {
	grant, err := queries.ConsumeHubGrant(ctx, database.ConsumeHubGrantParams{ID: request.HubGrantID, UserID: userID, Now: s.Clock.Now()})
	if err != nil {
		return grantedLocation{}, toConsentError(err)
	}
	var hubLocations []hub.Location
	if err := json.Unmarshal(grant.HubLocations, &hubLocations); err != nil {
		return grantedLocation{}, fmt.Errorf("decode hub locations of grant %s: %w", grant.ID, err)
	}
	for _, hubLocation := range hubLocations {
		if hubLocation.ID == request.HubLocationID {
			return grantedLocation{Location: hubLocation, authorizationID: *grant.AuthorizationID}, nil
		}
	}
	return grantedLocation{}, apperror.New(api.ErrorCodeLocationMismatch, "the grant covers a different hub location")
}

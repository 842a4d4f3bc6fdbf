package license

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tilelight/server/internal/database"
	"tilelight/server/internal/license/store"
	"tilelight/server/internal/mail"
)

const (
	operatorPlatform = "operator"
	maxGrantDayCount = 100 * TermDayCount
)

// GrantRequest describes a license that an operator grants without a store.
type GrantRequest struct {
	OwnerEmail string
	// Location is a location's id or name. It may be empty if the owner has one location.
	Location string
	DayCount int
	// Reference, if set, makes the grant idempotent.
	Reference string
}

// GrantResult describes the granted license.
type GrantResult struct {
	LocationName string
	EndsAt       time.Time
}

// GrantLicense appends request.DayCount days to a location's paid time.
func (s *Service) GrantLicense(ctx context.Context, request GrantRequest) (GrantResult, error) {
	if request.DayCount < 1 || request.DayCount > maxGrantDayCount {
		return GrantResult{}, fmt.Errorf("days must be between 1 and %d, got %d", maxGrantDayCount, request.DayCount)
	}
	location, err := s.findLocation(ctx, request.OwnerEmail, strings.TrimSpace(request.Location))
	if err != nil {
		return GrantResult{}, err
	}
	purchase := store.Purchase{PaymentRef: cmp.Or(request.Reference, uuid.NewString()), PurchaseRef: location.PurchaseRef}
	license, err := s.recordPurchase(ctx, operatorPlatform, purchase, time.Duration(request.DayCount)*day)
	if err != nil {
		return GrantResult{}, err
	}
	if license.PurchaseRef != location.PurchaseRef {
		return GrantResult{}, fmt.Errorf("reference %q was already used for another location", request.Reference)
	}
	return GrantResult{LocationName: location.Name, EndsAt: license.EndsAt}, nil
}

func (s *Service) findLocation(ctx context.Context, ownerEmail, idOrName string) (*database.ListLocationsByOwnerEmailRow, error) {
	email, err := mail.NormalizeAddress("email", ownerEmail)
	if err != nil {
		return nil, err
	}
	locations, err := s.DB.ListLocationsByOwnerEmail(ctx, email)
	if err != nil {
		return nil, fmt.Errorf("list locations of %s: %w", email, err)
	}
	if len(locations) == 0 {
		return nil, fmt.Errorf("%s has no linked location", email)
	}

	var matches []database.ListLocationsByOwnerEmailRow
	var listing strings.Builder
	for _, location := range locations {
		fmt.Fprintf(&listing, "\n  %s  %q", location.ID, location.Name)
		if idOrName == "" || strings.EqualFold(idOrName, location.ID.String()) || strings.EqualFold(idOrName, location.Name) {
			matches = append(matches, location)
		}
	}
	if len(matches) != 1 {
		return nil, fmt.Errorf("location must be the id or name of exactly one location of %s:%s", email, listing.String())
	}
	return &matches[0], nil
}

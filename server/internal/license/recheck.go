package license

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"tilelight/server/api"
	"tilelight/server/internal/database"
)

const (
	recheckInterval  = day
	recheckBatchSize = 500
	// refundLookupTimeout leaves time within one timer run to record a partial result.
	refundLookupTimeout = 4 * time.Minute
)

func (s *Service) recheckLicenses(ctx context.Context) error {
	errs := []error{s.DB.MarkLicensesLapsed(ctx, s.Clock.Now())}
	for platform := range s.Verifiers {
		if err := s.applyRefunds(ctx, platform); err != nil {
			errs = append(errs, fmt.Errorf("recheck %s licenses: %w", platform, err))
		}
	}
	return errors.Join(errs...)
}

// applyRefunds ends a license only when its store reports a refund, never because a lookup failed.
func (s *Service) applyRefunds(ctx context.Context, platform api.LicenseReceiptPlatform) error {
	now := s.Clock.Now()
	licenses, err := s.DB.ClaimLicensesToRecheck(ctx, database.ClaimLicensesToRecheckParams{
		Platform: string(platform), Now: now, MaxCheckedAt: now.Add(-recheckInterval), BatchSize: recheckBatchSize,
	})
	if err != nil || len(licenses) == 0 {
		return err
	}
	lookupKeys := make([]string, len(licenses))
	for index, license := range licenses {
		lookupKeys[index] = license.LookupKey
	}

	lookupCtx, cancel := context.WithTimeout(ctx, refundLookupTimeout)
	defer cancel()
	refundedKeys, lookupErr := s.Verifiers[platform].ListRefunded(lookupCtx, lookupKeys)
	errs := []error{lookupErr}
	for _, license := range licenses {
		if slices.Contains(refundedKeys, license.LookupKey) {
			errs = append(errs, s.updatePaidTime(ctx, license.PurchaseRef, func(queries *database.Queries, _ database.Entitlement) error {
				return s.refundLicense(ctx, queries, license.ID)
			}))
		}
	}
	return errors.Join(errs...)
}

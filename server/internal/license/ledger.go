package license

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/database"
	"tilelight/server/internal/license/store"
)

const enqueueTimeout = time.Second

// recordPurchase appends term to the entitlement's paid time, unless the payment is already recorded,
// and returns the payment's license.
func (s *Service) recordPurchase(ctx context.Context, platform string, purchase store.Purchase, term time.Duration) (database.License, error) {
	var license database.License
	err := s.updatePaidTime(ctx, purchase.PurchaseRef, func(queries *database.Queries, entitlement database.Entitlement) error {
		now := s.Clock.Now()
		startsAt := now
		if entitlement.LicenseEndsAt != nil && entitlement.LicenseEndsAt.After(now) {
			startsAt = *entitlement.LicenseEndsAt
		}
		err := queries.InsertLicense(ctx, database.InsertLicenseParams{
			ID: uuid.New(), PurchaseRef: purchase.PurchaseRef, Platform: platform,
			PaymentRef: purchase.PaymentRef, LookupKey: purchase.LookupKey, NeedsConsumption: purchase.NeedsConsumption,
			StartsAt: startsAt, EndsAt: startsAt.Add(term), Now: now,
		})
		if err != nil {
			return err
		}
		license, err = queries.GetLicenseByPayment(ctx, database.GetLicenseByPaymentParams{
			Platform: platform, PaymentRef: purchase.PaymentRef,
		})
		if err != nil || !purchase.IsRefunded {
			return err
		}
		// A refunded payment is recorded too, so that a receipt signed before its refund grants nothing.
		license.State = string(api.LicenseStatusStateRefunded)
		return s.refundLicense(ctx, queries, license.ID)
	})
	return license, err
}

// refundLicense removes the unused part of a license. Later licenses start earlier and keep their length.
// It runs inside updatePaidTime.
func (s *Service) refundLicense(ctx context.Context, queries *database.Queries, licenseID uuid.UUID) error {
	license, err := queries.MarkLicenseRefunded(ctx, licenseID)
	if database.IsNoRows(err) {
		return nil // Already refunded.
	}
	if err != nil {
		return err
	}
	unusedTime := min(s.Clock.Until(license.EndsAt), license.EndsAt.Sub(license.StartsAt))
	if unusedTime <= 0 {
		return nil
	}
	return queries.ShiftLaterLicenses(ctx, database.ShiftLaterLicensesParams{
		PurchaseRef: license.PurchaseRef, MinStartsAt: license.EndsAt, OffsetSec: -unusedTime.Seconds(),
	})
}

// updatePaidTime runs update with the entitlement's row locked, which serializes changes to its licenses.
// If the end of the paid time changes, it notifies the linked location. A removed location has no row,
// and finds its paid time when it is relinked.
func (s *Service) updatePaidTime(ctx context.Context, purchaseRef uuid.UUID, update func(*database.Queries, database.Entitlement) error) error {
	var changedLocationIDs []uuid.UUID
	err := s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		entitlement, err := queries.LockEntitlement(ctx, purchaseRef)
		if err != nil {
			return err
		}
		if err := update(queries, entitlement); err != nil {
			return err
		}
		changedRowCount, err := queries.RecomputeLicenseEnd(ctx, purchaseRef)
		if err != nil || changedRowCount == 0 {
			return err
		}
		changedLocationIDs, err = queries.IncrementEntitledLocationRevision(ctx, purchaseRef)
		return err
	})
	if err != nil {
		return fmt.Errorf("update licenses of purchaseRef %s: %w", purchaseRef, err)
	}
	for _, locationID := range changedLocationIDs {
		s.Publisher.PublishLocationChange(ctx, locationID)
		enqueueAfterCommit(ctx, s.EnqueueSync, locationID)
	}
	return nil
}

// enqueueAfterCommit only logs a failure: the license is committed, and a timer enqueues the task later.
func enqueueAfterCommit(ctx context.Context, enqueue func(context.Context, uuid.UUID) error, id uuid.UUID) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if err := enqueue(ctx, id); err != nil {
		slog.Warn("enqueue task after license change", "id", id, "error", err)
	}
}

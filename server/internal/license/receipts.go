package license

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/license/store"
	"tilelight/server/internal/ratelimit"
)

// storeTimeout is shorter than the app's request timeout, so a slow store is reported as pending.
const storeTimeout = 8 * time.Second

var receiptRule = ratelimit.Rule{Name: "receipts per user", Limit: 60, Window: time.Minute}

// VerifyReceipt grants the license that receipt paid for. A receipt that the store cannot confirm yet is
// stored and retried, so its purchase completes even if the app never sends it again.
func (s *Service) VerifyReceipt(ctx context.Context, principal access.Principal, receipt api.LicenseReceipt) (api.LicenseStatus, error) {
	if err := s.Limiter.CountHit(ctx, receiptRule, principal.UserID.String()); err != nil {
		return api.LicenseStatus{}, err
	}
	// The user has paid, so continue even if the app disconnects.
	ctx = context.WithoutCancel(ctx)
	status, err := s.redeemReceipt(ctx, principal.UserID, receipt)
	if err == nil && status.State == api.LicenseStatusStatePending {
		err = s.storePendingReceipt(ctx, principal.UserID, receipt)
	}
	return status, err
}

func (s *Service) redeemReceipt(ctx context.Context, userID uuid.UUID, receipt api.LicenseReceipt) (api.LicenseStatus, error) {
	verifier, ok := s.Verifiers[receipt.Platform]
	if !ok {
		return api.LicenseStatus{}, apperror.InvalidField("platform", "this server verifies no %s receipts", receipt.Platform)
	}
	storeCtx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	purchase, err := verifier.VerifyReceipt(storeCtx, receipt.Receipt)
	if errors.Is(err, store.ErrRefused) {
		return api.LicenseStatus{}, apperror.New(api.ErrorCodeReceiptRefused, "%s", err)
	}
	if err != nil {
		slog.Warn("receipt is pending", "platform", receipt.Platform, "userId", userID, "error", err)
		return api.LicenseStatus{State: api.LicenseStatusStatePending}, nil
	}
	return s.redeemPurchase(ctx, userID, receipt.Platform, purchase)
}

func (s *Service) redeemPurchase(ctx context.Context, userID uuid.UUID, platform api.LicenseReceiptPlatform, purchase store.Purchase) (api.LicenseStatus, error) {
	holder, err := s.DB.GetEntitlementHolder(ctx, purchase.PurchaseRef)
	if err != nil && !database.IsNoRows(err) {
		return api.LicenseStatus{}, fmt.Errorf("get entitlement %s: %w", purchase.PurchaseRef, err)
	}
	if holder.OwnerID != userID {
		return api.LicenseStatus{}, apperror.New(api.ErrorCodeReceiptWrongAccount, "the receipt's purchaseRef is not this user's")
	}

	license, err := s.recordPurchase(ctx, string(platform), purchase, TermDayCount*day)
	if err != nil {
		return api.LicenseStatus{}, err
	}
	if license.NeedsConsumption {
		enqueueAfterCommit(ctx, s.enqueueConsumption, license.ID)
	}
	return toAPIStatus(license, holder.LocationID, s.Clock.Now()), nil
}

func toAPIStatus(license database.License, locationID *uuid.UUID, now time.Time) api.LicenseStatus {
	status := api.LicenseStatus{State: api.LicenseStatusState(license.State), LocationID: locationID}
	if status.State == api.LicenseStatusStateRefunded {
		return status
	}
	status.EndsAt = &license.EndsAt
	if !now.Before(license.EndsAt) {
		status.State = api.LicenseStatusStateLapsed
	}
	return status
}

package license

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

const (
	pendingRetryInterval = 5 * time.Minute
	pendingBatchSize     = 50
)

func (s *Service) storePendingReceipt(ctx context.Context, userID uuid.UUID, receipt api.LicenseReceipt) error {
	err := s.DB.InsertPendingReceipt(ctx, database.InsertPendingReceiptParams{
		// The id is derived from the content, so an app that polls stores one row.
		ID:     uuid.NewSHA1(userID, []byte(string(receipt.Platform)+":"+receipt.Receipt)),
		UserID: userID, Platform: string(receipt.Platform), Receipt: receipt.Receipt, RetryAt: s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("store pending receipt of user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) retryPendingReceipts(ctx context.Context) error {
	now := s.Clock.Now()
	pendingReceipts, err := s.DB.ClaimPendingReceipts(ctx, database.ClaimPendingReceiptsParams{
		Now: now, NextRetryAt: now.Add(pendingRetryInterval), BatchSize: pendingBatchSize,
	})
	if err != nil {
		return fmt.Errorf("claim pending receipts: %w", err)
	}
	var errs []error
	for _, pending := range pendingReceipts {
		errs = append(errs, s.retryPendingReceipt(ctx, pending))
	}
	return errors.Join(errs...)
}

// retryPendingReceipt deletes the row only after a final answer: a recorded license or a refusal.
func (s *Service) retryPendingReceipt(ctx context.Context, pending database.PendingReceipt) error {
	status, err := s.redeemReceipt(ctx, pending.UserID, api.LicenseReceipt{
		Platform: api.LicenseReceiptPlatform(pending.Platform), Receipt: pending.Receipt,
	})
	code := apperror.GetCode(err)
	if err != nil && code != api.ErrorCodeReceiptRefused && code != api.ErrorCodeReceiptWrongAccount {
		return fmt.Errorf("retry pending receipt %s: %w", pending.ID, err)
	}
	if status.State == api.LicenseStatusStatePending {
		return nil
	}
	return s.DB.DeletePendingReceipt(ctx, pending.ID)
}

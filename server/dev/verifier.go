package main

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/license"
	"tilelight/server/internal/license/store"
)

// fakeReceipt is the JSON receipt that dev/fakeReceipt.js creates.
type fakeReceipt struct {
	TransactionID string    `json:"fakeTransactionId"`
	PurchaseRef   uuid.UUID `json:"purchaseRef"`
	IsRefused     bool      `json:"isRefused"`
	IsRefunded    bool      `json:"isRefunded"`
	// PendingUntil is wall-clock time, because the app that sets it does not follow the adjustable clock.
	PendingUntil time.Time `json:"pendingUntil"`
}

// fakeVerifier accepts unsigned receipts.
type fakeVerifier struct{}

func newFakeVerifiers() license.Verifiers {
	return license.Verifiers{
		api.LicenseReceiptPlatformIos:     fakeVerifier{},
		api.LicenseReceiptPlatformAndroid: fakeVerifier{},
		api.LicenseReceiptPlatformWeb:     fakeVerifier{},
	}
}

func (fakeVerifier) VerifyReceipt(_ context.Context, encodedReceipt string) (store.Purchase, error) {
	var receipt fakeReceipt
	if err := json.Unmarshal([]byte(encodedReceipt), &receipt); err != nil || receipt.TransactionID == "" || receipt.IsRefused {
		return store.Purchase{}, fmt.Errorf("%w by the fake verifier", store.ErrRefused)
	}
	if time.Now().Before(receipt.PendingUntil) {
		return store.Purchase{}, store.ErrPaymentPending
	}
	return store.Purchase{PaymentRef: receipt.TransactionID, PurchaseRef: receipt.PurchaseRef, IsRefunded: receipt.IsRefunded}, nil
}

func (fakeVerifier) ListRefunded(context.Context, []string) ([]string, error) {
	return nil, nil
}

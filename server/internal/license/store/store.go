// Package store defines what the license rules need from an app store.
package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

var (
	// ErrRefused marks a receipt that is not a purchase of the license product. Any other error is retryable.
	ErrRefused = errors.New("receipt refused")
	// ErrPaymentPending marks a purchase that the store has not been paid for yet.
	ErrPaymentPending = errors.New("payment is pending")
)

// Purchase is one verified payment for the license product.
type Purchase struct {
	// PaymentRef identifies the payment within its store.
	PaymentRef string
	// LookupKey is what ConsumePurchase and ListRefunded take to find the purchase.
	LookupKey string
	// PurchaseRef is the account token that the app sent to the store.
	PurchaseRef      uuid.UUID
	IsRefunded       bool
	NeedsConsumption bool
}

// Verifier checks the purchases of one store.
type Verifier interface {
	// VerifyReceipt returns the purchase that receipt proves.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
	// ListRefunded returns the lookupKeys whose purchase was refunded. With an error, the result is partial.
	ListRefunded(ctx context.Context, lookupKeys []string) ([]string, error)
}

// Consumer is implemented by each Verifier that sets Purchase.NeedsConsumption.
type Consumer interface {
	// ConsumePurchase tells the store that the license was delivered. It is idempotent.
	ConsumePurchase(ctx context.Context, lookupKey string) error
}

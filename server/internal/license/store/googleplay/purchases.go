package googleplay

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"tilelight/server/internal/license/store"
)

const (
	purchaseStatePurchased = 0
	purchaseStateCanceled  = 1
	purchaseTypeTest       = 0
	consumptionStateDone   = 1
)

var (
	// tokenPattern admits only what is safe as one URL path segment.
	tokenPattern = regexp.MustCompile(`^[\w-][\w.-]{0,999}$`)

	// invalidTokenReasons are final. Any other failure may be an outage or a wrong setting, and is retried.
	invalidTokenReasons = []string{
		"invalid",
		"purchaseTokenDoesNotMatchPackageName",
		"purchaseTokenDoesNotMatchProductId",
		"purchaseTokenMismatch",
		"purchaseTokenNoLongerValid",
		"purchaseTokenNotFound",
	}
)

// productPurchase uses pointers where 0 is a meaningful value that differs from an absent field.
type productPurchase struct {
	OrderID          string `json:"orderId"`
	PurchaseState    *int   `json:"purchaseState"`
	PurchaseType     *int   `json:"purchaseType"`
	ConsumptionState int    `json:"consumptionState"`
	Quantity         int    `json:"quantity"`
	AccountID        string `json:"obfuscatedExternalAccountId"`
}

// VerifyReceipt looks up a purchase token.
func (v *Verifier) VerifyReceipt(ctx context.Context, token string) (store.Purchase, error) {
	if !tokenPattern.MatchString(token) {
		return store.Purchase{}, fmt.Errorf("%w: receipt is not a purchase token", store.ErrRefused)
	}
	purchase, err := v.fetchPurchase(ctx, token)
	if err == nil {
		err = v.checkPurchase(purchase)
	}
	if err != nil {
		return store.Purchase{}, err
	}
	purchaseRef, err := uuid.Parse(purchase.AccountID)
	if err != nil {
		return store.Purchase{}, fmt.Errorf("%w: obfuscatedExternalAccountId is not a purchaseRef", store.ErrRefused)
	}
	return store.Purchase{
		// A purchase made with a promo code has no orderId.
		PaymentRef:       cmp.Or(purchase.OrderID, token),
		LookupKey:        token,
		PurchaseRef:      purchaseRef,
		NeedsConsumption: purchase.ConsumptionState != consumptionStateDone,
	}, nil
}

// ConsumePurchase makes the product purchasable again. Google refunds a purchase not consumed within 3 days.
func (v *Verifier) ConsumePurchase(ctx context.Context, token string) error {
	consumeErr := v.sendRequest(ctx, http.MethodPost, v.buildTokenPath(token)+":consume", nil)
	if consumeErr == nil {
		return nil
	}
	// A second consume call fails, so check whether an earlier one succeeded.
	if purchase, err := v.fetchPurchase(ctx, token); err == nil && purchase.ConsumptionState == consumptionStateDone {
		return nil
	}
	return fmt.Errorf("consume purchase: %w", consumeErr)
}

// ListRefunded matches tokens against the voided purchases list, which covers the last 30 days.
func (v *Verifier) ListRefunded(ctx context.Context, tokens []string) ([]string, error) {
	var refundedTokens []string
	query := url.Values{"type": {"0"}, "maxResults": {"1000"}}
	for {
		var page struct {
			VoidedPurchases []struct {
				PurchaseToken string `json:"purchaseToken"`
			} `json:"voidedPurchases"`
			TokenPagination struct {
				NextPageToken string `json:"nextPageToken"`
			} `json:"tokenPagination"`
		}
		if err := v.sendRequest(ctx, http.MethodGet, "/voidedpurchases?"+query.Encode(), &page); err != nil {
			return refundedTokens, fmt.Errorf("list voided purchases: %w", err)
		}
		for _, voided := range page.VoidedPurchases {
			if slices.Contains(tokens, voided.PurchaseToken) {
				refundedTokens = append(refundedTokens, voided.PurchaseToken)
			}
		}
		if page.TokenPagination.NextPageToken == "" {
			return refundedTokens, nil
		}
		query.Set("token", page.TokenPagination.NextPageToken)
	}
}

func (v *Verifier) fetchPurchase(ctx context.Context, token string) (productPurchase, error) {
	var purchase productPurchase
	err := v.sendRequest(ctx, http.MethodGet, v.buildTokenPath(token), &purchase)
	if apiErr, ok := errors.AsType[*apiError](err); ok && slices.Contains(invalidTokenReasons, apiErr.reason) {
		return purchase, fmt.Errorf("%w: %w", store.ErrRefused, err)
	}
	return purchase, err
}

func (v *Verifier) checkPurchase(purchase productPurchase) error {
	isTest := purchase.PurchaseType != nil && *purchase.PurchaseType == purchaseTypeTest
	switch {
	case purchase.PurchaseState == nil:
		return errors.New("response has no purchaseState")
	case *purchase.PurchaseState == purchaseStateCanceled:
		return fmt.Errorf("%w: purchaseState is canceled", store.ErrRefused)
	case *purchase.PurchaseState != purchaseStatePurchased:
		return store.ErrPaymentPending
	case isTest && !v.settings.AllowTestPurchases:
		return fmt.Errorf("%w: test purchases are not accepted", store.ErrRefused)
	case purchase.Quantity > 1:
		return fmt.Errorf("%w: quantity is %d, expected 1", store.ErrRefused, purchase.Quantity)
	default:
		return nil
	}
}

func (v *Verifier) buildTokenPath(token string) string {
	return "/products/" + v.settings.ProductID + "/tokens/" + token
}

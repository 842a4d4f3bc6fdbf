package appstore

import (
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tilelight/server/internal/config"
)

const (
	productionEnvironment = "Production"
	sandboxEnvironment    = "Sandbox"
)

// transaction is the payload of a signed transaction. Dates are Unix milliseconds.
type transaction struct {
	jwt.RegisteredClaims
	TransactionID   string    `json:"transactionId"`
	BundleID        string    `json:"bundleId"`
	ProductID       string    `json:"productId"`
	Environment     string    `json:"environment"`
	OwnershipType   string    `json:"inAppOwnershipType"`
	Quantity        int       `json:"quantity"`
	AppAccountToken uuid.UUID `json:"appAccountToken"`
	SignedDate      int64     `json:"signedDate"`
	RevocationDate  *int64    `json:"revocationDate"`
}

// checkPurchase returns an error unless t is one purchase of the license product in this app.
func (t *transaction) checkPurchase(settings config.License) error {
	isAllowedSandbox := t.Environment == sandboxEnvironment && settings.AllowTestPurchases
	switch {
	case t.BundleID != settings.AppStore.BundleID:
		return fmt.Errorf("bundleId %q is another app's", t.BundleID)
	case t.ProductID != settings.ProductID:
		return fmt.Errorf("productId %q is not the license product", t.ProductID)
	case t.Environment != productionEnvironment && !isAllowedSandbox:
		return fmt.Errorf("environment %q is not accepted", t.Environment)
	case t.OwnershipType != "PURCHASED":
		return fmt.Errorf("inAppOwnershipType is %q, expected PURCHASED", t.OwnershipType)
	case t.Quantity != 1:
		return fmt.Errorf("quantity is %d, expected 1", t.Quantity)
	case t.TransactionID == "" || t.AppAccountToken == uuid.Nil:
		return errors.New("transactionId or appAccountToken is missing")
	default:
		return nil
	}
}

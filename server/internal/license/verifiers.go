package license

import (
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/config"
	"tilelight/server/internal/license/store"
	"tilelight/server/internal/license/store/appstore"
	"tilelight/server/internal/license/store/googleplay"
)

// Verifiers holds the verifier of each platform that sells licenses.
type Verifiers map[api.LicenseReceiptPlatform]store.Verifier

// NewVerifiers returns the App Store's verifier, and Google Play's if settings has a service account.
func NewVerifiers(settings config.License, clock clockwork.Clock) (Verifiers, error) {
	appStore, err := appstore.NewVerifier(settings, appstore.AppleEndpoint, clock)
	if err != nil {
		return nil, err
	}
	verifiers := Verifiers{api.LicenseReceiptPlatformIos: appStore}
	if settings.GooglePlay.ServiceAccountJSON != "" {
		googlePlay, err := googleplay.NewVerifier(settings, googleplay.APIURL)
		if err != nil {
			return nil, err
		}
		verifiers[api.LicenseReceiptPlatformAndroid] = googlePlay
	}
	return verifiers, nil
}

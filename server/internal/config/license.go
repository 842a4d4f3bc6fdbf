package config

// License holds the settings of the app stores. docs/licenses.md describes each one.
type License struct {
	ProductID          string `env:"LICENSE_PRODUCT_ID" envDefault:"app.tilelight.license.year"`
	AllowTestPurchases bool   `env:"LICENSE_ALLOW_TEST_PURCHASES"`

	AppStore   AppStore   `envPrefix:"APP_STORE_"`
	GooglePlay GooglePlay `envPrefix:"GOOGLE_PLAY_"`
}

// AppStore holds the app's identity and the optional App Store Server API key.
type AppStore struct {
	BundleID      string `env:"BUNDLE_ID" envDefault:"app.tilelight"`
	IssuerID      string `env:"ISSUER_ID"`
	KeyID         string `env:"KEY_ID"`
	PrivateKeyPEM string `env:"PRIVATE_KEY_FILE,file"`
}

// GooglePlay holds the app's identity and the service account that reads its purchases.
type GooglePlay struct {
	PackageName        string `env:"PACKAGE_NAME" envDefault:"app.tilelight"`
	ServiceAccountJSON string `env:"SERVICE_ACCOUNT_FILE,file"`
}

package config

// Media holds the settings of upload storage. Uploads go to S3 when S3.Bucket is set, otherwise to Directory.
type Media struct {
	Directory string `env:"MEDIA_DIRECTORY" envDefault:"data/media"`
	S3        S3     `envPrefix:"S3_"`
}

// S3 holds the settings of an S3-compatible object store.
type S3 struct {
	Bucket string `env:"BUCKET"`
	// Endpoint is a host with an optional port, without a scheme.
	Endpoint        string `env:"ENDPOINT"`
	UseTLS          bool   `env:"USE_TLS" envDefault:"true"`
	Region          string `env:"REGION"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

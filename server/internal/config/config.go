// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

// Config holds every setting. docs/deployment.md describes each one.
type Config struct {
	ListenAddress      string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress     string     `env:"METRICS_ADDRESS"`
	PublicURL          string     `env:"PUBLIC_URL,notEmpty"`
	AppURL             string     `env:"APP_URL,expand" envDefault:"${PUBLIC_URL}"`
	ExtraAppOrigins    []string   `env:"EXTRA_APP_ORIGINS"`
	TrustedProxies     []string   `env:"TRUSTED_PROXIES"`
	DatabaseURL        string     `env:"DATABASE_URL,notEmpty"`
	RedisURL           string     `env:"REDIS_URL,notEmpty"`
	SecretKey          string     `env:"SECRET_KEY"`
	WebDirectory       string     `env:"WEB_DIRECTORY"`
	LogLevel           slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	MailLimitPerClient int        `env:"MAIL_LIMIT_PER_CLIENT" envDefault:"30"`

	Mail        Mail
	Media       Media
	License     License
	SmartThings SmartThings `envPrefix:"SMARTTHINGS_"`
}

// Mail holds the SMTP settings.
type Mail struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM"`
}

// SmartThings holds the settings of the registered SmartThings app.
type SmartThings struct {
	AppID        string `env:"APP_ID,notEmpty"`
	ClientID     string `env:"CLIENT_ID,notEmpty"`
	ClientSecret string `env:"CLIENT_SECRET,notEmpty"`
	APIURL       string `env:"API_URL" envDefault:"https://api.smartthings.com/v1"`
	KeyURL       string `env:"KEY_URL" envDefault:"https://key.smartthings.com"`
}

// Load reads the settings from the process environment. Its error names every invalid setting.
func Load() (Config, error) {
	var config Config
	parseErr := env.Parse(&config)
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.AppURL = strings.TrimRight(config.AppURL, "/")
	return config, errors.Join(
		parseErr,
		validateSecretKey(config.SecretKey),
		validateOrigin("PUBLIC_URL", config.PublicURL),
		validateOrigin("APP_URL", config.AppURL),
		validateMailFrom(config.Mail.From),
	)
}

// AppOrigins returns the origins, other than the app's URL scheme, that the app runs on.
func (c Config) AppOrigins() []string {
	return append([]string{c.AppURL}, c.ExtraAppOrigins...)
}

func validateSecretKey(secretKey string) error {
	characters := []rune(secretKey)
	slices.Sort(characters)
	if len(secretKey) < minSecretLength || len(slices.Compact(characters)) < minSecretDistinctCharacters {
		return fmt.Errorf("SECRET_KEY must be at least %d random characters; generate one with `openssl rand -hex 32`", minSecretLength)
	}
	return nil
}

func validateOrigin(settingName, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" || parsed.Path != "" {
		return fmt.Errorf("%s must be an http or https origin without a path, got %q", settingName, value)
	}
	return nil
}

func validateMailFrom(value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return fmt.Errorf("MAIL_FROM must be an email address, got %q", value)
	}
	return nil
}

package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/config"
)

var requiredSettings = map[string]string{
	"PUBLIC_URL":                "https://tilelight.example/",
	"DATABASE_URL":              "postgres://localhost/tilelight",
	"REDIS_URL":                 "redis://localhost",
	"SECRET_KEY":                "8c1f4b7e2a9d06355d3e7f10b4a2c968",
	"SMTP_HOST":                 "localhost",
	"MAIL_FROM":                 "Tilelight <hello@tilelight.example>",
	"SMARTTHINGS_APP_ID":        "app",
	"SMARTTHINGS_CLIENT_ID":     "client",
	"SMARTTHINGS_CLIENT_SECRET": "secret",
}

func setRequiredSettings(t *testing.T) {
	for name, value := range requiredSettings {
		t.Setenv(name, value)
	}
}

func TestAppURLDefaultsToThePublicURL(t *testing.T) {
	setRequiredSettings(t)

	settings, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, "https://tilelight.example", settings.AppURL)
}

func TestLoadNamesEveryMissingSettingAtOnce(t *testing.T) {
	for name := range requiredSettings {
		t.Setenv(name, "")
	}

	_, err := config.Load()

	for name := range requiredSettings {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidSetting(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"SECRET_KEY", "change-me"},
		{"SECRET_KEY", strings.Repeat("ab", 32)},
		{"PUBLIC_URL", "tilelight.example"},
		{"APP_URL", "https://tilelight.example/app"},
		{"MAIL_FROM", "Tilelight"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			setRequiredSettings(t)
			t.Setenv(testCase.name, testCase.value)

			_, err := config.Load()

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}

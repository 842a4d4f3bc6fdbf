package app

import (
	"context"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"tilelight/server/api"
	"tilelight/server/internal/config"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/smartthings"
	"tilelight/server/internal/license"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/media"
)

// Dependencies holds everything outside the process that an instance uses.
type Dependencies struct {
	Config     config.Config
	Clock      clockwork.Clock
	DB         *database.DB
	Redis      *redis.Client
	Mailer     mail.Sender
	Hub        hub.Client
	MediaStore media.Store
	Verifiers  license.Verifiers
}

// OpenDependencies connects to the real services that settings name. The caller closes the result.
func OpenDependencies(ctx context.Context, settings config.Config, clock clockwork.Clock) (Dependencies, error) {
	mediaStore, err := media.NewStore(settings.Media)
	if err != nil {
		return Dependencies{}, err
	}
	verifiers, err := license.NewVerifiers(settings.License, clock)
	if err != nil {
		return Dependencies{}, err
	}
	redisClient, err := NewRedisClient(settings.RedisURL)
	if err != nil {
		return Dependencies{}, err
	}
	db, err := database.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return Dependencies{}, err
	}
	return Dependencies{
		Config:     settings,
		Clock:      clock,
		DB:         db,
		Redis:      redisClient,
		Mailer:     mail.SMTPSender{Config: settings.Mail},
		Hub:        newSmartThingsClient(settings, clock),
		MediaStore: mediaStore,
		Verifiers:  verifiers,
	}, nil
}

// Close releases the PostgreSQL and Redis connections.
func (d Dependencies) Close() error {
	d.DB.Pool.Close()
	return d.Redis.Close()
}

func newSmartThingsClient(settings config.Config, clock clockwork.Clock) *smartthings.Client {
	return smartthings.NewClient(smartthings.Settings{
		AppID:        settings.SmartThings.AppID,
		ClientID:     settings.SmartThings.ClientID,
		ClientSecret: settings.SmartThings.ClientSecret,
		APIURL:       settings.SmartThings.APIURL,
		KeyURL:       settings.SmartThings.KeyURL,
		RedirectURL:  settings.PublicURL + api.BasePath + "/hub/callback",
	}, clock)
}

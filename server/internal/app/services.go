package app

import (
	"tilelight/server/internal/access"
	"tilelight/server/internal/account"
	"tilelight/server/internal/httpapi"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/share"
	"tilelight/server/internal/stream"
)

// newServices constructs every service and registers its jobs with runner.
func newServices(dependencies Dependencies, runner *jobs.Runner) httpapi.Services {
	settings, db, clock := dependencies.Config, dependencies.DB, dependencies.Clock
	keyring := secret.NewKeyring(settings.SecretKey)
	limiter := &ratelimit.Limiter{DB: db, Clock: clock}
	publisher := &stream.Publisher{Redis: dependencies.Redis}
	accessService := &access.Service{DB: db, Clock: clock}

	accounts := &account.Service{
		DB: db, Clock: clock, Keyring: keyring, Limiter: limiter, Publisher: publisher,
		Mailer: dependencies.Mailer, MailLimitPerClient: settings.MailLimitPerClient,
	}
	shares := &share.Service{
		DB: db, Clock: clock, Keyring: keyring, Limiter: limiter, Publisher: publisher, Access: accessService,
		Jobs: runner, Mailer: dependencies.Mailer, AppURL: settings.AppURL,
	}

	accounts.RegisterJobs(runner)
	shares.RegisterJobs(runner)

	return httpapi.Services{
		Accounts: accounts,
		Shares:   shares,
	}
}

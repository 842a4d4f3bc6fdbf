package app

import (
	"tilelight/server/internal/access"
	"tilelight/server/internal/account"
	"tilelight/server/internal/device"
	"tilelight/server/internal/httpapi"
	"tilelight/server/internal/hub/gateway"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/kiosk"
	"tilelight/server/internal/license"
	"tilelight/server/internal/location"
	"tilelight/server/internal/media"
	"tilelight/server/internal/outage"
	"tilelight/server/internal/panel"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/share"
	"tilelight/server/internal/stream"
	"tilelight/server/internal/theme"
)

// newServices constructs every service and registers its jobs with runner.
func newServices(dependencies Dependencies, runner *jobs.Runner) httpapi.Services {
	settings, db, clock := dependencies.Config, dependencies.DB, dependencies.Clock
	keyring := secret.NewKeyring(settings.SecretKey)
	limiter := &ratelimit.Limiter{DB: db, Clock: clock}
	publisher := &stream.Publisher{Redis: dependencies.Redis}
	accessService := &access.Service{DB: db, Clock: clock}
	hubGateway := &gateway.Service{
		DB: db, Clock: clock, Keyring: keyring, Publisher: publisher, Hub: dependencies.Hub, Jobs: runner,
		RefreshSlots: gateway.NewRefreshSlots(db),
	}

	locations := &location.Service{
		DB: db, Clock: clock, Keyring: keyring, Limiter: limiter, Publisher: publisher, Access: accessService,
		Hub: dependencies.Hub, Gateway: hubGateway, AppOrigins: settings.AppOrigins(),
	}
	accounts := &account.Service{
		DB: db, Clock: clock, Keyring: keyring, Limiter: limiter, Publisher: publisher,
		Mailer: dependencies.Mailer, MailLimitPerClient: settings.MailLimitPerClient,
		DeleteLocations: locations.DeleteAllLocations,
	}
	outages := outage.NewMonitor(db, clock, hubGateway)
	devices := &device.Service{
		DB: db, Clock: clock, Limiter: limiter, Publisher: publisher, Access: accessService,
		Hub: dependencies.Hub, Gateway: hubGateway, Outages: outages,
	}
	licenses := &license.Service{
		DB: db, Clock: clock, Limiter: limiter, Publisher: publisher, Jobs: runner, Mailer: dependencies.Mailer,
		Verifiers: dependencies.Verifiers, AppURL: settings.AppURL, EnqueueSync: hubGateway.RequestSync,
	}
	mediaService := &media.Service{
		DB: db, Clock: clock, Keyring: keyring, Limiter: limiter, Publisher: publisher,
		Store: dependencies.MediaStore, Transcoder: media.NewTranscoder(),
	}
	panels := &panel.Service{
		DB: db, Clock: clock, Keyring: keyring, Publisher: publisher, Access: accessService, Media: mediaService,
	}
	themes := &theme.Service{DB: db, Clock: clock, Publisher: publisher}
	streams := &stream.Broker{Redis: dependencies.Redis, Clock: clock, Access: accessService, Snapshots: panels}
	kiosks := &kiosk.Service{
		DB: db, Clock: clock, Keyring: keyring, Limiter: limiter, Publisher: publisher, Access: accessService,
		Accounts: accounts, AppURL: settings.AppURL,
	}
	shares := &share.Service{
		DB: db, Clock: clock, Keyring: keyring, Limiter: limiter, Publisher: publisher, Access: accessService,
		Jobs: runner, Mailer: dependencies.Mailer, AppURL: settings.AppURL,
	}

	accounts.RegisterJobs(runner)
	hubGateway.RegisterJobs(runner)
	outages.RegisterJobs(runner)
	panels.RegisterJobs(runner)
	locations.RegisterJobs(runner)
	devices.RegisterJobs(runner)
	licenses.RegisterJobs(runner)
	mediaService.RegisterJobs(runner)
	kiosks.RegisterJobs(runner)
	shares.RegisterJobs(runner)

	return httpapi.Services{
		Accounts:  accounts,
		Panels:    panels,
		Themes:    themes,
		Streams:   streams,
		Locations: locations,
		Devices:   devices,
		Licenses:  licenses,
		Media:     mediaService,
		Kiosks:    kiosks,
		Shares:    shares,
	}
}

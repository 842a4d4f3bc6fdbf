// Package connector derives a location's connector state.
package connector

import (
	"time"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

// GetState returns the state at now. It is derived on each read, so no job has to update it.
func GetState(connector database.Connector, now time.Time) api.ConnectorState {
	switch {
	case connector.RefusedAt != nil:
		return api.ConnectorStateUnauthorized
	case connector.LicenseEndsAt != nil && now.Before(*connector.LicenseEndsAt):
		return api.ConnectorStateLicensed
	case now.Before(connector.TrialEndsAt):
		return api.ConnectorStateTrial
	default:
		return api.ConnectorStateExpired
	}
}

// RequireActive returns a licenseNeeded or reconnectNeeded error unless the state at now is trial or licensed.
func RequireActive(connector database.Connector, now time.Time) error {
	switch GetState(connector, now) {
	case api.ConnectorStateExpired:
		return apperror.New(api.ErrorCodeLicenseNeeded, "the location's trial or license has ended")
	case api.ConnectorStateUnauthorized:
		return apperror.New(api.ErrorCodeReconnectNeeded, "the hub refused the location's authorization")
	default:
		return nil
	}
}

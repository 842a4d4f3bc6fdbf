package connector_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/database"
)

func TestGetState(t *testing.T) {
	now := time.Date(2027, 3, 1, 12, 0, 0, 0, time.UTC)
	later := now.Add(time.Second)
	cases := map[string]struct {
		row      database.Connector
		expected api.ConnectorState
	}{
		"last second of the trial":  {database.Connector{TrialEndsAt: later}, api.ConnectorStateTrial},
		"end of the trial":          {database.Connector{TrialEndsAt: now}, api.ConnectorStateExpired},
		"license during the trial":  {database.Connector{TrialEndsAt: later, LicenseEndsAt: &later}, api.ConnectorStateLicensed},
		"refund during the trial":   {database.Connector{TrialEndsAt: later, LicenseEndsAt: &now}, api.ConnectorStateTrial},
		"end of the license":        {database.Connector{LicenseEndsAt: &now}, api.ConnectorStateExpired},
		"refused with a license":    {database.Connector{LicenseEndsAt: &later, RefusedAt: &now}, api.ConnectorStateUnauthorized},
		"refused without a license": {database.Connector{RefusedAt: &now}, api.ConnectorStateUnauthorized},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, connector.GetState(testCase.row, now), name)
	}
}

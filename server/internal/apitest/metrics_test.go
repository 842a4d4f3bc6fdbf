package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMetricsCountRequestsByOperation(t *testing.T) {
	t.Parallel()
	server, _ := startWithEmptyPanel(t)

	assert.HTTPBodyContains(t, server.App.MetricsHandler.ServeHTTP, http.MethodGet, "/metrics", nil,
		`tilelight_http_request_duration_seconds_count{operation="createSession",status="201"} 1`)
}

func TestMetricsCountOpenStreams(t *testing.T) {
	t.Parallel()
	server, panel := startWithEmptyPanel(t)

	panel.Location.Owner.OpenStream(panel.ID)

	assert.HTTPBodyContains(t, server.App.MetricsHandler.ServeHTTP, http.MethodGet, "/metrics", nil, "tilelight_open_streams 1")
}

func TestPublicListenerServesNoMetrics(t *testing.T) {
	t.Parallel()
	assert.NotContains(t, fetchWebPath(t, "/metrics", "").Body.String(), "tilelight_")
}

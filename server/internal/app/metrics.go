package app

import (
	"net/http"
	"net/http/pprof"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"tilelight/server/internal/database"
	"tilelight/server/internal/stream"
)

func newMetricsRegistry(db *database.DB, streams *stream.Broker) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "tilelight_open_streams", Help: "Open panel streams on this instance."},
			func() float64 { return float64(streams.CountStreams()) },
		),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "tilelight_database_connections_in_use", Help: "Acquired PostgreSQL connections."},
			func() float64 { return float64(db.Pool.Stat().AcquiredConns()) },
		),
	)
	return registry
}

// newMetricsHandler serves registry and Go's profiles. Neither is authenticated, so they have their own listener.
func newMetricsHandler(registry *prometheus.Registry) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}

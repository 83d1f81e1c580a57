package app

import (
	"context"
	"log/slog"
	"math"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

func (a *App) wireMetrics() error {
	a.requestDurations = prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "needlebook_http_request_duration_seconds",
		Help:    "Duration of HTTP requests.",
		Buckets: []float64{.001, .0025, .005, .01, .025, .05, .1, .25, .5, 1, 2.5, 10, 60},
	}, []string{"route", "status"})

	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		a.requestDurations,
		prometheus.NewCounterFunc(prometheus.CounterOpts{
			Name: "needlebook_sql_statements_total",
			Help: "SQL statements sent by this replica, including BEGIN and COMMIT.",
		}, func() float64 { return float64(a.Statements.Count()) }),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "needlebook_outbox_age_seconds",
			Help: "Time for which the oldest due delivery has waited. NaN when the query fails.",
		}, a.measureOutboxAgeSeconds),
	)
	a.MetricsHandler = promhttp.HandlerFor(registry, promhttp.HandlerOpts{})
	return nil
}

func (a *App) measureOutboxAgeSeconds() float64 {
	ctx, cancel := context.WithTimeout(context.Background(), probeTimeout)
	defer cancel()
	age, err := a.Services.Deliveries.MeasureOldestDueAge(ctx)
	if err != nil {
		slog.ErrorContext(ctx, "outbox age was not measured", "error", err)
		return math.NaN()
	}
	return age.Seconds()
}

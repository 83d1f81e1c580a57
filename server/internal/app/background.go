package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"needlebook/server/internal/database"
)

// job is a periodic sweep. Any number of replicas may run it at the same time.
type job struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

func (a *App) addJob(name string, interval time.Duration, run func(context.Context) error) {
	a.jobs = append(a.jobs, job{name: name, interval: interval, run: run})
}

// RunWorkers runs the database listener and the long-running workers. It returns once ctx has
// ended and they have stopped.
func (a *App) RunWorkers(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { database.Listen(ctx, a.settings.DatabaseURL, a.subscribersByChannel) })
	for _, runWorker := range a.workers {
		group.Go(func() { runWorker(ctx) })
	}
	group.Wait()
}

// RunScheduler runs each job at its interval. It returns once ctx has ended and no job is running.
func (a *App) RunScheduler(ctx context.Context) {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	// Recover must be the inner wrapper: otherwise one panic makes the job skip forever.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, scheduled := range a.jobs {
		scheduler.Schedule(cron.Every(scheduled.interval), cron.FuncJob(func() {
			if err := scheduled.run(ctx); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "job failed", "job", scheduled.name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunJobsOnce runs every job in reverse wiring order, so that the jobs that queue deliveries or
// delete images run before the sweeps that send and erase them.
func (a *App) RunJobsOnce(ctx context.Context) error {
	var errs []error
	for _, scheduled := range slices.Backward(a.jobs) {
		if err := scheduled.run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run job %s: %w", scheduled.name, err))
		}
	}
	return errors.Join(errs...)
}

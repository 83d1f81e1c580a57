package delivery

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"needlebook/server/internal/model"
)

const (
	// maxConcurrentSends applies to each channel of each Worker.
	maxConcurrentSends = 48
	// minLeaseCount is the free capacity at which a backlog is leased again, so that its sends share a statement.
	minLeaseCount   = 8
	minPollInterval = 2 * time.Millisecond
	maxPollInterval = 200 * time.Millisecond
)

// Worker sends due deliveries. Each channel has its own loop and capacity, so that a slow channel
// delays no other. It implements database.Subscriber for NotifyChannel.
type Worker struct {
	service          *Service
	wakeupsByChannel map[model.Channel]chan struct{}
}

// NewWorker returns a worker that is idle until Run.
func NewWorker(service *Service) *Worker {
	return &Worker{service: service, wakeupsByChannel: map[model.Channel]chan struct{}{
		model.ChannelEmail:    make(chan struct{}, 1),
		model.ChannelWhatsapp: make(chan struct{}, 1),
	}}
}

// Run returns once ctx has ended and every send in flight has finished and been recorded.
func (w *Worker) Run(ctx context.Context) {
	var loops sync.WaitGroup
	for channel := range w.wakeupsByChannel {
		loops.Go(func() { w.dispatchChannel(ctx, channel) })
	}
	loops.Wait()
}

// HandleNotification wakes the loop of the channel that payload names.
func (w *Worker) HandleNotification(payload string) { w.wakeChannel(model.Channel(payload)) }

// HandleConnect wakes every loop, because notifications may have been missed.
func (w *Worker) HandleConnect() { w.wakeAllChannels() }

func (w *Worker) wakeAllChannels() {
	for channel := range w.wakeupsByChannel {
		w.wakeChannel(channel)
	}
}

func (w *Worker) wakeChannel(channel model.Channel) {
	select {
	case w.wakeupsByChannel[channel] <- struct{}{}:
	default:
	}
}

func (w *Worker) dispatchChannel(ctx context.Context, channel model.Channel) {
	// Shutdown must neither abandon a lease nor interrupt a send.
	detachedCtx := context.WithoutCancel(ctx)
	semaphore := make(chan struct{}, maxConcurrentSends)
	var attempts sync.WaitGroup
	defer attempts.Wait()

	for ctx.Err() == nil {
		if capacity := maxConcurrentSends - len(semaphore); capacity >= minLeaseCount {
			rows, err := w.service.leaseDue(detachedCtx, channel, capacity)
			if err != nil {
				slog.ErrorContext(ctx, "outbox cannot lease deliveries", "error", err)
			}
			for _, row := range rows {
				semaphore <- struct{}{}
				attempts.Go(func() {
					w.service.runAttempt(detachedCtx, row)
					<-semaphore
					w.wakeChannel(channel)
				})
			}
		}
		select {
		case <-ctx.Done():
		case <-w.wakeupsByChannel[channel]:
		}
	}
}

// SendDue sends what no notification announces: retries and expired leases. It returns once every
// due delivery has been attempted, those in flight on other workers too.
func (s *Service) SendDue(ctx context.Context) error {
	if hasDue, err := s.hasDueDelivery(ctx); err != nil || !hasDue {
		return err
	}
	worker := NewWorker(s)
	workerCtx, stopWorker := context.WithCancel(ctx)
	var group sync.WaitGroup
	group.Go(func() { worker.Run(workerCtx) })
	defer group.Wait()
	defer stopWorker()

	for interval := minPollInterval; ; interval = min(2*interval, maxPollInterval) {
		time.Sleep(interval)
		if hasDue, err := s.hasDueDelivery(ctx); err != nil || !hasDue {
			return err
		}
		worker.wakeAllChannels()
	}
}

func (s *Service) hasDueDelivery(ctx context.Context) (bool, error) {
	var hasDue bool
	if err := s.DB.WithContext(ctx).Raw("SELECT EXISTS (?)", s.queryDue(ctx).Select("1")).Scan(&hasDue).Error; err != nil {
		return false, fmt.Errorf("check for due deliveries: %w", err)
	}
	return hasDue, nil
}

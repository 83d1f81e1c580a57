package demo

import (
	"context"
	"fmt"
	"time"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
)

const (
	hourlyRateMinor int64 = 140_00
	depositMinor    int64 = 100_00
)

// slot is the time of an appointment. dayOffset and hour are those of script.resolveWorkday.
type slot struct{ dayOffset, hour, hourCount int }

func (s slot) computePriceMinor() int64 { return int64(s.hourCount) * hourlyRateMinor }

func (s *script) resolveStart(booked slot) time.Time {
	return s.resolveWorkday(booked.dayOffset, booked.hour)
}

func (s *script) resolveEnd(booked slot) time.Time {
	return s.resolveWorkday(booked.dayOffset, booked.hour+booked.hourCount)
}

// offerSlots takes the duration from the first of slots.
func (r *requestScript) offerSlots(priceMinor int64, slots ...slot) *requestScript {
	input := booking.OfferInput{
		DurationMin: slots[0].hourCount * 60,
		Pricing:     &payment.Pricing{PriceMinor: &priceMinor, DepositMinor: new(depositMinor)},
	}
	for _, offered := range slots {
		input.Starts = append(input.Starts, r.resolveStart(offered))
	}
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		_, err := r.Bookings.CreateOffer(ctx, request.ArtistID, request.ID, input)
		return err
	})
}

func (r *requestScript) pickFirstSlot() *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		var offer model.SlotOffer
		if err := r.replica.DB.WithContext(ctx).Take(&offer, "request_id = ? AND state = ?", request.ID, model.OfferOpen).Error; err != nil {
			return fmt.Errorf("load open slot offer: %w", err)
		}
		return r.Bookings.PickSlot(ctx, offer.Token, offer.Starts[0])
	})
}

// bookSlot confirms the request at the hourly rate, and leaves its deposit unpaid.
func (r *requestScript) bookSlot(booked slot) *requestScript {
	return r.offerSlots(booked.computePriceMinor(), booked).pickFirstSlot()
}

func (r *requestScript) addAppointment(booked slot, kind model.AppointmentKind) *requestScript {
	input := booking.AppointmentInput{StartAt: r.resolveStart(booked), DurationMin: booked.hourCount * 60, Kind: kind, NotifyClient: true}
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		_, err := r.Bookings.AddAppointment(ctx, request.ArtistID, request.ID, input)
		return err
	})
}

// attendAppointment signs the consent form the day before, checks the ID and completes the appointment.
func (r *requestScript) attendAppointment(booked slot) *requestScript {
	return r.setTime(r.resolveStart(booked).Add(-19*time.Hour-23*time.Minute)).signConsentForm(booked).
		setTime(r.resolveStart(booked)).checkID(booked).
		closeAppointment(booked, booking.AppointmentStatusInput{To: model.AppointmentCompleted})
}

// closeAppointment runs at the end of booked.
func (r *requestScript) closeAppointment(booked slot, input booking.AppointmentStatusInput) *requestScript {
	return r.setTime(r.resolveEnd(booked)).addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		appointment, err := r.loadAppointment(ctx, booked)
		if err != nil {
			return err
		}
		_, err = r.Bookings.ChangeAppointmentStatus(ctx, request.ArtistID, appointment.ID, input)
		return err
	})
}

func (r *requestScript) loadAppointment(ctx context.Context, booked slot) (model.Appointment, error) {
	var appointment model.Appointment
	startAt := r.resolveStart(booked)
	if err := r.replica.DB.WithContext(ctx).Take(&appointment, "request_id = ? AND start_at = ?", r.requestID, startAt).Error; err != nil {
		return appointment, fmt.Errorf("load appointment at %s: %w", startAt, err)
	}
	return appointment, nil
}

func (r *requestScript) recordPayment(kind model.PaymentKind, amountMinor int64, note string) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		_, err := r.Payments.RecordPayment(ctx, request.ArtistID, request.ID, payment.EntryInput{Kind: kind, AmountMinor: amountMinor, Note: note})
		return err
	})
}

func (r *requestScript) recordDeposit() *requestScript {
	return r.recordPayment(model.PaymentReceived, depositMinor, "Bank transfer")
}

func (r *requestScript) reportDepositPaid() *requestScript {
	return r.addRequestStep(r.Payments.ReportDepositPaid)
}

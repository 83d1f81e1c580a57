package demo

import (
	"context"
	"time"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/client"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
)

// bookingLeadTime separates a routine submission from its appointment. It puts the submission of
// the latest slot of routineBookings in the past.
const bookingLeadTime = 19*24*time.Hour + 97*time.Minute

var routineBookings = []struct {
	slot                                            slot
	name, contact, idea, placement, sizeCm, artwork string
}{
	{slot{-14, 11, 3}, "Elif Kaya", "+493023125140", "A lotus with fine chains", "Back", "15", "lotus"},
	{slot{-9, 13, 4}, "Ben Adeyemi", "ben.adeyemi@example.com", "A mandala around the elbow", "Upper arm", "18", "mandala"},
	{slot{-7, 10, 2}, "Marta Silva", "marta.silva@example.com", "A small summer bouquet", "Ankle", "9", "daisies"},
	{slot{-5, 14, 3}, "Henrik Dahl", "+493023125141", "A dagger through a peony", "Forearm", "17", "dagger"},
	{slot{-2, 10, 3}, "Zoe Papadaki", "zoe.papadaki@example.com", "An emperor moth above the knee", "Thigh", "14", "moth"},
	{slot{-1, 12, 2}, "Samir Aziz", "+493023125142", "The Atlas mountains", "Calf", "11", "mountains"},
	{slot{1, 10, 3}, "Nina Petrova", "nina.petrova@example.com", "A fern along the collarbone", "Chest", "16", "fern"},
	{slot{1, 15, 2}, "Paul Richter", "+493023125143", "A compass sun", "Upper arm", "10", "sun"},
	{slot{2, 11, 4}, "Isabel Duarte", "isabel.duarte@example.com", "Half a mandala under the shoulder blade", "Back", "21", "mandala"},
	{slot{5, 10, 2}, "Mei Lin", "+493023125144", "A lotus for my mother", "Forearm", "9", "lotus"},
	{slot{7, 14, 3}, "Jakob Stein", "jakob.stein@example.com", "A hawk moth with its wings spread", "Chest", "16", "moth"},
	{slot{10, 11, 3}, "Tara Byrne", "tara.byrne@example.com", "Wildflowers from the Burren", "Thigh", "18", "daisies"},
}

// addBookings adds the requests that have or had an appointment.
func (s *script) addBookings() {
	for _, row := range routineBookings {
		s.addRoutineBooking(row.slot, submission{
			name: row.name, contact: row.contact, idea: row.idea, placement: row.placement, sizeCm: row.sizeCm, artwork: []string{row.artwork},
		})
	}
	s.addRoutineBooking(slot{0, 10, 2}, submission{
		name: "Lena Fischer", contact: "lena.fischer@example.com", placement: "Ribs", sizeCm: "12", budget: "300",
		idea: "Daisies, loose and a little windswept", allergies: "Plasters", artwork: []string{"daisies"},
	}).setTime(s.resolveWorkday(-3, 19)).
		receiveMessage("Is there anything I should do to prepare?").
		sendMessage("Eat well beforehand, and wear something that opens at the front.").
		updateClient(client.Patch{Allergies: new("Plasters"), Notes: new("Wrap with cling film and paper tape.")})
	s.addRoutineBooking(slot{5, 14, 2}, submission{
		name: "Rosa Jiménez", contact: "rosa.jimenez@example.com", placement: "Shoulder", flashTitle: "Eclipse",
	})
	s.addRoutineBooking(slot{-38, 11, 3}, submission{
		name: "Hannah Vogel", contact: "hannah.vogel@example.com", placement: "Forearm", sizeCm: "17", budget: "450",
		idea: "A single fern frond, wrist to elbow", artwork: []string{"fern"},
	}).setTime(s.subtractHours(4.3)).submitHealedPhoto("All healed, and I still can’t stop looking at it. Thank you!", "fern")

	s.addSleeve()
	s.addUnpaidDeposits()
	s.addCancellations()
	s.addWalkIn()
}

// addRoutineBooking takes a request from submission to completion, as far as s.now allows.
func (s *script) addRoutineBooking(booked slot, input submission) *requestScript {
	submittedAt := s.resolveStart(booked).Add(-bookingLeadTime)
	return s.submitRequest(submittedAt, input).
		setTime(submittedAt.Add(5*time.Hour)).bookSlot(booked).recordDeposit().
		attendAppointment(booked).
		recordPayment(model.PaymentReceived, booked.computePriceMinor()-depositMinor, "Card").
		changeStatus(model.RequestCompleted)
}

func (s *script) addSleeve() {
	slots := []slot{{-12, 14, 4}, {0, 14, 4}, {12, 14, 4}, {24, 14, 4}, {36, 14, 4}}
	request := s.submitRequest(s.resolveWorkday(-30, 20), submission{
		name: "Arjun Rao", contact: "+493023125150", placement: "Upper arm", sizeCm: "55", budget: "3000",
		idea: "A full ornamental sleeve, built around a mandala on the shoulder", artwork: []string{"mandala", "sun"},
	}).setTime(s.resolveWorkday(-29, 9)).changeStatus(model.RequestConsultation).
		sendMessage("Hi Arjun, I’d plan five sittings of four hours, two weeks apart. Does that work for you?").
		receiveMessage("Perfect. Afternoons are best.").
		sendMessage("Afternoons it is. Here’s the first, and I’ll add the others.").
		offerSlots(2800_00, slots[0]).pickFirstSlot().recordDeposit().
		updateRequest(booking.RequestPatch{PlannedAppointmentCount: new(len(slots))}).
		updateClient(client.Patch{Notes: new("Comes in from Potsdam. Likes a break every 90 minutes.")})
	for _, booked := range slots[1:] {
		request.addAppointment(booked, model.AppointmentTattoo)
	}
	for _, booked := range slots[:2] {
		request.attendAppointment(booked).recordPayment(model.PaymentReceived, booked.computePriceMinor(), "Card")
	}
}

// addUnpaidDeposits adds one overdue deposit and two that are due, one of them reported as paid.
func (s *script) addUnpaidDeposits() {
	s.submitRequest(s.subtractHours(150), submission{
		name: "Viktor Horváth", contact: "viktor.horvath@example.com", placement: "Calf", sizeCm: "18", budget: "450",
		idea: "A sabre with oak leaves", artwork: []string{"dagger"},
	}).setTime(s.subtractHours(96)).bookSlot(slot{4, 10, 3})

	s.submitRequest(s.subtractHours(74), submission{
		name: "Leila Farouk", contact: "+493023125151", placement: "Ribs", sizeCm: "13", budget: "300",
		idea: "An olive branch that follows the rib", artwork: []string{"fern"},
	}).setTime(s.subtractHours(26)).bookSlot(slot{8, 12, 2}).
		setTime(s.subtractHours(2.8)).reportDepositPaid()

	s.submitRequest(s.subtractHours(71), submission{
		name: "Emil Sørensen", contact: "emil.sorensen@example.com", placement: "Shoulder", sizeCm: "15", budget: "400",
		idea: "A black sun with long rays", artwork: []string{"sun"},
	}).setTime(s.subtractHours(22)).bookSlot(slot{14, 13, 3})
}

// addCancellations adds a no-show who forfeits the deposit, and a cancellation with a refund.
func (s *script) addCancellations() {
	missed := slot{-4, 11, 2}
	s.submitRequest(s.resolveWorkday(-18, 22), submission{
		name: "Kevin Lorenz", contact: "kevin.lorenz@example.com", placement: "Forearm", sizeCm: "10",
		idea: "Three peaks in a diamond", artwork: []string{"mountains"},
	}).setTime(s.resolveWorkday(-17, 9)).bookSlot(missed).recordDeposit().
		closeAppointment(missed, booking.AppointmentStatusInput{To: model.AppointmentCancelled, IsNoShow: true}).
		recordPayment(model.PaymentForfeit, depositMinor, "Didn’t turn up").
		applyStatusChange(booking.StatusChangeInput{To: model.RequestCancelled})

	s.submitRequest(s.resolveWorkday(-15, 12), submission{
		name: "Sofia Berg", contact: "+493023125152", placement: "Ankle", sizeCm: "8",
		idea: "A small lotus", artwork: []string{"lotus"},
	}).setTime(s.resolveWorkday(-14, 9)).bookSlot(slot{11, 11, 2}).recordDeposit().
		setTime(s.resolveWorkday(-2, 18)).
		receiveMessage("I’ve just found out I’m pregnant, so the lotus will have to wait!").
		sendMessage("Congratulations, Sofia! I’ll send your deposit back today and keep the drawing for you.").
		recordPayment(model.PaymentRefund, depositMinor, "Cancelled in good time").
		changeStatus(model.RequestCancelled)
}

func (s *script) addWalkIn() {
	booked := slot{-2, 15, 1}
	request := &requestScript{script: s, requestID: database.NewID(), submission: submission{name: "Charlie Webb"}}
	s.addStep(s.resolveStart(booked), func(ctx context.Context) error {
		selection := booking.ClientSelection{New: &client.Input{Name: request.submission.name}}
		_, err := s.Bookings.CreateManualBooking(ctx, s.artist.ID, selection, booking.ManualBooking{
			ID: &request.requestID, Idea: "Three small stars", Placement: "Wrist",
			StartAt: s.resolveStart(booked), DurationMin: booked.hourCount * 60,
			Pricing: &payment.Pricing{PriceMinor: new(booked.computePriceMinor())},
		})
		return err
	})
	request.setTime(s.resolveEnd(booked)).
		recordPayment(model.PaymentReceived, booked.computePriceMinor(), "Cash").
		changeStatus(model.RequestCompleted)
}

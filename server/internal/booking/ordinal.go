package booking

import "needlebook/server/internal/model"

// ComputeOrdinal returns the 1-based index of appointment among the tattoo appointments that are
// not cancelled, or 0 when it is not one of them. appointments are those of its request.
func ComputeOrdinal(appointments []model.Appointment, appointment model.Appointment) int {
	if !isNumbered(appointment) {
		return 0
	}
	ordinal := 1
	for _, other := range appointments {
		if isNumbered(other) && other.StartAt.Before(appointment.StartAt) {
			ordinal++
		}
	}
	return ordinal
}

// CountPlannedAppointments returns the planned count of request, raised to the highest ordinal of its appointments.
func CountPlannedAppointments(request model.BookingRequest, appointments []model.Appointment) int {
	return max(request.PlannedAppointmentCount, countNumberedAppointments(appointments))
}

func countNumberedAppointments(appointments []model.Appointment) int {
	count := 0
	for _, appointment := range appointments {
		if isNumbered(appointment) {
			count++
		}
	}
	return count
}

func isNumbered(appointment model.Appointment) bool {
	return appointment.Kind == model.AppointmentTattoo && appointment.Status != model.AppointmentCancelled
}

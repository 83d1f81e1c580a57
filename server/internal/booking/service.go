// Package booking keeps requests, their status transitions, slot offers and appointments.
package booking

// Service keeps requests, their status transitions, slot offers and appointments.
type Service struct{}

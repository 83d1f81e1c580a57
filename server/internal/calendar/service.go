// Package calendar writes appointments as iCalendar feeds and invitations.
package calendar

// Service writes appointments as iCalendar feeds and invitations.
type Service struct{}

// Package waitlist keeps the addresses to mail when an intake opens.
package waitlist

// Service keeps the addresses to mail when an intake opens.
type Service struct{}

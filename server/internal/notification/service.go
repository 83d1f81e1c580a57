// Package notification keeps the notification feed of each artist.
package notification

// Service keeps the notification feed of each artist.
type Service struct{}

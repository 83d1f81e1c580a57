// Package healedphoto keeps the healed photos that clients upload.
package healedphoto

// Service keeps the healed photos that clients upload.
type Service struct{}

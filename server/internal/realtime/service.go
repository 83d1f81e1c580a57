// Package realtime pushes events to the WebSockets of artists.
package realtime

// Service pushes events to the WebSockets of artists.
type Service struct{}

// Package chat keeps the thread of each request.
package chat

// Service keeps the thread of each request.
type Service struct{}

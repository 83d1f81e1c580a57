// Package delivery runs the outbox and its retries.
package delivery

// Service runs the outbox and its retries.
type Service struct{}

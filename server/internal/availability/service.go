// Package availability keeps hours and blocks, and computes free slots.
package availability

// Service keeps hours and blocks, and computes free slots.
type Service struct{}

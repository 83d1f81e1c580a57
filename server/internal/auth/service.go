// Package auth signs users in and issues their tokens.
package auth

// Service signs users in and issues their tokens.
type Service struct{}

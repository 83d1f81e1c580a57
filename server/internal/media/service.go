// Package media processes, stores and serves images.
package media

// Service processes, stores and serves images.
type Service struct{}

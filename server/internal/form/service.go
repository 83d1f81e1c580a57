// Package form keeps form versions and validates answers against them.
package form

// Service keeps form versions and validates answers against them.
type Service struct{}

// Package account runs what spans every package: onboarding, the studio summary and erasure.
package account

// Service runs what spans every package: onboarding, the studio summary and erasure.
type Service struct{}

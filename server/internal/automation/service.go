// Package automation keeps the automation templates and their scheduled sends.
package automation

// Service keeps the automation templates and their scheduled sends.
type Service struct{}

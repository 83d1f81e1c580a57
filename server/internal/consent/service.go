// Package consent keeps consent forms and signed records.
package consent

// Service keeps consent forms and signed records.
type Service struct{}

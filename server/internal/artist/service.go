// Package artist keeps profiles, their FAQs and their intake.
package artist

// Service keeps profiles, their FAQs and their intake.
type Service struct{}

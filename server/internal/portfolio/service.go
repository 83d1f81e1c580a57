// Package portfolio keeps portfolio items and flash designs.
package portfolio

// Service keeps portfolio items and flash designs.
type Service struct{}

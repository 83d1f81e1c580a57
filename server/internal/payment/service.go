// Package payment keeps prices, deposits and the payment ledger.
package payment

// Service keeps prices, deposits and the payment ledger.
type Service struct{}

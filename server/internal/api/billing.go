package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
)

// UpdatePricing implements PUT /requests/{id}/pricing.
func (s *Server) UpdatePricing(ctx context.Context, request contract.UpdatePricingRequestObject) (contract.UpdatePricingResponseObject, error) {
	billing, err := s.Payments.UpdatePricing(ctx, getArtistID(ctx), request.ID, decodePricing(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdatePricing200JSONResponse(encodeBilling(billing)), nil
}

// RecordPayment implements POST /requests/{id}/payments.
func (s *Server) RecordPayment(ctx context.Context, request contract.RecordPaymentRequestObject) (contract.RecordPaymentResponseObject, error) {
	billing, err := s.Payments.RecordPayment(ctx, getArtistID(ctx), request.ID, payment.EntryInput{
		ID:          request.Body.ID,
		Kind:        model.PaymentKind(request.Body.Kind),
		AmountMinor: request.Body.AmountMinor,
		Note:        getOrDefault(request.Body.Note, ""),
	})
	if err != nil {
		return nil, err
	}
	return contract.RecordPayment201JSONResponse(encodeBilling(billing)), nil
}

// DeletePayment implements DELETE /payments/{id}.
func (s *Server) DeletePayment(ctx context.Context, request contract.DeletePaymentRequestObject) (contract.DeletePaymentResponseObject, error) {
	if err := s.Payments.DeletePayment(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeletePayment204Response{}, nil
}

func decodePricing(pricing contract.Pricing) payment.Pricing {
	return payment.Pricing{PriceMinor: pricing.PriceMinor, DepositMinor: pricing.DepositMinor, DepositDueAt: pricing.DepositDueAt}
}

func encodeBilling(billing payment.Billing) contract.Billing {
	return contract.Billing{
		Currency:                billing.Currency,
		PriceMinor:              billing.PriceMinor,
		DepositMinor:            billing.DepositMinor,
		DepositDueAt:            billing.DepositDueAt,
		DepositState:            contract.DepositState(billing.DepositState),
		DepositOutstandingMinor: billing.DepositOutstandingMinor,
		DepositReportedAt:       billing.DepositReportedAt,
		PaidMinor:               billing.PaidMinor,
		BalanceMinor:            billing.BalanceMinor,
		Payments:                mapSlice(billing.Payments, encodePayment),
	}
}

func encodePayment(entry model.Payment) contract.Payment {
	return contract.Payment{
		ID:          entry.ID,
		RequestID:   entry.RequestID,
		Kind:        contract.PaymentKind(entry.Kind),
		AmountMinor: entry.AmountMinor,
		Currency:    entry.Currency,
		Note:        entry.Note,
		RecordedAt:  entry.RecordedAt,
	}
}

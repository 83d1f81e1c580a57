package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/payment"
)

// SendDepositReminder implements POST /requests/{id}/deposit-reminders.
func (s *Server) SendDepositReminder(ctx context.Context, request contract.SendDepositReminderRequestObject) (contract.SendDepositReminderResponseObject, error) {
	if err := s.Payments.SendReminder(ctx, getArtistID(ctx), request.ID, request.Body.ID); err != nil {
		return nil, err
	}
	return contract.SendDepositReminder202Response{}, nil
}

// ListDeposits implements GET /deposits.
func (s *Server) ListDeposits(ctx context.Context, request contract.ListDepositsRequestObject) (contract.ListDepositsResponseObject, error) {
	page, err := s.Payments.ListDeposits(ctx, getArtistID(ctx), decodePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListDeposits200JSONResponse{Items: mapSlice(page.Items, s.encodeDeposit), NextCursor: encodeCursor(page.NextCursor)}, nil
}

// ListPayments implements GET /payments.
func (s *Server) ListPayments(ctx context.Context, request contract.ListPaymentsRequestObject) (contract.ListPaymentsResponseObject, error) {
	params := request.Params
	page, err := s.Payments.ListPayments(ctx, getArtistID(ctx), params.Month, decodePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListPayments200JSONResponse{Items: mapSlice(page.Items, encodeListedPayment), NextCursor: encodeCursor(page.NextCursor)}, nil
}

// ListPaymentTotals implements GET /payment-totals.
func (s *Server) ListPaymentTotals(ctx context.Context, request contract.ListPaymentTotalsRequestObject) (contract.ListPaymentTotalsResponseObject, error) {
	totals, err := s.Payments.ListTotals(ctx, getArtistID(ctx), request.Params.Month)
	if err != nil {
		return nil, err
	}
	return contract.ListPaymentTotals200JSONResponse{Items: mapSlice(totals, encodePaymentTotal)}, nil
}

func (s *Server) encodeDeposit(deposit payment.Deposit) contract.Deposit {
	return contract.Deposit{
		RequestID:         deposit.RequestID,
		ClientName:        deposit.Client.Name,
		ThumbnailURL:      s.encodeThumbnailURL(deposit.CoverImageID),
		DepositState:      contract.DepositState(deposit.State),
		OutstandingMinor:  deposit.OutstandingMinor,
		Currency:          deposit.Currency,
		DepositDueAt:      deposit.DepositDueAt,
		DepositReportedAt: deposit.DepositReportedAt,
		DepositRemindedAt: deposit.DepositRemindedAt,
		NextAppointmentAt: deposit.NextAppointmentAt,
		CanRemind:         deposit.CanRemind,
	}
}

func encodeListedPayment(entry payment.ListedPayment) contract.Payment {
	encoded := encodePayment(entry.Payment)
	encoded.ClientName = entry.ClientName
	return encoded
}

func encodePaymentTotal(total payment.Total) contract.PaymentTotal {
	return contract.PaymentTotal{
		Currency:       total.Currency,
		ReceivedMinor:  total.ReceivedMinor,
		RefundedMinor:  total.RefundedMinor,
		ForfeitedMinor: total.ForfeitedMinor,
		DueMinor:       total.DueMinor,
		OverdueMinor:   total.OverdueMinor,
	}
}

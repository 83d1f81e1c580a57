package web

import (
	"cmp"
	"context"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
)

// billingView leaves out the ledger, whose notes are private to the artist.
type billingView struct {
	Heading      string
	Details      []string
	IsSettled    bool
	Instructions string
	// ReportPath is set while the client can report having paid.
	ReportPath string
}

func (h *Handler) reportDepositPaid(c *gin.Context, view booking.ClientView) error {
	if err := h.Payments.ReportDepositPaid(c.Request.Context(), view.Request); err != nil {
		return err
	}
	return redirectAfterPost(c, buildClientBookingPath(view.Request)+"#deposit")
}

// loadBillingView returns nil unless the request is confirmed or completed and involves money.
func (h *Handler) loadBillingView(ctx context.Context, view booking.ClientView) (*billingView, error) {
	if view.Request.Status != model.RequestConfirmed && view.Request.Status != model.RequestCompleted {
		return nil, nil
	}
	billing, err := h.Payments.LoadBilling(h.DB.WithContext(ctx), view.Request)
	if err != nil {
		return nil, err
	}
	if billing.DepositState.IsPayable() {
		return buildPayableDepositView(view, billing), nil
	}
	return buildBalanceView(billing), nil
}

func buildPayableDepositView(view booking.ClientView, billing payment.Billing) *billingView {
	deposit := display.FormatMoney(billing.DepositOutstandingMinor, billing.Currency) + " deposit"
	result := &billingView{Heading: deposit + " due"}
	if billing.DepositReportedAt != nil {
		result.Heading = deposit + " marked as paid"
		result.Details = []string{"Waiting for " + view.Artist.DisplayName + " to confirm it has arrived"}
		result.Instructions = view.Artist.PaymentInstructions
	} else {
		duePrefix := "By "
		if billing.DepositState == payment.DepositOverdue {
			result.Heading, duePrefix = deposit+" overdue", "It was due "
		}
		if billing.DepositDueAt != nil {
			result.Details = []string{duePrefix + display.NewArtistFormatter(view.Artist).FormatDateTime(*billing.DepositDueAt)}
		}
		result.Instructions = cmp.Or(view.Artist.PaymentInstructions, "Ask "+view.Artist.DisplayName+" below how to pay.")
		result.ReportPath = buildClientBookingPath(view.Request) + "/deposit"
	}
	if billing.BalanceMinor != nil && *billing.BalanceMinor > billing.DepositOutstandingMinor {
		remainder := display.FormatMoney(*billing.BalanceMinor-billing.DepositOutstandingMinor, billing.Currency)
		result.Details = append(result.Details, remainder+" left to pay after that")
	}
	return result
}

func buildBalanceView(billing payment.Billing) *billingView {
	var paid, balance string
	if billing.PaidMinor > 0 {
		paid = display.FormatMoney(billing.PaidMinor, billing.Currency) + " paid"
	}
	if billing.BalanceMinor != nil && *billing.BalanceMinor > 0 {
		balance = display.FormatMoney(*billing.BalanceMinor, billing.Currency) + " left to pay"
	}
	details := []string{joinDetails(paid, balance)}
	switch {
	case paid == "" && balance == "":
		return nil
	case billing.BalanceMinor != nil && balance == "":
		return &billingView{Heading: "Paid in full", Details: details, IsSettled: true}
	case billing.DepositState == payment.DepositPaid:
		return &billingView{Heading: "Deposit received", Details: details, IsSettled: true}
	default:
		return &billingView{Heading: "Balance", Details: details}
	}
}

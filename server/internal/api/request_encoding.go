package api

import (
	"needlebook/server/internal/booking"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

func decodeRequestFilter(params contract.ListRequestsParams) booking.Filter {
	decodeStatus := func(status contract.RequestStatus) model.RequestStatus { return model.RequestStatus(status) }
	return booking.Filter{
		Statuses:       mapSlice(getOrDefault(params.Status, nil), decodeStatus),
		Search:         getOrDefault(params.Search, ""),
		Placement:      getOrDefault(params.Placement, ""),
		ClientID:       params.ClientID,
		MinSizeCm:      params.MinSizeCm,
		MaxSizeCm:      params.MaxSizeCm,
		MinBudgetMinor: params.MinBudgetMinor,
		MaxBudgetMinor: params.MaxBudgetMinor,
		IsShortlisted:  params.IsShortlisted,
	}
}

func decodeMessageOptions(notifyClient *bool, template *string) booking.MessageOptions {
	return booking.MessageOptions{NotifyClient: getOrDefault(notifyClient, true), Template: template}
}

func (s *Server) encodeRequestSummary(summary booking.Summary) contract.RequestSummary {
	return contract.RequestSummary{
		ID:                summary.ID,
		Status:            contract.RequestStatus(summary.Status),
		ClientID:          summary.ClientID,
		ClientName:        summary.ClientName,
		Idea:              summary.Idea,
		Placement:         summary.Placement,
		SizeCm:            summary.SizeCm,
		BudgetMinor:       summary.BudgetMinor,
		Currency:          summary.Currency,
		ThumbnailURL:      s.encodeThumbnailURL(summary.CoverImageID),
		IsFlash:           summary.FlashDesignID != nil,
		IsFirstTattoo:     summary.IsFirstTattoo,
		IsShortlisted:     summary.IsShortlisted,
		HasUnreadMessages: summary.HasUnreadMessages,
		SubmittedAt:       summary.SubmittedAt,
		UpdatedAt:         summary.UpdatedAt,
	}
}

func (s *Server) encodeRequest(detail booking.Detail) contract.BookingRequest {
	encodeAnswer := func(answer form.Answer) contract.Answer { return s.encodeAnswer(answer, detail.Currency) }
	encodeAction := func(action booking.RequestAction) contract.RequestAction { return contract.RequestAction(action) }
	return contract.BookingRequest{
		ID:                detail.ID,
		Status:            contract.RequestStatus(detail.Status),
		ClientID:          detail.ClientID,
		ClientName:        detail.ClientName,
		Idea:              detail.Idea,
		Placement:         detail.Placement,
		SizeCm:            detail.SizeCm,
		BudgetMinor:       detail.BudgetMinor,
		Currency:          detail.Currency,
		ThumbnailURL:      s.encodeThumbnailURL(detail.CoverImageID),
		IsFlash:           detail.FlashDesignID != nil,
		IsFirstTattoo:     detail.IsFirstTattoo,
		IsShortlisted:     detail.IsShortlisted,
		HasUnreadMessages: detail.HasUnreadMessages,
		SubmittedAt:       detail.SubmittedAt,
		UpdatedAt:         detail.UpdatedAt,

		Source:                  contract.RequestSource(detail.Source),
		Client:                  encodeClient(detail.Client),
		FormVersionID:           detail.FormVersionID,
		Answers:                 mapSlice(detail.Answers, encodeAnswer),
		StatusChanges:           mapSlice(detail.StatusChanges, encodeStatusChange),
		DeclineReason:           detail.DeclineReason,
		AllowedActions:          mapSlice(detail.AllowedActions, encodeAction),
		OpenOffer:               mapOptional(detail.OpenOffer, encodeSlotOffer),
		Appointments:            mapSlice(detail.Appointments, s.encodeAppointment),
		PlannedAppointmentCount: detail.PlannedAppointmentCount,
		SuggestedDurationMin:    detail.SuggestedDurationMin,
		Billing:                 encodeBilling(detail.Billing),
		FlashDesign:             mapOptional(detail.FlashDesign, s.encodeFlashDesign),
	}
}

func encodeStatusChange(change model.StatusChange) contract.StatusChange {
	return contract.StatusChange{
		ID:   change.ID,
		From: contract.RequestStatus(change.FromStatus),
		To:   contract.RequestStatus(change.ToStatus),
		At:   change.ChangedAt,
	}
}

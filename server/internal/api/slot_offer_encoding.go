package api

import (
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

func encodeSlotOffer(offer model.SlotOffer) contract.SlotOffer {
	return contract.SlotOffer{
		ID:            offer.ID,
		RequestID:     offer.RequestID,
		Starts:        offer.Starts,
		DurationMin:   offer.DurationMin,
		Kind:          contract.AppointmentKind(offer.Kind),
		AppointmentID: offer.AppointmentID,
		State:         contract.SlotOfferState(offer.State),
		Token:         offer.Token,
		ExpiresAt:     offer.ExpiresAt,
		ChosenStart:   offer.ChosenStart,
	}
}

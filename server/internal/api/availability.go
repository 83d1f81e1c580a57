package api

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// GetAvailability implements GET /availability.
func (s *Server) GetAvailability(ctx context.Context, _ contract.GetAvailabilityRequestObject) (contract.GetAvailabilityResponseObject, error) {
	settings, err := s.Availability.GetSettings(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetAvailability200JSONResponse(encodeAvailability(settings)), nil
}

// UpdateAvailability implements PUT /availability.
func (s *Server) UpdateAvailability(ctx context.Context, request contract.UpdateAvailabilityRequestObject) (contract.UpdateAvailabilityResponseObject, error) {
	settings, err := s.Availability.UpdateSettings(ctx, getArtistID(ctx), decodeAvailabilityInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdateAvailability200JSONResponse(encodeAvailability(settings)), nil
}

// ListSlots implements GET /slots.
func (s *Server) ListSlots(ctx context.Context, request contract.ListSlotsRequestObject) (contract.ListSlotsResponseObject, error) {
	params := request.Params
	slots, err := s.Availability.ListSlots(ctx, getArtistID(ctx), availability.SlotQuery{
		SlotSearch:         availability.SlotSearch{DurationMin: getOrDefault(params.DurationMin, 0), From: params.From, To: params.To},
		Limit:              getOrDefault(params.Limit, 0),
		RequestID:          params.RequestID,
		MovedAppointmentID: params.AppointmentID,
	})
	if err != nil {
		return nil, err
	}
	return contract.ListSlots200JSONResponse{Items: mapSlice(slots, encodeSlot)}, nil
}

func decodeAvailabilityInput(input contract.AvailabilityInput) availability.SettingsInput {
	return availability.SettingsInput{
		Rules:          mapSlice(input.Rules, decodeAvailabilityRule),
		GranularityMin: int(input.GranularityMin),
		MinNoticeDays:  input.MinNoticeDays,
		HorizonDays:    input.HorizonDays,
		BufferMin:      input.BufferMin,
		DateOverrides: mapOptional(input.DateOverrides, func(overrides []contract.DateOverride) []model.DateOverride {
			return mapSlice(overrides, decodeDateOverride)
		}),
	}
}

func decodeAvailabilityRule(rule contract.AvailabilityRule) model.AvailabilityRule {
	return model.AvailabilityRule{
		Weekday:      time.Weekday(rule.Weekday),
		OpeningHours: model.OpeningHours{StartMin: rule.StartMin, EndMin: rule.EndMin},
	}
}

func decodeDateOverride(override contract.DateOverride) model.DateOverride {
	return model.DateOverride{
		Date:         override.Date.Time,
		OpeningHours: model.OpeningHours{StartMin: override.StartMin, EndMin: override.EndMin},
	}
}

func encodeAvailability(settings model.AvailabilitySettings) contract.Availability {
	return contract.Availability{
		Rules:          mapSlice(settings.Rules, encodeAvailabilityRule),
		GranularityMin: contract.Granularity(settings.GranularityMin),
		MinNoticeDays:  settings.MinNoticeDays,
		HorizonDays:    settings.HorizonDays,
		BufferMin:      settings.BufferMin,
		DateOverrides:  mapSlice(settings.DateOverrides, encodeDateOverride),
	}
}

func encodeAvailabilityRule(rule model.AvailabilityRule) contract.AvailabilityRule {
	return contract.AvailabilityRule{Weekday: int(rule.Weekday), StartMin: rule.StartMin, EndMin: rule.EndMin}
}

func encodeDateOverride(override model.DateOverride) contract.DateOverride {
	return contract.DateOverride{Date: types.Date{Time: override.Date}, StartMin: override.StartMin, EndMin: override.EndMin}
}

func encodeSlot(slot availability.Slot) contract.Slot {
	return contract.Slot{StartAt: slot.StartAt, EndAt: slot.EndAt, IsInOpenOffer: slot.IsInOpenOffer}
}

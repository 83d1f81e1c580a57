package demo

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

// submission is what a client enters in the booking form.
type submission struct {
	name string
	// contact is an email address, or a WhatsApp number in E.164.
	contact        string
	flashTitle     string
	idea           string
	placement      string
	sizeCm         string
	budget         string
	colour         string
	allergies      string
	preferredDates string
	isFirstTattoo  bool
	isCoverUp      bool
	artwork        []string
}

func (input submission) getChannel() model.Channel {
	if strings.HasPrefix(input.contact, "+") {
		return model.ChannelWhatsapp
	}
	return model.ChannelEmail
}

func (input submission) buildAnswers(questions []model.Question, imageIDs []uuid.UUID) map[uuid.UUID]form.RawAnswer {
	valuesByPreset := map[model.PresetKey]string{
		model.PresetIdea:           input.idea,
		model.PresetPlacement:      input.placement,
		model.PresetSize:           input.sizeCm,
		model.PresetBudget:         input.budget,
		model.PresetColour:         cmp.Or(input.colour, "Black and grey"),
		model.PresetAllergies:      input.allergies,
		model.PresetPreferredDates: input.preferredDates,
		model.PresetFirstTattoo:    formatYesNo(input.isFirstTattoo),
	}
	answers := map[uuid.UUID]form.RawAnswer{}
	for _, question := range questions {
		switch {
		case question.Type == model.QuestionImage:
			answers[question.ID] = form.RawAnswer{ImageIDs: imageIDs}
		case question.Kind == model.QuestionCustom:
			answers[question.ID] = form.RawAnswer{Values: []string{formatYesNo(input.isCoverUp)}}
		default:
			answers[question.ID] = form.RawAnswer{Values: []string{valuesByPreset[*question.PresetKey]}}
		}
	}
	return answers
}

func formatYesNo(isYes bool) string {
	if isYes {
		return "yes"
	}
	return "no"
}

func (s *script) postSubmission(ctx context.Context, requestID uuid.UUID, input submission, imageIDs []uuid.UUID) error {
	posted := booking.Submission{
		ID:               requestID,
		FormVersion:      s.bookingForm,
		FormOpenedAt:     s.clock.Now(),
		Name:             input.name,
		PreferredChannel: string(input.getChannel()),
		Answers:          input.buildAnswers(s.bookingForm.Questions, imageIDs),
	}
	if input.getChannel() == model.ChannelWhatsapp {
		posted.WhatsappNumber = input.contact
	} else {
		posted.Email = input.contact
	}
	if input.flashTitle != "" {
		var design model.FlashDesign
		if err := s.replica.DB.WithContext(ctx).Take(&design, "artist_id = ? AND title = ?", s.artist.ID, input.flashTitle).Error; err != nil {
			return fmt.Errorf("load flash design %q: %w", input.flashTitle, err)
		}
		posted.FlashDesignID = &design.ID
	}
	return s.Bookings.Submit(ctx, s.artist, posted)
}

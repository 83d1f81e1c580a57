package artist

import (
	"fmt"
	"slices"
	"strings"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// Patch changes the fields that are not nil.
type Patch struct {
	DisplayName *string
	Timezone    *string
	City        *string
	Bio         *string
	// AvatarImageID removes the avatar when it is not Valid.
	AvatarImageID       *uuid.NullUUID
	StyleTags           *[]string
	Faqs                *[]FaqInput
	Policies            *string
	Published           *bool
	StudioAddress       *string
	Currency            *string
	ClockFormat         *model.ClockFormat
	PaymentInstructions *string
	DepositDueHours     *int
}

// FaqInput is one entry of Patch.Faqs.
type FaqInput struct {
	Question string
	Answer   string
}

// applyPatch sets the fields of artist, apart from the avatar.
func applyPatch(artist *model.Artist, patch Patch) apperror.FieldErrors {
	assignText(&artist.DisplayName, patch.DisplayName, display.CollapseWhitespace)
	assignText(&artist.City, patch.City, display.CollapseWhitespace)
	assignText(&artist.Bio, patch.Bio, strings.TrimSpace)
	assignText(&artist.Policies, patch.Policies, strings.TrimSpace)
	assignText(&artist.StudioAddress, patch.StudioAddress, strings.TrimSpace)
	assignText(&artist.PaymentInstructions, patch.PaymentInstructions, strings.TrimSpace)
	assignText(&artist.Currency, patch.Currency, strings.ToUpper)
	if patch.StyleTags != nil {
		artist.StyleTags = normalizeStyleTags(*patch.StyleTags)
	}
	if patch.Published != nil {
		artist.Published = *patch.Published
	}
	if patch.ClockFormat != nil {
		artist.ClockFormat = *patch.ClockFormat
	}
	if patch.DepositDueHours != nil {
		artist.DepositDueHours = *patch.DepositDueHours
	}

	var fieldErrors apperror.FieldErrors
	if artist.DisplayName == "" {
		fieldErrors.Add("displayName", "Enter the name that clients know you by.")
	}
	if patch.Timezone != nil {
		var err error
		if artist.Timezone, err = model.ParseTimezone(strings.TrimSpace(*patch.Timezone)); err != nil {
			fieldErrors.Add("timezone", "Choose a time zone, such as Europe/London.")
		}
	}
	if patch.Currency != nil && !currency.IsValid(artist.Currency) {
		fieldErrors.Add("currency", "Choose a currency, such as GBP.")
	}
	return fieldErrors
}

func assignText(target, value *string, normalize func(string) string) {
	if value != nil {
		*target = normalize(*value)
	}
}

// normalizeStyleTags drops blank tags and repeats, ignoring case.
func normalizeStyleTags(rawTags []string) []string {
	tags := []string{}
	for _, rawTag := range rawTags {
		tag := display.CollapseWhitespace(rawTag)
		isRepeat := slices.ContainsFunc(tags, func(other string) bool { return strings.EqualFold(tag, other) })
		if tag != "" && !isRepeat {
			tags = append(tags, tag)
		}
	}
	return tags
}

func buildFaqs(artistID uuid.UUID, inputs []FaqInput) ([]model.Faq, apperror.FieldErrors) {
	var fieldErrors apperror.FieldErrors
	faqs := make([]model.Faq, len(inputs))
	for index, input := range inputs {
		faqs[index] = model.Faq{
			ID:       database.NewID(),
			ArtistID: artistID,
			Question: display.CollapseWhitespace(input.Question),
			Answer:   strings.TrimSpace(input.Answer),
			Position: index,
		}
		if faqs[index].Question == "" {
			fieldErrors.Add(fmt.Sprintf("faqs.%d.question", index), "Enter the question.")
		}
		if faqs[index].Answer == "" {
			fieldErrors.Add(fmt.Sprintf("faqs.%d.answer", index), "Enter the answer.")
		}
	}
	return faqs, fieldErrors
}

package client

import (
	"strings"
	"time"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contact"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

// Patch changes the fields that are not nil. An empty Email or WhatsappNumber removes it.
type Patch struct {
	Name               *string
	Email              *string
	WhatsappNumber     *string
	PreferredChannel   *model.Channel
	HasWhatsappConsent *bool
	Notes              *string
	Allergies          *string
	IsSubmissionDenied *bool
}

func applyPatch(client *model.Client, patch Patch, now time.Time) error {
	var fieldErrors apperror.FieldErrors
	if patch.Name != nil {
		if client.Name = display.CollapseWhitespace(*patch.Name); client.Name == "" {
			fieldErrors.Add("name", "Enter the client's name.")
		}
	}
	if patch.Email != nil {
		if err := setEmail(client, *patch.Email); err != nil {
			fieldErrors.Add("email", apperror.Classify(err).Detail)
		}
	}
	if patch.WhatsappNumber != nil {
		if err := setWhatsappNumber(client, *patch.WhatsappNumber); err != nil {
			fieldErrors.Add("whatsappNumber", apperror.Classify(err).Detail)
		}
	}
	if len(fieldErrors) > 0 {
		return apperror.NewValidationError(fieldErrors)
	}

	if patch.HasWhatsappConsent != nil {
		setWhatsappConsent(client, *patch.HasWhatsappConsent, now)
	}
	if patch.Notes != nil {
		client.Notes = strings.TrimSpace(*patch.Notes)
	}
	if patch.Allergies != nil {
		client.Allergies = strings.TrimSpace(*patch.Allergies)
	}
	if patch.IsSubmissionDenied != nil {
		client.IsSubmissionDenied = *patch.IsSubmissionDenied
	}
	return setPreferredChannel(client, patch.PreferredChannel)
}

func setEmail(client *model.Client, raw string) error {
	if strings.TrimSpace(raw) == "" {
		client.Email = nil
		return nil
	}
	address, err := contact.NormalizeEmail(raw)
	client.Email = &address
	return err
}

// setWhatsappNumber drops the consent that was recorded for another number.
func setWhatsappNumber(client *model.Client, raw string) error {
	if strings.TrimSpace(raw) == "" {
		client.WhatsappNumber, client.WhatsappConsentAt = nil, nil
		return nil
	}
	number, err := contact.NormalizePhone(raw, "")
	if client.WhatsappNumber == nil || *client.WhatsappNumber != number {
		client.WhatsappNumber, client.WhatsappConsentAt = &number, nil
	}
	return err
}

func setWhatsappConsent(client *model.Client, hasConsent bool, now time.Time) {
	if !hasConsent || client.WhatsappNumber == nil {
		client.WhatsappConsentAt = nil
	} else if client.WhatsappConsentAt == nil {
		client.WhatsappConsentAt = &now
	}
}

// setPreferredChannel requires the contact of a requested channel. Without a request, it keeps the
// stored channel while that has a contact, and otherwise selects one that can be messaged.
func setPreferredChannel(client *model.Client, requested *model.Channel) error {
	if requested != nil {
		client.PreferredChannel = requested
	}
	if _, hasContact := GetPreferredContact(*client); hasContact {
		return nil
	}
	switch {
	case requested != nil && *requested == model.ChannelEmail:
		return apperror.NewFieldError("email", "Add an email address to message this client by email.")
	case requested != nil:
		return apperror.NewFieldError("whatsappNumber", "Add a number to message this client on WhatsApp.")
	case client.Email != nil:
		client.PreferredChannel = new(model.ChannelEmail)
	case client.WhatsappConsentAt != nil:
		client.PreferredChannel = new(model.ChannelWhatsapp)
	default:
		client.PreferredChannel = nil
	}
	return nil
}

package booking

import (
	"slices"
	"unicode/utf8"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/client"
	"needlebook/server/internal/contact"
	"needlebook/server/internal/display"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

const maxNameLength = 200

type parsedSubmission struct {
	name    string
	contact client.Contact
	answers []form.Answer
}

// ValidateSubmission returns the field errors with which Submit would refuse submission.
func (s *Service) ValidateSubmission(owner model.Artist, submission Submission) []apperror.FieldError {
	_, fieldErrors := s.parseSubmission(submission, owner.Currency)
	return fieldErrors
}

func (s *Service) parseSubmission(submission Submission, currencyCode string) (parsedSubmission, []apperror.FieldError) {
	questions := slices.Clone(submission.FormVersion.Questions)
	for index, question := range questions {
		if submission.FlashDesignID != nil && IsAnsweredByFlashDesign(question) {
			questions[index].Required = false
		}
	}
	answers, fieldErrors := form.ParseAnswersInCurrency(questions, submission.Answers, currencyCode)

	name := display.CollapseWhitespace(submission.Name)
	switch {
	case name == "":
		fieldErrors = append(fieldErrors, apperror.FieldError{Field: "name", Message: "Enter your name."})
	case utf8.RuneCountInString(name) > maxNameLength:
		fieldErrors = append(fieldErrors, apperror.FieldError{Field: "name", Message: "Please keep your name to 200 characters."})
	}

	parsedContact, contactError := s.parseContact(submission)
	if contactError != nil {
		fieldErrors = append(fieldErrors, *contactError)
	}
	return parsedSubmission{name: name, contact: parsedContact, answers: answers}, fieldErrors
}

// parseContact reads only the contact field of the preferred channel.
func (s *Service) parseContact(submission Submission) (client.Contact, *apperror.FieldError) {
	parsed := client.Contact{Channel: model.Channel(submission.PreferredChannel)}
	var field string
	var err error
	switch {
	case parsed.Channel == model.ChannelEmail:
		field = "email"
		parsed.Address, err = contact.NormalizeEmail(submission.Email)
	case parsed.Channel == model.ChannelWhatsapp && s.IsWhatsappAvailable:
		field = "whatsappNumber"
		parsed.Address, err = contact.NormalizePhone(submission.WhatsappNumber, submission.PhoneRegion)
	default:
		return parsed, &apperror.FieldError{Field: "preferredChannel", Message: "Choose how you'd like to hear back."}
	}
	if err != nil {
		return parsed, &apperror.FieldError{Field: field, Message: apperror.Classify(err).Detail}
	}
	return parsed, nil
}

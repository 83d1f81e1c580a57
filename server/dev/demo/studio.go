package demo

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/auth"
	"needlebook/server/internal/availability"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/database"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
	"needlebook/server/internal/wallclock"
)

const policies = `You must be 18 or over and bring photo ID.

A €100 deposit holds your date and comes off the final price. You can move your appointment once for free, with 48 hours’ notice. If you cancel later than that or don’t turn up, I keep the deposit.

I don’t copy other artists’ work, and I can’t tattoo you if you are pregnant, unwell or have been drinking.`

var faqs = []artist.FaqInput{
	{Question: "Do you take a deposit?", Answer: "Yes, €100. It comes off the final price."},
	{Question: "Do you do cover-ups?", Answer: "Often, if the old piece is small or faded. Add a daylight photo of it to your request."},
	{Question: "What will it cost?", Answer: "About €140 an hour, drawing included. You get a fixed price before you pick a date."},
	{Question: "When do I see the design?", Answer: "On the day. We leave plenty of time to change it together before we start."},
}

var replyTemplates = []model.ReplyTemplate{
	{Title: "Ask for a photo", Template: "Thanks, {client_name}! Could you send a daylight photo of the spot, standing relaxed?"},
	{Title: "How to prepare", Template: "Eat well beforehand, skip alcohol the night before, and wear something loose and dark."},
	{Title: "Deposit", Template: "A €100 deposit holds your date and comes off the final price. The details are on your booking page."},
	{Title: "Finding the studio", Template: "Go through the archway to the second courtyard and ring {artist_name}. I’ll come down for you."},
	{Title: "Running late", Template: "Sorry, {client_name}, I’m running about 15 minutes late. No need to hurry."},
	{Title: "Not my style", Template: "Thank you for thinking of me, {client_name}. This one isn’t my style, and it deserves someone who does it every day."},
}

func (s *script) addStudio() {
	avatarIDs := s.addUploads("sun")
	s.addSetupSteps(
		s.createAccount,
		s.storeUploads,
		func(ctx context.Context) error { return s.completeProfile(ctx, avatarIDs[0]) },
		s.saveBookingForm,
		s.enableConsentForm,
		s.createReplyTemplates,
	)
	if s.now.Weekday() == time.Sunday {
		s.addSetupSteps(s.openToday)
	}
	s.addPortfolio()
	s.addBlock("Supply delivery", s.resolveWorkday(0, 12), s.resolveWorkday(0, 13))
	s.addBlock("Drawing time", s.resolveWorkday(7, 10), s.resolveWorkday(7, 13))
	s.addBlock("Guest spot in Lisbon", s.resolveWorkday(16, 0), s.resolveWorkday(18, 0).AddDate(0, 0, 1))
}

// addSetupSteps adds steps that run in the given order, before the first request.
func (s *script) addSetupSteps(runs ...func(context.Context) error) {
	for _, run := range runs {
		s.addStep(s.resolveWorkday(-70, 9), run)
	}
}

func (s *script) addBlock(note string, startAt, endAt time.Time) {
	s.addSetupSteps(func(ctx context.Context) error {
		input := availability.BlockInput{Interval: availability.Interval{StartAt: startAt, EndAt: endAt}, Note: note}
		_, err := s.Availability.CreateBlock(ctx, s.artist.ID, nil, input)
		return err
	})
}

func (s *script) createAccount(ctx context.Context) error {
	tokens, err := s.Auth.SignUp(ctx, auth.Credentials{Email: stagingEmail, Password: Password}, "127.0.0.1")
	if err != nil {
		return err
	}
	principal, err := s.Auth.Authenticate(ctx, tokens.AccessToken)
	if err != nil {
		return err
	}
	profile, err := s.Accounts.CompleteOnboarding(ctx, principal, artist.CreateInput{
		DisplayName: "Ink Lab", Handle: Handle, Timezone: timezone, City: "Berlin", Currency: "EUR",
	})
	s.artist = profile.Artist
	return err
}

func (s *script) completeProfile(ctx context.Context, avatarID uuid.UUID) error {
	profile, err := s.Artists.UpdateProfile(ctx, s.artist.ID, artist.Patch{
		Bio:                 new("Fine-line botanicals and ornamental blackwork, drawn for the body that will wear them."),
		AvatarImageID:       &uuid.NullUUID{UUID: avatarID, Valid: true},
		StyleTags:           &[]string{"Fine line", "Botanical", "Dotwork"},
		Faqs:                &faqs,
		Policies:            new(policies),
		StudioAddress:       new("Musterstraße 12, second courtyard, 10999 Berlin"),
		PaymentInstructions: new("Bank transfer to Ink Lab, IBAN DE00 0000 0000 0000 0000 00, with your name as the reference."),
	})
	s.artist = profile.Artist
	return err
}

// openToday gives today the hours of a weekday, so that its appointments are within them.
func (s *script) openToday(ctx context.Context) error {
	settings, err := s.Availability.GetSettings(ctx, s.artist.ID)
	if err != nil {
		return err
	}
	today, _ := wallclock.SplitInstant(s.now, s.now.Location())
	_, err = s.Availability.UpdateSettings(ctx, s.artist.ID, availability.SettingsInput{
		Rules: settings.Rules, GranularityMin: settings.GranularityMin, MinNoticeDays: settings.MinNoticeDays, HorizonDays: settings.HorizonDays,
		DateOverrides: &[]model.DateOverride{{Date: today, OpeningHours: settings.Rules[0].OpeningHours}},
	})
	return err
}

func (s *script) saveBookingForm(ctx context.Context) (err error) {
	questions := form.ListPredefinedQuestions()
	allergiesIndex := slices.IndexFunc(questions, func(question model.Question) bool {
		return form.HasPreset(question, model.PresetAllergies)
	})
	coverUp := model.Question{Kind: model.QuestionCustom, Label: "Is this a cover-up?", Type: model.QuestionYesNo}
	s.bookingForm, err = s.Forms.SaveBookingForm(ctx, s.artist.ID, slices.Insert(questions, allergiesIndex, coverUp))
	return err
}

func (s *script) enableConsentForm(ctx context.Context) error {
	starter, err := s.Consents.GetForm(ctx, s.artist.ID)
	if err != nil {
		return err
	}
	saved, err := s.Consents.UpdateForm(ctx, s.artist.ID, consent.FormInput{IsEnabled: true, Text: starter.Text, Questions: starter.Questions})
	s.consentForm = saved.FormVersion
	return err
}

func (s *script) createReplyTemplates(ctx context.Context) error {
	for _, template := range replyTemplates {
		template.ID, template.ArtistID = database.NewID(), s.artist.ID
		if _, err := s.Chats.CreateReplyTemplate(ctx, template); err != nil {
			return err
		}
	}
	return nil
}

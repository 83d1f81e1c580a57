package waitlist

import (
	"fmt"

	"gorm.io/gorm"

	"needlebook/server/internal/client"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

func (s *Service) enqueueConfirmation(tx *gorm.DB, subscription Subscription) error {
	artistName := subscription.Artist.DisplayName
	return s.enqueueMail(tx, subscription, delivery.Envelope{
		Subject: "Confirm your place on the waitlist for " + artistName,
		Body: fmt.Sprintf("Confirm your address and we'll send you one email each time %s opens their books.\n\n"+
			"If you didn't ask for this, you can ignore it and you won't be added.", artistName),
		Action: &model.MessageAction{Label: "Join the waitlist", URL: s.buildEntryURL(subscription.Entry)},
	})
}

func (s *Service) enqueueAnnouncement(tx *gorm.DB, subscription Subscription) error {
	owner := subscription.Artist
	body := fmt.Sprintf("You asked to hear when %s opens their books. They're taking requests now.", owner.DisplayName)
	if owner.IntakeClosesAt != nil {
		formatter := display.NewArtistFormatter(owner)
		body += fmt.Sprintf("\n\nBooks close on %s.", formatter.FormatDateTime(*owner.IntakeClosesAt))
	}
	return s.enqueueMail(tx, subscription, delivery.Envelope{
		Subject: owner.DisplayName + ": books are open",
		Body:    body,
		Action:  &model.MessageAction{Label: "Request a tattoo", URL: s.Links.BuildProfileURL(owner.Handle)},
	})
}

// enqueueMail addresses envelope to a subscriber, unless they have opted out of mail from the artist.
func (s *Service) enqueueMail(tx *gorm.DB, subscription Subscription, envelope delivery.Envelope) error {
	entry, owner := subscription.Entry, subscription.Artist
	isOptedOut, err := client.IsOptedOut(tx, owner.ID, client.Contact{Channel: model.ChannelEmail, Address: entry.Email})
	if err != nil || isOptedOut {
		return err
	}
	envelope.Channel = model.ChannelEmail
	envelope.To = entry.Email
	envelope.Purpose = delivery.PurposeSystem
	envelope.SenderName = owner.DisplayName
	envelope.UnsubscribeURL = s.buildEntryURL(entry) + "/unsubscribe"
	envelope.IsAutomated = true
	return s.Deliveries.EnqueueEnvelope(tx, delivery.Owner{ArtistID: &owner.ID}, envelope)
}

func (s *Service) buildEntryURL(entry model.WaitlistEntry) string {
	return s.Links.PublicURL + "/waitlist/" + entry.Token
}

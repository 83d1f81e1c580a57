package inbound

import (
	"context"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
)

// Subscription is what the unsubscribe page shows.
type Subscription struct {
	ArtistName string
	IsOptedOut bool
}

// GetSubscription returns whether the client of the request with replyToken gets email.
func (s *Service) GetSubscription(ctx context.Context, replyToken string) (Subscription, error) {
	db := s.DB.WithContext(ctx)
	thread, err := findThread(db, replyToken)
	if err != nil {
		return Subscription{}, err
	}
	subscription := Subscription{ArtistName: thread.Artist.DisplayName, IsOptedOut: true}
	if contact, hasEmail := getEmailContact(thread.Client); hasEmail {
		subscription.IsOptedOut, err = client.IsOptedOut(db, thread.ArtistID, contact)
	}
	return subscription, err
}

// Unsubscribe has the effect of an emailed STOP from the client of the request with replyToken.
func (s *Service) Unsubscribe(ctx context.Context, replyToken string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		thread, err := findThread(tx, replyToken)
		if err != nil {
			return err
		}
		return s.setEmailOptOut(tx, thread.Client, true)
	})
}

func (s *Service) setEmailOptOut(tx *gorm.DB, recipient model.Client, isOptedOut bool) error {
	contact, hasEmail := getEmailContact(recipient)
	if !hasEmail {
		return nil
	}
	return s.Clients.SetOptOut(tx, recipient.ArtistID, contact, isOptedOut)
}

func findThread(db *gorm.DB, replyToken string) (chat.Thread, error) {
	request, err := findRequest(db, "reply_token = ?", sanitizeText(replyToken, maxIdentifierLength))
	if err != nil {
		return chat.Thread{}, err
	}
	return chat.LoadThread(db, request.ArtistID, request.ID)
}

func getEmailContact(recipient model.Client) (contact client.Contact, hasEmail bool) {
	if recipient.Email == nil {
		return client.Contact{}, false
	}
	return client.Contact{Channel: model.ChannelEmail, Address: *recipient.Email}, true
}

// parseKeyword reports whether the whole of body is STOP or START.
func parseKeyword(body string) (isStop, isKeyword bool) {
	word := normalizeAnswer(body)
	return word == "stop", word == "stop" || word == "start"
}

// normalizeAnswer returns text in lower case, without surrounding space, punctuation and direction marks.
func normalizeAnswer(text string) string {
	return strings.ToLower(strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.In(character, unicode.Punct, unicode.Cf)
	}))
}

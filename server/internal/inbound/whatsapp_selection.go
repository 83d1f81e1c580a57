package inbound

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
)

// minPromptInterval lets a burst of messages share one prompt.
const minPromptInterval = time.Minute

// whatsappArtistOption is one line of the prompt that asks a sender which artist they mean.
type whatsappArtistOption struct {
	SenderHash string
	ArtistID   uuid.UUID
	Position   int
	// SelectedAtSequence is the latest delivery to the sender when they selected this option.
	SelectedAtSequence *int64
	CreatedAt          time.Time
}

// routeAmongArtists follows a standing selection, reads message as a selection, or holds it.
func (s *Service) routeAmongArtists(tx *gorm.DB, sender whatsappSender, message WhatsappMessage, candidates []candidate) error {
	var options []whatsappArtistOption
	if err := tx.Find(&options, "sender_hash = ?", sender.hash).Error; err != nil {
		return fmt.Errorf("load artist options: %w", err)
	}
	if selected, isSelected := findCurrentSelection(options, candidates); isSelected {
		return s.appendToThread(tx, sender, message, selected.RequestID)
	}
	if _, isKeyword := parseKeyword(message.Body); isKeyword {
		return nil
	}
	if selected, isSelected := parseSelection(message, options, candidates); isSelected {
		return s.selectArtist(tx, sender, selected, candidates)
	}

	if err := holdMessage(tx, newHeldMessage(sender, message, nil)); err != nil {
		return err
	}
	if len(options) > 1 && s.Clock.Now().Sub(options[0].CreatedAt) < minPromptInterval {
		return nil
	}
	return s.sendPrompt(tx, sender, candidates)
}

// findCurrentSelection returns the selected artist, unless another has written since.
func findCurrentSelection(options []whatsappArtistOption, candidates []candidate) (selected candidate, isSelected bool) {
	if len(options) != 1 || options[0].SelectedAtSequence == nil {
		return candidate{}, false
	}
	for _, artist := range candidates {
		if artist.ArtistID == options[0].ArtistID {
			selected, isSelected = artist, true
		} else if artist.LastDeliverySequence > *options[0].SelectedAtSequence {
			return candidate{}, false
		}
	}
	return selected, isSelected
}

// parseSelection reads a text that is the position or the name of exactly one option of an open prompt.
func parseSelection(message WhatsappMessage, options []whatsappArtistOption, candidates []candidate) (candidate, bool) {
	answer := normalizeAnswer(message.Body)
	if answer == "" || message.MediaID != "" {
		return candidate{}, false
	}
	var matches []candidate
	for _, artist := range candidates {
		if slices.ContainsFunc(options, func(option whatsappArtistOption) bool {
			return option.ArtistID == artist.ArtistID && option.SelectedAtSequence == nil &&
				(answer == strconv.Itoa(option.Position) || answer == normalizeAnswer(artist.ArtistName))
		}) {
			matches = append(matches, artist)
		}
	}
	if len(matches) != 1 {
		return candidate{}, false
	}
	return matches[0], true
}

func (s *Service) selectArtist(tx *gorm.DB, sender whatsappSender, selected candidate, candidates []candidate) error {
	var lastSequence int64
	for _, artist := range candidates {
		lastSequence = max(lastSequence, artist.LastDeliverySequence)
	}
	selection := whatsappArtistOption{SenderHash: sender.hash, ArtistID: selected.ArtistID, SelectedAtSequence: &lastSequence}
	if err := replaceOptions(tx, sender, selection); err != nil {
		return err
	}
	if err := assignHeldMessages(tx, sender, selected.RequestID); err != nil {
		return err
	}
	return s.sendNotice(tx, sender, "Thanks. We've passed that on to "+selected.ArtistName+".")
}

func (s *Service) sendPrompt(tx *gorm.DB, sender whatsappSender, candidates []candidate) error {
	lines := []string{"Which artist is your message for? Reply with their number and we'll pass it on.", ""}
	options := make([]whatsappArtistOption, len(candidates))
	for index, artist := range candidates {
		options[index] = whatsappArtistOption{SenderHash: sender.hash, ArtistID: artist.ArtistID, Position: index + 1}
		lines = append(lines, fmt.Sprintf("%d. %s", index+1, artist.ArtistName))
	}
	if err := replaceOptions(tx, sender, options...); err != nil {
		return err
	}
	return s.sendNotice(tx, sender, strings.Join(lines, "\n"))
}

func replaceOptions(tx *gorm.DB, sender whatsappSender, options ...whatsappArtistOption) error {
	if err := tx.Delete(&whatsappArtistOption{}, "sender_hash = ?", sender.hash).Error; err != nil {
		return fmt.Errorf("delete artist options: %w", err)
	}
	if err := tx.Create(&options).Error; err != nil {
		return fmt.Errorf("store artist options: %w", err)
	}
	return nil
}

func (s *Service) sendNotice(tx *gorm.DB, sender whatsappSender, body string) error {
	return s.Deliveries.EnqueueEnvelope(tx, delivery.Owner{}, delivery.Envelope{
		Channel:    model.ChannelWhatsapp,
		To:         sender.replyNumber,
		Purpose:    delivery.PurposeSystem,
		SenderName: delivery.ProductName,
		Body:       body,
	})
}

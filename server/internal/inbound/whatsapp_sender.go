package inbound

import (
	"fmt"
	"regexp"
	"slices"

	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// optionalDigits lists the numbers that WhatsApp writes with or without one digit: the ninth digit
// of Brazil, and the mobile prefixes of Mexico and Argentina.
var optionalDigits = []struct {
	pattern *regexp.Regexp
	digit   string
}{
	{regexp.MustCompile(`^(\+55\d\d)9?([6-9]\d{7})$`), "9"},
	{regexp.MustCompile(`^(\+52)1?(\d{10})$`), "1"},
	{regexp.MustCompile(`^(\+54)9?(\d{10})$`), "9"},
}

// whatsappSender is one person on WhatsApp.
type whatsappSender struct {
	// numbers holds each E.164 form under which the person can be stored. It is empty for an
	// unknown business-scoped ID.
	numbers []string
	// replyNumber is the form that is known to reach the person.
	replyNumber string
	// hash is the same whichever identifier a message carries.
	hash string
}

func (s *Service) identifySender(db *gorm.DB, message WhatsappMessage) (whatsappSender, error) {
	var knownNumbers []string
	err := db.Model(&model.Delivery{}).Where("recipient IS NOT NULL").
		Where("recipient_wa_id = ? OR recipient_user_id = ? OR provider_id = ?", message.WaID, message.UserID, message.QuotedProviderID).
		Distinct().Order("recipient").Pluck("recipient", &knownNumbers).Error
	if err != nil {
		return whatsappSender{}, fmt.Errorf("identify WhatsApp sender: %w", err)
	}
	if message.WaID != "" {
		knownNumbers = append(knownNumbers, "+"+message.WaID)
	}
	if len(knownNumbers) == 0 {
		return whatsappSender{}, nil
	}

	var numbers []string
	for _, number := range knownNumbers {
		numbers = append(numbers, listNumberVariants(number)...)
	}
	hash := s.Signer.Sign("whatsapp-sender", numbers[0])
	slices.Sort(numbers)
	return whatsappSender{numbers: slices.Compact(numbers), replyNumber: knownNumbers[0], hash: hash}, nil
}

// listNumberVariants returns the same list for each form of the E.164 number.
func listNumberVariants(number string) []string {
	for _, optional := range optionalDigits {
		if parts := optional.pattern.FindStringSubmatch(number); parts != nil {
			return []string{parts[1] + parts[2], parts[1] + optional.digit + parts[2]}
		}
	}
	return []string{number}
}

// recordContact opens the 24-hour window of sender, and stores the business-scoped ID of message
// for later messages that have no number.
func (s *Service) recordContact(tx *gorm.DB, sender whatsappSender, message WhatsappMessage) error {
	for _, number := range sender.numbers {
		if err := s.Deliveries.OpenWindow(tx, number, message.SentAt); err != nil {
			return err
		}
	}
	if message.UserID == "" {
		return nil
	}
	// One row is enough to match on, so waiting for a locked one would only risk a deadlock.
	err := tx.Exec(`
		UPDATE deliveries SET recipient_user_id = ? WHERE id IN (
			SELECT id FROM deliveries WHERE recipient IN ? AND recipient_user_id IS DISTINCT FROM ? FOR UPDATE SKIP LOCKED)`,
		message.UserID, sender.numbers, message.UserID).Error
	if err != nil {
		return fmt.Errorf("store business-scoped ID: %w", err)
	}
	return nil
}

package automation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// kinds lists the automations in the order in which they are due.
var kinds = []model.AutomationKind{
	model.AutomationWeek, model.AutomationDay, model.AutomationAftercare, model.AutomationFollowup,
}

var defaultTemplateByKind = map[model.AutomationKind]string{
	model.AutomationWeek: "Hi {client_name}, one week to go! Your appointment with {artist_name} is on {date} at {time}. " +
		"If anything has changed, reply here and let me know.",
	model.AutomationDay: "Hi {client_name}, see you tomorrow, {date}, at {time}. " +
		"Sleep well, eat a proper meal beforehand, skip the alcohol and bring photo ID.",
	model.AutomationAftercare: "Thank you for today, {client_name}! Leave the wrap on for as long as we discussed. " +
		"Then wash the tattoo gently with unscented soap twice a day, pat it dry and put on a thin layer of balm. " +
		"No swimming, saunas or sun until it has healed, and don't pick or scratch.\n\n" +
		"If you have a fever, or redness or pain that gets worse, see a doctor. For anything else, just reply here.",
	model.AutomationFollowup: "Hi {client_name}, it's been six weeks. How has your tattoo healed? " +
		"I'd love to see a photo, and do tell me if anything needs a touch-up.",
}

// CreateDefaults gives a new artist the four automations, enabled, with their default templates.
func CreateDefaults(tx *gorm.DB, artistID uuid.UUID) error {
	automations := make([]model.Automation, len(kinds))
	for index, kind := range kinds {
		automations[index] = model.Automation{ArtistID: artistID, Kind: kind, Enabled: true, Template: defaultTemplateByKind[kind]}
	}
	if err := tx.Create(&automations).Error; err != nil {
		return fmt.Errorf("create automations of artist %s: %w", artistID, err)
	}
	return nil
}

package importer

import (
	"cmp"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// clientIndex matches rows to the clients of one artist, stored or added by an earlier row.
type clientIndex struct {
	artistID      uuid.UUID
	now           time.Time
	clientsByName map[string][]*model.Client
	// unsavedByID holds the clients that are new or have gained details.
	unsavedByID map[uuid.UUID]*model.Client
}

func loadClientIndex(db *gorm.DB, artistID uuid.UUID, now time.Time) (*clientIndex, error) {
	var clients []*model.Client
	if err := db.Order("id").Find(&clients, "artist_id = ?", artistID).Error; err != nil {
		return nil, fmt.Errorf("load clients of artist %s: %w", artistID, err)
	}
	index := &clientIndex{
		artistID:      artistID,
		now:           now,
		clientsByName: map[string][]*model.Client{},
		unsavedByID:   map[uuid.UUID]*model.Client{},
	}
	for _, client := range clients {
		index.addClient(client)
	}
	return index, nil
}

func (i *clientIndex) addClient(client *model.Client) {
	nameKey := normalizeCell(client.Name)
	i.clientsByName[nameKey] = append(i.clientsByName[nameKey], client)
}

// findClient returns the client with the name of imported and one of its contacts. Failing that,
// the name suffices when either side has no contact at all.
func (i *clientIndex) findClient(imported model.Client) *model.Client {
	candidates := i.clientsByName[normalizeCell(imported.Name)]
	for _, candidate := range candidates {
		if isSameAddress(candidate.Email, imported.Email) || isSameAddress(candidate.WhatsappNumber, imported.WhatsappNumber) {
			return candidate
		}
	}
	for _, candidate := range candidates {
		if !hasContact(*candidate) || !hasContact(imported) {
			return candidate
		}
	}
	return nil
}

// mergeClient adds imported, or adds to its match the details that the match lacks. It replaces nothing.
func (i *clientIndex) mergeClient(imported model.Client) (clientID uuid.UUID, isNew bool, err error) {
	client := i.findClient(imported)
	if isNew = client == nil; isNew {
		client = &model.Client{ID: database.NewID(), ArtistID: i.artistID, Name: imported.Name, CreatedAt: i.now}
		i.addClient(client)
	}

	merged := *client
	merged.Email = cmp.Or(client.Email, imported.Email)
	merged.WhatsappNumber = cmp.Or(client.WhatsappNumber, imported.WhatsappNumber)
	merged.Notes = appendMissingText(client.Notes, imported.Notes)
	merged.Allergies = appendMissingText(client.Allergies, imported.Allergies)
	// A file records no WhatsApp consent, so a phone number alone selects no channel.
	if merged.PreferredChannel == nil && merged.Email != nil {
		merged.PreferredChannel = new(model.ChannelEmail)
	}
	if max(utf8.RuneCountInString(merged.Notes), utf8.RuneCountInString(merged.Allergies)) > maxLongTextLength {
		return uuid.Nil, false, newRowError("With this row, the notes on %s would be longer than %d characters.", client.Name, maxLongTextLength)
	}
	if isNew || merged != *client {
		*client = merged
		i.unsavedByID[client.ID] = client
	}
	return client.ID, isNew, nil
}

func appendMissingText(stored, imported string) string {
	if imported == "" || strings.Contains("\n"+stored+"\n", "\n"+imported+"\n") {
		return stored
	}
	return strings.TrimSpace(stored + "\n" + imported)
}

func isSameAddress(first, second *string) bool {
	return first != nil && second != nil && *first == *second
}

func hasContact(client model.Client) bool { return client.Email != nil || client.WhatsappNumber != nil }

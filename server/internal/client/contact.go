package client

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
)

// The refusals of ResolveContact.
var (
	ErrOptedOut = apperror.New(apperror.CodeClientUnreachable,
		"This client has opted out of messages. They can reply START to get them again.")
	ErrNoContact = apperror.New(apperror.CodeClientUnreachable,
		"To message this client, add their email address, or a WhatsApp number they've agreed to be messaged on.")
)

// Contact is a normalised email address or an E.164 number.
type Contact struct {
	Channel model.Channel
	Address string
}

// GetPreferredContact returns the contact of the preferred channel, whether or not it may be messaged.
func GetPreferredContact(client model.Client) (Contact, bool) {
	if client.PreferredChannel == nil {
		return Contact{}, false
	}
	address := client.Email
	if *client.PreferredChannel == model.ChannelWhatsapp {
		address = client.WhatsappNumber
	}
	if address == nil {
		return Contact{}, false
	}
	return Contact{Channel: *client.PreferredChannel, Address: *address}, true
}

// Resolution says where a client may be messaged. Refusal is nil, ErrNoContact or ErrOptedOut.
type Resolution struct {
	Contact Contact
	Refusal error
}

// ResolveContact returns where client may be messaged now, or ErrNoContact or ErrOptedOut. With
// ErrOptedOut it also returns the contact that opted out.
func (s *Service) ResolveContact(db *gorm.DB, client model.Client) (Contact, error) {
	resolutions, err := s.ResolveContacts(db, []model.Client{client})
	if err != nil {
		return Contact{}, err
	}
	return resolutions[client.ID].Contact, resolutions[client.ID].Refusal
}

// ResolveContacts resolves clients of any artists with one statement. The result is keyed by client ID.
func (s *Service) ResolveContacts(db *gorm.DB, clients []model.Client) (map[uuid.UUID]Resolution, error) {
	var addresses []string
	for _, client := range clients {
		if preferred, hasContact := GetPreferredContact(client); hasContact {
			addresses = append(addresses, preferred.Address)
		}
	}
	optOuts, err := loadOptOuts(db, addresses...)
	if err != nil {
		return nil, err
	}

	resolutions := make(map[uuid.UUID]Resolution, len(clients))
	for _, client := range clients {
		switch preferred, hasContact := GetPreferredContact(client); {
		case !hasContact, preferred.Channel == model.ChannelWhatsapp && client.WhatsappConsentAt == nil:
			resolutions[client.ID] = Resolution{Refusal: ErrNoContact}
		case slices.Contains(optOuts, buildOptOut(client.ArtistID, preferred)):
			resolutions[client.ID] = Resolution{Contact: preferred, Refusal: ErrOptedOut}
		default:
			resolutions[client.ID] = Resolution{Contact: preferred}
		}
	}
	return resolutions, nil
}

// MatchContact is a scope for queries that include the clients table. It keeps the clients, of
// any artist, that have contact, whichever channel they prefer.
func MatchContact(contact Contact) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		if contact.Channel == model.ChannelWhatsapp {
			return db.Where("clients.whatsapp_number = ?", contact.Address)
		}
		return db.Where("clients.email = ?", contact.Address)
	}
}

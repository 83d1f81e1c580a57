package notification

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"needlebook/server/internal/model"
)

const (
	digestFooter = "Open Needlebook to catch up. Replies to this email don't reach your clients. " +
		"You can turn these emails off in Settings."
	maxDetailedCount = 10
)

var labelsByKind = map[model.NotificationKind]struct{ singular, plural string }{
	model.NotificationNewRequest:      {"new request", "new requests"},
	model.NotificationReply:           {"reply", "replies"},
	model.NotificationSlotPicked:      {"slot picked", "slots picked"},
	model.NotificationOfferExpired:    {"offer expired", "offers expired"},
	model.NotificationSendFailed:      {"message not sent", "messages not sent"},
	model.NotificationDepositOverdue:  {"deposit overdue", "deposits overdue"},
	model.NotificationDepositReported: {"deposit reported as paid", "deposits reported as paid"},
	model.NotificationConsentSigned:   {"consent form signed", "consent forms signed"},
	model.NotificationHealedPhoto:     {"healed photo", "healed photos"},
	model.NotificationClientErased:    {"client deleted their data", "clients deleted their data"},
}

// digest is the content of one fallback email.
type digest struct {
	subject string
	body    string
	// requestID is the request whose client the text names, and with which the email is erased.
	requestID *uuid.UUID
}

// buildDigest quotes notifications that concern one request. A queued email can be erased with
// only one request, so for several it gives counts and names nobody.
func buildDigest(notifications []model.Notification) digest {
	requestID := notifications[0].RequestID
	var paragraphs []string
	for _, notification := range notifications {
		if notification.RequestID != nil && (requestID == nil || *notification.RequestID != *requestID) {
			return buildCountDigest(notifications)
		}
		paragraphs = append(paragraphs, strings.TrimSpace(notification.Title+"\n"+notification.Body))
	}
	if len(paragraphs) > maxDetailedCount {
		return buildCountDigest(notifications)
	}
	return digest{
		subject:   notifications[0].Title,
		body:      strings.Join(append(paragraphs, digestFooter), "\n\n"),
		requestID: requestID,
	}
}

func buildCountDigest(notifications []model.Notification) digest {
	var kinds []model.NotificationKind
	countByKind := map[model.NotificationKind]int{}
	for _, notification := range notifications {
		if countByKind[notification.Kind] == 0 {
			kinds = append(kinds, notification.Kind)
		}
		countByKind[notification.Kind]++
	}
	lines := make([]string, len(kinds))
	for index, kind := range kinds {
		label := labelsByKind[kind].plural
		if countByKind[kind] == 1 {
			label = labelsByKind[kind].singular
		}
		lines[index] = fmt.Sprintf("%d %s", countByKind[kind], label)
	}
	subject := lines[0]
	if len(lines) > 1 {
		subject += " and more"
	}
	return digest{subject: subject, body: "While you were away:\n\n" + strings.Join(lines, "\n") + "\n\n" + digestFooter}
}

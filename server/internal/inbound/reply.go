package inbound

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/chat"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

const (
	maxBodyLength       = 20_000
	maxIdentifierLength = 300
	maxImageCount       = 20
)

// reply is the content of an inbound message on either channel.
type reply struct {
	providerID        string
	body              string
	imageIDs          []uuid.UUID
	unsupportedLabels []string
}

// storeImages adds images to content. One that the media service refuses becomes a label.
func (s *Service) storeImages(ctx context.Context, artistID uuid.UUID, content *reply, images ...[]byte) error {
	if len(images) > maxImageCount {
		images = images[:maxImageCount]
		content.unsupportedLabels = append(content.unsupportedLabels, fmt.Sprintf("Photos after the first %d", maxImageCount))
	}
	for _, imageBytes := range images {
		image, err := s.Media.Store(ctx, artistID, bytes.NewReader(imageBytes))
		switch {
		case err == nil:
			content.imageIDs = append(content.imageIDs, image.ID)
		case apperror.HasCode(err, apperror.CodeTooLarge):
			content.unsupportedLabels = append(content.unsupportedLabels, "Photo over 10 MB or 64 megapixels")
		case !apperror.IsServerFault(err):
			content.unsupportedLabels = append(content.unsupportedLabels, "Photo in an unsupported format")
		default:
			return err
		}
	}
	return nil
}

func (r reply) buildIncoming(request model.BookingRequest, channel model.Channel) chat.Incoming {
	kind := model.MessageChat
	if r.body == "" && len(r.imageIDs) == 0 {
		kind = model.MessageUnsupported
	}
	paragraphs := []string{r.body}
	for _, label := range slices.Compact(slices.Clone(r.unsupportedLabels)) {
		paragraphs = append(paragraphs, label+" (can't be shown here)")
	}
	return chat.Incoming{
		Request:    request,
		Channel:    channel,
		Kind:       kind,
		Body:       sanitizeText(strings.Join(paragraphs, "\n\n"), maxBodyLength),
		ImageIDs:   r.imageIDs,
		ProviderID: r.providerID,
	}
}

// sanitizeText makes text storable. A reply cannot be refused back to its sender, as a form can.
func sanitizeText(text string, maxLength int) string {
	storable := strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "")
	return display.TruncateText(strings.TrimSpace(storable), maxLength)
}

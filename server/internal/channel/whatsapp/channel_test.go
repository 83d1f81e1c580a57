package whatsapp_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/channel/whatsapp"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/inbound"
	"needlebook/server/test/whatsappserver"
)

const (
	deliveryID = "0198c0de-0000-7000-8000-000000000001"
	bookingURL = "https://needlebook.test/bookings/abcdefghijklmnopqrstuvwxyz"
)

var imageJPEG = []byte("\xff\xd8\xff photo")

func newEnvelope(isWindowOpen bool) delivery.Envelope {
	return delivery.Envelope{
		DeliveryID:   uuid.MustParse(deliveryID),
		IsWindowOpen: isWindowOpen,
		To:           "+491701234567",
		Purpose:      delivery.PurposeNewMessage,
		SenderName:   "Ink & Iron",
		Body:         "See you on Monday",
		BookingURL:   bookingURL,
	}
}

func sendEnvelope(t *testing.T, envelope delivery.Envelope) (*whatsappserver.Server, whatsappserver.Message) {
	t.Helper()
	server := whatsappserver.Start(t)
	server.IsWindowOpen.Store(envelope.IsWindowOpen)
	_, err := whatsapp.NewChannel(server.Settings).Send(t.Context(), envelope)
	require.NoError(t, err)
	return server, <-server.Messages
}

func requireRefusal(t *testing.T, server *whatsappserver.Server, envelope delivery.Envelope) *delivery.RefusalError {
	t.Helper()
	_, err := whatsapp.NewChannel(server.Settings).Send(t.Context(), envelope)
	var refusal *delivery.RefusalError
	require.ErrorAs(t, err, &refusal)
	return refusal
}

func TestSend_ReturnsMessageIDAndWaID(t *testing.T) {
	t.Parallel()
	channel := whatsapp.NewChannel(whatsappserver.Start(t).Settings)

	receipt, err := channel.Send(t.Context(), newEnvelope(false))

	require.NoError(t, err)
	assert.Equal(t, delivery.Receipt{ProviderID: "wamid." + deliveryID, RecipientID: "491701234567"}, receipt)
}

func TestSend_NamesArtistInTextInsideWindow(t *testing.T) {
	t.Parallel()
	_, message := sendEnvelope(t, newEnvelope(true))

	assert.Equal(t, "*Ink & Iron*\nSee you on Monday\n\nYour booking: "+bookingURL, message.Text.Body)
}

func TestSend_TruncatesBodyAndKeepsLink(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope(true)
	envelope.SenderName = strings.Repeat("N", 60)
	envelope.Body = strings.Repeat("ü", 4000)

	_, message := sendEnvelope(t, envelope)

	assert.Len(t, []rune(message.Text.Body), 4096)
	assert.Contains(t, message.Text.Body, "ü…\n\nYour booking: "+bookingURL)
}

func TestSend_UploadsImageWithLongCaption(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope(true)
	envelope.ImageJPEG, envelope.Body = imageJPEG, strings.Repeat("a", 4000)

	server, message := sendEnvelope(t, envelope)

	assert.Equal(t, imageJPEG, server.GetMedia(message.Image.ID))
	assert.Contains(t, message.Image.Caption, bookingURL)
}

func TestSend_RefusesOversizedImage(t *testing.T) {
	t.Parallel()
	envelope := newEnvelope(true)
	envelope.ImageJPEG = make([]byte, 5_000_001)

	refusal := requireRefusal(t, whatsappserver.Start(t), envelope)

	assert.Equal(t, "WhatsApp only takes photos up to 5 MB.", refusal.Reason)
}

func TestSend_UsesTemplateOfPurposeOutsideWindow(t *testing.T) {
	t.Parallel()
	for purpose, expected := range map[delivery.Purpose][]string{
		delivery.PurposeReceipt:           {"needlebook_receipt", "Ink & Iron", bookingURL},
		delivery.PurposeOffer:             {"needlebook_offer", "Ink & Iron", "See you on Monday", bookingURL},
		delivery.PurposeAppointmentUpdate: {"needlebook_appointment_update", "Ink & Iron", "See you on Monday", bookingURL},
		delivery.PurposeReminder:          {"needlebook_reminder", "Ink & Iron", "See you on Monday", bookingURL},
		delivery.PurposeNewMessage:        {"needlebook_new_message", "Ink & Iron", "See you on Monday", bookingURL},
		delivery.PurposeCode:              {"needlebook_code", "123456", "123456"},
	} {
		t.Run(string(purpose), func(t *testing.T) {
			envelope := newEnvelope(false)
			envelope.Purpose, envelope.Code = purpose, "123456"

			_, message := sendEnvelope(t, envelope)

			assert.Equal(t, expected, append([]string{message.Template.Name}, message.Template.ListParameters()...))
		})
	}
}

func TestSend_FitsAnyBodyIntoTemplateParameter(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ body, expected string }{
		"whitespace": {"One\n\ntwo\tthree      four", "One two three four"},
		"empty":      {"", "(photo)"},
		"long":       {strings.Repeat("a", 4000), strings.Repeat("a", 499) + "…"},
	} {
		t.Run(name, func(t *testing.T) {
			envelope := newEnvelope(false)
			envelope.Body = testCase.body

			_, message := sendEnvelope(t, envelope)

			assert.Equal(t, testCase.expected, message.Template.ListParameters()[1])
		})
	}
}

func TestSend_ReportsWindowThatProviderHasClosed(t *testing.T) {
	t.Parallel()
	refusal := requireRefusal(t, whatsappserver.Start(t), newEnvelope(true))

	assert.Equal(t, delivery.RefusalWindowClosed, refusal.Class)
}

func TestSend_ClassifiesErrorCodes(t *testing.T) {
	t.Parallel()
	server := whatsappserver.Start(t)
	for expected, errorCodes := range map[delivery.RefusalClass][]int{
		delivery.RefusalTransient: {1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004},
		delivery.RefusalPermanent: {3, 10, 100, 190, 200, 299, 368, 131005, 131026, 131042, 131049, 131053, 132001, 132015},
	} {
		for _, errorCode := range errorCodes {
			t.Run(strconv.Itoa(errorCode), func(t *testing.T) {
				server.ErrorCode.Store(int64(errorCode))

				assert.Equal(t, expected, requireRefusal(t, server, newEnvelope(false)).Class)
			})
		}
	}
}

func TestDownloadMedia_ReturnsContent(t *testing.T) {
	t.Parallel()
	server := whatsappserver.Start(t)

	actual, err := whatsapp.NewChannel(server.Settings).DownloadMedia(t.Context(), server.StoreMedia(imageJPEG))

	require.NoError(t, err)
	assert.Equal(t, imageJPEG, actual)
}

func TestDownloadMedia_ReportsExpiredOrOversizedMediaAsUnavailable(t *testing.T) {
	t.Parallel()
	server := whatsappserver.Start(t)
	for _, mediaID := range []string{"expired", server.StoreMedia(make([]byte, 10<<20+1))} {
		_, err := whatsapp.NewChannel(server.Settings).DownloadMedia(t.Context(), mediaID)

		require.ErrorIs(t, err, inbound.ErrMediaUnavailable)
	}
}

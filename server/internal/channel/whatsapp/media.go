package whatsapp

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"net/url"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/inbound"
)

const maxUploadBytes = 5_000_000

var errImageTooLarge = &delivery.RefusalError{Class: delivery.RefusalPermanent, Reason: "WhatsApp only takes photos up to 5 MB."}

// DownloadMedia returns the content of an inbound photo.
func (c *Channel) DownloadMedia(ctx context.Context, mediaID string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()

	var location struct {
		URL string `json:"url"`
	}
	err := c.callAPI(ctx, http.MethodGet, url.PathEscape(mediaID), "", nil, &location)
	if refusal, isRefusal := errors.AsType[*delivery.RefusalError](err); isRefusal && refusal.ProviderCode == codeInvalidParameter {
		return nil, inbound.ErrMediaUnavailable
	}
	if err != nil {
		return nil, err
	}
	content, err := c.sendRequest(ctx, http.MethodGet, location.URL, "", nil)
	if _, isOversized := errors.AsType[*http.MaxBytesError](err); isOversized {
		return nil, inbound.ErrMediaUnavailable
	}
	return content, err
}

// uploadImage returns the media ID of imageJPEG.
func (c *Channel) uploadImage(ctx context.Context, imageJPEG []byte) (string, error) {
	if len(imageJPEG) > maxUploadBytes {
		return "", errImageTooLarge
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := writeUploadForm(form, imageJPEG); err != nil {
		return "", fmt.Errorf("encode media upload: %w", err)
	}
	var uploaded mediaContent
	err := c.callAPI(ctx, http.MethodPost, c.settings.PhoneNumberID+"/media", form.FormDataContentType(), body.Bytes(), &uploaded)
	return uploaded.ID, err
}

func writeUploadForm(form *multipart.Writer, imageJPEG []byte) error {
	if err := errors.Join(form.WriteField("messaging_product", "whatsapp"), form.WriteField("type", "image/jpeg")); err != nil {
		return err
	}
	// CreateFormFile would declare the photo as application/octet-stream.
	part, err := form.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("file", "photo.jpg")},
		"Content-Type":        {"image/jpeg"},
	})
	if err != nil {
		return err
	}
	if _, err := part.Write(imageJPEG); err != nil {
		return err
	}
	return form.Close()
}

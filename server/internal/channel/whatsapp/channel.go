// Package whatsapp speaks the WhatsApp Cloud API: messages, media and webhooks.
package whatsapp

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"needlebook/server/internal/config"
	"needlebook/server/internal/delivery"
)

const (
	operationTimeout = 30 * time.Second
	// maxSendsPerSecond is the throughput that the Cloud API allows one business number.
	maxSendsPerSecond = 80
	// maxResponseBytes is the limit of a photo, the largest response.
	maxResponseBytes = 10 << 20
)

// Channel implements delivery.MessageChannel and inbound.MediaDownloader.
type Channel struct {
	settings  config.Whatsapp
	sendTicks <-chan time.Time
}

type sendResponse struct {
	Contacts []struct {
		WaID string `json:"wa_id"`
	} `json:"contacts"`
	Messages []struct {
		ID string `json:"id"`
	} `json:"messages"`
}

// NewChannel returns the channel of the business number in settings.
func NewChannel(settings config.Whatsapp) *Channel {
	return &Channel{settings: settings, sendTicks: time.Tick(time.Second / maxSendsPerSecond)}
}

// Send posts envelope as one message: free-form inside the 24-hour window, otherwise a template.
func (c *Channel) Send(ctx context.Context, envelope delivery.Envelope) (delivery.Receipt, error) {
	<-c.sendTicks
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()

	message, err := c.buildMessage(ctx, envelope)
	if err != nil {
		return delivery.Receipt{}, err
	}
	body, err := json.Marshal(message)
	if err != nil {
		return delivery.Receipt{}, fmt.Errorf("encode WhatsApp message: %w", err)
	}
	var response sendResponse
	if err := c.callAPI(ctx, http.MethodPost, c.settings.PhoneNumberID+"/messages", "application/json", body, &response); err != nil {
		return delivery.Receipt{}, err
	}
	if len(response.Messages) == 0 {
		return delivery.Receipt{}, errors.New("send response has no message ID")
	}

	receipt := delivery.Receipt{ProviderID: response.Messages[0].ID}
	if len(response.Contacts) > 0 {
		receipt.RecipientID = response.Contacts[0].WaID
	}
	return receipt, nil
}

// callAPI requests path under the base URL and decodes the JSON response into result.
func (c *Channel) callAPI(ctx context.Context, method, path, contentType string, body []byte, result any) error {
	content, err := c.sendRequest(ctx, method, c.settings.APIURL+"/"+path, contentType, body)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, result); err != nil {
		return fmt.Errorf("decode WhatsApp response: %w", err)
	}
	return nil
}

// sendRequest returns the body of a 200 response. An API error is a *delivery.RefusalError.
func (c *Channel) sendRequest(ctx context.Context, method, requestURL, contentType string, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, requestURL, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build WhatsApp request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+c.settings.AccessToken)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, which for a photo is signed.
		return nil, fmt.Errorf("call WhatsApp: %w", errors.Unwrap(err))
	}
	content, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return nil, fmt.Errorf("read WhatsApp response: %w", err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, parseErrorResponse(response.StatusCode, content)
	}
	return content, nil
}

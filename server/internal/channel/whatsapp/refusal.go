package whatsapp

import (
	"encoding/json"
	"fmt"

	"needlebook/server/internal/delivery"
)

const codeInvalidParameter = 100

type apiError struct {
	Code int `json:"code"`
}

// parseErrorResponse keeps only the error code of body, because its text can quote the recipient.
func parseErrorResponse(statusCode int, body []byte) error {
	var response struct {
		Error *apiError `json:"error"`
	}
	if json.Unmarshal(body, &response) != nil || response.Error == nil {
		return fmt.Errorf("WhatsApp answered HTTP %d without an error code", statusCode)
	}
	return classifyErrorCode(response.Error.Code)
}

func classifyErrorCode(code int) *delivery.RefusalError {
	class, reason := describeErrorCode(code)
	return &delivery.RefusalError{Class: class, ProviderCode: code, Reason: reason}
}

// describeErrorCode treats any code that it does not list as transient.
func describeErrorCode(code int) (class delivery.RefusalClass, reason string) {
	const accountReason = "There's a problem with our WhatsApp account. Try again later, or switch this client to email."
	switch code {
	case 131047:
		return delivery.RefusalWindowClosed, "WhatsApp only delivers this within 24 hours of the client's last message."
	case 131026:
		return delivery.RefusalPermanent, "This number can't be reached on WhatsApp. Check it with the client."
	case 131049, 131050:
		return delivery.RefusalPermanent, "WhatsApp is limiting business messages to this client. It will work once they write to you."
	case 131053:
		return delivery.RefusalPermanent, "WhatsApp didn't accept this photo."
	case codeInvalidParameter, 131008, 131009, 131051:
		return delivery.RefusalPermanent, "WhatsApp didn't accept this message. Check the client's number."
	case 0, 3, 10, 190, 368, 131005, 131031, 131042, 131048:
		return delivery.RefusalPermanent, accountReason
	}
	isPermissionError := code >= 200 && code <= 299
	isTemplateError := code >= 132000 && code <= 132099
	if isPermissionError || isTemplateError {
		return delivery.RefusalPermanent, accountReason
	}
	return delivery.RefusalTransient, "WhatsApp is busy or unavailable."
}

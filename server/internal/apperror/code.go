package apperror

import "net/http"

// Code is the machine-readable reason for a refusal.
type Code string

// The values of Code.
const (
	CodeMalformedRequest   Code = "malformed_request"
	CodeValidation         Code = "validation_failed"
	CodeUnauthenticated    Code = "unauthenticated"
	CodeInvalidCredentials Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	CodeCodeInvalid        Code = "code_invalid"
	CodeCodeExpired        Code = "code_expired"
	CodeCodeUsed           Code = "code_used"
	CodeOnboardingRequired Code = "onboarding_required"
	CodeNotFound           Code = "not_found"
	CodeLinkExpired        Code = "link_expired"
	CodeConflict           Code = "conflict"
	CodeEmailInUse         Code = "email_in_use"
	CodeHandleInUse        Code = "handle_in_use"
	CodeIntakeClosed       Code = "intake_closed"
	CodeInvalidTransition  Code = "invalid_transition"
	CodeSlotUnavailable    Code = "slot_unavailable"
	CodeOfferExpired       Code = "offer_expired"
	CodeFlashTaken         Code = "flash_taken"
	CodeClientUnreachable  Code = "client_unreachable"
	CodeTooLarge           Code = "too_large"
	CodeRateLimited        Code = "rate_limited"
	CodeUnavailable        Code = "unavailable"
	CodeInternal           Code = "internal"
)

var httpStatusByCode = map[Code]int{
	CodeMalformedRequest:   http.StatusBadRequest,
	CodeValidation:         http.StatusUnprocessableEntity,
	CodeUnauthenticated:    http.StatusUnauthorized,
	CodeInvalidCredentials: http.StatusUnauthorized,
	CodeCodeInvalid:        http.StatusUnprocessableEntity,
	CodeCodeExpired:        http.StatusGone,
	CodeCodeUsed:           http.StatusGone,
	CodeOnboardingRequired: http.StatusForbidden,
	CodeNotFound:           http.StatusNotFound,
	CodeLinkExpired:        http.StatusForbidden,
	CodeConflict:           http.StatusConflict,
	CodeEmailInUse:         http.StatusConflict,
	CodeHandleInUse:        http.StatusConflict,
	CodeIntakeClosed:       http.StatusForbidden,
	CodeInvalidTransition:  http.StatusConflict,
	CodeSlotUnavailable:    http.StatusConflict,
	CodeOfferExpired:       http.StatusGone,
	CodeFlashTaken:         http.StatusConflict,
	CodeClientUnreachable:  http.StatusConflict,
	CodeTooLarge:           http.StatusRequestEntityTooLarge,
	CodeRateLimited:        http.StatusTooManyRequests,
	CodeUnavailable:        http.StatusServiceUnavailable,
	CodeInternal:           http.StatusInternalServerError,
}

// HTTPStatus returns the status of a response that carries c.
func (c Code) HTTPStatus() int { return httpStatusByCode[c] }

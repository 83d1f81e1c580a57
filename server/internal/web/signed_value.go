package web

import "strings"

// signValue returns value, which holds no full stop, with its signature, for a hidden field.
func (h *Handler) signValue(purpose, value string) string {
	return value + "." + h.Signer.Sign(purpose, value)
}

// verifyValue returns the value that signValue signed for purpose, or "" for an invalid signature.
func (h *Handler) verifyValue(purpose, signedValue string) string {
	value, signature, _ := strings.Cut(signedValue, ".")
	if !h.Signer.Verify(purpose, value, signature) {
		return ""
	}
	return value
}

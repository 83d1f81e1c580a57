package whatsapp

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
)

// SignatureHeader carries the signature of a webhook payload.
const SignatureHeader = "X-Hub-Signature-256"

// SignPayload returns the value of SignatureHeader for the raw payload.
func SignPayload(appSecret string, payload []byte) string {
	mac := hmac.New(sha256.New, []byte(appSecret))
	mac.Write(payload)
	return "sha256=" + hex.EncodeToString(mac.Sum(nil))
}

// VerifySignature reports whether signature is that of payload. An empty appSecret verifies nothing.
func VerifySignature(appSecret string, payload []byte, signature string) bool {
	return appSecret != "" && hmac.Equal([]byte(SignPayload(appSecret, payload)), []byte(signature))
}

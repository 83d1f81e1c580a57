// Package token creates unguessable tokens and signs values with the secret key of the server.
package token

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"math/big"
	"strings"
)

// Generate returns 130 random bits as 26 lowercase characters, safe in a URL or an email address.
func Generate() string { return strings.ToLower(rand.Text()) }

// GenerateCode returns six random digits for a person to type.
func GenerateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// Signer computes keyed hashes. A signature is valid only for the purpose that it was made for.
type Signer struct {
	SecretKey string
}

// Sign returns the URL-safe HMAC-SHA256 of value.
func (s Signer) Sign(purpose, value string) string {
	mac := hmac.New(sha256.New, []byte(s.SecretKey))
	mac.Write([]byte(purpose + "\x00" + value))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

// Verify reports, in constant time, whether signature is that of value.
func (s Signer) Verify(purpose, value, signature string) bool {
	return hmac.Equal([]byte(s.Sign(purpose, value)), []byte(signature))
}

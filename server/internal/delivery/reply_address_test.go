package delivery_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/delivery"
)

func FuzzParseReplyAddress_AcceptsOnlyBuiltAddresses(f *testing.F) {
	f.Add("Reply+TOKEN@needlebook.test")
	f.Add("reply+token@needlebook.test.example.com")
	service := &delivery.Service{ReplyAddress: "reply@needlebook.test"}
	f.Fuzz(func(t *testing.T, address string) {
		replyToken, isReplyAddress := service.ParseReplyAddress(address)
		assert.Equal(t, isReplyAddress, service.BuildReplyAddress(replyToken) == strings.ToLower(address))
	})
}

package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/model"
)

func TestParseTimezone_AcceptsOnlyIANANames(t *testing.T) {
	t.Parallel()
	for name, isExpectedValid := range map[string]bool{
		"UTC": true, "Etc/GMT+1": true, "America/Port-au-Prince": true, "America/Argentina/Buenos_Aires": true,
		"": false, "Local": false, "localtime": false, "Europe//Berlin": false, "./UTC": false, "Europe/Atlantis": false,
	} {
		_, err := model.ParseTimezone(name)
		assert.Equal(t, isExpectedValid, err == nil, name)
	}
}

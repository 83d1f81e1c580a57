package database_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
)

func FuzzDecodeCursor_ReversesNewPage(f *testing.F) {
	f.Add("Álvaro")
	f.Fuzz(func(t *testing.T, text string) {
		_, err := database.DecodeCursor[string](text)
		assert.False(t, apperror.IsServerFault(err))

		expected := strings.ToValidUTF8(text, "")
		page, err := database.NewPage([]string{expected, "next"}, 1, func(row string) string { return row })
		require.NoError(t, err)
		actual, err := database.DecodeCursor[string](page.NextCursor)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

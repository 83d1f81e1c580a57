package middleware

import (
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/database"
)

// ReplaceUnstorableParameters gives a path parameter that would fail a query a value that matches no row.
func ReplaceUnstorableParameters(c *gin.Context) {
	for index, parameter := range c.Params {
		if !database.IsStorableText(parameter.Value) {
			c.Params[index].Value = string(utf8.RuneError)
		}
	}
}

package api

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
)

const messageUnstorable = "This has an invisible character that can't be saved. Please retype it."

// validateStorableText names the first field of request that PostgreSQL would refuse. It runs after
// the contract validator, which has buffered a JSON body in GetBody.
func validateStorableText(request *http.Request, hasJSONBody bool) error {
	for name, values := range request.URL.Query() {
		if !database.IsStorableText(strings.Join(values, " ")) {
			return apperror.NewFieldError(name, messageUnstorable)
		}
	}
	if !hasJSONBody {
		return nil
	}
	body, err := request.GetBody()
	if err != nil {
		return fmt.Errorf("reopen request body: %w", err)
	}
	var document any
	if json.NewDecoder(body).Decode(&document) != nil {
		return errMalformedRequest
	}
	return validateStorableValue(document, nil)
}

func validateStorableValue(value any, path []string) error {
	switch node := value.(type) {
	case string:
		if !database.IsStorableText(node) {
			return apperror.NewFieldError(strings.Join(path, "."), messageUnstorable)
		}
	case []any:
		for index, element := range node {
			if err := validateStorableValue(element, append(path, strconv.Itoa(index))); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, property := range node {
			if err := validateStorableValue(property, append(path, name)); err != nil {
				return err
			}
		}
	}
	return nil
}

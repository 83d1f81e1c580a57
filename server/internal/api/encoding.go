package api

import (
	"fmt"
	"io"
	"mime/multipart"

	"github.com/oapi-codegen/nullable"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
)

const defaultPageLimit = 20

// mapSlice converts each element. It never returns nil, which JSON would encode as null.
func mapSlice[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}

// mapOptional converts a value that may be absent.
func mapOptional[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// getOrDefault returns the value of an optional field.
func getOrDefault[Value any](value *Value, defaultValue Value) Value {
	if value == nil {
		return defaultValue
	}
	return *value
}

func decodePageRequest(cursor *string, limit *int) database.PageRequest {
	return database.PageRequest{Cursor: getOrDefault(cursor, ""), Limit: getOrDefault(limit, defaultPageLimit)}
}

func encodeCursor(nextCursor string) nullable.Nullable[string] {
	if nextCursor == "" {
		return nullable.NewNullNullable[string]()
	}
	return nullable.NewNullableWithValue(nextCursor)
}

// openUploadedFile returns the content of the multipart field named "file".
func openUploadedFile(body *multipart.Reader) (io.Reader, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, fmt.Errorf("%w: %w", apperror.NewFieldError("file", "Choose a file."), err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

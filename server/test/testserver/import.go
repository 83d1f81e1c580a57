package testserver

import (
	"maps"

	"needlebook/server/internal/contract"
)

// ImportUpload is a file that Artist has uploaded for import.
type ImportUpload struct {
	contract.ImportFile
	Artist *Artist
}

// UploadImport uploads content as a CSV or XLSX file.
func (a *Artist) UploadImport(content string) ImportUpload {
	a.Server.t.Helper()
	return ImportUpload{ImportFile: Decode[contract.ImportFile](a.UploadFile("/imports", []byte(content))), Artist: a}
}

// PostOptions calls operation, "preview" or "commit", with the suggested fields and overrides.
func (u ImportUpload) PostOptions(operation string, overrides JSON) Response {
	u.Artist.Server.t.Helper()
	var fields []contract.ImportField
	for _, column := range u.Columns {
		fields = append(fields, column.SuggestedField)
	}
	options := JSON{"fields": fields}
	maps.Copy(options, overrides)
	return u.Artist.Post("/imports/"+u.ID.String()+"/"+operation, options)
}

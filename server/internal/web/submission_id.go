package web

import (
	"github.com/google/uuid"

	"needlebook/server/internal/database"
)

// submissionIDField is the hidden field that tells one opening of a form from the next.
const submissionIDField = "submissionId"

// deriveRowID returns the ID of the row that the post creates under parentID. Repeating a post
// repeats the ID. Going back and changing an answer or a photo gives a new one, so that it is not lost.
func (p *postedForm) deriveRowID(parentID uuid.UUID) uuid.UUID {
	if p.Values.Get(submissionIDField) == "" {
		return database.NewID()
	}
	return uuid.NewSHA1(parentID, append([]byte(p.Values.Encode()), p.uploadHashes...))
}

package web

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/model"
)

const noteField = "note"

// noteForm is a page on which a client says which times would suit.
type noteForm struct {
	Heading     string
	Text        string
	SubmitLabel string
	BackPath    string
}

type noteFormData struct {
	noteForm
	Alert        string
	SubmissionID string
	Note         field
}

func (h *Handler) renderNoteForm(c *gin.Context, status int, owner model.Artist, content noteForm, posted postedForm) error {
	data := noteFormData{
		noteForm:     content,
		Alert:        posted.Error,
		SubmissionID: uuid.NewString(),
		Note: posted.fillField(field{
			Name:        noteField,
			Label:       "When would suit you?",
			Type:        model.QuestionLongText,
			Placeholder: "Weekday afternoons, or any Saturday",
			IsOptional:  true,
		}),
	}
	return h.renderPage(c, status, page{Template: "note_form", Title: content.Heading, Artist: h.buildArtistView(owner), Data: data})
}

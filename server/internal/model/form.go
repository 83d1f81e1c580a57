package model

import (
	"time"

	"github.com/google/uuid"
)

// FormPurpose tells the booking form from the consent form.
type FormPurpose string

// The values of FormPurpose.
const (
	FormBooking FormPurpose = "booking"
	FormConsent FormPurpose = "consent"
)

// QuestionKind says whether a question comes from the predefined library.
type QuestionKind string

// The values of QuestionKind.
const (
	QuestionPredefined QuestionKind = "predefined"
	QuestionCustom     QuestionKind = "custom"
)

// QuestionType is the type of answer that a question takes.
type QuestionType string

// The values of QuestionType.
const (
	QuestionShortText    QuestionType = "shortText"
	QuestionLongText     QuestionType = "longText"
	QuestionNumber       QuestionType = "number"
	QuestionSingleChoice QuestionType = "singleChoice"
	QuestionMultiChoice  QuestionType = "multiChoice"
	QuestionDate         QuestionType = "date"
	QuestionImage        QuestionType = "image"
	QuestionYesNo        QuestionType = "yesNo"
)

// PresetKey identifies a question of the predefined library.
type PresetKey string

// The values of PresetKey.
const (
	PresetIdea            PresetKey = "idea"
	PresetPlacement       PresetKey = "placement"
	PresetSize            PresetKey = "size"
	PresetColour          PresetKey = "colour"
	PresetReferenceImages PresetKey = "referenceImages"
	PresetBudget          PresetKey = "budget"
	PresetFirstTattoo     PresetKey = "firstTattoo"
	PresetAllergies       PresetKey = "allergies"
	PresetPreferredDates  PresetKey = "preferredDates"
)

// FormVersion is an immutable set of questions.
type FormVersion struct {
	ID       uuid.UUID
	ArtistID uuid.UUID
	Purpose  FormPurpose
	Version  int
	// Text is the declaration that a client signs. It is empty on a booking form.
	Text      string
	IsCurrent bool
	CreatedAt time.Time
	Questions []Question
}

// Question is one field of a form version.
type Question struct {
	ID            uuid.UUID
	FormVersionID uuid.UUID
	Kind          QuestionKind
	PresetKey     *PresetKey
	Label         string
	Type          QuestionType
	Required      bool
	Options       []string `gorm:"serializer:json"`
	Position      int
}

// AnswerValue is a validated answer. The type of its question decides which field is set:
// Text for the text types, a single choice and a date (YYYY-MM-DD), Choices for a multi choice.
type AnswerValue struct {
	Text     string      `json:"text,omitempty"`
	Number   *float64    `json:"number,omitempty"`
	Boolean  *bool       `json:"boolean,omitempty"`
	Choices  []string    `json:"choices,omitempty"`
	ImageIDs []uuid.UUID `json:"imageIds,omitempty"`
}

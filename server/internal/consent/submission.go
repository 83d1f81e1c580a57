package consent

import (
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/display"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
)

const (
	adultAge              = 18
	maxAge                = 120
	maxSignerNameLength   = 200
	maxSignaturePathBytes = 30_000
)

// signaturePathPattern accepts only lines between integer points, so a stored path is safe in any SVG.
var signaturePathPattern = regexp.MustCompile(`^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)*$`)

// Submission is what a client posted. Field errors use the names of the page's inputs.
type Submission struct {
	AppointmentID uuid.UUID
	// FormVersion is the version that the client saw.
	FormVersion model.FormVersion
	Answers     map[uuid.UUID]form.RawAnswer
	// DateOfBirth is YYYY-MM-DD.
	DateOfBirth   string
	SignerName    string
	SignaturePath string
	IsAgreed      bool
}

// parseSubmission returns the fields of a record that the client supplies, or every field error.
// today is midnight UTC of the local date.
func parseSubmission(submission Submission, today time.Time) (model.ConsentRecord, error) {
	answers, answerErrors := form.ParseAnswers(submission.FormVersion.Questions, submission.Answers)
	fieldErrors := apperror.FieldErrors(answerErrors)

	dateOfBirth, err := time.Parse(time.DateOnly, strings.TrimSpace(submission.DateOfBirth))
	if err != nil {
		fieldErrors.Add("dateOfBirth", "Enter your date of birth")
	} else if age := computeAge(dateOfBirth, today); age < 1 || age > maxAge {
		fieldErrors.Add("dateOfBirth", "Check the year you were born")
	}
	signerName := display.CollapseWhitespace(submission.SignerName)
	if signerName == "" {
		fieldErrors.Add("signerName", "Enter your full name")
	} else if utf8.RuneCountInString(signerName) > maxSignerNameLength {
		fieldErrors.Add("signerName", fmt.Sprintf("Use up to %d characters", maxSignerNameLength))
	}
	if len(submission.SignaturePath) > maxSignaturePathBytes || !signaturePathPattern.MatchString(submission.SignaturePath) {
		fieldErrors.Add("signaturePath", "We couldn’t save that signature. Clear it and sign again")
	}
	if !submission.IsAgreed {
		fieldErrors.Add("isAgreed", "Tick the box to agree")
	}
	if len(fieldErrors) > 0 {
		return model.ConsentRecord{}, apperror.NewValidationError(fieldErrors)
	}

	record := model.ConsentRecord{
		FormVersionID: submission.FormVersion.ID,
		SignerName:    signerName,
		DateOfBirth:   dateOfBirth,
		IsUnderage:    computeAge(dateOfBirth, today) < adultAge,
		Answers:       map[uuid.UUID]model.AnswerValue{},
		SignaturePath: submission.SignaturePath,
	}
	for _, answer := range answers {
		record.Answers[answer.Question.ID] = answer.Value
	}
	return record, nil
}

// computeAge returns completed years. A birthday on 29 February falls on 1 March in a common year.
func computeAge(dateOfBirth, today time.Time) int {
	age := today.Year() - dateOfBirth.Year()
	if dateOfBirth.AddDate(age, 0, 0).After(today) {
		return age - 1
	}
	return age
}

package demo

import (
	"context"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"

	"needlebook/server/internal/consent"
	"needlebook/server/internal/database"
	"needlebook/server/internal/form"
	"needlebook/server/internal/healedphoto"
	"needlebook/server/internal/model"
)

func (r *requestScript) signConsentForm(booked slot) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		appointment, err := r.loadAppointment(ctx, booked)
		if err != nil {
			return err
		}
		return r.Consents.SignForm(ctx, request, consent.Submission{
			AppointmentID: appointment.ID,
			FormVersion:   r.consentForm,
			Answers:       buildHealthAnswers(r.consentForm.Questions, r.submission.allergies),
			DateOfBirth:   deriveDateOfBirth(r.submission.name),
			SignerName:    r.submission.name,
			SignaturePath: drawSignature(r.submission.name),
			IsAgreed:      true,
		})
	})
}

func (r *requestScript) checkID(booked slot) *requestScript {
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		var record model.ConsentRecord
		err := r.replica.DB.WithContext(ctx).Take(&record, "request_id = ? AND appointment_start_at = ?", request.ID, r.resolveStart(booked)).Error
		if err != nil {
			return fmt.Errorf("load consent record: %w", err)
		}
		_, err = r.Consents.SetIDChecked(ctx, request.ArtistID, record.ID, true)
		return err
	})
}

func (r *requestScript) submitHealedPhoto(note, artwork string) *requestScript {
	imageIDs := r.addUploads(artwork)
	return r.addRequestStep(func(ctx context.Context, request model.BookingRequest) error {
		view, err := r.Bookings.GetClientView(ctx, request.PageToken)
		if err != nil {
			return err
		}
		return r.HealedPhotos.SubmitPhotos(ctx, view, healedphoto.Submission{
			ID: database.NewID(), ImageIDs: imageIDs, IsPostingPermitted: true, Note: note,
		})
	})
}

// buildHealthAnswers answers the starter form for a client whose only condition is allergies, if any.
func buildHealthAnswers(questions []model.Question, allergies string) map[uuid.UUID]form.RawAnswer {
	answers := map[uuid.UUID]form.RawAnswer{}
	for _, question := range questions {
		value := allergies
		if question.Type == model.QuestionYesNo {
			value = formatYesNo(allergies != "" && strings.Contains(question.Label, "allergies"))
		}
		answers[question.ID] = form.RawAnswer{Values: []string{value}}
	}
	return answers
}

// deriveDateOfBirth returns the same adult date of birth for each use of name.
func deriveDateOfBirth(name string) string {
	return time.Date(1980+len(name), time.January, 3*int(name[0]), 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
}

// drawSignature returns SVG path data in a 600 x 200 box, with one slanted loop per byte of name.
func drawSignature(name string) string {
	const pointsPerLoop = 20
	points := make([]string, len(name)*pointsPerLoop)
	for index := range points {
		angle := 2 * math.Pi * float64(index) / pointsPerLoop
		loopHeight := float64(20 + name[index/pointsPerLoop]%4*24)
		rise := loopHeight * (1 - math.Cos(angle)) / 2
		x := 80 + 420*float64(index)/float64(len(points)) + 12*math.Sin(angle) + 0.4*rise
		points[index] = fmt.Sprintf("%.0f %.0f", x, 150-rise)
	}
	return "M" + strings.Join(points, "L")
}

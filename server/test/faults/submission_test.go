package faults_test

import (
	"net/http"
	"net/url"
	"slices"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/form"
	"needlebook/server/test/testserver"
)

// submissionRowCounts counts what submissions store, to show that each is stored whole or not at all.
type submissionRowCounts struct{ clients, requests, answers, attachedImages, deliveries, notifications int }

func (c cluster) countSubmissionRows() submissionRowCounts {
	c.t.Helper()
	return submissionRowCounts{
		clients:        c.countRows("clients"),
		requests:       c.countRows("booking_requests"),
		answers:        c.countRows("answers"),
		attachedImages: c.countRows("images WHERE attached_at IS NOT NULL"),
		deliveries:     c.countRows("deliveries"),
		notifications:  c.countRows("notifications"),
	}
}

var (
	oneSubmission  = submissionRowCounts{clients: 1, requests: 1, answers: 4, attachedImages: 1, deliveries: 1, notifications: 1}
	twoSubmissions = submissionRowCounts{clients: 2, requests: 2, answers: 8, attachedImages: 2, deliveries: 2, notifications: 2}
)

// filledForm is a valid booking form with one photo.
type filledForm struct {
	fields url.Values
	photo  testserver.File
}

func fillForm(artist *testserver.Artist, name string) filledForm {
	questions := testserver.Decode[contract.FormVersion](artist.Get("/form-versions/current")).Questions
	imageIndex := slices.IndexFunc(questions, func(question contract.Question) bool { return question.Type == contract.QuestionTypeImage })
	return filledForm{
		fields: artist.BuildFormFields(testserver.RequestOptions{Name: name}),
		photo:  testserver.File{FieldName: form.BuildFieldName(questions[imageIndex].ID), Content: testserver.EncodeJPEG(40, 30)},
	}
}

func (f filledForm) buildRequest(server replica) *http.Request {
	return server.NewMultipartRequest("/ink-lab/book", f.fields, f.photo)
}

func (f filledForm) submitTo(server replica) testserver.Response {
	return server.SendRequest(f.buildRequest(server))
}

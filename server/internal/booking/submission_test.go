package booking_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func TestSubmit_CreatesNewRequestSummarizedFromAnswers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.usePredefinedForm()
	submission := f.BuildSubmission(testserver.RequestOptions{})
	setAnswer(submission, model.PresetSize, "12,5")
	setAnswer(submission, model.PresetBudget, "400.10")
	setAnswer(submission, model.PresetFirstTattoo, "yes")

	require.NoError(t, f.Submit(submission))

	actual := f.listRequests("status=new").Items
	require.Len(t, actual, 1)
	assert.Equal(t, "Maya Okafor", actual[0].ClientName)
	assert.Equal(t, "Luna moth with a small crescent above", actual[0].Idea)
	assert.Equal(t, new("Sternum"), actual[0].Placement)
	assert.Equal(t, new(12.5), actual[0].SizeCm)
	assert.Equal(t, new(int64(40010)), actual[0].BudgetMinor)
	assert.True(t, actual[0].IsFirstTattoo)
}

func TestSubmit_SendsReceiptThatRepeatsNothingTyped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitAs("Visit spam.example")

	f.Server.RunJobs()

	actual := f.Server.Channel.ListAccepted()
	require.Len(t, actual, 1)
	assert.Equal(t, "Thank you, your request has arrived. I'll look at it and get back to you here.", actual[0].Body)
}

func TestSubmit_NotifiesArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitRequest()

	assert.Equal(t, 1, f.countRows("notifications", "kind = 'newRequest' AND title = 'New request from Maya Okafor'"))
}

func TestSubmit_AttachesPhotosAndUsesFirstAsCover(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.UploadImage()
	second := f.UploadImage()
	submission := f.BuildSubmission(testserver.RequestOptions{})
	submission.Answers[findQuestionID(submission, model.PresetReferenceImages)] = form.RawAnswer{ImageIDs: []uuid.UUID{first.ID, second.ID}}

	require.NoError(t, f.Submit(submission))

	assert.Equal(t, &first.ID, f.Server.LoadRequestRow(submission.ID).CoverImageID)
	assert.Equal(t, 2, f.countRows("images", "request_id IS NOT NULL AND NOT is_public"))
	assert.Len(t, f.GetRequest(submission.ID).Answers[3].FileUrls, 2)
}

func TestSubmit_ReportsEveryFieldErrorAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{Name: "  ", Email: "maya at example"})
	setAnswer(submission, model.PresetIdea, "")

	err := f.Submit(submission)

	expected := []string{"name", "email", "answer." + findQuestionID(submission, model.PresetIdea).String()}
	assert.ElementsMatch(t, expected, listErrorFields(err))
	assert.Empty(t, f.listRequests("").Items)
}

func TestSubmit_RequiresContactOfPreferredChannel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{})
	submission.PreferredChannel = "whatsapp"

	assert.Equal(t, []string{"whatsappNumber"}, listErrorFields(f.Submit(submission)))
}

func TestSubmit_StoresNationalNumberAsE164(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{WhatsappNumber: "0151 2345-6789"})
	submission.PhoneRegion = "DE"

	require.NoError(t, f.Submit(submission))

	assert.Equal(t, new("+4915123456789"), f.GetRequest(submission.ID).Client.WhatsappNumber)
}

func TestValidateSubmission_RefusesWhatsappWhenNotConfigured(t *testing.T) {
	t.Parallel()
	service := booking.Service{IsWhatsappAvailable: false}

	actual := service.ValidateSubmission(model.Artist{}, booking.Submission{Name: "Maya", PreferredChannel: "whatsapp", WhatsappNumber: "+4915123456789"})

	assert.Equal(t, []apperror.FieldError{{Field: "preferredChannel", Message: "Choose how you'd like to hear back."}}, actual)
}

func TestSubmit_RefusesUnpublishedProfile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{})
	f.Patch("/profile", JSON{"published": false}).RequireStatus(http.StatusOK)

	err := f.Submit(submission)

	assert.Equal(t, "Not accepting requests", apperror.Classify(err).Detail)
}

func TestSubmit_AcceptsFormBegunBeforeClosingFor30Minutes(t *testing.T) {
	t.Parallel()
	for delay, expected := range map[time.Duration]apperror.Code{29 * time.Minute: "", 31 * time.Minute: apperror.CodeIntakeClosed} {
		t.Run(delay.String(), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			closesAt := testserver.StartTime.Add(time.Minute)
			f.Put("/intake", JSON{"mode": "scheduled", "intakeClosesAt": closesAt}).RequireStatus(http.StatusOK)
			submission := f.BuildSubmission(testserver.RequestOptions{})
			f.Server.Clock.Set(closesAt.Add(delay))

			assert.Equal(t, expected, getErrorCode(f.Submit(submission)))
		})
	}
}

func TestSubmit_ConcurrentRepeatsCreateOneRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{})

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() { assert.NoError(t, f.Submit(submission)) })
	}
	group.Wait()

	assert.Len(t, f.listRequests("").Items, 1)
	assert.Equal(t, 1, f.countRows("clients", ""))
	assert.Len(t, f.listMessages(submission.ID, model.MessageReceipt), 1)
}

func TestSubmit_RepeatSucceedsAfterProfileIsUnpublished(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{})
	require.NoError(t, f.Submit(submission))
	f.Patch("/profile", JSON{"published": false}).RequireStatus(http.StatusOK)

	assert.NoError(t, f.Submit(submission))
}

func TestSubmit_RefusesRequestIDOfAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{})
	submission.ID = f.createOtherArtist().submitRequest()

	assert.Equal(t, apperror.CodeNotFound, getErrorCode(f.Submit(submission)))
}

func TestSubmit_DeniedClientSucceedsAndStoresNothing(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"Maya Okafor", "Another Name"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			first := f.CreateRequest(testserver.RequestOptions{})
			f.Patch("/clients/"+first.ClientID.String(), JSON{"isSubmissionDenied": true}).RequireStatus(http.StatusOK)

			require.NoError(t, f.Submit(f.BuildSubmission(testserver.RequestOptions{Name: name})))

			assert.Len(t, f.listRequests("").Items, 1)
			assert.Equal(t, 1, f.countRows("clients", ""))
		})
	}
}

func TestSubmit_DoesNotWaitForArtistLock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tx := f.Server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT FROM artists FOR NO KEY UPDATE").Error)

	assert.NoError(t, f.Submit(f.BuildSubmission(testserver.RequestOptions{})))
}

func TestSubmit_StoresAnswersAgainstVersionThatClientSaw(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{})
	question := JSON{"kind": "custom", "label": "Star sign", "type": "shortText", "required": true}
	f.Post("/form-versions", JSON{"questions": []JSON{question}}).RequireStatus(http.StatusCreated)

	require.NoError(t, f.Submit(submission))

	actual := f.GetRequest(submission.ID)
	assert.Equal(t, &submission.FormVersion.ID, actual.FormVersionID)
	require.Len(t, actual.Answers, 3)
	assert.Equal(t, "Describe your idea", actual.Answers[0].Label)
	assert.Equal(t, "14 cm", actual.Answers[2].DisplayValue)
}

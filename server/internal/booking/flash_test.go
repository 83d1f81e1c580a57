package booking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
	"needlebook/server/test/testserver"
)

func createFlashDesign(f fixture, isRepeatable bool) *uuid.UUID {
	f.t.Helper()
	return new(f.CreateFlashDesign(JSON{
		"title": "Dagger and dahlia", "sizeCm": 16, "priceMinor": 28000, "durationMin": 150, "isRepeatable": isRepeatable,
	}).ID)
}

func requestFlashDesign(f fixture, designID *uuid.UUID) uuid.UUID {
	f.t.Helper()
	return f.CreateRequest(testserver.RequestOptions{FlashDesignID: designID, Email: token.Generate() + "@example.com"}).ID
}

func TestSubmit_FlashDesignAnswersIdeaAndSize(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submission := f.BuildSubmission(testserver.RequestOptions{FlashDesignID: createFlashDesign(f, false)})
	setAnswer(submission, model.PresetIdea, "")
	setAnswer(submission, model.PresetSize, "")

	require.NoError(t, f.Submit(submission))

	actual := f.GetRequest(submission.ID)
	assert.Equal(t, "Dagger and dahlia", actual.Idea)
	assert.Equal(t, new(16.0), actual.SizeCm)
	assert.Equal(t, new(int64(28000)), actual.Billing.PriceMinor)
	assert.Equal(t, 150, actual.SuggestedDurationMin)
	assert.NotNil(t, actual.ThumbnailURL)
}

func TestSubmit_RefusesTakenOneOffDesign(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	designID := createFlashDesign(f, false)
	f.ConfirmRequest(requestFlashDesign(f, designID), mondayAt10, 60)

	err := f.Submit(f.BuildSubmission(testserver.RequestOptions{FlashDesignID: designID}))

	assert.Equal(t, apperror.CodeFlashTaken, getErrorCode(err))
}

func TestSubmit_DoesNotFindDesignOfAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	designID := createFlashDesign(f.createOtherArtist(), true)

	err := f.Submit(f.BuildSubmission(testserver.RequestOptions{FlashDesignID: designID}))

	assert.Equal(t, apperror.CodeNotFound, getErrorCode(err))
}

func TestPickSlot_TwoClientsRaceForDesign(t *testing.T) {
	t.Parallel()
	for isRepeatable, expected := range map[bool]map[apperror.Code]int{false: {"": 1, apperror.CodeFlashTaken: 1}, true: {"": 2}} {
		t.Run(fmt.Sprintf("isRepeatable=%t", isRepeatable), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			designID := createFlashDesign(f, isRepeatable)

			actual := f.pickConcurrently([]contract.SlotOffer{
				f.OfferSlots(requestFlashDesign(f, designID), 60, mondayAt10),
				f.OfferSlots(requestFlashDesign(f, designID), 60, mondayAt14),
			})

			assert.Equal(t, expected, actual)
			assert.Len(t, f.listJuneAppointments(), expected[""])
		})
	}
}

func TestCreateOffer_RefusesDesignTakenByAnotherRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	designID := createFlashDesign(f, false)
	firstID, secondID := requestFlashDesign(f, designID), requestFlashDesign(f, designID)
	f.ConfirmRequest(firstID, mondayAt10, 60)

	response := f.postOffer(secondID, JSON{"starts": []time.Time{mondayAt14}, "durationMin": 60})

	assert.Equal(t, "flash_taken", response.DecodeProblem().Code)
}

func TestCancel_FreesOneOffDesign(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := requestFlashDesign(f, createFlashDesign(f, false))
	require.True(t, f.ConfirmRequest(requestID, mondayAt10, 60).FlashDesign.IsTaken)

	assert.False(t, f.changeStatus(requestID, "cancelled").FlashDesign.IsTaken)
}

func TestCancel_KeepsTattooedDesignTaken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.ConfirmRequest(requestFlashDesign(f, createFlashDesign(f, false)), mondayAt10, 60)
	f.postAppointmentStatus(request.Appointments[0].ID, JSON{"to": "completed"}).RequireStatus(http.StatusOK)

	assert.True(t, f.changeStatus(request.ID, "cancelled").FlashDesign.IsTaken)
}

func TestReleaseRequest_FreesDesignOfConfirmedRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.ConfirmRequest(requestFlashDesign(f, createFlashDesign(f, false)), mondayAt10, 60).ID

	require.NoError(t, f.bookings.ReleaseRequest(f.Server.DB, f.Server.LoadRequestRow(requestID)))

	assert.False(t, f.GetRequest(requestID).FlashDesign.IsTaken)
}

func TestReleaseRequest_KeepsDesignOfCompletedRequestTaken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.ConfirmRequest(requestFlashDesign(f, createFlashDesign(f, false)), mondayAt10, 60).ID
	f.changeStatus(requestID, "completed")

	require.NoError(t, f.bookings.ReleaseRequest(f.Server.DB, f.Server.LoadRequestRow(requestID)))

	assert.True(t, f.GetRequest(requestID).FlashDesign.IsTaken)
}

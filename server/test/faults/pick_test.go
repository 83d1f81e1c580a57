package faults_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/token"
	"needlebook/server/test/testserver"
)

var offeredStart = testserver.ParseTime("2027-06-21T12:00:00Z")

// openOffer is an offer of offeredStart, with the artist who made it.
type openOffer struct {
	contract.SlotOffer
	artist   *testserver.Artist
	clientID uuid.UUID
}

// raceOutcome is the two response statuses of a race and the state that it leaves.
type raceOutcome struct {
	pickStatus     int
	conflictStatus int
	state          string
}

// raceCase is an operation that conflicts with a pick, and the outcome of each order.
type raceCase struct {
	// isConfirmed makes the offer one of a second appointment.
	isConfirmed   bool
	buildConflict func(openOffer) *http.Request
	pickFirst     raceOutcome
	conflictFirst raceOutcome
}

func TestPick_OneOfHundredOverlappingPicksSucceeds(t *testing.T) {
	c := createCluster(t)
	first, second := c.startReplicas(nil)
	artist := first.CreateArtist()
	var picks []*http.Request
	for index := range 100 {
		submission := artist.BuildSubmission(testserver.RequestOptions{Name: fmt.Sprint("Client ", index)})
		require.NoError(t, artist.Submit(submission))
		offer := artist.OfferSlots(submission.ID, 120, offeredStart.Add(time.Duration(index)*time.Minute))
		picks = append(picks, buildPick([]replica{first, second}[index%2], offer))
	}

	releaseLock := c.lockArtist(artist)
	var statuses []<-chan int
	for _, pick := range picks {
		statuses = append(statuses, c.sendInBackground(pick))
	}
	c.waitForBlockedStatements(2 * c.Settings.DatabaseMaxConnections)
	releaseLock()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[<-status]++
	}
	assert.Equal(t, map[int]int{http.StatusSeeOther: 1, http.StatusConflict: 99}, countsByStatus)
	assert.Equal(t, 1, c.countRows("appointments"))
	assert.Equal(t, 4, c.countRows("scheduled_sends"))
	assert.Equal(t, 99, c.countRows("booking_requests WHERE status = 'slotOffered'"))
}

func TestPick_IsSerializedWithActionOfArtist(t *testing.T) {
	c := createCluster(t)
	first, second := c.startReplicas(nil)
	for name, race := range map[string]raceCase{
		"cancellation": {
			isConfirmed:   true,
			buildConflict: func(offer openOffer) *http.Request { return offer.buildStatusChange("cancelled") },
			pickFirst:     raceOutcome{303, 200, "request cancelled, offer picked, 0 scheduled"},
			conflictFirst: raceOutcome{410, 200, "request cancelled, offer withdrawn, 0 scheduled"},
		},
		"decline": {
			buildConflict: func(offer openOffer) *http.Request { return offer.buildStatusChange("declined") },
			pickFirst:     raceOutcome{303, 409, "request confirmed, offer picked, 1 scheduled"},
			conflictFirst: raceOutcome{410, 200, "request declined, offer withdrawn, 0 scheduled"},
		},
		"withdrawal": {
			buildConflict: func(offer openOffer) *http.Request {
				return offer.buildAPIRequest(http.MethodDelete, "/slot-offers/"+offer.ID.String(), "")
			},
			pickFirst:     raceOutcome{303, 409, "request confirmed, offer picked, 1 scheduled"},
			conflictFirst: raceOutcome{410, 204, "request consultation, offer withdrawn, 0 scheduled"},
		},
		"block": {
			buildConflict: func(offer openOffer) *http.Request {
				return offer.buildAPIRequest(http.MethodPost, "/blocks", `{"startAt": "2027-06-21T00:00:00Z", "endAt": "2027-06-22T00:00:00Z"}`)
			},
			pickFirst:     raceOutcome{303, 201, "request confirmed, offer picked, 1 scheduled"},
			conflictFirst: raceOutcome{409, 201, "request slotOffered, offer open, 0 scheduled"},
		},
		"client deletion": {
			buildConflict: func(offer openOffer) *http.Request {
				return offer.buildAPIRequest(http.MethodDelete, "/clients/"+offer.clientID.String(), "")
			},
			pickFirst:     raceOutcome{303, 204, "request deleted, offer deleted, 0 scheduled"},
			conflictFirst: raceOutcome{404, 204, "request deleted, offer deleted, 0 scheduled"},
		},
		"account deletion": {
			buildConflict: func(offer openOffer) *http.Request {
				return offer.buildAPIRequest(http.MethodPost, "/account/deletion", "")
			},
			pickFirst:     raceOutcome{303, 202, "request deleted, offer deleted, 0 scheduled"},
			conflictFirst: raceOutcome{404, 202, "request deleted, offer deleted, 0 scheduled"},
		},
	} {
		assert.Equal(t, race.pickFirst, c.runRace(race, first, second, true), "pick before %s", name)
		assert.Equal(t, race.conflictFirst, c.runRace(race, first, second, false), "%s before pick", name)
	}
}

func TestPick_IsSerializedWithExpiry(t *testing.T) {
	c := createCluster(t)
	beforeExpiry, afterExpiry := c.startReplica(nil), c.startReplica(map[string]string{"TEST_CLOCK_OFFSET": "72h"})
	race := raceCase{
		buildConflict: func(offer openOffer) *http.Request {
			return afterExpiry.NewRequest(http.MethodGet, "/offers/"+offer.Token, "", nil)
		},
		pickFirst:     raceOutcome{303, 200, "request confirmed, offer picked, 1 scheduled"},
		conflictFirst: raceOutcome{410, 200, "request consultation, offer expired, 0 scheduled"},
	}

	assert.Equal(t, race.pickFirst, c.runRace(race, beforeExpiry, beforeExpiry, true))
	assert.Equal(t, race.conflictFirst, c.runRace(race, beforeExpiry, beforeExpiry, false))
}

// runRace queues a pick and its conflict for the artist lock, so that both have read the open offer
// before either changes it.
func (c cluster) runRace(race raceCase, artistReplica, clientReplica replica, isPickFirst bool) raceOutcome {
	c.t.Helper()
	offer := createOpenOffer(artistReplica, race.isConfirmed)
	requests := []*http.Request{buildPick(clientReplica, offer.SlotOffer), race.buildConflict(offer)}
	order := []int{1, 0}
	if isPickFirst {
		order = []int{0, 1}
	}

	releaseLock := c.lockArtist(offer.artist)
	statuses := make([]<-chan int, len(requests))
	for queuedCount, index := range order {
		statuses[index] = c.sendInBackground(requests[index])
		c.waitForBlockedStatements(queuedCount + 1)
	}
	releaseLock()

	outcome := raceOutcome{pickStatus: <-statuses[0], conflictStatus: <-statuses[1]}
	c.waitForEmptyOutbox()
	require.NoError(c.t, c.Services.Accounts.EraseDeletedAccounts(c.t.Context()))
	require.NoError(c.t, c.DB.Raw(`SELECT format('request %s, offer %s, %s scheduled',
		coalesce((SELECT status FROM booking_requests WHERE id = @RequestID), 'deleted'),
		coalesce((SELECT state FROM slot_offers WHERE id = @ID), 'deleted'),
		(SELECT count(*) FROM appointments WHERE request_id = @RequestID AND status = 'scheduled'))`, offer.SlotOffer).
		Scan(&outcome.state).Error)
	return outcome
}

func (c cluster) lockArtist(artist *testserver.Artist) (releaseLock func()) {
	c.t.Helper()
	return c.holdLock("SELECT FROM artists WHERE id = ? FOR NO KEY UPDATE", artist.ID)
}

func createOpenOffer(server replica, isConfirmed bool) openOffer {
	artist := server.CreateArtistWith(testserver.ArtistOptions{Handle: token.Generate()})
	request := artist.CreateRequest(testserver.RequestOptions{})
	if isConfirmed {
		artist.ConfirmRequest(request.ID, offeredStart.AddDate(0, 0, -1), 120)
	}
	return openOffer{SlotOffer: artist.OfferSlots(request.ID, 120, offeredStart), artist: artist, clientID: request.ClientID}
}

func buildPick(server replica, offer contract.SlotOffer) *http.Request {
	return server.NewMultipartRequest("/offers/"+offer.Token, url.Values{"startAt": {offer.Starts[0].Format(time.RFC3339)}})
}

func (o openOffer) buildAPIRequest(method, path, body string) *http.Request {
	return o.artist.NewRequest(method, path, "application/json", []byte(body))
}

func (o openOffer) buildStatusChange(status string) *http.Request {
	return o.buildAPIRequest(http.MethodPost, "/requests/"+o.RequestID.String()+"/status-changes", `{"to": "`+status+`"}`)
}

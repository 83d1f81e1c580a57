package booking_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/client"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func applyDecisions(f fixture, decisions ...contract.TriageDecision) []contract.TriageResult {
	f.t.Helper()
	body := JSON{"decisions": decisions, "declineMessage": "Sorry, {client_name}"}
	return testserver.Decode[contract.TriageResultList](f.Post("/triage-decisions", body)).Items
}

func TestApplyDecisions_AppliesEachKind(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	applyDecisions(f,
		contract.TriageDecision{RequestID: f.submitAs("Ada"), Decision: "shortlist"},
		contract.TriageDecision{RequestID: f.submitAs("Ben"), Decision: "consultation"},
		contract.TriageDecision{RequestID: f.submitAs("Cleo"), Decision: "decline"},
	)

	assert.Equal(t, []string{"Ada"}, listClientNames(f.listRequests("status=new&isShortlisted=true")))
	assert.Equal(t, []string{"Ben"}, listClientNames(f.listRequests("status=consultation")))
	assert.Equal(t, []string{"Cleo"}, listClientNames(f.listRequests("status=declined")))
}

func TestApplyDecisions_Declines165WithPersonalisedMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	decisions := make([]contract.TriageDecision, 165)
	for index := range decisions {
		decisions[index] = contract.TriageDecision{RequestID: f.submitAs(fmt.Sprintf("Client%d", index)), Decision: "decline"}
	}

	actual := applyDecisions(f, decisions...)

	require.Len(t, actual, 165)
	for index, result := range actual {
		assert.True(t, result.IsClientNotified)
		assert.Equal(t, []string{fmt.Sprintf("Sorry, Client%d", index)}, f.listMessageBodies(result.RequestID, model.MessageStatus))
	}
}

func TestApplyDecisions_ReportsRefusalsAndContinues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	confirmedID := f.bookAppointment(mondayAt10).RequestID
	offeredID := f.OfferSlots(f.submitAs("Ada"), 60, mondayAt14).RequestID
	foreignID := f.createOtherArtist().submitRequest()
	newID := f.submitAs("Ben")

	actual := applyDecisions(f,
		contract.TriageDecision{RequestID: confirmedID, Decision: "decline"},
		contract.TriageDecision{RequestID: offeredID, Decision: "consultation"},
		contract.TriageDecision{RequestID: foreignID, Decision: "decline"},
		contract.TriageDecision{RequestID: newID, Decision: "decline"},
	)

	assert.Equal(t, []contract.TriageResult{
		{RequestID: confirmedID, Decision: "decline", ClientName: "Maya Okafor", Detail: new("That isn't possible, because this request is already confirmed.")},
		{RequestID: offeredID, Decision: "consultation", ClientName: "Ada", Detail: new("That isn't possible, because this request has an open offer.")},
		{RequestID: foreignID, Decision: "decline", Detail: new("We couldn't find that. It may have been deleted.")},
		{RequestID: newID, Decision: "decline", ClientName: "Ben", IsApplied: true, IsClientNotified: true},
	}, actual)
}

func TestApplyDecisions_RepeatSendsNoSecondMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	decision := contract.TriageDecision{RequestID: f.submitRequest(), Decision: "decline"}
	applyDecisions(f, decision)

	actual := applyDecisions(f, decision)

	assert.True(t, actual[0].IsApplied)
	assert.Len(t, f.listMessages(decision.RequestID, model.MessageStatus), 1)
}

func TestApplyDecisions_ExplainsWhyClientWasNotNotified(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.CreateRequest(testserver.RequestOptions{})
	f.Patch("/clients/"+request.ClientID.String(), JSON{"email": ""}).RequireStatus(http.StatusOK)

	actual := applyDecisions(f, contract.TriageDecision{RequestID: request.ID, Decision: "decline"})

	assert.True(t, actual[0].IsApplied)
	assert.False(t, actual[0].IsClientNotified)
	assert.Equal(t, &client.ErrNoContact.Detail, actual[0].Detail)
}

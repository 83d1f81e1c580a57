package acceptance_test

import (
	"cmp"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

// publicOperationIDs is repeated here, so that clearing the security of an operation fails a test.
var publicOperationIDs = []string{"signUp", "signIn", "refreshTokens", "signOut", "requestMagicLink", "verifyMagicLink"}

// statusesByUnresolvedID lists the IDs that name no row to load. Any other foreign ID gives 404.
var statusesByUnresolvedID = map[string]int{
	// A filter matches no row of the caller.
	"listRequests query.clientId":          http.StatusOK,
	"listSlots query.appointmentId":        http.StatusOK,
	"listSlots query.requestId":            http.StatusOK,
	"markNotificationsRead body.ids.0":     http.StatusNoContent,
	"markNotificationsRead body.requestId": http.StatusNoContent,
	// The refusal is in the result of the decision.
	"applyTriageDecisions body.decisions.0.requestId": http.StatusOK,
	// An update takes its ID from the path.
	"updateBlock body.id":         http.StatusOK,
	"updateFlashDesign body.id":   http.StatusOK,
	"updateReplyTemplate body.id": http.StatusOK,
	// These are unique only within a request or an artist.
	"changeRequestStatus body.id":         http.StatusOK,
	"sendDepositReminder body.id":         http.StatusAccepted,
	"registerPushInstallation path.token": http.StatusNoContent,
}

func TestOperations_RequireValidAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	revoked := server.SignUp("revoked@example.com")
	server.NewAnonymousClient().Post("/auth/sign-out", JSON{"refreshToken": revoked.RefreshToken}).RequireStatus(http.StatusNoContent)

	for name, caller := range map[string]*testserver.APIClient{
		"no token":      server.NewAnonymousClient(),
		"refresh token": server.NewTokenClient(server.SignUp("ida@example.com").RefreshToken),
		"revoked token": server.NewTokenClient(revoked.AccessToken),
	} {
		var reachableIDs []string
		for operationID, definition := range loadOperations(t) {
			if caller.SendJSON(definition.method, definition.buildPath(uuid.NewString()), nil).Status != http.StatusUnauthorized {
				reachableIDs = append(reachableIDs, operationID)
			}
		}
		assert.ElementsMatch(t, publicOperationIDs, reachableIDs, name)
	}
}

func TestOperations_NeitherShowNorChangeRowsOfAnotherArtist(t *testing.T) {
	t.Parallel()
	const privateText = "Confidential"
	owner := startFixture(t, privateText)
	caller := createFixture(t, owner.Server, "other-studio", "Sample")

	for _, idTarget := range listTargets(t, input.isID) {
		caller.runIsolated(t, idTarget.String(), func(t *testing.T, caller fixture) {
			variable, _ := buildCall(t, idTarget.sample).findInput(idTarget.location)
			foreignID := owner.expandVariables(strings.Replace(fmt.Sprint(variable), "new:", "", 1))
			require.NoError(t, uuid.Validate(foreignID))

			response := caller.sendCall(t, idTarget.buildCallWith(t, foreignID))

			assert.Equal(t, cmp.Or(statusesByUnresolvedID[idTarget.String()], http.StatusNotFound), response.Status, response.Body)
			assert.NotContains(t, response.Body, privateText)
			assert.Empty(t, owner.snapshot.listChangedRows(t))
		})
	}
}

func TestLists_OmitRowsOfAnotherArtist(t *testing.T) {
	t.Parallel()
	const privateText = "Confidential"
	caller := startFixture(t, privateText).Server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})

	for operationID, definition := range loadOperations(t) {
		if definition.method == http.MethodGet && !pathParameterPattern.MatchString(definition.pathTemplate) {
			response := caller.Get(definition.pathTemplate + "?from=2027-01-01T00:00:00Z&to=2028-01-01T00:00:00Z&month=2027-06&limit=20")
			assert.NotContains(t, response.RequireStatus(http.StatusOK).Body, privateText, operationID)
		}
	}
}

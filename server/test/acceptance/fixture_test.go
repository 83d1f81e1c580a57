package acceptance_test

import (
	"net/http"
	"net/url"
	"os"
	"path"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

type JSON = testserver.JSON

// fixture is an artist with one row of each kind that an operation can name.
type fixture struct {
	*testserver.Artist
	// variables holds the IDs, tokens and codes that samples refer to.
	variables map[string]string
	snapshot  snapshot
}

// startFixture starts a server whose artist, ink-lab, has text in every text field.
func startFixture(t *testing.T, text string) fixture {
	t.Helper()
	server := testserver.StartWithEnvironment(t, map[string]string{
		"DATABASE_MAX_CONNECTIONS": "2",
		// These are counted in memory, where restoring a snapshot does not reset them.
		"LIMIT_SUBMISSIONS_PER_MINUTE": "1000",
		"LIMIT_SIGN_UPS_PER_HOUR":      "1000",
	})
	return createFixture(t, server, "ink-lab", text)
}

func createFixture(t *testing.T, server *testserver.Server, handle, text string) fixture {
	t.Helper()
	f := fixture{Artist: server.CreateArtistWith(testserver.ArtistOptions{Handle: handle}), variables: map[string]string{}}
	f.createStudio(text)
	f.createConfirmedRequest(text)
	f.createConsentRecord(text)
	f.variables["newRequest"] = f.submitRequest(text).ID.String()
	f.variables["notification"] = f.ListNotifications()[0].ID.String()
	f.createCredentials()
	f.snapshot = takeSnapshot(t, server.DB)
	return f
}

func (f fixture) createStudio(text string) {
	f.Patch("/profile", JSON{
		"displayName": text, "city": text, "bio": text, "policies": text, "studioAddress": text, "paymentInstructions": text,
		"styleTags": []string{text}, "faqs": []JSON{{"question": text, "answer": text}},
	}).RequireStatus(http.StatusOK)
	questions := []JSON{{"kind": "predefined", "presetKey": "idea", "label": text, "type": "longText", "required": true}}
	for _, questionType := range []string{"shortText", "number", "singleChoice", "multiChoice", "date", "image", "yesNo"} {
		questions = append(questions, JSON{"kind": "custom", "label": text, "type": questionType, "required": false, "options": []string{text, "Other"}})
	}
	f.Post("/form-versions", JSON{"questions": questions}).RequireStatus(http.StatusCreated)
	f.Put("/automations/week", JSON{"enabled": true, "template": text}).RequireStatus(http.StatusOK)
	f.EnableConsent(text)

	f.storeID("block", f.Post("/blocks", JSON{"startAt": "2027-08-01T00:00:00Z", "endAt": "2027-08-02T00:00:00Z", "note": text}))
	f.storeID("replyTemplate", f.Post("/reply-templates", JSON{"title": text, "template": text}))
	f.variables["image"] = f.UploadImage().ID.String()
	f.variables["portfolioItem"] = f.CreatePortfolioItem(text).ID.String()
	f.variables["flashDesign"] = f.CreateFlashDesign(JSON{"title": text}).ID.String()
	f.variables["importFile"] = f.UploadImport("Name,Email\nSam Lee,sam@example.com\n").ID.String()
	f.variables["installation"] = uuid.NewString()
	f.Put("/push-installations/"+f.variables["installation"], nil).RequireStatus(http.StatusNoContent)
}

func (f fixture) submitRequest(text string) contract.BookingRequest {
	fields := f.BuildFormFields(testserver.RequestOptions{Name: text, Email: f.Handle + "@clients.example.com"})
	f.Server.PostForm("/"+f.Handle+"/book", replaceAnswers(fields, text)).RequireStatus(http.StatusSeeOther)
	return f.GetRequest(testserver.Decode[contract.RequestPage](f.Get("/requests?status=new")).Items[0].ID)
}

// createConfirmedRequest adds a request with a past and a future appointment, an open offer, a
// deposit that is partly paid, a message and a healed photo.
func (f fixture) createConfirmedRequest(text string) {
	request := f.ConfirmRequest(f.submitRequest(text).ID, testserver.ParseTime("2027-04-01T10:00:00Z"), 60)
	requestPath := "/requests/" + request.ID.String()
	f.variables["request"], f.variables["client"] = request.ID.String(), request.ClientID.String()
	f.variables["statusChange"] = request.StatusChanges[0].ID.String()
	row := f.Server.LoadRequestRow(request.ID)
	f.variables["pageToken"], f.variables["replyToken"] = row.PageToken, row.ReplyToken

	f.storeID("appointment", f.Post(requestPath+"/appointments", JSON{"startAt": "2027-06-21T10:00:00Z", "durationMin": 60, "kind": "tattoo"}))
	offer := f.OfferSlots(request.ID, 60, testserver.ParseTime("2027-06-28T10:00:00Z"))
	f.variables["offer"], f.variables["offerToken"] = offer.ID.String(), offer.Token
	f.variables["message"] = f.SendMessage(request.ID, text).ID.String()

	f.variables["payment"] = uuid.NewString()
	f.Put(requestPath+"/pricing", JSON{"priceMinor": 42000, "depositMinor": 10000}).RequireStatus(http.StatusOK)
	f.Post(requestPath+"/payments", JSON{"id": f.variables["payment"], "kind": "payment", "amountMinor": 500, "note": text}).
		RequireStatus(http.StatusCreated)

	photo := testserver.File{FieldName: "photos", Content: testserver.EncodeJPEG(40, 30)}
	f.Server.PostMultipart("/bookings/"+row.PageToken+"/healed", url.Values{"isPostingPermitted": {"yes"}, "note": {text}}, photo).
		RequireStatus(http.StatusSeeOther)
	f.variables["healedPhoto"] = testserver.Decode[contract.HealedPhotoList](f.Get(requestPath + "/healed-photos")).Items[0].ID.String()
}

func (f fixture) createConsentRecord(text string) {
	request := f.ConfirmRequest(f.submitRequest(text).ID, testserver.ParseTime("2027-06-22T10:00:00Z"), 60)
	consentPath, fields := f.Server.FillConsentForm(request.ID)
	fields.Set("signerName", text)
	f.Server.PostForm(consentPath, replaceAnswers(fields, text)).RequireStatus(http.StatusSeeOther)
	f.variables["consentRecord"] = f.GetRequest(request.ID).Appointments[0].ConsentRecordID.String()
}

func (f fixture) createCredentials() {
	f.variables["email"], f.variables["password"] = f.Email, testserver.Password
	f.Post("/auth/magic-link", JSON{"email": f.Email}).RequireStatus(http.StatusAccepted)
	magicLink := f.Server.ReceiveCode(f.Email)
	f.variables["magicLinkCode"], f.variables["magicLinkToken"] = magicLink.Code, path.Base(magicLink.Action.URL)

	tokens := f.Server.SignUp("new-" + f.Email)
	f.variables["newUserAccessToken"], f.variables["refreshToken"] = tokens.AccessToken, tokens.RefreshToken
	f.variables["verificationCode"] = f.Server.ReceiveCode("new-" + f.Email).Code
}

func replaceAnswers(fields url.Values, text string) url.Values {
	for name := range fields {
		if strings.HasPrefix(name, "answer.") {
			fields.Set(name, text)
		}
	}
	return fields
}

func (f fixture) storeID(variableName string, response testserver.Response) {
	f.variables[variableName] = testserver.Decode[struct{ ID string }](response).ID
}

func (f fixture) expandVariables(text string) string {
	return os.Expand(text, func(name string) string {
		if strings.HasPrefix(name, "new:") {
			return uuid.NewString()
		}
		return f.variables[name]
	})
}

// runIsolated runs a subtest and then undoes its changes to the database.
func (f fixture) runIsolated(t *testing.T, name string, runSubtest func(*testing.T, fixture)) {
	t.Helper()
	t.Run(name, func(t *testing.T) {
		scoped := f
		scoped.Artist = f.WithServer(f.Server.WithTest(t))
		runSubtest(t, scoped)
	})
	require.NoError(t, f.Server.Services.Deliveries.SendDue(t.Context()))
	f.snapshot.restoreRows(t)
}

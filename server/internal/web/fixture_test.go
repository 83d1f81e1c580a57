package web_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/PuerkitoBio/goquery"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/display"
	"needlebook/server/test/testserver"
)

const requestFormPath = "/ink-lab/book"

var (
	mondayStart   = testserver.ParseTime("2027-06-14T11:00:00+02:00")
	thursdayStart = testserver.ParseTime("2027-06-17T14:00:00+02:00")
)

// pageFixture is a server with one published artist.
type pageFixture struct {
	*testserver.Artist
	t *testing.T
}

// htmlPage is a parsed response.
type htmlPage struct {
	testserver.Response
	document *goquery.Document
}

func newPageFixture(t *testing.T) pageFixture {
	t.Helper()
	return pageFixture{Artist: testserver.Start(t).CreateArtist(), t: t}
}

func (f pageFixture) parsePage(response testserver.Response) htmlPage {
	f.t.Helper()
	document, err := goquery.NewDocumentFromReader(strings.NewReader(response.Body))
	require.NoError(f.t, err)
	return htmlPage{Response: response, document: document}
}

func (f pageFixture) openPage(target string) htmlPage {
	f.t.Helper()
	return f.parsePage(f.Server.GetPage(target))
}

func (f pageFixture) submitForm(target string, values url.Values, files ...testserver.File) htmlPage {
	f.t.Helper()
	return f.parsePage(f.Server.PostMultipart(target, values, files...))
}

func (f pageFixture) updateProfile(patch testserver.JSON) {
	f.t.Helper()
	f.Patch("/profile", patch).RequireStatus(http.StatusOK)
}

func (f pageFixture) closeIntake() {
	f.t.Helper()
	f.Put("/intake", testserver.JSON{"mode": "closed"}).RequireStatus(http.StatusOK)
}

func (f pageFixture) createFlashDesign() contract.FlashDesign {
	f.t.Helper()
	return f.CreateFlashDesign(testserver.JSON{"title": "Fern", "priceMinor": 14000})
}

func (f pageFixture) takeFlashDesign(designID uuid.UUID) {
	f.t.Helper()
	request := f.CreateRequest(testserver.RequestOptions{Email: "first@example.com", FlashDesignID: &designID})
	f.ConfirmRequest(request.ID, mondayStart, 120)
}

// useSingleQuestion replaces the form with one required question, and returns its field name.
func (f pageFixture) useSingleQuestion(questionType string, options ...string) string {
	f.t.Helper()
	question := testserver.JSON{"kind": "custom", "label": "Custom", "type": questionType, "required": true, "options": append([]string{}, options...)}
	f.Post("/form-versions", testserver.JSON{"questions": []testserver.JSON{question}}).RequireStatus(http.StatusCreated)
	return f.getFieldNames()["Custom"]
}

// getFieldNames returns the field names of the current form by question label.
func (f pageFixture) getFieldNames() map[string]string {
	f.t.Helper()
	namesByLabel := map[string]string{}
	for _, question := range testserver.Decode[contract.FormVersion](f.Get("/form-versions/current")).Questions {
		namesByLabel[question.Label] = "answer." + question.ID.String()
	}
	return namesByLabel
}

// addValidAnswers completes values with contact details and the required default answers.
func (f pageFixture) addValidAnswers(values url.Values) url.Values {
	f.t.Helper()
	values.Set("name", "Maya Okafor")
	values.Set("preferredChannel", "email")
	values.Set("email", "maya@example.com")
	answersByLabel := map[string]string{"Describe your idea": "Luna moth", "Placement": "Sternum", "Size in cm": "14"}
	for label, name := range f.getFieldNames() {
		if answer, ok := answersByLabel[label]; ok {
			values.Set(name, answer)
		}
	}
	return values
}

// fillRequestForm opens the booking form and returns a valid post of it.
func (f pageFixture) fillRequestForm() url.Values {
	f.t.Helper()
	return f.addValidAnswers(f.openPage(requestFormPath).getFormValues())
}

func (f pageFixture) listRequestIDs() []uuid.UUID {
	f.t.Helper()
	var requestIDs []uuid.UUID
	for _, request := range testserver.Decode[contract.RequestPage](f.Get("/requests")).Items {
		requestIDs = append(requestIDs, request.ID)
	}
	return requestIDs
}

func (f pageFixture) getOnlyRequest() contract.BookingRequest {
	f.t.Helper()
	requestIDs := f.listRequestIDs()
	require.Len(f.t, requestIDs, 1)
	return f.GetRequest(requestIDs[0])
}

// requestFixture is a pageFixture with one request from Maya Okafor.
type requestFixture struct {
	pageFixture
	requestID   uuid.UUID
	apiPath     string
	bookingPath string
}

func newRequestFixture(t *testing.T) requestFixture {
	t.Helper()
	f := newPageFixture(t)
	request := f.Server.LoadRequestRow(f.CreateRequest(testserver.RequestOptions{}).ID)
	return requestFixture{pageFixture: f, requestID: request.ID, apiPath: "/requests/" + request.ID.String(), bookingPath: "/bookings/" + request.PageToken}
}

// offerStarts offers three hours at each of starts, and returns the path of the offer.
func (f requestFixture) offerStarts(starts ...time.Time) string {
	f.t.Helper()
	return "/offers/" + f.OfferSlots(f.requestID, 180, starts...).Token
}

// setPricing sets a price of €420 with a deposit of €100.
func (f requestFixture) setPricing() {
	f.t.Helper()
	f.Put(f.apiPath+"/pricing", testserver.JSON{"priceMinor": 42000, "depositMinor": 10000}).RequireStatus(http.StatusOK)
}

func (f requestFixture) listInboundMessages() []contract.Message {
	f.t.Helper()
	var inbound []contract.Message
	for _, message := range f.ListMessages(f.requestID) {
		if message.Direction == contract.MessageDirectionIn {
			inbound = append(inbound, message)
		}
	}
	return inbound
}

// listTexts returns the text of each element that matches selector.
func (p htmlPage) listTexts(selector string) []string {
	return p.document.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return display.CollapseWhitespace(element.Text())
	})
}

func (p htmlPage) getText(selector string) string { return strings.Join(p.listTexts(selector), " ") }

func (p htmlPage) getAttribute(selector, name string) string {
	return p.document.Find(selector).AttrOr(name, "")
}

// getLinkTarget returns the href of the link whose text contains label, or "" without one.
func (p htmlPage) getLinkTarget(label string) string {
	return p.getAttribute(`a:contains("`+label+`")`, "href")
}

// getFormValues returns what a browser would post from the page as it was rendered.
func (p htmlPage) getFormValues() url.Values {
	values := url.Values{}
	for _, input := range p.document.Find("input[type=hidden], input.input, input[checked]").EachIter() {
		values.Add(input.AttrOr("name", ""), input.AttrOr("value", ""))
	}
	for _, textarea := range p.document.Find("textarea").EachIter() {
		values.Add(textarea.AttrOr("name", ""), textarea.Text())
	}
	for _, list := range p.document.Find("select").EachIter() {
		values.Add(list.AttrOr("name", ""), list.Find("[selected]").AttrOr("value", ""))
	}
	return values
}

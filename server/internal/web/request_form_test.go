package web_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/web"
	"needlebook/server/test/testserver"
)

func TestRequestForm_AcceptsURLEncodedPostWithoutHiddenFields(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)

	actual := f.Server.PostForm(requestFormPath, f.addValidAnswers(url.Values{}))

	assert.Equal(t, "/ink-lab/thanks", actual.Header.Get("Location"))
	assert.Equal(t, "Luna moth", f.getOnlyRequest().Idea)
}

func TestRequestForm_RefusesUnansweredRequiredCustomQuestion(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.useSingleQuestion("singleChoice", "Left", "Right")

	actual := f.submitForm(requestFormPath, f.fillRequestForm())

	assert.Equal(t, http.StatusUnprocessableEntity, actual.Status)
	assert.Equal(t, "Choose one of the options", actual.getText(".field-error"))
	assert.Empty(t, f.listRequestIDs())
}

func TestRequestForm_StoresAnswerFromControlOfEachType(t *testing.T) {
	t.Parallel()
	for questionType, test := range map[string]struct {
		control         string
		options, values []string
		expected        any
	}{
		"shortText":    {control: "input[type=text]", values: []string{"Moth"}, expected: "Moth"},
		"longText":     {control: "textarea", values: []string{"One\r\nTwo"}, expected: "One\nTwo"},
		"number":       {control: "[inputmode=decimal]", values: []string{"12,5"}, expected: 12.5},
		"date":         {control: "[type=date]", values: []string{"2027-07-01"}, expected: "2027-07-01"},
		"yesNo":        {control: "[type=radio][value=no]", values: []string{"no"}, expected: false},
		"singleChoice": {control: "[type=radio][value=B]", options: []string{"A", "B"}, values: []string{"B"}, expected: "B"},
		"multiChoice":  {control: "[type=checkbox][value=B]", options: []string{"A", "B"}, values: []string{"A", "B"}, expected: []any{"A", "B"}},
	} {
		t.Run(questionType, func(t *testing.T) {
			t.Parallel()
			f := newPageFixture(t)
			f.useSingleQuestion(questionType, test.options...)
			values := f.fillRequestForm()
			values[f.openPage(requestFormPath).getAttribute(test.control, "name")] = test.values

			f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

			assert.Equal(t, test.expected, f.getOnlyRequest().Answers[0].Value)
		})
	}
}

func TestRequestForm_RejectionKeepsEverythingTyped(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	expected := f.fillRequestForm()
	expected.Set(f.getFieldNames()["Describe your idea"], "\nMoth </textarea> \"and\" moon")
	expected.Set("preferredChannel", "whatsapp")
	expected.Set("phoneRegion", "BR")
	expected.Set("whatsappNumber", "12")

	actual := f.submitForm(requestFormPath, expected).getFormValues()

	expected.Del("submissionId")
	actual.Del("submissionId")
	assert.Equal(t, expected, actual)
}

func TestRequestForm_RefusesNULClearly(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	values.Set("name", "Maya\x00")

	actual := f.submitForm(requestFormPath, values)

	assert.Equal(t, http.StatusUnprocessableEntity, actual.Status)
	assert.Contains(t, actual.getText("form"), "invisible character")
}

func TestRequestForm_RepeatedPostCreatesOneRequest(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

	assert.Len(t, f.listRequestIDs(), 1)
}

func TestRequestForm_EditedRepostCreatesAnotherRequest(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)
	values.Set(f.getFieldNames()["Describe your idea"], "A dagger as well")

	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

	assert.Len(t, f.listRequestIDs(), 2)
}

func TestRequestForm_UsesVersionThatClientOpened(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	f.useSingleQuestion("shortText")

	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

	assert.Equal(t, "Describe your idea", f.getOnlyRequest().Answers[0].Label)
}

func TestRequestForm_RefusesVersionOfAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.Server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})

	actual := f.submitForm("/other/book", f.fillRequestForm())

	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func TestRequestForm_PreselectsCountryOfArtist(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	for expected, patch := range map[string]testserver.JSON{
		"DE": {"timezone": "Europe/Berlin", "currency": "EUR"},
		"BR": {"timezone": "America/Sao_Paulo", "currency": "BRL"},
	} {
		f.updateProfile(patch)

		assert.Equal(t, expected, f.openPage(requestFormPath).getFormValues().Get("phoneRegion"))
	}
}

func TestRequestForm_ReadsNationalNumberInSelectedCountry(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	values.Set("preferredChannel", "whatsapp")
	values.Set("phoneRegion", f.openPage(requestFormPath).getAttribute(`option:contains("Germany (+49)")`, "value"))
	values.Set("whatsappNumber", "0151 2345-6789")

	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

	assert.Equal(t, new("+4915123456789"), f.getOnlyRequest().Client.WhatsappNumber)
}

func TestRequestForm_OffersOnlyEmailWithoutWhatsapp(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	router, recorder := gin.New(), httptest.NewRecorder()
	handler := web.Handler{Set: f.Server.Services, DB: f.Server.DB, Clock: f.Server.Clock, IsWhatsappAvailable: false}
	require.NoError(t, handler.RegisterRoutes(router))

	router.ServeHTTP(recorder, f.Server.NewRequest(http.MethodGet, requestFormPath, "", nil))

	actual := f.parsePage(testserver.Response{Body: recorder.Body.String()})
	assert.Equal(t, "email", actual.getFormValues().Get("preferredChannel"))
	assert.NotContains(t, actual.getText("main"), "WhatsApp")
}

func TestRequestForm_RefusesPostToUnpublishedProfile(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	f.updateProfile(testserver.JSON{"published": false})

	actual := f.submitForm(requestFormPath, values)

	assert.Equal(t, http.StatusForbidden, actual.Status)
	assert.Equal(t, "Not accepting requests", actual.getText("h1"))
	assert.Empty(t, f.listRequestIDs())
}

func TestRequestForm_AcceptsFormOpenedBeforeClosing(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	f.closeIntake()
	f.Server.AdvanceClock(29 * time.Minute)

	assert.Equal(t, http.StatusSeeOther, f.submitForm(requestFormPath, values).Status)
}

func TestRequestForm_IgnoresUnsignedOpeningTime(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := f.fillRequestForm()
	values.Set("openedAt", strconv.FormatInt(testserver.StartTime.Unix(), 10))
	f.closeIntake()
	f.Server.AdvanceClock(time.Minute)

	actual := f.submitForm(requestFormPath, values)

	assert.Contains(t, actual.getText(".alert"), "Not accepting requests")
	assert.Empty(t, f.listRequestIDs())
}

func TestRequestForm_RateLimitNamesLimitAndKeepsText(t *testing.T) {
	t.Parallel()
	server := testserver.StartWithEnvironment(t, map[string]string{"LIMIT_SUBMISSIONS_PER_MINUTE": "1"})
	f := pageFixture{Artist: server.CreateArtist(), t: t}
	f.submitForm(requestFormPath, f.fillRequestForm()).RequireStatus(http.StatusSeeOther)

	actual := f.submitForm(requestFormPath, f.fillRequestForm())

	assert.Equal(t, http.StatusTooManyRequests, actual.Status)
	assert.Contains(t, actual.getText(".alert"), "limit of 1 a minute")
	assert.Equal(t, "Maya Okafor", actual.getFormValues().Get("name"))
	assert.Len(t, f.listRequestIDs(), 1)
}

func TestThanks_MentionsStart(t *testing.T) {
	t.Parallel()

	assert.Contains(t, newPageFixture(t).openPage("/ink-lab/thanks").getText("main"), "reply START")
}

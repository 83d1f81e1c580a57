package web_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testserver"
)

func TestProfile_ShowsBioFaqsAndPolicies(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.updateProfile(testserver.JSON{
		"bio": "Fine-line botanicals", "policies": "Over 18s only",
		"faqs": []testserver.JSON{{"question": "Cover-ups?", "answer": "Sometimes"}},
	})

	actual := f.openPage("/ink-lab")

	assert.Equal(t, "Ink Lab", actual.getText("h1"))
	assert.Equal(t, "Fine-line botanicals", actual.getText(".bio"))
	assert.Equal(t, []string{"Cover-ups?", "Sometimes", "Policies", "Over 18s only"}, actual.listTexts(".faq > *"))
	assert.Equal(t, "/ink-lab/book", actual.getLinkTarget("Request a tattoo"))
}

func TestProfile_RedirectsToCanonicalPath(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	for target, expected := range map[string]string{
		"/Ink-Lab":              "/ink-lab",
		"/ink-lab/":             "/ink-lab",
		"/INK-LAB/book?ref=bio": "/ink-lab/book?ref=bio",
	} {
		actual := f.Server.GetPage(target).RequireStatus(http.StatusMovedPermanently)

		assert.Equal(t, expected, actual.Header.Get("Location"))
	}
}

func TestProfile_HasLinkPreviewWithReachableImage(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.updateProfile(testserver.JSON{"bio": "Fine-line\nbotanicals", "city": "Berlin", "avatarImageId": f.UploadImage().ID})

	actual := f.openPage("/ink-lab")

	assert.Equal(t, "Ink Lab · Tattoo artist in Berlin", actual.getAttribute(`[property="og:title"]`, "content"))
	assert.Equal(t, "Fine-line botanicals", actual.getAttribute(`[property="og:description"]`, "content"))
	image := f.Server.GetPage(actual.getAttribute(`[property="og:image"]`, "content"))
	assert.Equal(t, "image/jpeg", image.Header.Get("Content-Type"))
}

func TestProfile_UnpublishedSaysNotAcceptingRequestsAtOnce(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.Server.GetPage("/ink-lab").RequireStatus(http.StatusOK)

	f.updateProfile(testserver.JSON{"published": false})

	for _, target := range []string{"/ink-lab", requestFormPath} {
		actual := f.openPage(target)
		assert.Equal(t, "Not accepting requests", actual.getText("h1"))
		assert.NotContains(t, actual.Body, "Ink Lab")
	}
}

func TestProfile_CollapsesPortfolioAfterNineImages(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	for range 10 {
		f.Post("/portfolio-items", testserver.JSON{"imageId": f.UploadImage().ID}).RequireStatus(http.StatusCreated)
	}

	actual := f.openPage("/ink-lab")

	assert.Len(t, actual.listTexts("section > .gallery img"), 9)
	assert.Equal(t, "1 more", actual.getText(".gallery-more summary"))
}

func TestFlashDesign_LinkOpensFormThatAttachesIt(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	design := f.createFlashDesign()
	form := f.openPage(f.openPage("/ink-lab").getLinkTarget("Request this design"))

	f.submitForm(requestFormPath, f.addValidAnswers(form.getFormValues())).RequireStatus(http.StatusSeeOther)

	assert.Equal(t, &design.ID, f.Server.LoadRequestRow(f.getOnlyRequest().ID).FlashDesignID)
}

func TestFlashDesign_TakenHasNoRequestLink(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.takeFlashDesign(f.createFlashDesign().ID)

	actual := f.openPage("/ink-lab")

	assert.Equal(t, "Taken", actual.getText(".flash-state"))
	assert.Empty(t, actual.getLinkTarget("Request this design"))
}

func TestFlashDesign_TakenWhileTypingKeepsAnswersWithoutIt(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	design := f.createFlashDesign()
	values := f.addValidAnswers(f.openPage(requestFormPath + "?flashDesignId=" + design.ID.String()).getFormValues())
	f.takeFlashDesign(design.ID)

	actual := f.submitForm(requestFormPath, values)

	assert.Contains(t, actual.getText(".alert"), "That design is no longer available")
	assert.Equal(t, "Maya Okafor", actual.getFormValues().Get("name"))
	assert.False(t, actual.getFormValues().Has("flashDesignId"))
}

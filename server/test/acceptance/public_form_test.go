package acceptance_test

import (
	"cmp"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/api"
	"needlebook/server/test/testserver"
)

// publicForm says how to fill the form that posts to a route. Its fields are read from its page.
type publicForm struct {
	pagePath string
	// actionPath defaults to pagePath.
	actionPath string
	// prepareForm makes the form available, and returns the values that a valid post needs.
	prepareForm func(fixture) url.Values
}

var publicFormsByRoute = map[string]publicForm{
	"/:handle/book": {pagePath: "/ink-lab/book", prepareForm: func(f fixture) url.Values {
		return f.BuildFormFields(testserver.RequestOptions{})
	}},
	"/:handle/waitlist": {pagePath: "/ink-lab", actionPath: "/ink-lab/waitlist", prepareForm: func(f fixture) url.Values {
		f.Put("/intake", JSON{"mode": "closed"}).RequireStatus(http.StatusOK)
		return url.Values{"email": {"ida@example.com"}}
	}},
	"/offers/:token":              {pagePath: "/offers/${offerToken}"},
	"/offers/:token/decline":      {pagePath: "/offers/${offerToken}/decline"},
	"/bookings/:token/reschedule": {pagePath: "/bookings/${pageToken}/reschedule"},
	"/bookings/:token/messages": {pagePath: "/bookings/${pageToken}", actionPath: "/bookings/${pageToken}/messages", prepareForm: func(fixture) url.Values {
		return url.Values{"body": {"Hello"}}
	}},
	"/bookings/:token/healed": {pagePath: "/bookings/${pageToken}/healed", prepareForm: func(fixture) url.Values {
		return url.Values{"isTouchUpRequested": {"yes"}}
	}},
	"/bookings/:token/consent": {pagePath: "/bookings/${pageToken}/consent", prepareForm: func(f fixture) url.Values {
		_, fields := f.Server.FillConsentForm(uuid.MustParse(f.variables["request"]))
		return fields
	}},
	"/bookings/:token/delete/confirm": {pagePath: "/bookings/${pageToken}/delete/confirm", prepareForm: func(f fixture) url.Values {
		f.Server.PostForm(f.expandVariables("/bookings/${pageToken}/delete"), nil).RequireStatus(http.StatusSeeOther)
		return url.Values{"code": {f.Server.ReceiveCode("ink-lab@clients.example.com").Code}}
	}},
}

// buttonRoutes take a post and do not read its body.
var buttonRoutes = []string{
	"/bookings/:token/delete", "/bookings/:token/deposit", "/unsubscribe/:token", "/waitlist/:token", "/waitlist/:token/unsubscribe",
}

func (p publicForm) getActionPath(f fixture) string {
	return f.expandVariables(cmp.Or(p.actionPath, p.pagePath))
}

// fillForm returns a valid post with every field of the page, and the names of the typed fields.
func (p publicForm) fillForm(f fixture) (fields url.Values, typedNames []string) {
	fields = url.Values{}
	if p.prepareForm != nil {
		fields = p.prepareForm(f)
	}
	page := f.Server.GetPage(f.expandVariables(p.pagePath)).RequireStatus(http.StatusOK).ParseHTML()
	for _, control := range page.Find("form [name]").EachIter() {
		name := control.AttrOr("name", "")
		if !fields.Has(name) {
			fields.Set(name, control.Filter("[type=hidden], [checked]").AttrOr("value", ""))
		}
		// The number is read only when WhatsApp is the chosen channel.
		if control.Is("textarea, input.input") && name != "whatsappNumber" {
			typedNames = append(typedNames, name)
		}
	}
	return fields, typedNames
}

// listPageRoutes returns the routes outside the API and the webhook.
func listPageRoutes(server *testserver.Server) gin.RoutesInfo {
	return slices.DeleteFunc(server.Router.Routes(), func(route gin.RouteInfo) bool {
		return strings.HasPrefix(route.Path, api.BasePath) || route.Path == api.WhatsappWebhookPath
	})
}

func TestPublicForms_CoverEveryPostRoute(t *testing.T) {
	t.Parallel()
	var postRoutes []string
	for _, route := range listPageRoutes(testserver.Start(t)) {
		if route.Method == http.MethodPost {
			postRoutes = append(postRoutes, route.Path)
		}
	}
	assert.ElementsMatch(t, slices.AppendSeq(slices.Clone(buttonRoutes), maps.Keys(publicFormsByRoute)), postRoutes)
}

func TestPublicForms_KeepSpecialTextOrRefuseIt(t *testing.T) {
	t.Parallel()
	textsByName := maps.Clone(specialTextsByName)
	textsByName["invalid UTF-8"] = "Ida\xffBerg"
	f := startFixture(t, "Sample")

	for route, definition := range publicFormsByRoute {
		f.runIsolated(t, route, func(t *testing.T, f fixture) {
			validFields, typedNames := definition.fillForm(f)
			f.snapshot = takeSnapshot(t, f.Server.DB)
			f.runIsolated(t, "valid", func(t *testing.T, f fixture) {
				assert.Less(t, f.Server.PostForm(definition.getActionPath(f), validFields).Status, http.StatusBadRequest)
			})

			for fieldName := range validFields {
				for name, text := range textsByName {
					f.runIsolated(t, fieldName+" "+name, func(t *testing.T, f fixture) {
						fields := maps.Clone(validFields)
						fields.Set(fieldName, text)

						response := f.Server.PostMultipart(definition.getActionPath(f), fields)

						if response.Status >= http.StatusBadRequest {
							assertRefusalPage(t, response)
						} else if slices.Contains(typedNames, fieldName) {
							assertContainsText(t, f.snapshot.loadCurrentRows(t), text)
						}
					})
				}
			}
		})
	}
}

func TestBookingForm_RefusesSpecialTextAsWhatsappNumber(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for name, text := range specialTextsByName {
		response := artist.Server.PostForm("/ink-lab/book", artist.BuildFormFields(testserver.RequestOptions{WhatsappNumber: text}))

		assertRefusalPage(t, response)
		assert.Contains(t, response.Body, "Enter a full phone number", name)
	}
}

func assertRefusalPage(t *testing.T, response testserver.Response) {
	t.Helper()
	page := response.ParseHTML()
	assert.Less(t, response.Status, http.StatusInternalServerError)
	assert.Zero(t, page.Find("#injected").Length())
	assert.NotEmpty(t, strings.TrimSpace(page.Find(`.field-error, .alert, h1:contains("not found"), h1:contains("n’t work")`).Text()))
}

func TestPageRoutes_DoNotFindSpecialTextAsPathParameter(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parameterPattern := regexp.MustCompile(`:\w+`)
	for _, route := range listPageRoutes(server) {
		if route.Method == http.MethodHead || !parameterPattern.MatchString(route.Path) {
			continue
		}
		requestStatus := func(parameter string) int {
			routePath := parameterPattern.ReplaceAllLiteralString(route.Path, url.PathEscape(parameter+".ics"))
			return server.SendRequest(server.NewRequest(route.Method, routePath, "", nil)).Status
		}
		for _, text := range []string{sqlText, headerBreakText, "\x00", "\xff"} {
			assert.Equal(t, requestStatus("unknown"), requestStatus(text), "%s %s with %q", route.Method, route.Path, text)
		}
	}
}

package web

import (
	"cmp"
	"fmt"
	"html/template"
	"maps"
	"slices"
	"strings"
	"sync"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"needlebook/server/internal/model"
)

// The fields that every booking form has.
const (
	nameField             = "name"
	preferredChannelField = "preferredChannel"
	emailField            = "email"
	whatsappNumberField   = "whatsappNumber"
	phoneRegionField      = "phoneRegion"
)

type contactFields struct {
	Name    field
	Channel field
	Email   field
	// Whatsapp is nil when the channel is not configured.
	Whatsapp *whatsappFields
}

type whatsappFields struct {
	IsSelected bool
	ArtistName string
	RegionCode string
	Number     field
}

// renderRegionOptions runs once, because a template loop over 245 options costs more than the
// rest of the page.
var renderRegionOptions = sync.OnceValue(func() string {
	regionCodesByLabel := map[string]string{}
	for regionCode := range phonenumbers.GetSupportedRegions() {
		name := display.English.Regions().Name(language.MustParseRegion(regionCode))
		regionCodesByLabel[fmt.Sprintf("%s (+%d)", name, phonenumbers.GetCountryCodeForRegion(regionCode))] = regionCode
	}
	var options strings.Builder
	options.WriteString(`<option value="">Choose a country</option>`)
	for _, label := range slices.SortedFunc(maps.Keys(regionCodesByLabel), collate.New(language.English).CompareString) {
		fmt.Fprintf(&options, `<option value="%s">%s</option>`, regionCodesByLabel[label], template.HTMLEscapeString(label))
	}
	return options.String()
})

func (h *Handler) buildContactFields(owner model.Artist, posted postedForm) contactFields {
	fields := contactFields{
		Name:    posted.fillField(field{Name: nameField, Label: "Your name", Autocomplete: "name"}),
		Channel: posted.fillField(field{Name: preferredChannelField}),
		Email:   buildEmailField(posted),
	}
	if h.IsWhatsappAvailable {
		fields.Whatsapp = &whatsappFields{
			IsSelected: fields.Channel.Value == string(model.ChannelWhatsapp),
			ArtistName: owner.DisplayName,
			RegionCode: cmp.Or(posted.Values.Get(phoneRegionField), inferPhoneRegion(owner)),
			Number:     posted.fillField(field{Name: whatsappNumberField, Label: "WhatsApp number", InputType: "tel", Autocomplete: "tel"}),
		}
	}
	return fields
}

func buildEmailField(posted postedForm) field {
	return posted.fillField(field{Name: emailField, Label: "Email address", InputType: "email", Autocomplete: "email"})
}

func selectRegionOption(regionCode string) template.HTML {
	attribute := `value="` + template.HTMLEscapeString(regionCode) + `"`
	return template.HTML(strings.Replace(renderRegionOptions(), attribute, attribute+" selected", 1)) //nolint:gosec // regionCode is only searched for.
}

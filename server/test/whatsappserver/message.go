package whatsappserver

import (
	"regexp"
	"unicode/utf8"
)

// maxFixedTextLength is at least the length of each template in docs/channels.md without its parameters.
const maxFixedTextLength = 200

var parameterCountsByTemplate = map[string]int{
	"needlebook_receipt":            2,
	"needlebook_offer":              3,
	"needlebook_appointment_update": 3,
	"needlebook_reminder":           3,
	"needlebook_new_message":        3,
	"needlebook_code":               2,
}

var (
	recipientPattern        = regexp.MustCompile(`^\+\d{7,15}$`)
	invalidParameterPattern = regexp.MustCompile(`^$|[\n\t]| {5}`)
)

// Message is the body of a send request.
type Message struct {
	MessagingProduct string `json:"messaging_product"`
	CallbackData     string `json:"biz_opaque_callback_data"`
	To               string
	Type             string
	Text             *struct{ Body string }
	Image            *struct{ ID, Caption string }
	Template         *Template
}

// Template is the content of a template message.
type Template struct {
	Name       string
	Language   struct{ Code string }
	Components []struct {
		Type       string
		SubType    string `json:"sub_type"`
		Index      string
		Parameters []struct{ Type, Text string }
	}
}

// ListParameters returns the parameter values of all components, in order.
func (t *Template) ListParameters() []string {
	var values []string
	for _, component := range t.Components {
		for _, parameter := range component.Parameters {
			values = append(values, parameter.Text)
		}
	}
	return values
}

// validateMessage returns the error code for message, or 0.
func (s *Server) validateMessage(message Message) int {
	switch {
	case message.MessagingProduct != "whatsapp" || !recipientPattern.MatchString(message.To) || len(message.CallbackData) > 512:
		return 100
	case message.Type == "template" && message.Template != nil:
		return validateTemplate(message.Template)
	case !s.IsWindowOpen.Load():
		return 131047
	case message.Type == "text" && message.Text != nil && message.Text.Body != "" && utf8.RuneCountInString(message.Text.Body) <= 4096:
		return 0
	case message.Type == "image" && message.Image != nil && s.GetMedia(message.Image.ID) != nil &&
		utf8.RuneCountInString(message.Image.Caption) <= 1024:
		return 0
	default:
		return 100
	}
}

func validateTemplate(template *Template) int {
	parameterCount, isApproved := parameterCountsByTemplate[template.Name]
	if !isApproved || template.Language.Code != "en" {
		return 132001
	}
	values := template.ListParameters()
	if len(values) != parameterCount {
		return 132000
	}
	totalLength := maxFixedTextLength
	for _, value := range values {
		if invalidParameterPattern.MatchString(value) {
			return 132018
		}
		totalLength += utf8.RuneCountInString(value)
	}
	if totalLength > 1024 {
		return 132005
	}
	return 0
}

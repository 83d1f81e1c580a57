package acceptance_test

// sample is a valid call of an operation. query and body are JSON.
//
// ${name} is a variable of the fixture. ${new:name} is an unused client-generated ID for a row
// of the same table as that variable.
type sample struct {
	operationID string
	// path is the value of the path parameter.
	path  string
	query string
	body  string
	// isBeforeOnboarding sends the call as an unverified user without a profile.
	isBeforeOnboarding bool
}

const (
	firstPage         = `{"cursor": ""}`
	searchPage        = `{"cursor": "", "search": "Maya"}`
	rangeFields       = `"from": "2027-06-01T00:00:00Z", "to": "2027-06-08T00:00:00Z"`
	freeStartField    = `"startAt": "2027-07-05T10:00:00Z"`
	intervalFields    = freeStartField + `, "endAt": "2027-07-05T12:00:00Z"`
	pricingObject     = `{"priceMinor": 42000, "depositMinor": 10000, "depositDueAt": "2027-06-10T10:00:00Z"}`
	clientFields      = `"name": "Ida Berg", "email": "ida@example.com", "whatsappNumber": "+4915112345678", "notes": "Tea", "allergies": "Latex"`
	questionsField    = `"questions": [{"kind": "custom", "label": "Style", "type": "singleChoice", "required": true, "options": ["Fine", "Bold"]}]`
	portfolioFields   = `"caption": "Moth", "styleTag": "Fine line", "placement": "Calf"`
	blockBody         = `{"id": "${new:block}", "note": "Holiday", ` + intervalFields + `}`
	replyTemplateBody = `{"id": "${new:replyTemplate}", "title": "Greeting", "template": "Hi {client_name}"}`
	importBody        = `{"fields": ["name", "email"]}`
	flashDesignBody   = `{"id": "${new:flashDesign}", "imageId": "${image}", "title": "Fern", "sizeCm": 12,
		"priceMinor": 14000, "durationMin": 120, "isRepeatable": false}`
)

// samples has no entry for an operation that takes no ID, text or instant.
var samples = []sample{
	{operationID: "signUp", body: `{"email": "ida@example.com", "password": "${password}"}`},
	{operationID: "signIn", body: `{"email": "${email}", "password": "${password}"}`},
	{operationID: "refreshTokens", body: `{"refreshToken": "${refreshToken}"}`},
	{operationID: "signOut", body: `{"refreshToken": "${refreshToken}"}`},
	{operationID: "requestMagicLink", body: `{"email": "${email}"}`},
	{operationID: "verifyMagicLink", body: `{"email": "${email}", "code": "${magicLinkCode}"}`},
	{operationID: "verifyMagicLink", body: `{"token": "${magicLinkToken}"}`},
	{operationID: "setPassword", body: `{"currentPassword": "${password}", "newPassword": "another password"}`},
	{operationID: "correctEmail", isBeforeOnboarding: true, body: `{"email": "ida@example.com"}`},
	{operationID: "verifyEmail", isBeforeOnboarding: true, body: `{"code": "${verificationCode}"}`},

	{operationID: "createProfile", isBeforeOnboarding: true, body: `{"displayName": "Ida", "handle": "ida",
		"timezone": "Europe/Oslo", "city": "Oslo", "currency": "NOK"}`},
	{operationID: "updateProfile", body: `{"displayName": "Ida", "timezone": "Europe/Oslo", "city": "Oslo", "bio": "Hello",
		"avatarImageId": "${image}", "styleTags": ["Fine line"], "faqs": [{"question": "Parking?", "answer": "Yes"}],
		"policies": "Be on time", "studioAddress": "Storgata 1", "currency": "NOK", "paymentInstructions": "Cash"}`},
	{operationID: "updateIntake", body: `{"mode": "scheduled", "intakeOpensAt": "2027-07-01T10:00:00Z", "intakeClosesAt": "2027-07-02T10:00:00Z"}`},
	{operationID: "createFormVersion", body: `{` + questionsField + `}`},

	{operationID: "listSlots", query: `{"requestId": "${request}", "appointmentId": "${appointment}", "limit": "5", ` + rangeFields + `}`},
	{operationID: "listBlocks", query: `{` + rangeFields + `}`},
	{operationID: "createBlock", body: blockBody},
	{operationID: "updateBlock", path: "${block}", body: blockBody},
	{operationID: "deleteBlock", path: "${block}"},

	{operationID: "listClients", query: searchPage},
	{operationID: "createClient", body: `{"id": "${new:client}", ` + clientFields + `}`},
	{operationID: "getClient", path: "${client}"},
	{operationID: "updateClient", path: "${client}", body: `{` + clientFields + `}`},
	{operationID: "deleteClient", path: "${client}"},

	{operationID: "listRequests", query: `{"cursor": "", "search": "Maya", "placement": "Calf"}`},
	{operationID: "listRequests", query: `{"clientId": "${client}"}`},
	{operationID: "createManualBooking", body: `{"id": "${new:request}", "clientId": "${client}", "idea": "Fern", "placement": "Calf",
		"durationMin": 60, "notifyClient": true, "pricing": ` + pricingObject + `, ` + freeStartField + `}`},
	{operationID: "createManualBooking", body: `{"client": {"id": "${new:client}", ` + clientFields + `},
		"durationMin": 60, "notifyClient": true, ` + freeStartField + `}`},
	{operationID: "getRequest", path: "${request}"},
	{operationID: "updateRequest", path: "${request}", body: `{"isShortlisted": true}`},
	{operationID: "changeRequestStatus", path: "${newRequest}", body: `{"id": "${new:statusChange}", "to": "declined",
		"declineReason": "Too large", "message": "Sorry"}`},
	{operationID: "changeRequestStatus", path: "${newRequest}", body: `{"to": "confirmed", "durationMin": 60,
		"pricing": ` + pricingObject + `, ` + freeStartField + `}`},
	{operationID: "createSlotOffer", path: "${request}", body: `{"id": "${new:offer}", "starts": ["2027-07-05T10:00:00Z"],
		"durationMin": 60, "appointmentId": "${appointment}", "pricing": ` + pricingObject + `}`},
	{operationID: "withdrawSlotOffer", path: "${offer}"},
	{operationID: "getStatusMessageTemplates", query: `{"requestId": "${request}"}`},
	{operationID: "applyTriageDecisions", body: `{"decisions": [{"requestId": "${newRequest}", "decision": "decline"}], "declineMessage": "Sorry"}`},

	{operationID: "listAppointments", query: `{` + rangeFields + `}`},
	{operationID: "createAppointment", path: "${request}", body: `{"id": "${new:appointment}", "durationMin": 60, "kind": "tattoo", ` + freeStartField + `}`},
	{operationID: "rescheduleAppointment", path: "${appointment}", body: `{` + intervalFields + `}`},
	{operationID: "changeAppointmentStatus", path: "${appointment}", body: `{"to": "cancelled", "message": "Sorry"}`},

	{operationID: "updatePricing", path: "${request}", body: pricingObject},
	{operationID: "recordPayment", path: "${request}", body: `{"id": "${new:payment}", "kind": "payment", "amountMinor": 500, "note": "Cash"}`},
	{operationID: "deletePayment", path: "${payment}"},
	{operationID: "sendDepositReminder", path: "${request}", body: `{"id": "${new:message}"}`},
	{operationID: "listDeposits", query: firstPage},
	{operationID: "listPayments", query: `{"cursor": "", "month": "2027-06"}`},
	{operationID: "listPaymentTotals", query: `{"month": "2027-06"}`},

	{operationID: "listChats", query: searchPage},
	{operationID: "listMessages", path: "${request}", query: firstPage},
	{operationID: "sendMessage", path: "${request}", body: `{"id": "${new:message}", "body": "Hello", "imageId": "${image}"}`},
	{operationID: "markChatRead", path: "${request}"},
	{operationID: "retryMessage", path: "${message}"},
	{operationID: "listReplyTemplates", query: `{"requestId": "${request}"}`},
	{operationID: "createReplyTemplate", body: replyTemplateBody},
	{operationID: "updateReplyTemplate", path: "${replyTemplate}", body: replyTemplateBody},
	{operationID: "deleteReplyTemplate", path: "${replyTemplate}"},

	{operationID: "updateAutomation", path: "week", body: `{"enabled": true, "template": "See you on {date}"}`},
	{operationID: "previewTemplate", body: `{"template": "See you on {date}"}`},
	{operationID: "listScheduledSends", path: "${appointment}"},

	{operationID: "listNotifications", query: firstPage},
	{operationID: "markNotificationsRead", body: `{"ids": ["${notification}"]}`},
	{operationID: "markNotificationsRead", body: `{"requestId": "${request}"}`},
	{operationID: "registerPushInstallation", path: "${new:installation}"},
	{operationID: "claimPushNotifications", path: "${installation}"},

	{operationID: "createPortfolioItem", body: `{"id": "${new:portfolioItem}", "imageId": "${image}", ` + portfolioFields + `}`},
	{operationID: "updatePortfolioItem", path: "${portfolioItem}", body: `{` + portfolioFields + `}`},
	{operationID: "deletePortfolioItem", path: "${portfolioItem}"},
	{operationID: "reorderPortfolio", body: `{"ids": ["${portfolioItem}"]}`},
	{operationID: "createFlashDesign", body: flashDesignBody},
	{operationID: "updateFlashDesign", path: "${flashDesign}", body: flashDesignBody},
	{operationID: "deleteFlashDesign", path: "${flashDesign}"},
	{operationID: "listHealedPhotos", path: "${request}"},
	{operationID: "publishHealedPhoto", path: "${healedPhoto}"},

	{operationID: "updateConsentForm", body: `{"isEnabled": true, "text": "I agree.", ` + questionsField + `}`},
	{operationID: "listConsentRecords", query: firstPage},
	{operationID: "getConsentRecord", path: "${consentRecord}"},
	{operationID: "updateConsentRecord", path: "${consentRecord}", body: `{"isIdChecked": true}`},
	{operationID: "createConsentPrintLink", path: "${consentRecord}"},

	{operationID: "previewImport", path: "${importFile}", body: importBody},
	{operationID: "commitImport", path: "${importFile}", body: importBody},
}

package web

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/consent"
	"needlebook/server/internal/display"
	"needlebook/server/internal/form"
)

const fullDateLayout = "2 January 2006"

type consentRecordData struct {
	consent.Record
	Facts         []labelledValue
	HealthAnswers []labelledValue
}

type labelledValue struct {
	Label string
	Value string
}

func (h *Handler) showConsentRecord(c *gin.Context) error {
	recordID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return apperror.ErrNotFound
	}
	record, err := h.Consents.GetPrintableRecord(c.Request.Context(), c.Request.URL, recordID)
	if err != nil {
		return h.renderLinkError(c, err, "To print this record, open it again in the Needlebook app.")
	}
	data := consentRecordData{Record: record, Facts: listRecordFacts(record)}
	for _, answer := range record.ListAnswers() {
		value := cmp.Or(form.FormatAnswer(answer, record.Artist.Currency), "Not answered")
		data.HealthAnswers = append(data.HealthAnswers, labelledValue{Label: answer.Question.Label, Value: value})
	}
	return h.renderPage(c, http.StatusOK, page{Template: "consent_record", Title: "Consent record of " + record.SignerName, Data: data})
}

func listRecordFacts(record consent.Record) []labelledValue {
	formatter := display.TimeFormatter{Timezone: record.Timezone, ClockFormat: record.Artist.ClockFormat}
	formatInstant := func(instant time.Time) string {
		date := instant.In(record.Timezone.Location).Format(fullDateLayout)
		return fmt.Sprintf("%s, %s (%s)", date, formatter.FormatTime(instant), formatter.FormatZone())
	}
	idCheck := "Not yet"
	if record.IDCheckedAt != nil {
		idCheck = formatInstant(*record.IDCheckedAt)
	}
	facts := []labelledValue{
		{Label: "Client", Value: record.SignerName},
		{Label: "Date of birth", Value: record.DateOfBirth.Format(fullDateLayout)},
		{Label: "Artist", Value: record.Artist.DisplayName},
		{Label: "Appointment", Value: formatInstant(record.AppointmentStartAt)},
		{Label: "Signed", Value: formatInstant(record.SignedAt)},
		{Label: "ID checked", Value: idCheck},
	}
	if record.EraseAt != nil {
		facts = append(facts, labelledValue{Label: "To be erased, at the client’s request", Value: formatInstant(*record.EraseAt)})
	}
	return facts
}

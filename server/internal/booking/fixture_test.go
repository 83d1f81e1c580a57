package booking_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
	"needlebook/server/test/testserver"
)

type JSON = testserver.JSON

// Starts on Monday 7 June 2027, named for the wall clock in Berlin, and on the following Mondays.
var (
	mondayAt10       = testserver.ParseTime("2027-06-07T08:00:00Z")
	mondayAt11       = testserver.ParseTime("2027-06-07T09:00:00Z")
	mondayAt14       = testserver.ParseTime("2027-06-07T12:00:00Z")
	secondMondayAt10 = testserver.ParseTime("2027-06-14T08:00:00Z")
	thirdMondayAt10  = testserver.ParseTime("2027-06-21T08:00:00Z")
)

// fixture is a server with one signed-in artist.
type fixture struct {
	*testserver.Artist
	t        *testing.T
	bookings *booking.Service
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	return fixture{Artist: server.CreateArtist(), t: t, bookings: server.Services.Bookings}
}

func (f fixture) createOtherArtist() fixture {
	f.Artist = f.Server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})
	return f
}

// submitAs creates a request whose client has an address of their own.
func (f fixture) submitAs(name string) uuid.UUID {
	f.t.Helper()
	submission := f.BuildSubmission(testserver.RequestOptions{Name: name, Email: token.Generate() + "@example.com"})
	require.NoError(f.t, f.Submit(submission))
	return submission.ID
}

func (f fixture) submitRequest() uuid.UUID {
	f.t.Helper()
	return f.submitAs("Maya Okafor")
}

// bookAppointment returns the one-hour appointment of a new confirmed request.
func (f fixture) bookAppointment(startAt time.Time) contract.Appointment {
	f.t.Helper()
	return f.ConfirmRequest(f.submitRequest(), startAt, 60).Appointments[0]
}

func (f fixture) addAppointment(requestID uuid.UUID, kind string, startAt time.Time) contract.Appointment {
	f.t.Helper()
	body := JSON{"startAt": startAt, "durationMin": 60, "kind": kind}
	return testserver.Decode[contract.Appointment](f.Post(buildRequestPath(requestID, "/appointments"), body))
}

func (f fixture) postStatusChange(requestID uuid.UUID, body JSON) testserver.Response {
	f.t.Helper()
	return f.Post(buildRequestPath(requestID, "/status-changes"), body)
}

func (f fixture) changeStatus(requestID uuid.UUID, to string) contract.BookingRequest {
	f.t.Helper()
	return testserver.Decode[contract.BookingRequest](f.postStatusChange(requestID, JSON{"to": to}))
}

func (f fixture) postAppointmentStatus(appointmentID uuid.UUID, body JSON) testserver.Response {
	f.t.Helper()
	return f.Post("/appointments/"+appointmentID.String()+"/status-changes", body)
}

func (f fixture) patchAppointmentStart(appointmentID uuid.UUID, startAt time.Time) testserver.Response {
	f.t.Helper()
	return f.Patch("/appointments/"+appointmentID.String(), JSON{"startAt": startAt, "endAt": startAt.Add(time.Hour)})
}

func (f fixture) postOffer(requestID uuid.UUID, body JSON) testserver.Response {
	f.t.Helper()
	return f.Post(buildRequestPath(requestID, "/slot-offers"), body)
}

func (f fixture) pickSlot(offer contract.SlotOffer, startAt time.Time) error {
	return f.bookings.PickSlot(f.t.Context(), offer.Token, startAt)
}

// pickConcurrently picks the first start of every offer at once, and counts the outcomes by error code.
func (f fixture) pickConcurrently(offers []contract.SlotOffer) map[apperror.Code]int {
	errs := make([]error, len(offers))
	var group sync.WaitGroup
	for index, offer := range offers {
		group.Go(func() { errs[index] = f.pickSlot(offer, offer.Starts[0]) })
	}
	group.Wait()
	countByCode := map[apperror.Code]int{}
	for _, err := range errs {
		countByCode[getErrorCode(err)]++
	}
	return countByCode
}

func (f fixture) getOfferView(offer contract.SlotOffer) booking.OfferView {
	f.t.Helper()
	view, err := f.bookings.GetOfferByToken(f.t.Context(), offer.Token)
	require.NoError(f.t, err)
	return view
}

func (f fixture) listRequests(query string) contract.RequestPage {
	f.t.Helper()
	return testserver.Decode[contract.RequestPage](f.Get("/requests?" + query))
}

func (f fixture) listJuneAppointments() []contract.Appointment {
	f.t.Helper()
	return testserver.Decode[contract.AppointmentList](f.Get("/appointments?from=2027-06-01T00:00:00Z&to=2027-07-01T00:00:00Z")).Items
}

// listMessages returns the messages of one kind in a thread, oldest first.
func (f fixture) listMessages(requestID uuid.UUID, kind model.MessageKind) []model.Message {
	f.t.Helper()
	var messages []model.Message
	require.NoError(f.t, f.Server.DB.Order("sequence").Find(&messages, "request_id = ? AND kind = ?", requestID, kind).Error)
	return messages
}

func (f fixture) listMessageBodies(requestID uuid.UUID, kind model.MessageKind) []string {
	f.t.Helper()
	var bodies []string
	for _, message := range f.listMessages(requestID, kind) {
		bodies = append(bodies, message.Body)
	}
	return bodies
}

// listPendingSendKinds returns the kinds of the pending sends of every appointment of request.
func (f fixture) listPendingSendKinds(request contract.BookingRequest) []string {
	f.t.Helper()
	var kinds []string
	for _, appointment := range request.Appointments {
		for _, send := range f.ListScheduledSends(appointment.ID) {
			if send.State == contract.ScheduledSendStatePending {
				kinds = append(kinds, string(send.Kind))
			}
		}
	}
	return kinds
}

func (f fixture) countRows(table, condition string) int {
	f.t.Helper()
	var rowCount int64
	require.NoError(f.t, f.Server.DB.Table(table).Where(condition).Count(&rowCount).Error)
	return int(rowCount)
}

// usePredefinedForm replaces the form with every predefined question, none of them required.
func (f fixture) usePredefinedForm() {
	f.t.Helper()
	questions := testserver.Decode[contract.PredefinedQuestionList](f.Get("/predefined-questions")).Items
	for index := range questions {
		questions[index].Required = false
	}
	f.Post("/form-versions", JSON{"questions": questions}).RequireStatus(http.StatusCreated)
}

func findQuestionID(submission booking.Submission, key model.PresetKey) uuid.UUID {
	questions := submission.FormVersion.Questions
	return questions[slices.IndexFunc(questions, func(question model.Question) bool { return *question.PresetKey == key })].ID
}

func setAnswer(submission booking.Submission, key model.PresetKey, value string) {
	submission.Answers[findQuestionID(submission, key)] = form.RawAnswer{Values: []string{value}}
}

func buildRequestPath(requestID uuid.UUID, suffix string) string {
	return "/requests/" + requestID.String() + suffix
}

// getErrorCode returns "" for a nil err.
func getErrorCode(err error) apperror.Code {
	if err == nil {
		return ""
	}
	return apperror.Classify(err).Code
}

func listErrorFields(err error) []string {
	var fields []string
	for _, fieldError := range apperror.Classify(err).Fields {
		fields = append(fields, fieldError.Field)
	}
	return fields
}

func getRefusedField(response testserver.Response) string {
	return (*response.RequireStatus(http.StatusUnprocessableEntity).DecodeProblem().Errors)[0].Field
}

func listClientNames(page contract.RequestPage) []string {
	var names []string
	for _, summary := range page.Items {
		names = append(names, summary.ClientName)
	}
	return names
}

func listHistory(request contract.BookingRequest) []string {
	var steps []string
	for _, change := range request.StatusChanges {
		steps = append(steps, fmt.Sprintf("%s>%s", change.From, change.To))
	}
	return steps
}

func listAppointmentStatuses(request contract.BookingRequest) []string {
	var statuses []string
	for _, appointment := range request.Appointments {
		statuses = append(statuses, string(appointment.Status))
	}
	return statuses
}

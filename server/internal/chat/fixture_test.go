package chat_test

import (
	"slices"
	"testing"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

// fixture is an artist with one request, whose receipt has been delivered.
type fixture struct {
	server       *testserver.Server
	artist       *testserver.Artist
	request      contract.BookingRequest
	requestPath  string
	messagesPath string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return newFixtureFor(testserver.Start(t).CreateArtist(), testserver.RequestOptions{})
}

func newFixtureFor(artist *testserver.Artist, options testserver.RequestOptions) fixture {
	request := artist.CreateRequest(options)
	artist.Server.RunJobs()
	requestPath := "/requests/" + request.ID.String()
	return fixture{server: artist.Server, artist: artist, request: request, requestPath: requestPath, messagesPath: requestPath + "/messages"}
}

func (f fixture) getLatestMessage() contract.Message { return f.artist.ListMessages(f.request.ID)[0] }

// listEnvelopes attempts the due deliveries and returns the accepted envelopes that have purpose.
func (f fixture) listEnvelopes(purpose delivery.Purpose) []fakechannel.Accepted {
	f.server.RunJobs()
	return slices.DeleteFunc(f.server.Channel.ListAccepted(), func(accepted fakechannel.Accepted) bool {
		return accepted.Purpose != purpose
	})
}

// refuseFirstAttempt runs action and answers the first attempt of its messages with refusal.
func (f fixture) refuseFirstAttempt(refusal error, action func()) {
	f.server.Channel.SetRefusal(refusal)
	action()
	f.server.RunJobs()
	f.server.Channel.SetRefusal(nil)
}

func (f fixture) sendRefusedMessage(refusal error) contract.Message {
	f.refuseFirstAttempt(refusal, func() { f.artist.SendMessage(f.request.ID, "Hello") })
	return f.getLatestMessage()
}

func (f fixture) retryMessage(message contract.Message) testserver.Response {
	return f.artist.Post("/messages/"+message.ID.String()+"/retry", nil)
}

func listBodies(messages []contract.Message) []string {
	bodies := make([]string, len(messages))
	for index, message := range messages {
		bodies[index] = message.Body
	}
	return bodies
}

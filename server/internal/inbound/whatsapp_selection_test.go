package inbound_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
)

const expectedPrompt = "Which artist is your message for? Reply with their number and we'll pass it on.\n\n1. Ink Lab\n2. Iron Rose"

func createSecondArtist(thread *testthread.Thread) *testserver.Artist {
	return thread.CreateArtistWith(testserver.ArtistOptions{Handle: "iron-rose", DisplayName: "Iron Rose"})
}

func startWithTwoArtists(t *testing.T) (first, second *testthread.Thread) {
	t.Helper()
	first = testthread.StartOnWhatsapp(t)
	return first, testthread.CreateOnWhatsapp(t, createSecondArtist(first))
}

func postTexts(thread *testthread.Thread, bodies ...string) {
	for _, body := range bodies {
		thread.PostWhatsappText(body)
	}
	thread.RunJobs()
}

func countPrompts(thread *testthread.Thread) (promptCount int) {
	for _, accepted := range thread.Channel.ListAccepted() {
		if accepted.Body == expectedPrompt && accepted.To == "+"+testthread.WaID {
			promptCount++
		}
	}
	return promptCount
}

func TestSeveralArtists_RoutesQuotedReply(t *testing.T) {
	t.Parallel()
	first, second := startWithTwoArtists(t)

	first.PostWhatsappMessage("Hi", testserver.JSON{"context": testserver.JSON{"id": first.Channel.ListAccepted()[0].ProviderID}})

	assert.Equal(t, []string{"Hi"}, first.ListReplyBodies())
	assert.Empty(t, second.ListReplyBodies())
}

func TestSeveralArtists_IgnoresArtistWhoHasNotMessaged(t *testing.T) {
	t.Parallel()
	first := testthread.StartOnWhatsapp(t)
	postTexts(first, "STOP")
	testthread.CreateOnWhatsapp(t, createSecondArtist(first))

	postTexts(first, "Hi")

	assert.Equal(t, []string{"STOP", "Hi"}, first.ListReplyBodies())
}

func TestSeveralArtists_HidesUnquotedReplyFromAll(t *testing.T) {
	t.Parallel()
	first, second := startWithTwoArtists(t)

	postTexts(first, "Hi")

	assert.Empty(t, first.ListReplyBodies())
	assert.Empty(t, second.ListReplyBodies())
}

func TestSeveralArtists_PromptsOncePerBurst(t *testing.T) {
	t.Parallel()
	first, _ := startWithTwoArtists(t)

	postTexts(first, "Hi", "Are you there?")
	first.AdvanceClock(time.Minute)
	postTexts(first, "Hello?", "Anyone?")

	assert.Equal(t, 2, countPrompts(first))
}

func TestSeveralArtists_ReleasesHeldMessagesToSelectedArtist(t *testing.T) {
	t.Parallel()
	for _, selection := range []string{"2.", "iron rose"} {
		first, second := startWithTwoArtists(t)

		postTexts(first, "1", "7", selection)

		assert.Empty(t, first.ListReplyBodies())
		assert.Equal(t, []string{"1", "7"}, second.ListReplyBodies())
	}
}

func TestSeveralArtists_ReleasesHeldPhoto(t *testing.T) {
	t.Parallel()
	first, provider := startWithMediaServer(t)
	second := testthread.CreateOnWhatsapp(t, createSecondArtist(first))
	postImage(first, provider.StoreMedia(testserver.EncodeJPEG(40, 30)))

	postTexts(first, "2")

	assertLastMessageHasPhoto(t, second)
}

func TestSeveralArtists_KeepsSelectionWhileOnlySelectedArtistWrites(t *testing.T) {
	t.Parallel()
	first, _ := startWithTwoArtists(t)
	postTexts(first, "Hi", "1")
	first.SendText("How many?")
	first.AdvanceClock(60 * 24 * time.Hour)

	postTexts(first, "2")

	assert.Equal(t, []string{"Hi", "2"}, first.ListReplyBodies())
}

func TestSeveralArtists_PromptsAgainAfterAnotherArtistWrites(t *testing.T) {
	t.Parallel()
	first, second := startWithTwoArtists(t)
	postTexts(first, "Hi", "1")
	second.SendText("Hello")

	postTexts(first, "Yes")

	assert.Equal(t, []string{"Hi"}, first.ListReplyBodies())
	assert.Equal(t, 2, countPrompts(first))
}

func TestSeveralArtists_DeletesHeldMessageAfter14Days(t *testing.T) {
	t.Parallel()
	first, _ := startWithTwoArtists(t)
	postTexts(first, "Old")
	first.AdvanceClock(14 * 24 * time.Hour)

	postTexts(first, "New", "1")

	require.Equal(t, []string{"New"}, first.ListReplyBodies())
}

package faults_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

const storageFailureText = "We can't save photos right now. Please try again in a few minutes."

// makeMediaUnwritable replaces the empty directory with a file, because permissions do not bind root.
func (c cluster) makeMediaUnwritable() {
	c.t.Helper()
	require.NoError(c.t, os.Remove(c.Settings.MediaDir))
	require.NoError(c.t, os.WriteFile(c.Settings.MediaDir, nil, 0o600))
}

func TestUnwritableMediaDirectory_RefusesSubmissionUntilItIsWritable(t *testing.T) {
	c := createCluster(t)
	first, second := c.startReplicas(nil)
	submission := fillForm(first.CreateArtist(), "Maya Okafor")
	c.makeMediaUnwritable()

	page := submission.submitTo(first).ParseHTML()

	assert.Equal(t, storageFailureText, page.Find(".field-error span").Text())
	assert.Equal(t, "Maya Okafor", page.Find("[name=name]").AttrOr("value", ""))
	assert.Zero(t, c.countSubmissionRows())

	require.NoError(t, os.Remove(c.Settings.MediaDir))
	submission.submitTo(second).RequireStatus(http.StatusSeeOther)
	assert.Equal(t, oneSubmission, c.countSubmissionRows())
}

func TestUnwritableMediaDirectory_RefusesUploadOfArtist(t *testing.T) {
	c := createCluster(t)
	artist := c.startReplica(nil).CreateArtist()
	c.makeMediaUnwritable()

	response := artist.UploadFile("/images", testserver.EncodeJPEG(40, 30))

	assert.Equal(t, storageFailureText, response.RequireStatus(http.StatusServiceUnavailable).DecodeProblem().Detail)
	assert.Zero(t, c.countRows("images"))
}

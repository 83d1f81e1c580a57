package importer_test

import (
	"testing"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

const bookingsCSV = `Name,Email,Phone,Date,Time,Duration,Idea,Placement,Price,Deposit
Maya Okafor,maya@example.com,+4915112345678,2027-06-21,14:00,180,Luna moth,Sternum,420,100
Álvaro Novák,alvaro@example.com,,2027-06-22,11:00,120,Dagger,Calf,,
`

func startArtist(t *testing.T) *testserver.Artist {
	t.Helper()
	return testserver.Start(t).CreateArtist()
}

func previewFile(artist *testserver.Artist, content string, overrides testserver.JSON) contract.ImportReport {
	return testserver.Decode[contract.ImportReport](artist.UploadImport(content).PostOptions("preview", overrides))
}

func commitFile(artist *testserver.Artist, content string, overrides testserver.JSON) contract.ImportReport {
	return testserver.Decode[contract.ImportReport](artist.UploadImport(content).PostOptions("commit", overrides))
}

func listClients(artist *testserver.Artist) []contract.ClientSummary {
	return testserver.Decode[contract.ClientPage](artist.Get("/clients")).Items
}

func listAppointments(artist *testserver.Artist) []contract.Appointment {
	return testserver.Decode[contract.AppointmentList](artist.Get("/appointments?from=2027-06-01T00:00:00Z&to=2027-08-01T00:00:00Z")).Items
}

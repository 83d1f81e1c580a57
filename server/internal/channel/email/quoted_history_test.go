package email_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseMessage_StripsHistoryBelowAttribution(t *testing.T) {
	t.Parallel()
	for name, attribution := range map[string]string{
		"Gmail":              "On Tue, Jun 1, 2027 at 3:11\u202fPM Ink Lab <hello@needlebook.test> wrote:",
		"Gmail wrapped":      "On Tue, Jun 1, 2027 at 3:11\u202fPM Ink Lab <\nhello@needlebook.test>\nwrote:",
		"Apple":              "> On 1 Jun 2027, at 15:11, Ink Lab <hello@needlebook.test> wrote:",
		"Yahoo":              "    On Tuesday, June 1, 2027, 3:11:05 PM PDT, Ink Lab <hello@needlebook.test> wrote:  ",
		"Thunderbird":        "On 6/1/27 15:11, Ink Lab wrote:",
		"German":             "Am 01.06.2027 um 15:11 schrieb Ink Lab <hello@needlebook.test>:",
		"German, name first": "Ink Lab <hello@needlebook.test> schrieb am Di., 1. Juni 2027,\n15:11:",
		"German Thunderbird": "Ink Lab schrieb am 01.06.27 um 15:11:",
		"French":             "Le mar. 1 juin 2027 à 15:11, Ink Lab <hello@needlebook.test> a\nécrit\u00a0:",
		"Spanish":            "El mar, 1 jun 2027 a las 15:11, Ink Lab (<hello@needlebook.test>) escribió:",
		"Portuguese":         "Em ter., 1 de jun. de 2027 às 15:11, Ink Lab <hello@needlebook.test> escreveu:",
		"Italian":            "Il giorno mar 1 giu 2027 alle ore 15:11 Ink Lab <hello@needlebook.test> ha scritto:",
		"Dutch":              "Op di 1 jun 2027 om 15:11 schreef Ink Lab <hello@needlebook.test>:",
		"Dutch Apple":        "Op 1 jun 2027 om 15:11 heeft Ink Lab <hello@needlebook.test> het volgende geschreven:",
		"Swedish":            "Den tis 1 juni 2027 kl 15:11 skrev Ink Lab <hello@needlebook.test>:",
		"Norwegian":          "tir. 1. jun. 2027 kl. 15:11 skrev Ink Lab <hello@needlebook.test>:",
		"Polish":             "wt., 1 cze 2027 o 15:11 Ink Lab <hello@needlebook.test> napisał(a):",
		"Russian":            "вт, 1 июн. 2027 г. в 15:11, Ink Lab <hello@needlebook.test>:",
		"Japanese":           "2027年6月1日(火) 15:11 Ink Lab <hello@needlebook.test>:",
		"Outlook separator":  "-----Original Message-----",
		"Outlook":            "________________________________\nFrom: Ink Lab\nSent: 1 June 2027\nTo: Maya\nSubject: Booking",
		"Outlook German":     "Von: Ink Lab\nGesendet: 1. Juni 2027\nAn: Maya\nBetreff: Booking",
		"Outlook French":     "De\u00a0: Ink Lab\nEnvoyé\u00a0: 1 juin 2027\nÀ\u00a0: Maya\nObjet\u00a0: Booking",
		"Outlook Spanish":    "De: Ink Lab\nEnviado el: 1 de junio de 2027\nPara: Maya\nAsunto: Booking",
		"Outlook Italian":    "Da: Ink Lab\nInviato: 1 giugno 2027\nA: Maya\nOggetto: Booking",
		"Outlook Dutch":      "Van: Ink Lab\nVerzonden: 1 juni 2027\nAan: Maya\nOnderwerp: Booking",
	} {
		t.Run(name, func(t *testing.T) {
			for _, history := range []string{"> Reply STOP to opt out\n>\n>> Older", "Reply STOP to opt out"} {
				assert.Equal(t, "Yes please", parseReply(t, textPart+"Yes please\n\n"+attribution+"\n\n"+history).Body)
			}
		})
	}
}

func TestParseMessage_KeepsReplyInAnyPosition(t *testing.T) {
	t.Parallel()
	const attribution = "On 01/06/2027 15:11, Ink Lab wrote:\n"
	for text, expected := range map[string]string{
		attribution + "> Which arm?\n\nLeft":                       "Left",
		attribution + "> Which arm?\n\nLeft\n\n> Colour?\n\nBlack": "Left\n\nBlack",
		"On 7 June 2027, please\n" + attribution + "> Which day?":  "On 7 June 2027, please",
	} {
		assert.Equal(t, expected, parseReply(t, textPart+text).Body)
	}
}

func TestParseMessage_KeepsTextThatResemblesHistory(t *testing.T) {
	t.Parallel()
	for _, expected := range []string{
		"On the card my grandmother wrote:\nBe brave",
		"On 3 May 2019 my grandmother wrote:\nBe brave",
		"From: the shoulder\nTo: the elbow",
		">10 cm is fine",
		"Dates in 2027 that work:\n7 June",
		"Look\n\n---------- Forwarded message ---------\nFrom: Clinic\nDate: 1 June\nSubject: Test\n\nNo allergy",
	} {
		assert.Equal(t, expected, parseReply(t, textPart+expected).Body)
	}
}

func TestParseMessage_StripsSignature(t *testing.T) {
	t.Parallel()
	for _, signature := range []string{
		"Sent from my iPhone", "Von meinem iPhone gesendet", "Envoyé de mon iPhone", "Enviado desde mi iPhone",
		"Get Outlook for iOS<https://aka.example/o0ukef>", "-- \nMaya Okafor",
	} {
		assert.Equal(t, "STOP", parseReply(t, textPart+"STOP\n\n"+signature).Body)
	}
}

func TestParseMessage_StripsHistoryFromHTMLOnlyMail(t *testing.T) {
	t.Parallel()
	for _, history := range []string{
		`<div class="gmail_quote">Earlier</div>`,
		`<div class="moz-cite-prefix">Ink Lab wrote:</div><blockquote type="cite">Earlier</blockquote>`,
		`<div class="yahoo_quoted">Earlier</div>`,
		`<hr><div id="divRplyFwdMsg">From: Ink Lab</div><div>Earlier</div>`,
		`<div><div style="border:none;border-top:solid #E1E1E1 1.0pt">From: Ink Lab</div></div><p>Earlier</p>`,
	} {
		assert.Equal(t, "Black & grey", parseReply(t, htmlPart+"<div><p>Black &amp; grey</p>"+history+"</div>").Body)
	}
}

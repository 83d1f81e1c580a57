package email

import (
	"regexp"
	"slices"
	"strings"

	"needlebook/server/internal/display"
)

const (
	maxAttributionLines = 3
	maxHeaderBlockLines = 7

	dateExpression    = `(\b20\d\d|\b\d{1,2}[./-]\d{1,2}[./-]\d\d)`
	addressExpression = `< ?[^<>@ ]+@[^<> ]+ ?>`
	// verbExpression is "wrote" in each supported language.
	verbExpression = `(wrote|schrieb|a écrit|escribió|escreveu|ha scritto|schreef|geschreven|skrev|napisał|pisze|napsal|kirjoitti|писал)`
)

// attributionPatterns match a line such as "On DATE, SENDER wrote:", the most specific first.
var attributionPatterns = []*regexp.Regexp{
	regexp.MustCompile(`(?i)^(on|am|le|el|em|no dia|il|op|den|på|w dniu|dnia|dne) .{0,40}` + dateExpression + `.*(\d[:.h]\d\d|@).*` + verbExpression + `.*:$`),
	regexp.MustCompile(`(?i)^.+` + addressExpression + ` ` + verbExpression + `.*` + dateExpression + `.*:$`),
	regexp.MustCompile(`(?i)^.+ (schrieb am|schreef op|skrev den|napisana przez) .*` + dateExpression + `.*\d:\d\d.*:$`),
	regexp.MustCompile(`^.{0,40}` + dateExpression + `.*` + addressExpression + `.{0,20}:$`),
}

var (
	quotedLinePattern = regexp.MustCompile(`^>( |>|$)`)
	separatorPattern  = regexp.MustCompile(`(?i)^-{2,} ?(original message|ursprüngliche nachricht|original-nachricht|message d.origine|` +
		`mensaje original|mensagem original|messaggio originale|oorspronkelijk bericht|originalmeddelande|` +
		`ursprungligt meddelande|oprindelig meddelelse|opprinnelig melding|oryginalna wiadomość) ?-{2,}$`)
	forwardPattern = regexp.MustCompile(`(?i)^(begin forwarded message:|-{2,} ?(forwarded message|weitergeleitete nachricht|` +
		`message transféré|mensaje reenviado|mensagem encaminhada|messaggio inoltrato|doorgestuurd bericht) ?-{2,})$`)

	fromHeaderPattern    = regexp.MustCompile(`(?i)^\*?(from|von|de|da|van|från|fra|od|от) ?:`)
	dateHeaderPattern    = regexp.MustCompile(`(?i)^\*?(sent|date|gesendet|datum|envoyé|enviad[oa]( el| em)?|fecha|data|inviato|verzonden|skickat|sendt|wysłan[eo]|отправлено) ?:`)
	subjectHeaderPattern = regexp.MustCompile(`(?i)^\*?(subject|betreff|objet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|тема) ?:`)

	// footerPattern matches a last line that a mail program added: a rule or its default signature.
	footerPattern = regexp.MustCompile(`(?i)^(_{10,}|-{10,}|(sent from|get|von meinem|gesendet von|envoyé de|envoyé à partir d|enviado d|` +
		`inviato da|verstuurd vanaf|verzonden van|skickat från|sendt fra|wysłane z).{0,12}` +
		`(iphone|ipad|android|galaxy|outlook|yahoo mail)('a| gesendet| (for|für|pour|para|per|voor|on) \w+)?( ?<https://\S+>)?)$`)
)

// stripQuotedText returns what the sender wrote above, between or below the quoted history of text.
func stripQuotedText(text string) string {
	// U+FFFC marks the position of an inline photo, and Apple Mail starts a quote with U+FEFF.
	lines := strings.Split(strings.NewReplacer("\r", "", "\uFFFC", "", "\uFEFF", "").Replace(text), "\n")
	normalizedLines := make([]string, len(lines))
	for index, line := range lines {
		normalizedLines[index] = display.CollapseWhitespace(line)
	}
	attributionEndsByStart := findAttributions(normalizedLines)

	var replyLines []string
	for index := 0; index < len(lines); index++ {
		if forwardPattern.MatchString(normalizedLines[index]) {
			return joinReplyLines(append(replyLines, lines[index:]...))
		}
		if lines[index] == "-- " || startsHeaderBlock(normalizedLines[index:]) {
			break
		}
		if end, isAttribution := attributionEndsByStart[index]; isAttribution {
			if !startsPrefixedQuote(normalizedLines[end:]) {
				break
			}
			index = end - 1
		} else if !quotedLinePattern.MatchString(normalizedLines[index]) {
			replyLines = append(replyLines, lines[index])
		}
	}
	return joinReplyLines(replyLines)
}

// findAttributions maps the first line index of each attribution to the index after its last line.
func findAttributions(lines []string) map[int]int {
	endsByStart := map[int]int{}
	for index, line := range lines {
		if !strings.HasSuffix(line, ":") {
			continue
		}
		if lineCount := countAttributionLines(lines[:index+1]); lineCount > 0 {
			endsByStart[index+1-lineCount] = index + 1
		}
	}
	return endsByStart
}

// countAttributionLines returns how many lines at the end of lines form a wrapped attribution, or 0.
// It takes the fewest that match, so that a reply directly above is kept.
func countAttributionLines(lines []string) int {
	for _, pattern := range attributionPatterns {
		candidate := ""
		for lineCount := 1; lineCount <= min(maxAttributionLines, len(lines)); lineCount++ {
			line := lines[len(lines)-lineCount]
			if line == "" {
				break
			}
			candidate = strings.TrimSpace(strings.TrimPrefix(line, "> ") + " " + candidate)
			if pattern.MatchString(candidate) {
				return lineCount
			}
		}
	}
	return 0
}

// startsHeaderBlock reports whether lines begin with the separator or header block of Outlook.
func startsHeaderBlock(lines []string) bool {
	block := lines[:min(maxHeaderBlockLines, len(lines))]
	return separatorPattern.MatchString(lines[0]) || (fromHeaderPattern.MatchString(lines[0]) &&
		slices.ContainsFunc(block, dateHeaderPattern.MatchString) &&
		slices.ContainsFunc(block, subjectHeaderPattern.MatchString))
}

func startsPrefixedQuote(lines []string) bool {
	index := slices.IndexFunc(lines, func(line string) bool { return line != "" })
	return index >= 0 && quotedLinePattern.MatchString(lines[index])
}

// joinReplyLines drops trailing footers, and the repeated blank lines that removed quotes leave.
func joinReplyLines(lines []string) string {
	for len(lines) > 0 {
		lastLine := display.CollapseWhitespace(lines[len(lines)-1])
		if lastLine != "" && !footerPattern.MatchString(lastLine) {
			break
		}
		lines = lines[:len(lines)-1]
	}
	lines = slices.CompactFunc(lines, func(first, second string) bool { return first == "" && second == "" })
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

package importer

import (
	"regexp"
	"slices"
	"strings"
)

// Field is what a column holds.
type Field string

// The values of Field.
const (
	FieldIgnore    Field = "ignore"
	FieldName      Field = "name"
	FieldFirstName Field = "firstName"
	FieldLastName  Field = "lastName"
	FieldEmail     Field = "email"
	FieldPhone     Field = "phone"
	FieldNotes     Field = "notes"
	FieldAllergies Field = "allergies"
	FieldDate      Field = "date"
	FieldStartTime Field = "startTime"
	FieldEndTime   Field = "endTime"
	FieldDuration  Field = "duration"
	FieldIdea      Field = "idea"
	FieldPlacement Field = "placement"
	FieldPrice     Field = "price"
	FieldDeposit   Field = "deposit"
	FieldStatus    Field = "status"
	FieldKind      Field = "kind"
)

const sampleCellCount = 3

// Column describes one column of an uploaded file.
type Column struct {
	Header         string
	Samples        []string
	SuggestedField Field
}

var (
	emailPattern     = regexp.MustCompile(`[^\s@]@[^\s@]+\.\pL`)
	phonePattern     = regexp.MustCompile(`^[+(]*\d[\d ()./-]{6,}$`)
	camelCasePattern = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	nonLetterPattern = regexp.MustCompile(`\PL+`)
)

// headerRules map the words of a header to a field. The first match wins, so "Client email" is
// an email address and "Date of birth" is no appointment date.
var headerRules = []struct {
	field   Field
	pattern *regexp.Regexp
}{
	{FieldIgnore, compileWords(`id|timestamp|zeitstempel|birth\w*|dob|geburts\w*|naissance|nacimiento|created|updated|added|submitted|` +
		`date (re)?scheduled|booked (on|at|by)|(last|first) (visit|appointment|tattoo|time)|preferred (dates?|times?|channel)|due|owed|outstanding|` +
		`staff|artist|employee|emergency|instagram|user ?name|time ?zone|(deposit|payment) (status|date)|cancell?ation`)},
	{FieldEmail, compileWords(`e ?mail\w*|mail|courriel|correo`)},
	{FieldPhone, compileWords(`\w*phone|mobile?|cell|tel|telefo\w+|handy\w*|whats ?app|movil|contact (number|no)`)},
	{FieldName, compileWords(`full name|first (and )?last name|name (and )?surname|vor und nachname`)},
	{FieldFirstName, compileWords(`first ?name|^first$|given name|forename|vorname|prenom|voornaam`)},
	{FieldLastName, compileWords(`last ?name|^last$|family name|surname|nachname|nom de famille|apellidos?|cognome|achternaam`)},
	{FieldAllergies, compileWords(`all?erg\w+|medical`)},
	{FieldNotes, compileWords(`notes?|comments?|remarks?|notiz\w*|bemerkung\w*|notas?`)},
	{FieldStatus, compileWords(`status|statut|estado|cancell?ed`)},
	{FieldKind, compileWords(`^kind$|^type$|(appointment|booking|session) (type|kind)`)},
	{FieldDeposit, compileWords(`deposit|anzahlung|acompte|deposito|acconto|aanbetaling`)},
	{FieldDuration, compileWords(`duration|length|hours|hrs|minutes|mins|dauer|duree|duracion|durata|duur`)},
	{FieldPrice, compileWords(`price|cost|quote|^total$|^amount$|preis|prix|precio|prezzo|preco|prijs`)},
	{FieldEndTime, compileWords(`ends?|endtime|finish|until|^to$|ende|bis|fin`)},
	{FieldDate, compileWords(`date|datetime|day|^when$|^appointment$|datum|termin|fecha|^data$`)},
	{FieldStartTime, compileWords(`starts?|starttime|time|^from$|beginn?|uhrzeit|zeit|von|heure|debut|hora|ora|tijd`)},
	{FieldPlacement, compileWords(`placement|body|\w*stelle|emplacement|zona`)},
	{FieldIdea, compileWords(`idea|design|description|describe|tattoo|project|service|motiv|motif|idee`)},
	{FieldName, compileWords(`names?|cliente?s?|customer|kunde|kundin|nom|nombre|nome|naam`)},
}

func compileWords(alternatives string) *regexp.Regexp {
	return regexp.MustCompile(`\b(` + alternatives + `)\b`)
}

// matchHeader returns the field that header names.
func matchHeader(header string) Field {
	words := normalizeCell(camelCasePattern.ReplaceAllString(truncateCell(header), "$1 $2"))
	words = strings.TrimSpace(nonLetterPattern.ReplaceAllString(words, " "))
	for _, rule := range headerRules {
		if rule.pattern.MatchString(words) {
			return rule.field
		}
	}
	return FieldIgnore
}

func countNamedFields(headers []string) int {
	fields := map[Field]bool{}
	for _, header := range headers {
		fields[matchHeader(header)] = true
	}
	delete(fields, FieldIgnore)
	return len(fields)
}

// acceptsManyColumns reports whether the cells of several columns can be joined as f.
func (f Field) acceptsManyColumns() bool {
	return f == FieldIgnore || f == FieldNotes || f == FieldAllergies || f == FieldIdea
}

// acceptsSample reports whether sample could be a value of f. It keeps a column such as
// "Deposit paid?", with Yes and No, from being suggested as an amount.
func (f Field) acceptsSample(sample string) bool {
	switch f {
	case FieldEmail:
		return strings.Contains(sample, "@")
	case FieldEndTime:
		_, remainder, isDate := cutDate(normalizeCell(sample))
		return !isDate || remainder != ""
	case FieldPhone, FieldDate, FieldStartTime, FieldDuration, FieldPrice, FieldDeposit:
		return strings.ContainsAny(sample, "0123456789")
	default:
		return true
	}
}

// describeColumns returns the columns of data, with each single-column field suggested once.
func describeColumns(data table) []Column {
	columns := make([]Column, len(data.headers))
	isSuggested := map[Field]bool{}
	for index, header := range data.headers {
		samples := collectSamples(data.rows, index)
		field := matchHeader(header)
		if !slices.ContainsFunc(samples, field.acceptsSample) || (isSuggested[field] && !field.acceptsManyColumns()) {
			field = FieldIgnore
		}
		isSuggested[field] = true
		columns[index] = Column{Header: header, Samples: samples, SuggestedField: field}
	}
	return columns
}

func collectSamples(rows []row, columnIndex int) []string {
	samples := []string{}
	for _, candidate := range rows {
		if cell := candidate.getCell(columnIndex); !isBlank(cell) {
			samples = append(samples, truncateCell(cell))
		}
		if len(samples) == sampleCellCount {
			break
		}
	}
	return samples
}

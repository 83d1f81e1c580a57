package importer

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
	"time"
)

// DateOrder says how a date such as 04/03/2027 is read.
type DateOrder string

// The values of DateOrder. The empty value means that the order is unknown.
const (
	DayFirst   DateOrder = "dayFirst"
	MonthFirst DateOrder = "monthFirst"
)

var (
	errDateOrderRequired = errors.New("date is ambiguous without dateOrder")
	errInvalidDate       = errors.New("day or month is out of range")
)

// datePatterns match a normalised date. The groups first and second are day and month in either order.
var datePatterns = []*regexp.Regexp{
	compileDatePattern(`(?P<year>\d{4})[-/. ]+(?P<month>\d{1,2}|[a-z]{3,})[-/. ]+(?P<day>\d{1,2})`),
	compileDatePattern(`(?P<year>20\d{2})(?P<month>\d{2})(?P<day>\d{2})`),
	compileDatePattern(`(?P<month>[a-z]{3,})[-/. ]+(?P<day>\d{1,2})(?:st|nd|rd|th)?[-/, ]+(?P<year>\d{4}|\d{2})`),
	compileDatePattern(`(?P<day>\d{1,2})(?:st|nd|rd|th|er)?[-/. ]*(?:of |de )?(?P<month>[a-z]{3,})[-/., ]*(?:de )?(?P<year>\d{4}|\d{2})`),
	compileDatePattern(`(?P<first>\d{1,2})[-/. ]+(?P<second>\d{1,2})[-/. ]+(?P<year>\d{4}|\d{2})`),
}

// monthNames lists each month in English, German, French, Spanish, Italian, Portuguese and Dutch.
var monthNames = [12]string{
	"january januar janvier enero gennaio janeiro januari",
	"february februar fevrier febrero febbraio fevereiro februari",
	"march marz mrz mars marzo marco maart mrt",
	"april avril abril aprile",
	"may mai mayo maggio maio mei",
	"june juni juin junio giugno junho",
	"july juli juillet julio luglio julho",
	"august aout agosto augustus",
	"september septembre septiembre settembre setembro",
	"october oktober octobre octubre ottobre outubro",
	"november novembre noviembre novembro",
	"december dezember decembre diciembre dicembre dezembro",
}

// dateParts is a date as written. When isOrderUnknown, day and month may be swapped.
type dateParts struct {
	year, month, day int
	isOrderUnknown   bool
}

// compileDatePattern allows a weekday before date, and captures what follows it.
func compileDatePattern(date string) *regexp.Regexp {
	return regexp.MustCompile(`^(?:[a-z]+[., ]+)??` + date + `(?:\.?$|(?:t|[-,@ ]+(?:at |um |a )?)(?P<remainder>.+)$)`)
}

// cutDate splits normalised text into its leading date and the remainder.
func cutDate(text string) (parts dateParts, remainder string, isDate bool) {
	for _, pattern := range datePatterns {
		match := pattern.FindStringSubmatch(text)
		if match == nil {
			continue
		}
		for index, groupName := range pattern.SubexpNames() {
			switch groupName {
			case "year":
				parts.year = parseDigits(match[index])
			case "month", "second":
				parts.month = parseMonth(match[index])
			case "day", "first":
				parts.day = parseDigits(match[index])
				parts.isOrderUnknown = groupName == "first"
			}
		}
		if parts.year < 100 {
			parts.year += 2000
		}
		return parts, match[pattern.SubexpIndex("remainder")], true
	}
	return dateParts{}, text, false
}

// parseDigits returns the value of a matched group of digits, or 0 for any other text.
func parseDigits(digits string) int {
	number, err := strconv.Atoi(digits)
	if err != nil {
		return 0
	}
	return number
}

// parseMonth reads a month's number, name or abbreviation. It returns 0 unless exactly one month matches.
func parseMonth(text string) int {
	month := parseDigits(text)
	for index, names := range monthNames {
		if !strings.Contains(" "+names, " "+text) {
			continue
		}
		if month != 0 {
			return 0
		}
		month = index + 1
	}
	return month
}

// inferOrder returns the only order in which p can be a date, or "" when both or neither can.
func (p dateParts) inferOrder() DateOrder {
	switch {
	case p.isOrderUnknown && p.day > 12 && p.month <= 12:
		return DayFirst
	case p.isOrderUnknown && p.month > 12 && p.day <= 12:
		return MonthFirst
	default:
		return ""
	}
}

// resolveDate returns midnight UTC of p. order applies only where p allows both orders.
func (p dateParts) resolveDate(order DateOrder) (time.Time, error) {
	isAmbiguous := p.isOrderUnknown && p.day != p.month && p.day <= 12 && p.month <= 12
	if isAmbiguous && order == "" {
		return time.Time{}, errDateOrderRequired
	}
	day, month := p.day, p.month
	if p.inferOrder() == MonthFirst || (isAmbiguous && order == MonthFirst) {
		day, month = month, day
	}
	date := time.Date(p.year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if date.Day() != day || int(date.Month()) != month {
		return time.Time{}, errInvalidDate
	}
	return date, nil
}

// inferDateOrder returns the order that cells prove, or "" when they prove neither or both.
func inferDateOrder(cells []string) DateOrder {
	var provenOrder DateOrder
	for _, cell := range cells {
		parts, _, _ := cutDate(normalizeCell(cell))
		order := parts.inferOrder()
		if order == "" {
			continue
		}
		if provenOrder != "" && order != provenOrder {
			return ""
		}
		provenOrder = order
	}
	return provenOrder
}

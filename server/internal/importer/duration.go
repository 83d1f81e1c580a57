package importer

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

const (
	minDurationMin = 15
	maxDurationMin = minutesPerDay

	hourUnits   = `h|hrs?|hours?|std|stunden?|heures?|horas?`
	minuteUnits = `m|mins?|minutes?|minuten|minutos`
)

var (
	hoursAndMinutesPattern = regexp.MustCompile(`^(?:pt)?(\d{1,2})(?::| ?(?:` + hourUnits + `)[., ]*(?:and )?)([0-5]?\d)(?::00| ?(?:h|` + minuteUnits + `)\.?)?$`)
	singleUnitPattern      = regexp.MustCompile(`^(?:pt)?(\d{0,4}[.,]?\d+) ?(?:(` + hourUnits + `)|(` + minuteUnits + `))?\.?$`)
	minuteHeaderPattern    = regexp.MustCompile(`(?i)min`)
)

// parseDuration returns the minutes of a cell such as "1:30", "1,5 h" or "90 min". A number with
// a unit in neither cell nor header is hours when it is too small to be minutes.
func parseDuration(cell, header string) (int, error) {
	text := normalizeCell(cell)
	if match := hoursAndMinutesPattern.FindStringSubmatch(text); match != nil {
		return parseDigits(match[1])*60 + parseDigits(match[2]), nil
	}
	errUnreadable := newRowError("%s isn't a length that we can read. Write it like 3 hours or 90 min.", quoteCell(cell))
	match := singleUnitPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, errUnreadable
	}
	number, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
	if err != nil || number > maxDurationMin {
		return 0, errUnreadable
	}
	hasHourUnit := match[2] != ""
	hasMinuteUnit := match[3] != "" || minuteHeaderPattern.MatchString(header)
	if hasHourUnit || (!hasMinuteUnit && number < minDurationMin) {
		number *= 60
	}
	return int(math.Round(number)), nil
}

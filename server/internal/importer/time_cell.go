package importer

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
	"time"
)

const (
	minutesPerDay = 24 * 60
	noonMin       = 12 * 60
	// Without am, pm or a leading zero, an hour below this one probably means the afternoon.
	firstUnambiguousHour = 7
)

var (
	errInvalidTime   = errors.New("text is not a time of day")
	errAmbiguousTime = errors.New("hour is ambiguous without am or pm")

	timeOfDayPattern = regexp.MustCompile(`^(\d{1,2})(?:[:.h]?(\d{2})(?::\d{2}(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs|uhr)?$`)
	timeRangePattern = regexp.MustCompile(`^(.+?) ?(?:-|to|until|bis) ?(.+)$`)
	// A negative offset needs seconds or a zone name before it, because 14:00-17:00 is a range.
	utcOffsetPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(.+?) ?(?:z|utc|gmt)(?:([+-])(\d{1,2}):?(\d{2})?)?$`),
		regexp.MustCompile(`^(.+?) ?(\+)(\d{2}):?(\d{2})?$`),
		regexp.MustCompile(`^(\d+:\d+:[\d.]+) ?(-)(\d{2}):?(\d{2})?$`),
	}
)

// timeCell is the content of a date, start or end cell. A part that the cell lacks is nil.
type timeCell struct {
	// date is midnight UTC.
	date *time.Time
	// startMin and endMin count minutes from midnight. Only a range has an endMin.
	startMin, endMin *int
	// location is set by an explicit UTC offset.
	location *time.Location
}

// parseTimeCell reads a date, a time, a range of times, or a date followed by either.
func parseTimeCell(cell string, order DateOrder) (timeCell, error) {
	text := normalizeCell(cell)
	if serial, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64); err == nil {
		if dateText, isDate := formatDateSerial(serial, false); isDate {
			text = dateText
		}
	}
	parts, timeText, hasDate := cutDate(text)
	parsed, err := parseTimeText(timeText)
	if errors.Is(err, errAmbiguousTime) {
		return timeCell{}, newRowError("%s could be morning or afternoon. Add am or pm, or use the 24-hour clock.", quoteCell(cell))
	}
	if err != nil {
		return timeCell{}, newRowError("%s isn't a date or time that we can read. Write dates like 7 June 2027 and times like 14:00.", quoteCell(cell))
	}
	if !hasDate {
		return parsed, nil
	}
	date, err := parts.resolveDate(order)
	if errors.Is(err, errInvalidDate) {
		return timeCell{}, newRowError("%s isn't a date in the calendar.", quoteCell(cell))
	}
	if err != nil {
		return timeCell{}, &missingOptionError{cause: err, cell: cell}
	}
	parsed.date = &date
	return parsed, nil
}

func parseTimeText(text string) (timeCell, error) {
	if text == "" {
		return timeCell{}, nil
	}
	text, location := cutUTCOffset(text)
	parsed := timeCell{location: location}
	if match := timeRangePattern.FindStringSubmatch(text); match != nil {
		endMin, err := parseTimeOfDay(match[2])
		if err != nil {
			return timeCell{}, err
		}
		text, parsed.endMin = match[1], &endMin
		// In "2-5pm" the start shares the pm of the end; in "11-2pm" it does not.
		if startMin, err := parseTimeOfDay(text + "pm"); err == nil && strings.Contains(match[2], "p") && startMin < endMin {
			text += "pm"
		}
	}
	startMin, err := parseTimeOfDay(text)
	parsed.startMin = &startMin
	return parsed, err
}

func cutUTCOffset(text string) (remainder string, location *time.Location) {
	for _, pattern := range utcOffsetPatterns {
		if match := pattern.FindStringSubmatch(text); match != nil {
			offsetSeconds := parseDigits(match[3])*3600 + parseDigits(match[4])*60
			if match[2] == "-" {
				offsetSeconds = -offsetSeconds
			}
			return match[1], time.FixedZone("", offsetSeconds)
		}
	}
	return text, nil
}

// parseTimeOfDay returns the minutes from midnight of normalised text such as "14:30" or "2.30 pm".
func parseTimeOfDay(text string) (int, error) {
	if text == "noon" || text == "midday" {
		return noonMin, nil
	}
	match := timeOfDayPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, errInvalidTime
	}
	hour, minute, meridiem := parseDigits(match[1]), parseDigits(match[2]), match[3]
	switch {
	case minute > 59 || hour*60+minute > minutesPerDay || (meridiem == "a" && hour > 12):
		return 0, errInvalidTime
	case meridiem == "a":
		return hour%12*60 + minute, nil
	case meridiem == "p":
		return noonMin + hour%12*60 + minute, nil
	case len(match[1]) == 1 && hour > 0 && hour < firstUnambiguousHour:
		return 0, errAmbiguousTime
	default:
		return hour*60 + minute, nil
	}
}

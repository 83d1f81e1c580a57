package importer

import (
	"cmp"
	"errors"
	"time"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/wallclock"
)

const (
	// defaultDuration applies to a booking with neither an end nor a length.
	defaultDuration = 2 * time.Hour
	maxYearsAhead   = 10
)

var errPastBooking = errors.New("booking does not start in the future")

// parseInterval combines the date, start, end and duration cells of source.
func (p rowParser) parseInterval(source row) (availability.Interval, error) {
	start, err := p.parseStartCells(source)
	if err != nil {
		return availability.Interval{}, err
	}
	startAt, err := resolveInstant(*start.date, *start.startMin, start.location)
	if err != nil {
		return availability.Interval{}, err
	}
	if !startAt.After(p.now) {
		return availability.Interval{}, errPastBooking
	}
	if startAt.After(p.now.AddDate(maxYearsAhead, 0, 0)) {
		return availability.Interval{}, newRowError("The year %d is more than %d years away.", startAt.Year(), maxYearsAhead)
	}

	endAt, err := p.parseEnd(source, start, startAt)
	if err != nil {
		return availability.Interval{}, err
	}
	if durationMin := endAt.Sub(startAt).Minutes(); durationMin < minDurationMin || durationMin > maxDurationMin {
		return availability.Interval{}, newRowError("The end must be between 15 minutes and 24 hours after the start.")
	}
	return availability.Interval{StartAt: startAt, EndAt: endAt}, nil
}

// parseStartCells merges the date and start cells. The result has a date, a start and a location.
func (p rowParser) parseStartCells(source row) (timeCell, error) {
	dateCell, err := parseTimeCell(p.getValue(source, FieldDate), p.dateOrder)
	if err != nil {
		return timeCell{}, err
	}
	if p.isPastDate(dateCell) {
		return timeCell{}, errPastBooking
	}
	startCell, err := parseTimeCell(p.getValue(source, FieldStartTime), p.dateOrder)
	if err != nil {
		return timeCell{}, err
	}
	// Some programs write a date without a time as local midnight.
	if dateCell.startMin != nil && *dateCell.startMin == 0 && dateCell.location == nil {
		dateCell.startMin = nil
	}
	merged := startCell
	if startCell.startMin == nil {
		merged = dateCell
	}
	merged.date = cmp.Or(startCell.date, dateCell.date)
	merged.location = cmp.Or(merged.location, p.artist.Timezone.Location)
	switch {
	case merged.date == nil:
		return timeCell{}, newRowError("This booking has a time but no date.")
	case p.isPastDate(startCell):
		return timeCell{}, errPastBooking
	case merged.startMin == nil:
		return timeCell{}, newRowError("This booking has a date but no start time.")
	default:
		return merged, nil
	}
}

// isPastDate reports whether cell is on an earlier local date than today, whatever its time.
func (p rowParser) isPastDate(cell timeCell) bool {
	today, _ := wallclock.SplitInstant(p.now, p.artist.Timezone.Location)
	return cell.date != nil && cell.location == nil && cell.date.Before(today)
}

func (p rowParser) parseEnd(source row, start timeCell, startAt time.Time) (time.Time, error) {
	endCell, err := parseTimeCell(p.getValue(source, FieldEndTime), p.dateOrder)
	if err != nil {
		return time.Time{}, err
	}
	if endMin := cmp.Or(endCell.startMin, start.endMin); endMin != nil {
		endDate := *cmp.Or(endCell.date, start.date)
		if isOvernight := endCell.date == nil && *endMin < min(*start.startMin, firstUnambiguousHour*60); isOvernight {
			endDate = endDate.AddDate(0, 0, 1)
		}
		return resolveInstant(endDate, *endMin, cmp.Or(endCell.location, start.location))
	}

	durationCell := p.getValue(source, FieldDuration)
	if durationCell == "" {
		return startAt.Add(defaultDuration), nil
	}
	durationMin, err := parseDuration(durationCell, p.headers[p.indexesByField[FieldDuration][0]])
	return startAt.Add(time.Duration(durationMin) * time.Minute), err
}

func resolveInstant(date time.Time, minutes int, location *time.Location) (time.Time, error) {
	instant, isSkipped := wallclock.NewDay(date, location).ResolveTime(time.Duration(minutes) * time.Minute)
	if isSkipped {
		return time.Time{}, newRowError("%02d:%02d doesn't exist on %s, because the clocks go forward.", minutes/60, minutes%60, date.Format("2 January 2006"))
	}
	return instant, nil
}

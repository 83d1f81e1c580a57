package model

import (
	"database/sql/driver"
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The server does not depend on the zone files of its host.
)

// locationsByName caches time.LoadLocation, which parses the zone data on every call.
var locationsByName sync.Map

// ianaNamePattern excludes the other paths that time.LoadLocation finds in the zone directory of
// a host, such as "localtime" and "Europe//Berlin".
var ianaNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// Timezone is an IANA time zone, stored by name.
type Timezone struct {
	Location *time.Location
}

// ParseTimezone resolves an IANA name such as "Europe/Berlin".
func ParseTimezone(name string) (Timezone, error) {
	cached, _ := locationsByName.Load(name)
	if location, ok := cached.(*time.Location); ok {
		return Timezone{Location: location}, nil
	}
	if !ianaNamePattern.MatchString(name) || name == "Local" {
		return Timezone{}, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return Timezone{}, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return Timezone{Location: location}, nil
}

// String returns the IANA name.
func (z Timezone) String() string { return z.Location.String() }

// GormDataType stops GORM from reading the struct as a relation.
func (Timezone) GormDataType() string { return "string" }

// Value implements driver.Valuer.
func (z Timezone) Value() (driver.Value, error) { return z.String(), nil }

// Scan implements sql.Scanner.
func (z *Timezone) Scan(source any) error {
	name, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan time zone: expected string, received %T", source)
	}
	parsed, err := ParseTimezone(name)
	*z = parsed
	return err
}

package model

import (
	"time"

	"github.com/google/uuid"
)

// RequestStatus is the stage of a booking request.
type RequestStatus string

// The values of RequestStatus.
const (
	RequestNew          RequestStatus = "new"
	RequestConsultation RequestStatus = "consultation"
	RequestSlotOffered  RequestStatus = "slotOffered"
	RequestConfirmed    RequestStatus = "confirmed"
	RequestCompleted    RequestStatus = "completed"
	RequestDeclined     RequestStatus = "declined"
	RequestCancelled    RequestStatus = "cancelled"
)

// RequestSource says how a request was created.
type RequestSource string

// The values of RequestSource.
const (
	SourceForm   RequestSource = "form"
	SourceArtist RequestSource = "artist"
	SourceImport RequestSource = "import"
)

// BookingRequest is one tattoo project of one client.
type BookingRequest struct {
	ID            uuid.UUID
	ArtistID      uuid.UUID
	ClientID      uuid.UUID
	FormVersionID *uuid.UUID
	FlashDesignID *uuid.UUID
	Source        RequestSource
	Status        RequestStatus
	DeclineReason *string
	// PageToken opens the private client page. It never appears in an API response.
	PageToken string
	// ReplyToken identifies the request in its email reply address.
	ReplyToken string

	// These are copied from the predefined answers, so that lists need no join.
	Idea          string
	Placement     *string
	SizeCm        *float64
	BudgetMinor   *int64
	CoverImageID  *uuid.UUID
	AllergyAnswer string
	IsFirstTattoo bool

	IsShortlisted           bool
	HasUnreadMessages       bool
	PlannedAppointmentCount int

	Currency          string
	PriceMinor        *int64
	DepositMinor      *int64
	DepositDueAt      *time.Time
	DepositReportedAt *time.Time
	DepositRemindedAt *time.Time
	OverdueNotifiedAt *time.Time

	SubmittedAt time.Time
	UpdatedAt   time.Time
}

// Answer is the answer of a request to one question of its form version.
type Answer struct {
	RequestID  uuid.UUID
	QuestionID uuid.UUID
	Value      AnswerValue `gorm:"serializer:json"`
}

// StatusChange is one step in the history of a request.
type StatusChange struct {
	ID         uuid.UUID
	RequestID  uuid.UUID
	FromStatus RequestStatus
	ToStatus   RequestStatus
	ChangedAt  time.Time
}

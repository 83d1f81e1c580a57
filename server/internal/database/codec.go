package database

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerCodecs makes typeMap read instants in UTC and write IDs in binary.
func registerCodecs(typeMap *pgtype.Map) {
	typeMap.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	typeMap.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
}

// uuidCodec writes the 16 bytes of a uuid.UUID. Without it, pgx formats each ID as text, fails to
// encode that in binary, and parses it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return c
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

// Encode receives only the types that PlanEncode accepts. pgx encodes a nil pointer itself.
func (uuidCodec) Encode(value any, buffer []byte) ([]byte, error) {
	if id, isPointer := value.(*uuid.UUID); isPointer {
		return append(buffer, id[:]...), nil
	}
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}

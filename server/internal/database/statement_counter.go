package database

import (
	"context"
	"sync/atomic"

	"github.com/jackc/pgx/v5"
)

// StatementCounter is a pgx.QueryTracer that counts the statements of a pool.
type StatementCounter struct {
	count atomic.Int64
}

// Count returns the number of statements so far, including BEGIN and COMMIT.
func (c *StatementCounter) Count() int64 { return c.count.Load() }

// TraceQueryStart implements pgx.QueryTracer.
func (c *StatementCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count.Add(1)
	return ctx
}

// TraceQueryEnd implements pgx.QueryTracer.
func (*StatementCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

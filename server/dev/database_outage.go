package main

import (
	"net/http"
	"sync/atomic"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"needlebook/server/internal/api"
	"needlebook/server/internal/apperror"
)

// databaseOutage fails GORM queries while it is active, which exposes the error states.
type databaseOutage struct {
	isActive atomic.Bool
}

func newDatabaseOutage(db *gorm.DB) (*databaseOutage, error) {
	outage := &databaseOutage{}
	return outage, db.Callback().Query().Before("gorm:query").Register("dev:outage", func(query *gorm.DB) {
		if outage.isActive.Load() {
			query.Error = apperror.ErrDatabaseUnavailable
		}
	})
}

func (o *databaseOutage) setMode(c *gin.Context) {
	var body struct {
		Mode string `json:"mode" binding:"oneof=accept refuse"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		api.WriteProblem(c, apperror.NewFieldError("mode", `Give "accept" or "refuse".`))
		return
	}
	o.isActive.Store(body.Mode == "refuse")
	c.Status(http.StatusNoContent)
}

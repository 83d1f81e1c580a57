package main

import (
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"needlebook/server/dev/inbox"
	"needlebook/server/internal/api"
	"needlebook/server/internal/app"
	"needlebook/server/internal/apperror"
)

type controls struct {
	app    *app.App
	clock  *offsetClock
	inbox  *inbox.Inbox
	outage *databaseOutage
}

// newHandler serves the controls under /dev and the real router elsewhere, with CORS for the
// browser preview.
func newHandler(devControls controls) http.Handler {
	controlRouter := gin.New()
	group := controlRouter.Group("/dev", requireLoopback)
	group.PUT("/clock", devControls.setClock)
	group.PUT("/database", devControls.outage.setMode)
	group.POST("/inbound-emails", devControls.receiveEmail)
	devControls.inbox.RegisterRoutes(group)

	mux := http.NewServeMux()
	mux.Handle("/dev/", controlRouter)
	mux.Handle("/", devControls.app.Router)

	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOriginFunc = isLoopbackOrigin
	corsConfig.AddAllowHeaders("Authorization")
	router := gin.New()
	router.Any("/*path", cors.New(corsConfig), gin.WrapH(mux))
	return router
}

// setClock answers after the jobs that are due at the new instant have run.
func (d controls) setClock(c *gin.Context) {
	var body struct {
		Now time.Time `json:"now" binding:"required"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		api.WriteProblem(c, apperror.NewFieldError("now", "Give an RFC 3339 instant, such as 2027-06-07T08:00:00Z."))
		return
	}
	d.clock.Set(body.Now)
	if err := d.app.RunJobsOnce(c.Request.Context()); err != nil {
		api.WriteProblem(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (d controls) receiveEmail(c *gin.Context) {
	if err := d.app.ReceiveEmail(c.Request.Context(), c.Request.Body); err != nil {
		api.WriteProblem(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

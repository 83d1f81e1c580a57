package api

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/calendar"
	"needlebook/server/internal/contract"
)

// GetCalendarFeed implements GET /calendar-feed.
func (s *Server) GetCalendarFeed(ctx context.Context, _ contract.GetCalendarFeedRequestObject) (contract.GetCalendarFeedResponseObject, error) {
	feedURL, err := s.Calendars.GetFeedURL(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetCalendarFeed200JSONResponse{URL: feedURL}, nil
}

// CreateCalendarFeed implements POST /calendar-feed.
func (s *Server) CreateCalendarFeed(ctx context.Context, _ contract.CreateCalendarFeedRequestObject) (contract.CreateCalendarFeedResponseObject, error) {
	feedURL, err := s.Calendars.CreateFeed(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.CreateCalendarFeed201JSONResponse{URL: &feedURL}, nil
}

// DeleteCalendarFeed implements DELETE /calendar-feed.
func (s *Server) DeleteCalendarFeed(ctx context.Context, _ contract.DeleteCalendarFeedRequestObject) (contract.DeleteCalendarFeedResponseObject, error) {
	if err := s.Calendars.DeleteFeed(ctx, getArtistID(ctx)); err != nil {
		return nil, err
	}
	return contract.DeleteCalendarFeed204Response{}, nil
}

// RegisterCalendarFeedRoute serves the feeds. The token in the path is their only credential.
func (s *Server) RegisterCalendarFeedRoute(router gin.IRouter) {
	router.Match([]string{http.MethodGet, http.MethodHead}, calendar.FeedPathPrefix+":fileName", s.serveCalendarFeed)
}

func (s *Server) serveCalendarFeed(c *gin.Context) {
	feedToken, hasSuffix := strings.CutSuffix(c.Param("fileName"), calendar.FeedPathSuffix)
	if !hasSuffix {
		WriteProblem(c, apperror.ErrNotFound)
		return
	}
	content, err := s.Calendars.RenderFeed(c.Request.Context(), feedToken)
	if err != nil {
		WriteProblem(c, err)
		return
	}
	c.Header("Cache-Control", "no-store")
	c.Header("X-Robots-Tag", "noindex")
	c.Data(http.StatusOK, calendar.ContentType, []byte(content))
}

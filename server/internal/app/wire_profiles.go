package app

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"needlebook/server/internal/api"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/client"
	"needlebook/server/internal/form"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/internal/portfolio"
)

const cachedFormVersionCount = 1024

func (a *App) wireProfiles() error {
	questionCache, err := lru.New[uuid.UUID, []model.Question](cachedFormVersionCount)
	if err != nil {
		return fmt.Errorf("create question cache: %w", err)
	}
	images := &media.Service{
		DB: a.DB, Clock: a.clock, Links: a.links, Directory: a.settings.MediaDir, Processor: media.NewProcessor(),
	}
	images.RegisterRoutes(a.Router, api.WriteProblem)
	a.addJob("erase unused image files", time.Minute, images.EraseUnusedFiles)

	a.Services.Media = images
	a.Services.Artists = &artist.Service{
		DB: a.DB, Clock: a.clock, Links: a.links, Media: images, IsWhatsappAvailable: a.isWhatsappAvailable(),
	}
	a.Services.Forms = &form.Service{DB: a.DB, Clock: a.clock, QuestionCache: questionCache}
	a.Services.Clients = &client.Service{DB: a.DB, Clock: a.clock}
	a.Services.Portfolio = &portfolio.Service{DB: a.DB, Clock: a.clock, Media: images}
	return nil
}

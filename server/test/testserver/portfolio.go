package testserver

import (
	"maps"

	"needlebook/server/internal/contract"
)

// CreatePortfolioItem uploads an image and adds it at the start of the portfolio.
func (a *Artist) CreatePortfolioItem(caption string) contract.PortfolioItem {
	a.Server.t.Helper()
	return Decode[contract.PortfolioItem](a.Post("/portfolio-items", JSON{"imageId": a.UploadImage().ID, "caption": caption}))
}

// BuildFlashInput returns the body of a one-off "Luna moth" design without an image, with overrides applied.
func BuildFlashInput(overrides JSON) JSON {
	body := JSON{"title": "Luna moth", "sizeCm": 12, "priceMinor": 18000, "durationMin": 120, "isRepeatable": false}
	maps.Copy(body, overrides)
	return body
}

// CreateFlashDesign uploads an image and adds the design of BuildFlashInput.
func (a *Artist) CreateFlashDesign(overrides JSON) contract.FlashDesign {
	a.Server.t.Helper()
	body := BuildFlashInput(overrides)
	body["imageId"] = a.UploadImage().ID
	return Decode[contract.FlashDesign](a.Post("/flash-designs", body))
}

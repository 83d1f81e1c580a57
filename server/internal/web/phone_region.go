package web

import (
	"cmp"
	"path"

	"needlebook/server/internal/model"
)

// euroRegionsByZoneCity covers the euro area, whose currency code names no region.
var euroRegionsByZoneCity = map[string]string{
	"Amsterdam": "NL", "Athens": "GR", "Azores": "PT", "Berlin": "DE", "Bratislava": "SK", "Brussels": "BE",
	"Canary": "ES", "Dublin": "IE", "Helsinki": "FI", "Lisbon": "PT", "Ljubljana": "SI", "Luxembourg": "LU",
	"Madeira": "PT", "Madrid": "ES", "Malta": "MT", "Nicosia": "CY", "Paris": "FR", "Riga": "LV",
	"Rome": "IT", "Sofia": "BG", "Tallinn": "EE", "Vienna": "AT", "Vilnius": "LT", "Zagreb": "HR",
}

// inferPhoneRegion returns the ISO 3166 region that the booking form of owner preselects.
func inferPhoneRegion(owner model.Artist) string {
	// The ISO 4217 code of a national currency starts with its region.
	return cmp.Or(euroRegionsByZoneCity[path.Base(owner.Timezone.String())], owner.Currency[:2])
}

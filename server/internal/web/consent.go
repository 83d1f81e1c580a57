package web

func (h *Handler) registerConsentRoutes(_ routes) {}

package web

func (h *Handler) registerMagicLinkRoutes(_ routes) {}

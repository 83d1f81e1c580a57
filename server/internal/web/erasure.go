package web

func (h *Handler) registerErasureRoutes(_ routes) {}

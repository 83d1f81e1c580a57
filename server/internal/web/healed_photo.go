package web

func (h *Handler) registerHealedPhotoRoutes(_ routes) {}

package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) ListPanels(c *gin.Context) {
	panels, err := h.Panels.ListPanels(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusOK, panels, err)
}

func (h *handlers) CreatePanel(c *gin.Context) {
	var request api.PanelCreate
	if !bindJSON(c, &request) {
		return
	}
	panel, err := h.Panels.CreatePanel(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, panel, err)
}

func (h *handlers) ReorderPanels(c *gin.Context) {
	var request api.PanelOrder
	if !bindJSON(c, &request) {
		return
	}
	respondNoContent(c, h.Panels.ReorderPanels(c.Request.Context(), getPrincipal(c), request))
}

func (h *handlers) GetPanel(c *gin.Context, id api.ID) {
	panel, err := h.Panels.GetPanel(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, panel, err)
}

func (h *handlers) UpdatePanel(c *gin.Context, id api.ID) {
	var request api.PanelUpdate
	if !bindJSON(c, &request) {
		return
	}
	panel, err := h.Panels.UpdatePanel(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, panel, err)
}

func (h *handlers) DeletePanel(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Panels.DeletePanel(c.Request.Context(), getPrincipal(c), id))
}

func (h *handlers) DuplicatePanel(c *gin.Context, id api.ID) {
	var request api.PanelDuplicate
	if !bindJSON(c, &request) {
		return
	}
	panel, err := h.Panels.DuplicatePanel(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusCreated, panel, err)
}

func (h *handlers) UpdatePanelLayout(c *gin.Context, id api.ID) {
	var request api.LayoutUpdate
	if !bindJSON(c, &request) {
		return
	}
	panel, err := h.Panels.UpdateLayout(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, panel, err)
}

func (h *handlers) GetPanelSnapshot(c *gin.Context, id api.ID) {
	snapshot, err := h.Panels.GetSnapshot(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, snapshot, err)
}

func (h *handlers) GetPanelHistory(c *gin.Context, id api.ID, params api.GetPanelHistoryParams) {
	history, err := h.Panels.GetHistory(c.Request.Context(), getPrincipal(c), id, params.Hours)
	respond(c, http.StatusOK, history, err)
}

func (h *handlers) ListPanelTemplates(c *gin.Context, id api.ID) {
	previews, err := h.Panels.ListTemplates(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, previews, err)
}

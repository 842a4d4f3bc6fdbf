package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) ListTiles(c *gin.Context, params api.ListTilesParams) {
	tiles, err := h.Panels.ListTiles(c.Request.Context(), getPrincipal(c), params.PanelID)
	respond(c, http.StatusOK, tiles, err)
}

func (h *handlers) CreateTile(c *gin.Context) {
	var request api.TileCreate
	if !bindJSON(c, &request) {
		return
	}
	tile, err := h.Panels.CreateTile(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, tile, err)
}

func (h *handlers) UpdateTile(c *gin.Context, id api.ID) {
	var request api.TileUpdate
	if !bindJSON(c, &request) {
		return
	}
	tile, err := h.Panels.UpdateTile(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, tile, err)
}

func (h *handlers) DeleteTile(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Panels.DeleteTile(c.Request.Context(), getPrincipal(c), id))
}

func (h *handlers) RestoreTile(c *gin.Context, id api.ID) {
	tile, err := h.Panels.RestoreTile(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, tile, err)
}

func (h *handlers) CreatePINGrant(c *gin.Context, id api.ID) {
	var request api.PINAttempt
	if !bindJSON(c, &request) {
		return
	}
	grant, err := h.Panels.CreatePINGrant(c.Request.Context(), getPrincipal(c), id, request.PIN)
	respond(c, http.StatusCreated, grant, err)
}

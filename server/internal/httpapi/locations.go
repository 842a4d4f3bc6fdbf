package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) ListLocations(c *gin.Context) {
	locations, err := h.Locations.ListLocations(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusOK, locations, err)
}

func (h *handlers) CreateLocation(c *gin.Context) {
	var request api.LocationCreate
	if !bindJSON(c, &request) {
		return
	}
	location, err := h.Locations.CreateLocation(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, location, err)
}

func (h *handlers) GetLocation(c *gin.Context, id api.ID) {
	location, err := h.Locations.GetLocation(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, location, err)
}

func (h *handlers) UpdateLocation(c *gin.Context, id api.ID) {
	var request api.LocationUpdate
	if !bindJSON(c, &request) {
		return
	}
	location, err := h.Locations.UpdateLocation(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, location, err)
}

func (h *handlers) DeleteLocation(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Locations.DeleteLocation(c.Request.Context(), getPrincipal(c), id))
}

func (h *handlers) ReconnectLocation(c *gin.Context, id api.ID) {
	var request api.LocationReconnect
	if !bindJSON(c, &request) {
		return
	}
	location, err := h.Locations.ReconnectLocation(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, location, err)
}

func (h *handlers) SyncLocation(c *gin.Context, id api.ID) {
	location, err := h.Locations.SyncLocation(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, location, err)
}

package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) ListKiosks(c *gin.Context) {
	kiosks, err := h.Kiosks.ListKiosks(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusOK, kiosks, err)
}

func (h *handlers) ReportKioskStatus(c *gin.Context) {
	var request api.KioskStatus
	if !bindJSON(c, &request) {
		return
	}
	kiosk, err := h.Kiosks.ReportStatus(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusOK, kiosk, err)
}

func (h *handlers) CreateScriptToken(c *gin.Context) {
	token, err := h.Kiosks.CreateScriptToken(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusCreated, token, err)
}

func (h *handlers) UpdateKiosk(c *gin.Context, id api.ID) {
	var request api.KioskUpdate
	if !bindJSON(c, &request) {
		return
	}
	kiosk, err := h.Kiosks.RenameKiosk(c.Request.Context(), getPrincipal(c), id, request.Name)
	respond(c, http.StatusOK, kiosk, err)
}

func (h *handlers) DeleteKiosk(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Kiosks.DeleteKiosk(c.Request.Context(), getPrincipal(c), id))
}

func (h *handlers) SendKioskCommand(c *gin.Context, id api.ID) {
	var request api.KioskCommand
	if !bindJSON(c, &request) {
		return
	}
	if isScriptRequest(c) {
		respondNoContent(c, h.Kiosks.SendScriptCommand(c.Request.Context(), getBearerToken(c), id, request))
		return
	}
	respondNoContent(c, h.Kiosks.SendAdminCommand(c.Request.Context(), getPrincipal(c), id, request))
}

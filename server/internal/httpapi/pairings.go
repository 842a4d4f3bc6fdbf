package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) CreatePairing(c *gin.Context) {
	var request api.PairingCreate
	if !bindJSON(c, &request) {
		return
	}
	pairing, err := h.Kiosks.CreatePairing(c.Request.Context(), getClientID(c), request)
	respond(c, http.StatusCreated, pairing, err)
}

func (h *handlers) ConfirmPairing(c *gin.Context) {
	var request api.PairingConfirmation
	if !bindJSON(c, &request) {
		return
	}
	kiosk, err := h.Kiosks.ConfirmPairing(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusOK, kiosk, err)
}

func (h *handlers) ClaimPairing(c *gin.Context) {
	var request api.PairingClaim
	if !bindJSON(c, &request) {
		return
	}
	result, err := h.Kiosks.ClaimPairing(c.Request.Context(), request.Secret)
	respond(c, http.StatusOK, result, err)
}

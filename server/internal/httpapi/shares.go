package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) ListShares(c *gin.Context, params api.ListSharesParams) {
	shares, err := h.Shares.ListShares(c.Request.Context(), getPrincipal(c), params.PanelID)
	respond(c, http.StatusOK, shares, err)
}

func (h *handlers) CreateShare(c *gin.Context) {
	var request api.ShareCreate
	if !bindJSON(c, &request) {
		return
	}
	share, err := h.Shares.CreateShare(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, share, err)
}

func (h *handlers) AcceptShare(c *gin.Context) {
	var request api.ShareAcceptance
	if !bindJSON(c, &request) {
		return
	}
	share, err := h.Shares.AcceptInvitation(c.Request.Context(), getPrincipal(c), request.Token)
	respond(c, http.StatusOK, share, err)
}

func (h *handlers) UpdateShare(c *gin.Context, id api.ID) {
	var request api.ShareUpdate
	if !bindJSON(c, &request) {
		return
	}
	share, err := h.Shares.UpdateShare(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, share, err)
}

func (h *handlers) RevokeShare(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Shares.RevokeShare(c.Request.Context(), getPrincipal(c), id))
}

func (h *handlers) ResendInvitation(c *gin.Context, id api.ID) {
	share, err := h.Shares.ResendInvitation(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, share, err)
}

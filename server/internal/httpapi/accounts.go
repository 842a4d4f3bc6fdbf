package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) SendSignInCode(c *gin.Context) {
	var request api.SignInCodeRequest
	if !bindJSON(c, &request) {
		return
	}
	delivery, err := h.Accounts.SendSignInCode(c.Request.Context(), getClientID(c), request)
	respond(c, http.StatusAccepted, delivery, err)
}

func (h *handlers) CreateSession(c *gin.Context) {
	var request api.SessionCreate
	if !bindJSON(c, &request) {
		return
	}
	credentials, err := h.Accounts.SignIn(c.Request.Context(), getClientID(c), request)
	respond(c, http.StatusCreated, credentials, err)
}

func (h *handlers) ListSessions(c *gin.Context) {
	sessions, err := h.Accounts.ListSessions(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusOK, sessions, err)
}

func (h *handlers) DeleteCurrentSession(c *gin.Context) {
	h.DeleteSession(c, getPrincipal(c).SessionID)
}

func (h *handlers) DeleteSession(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Accounts.DeleteSession(c.Request.Context(), getPrincipal(c), id))
}

func (h *handlers) SendVerificationCode(c *gin.Context) {
	delivery, err := h.Accounts.SendVerificationCode(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusAccepted, delivery, err)
}

func (h *handlers) VerifySession(c *gin.Context) {
	var request api.Verification
	if !bindJSON(c, &request) {
		return
	}
	respondNoContent(c, h.Accounts.VerifySession(c.Request.Context(), getPrincipal(c), request.Code))
}

func (h *handlers) GetCurrentUser(c *gin.Context) {
	user, err := h.Accounts.GetUser(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusOK, user, err)
}

func (h *handlers) UpdateCurrentUser(c *gin.Context) {
	var request api.UserUpdate
	if !bindJSON(c, &request) {
		return
	}
	user, err := h.Accounts.UpdateUser(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusOK, user, err)
}

func (h *handlers) DeleteCurrentUser(c *gin.Context) {
	respondNoContent(c, h.Accounts.DeleteUser(c.Request.Context(), getPrincipal(c)))
}

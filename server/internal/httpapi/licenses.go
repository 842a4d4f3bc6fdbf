package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) VerifyLicense(c *gin.Context) {
	var request api.LicenseReceipt
	if !bindJSON(c, &request) {
		return
	}
	status, err := h.Licenses.VerifyReceipt(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusOK, status, err)
}

package httpapi

import (
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/hub"
)

// maxWebhookBodyBytes is above the JSON limit, because the hub batches events of about 600 bytes each.
const maxWebhookBodyBytes = 1 << 20

func (h *handlers) CreateHubConsent(c *gin.Context) {
	var request api.HubConsentCreate
	if !bindJSON(c, &request) {
		return
	}
	consent, err := h.Locations.CreateConsent(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, consent, err)
}

func (h *handlers) CompleteHubConsent(c *gin.Context, params api.CompleteHubConsentParams) {
	returnURL, err := h.Locations.CompleteConsent(c.Request.Context(), params)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Redirect(http.StatusFound, returnURL)
}

func (h *handlers) RedeemHubConsent(c *gin.Context) {
	var request api.HubGrantCreate
	if !bindJSON(c, &request) {
		return
	}
	grant, err := h.Locations.RedeemConsent(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, grant, err)
}

func (h *handlers) ReceiveHubWebhook(c *gin.Context) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxWebhookBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		err = apperror.LimitExceeded(api.ErrorCodeBodyTooLarge, maxWebhookBodyBytes, "bytes per webhook")
	}
	if err == nil {
		err = h.Devices.ReceiveWebhook(c.Request.Context(), hub.WebhookRequest{
			ClientID: getClientID(c), Path: c.Request.URL.Path, Header: c.Request.Header, Body: body,
		})
	}
	respond(c, http.StatusOK, gin.H{}, err)
}

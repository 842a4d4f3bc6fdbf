package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) ListDevices(c *gin.Context, id api.ID) {
	devices, err := h.Devices.ListDevices(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, devices, err)
}

func (h *handlers) ListScenes(c *gin.Context, id api.ID) {
	scenes, err := h.Devices.ListScenes(c.Request.Context(), getPrincipal(c), id)
	respond(c, http.StatusOK, scenes, err)
}

func (h *handlers) ListCommandLogs(c *gin.Context, id api.ID, params api.ListCommandLogsParams) {
	page, err := h.Devices.ListCommandLogs(c.Request.Context(), getPrincipal(c), id, params)
	respond(c, http.StatusOK, page, err)
}

func (h *handlers) SendDeviceCommand(c *gin.Context, id api.ID) {
	var request api.DeviceCommand
	if !bindJSON(c, &request) {
		return
	}
	respondWithReceipt(c, h.Devices.SendCommand(c.Request.Context(), getPrincipal(c), id, request))
}

func (h *handlers) ExecuteScene(c *gin.Context, id api.ID) {
	var request api.SceneExecution
	if !bindJSON(c, &request) {
		return
	}
	respondWithReceipt(c, h.Devices.ExecuteScene(c.Request.Context(), getPrincipal(c), id, request))
}

func respondWithReceipt(c *gin.Context, err error) {
	respond(c, http.StatusAccepted, api.CommandReceipt{Result: api.CommandResultOk}, err)
}

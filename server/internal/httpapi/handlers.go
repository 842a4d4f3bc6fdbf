package httpapi

import (
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json"

	"tilelight/server/api"
	"tilelight/server/internal/account"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/device"
	"tilelight/server/internal/kiosk"
	"tilelight/server/internal/license"
	"tilelight/server/internal/location"
	"tilelight/server/internal/media"
	"tilelight/server/internal/panel"
	"tilelight/server/internal/share"
	"tilelight/server/internal/stream"
	"tilelight/server/internal/theme"
)

// Services holds the rules that the handlers call.
type Services struct {
	Accounts  *account.Service
	Shares    *share.Service
	Panels    *panel.Service
	Themes    *theme.Service
	Streams   *stream.Broker
	Locations *location.Service
	Devices   *device.Service
	Licenses  *license.Service
	Media     *media.Service
	Kiosks    *kiosk.Service
}

// handlers implements ServerInterface.
type handlers struct {
	Services
}

// bindJSON decodes the validated body into request. On failure it aborts the request and returns false.
//
// encoding/json matches field names without case, so an unvalidated "NAME" would overwrite the
// validated "name". This decoder matches them exactly.
func bindJSON(c *gin.Context, request any) bool {
	err := json.UnmarshalRead(c.Request.Body, request)
	if err == nil {
		return true
	}
	if fieldErr, ok := errors.AsType[*json.SemanticError](err); ok {
		field := strings.Join(slices.Collect(fieldErr.JSONPointer.Tokens()), ".")
		abortWithError(c, apperror.InvalidField(field, "value has the wrong type or format"))
	} else {
		abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "body is not valid JSON: %s", err))
	}
	return false
}

// respond writes body with status, or reports err.
func respond(c *gin.Context, status int, body any, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(status, body)
}

// respondNoContent writes 204, or reports err.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

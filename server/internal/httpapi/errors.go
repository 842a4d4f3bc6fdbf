package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

// statusClientClosedRequest is nginx's status for a request whose client disconnected. It is only logged.
const statusClientClosedRequest = 499

// statusByCode lists the codes whose status is not 422.
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:         http.StatusBadRequest,
	api.ErrorCodeInvalidEmail:           http.StatusBadRequest,
	api.ErrorCodeUnauthenticated:        http.StatusUnauthorized,
	api.ErrorCodeLicenseNeeded:          http.StatusPaymentRequired,
	api.ErrorCodeDenied:                 http.StatusForbidden,
	api.ErrorCodeRecentSignInRequired:   http.StatusForbidden,
	api.ErrorCodePINRequired:            http.StatusForbidden,
	api.ErrorCodeWrongPIN:               http.StatusForbidden,
	api.ErrorCodeInvitationWrongAccount: http.StatusForbidden,
	api.ErrorCodeRemoteAdminDisabled:    http.StatusForbidden,
	api.ErrorCodeScriptingDisabled:      http.StatusForbidden,
	api.ErrorCodeNotFound:               http.StatusNotFound,
	api.ErrorCodeIDConflict:             http.StatusConflict,
	api.ErrorCodeReconnectNeeded:        http.StatusConflict,
	api.ErrorCodeDeviceUnavailable:      http.StatusConflict,
	api.ErrorCodeTileOverlap:            http.StatusConflict,
	api.ErrorCodeAlreadyShared:          http.StatusConflict,
	api.ErrorCodeKioskOffline:           http.StatusConflict,
	api.ErrorCodeAdminPermissionNeeded:  http.StatusConflict,
	api.ErrorCodeConsentExpired:         http.StatusGone,
	api.ErrorCodeInvitationExpired:      http.StatusGone,
	api.ErrorCodeInvitationRevoked:      http.StatusGone,
	api.ErrorCodeInvitationUsed:         http.StatusGone,
	api.ErrorCodePairingExpired:         http.StatusGone,
	api.ErrorCodeBodyTooLarge:           http.StatusRequestEntityTooLarge,
	api.ErrorCodeImageTooLarge:          http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:            http.StatusTooManyRequests,
	api.ErrorCodePINLocked:              http.StatusTooManyRequests,
	api.ErrorCodeInternal:               http.StatusInternalServerError,
	api.ErrorCodeCommandFailed:          http.StatusBadGateway,
	api.ErrorCodeHubUnavailable:         http.StatusBadGateway,
	api.ErrorCodeMailUnavailable:        http.StatusServiceUnavailable,
	api.ErrorCodeUnavailable:            http.StatusServiceUnavailable,
}

func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

func reportPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// renderError writes every error response.
func renderError(c *gin.Context) {
	c.Next()
	lastErr := c.Errors.Last()
	if lastErr == nil || c.Writer.Written() {
		return
	}
	if c.Request.Context().Err() != nil {
		c.Status(statusClientClosedRequest)
		return
	}
	body := toAppError(lastErr.Err)
	status, ok := statusByCode[body.Code]
	if !ok {
		status = http.StatusUnprocessableEntity
	}
	c.JSON(status, body)
}

func toAppError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	// A concurrent request deleted a row between the access check and its use.
	if database.IsNoRows(err) {
		return apperror.NotFound("resource")
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch pgErr.Code {
		case pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter:
			return apperror.New(api.ErrorCodeInvalidRequest, "text must be UTF-8 without NUL characters")
		case pgerrcode.ForeignKeyViolation:
			return apperror.NotFound("referenced resource")
		}
	}
	return apperror.New(api.ErrorCodeInternal, "internal server error")
}

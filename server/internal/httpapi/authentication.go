package httpapi

import (
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/account"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/kiosk"
)

const (
	principalKey         = "principal"
	allowPairedExtension = "x-allow-paired"
)

// authenticate requires a session unless the operation declares `security: []`, and refuses a paired
// kiosk's session unless the operation allows it.
func authenticate(accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := getRoute(c).Operation
		isPublic := operation.Security != nil && len(*operation.Security) == 0
		if isPublic || isScriptRequest(c) {
			return
		}
		principal, err := accounts.Authenticate(c.Request.Context(), getBearerToken(c))
		if err != nil {
			abortWithError(c, err)
			return
		}
		if principal.IsPaired && operation.Extensions[allowPairedExtension] != true {
			abortWithError(c, apperror.New(api.ErrorCodeDenied, "a paired kiosk cannot call %s", operation.OperationID))
			return
		}
		c.Set(principalKey, principal)
	}
}

// isScriptRequest reports whether the request sends a kiosk command with a scripting token. The kiosk
// service checks that token itself.
func isScriptRequest(c *gin.Context) bool {
	return getRoute(c).Operation.OperationID == "sendKioskCommand" && strings.HasPrefix(getBearerToken(c), kiosk.ScriptTokenPrefix)
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func getPrincipal(c *gin.Context) access.Principal {
	return c.MustGet(principalKey).(access.Principal)
}

// getClientID identifies the caller for rate limits: its IPv4 address, or its IPv6 /64 prefix, since
// one subscriber controls a whole /64.
func getClientID(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

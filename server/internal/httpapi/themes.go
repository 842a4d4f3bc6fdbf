package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
)

func (h *handlers) ListThemes(c *gin.Context) {
	themes, err := h.Themes.ListThemes(c.Request.Context(), getPrincipal(c))
	respond(c, http.StatusOK, themes, err)
}

func (h *handlers) CreateTheme(c *gin.Context) {
	var request api.ThemeCreate
	if !bindJSON(c, &request) {
		return
	}
	theme, err := h.Themes.CreateTheme(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, theme, err)
}

func (h *handlers) UpdateTheme(c *gin.Context, id api.ID) {
	var request api.ThemeUpdate
	if !bindJSON(c, &request) {
		return
	}
	theme, err := h.Themes.UpdateTheme(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, theme, err)
}

func (h *handlers) DeleteTheme(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Themes.DeleteTheme(c.Request.Context(), getPrincipal(c), id))
}

package httpapi

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/media"
)

// maxUploadBodyBytes leaves room for the multipart framing around a file of the maximum size.
const maxUploadBodyBytes = media.MaxUploadBytes + 16<<10

func (h *handlers) UploadMedia(c *gin.Context) {
	if c.Request.ContentLength > maxUploadBodyBytes {
		abortWithError(c, media.NewUploadSizeError())
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodyBytes)
	part, err := c.FormFile("file")
	if err != nil {
		abortWithError(c, toUploadError(err))
		return
	}
	file, err := part.Open()
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer file.Close()
	asset, err := h.Media.UploadAsset(c.Request.Context(), getPrincipal(c), file, part.Size)
	respond(c, http.StatusCreated, asset, err)
}

func (h *handlers) DownloadMedia(c *gin.Context, id api.ID) {
	file, err := h.Media.OpenAsset(c.Request.Context(), getPrincipal(c), id)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer file.Close()
	// An asset never changes, but a cached copy is revalidated on each use so that a revocation applies to it.
	c.Header("Cache-Control", "private, no-cache")
	c.Header("ETag", `"`+id.String()+`"`)
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}

func (h *handlers) CreateMediaSource(c *gin.Context) {
	var request api.MediaSourceCreate
	if !bindJSON(c, &request) {
		return
	}
	source, err := h.Media.CreateSource(c.Request.Context(), getPrincipal(c), request)
	respond(c, http.StatusCreated, source, err)
}

func (h *handlers) UpdateMediaSource(c *gin.Context, id api.ID) {
	var request api.MediaSourceUpdate
	if !bindJSON(c, &request) {
		return
	}
	source, err := h.Media.UpdateSource(c.Request.Context(), getPrincipal(c), id, request)
	respond(c, http.StatusOK, source, err)
}

func toUploadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return media.NewUploadSizeError()
	}
	return apperror.InvalidField("file", "must be a file part of a multipart/form-data body")
}

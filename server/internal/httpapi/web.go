package httpapi

import (
	"io/fs"
	"mime"
	"net/http"
	"os"
	"path"
	"strings"

	"github.com/gin-gonic/gin"

	"tilelight/server/internal/apperror"
)

const indexFileName = "index.html"

// contentSecurityPolicy allows only this origin's scripts. Images and connections are open because media
// tiles load cameras at arbitrary addresses, and inline styles because react-native-web injects them.
const contentSecurityPolicy = "default-src 'self'; script-src 'self'; style-src 'self' 'unsafe-inline'; " +
	"img-src * data: blob:; connect-src * data: blob:; object-src 'none'; base-uri 'none'; " +
	"form-action 'self'; frame-ancestors 'none'"

// precompressedEncodings lists the variants that `npm run build` writes, in order of preference.
var precompressedEncodings = []struct{ name, extension string }{{"br", ".br"}, {"gzip", ".gz"}}

// serveWebApp serves the Expo web export in directory. A path without a file extension is one of the
// app's routes and gets index.html.
func serveWebApp(directory string) gin.HandlerFunc {
	files := os.DirFS(directory)
	return func(c *gin.Context) {
		urlPath := path.Clean(c.Request.URL.Path)
		fileName := strings.TrimPrefix(urlPath, "/")
		if path.Ext(fileName) == "" {
			fileName = indexFileName
		}
		isRead := c.Request.Method == http.MethodGet || c.Request.Method == http.MethodHead
		if !isRead || strings.HasPrefix(urlPath, "/api/") || !isFile(files, fileName) {
			abortWithError(c, apperror.NotFound("route"))
			return
		}
		setWebHeaders(c, fileName)
		http.ServeFileFS(c.Writer, c.Request, files, selectEncoding(c, files, fileName))
	}
}

func setWebHeaders(c *gin.Context, fileName string) {
	// Expo puts a content hash in every file name under these two directories.
	if strings.HasPrefix(fileName, "_expo/") || strings.HasPrefix(fileName, "assets/") {
		c.Header("Cache-Control", "public, max-age=31536000, immutable")
	} else {
		c.Header("Cache-Control", "no-cache")
	}
	c.Header("Content-Type", mime.TypeByExtension(path.Ext(fileName)))
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Writer.Header().Add("Vary", "Accept-Encoding")
}

// selectEncoding returns the best variant of fileName that the client accepts, and sets Content-Encoding.
func selectEncoding(c *gin.Context, files fs.FS, fileName string) string {
	for _, encoding := range precompressedEncodings {
		if strings.Contains(c.GetHeader("Accept-Encoding"), encoding.name) && isFile(files, fileName+encoding.extension) {
			c.Header("Content-Encoding", encoding.name)
			return fileName + encoding.extension
		}
	}
	return fileName
}

func isFile(files fs.FS, fileName string) bool {
	info, err := fs.Stat(files, fileName)
	return err == nil && !info.IsDir()
}

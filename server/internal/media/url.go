package media

import (
	"path"
	"regexp"
	"strings"

	"tilelight/server/internal/apperror"
)

var (
	schemePattern = regexp.MustCompile(`(?i)^([a-z][a-z0-9+.-]*)://`)
	// net/url rejects characters that camera passwords hold, and its errors quote the whole URL.
	// The groups are the user info, the path and the query.
	urlPattern        = regexp.MustCompile(`(?i)^https?://(?:([^/?#\s]*)@)?(?:\[[0-9a-f:.]+\]|[^\s:/?#@\\\[\]]+)(?::\d{1,5})?(/[^?#\r\n]*)?(?:\?([^#\r\n]*))?(?:#.*)?$`)
	queryValuePattern = regexp.MustCompile(`=[^&]`)
)

// sourceURL is a validated http or https URL.
type sourceURL struct {
	text      string
	extension string
	// mayHoldSecret is true for a URL with user info or a query parameter that has a value.
	mayHoldSecret bool
}

// parseSourceURL trims input and defaults its scheme to http. It changes no other byte, which keeps
// signed URLs valid.
func parseSourceURL(input string) (sourceURL, error) {
	text := strings.TrimSpace(input)
	if scheme := schemePattern.FindStringSubmatch(text); scheme == nil {
		text = "http://" + text
	} else if !strings.EqualFold(scheme[1], "http") && !strings.EqualFold(scheme[1], "https") {
		return sourceURL{}, newUnsupportedFormatError("url")
	}
	groups := urlPattern.FindStringSubmatch(text)
	if groups == nil {
		return sourceURL{}, apperror.InvalidField("url", "must be an http or https URL with a host")
	}
	userInfo, urlPath, query := groups[1], groups[2], groups[3]
	return sourceURL{
		text:          text,
		extension:     strings.ToLower(path.Ext(urlPath)),
		mayHoldSecret: userInfo != "" || queryValuePattern.MatchString(query),
	}, nil
}

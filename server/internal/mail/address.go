package mail

import (
	"net/mail"
	"strings"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

// NormalizeAddress returns the lower-case address in input, which may also have the form
// "Name <address>". field names the request field for the invalidEmail error.
func NormalizeAddress(field, input string) (string, error) {
	parsed, err := mail.ParseAddress(strings.TrimSpace(input))
	if err != nil || !isPlainAddress(parsed.Address) {
		return "", apperror.New(api.ErrorCodeInvalidEmail, "%s is not an email address", field).WithField(field)
	}
	return strings.ToLower(parsed.Address), nil
}

// isPlainAddress excludes forms that RFC 5322 allows and no mail provider issues: a local part that
// needs quoting, a domain literal, and a domain without a dot.
func isPlainAddress(address string) bool {
	domain := getDomain(address)
	isUnquoted := (&mail.Address{Address: address}).String() == "<"+address+">"
	return isUnquoted && strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

func getDomain(address string) string {
	_, domain, _ := strings.Cut(address, "@")
	return domain
}

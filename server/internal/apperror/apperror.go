// Package apperror defines the errors that the API reports to its caller.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"tilelight/server/api"
)

// Error is a failure whose details are safe to send to the caller. Any other error becomes a 500.
type Error api.Error

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NotFound reports a resource that does not exist or that the caller cannot see.
func NotFound(resourceName string) *Error {
	return New(api.ErrorCodeNotFound, "%s not found", resourceName)
}

// InvalidField reports an invalid request field.
func InvalidField(field, format string, args ...any) *Error {
	return New(api.ErrorCodeInvalidRequest, "%s: %s", field, fmt.Sprintf(format, args...)).WithField(field)
}

// IDConflict reports that a create request's client-generated id belongs to another resource.
func IDConflict(id api.ID) *Error {
	return New(api.ErrorCodeIDConflict, "id %s is already in use", id).WithField("id")
}

// LimitExceeded reports that a request would exceed limit. unitName is, for example, "tiles per panel".
func LimitExceeded(code api.ErrorCode, limit int, unitName string) *Error {
	err := New(code, "the limit is %d %s", limit, unitName)
	err.Limit = &limit
	return err
}

// WithField sets the path of the request field that caused e.
func (e *Error) WithField(field string) *Error {
	e.Field = &field
	return e
}

// WithRetryAt sets the time from which the request can succeed.
func (e *Error) WithRetryAt(retryAt time.Time) *Error {
	e.RetryAt = &retryAt
	return e
}

// WithRemainingAttempts sets the number of attempts left before a lockout.
func (e *Error) WithRemainingAttempts(count int) *Error {
	e.RemainingAttemptCount = &count
	return e
}

// GetCode returns the code of the Error in err's chain, or ErrorCodeInternal if there is none.
func GetCode(err error) api.ErrorCode {
	if appErr, ok := errors.AsType[*Error](err); ok {
		return appErr.Code
	}
	return api.ErrorCodeInternal
}

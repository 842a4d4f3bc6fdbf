package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"math/big"
	"regexp"
	"time"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/mail"
	"tilelight/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
)

var (
	codeSeparators = regexp.MustCompile(`[\s\p{Z}\p{Pd}]`)

	// With maxCodeAttempts, these rules bound guessing to 100 of a million codes a day per address.
	addressRules = []ratelimit.Rule{
		{Name: "codes per address", Limit: 5, Window: codeLifetime},
		{Name: "daily codes per address", Limit: 20, Window: 24 * time.Hour},
	}
)

// codePurpose separates sign-in codes from verification codes, so that one cannot serve as the other.
type codePurpose struct {
	name        string
	heading     string
	instruction string
	footnote    string
}

var (
	signInPurpose = codePurpose{
		name:        "signIn",
		heading:     "Your sign-in code",
		instruction: "Enter this code in Tilelight to sign in. It works for 10 minutes.",
		footnote:    "If you didn't ask for it, you can ignore this email.",
	}
	verificationPurpose = codePurpose{
		name:        "verification",
		heading:     "Confirm it's you",
		instruction: "Enter this code in Tilelight to reset a PIN or confirm a change. It works for 10 minutes.",
		footnote:    "If you didn't ask for it, someone is using a device that is signed in to your account. Don't share the code.",
	}
)

// sendCode emails a new code, which replaces any earlier one for the same email and purpose.
func (s *Service) sendCode(ctx context.Context, purpose codePurpose, email string) (api.CodeDelivery, error) {
	for _, rule := range addressRules {
		if err := s.Limiter.CountHit(ctx, rule, purpose.name+":"+email); err != nil {
			return api.CodeDelivery{}, err
		}
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return api.CodeDelivery{}, fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	expiresAt := s.Clock.Now().Add(codeLifetime)
	err = s.DB.UpsertEmailCode(ctx, database.UpsertEmailCodeParams{
		Email: email, Purpose: purpose.name, CodeHMAC: s.computeCodeHMAC(email, code), ExpiresAt: expiresAt,
	})
	if err != nil {
		return api.CodeDelivery{}, fmt.Errorf("store %s code: %w", purpose.name, err)
	}

	err = s.Mailer.Send(ctx, mail.Message{
		To:         email,
		Subject:    code + " is your Tilelight code",
		Heading:    purpose.heading,
		Paragraphs: []string{purpose.instruction},
		Code:       code,
		Footnote:   purpose.footnote,
	})
	if err != nil {
		slog.Error("send code", "purpose", purpose.name, "error", err)
		return api.CodeDelivery{}, apperror.New(api.ErrorCodeMailUnavailable, "the SMTP server did not accept the message")
	}
	return api.CodeDelivery{ExpiresAt: expiresAt}, nil
}

// redeemCode consumes the code. It counts the attempt before comparing, so parallel requests cannot
// exceed maxCodeAttempts.
func (s *Service) redeemCode(ctx context.Context, purpose codePurpose, email, code string) error {
	attemptCount, err := s.DB.CountEmailCodeAttempt(ctx, database.CountEmailCodeAttemptParams{
		Email: email, Purpose: purpose.name, Now: s.Clock.Now(), MaxAttemptCount: maxCodeAttempts,
	})
	if database.IsNoRows(err) {
		return apperror.New(api.ErrorCodeCodeExpired, "code is expired, used or out of attempts").WithField("code")
	}
	if err != nil {
		return fmt.Errorf("count %s code attempt: %w", purpose.name, err)
	}

	matchCount, err := s.DB.ConsumeEmailCode(ctx, database.ConsumeEmailCodeParams{
		Email: email, Purpose: purpose.name, CodeHMAC: s.computeCodeHMAC(email, codeSeparators.ReplaceAllString(code, "")),
	})
	if err != nil {
		return fmt.Errorf("consume %s code: %w", purpose.name, err)
	}
	if matchCount == 0 {
		return apperror.New(api.ErrorCodeWrongCode, "code does not match").
			WithField("code").WithRemainingAttempts(maxCodeAttempts - attemptCount)
	}
	return nil
}

func (s *Service) computeCodeHMAC(email, code string) []byte {
	return s.Keyring.ComputeHMAC("email code", email+":"+code)
}

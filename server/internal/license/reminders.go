package license

import (
	"context"
	"errors"
	"fmt"
	"math"

	"tilelight/server/internal/database"
	"tilelight/server/internal/mail"
)

const (
	firstReminderLeadTime = 7 * day
	finalReminderLeadTime = day
)

func (s *Service) sendReminders(ctx context.Context) error {
	now := s.Clock.Now()
	reminders, err := s.DB.ListDueReminders(ctx, database.ListDueRemindersParams{
		Now: now, MaxEndsAt: now.Add(firstReminderLeadTime), MaxFinalEndsAt: now.Add(finalReminderLeadTime),
	})
	if err != nil {
		return fmt.Errorf("list due reminders: %w", err)
	}
	var errs []error
	for _, reminder := range reminders {
		if err := s.sendReminder(ctx, reminder); err != nil {
			errs = append(errs, fmt.Errorf("send reminder for location %s: %w", reminder.LocationID, err))
		}
	}
	return errors.Join(errs...)
}

// sendReminder sends inside the transaction that records the reminder. Another instance blocks on the
// insert and then skips it, and a failed send rolls back and is retried by the next run.
func (s *Service) sendReminder(ctx context.Context, reminder database.ListDueRemindersRow) error {
	return s.DB.RunInTx(ctx, func(queries *database.Queries) error {
		insertedRowCount, err := queries.InsertLicenseReminder(ctx, database.InsertLicenseReminderParams{
			PurchaseRef: reminder.PurchaseRef, EndsAt: reminder.EndsAt, IsFinal: reminder.IsFinal,
		})
		if err != nil || insertedRowCount == 0 {
			return err
		}
		return s.Mailer.Send(ctx, s.composeReminder(reminder))
	})
}

// composeReminder gives a duration rather than a date, because the owner's time zone is unknown.
func (s *Service) composeReminder(reminder database.ListDueRemindersRow) mail.Message {
	periodName, actionLabel := "license", "Renew license"
	offer := "Licenses don't renew by themselves. Renew now and the new year starts when this one ends, so you lose no days."
	if reminder.IsTrial {
		periodName, actionLabel = "free trial", "Buy license"
		offer = "A license keeps them live for a year, for you and everyone you share them with."
	}
	remainingTime := "within 24 hours"
	if !reminder.IsFinal {
		remainingTime = fmt.Sprintf("in %.0f days", math.Ceil(s.Clock.Until(reminder.EndsAt).Hours()/day.Hours()))
	}
	return mail.Message{
		To:      reminder.Email,
		Subject: fmt.Sprintf("Your Tilelight %s for %s ends %s", periodName, reminder.LocationName, remainingTime),
		Heading: fmt.Sprintf("Your %s ends %s", periodName, remainingTime),
		Paragraphs: []string{
			fmt.Sprintf("After that, the panels for %s stop updating and can't control your devices. Nothing is deleted.", reminder.LocationName),
			offer,
		},
		ActionLabel: actionLabel,
		ActionURL:   fmt.Sprintf("%s/locations/%s/checkout", s.AppURL, reminder.LocationID),
	}
}

package apitest

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tilelight/server/internal/license"
	"tilelight/server/internal/testserver"
)

func (f *licenseFixture) listReminderSubjects() []string {
	var subjects []string
	for _, message := range f.Mailbox.ListMessages(ownerEmail) {
		if message.ActionURL == testserver.AppURL+f.location.Path()+"/checkout" {
			subjects = append(subjects, message.Subject)
		}
	}
	return subjects
}

// collectReminders runs the timer daily for dayCount days, and returns the new subjects by day number.
func (f *licenseFixture) collectReminders(dayCount int) map[int][]string {
	subjectsByDay := map[int][]string{}
	for dayNumber := 1; dayNumber <= dayCount; dayNumber++ {
		previousCount := len(f.listReminderSubjects())
		f.advanceDays(1)
		f.RunTimer(license.ReminderTimer)
		if subjects := f.listReminderSubjects()[previousCount:]; len(subjects) > 0 {
			subjectsByDay[dayNumber] = subjects
		}
	}
	return subjectsByDay
}

func TestTrialRemindersAreSent7DaysAnd1DayBeforeTheEnd(t *testing.T) {
	t.Parallel()

	assert.Equal(t, map[int][]string{
		7:  {"Your Tilelight free trial for Home ends in 7 days"},
		13: {"Your Tilelight free trial for Home ends within 24 hours"},
	}, newLicenseFixture(t).collectReminders(20))
}

func TestLicensedLocationIsRemindedOnlyOfItsLicenseEnd(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.buyLicense()

	assert.Equal(t, map[int][]string{
		358: {"Your Tilelight license for Home ends in 7 days"},
		364: {"Your Tilelight license for Home ends within 24 hours"},
	}, fixture.collectReminders(370))
}

func TestConcurrentInstancesSendAReminderOnce(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	instances := []*testserver.Server{fixture.Server, fixture.AddInstance()}
	fixture.advanceDays(7)

	var group errgroup.Group
	for index := range 8 {
		group.Go(func() error { return instances[index%2].App.Jobs.RunTimer(t.Context(), license.ReminderTimer) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, fixture.listReminderSubjects(), 1)
}

func TestReminderIsSentAfterAMailOutage(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.advanceDays(7)
	fixture.Mailbox.SetError(errors.New("connection refused"))
	require.Error(t, fixture.App.Jobs.RunTimer(t.Context(), license.ReminderTimer))

	fixture.Mailbox.SetError(nil)
	fixture.AdvanceAndRunTimer(48*time.Hour, license.ReminderTimer)

	assert.Equal(t, []string{"Your Tilelight free trial for Home ends in 5 days"}, fixture.listReminderSubjects())
}

func TestRemovedLocationGetsNoReminder(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.location.Owner.Delete(fixture.location.Path()).RequireSuccess()

	assert.Empty(t, fixture.collectReminders(20))
}

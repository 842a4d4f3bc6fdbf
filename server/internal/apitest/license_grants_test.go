package apitest

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/license"
)

func (f *licenseFixture) grantLicense(t *testing.T, request license.GrantRequest) error {
	_, err := f.App.Services.Licenses.GrantLicense(t.Context(), request)
	return err
}

func TestOperatorGrantExtendsThePaidTime(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	fixture.buyLicense()

	require.NoError(t, fixture.grantLicense(t, license.GrantRequest{OwnerEmail: " Owner@Example.test", Location: "home ", DayCount: 30}))

	assert.Equal(t, 395, fixture.getPaidDayCount())
}

func TestOperatorGrantWithAReferenceIsIdempotent(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)

	for range 2 {
		require.NoError(t, fixture.grantLicense(t, license.GrantRequest{OwnerEmail: ownerEmail, DayCount: 30, Reference: "INV-1"}))
	}

	assert.Equal(t, 30, fixture.getPaidDayCount())
}

func TestInvalidOperatorGrantNamesTheProblemAndAddsNothing(t *testing.T) {
	t.Parallel()
	fixture := newLicenseFixture(t)
	firstID, secondID := fixture.location.ID.String(), fixture.LinkLocation(fixture.location.Owner).ID.String()
	require.NoError(t, fixture.grantLicense(t, license.GrantRequest{OwnerEmail: ownerEmail, Location: secondID, DayCount: 1, Reference: "INV-1"}))

	for expectedMessage, request := range map[string]license.GrantRequest{
		"days must be between":   {OwnerEmail: ownerEmail, Location: firstID, DayCount: -1},
		"has no linked location": {OwnerEmail: "other@example.test", DayCount: 1},
		"exactly one location":   {OwnerEmail: ownerEmail, Location: "Cabin", DayCount: 1},
		secondID:                 {OwnerEmail: ownerEmail, Location: "Home", DayCount: 1},
		"already used":           {OwnerEmail: ownerEmail, Location: firstID, DayCount: 1, Reference: "INV-1"},
	} {
		require.ErrorContains(t, fixture.grantLicense(t, request), expectedMessage)
	}

	assert.Zero(t, fixture.getPaidDayCount())
}

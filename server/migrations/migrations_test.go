package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tilelight/server/internal/testserver"
	"tilelight/server/migrations"
)

func TestMigrationsRunDownAndUpAgain(t *testing.T) {
	migrator, err := migrations.NewMigrator(testserver.CreateDatabase(t))
	require.NoError(t, err)
	defer migrator.Close()

	require.NoError(t, migrator.Down())
	require.NoError(t, migrator.Up())
}

func TestApplyAcceptsACurrentDatabase(t *testing.T) {
	require.NoError(t, migrations.Apply(testserver.CreateDatabase(t)))
}

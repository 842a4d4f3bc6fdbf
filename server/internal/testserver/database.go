package testserver

import (
	"context"
	"database/sql"
	"net/url"
	"strconv"
	"sync"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"

	"tilelight/server/dev/localdb"
	"tilelight/server/migrations"
)

var loadServerConfig = sync.OnceValues(func() (pgtestdb.Config, error) {
	ctx := context.Background()
	conn, err := localdb.Connect(ctx)
	if err != nil {
		return pgtestdb.Config{}, err
	}
	defer conn.Close(ctx)
	server := conn.Config()
	password := url.QueryEscape(server.Password)
	return pgtestdb.Config{
		DriverName: "pgx/v5",
		User:       server.User,
		Password:   password,
		Port:       strconv.Itoa(int(server.Port)),
		Database:   server.Database,
		// The host is an option because it can be a socket directory.
		Options: url.Values{"host": {server.Host}}.Encode(),
		// By default, pgtestdb would create a login role with a well-known password.
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: password},
		ForceTerminateConnections: true,
	}, nil
})

// CreateDatabase returns the URL of a new, migrated database, which is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverConfig, err := loadServerConfig()
	if err != nil {
		t.Fatal(err)
	}
	return pgtestdb.Custom(t, serverConfig, templateMigrator{}).URL()
}

// templateMigrator builds the template database that pgtestdb clones for each test.
type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return migrations.Apply(template.URL())
}

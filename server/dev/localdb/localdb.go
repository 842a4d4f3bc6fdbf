// Package localdb finds the PostgreSQL server on which the dev entry and the tests create their databases.
package localdb

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
)

// defaultURL selects the local server's socket and the role named like the operating system user.
const defaultURL = "postgres:///postgres"

// Connect connects to DATABASE_URL, or to the local server when that is unset.
func Connect(ctx context.Context) (*pgx.Conn, error) {
	conn, err := pgx.Connect(ctx, cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return nil, fmt.Errorf("cannot reach PostgreSQL: start it, or set DATABASE_URL to a role that can create databases (%s)", cause)
	}
	return conn, nil
}

// BuildURL returns the URL of the database databaseName on the server that server describes.
func BuildURL(server *pgx.ConnConfig, databaseName string) string {
	// The host is a query parameter because it can be a socket directory.
	query := url.Values{"host": {server.Host}, "port": {strconv.Itoa(int(server.Port))}, "user": {server.User}}
	if server.Password != "" {
		query.Set("password", server.Password)
	}
	return "postgres:///" + url.PathEscape(databaseName) + "?" + query.Encode()
}

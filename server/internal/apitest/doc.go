// Package apitest tests the server through its HTTP API, on real PostgreSQL.
package apitest

package testserver

import (
	"context"
	"net"
	"sync"
)

// dialer opens connections that a test can break.
type dialer struct {
	mutex       sync.Mutex
	connections []net.Conn
	isDisabled  bool
}

func (d *dialer) dial(ctx context.Context, network, address string) (net.Conn, error) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if d.isDisabled {
		return nil, net.ErrClosed
	}
	connection, err := new(net.Dialer).DialContext(ctx, network, address)
	if err == nil {
		d.connections = append(d.connections, connection)
	}
	return connection, err
}

// setEnabled closes every open connection, and allows or refuses new ones.
func (d *dialer) setEnabled(isEnabled bool) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	for _, connection := range d.connections {
		connection.Close()
	}
	d.connections, d.isDisabled = nil, !isEnabled
}

package testutil

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// ProxyMode selects how a DatabaseProxy treats connections.
type ProxyMode string

// The modes simulate a healthy, a stopped and an unresponsive PostgreSQL.
const (
	ProxyForward ProxyMode = "forward"
	ProxyClose   ProxyMode = "close"
	ProxyStall   ProxyMode = "stall"
)

// DatabaseProxy is a TCP proxy that simulates an outage without stopping PostgreSQL.
type DatabaseProxy struct {
	// URL reaches the database through the proxy.
	URL string

	mutex       sync.Mutex
	mode        ProxyMode
	connections []net.Conn
}

// StartDatabaseProxy starts a forwarding proxy that stops after the test.
func StartDatabaseProxy(t *testing.T, databaseURL string) *DatabaseProxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxyURL := parseURL(t, databaseURL)
	proxyURL.Host = listener.Addr().String()
	proxy := &DatabaseProxy{URL: proxyURL.String(), mode: ProxyForward}
	t.Cleanup(func() {
		listener.Close()
		proxy.SetMode(ProxyClose)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, network, address)
		}
	}()
	return proxy
}

// SetMode changes the mode. ProxyStall keeps open connections and drops their data; the other modes
// close them, as a restart of PostgreSQL does.
func (p *DatabaseProxy) SetMode(mode ProxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	if mode == ProxyStall {
		return
	}
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

func (p *DatabaseProxy) getMode() ProxyMode {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.mode
}

func (p *DatabaseProxy) forwardConnection(client net.Conn, network, address string) {
	defer client.Close()
	p.mutex.Lock()
	p.connections = append(p.connections, client)
	p.mutex.Unlock()
	if p.getMode() == ProxyClose {
		return
	}
	upstream, err := net.Dial(network, address)
	if err != nil {
		return
	}
	defer upstream.Close()
	go io.Copy(client, upstream)
	io.Copy(stallingWriter{upstream, p}, client)
}

type stallingWriter struct {
	destination io.Writer
	proxy       *DatabaseProxy
}

func (w stallingWriter) Write(chunk []byte) (int, error) {
	if w.proxy.getMode() == ProxyStall {
		return len(chunk), nil
	}
	return w.destination.Write(chunk)
}

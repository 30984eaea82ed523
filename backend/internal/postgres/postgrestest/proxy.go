package postgrestest

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to PostgreSQL, and simulates an outage without stopping the server.
type Proxy struct {
	// URL is the database's address through the proxy.
	URL string

	mutex sync.Mutex
	// uptime is canceled during an outage, which closes every connection.
	uptime       context.Context
	cancelUptime context.CancelFunc
}

// NewProxy starts a proxy for databaseURL, and stops it when t ends.
func NewProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	address, err := url.Parse(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address.Host = listener.Addr().String()

	proxy := &Proxy{URL: address.String()}
	proxy.EndOutage()
	t.Cleanup(func() {
		listener.Close()
		proxy.StartOutage()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, config)
		}
	}()
	return proxy
}

// StartOutage closes the open connections, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelUptime()
}

// EndOutage resumes forwarding.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.cancelUptime = context.WithCancel(context.Background())
}

func (p *Proxy) forwardConnection(client net.Conn, config *pgconn.Config) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.uptime)
	p.mutex.Unlock()
	defer cancel()

	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	server, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer server.Close()
	copyStream := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyStream(server, client)
	go copyStream(client, server)
	<-ctx.Done()
}

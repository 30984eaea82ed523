package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"sync"

	"github.com/spf13/cobra"

	"guhar/backend/internal/httpapi"
	"guhar/backend/internal/postgres"
)

const defaultHTTPAddress = ":8080"

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the published release over HTTP",
		Args:  cobra.NoArgs,
		RunE:  withStore(runServer),
	}
}

func runServer(cmd *cobra.Command, _ []string, store *postgres.Store) error {
	ctx, cancel := context.WithCancel(cmd.Context())
	var poller sync.WaitGroup
	defer poller.Wait()
	defer cancel()

	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("HTTP_ADDR"), defaultHTTPAddress))
	if err != nil {
		return fmt.Errorf("%w; set HTTP_ADDR to a free address, such as :8081", err)
	}
	logger := slog.New(slog.NewTextHandler(cmd.ErrOrStderr(), nil))
	cache := httpapi.NewCache(store, logger)
	cache.Refresh(ctx)
	poller.Go(func() { cache.Poll(ctx) })

	logger.Info("listening", "address", listener.Addr().String())
	return httpapi.Serve(ctx, listener, httpapi.NewHandler(cache, logger), logger)
}

// Command guhar is the dataset server and the publisher's tool.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"guhar/backend/internal/postgres"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "guhar:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:   "guhar",
		Short: "Publish and serve Guhar's directory of emergency numbers",
		Long: "Publish and serve Guhar's directory of emergency numbers.\n\nEnvironment:\n" +
			"  DATABASE_URL  default " + postgres.DefaultURL + "\n" +
			"  HTTP_ADDR     default " + defaultHTTPAddress,
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.SetOut(os.Stdout)
	root.AddCommand(
		newValidateCommand(), newReleaseCommand(), newSnapshotCommand(),
		newMigrateCommand(), newPublishCommand(), newExportCommand(), newServeCommand(),
	)
	return root
}

func requireDirectoryArgument(cmd *cobra.Command, args []string) error {
	if len(args) != 1 {
		return fmt.Errorf("expected one directory, got %d arguments; usage: %s", len(args), cmd.UseLine())
	}
	return nil
}

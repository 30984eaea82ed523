package main

import (
	"path/filepath"
	"time"

	"github.com/spf13/cobra"

	"guhar/backend/internal/csvfile"
	"guhar/backend/internal/httpapi"
)

const snapshotFileName = "dataset.json"

func newValidateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "validate DIR",
		Short: "Check the CSV files in DIR",
		Args:  requireDirectoryArgument,
		RunE: func(cmd *cobra.Command, args []string) error {
			rows, err := csvfile.ReadRows(args[0])
			if err != nil {
				return err
			}
			for _, table := range rows.Tables() {
				cmd.Printf("%s: %d rows\n", table.Name, len(table.Rows()))
			}
			cmd.Printf("Valid. Checksum %s\n", rows.Checksum())
			return nil
		},
	}
}

func newReleaseCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "release DIR",
		Short: "Advance DIR/release.json if the rows have changed",
		Args:  requireDirectoryArgument,
		RunE: func(cmd *cobra.Command, args []string) error {
			release, advanced, err := csvfile.AdvanceRelease(args[0], time.Now())
			if err != nil {
				return err
			}
			if advanced {
				cmd.Printf("Released version %d at %s.\n", release.Version, release.PublishedAt.Format(time.RFC3339))
			} else {
				cmd.Printf("The rows are unchanged since version %d.\n", release.Version)
			}
			return nil
		},
	}
}

func newSnapshotCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "snapshot DIR",
		Short: "Write DIR/" + snapshotFileName + ", which the app bundles",
		Args:  requireDirectoryArgument,
		RunE: func(cmd *cobra.Command, args []string) error {
			snapshot, err := csvfile.ReadSnapshot(args[0])
			if err != nil {
				return err
			}
			content, err := httpapi.EncodeSnapshot(snapshot)
			if err != nil {
				return err
			}
			if err := csvfile.ReplaceFiles(args[0], map[string][]byte{snapshotFileName: content}); err != nil {
				return err
			}
			cmd.Printf("Wrote version %d to %s.\n", snapshot.Release.Version, filepath.Join(args[0], snapshotFileName))
			return nil
		},
	}
}

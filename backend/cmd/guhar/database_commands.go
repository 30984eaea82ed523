package main

import (
	"cmp"
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"guhar/backend/internal/csvfile"
	"guhar/backend/internal/dataset"
	"guhar/backend/internal/postgres"
)

// withStore adapts a command that needs the database named by DATABASE_URL.
func withStore(run func(cmd *cobra.Command, args []string, store *postgres.Store) error) func(*cobra.Command, []string) error {
	return func(cmd *cobra.Command, args []string) error {
		store, err := postgres.Open(cmd.Context(), cmp.Or(os.Getenv("DATABASE_URL"), postgres.DefaultURL))
		if err != nil {
			return err
		}
		defer store.Close()
		return appendFix(run(cmd, args, store))
	}
}

// appendFix adds to a refusal the command or flag that resolves it.
func appendFix(err error) error {
	switch {
	case errors.Is(err, dataset.ErrMassRemoval):
		return fmt.Errorf("%w; check that contacts.csv is complete, then pass --allow-mass-removal", err)
	case errors.Is(err, dataset.ErrReleaseOrder):
		return fmt.Errorf("%w; update the directory to the published release (`git pull` or `guhar export`), "+
			"apply your edits and run `guhar release`; for a development database, drop it or set another in DATABASE_URL", err)
	case errors.Is(err, dataset.ErrNotPublished):
		return fmt.Errorf("%w; run `guhar publish DIR`", err)
	case errors.Is(err, csvfile.ErrWouldOverwrite):
		return fmt.Errorf("%w; choose another directory, or pass --overwrite", err)
	}
	return err
}

func newMigrateCommand() *cobra.Command {
	var createDatabase bool
	command := &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending schema migrations",
		Args:  cobra.NoArgs,
		RunE: withStore(func(cmd *cobra.Command, _ []string, store *postgres.Store) error {
			if createDatabase {
				if err := store.CreateDatabase(cmd.Context()); err != nil {
					return err
				}
			}
			if err := store.Migrate(); err != nil {
				return err
			}
			cmd.Println("The schema is up to date.")
			return nil
		}),
	}
	command.Flags().BoolVar(&createDatabase, "create-database", false, "create the database named in DATABASE_URL if it is missing")
	return command
}

func newPublishCommand() *cobra.Command {
	var options postgres.PublishOptions
	command := &cobra.Command{
		Use:   "publish DIR",
		Short: "Publish the release in DIR to PostgreSQL",
		Args:  requireDirectoryArgument,
		RunE: withStore(func(cmd *cobra.Command, args []string, store *postgres.Store) error {
			snapshot, err := csvfile.ReadSnapshot(args[0])
			if err != nil {
				return err
			}
			plan, err := store.Publish(cmd.Context(), snapshot, options)
			if err == nil || errors.Is(err, dataset.ErrMassRemoval) {
				cmd.Print(plan)
			}
			switch {
			case err != nil:
				return err
			case plan.AlreadyPublished:
				cmd.Printf("Version %d is already published; nothing changed.\n", plan.Release.Version)
			case options.DryRun:
				cmd.Printf("Dry run: version %d was not published.\n", plan.Release.Version)
			default:
				cmd.Printf("Published version %d.\n", plan.Release.Version)
			}
			return nil
		}),
	}
	command.Flags().BoolVar(&options.DryRun, "dry-run", false, "print the changes and write nothing")
	command.Flags().BoolVar(&options.AllowMassRemoval, "allow-mass-removal", false,
		fmt.Sprintf("permit removing more than %d%% of the contacts", dataset.MaxRemovedPercent))
	return command
}

func newExportCommand() *cobra.Command {
	var overwrite bool
	command := &cobra.Command{
		Use:   "export DIR",
		Short: "Write the published release to DIR as CSV files and release.json",
		Args:  requireDirectoryArgument,
		RunE: withStore(func(cmd *cobra.Command, args []string, store *postgres.Store) error {
			history, err := store.LoadHistory(cmd.Context())
			if err != nil {
				return err
			}
			if err := csvfile.WriteSnapshot(args[0], history.Snapshot(), overwrite); err != nil {
				return err
			}
			cmd.Printf("Exported version %d to %s.\n", history.Latest().Version, args[0])
			return nil
		}),
	}
	command.Flags().BoolVar(&overwrite, "overwrite", false, "replace files in DIR that differ from the published release")
	return command
}

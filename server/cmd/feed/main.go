// Command feed serves Letterlark's daily lessons and voice files, and loads them into PostgreSQL.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"letterlark/server/internal/config"
)

const usage = `Usage:
  feed serve
  feed migrate [--create-database]
  feed import-lessons [--prune] DIR
  feed import-voices [--prune] DIR

Environment: DATABASE_URL (required), HOST, PORT, VOICE_DIRECTORY`

// command is a subcommand whose arguments have been parsed.
type command func(ctx context.Context, settings config.Config, logger *slog.Logger) error

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)

	err := run(ctx, os.Args[1:], slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	if errors.Is(err, flag.ErrHelp) {
		fmt.Println(usage)
	} else if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, logger *slog.Logger) error {
	runCommand, err := parseCommand(arguments)
	if err != nil {
		return fmt.Errorf("%w\n\n%s", err, usage)
	}
	settings, err := config.Load()
	if err != nil {
		return err
	}
	return runCommand(ctx, settings, logger)
}

func parseCommand(arguments []string) (command, error) {
	if len(arguments) == 0 {
		return nil, errors.New("subcommand is missing")
	}
	name := arguments[0]
	flags := flag.NewFlagSet(name, flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	parseFlags := func(expectedCount int) error {
		if err := flags.Parse(arguments[1:]); err != nil {
			return err
		}
		if flags.NArg() != expectedCount {
			return fmt.Errorf("%s expects %d positional argument(s), received %q", name, expectedCount, flags.Args())
		}
		return nil
	}

	switch name {
	case "serve":
		return serveFeed, parseFlags(0)
	case "migrate":
		createDatabase := flags.Bool("create-database", false, "")
		err := parseFlags(0)
		return newMigrateCommand(*createDatabase), err
	case "import-lessons":
		prune := flags.Bool("prune", false, "")
		err := parseFlags(1)
		return newImportLessonsCommand(flags.Arg(0), *prune), err
	case "import-voices":
		prune := flags.Bool("prune", false, "")
		err := parseFlags(1)
		return newImportVoicesCommand(flags.Arg(0), *prune), err
	case "help", "-h", "--help":
		return nil, flag.ErrHelp
	}
	return nil, fmt.Errorf("unknown subcommand %q", name)
}

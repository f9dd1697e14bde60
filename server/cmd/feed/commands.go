package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"letterlark/server/internal/config"
	"letterlark/server/internal/httpserver"
	"letterlark/server/internal/lesson"
	"letterlark/server/internal/publisher"
	"letterlark/server/internal/storage"
	"letterlark/server/internal/voice"
)

const (
	importTimeout = time.Minute
	queryTimeout  = 2 * time.Second
	writeTimeout  = 2 * time.Minute
)

func serveFeed(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	store, err := storage.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()

	// Publishing precedes listening, so that the first response includes the current date.
	stopPublisher, err := publisher.Publisher{Store: store, Logger: logger, Now: time.Now}.Start(ctx)
	if err != nil {
		return err
	}
	defer stopPublisher()

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return err
	}
	return httpserver.Serve(ctx, listener, httpserver.Options{
		Store:          store,
		VoiceDirectory: settings.VoiceDirectory,
		Logger:         logger,
		Now:            time.Now,
		QueryTimeout:   queryTimeout,
		WriteTimeout:   writeTimeout,
	})
}

func newMigrateCommand(createDatabase bool) command {
	return func(ctx context.Context, settings config.Config, logger *slog.Logger) error {
		if createDatabase {
			if err := storage.CreateDatabase(ctx, settings.DatabaseURL); err != nil {
				return err
			}
		}
		if err := storage.Migrate(settings.DatabaseURL); err != nil {
			return err
		}
		logger.Info("database migrated")
		return nil
	}
}

func newImportLessonsCommand(directory string, prune bool) command {
	return func(ctx context.Context, settings config.Config, logger *slog.Logger) error {
		lessons, err := lesson.ReadLibrary(directory)
		if err != nil {
			return fmt.Errorf("no lesson was imported:\n%w", err)
		}
		err = runImportQuery(ctx, settings, func(ctx context.Context, store *storage.Store) error {
			return store.SaveLibrary(ctx, lessons, prune)
		})
		if err != nil {
			return err
		}
		logger.Info("lessons imported", "count", len(lessons))
		return nil
	}
}

func newImportVoicesCommand(directory string, prune bool) command {
	return func(ctx context.Context, settings config.Config, logger *slog.Logger) error {
		voices, err := voice.Import(directory, settings.VoiceDirectory)
		if err != nil {
			return fmt.Errorf("no voice was imported:\n%w", err)
		}
		if prune && len(voices) == 0 {
			return fmt.Errorf("--prune would delete every voice: %s contains no .zip file", directory)
		}
		err = runImportQuery(ctx, settings, func(ctx context.Context, store *storage.Store) error {
			return store.SaveVoices(ctx, voices, prune)
		})
		if err != nil {
			return err
		}
		logger.Info("voices imported", "count", len(voices))
		return nil
	}
}

func runImportQuery(ctx context.Context, settings config.Config, query func(context.Context, *storage.Store) error) error {
	ctx, cancel := context.WithTimeout(ctx, importTimeout)
	defer cancel()
	store, err := storage.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	return query(ctx, store)
}

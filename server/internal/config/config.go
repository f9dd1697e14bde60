// Package config reads the server's settings from the environment.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net"
	"os"
	"strconv"
)

// Config holds the settings of every subcommand.
type Config struct {
	DatabaseURL    string
	ListenAddress  string
	VoiceDirectory string
}

// Load reads DATABASE_URL, HOST, PORT and VOICE_DIRECTORY.
func Load() (Config, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return Config{}, errors.New("DATABASE_URL is not set; expected a value such as postgres://localhost:5432/letterlark")
	}
	port := cmp.Or(os.Getenv("PORT"), "8080")
	if _, err := strconv.ParseUint(port, 10, 16); err != nil {
		return Config{}, fmt.Errorf("PORT must be 0-65535, received %q", port)
	}
	return Config{
		DatabaseURL:    databaseURL,
		ListenAddress:  net.JoinHostPort(os.Getenv("HOST"), port),
		VoiceDirectory: cmp.Or(os.Getenv("VOICE_DIRECTORY"), "var/published-voices"),
	}, nil
}

// Runs before each Jest test file.

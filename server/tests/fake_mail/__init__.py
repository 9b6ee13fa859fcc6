"""An SMTP server that keeps its mail in memory, for tests and development."""

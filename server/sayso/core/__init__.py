"""Settings, database, clock, errors, logging, task queue and rate limits."""

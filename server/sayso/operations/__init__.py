"""Health checks, metrics and operator commands."""

"""Market calendar, bars and quotes."""

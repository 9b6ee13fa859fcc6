"""The Trades log: its pages, one event's timeline and the CSV export."""

class HistoryError(Exception):
    """The recorded bars are unreadable, or too few for the requested work."""

"""A user's report about a log event, mailed to the operator."""

"""Users, auth sessions and the CurrentUser dependency."""

"""The public pages that the app stores require."""

"""The life cycle of an account: sign-in, profile, recovery and deletion."""

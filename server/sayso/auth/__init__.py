"""Sign-up, sign-in and account recovery."""

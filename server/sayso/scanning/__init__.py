"""The minute scan, fan-out and the quote job."""

"""Candidates, signals, sizing, expiry and outcomes."""

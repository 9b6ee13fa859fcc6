"""Connecting a brokerage, switching between paper and live, and disconnecting."""

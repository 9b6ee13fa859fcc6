"""Orders, positions, risk limits, approval and reconciliation."""

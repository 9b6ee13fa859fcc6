"""Plans, entitlements and store verification."""

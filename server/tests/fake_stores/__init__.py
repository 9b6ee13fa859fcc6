"""A fake App Store and a fake Google Play, for tests and development."""

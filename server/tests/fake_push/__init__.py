"""APNs and FCM, for tests and development."""

"""Sends pushes straight to APNs and FCM."""

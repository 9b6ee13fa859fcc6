"""Adapters for the App Store and Google Play."""

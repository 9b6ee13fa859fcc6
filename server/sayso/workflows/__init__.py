"""Writes that span domains."""

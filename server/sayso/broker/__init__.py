"""Brokerage connections and the Alpaca trading adapter."""

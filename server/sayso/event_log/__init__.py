"""The history of signals, decisions, orders, fills and exits."""

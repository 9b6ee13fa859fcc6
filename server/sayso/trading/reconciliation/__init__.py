"""Brings the records of an account in line with its brokerage, and its orders in line with them.

`reconcile` runs a pass: `reading` asks the brokerage, the `*_recording` modules store what
changed, `decisions` says what is needed, and `execution` does it. `failures` keeps one trade's
error from affecting the others.
"""

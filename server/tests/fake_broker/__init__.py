"""A stateful stand-in for Alpaca, for tests and development.

`broker.FakeBroker` holds the state and the on-demand controls. `transport` serves it in process
and `asgi` over HTTP; both go through `api.router`.
"""

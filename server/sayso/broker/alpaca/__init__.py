"""The brokerage Protocols, implemented on the Alpaca HTTP API."""

"""The server behind the dev panel. It also hosts every fake service."""

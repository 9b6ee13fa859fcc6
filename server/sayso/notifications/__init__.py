"""The outbox and its socket, push and mail delivery."""

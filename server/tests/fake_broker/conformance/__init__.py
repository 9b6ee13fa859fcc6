"""Checks the adapters' requests and the fake's responses against Alpaca's OpenAPI files.

    python -m tests.fake_broker.conformance DIRECTORY

DIRECTORY holds the Trading and Market Data OpenAPI files as YAML. They do not describe OAuth.
"""

"""The Fair Catch API server."""

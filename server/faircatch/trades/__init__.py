"""Saved trades and their evaluations."""

"""Adapters for Sleeper, Fleaflicker and Yahoo. Provider response shapes end here."""

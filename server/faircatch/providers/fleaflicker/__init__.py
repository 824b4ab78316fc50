"""The Fleaflicker adapter."""

"""The Yahoo adapter."""

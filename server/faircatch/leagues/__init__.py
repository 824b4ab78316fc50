"""Saved leagues: import, refresh, settings and rosters."""

"""The player list and the daily job that values it."""

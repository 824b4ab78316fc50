"""A local server that answers like Sleeper, Fleaflicker and Yahoo, from sample data."""

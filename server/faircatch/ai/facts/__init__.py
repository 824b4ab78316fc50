"""The figures that a report may state, computed from a league or a trade."""

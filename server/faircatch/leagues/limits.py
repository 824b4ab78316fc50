"""Bounds on what one user can store and request."""

MIN_MANUAL_TEAM_COUNT = 2
MAX_TEAM_COUNT = 64
MAX_ROSTER_SIZE = 100
MAX_LEAGUE_COUNT = 100
# Shared by every route that makes the server call a provider.
PROVIDER_RATE_LIMIT = "20 per minute; 200 per hour"

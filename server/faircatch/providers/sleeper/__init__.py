"""The Sleeper adapter."""

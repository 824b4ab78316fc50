"""Garbage collector settings for a long-running process."""

import gc

# The default, 700, runs the collector many times inside one trade search or catalog load.
YOUNG_GENERATION_THRESHOLD = 20_000


def configure_garbage_collection() -> None:
    """Call this once the application is built."""
    # Excludes the loaded modules from full collections, each of which pauses every request.
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)

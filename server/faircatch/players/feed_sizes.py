"""Detects feeds that answer successfully but have lost their content."""

from dataclasses import dataclass, field

from faircatch.providers.errors import ProviderUnavailableError


@dataclass(frozen=True)
class FeedSizes:
    """Entry counts by feed name, for the last successful refresh and for the running one."""

    previous: dict[str, int]
    is_first_refresh: bool
    current: dict[str, int] = field(default_factory=dict)

    def check_size(self, feed_name: str, size: int, *, may_shrink: bool = False) -> None:
        """Record `size`, or raise if it is 0 or under half of the previous size."""
        previous_size = self.previous.get(feed_name, 0)
        if size == 0 or (size * 2 < previous_size and not may_shrink):
            raise ProviderUnavailableError(
                f"The feed {feed_name} has {size} entries; the last refresh had {previous_size}."
            )
        self.current[feed_name] = size

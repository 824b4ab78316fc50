"""Conversion of Yahoo's JSON, a literal translation of its XML, to plain objects and lists."""

from typing import Any

# The array under one of these keys holds the fragments of one object, padded with `[]`.
FRAGMENTED_KEYS = frozenset(
    {"user", "game", "league", "settings", "standings", "team", "player", "selected_position"}
)


def normalize_json(value: Any, key: str = "") -> Any:
    """Merge fragments, turn numbered collections into lists, and remove wrapper objects."""
    if isinstance(value, list):
        if key in FRAGMENTED_KEYS:
            return normalize_json(_merge_fragments(value))
        return [_unwrap_item(item) for item in value]
    if not isinstance(value, dict):
        return value
    # In `roster_position`, `count` is data: it has other keys beside it.
    if "count" in value and all(name == "count" or name.isdigit() for name in value):
        # A games collection can end with a list of the games that Yahoo failed to load.
        items = (item for item in value.values() if isinstance(item, dict))
        return [_unwrap_item(item) for item in items if "exceptions" not in item]
    # Outside a collection, "0" is a wrapper without meaning, as in `roster["0"]["players"]`.
    fields = _merge_fragments([value, value.get("0")])
    return {name: normalize_json(item, name) for name, item in fields.items() if name != "0"}


def _merge_fragments(fragments: list[Any]) -> dict[str, Any]:
    merged: dict[str, Any] = {}
    for fragment in fragments:
        if isinstance(fragment, list):
            merged |= _merge_fragments(fragment)
        elif isinstance(fragment, dict):
            merged |= fragment
    return merged


def _unwrap_item(item: Any) -> Any:
    """Turn a list item such as `{"manager": {...}}` into the inner value."""
    if isinstance(item, dict) and len(item) == 1:
        [(key, value)] = item.items()
        return normalize_json(value, key)
    return normalize_json(item)

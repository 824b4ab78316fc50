"""Clean-up of text that users paste."""

import unicodedata


def remove_invisible_characters(text: str) -> str:
    """Remove the direction marks and zero-width spaces (category Cf) that copied text carries."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")

"""English ordinals, for pick names and reports."""

SUFFIX_BY_DIGIT = {1: "st", 2: "nd", 3: "rd"}


def format_ordinal(number: int) -> str:
    is_teen = number % 100 in (11, 12, 13)
    return f"{number}{'th' if is_teen else SUFFIX_BY_DIGIT.get(number % 10, 'th')}"

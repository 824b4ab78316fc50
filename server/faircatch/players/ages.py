"""Ages come from birth dates, because the feeds' own `age` fields go out of date."""

from datetime import date


def compute_age(birth_date: date | None, today: date) -> int | None:
    if birth_date is None or birth_date > today:
        return None
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday

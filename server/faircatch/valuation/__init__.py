"""Valuation rules as pure functions over dataclasses."""

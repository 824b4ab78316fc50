"""Pro reports and their usage quota."""

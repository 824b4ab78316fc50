"""The default report writer: prose composed from the facts, without a model."""

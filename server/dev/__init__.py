"""Development entry point, fakes and sample data. Production does not import this package."""

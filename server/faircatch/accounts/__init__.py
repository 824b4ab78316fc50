"""Users, e-mail sign-in and tokens."""

"""A user's Yahoo connection: sign-in, stored tokens and the purge."""

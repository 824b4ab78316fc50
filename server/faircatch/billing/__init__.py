"""Store subscriptions and the plan that they grant."""

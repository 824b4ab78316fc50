"""Trade ideas: their conditions, the search for the best ones, and their explanations."""

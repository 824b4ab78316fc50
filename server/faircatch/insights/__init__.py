"""Power rankings, lineup impact and trade ideas for a league."""

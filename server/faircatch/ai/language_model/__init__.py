"""The report writer for an operator's own chat-completions endpoint."""

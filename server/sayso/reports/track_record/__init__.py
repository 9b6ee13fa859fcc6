"""The user's realised results, kept apart from the hypothetical results of proposals."""

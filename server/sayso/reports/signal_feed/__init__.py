"""What the Signals screens read: proposals with their figures, or the reason for having none."""

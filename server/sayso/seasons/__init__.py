"""XP, daily tasks, seasons and the leaderboard."""

"""Offline work on recorded bars: download, training, evaluation and backtest."""

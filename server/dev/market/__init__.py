"""The prices behind the fake broker: synthetic, or replayed from Parquet files."""

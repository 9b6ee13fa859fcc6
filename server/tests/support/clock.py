from datetime import UTC, datetime, timedelta

# Tuesday, 10:30 in New York.
START_TIME = datetime(2027, 1, 12, 15, 30, tzinfo=UTC)


class ManualClock:
    def __init__(self, current_time=START_TIME):
        self.current_time = current_time

    def get_time(self):
        return self.current_time

    def set_time(self, current_time):
        self.current_time = current_time.astimezone(UTC)

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)

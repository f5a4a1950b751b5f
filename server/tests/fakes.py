from datetime import UTC, datetime, timedelta

DEFAULT_NOW = datetime(2027, 1, 13, 20, 0, tzinfo=UTC)
"""A Wednesday evening, when London time equals UTC."""


class FakeClock:
    def __init__(self):
        self.reset()

    def reset(self):
        self.now = DEFAULT_NOW

    def get_now(self):
        return self.now

    def set(self, iso_time):
        self.now = datetime.fromisoformat(iso_time).astimezone(UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.reset()

    def reset(self):
        self.messages = []
        self.is_down = False

    def send(self, message):
        if self.is_down:
            raise ConnectionRefusedError("the fake SMTP server is down")
        self.messages.append(message)

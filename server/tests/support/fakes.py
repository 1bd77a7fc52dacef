import json
from datetime import UTC, datetime, timedelta

from arrivage.core.jobs import JOBS

START_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailbox:
    def __init__(self):
        self.messages = []

    async def __call__(self, message):
        self.messages.append(message)


class InProcessJobQueue:
    """Holds the enqueued jobs until a test runs them, or runs each at once if `is_eager`."""

    def __init__(self, resources):
        self.resources = resources
        self.pending_jobs = []
        self.is_eager = False

    async def __call__(self, name, arguments):
        self.pending_jobs.append((name, json.loads(json.dumps(arguments))))
        if self.is_eager:
            await self.run_pending_jobs()

    async def run_job(self, name, **arguments):
        await JOBS[name].function(self.resources, **arguments)

    async def run_pending_jobs(self):
        while self.pending_jobs:
            name, arguments = self.pending_jobs.pop(0)
            await self.run_job(name, **arguments)

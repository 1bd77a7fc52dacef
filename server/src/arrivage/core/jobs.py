from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from celery.schedules import crontab

JobFunction = Callable[..., Coroutine[Any, Any, None]]
JobFunctionT = TypeVar("JobFunctionT", bound=JobFunction)


@dataclass(frozen=True)
class Job:
    function: JobFunction
    schedule: timedelta | crontab | None


JOBS: dict[str, Job] = {}


def define_job(
    name: str, *, schedule: timedelta | crontab | None = None
) -> Callable[[JobFunctionT], JobFunctionT]:
    """Register `function(resources, **arguments)` as the Celery task `name`."""

    def register_job(function: JobFunctionT) -> JobFunctionT:
        JOBS[name] = Job(function, schedule)
        return function

    return register_job

"""The Celery application: `celery --app arrivage.worker worker` and `celery --app arrivage.worker beat`."""

from typing import Any

from celery.signals import setup_logging

import arrivage.alerts.tasks
import arrivage.auth.tasks
import arrivage.binder.tasks
import arrivage.cards.tasks
import arrivage.core.tasks
import arrivage.imports.tasks
import arrivage.models
import arrivage.restocks.tasks
import arrivage.scans.tasks  # noqa: F401
from arrivage.core.garbage_collection import reduce_collection_pauses
from arrivage.core.job_queue import create_celery
from arrivage.core.jobs import JOBS, Job
from arrivage.core.logs import configure_logging
from arrivage.core.runner import run_async
from arrivage.core.settings import Settings

configure_logging()
# A receiver of this signal keeps Celery from replacing the handler of configure_logging.
setup_logging.connect(lambda **_: None, weak=False)
app = create_celery(Settings())


def register_task(name: str, job: Job) -> None:
    @app.task(name=name)
    def run_job(**arguments: Any) -> None:
        run_async(job.function, **arguments)

    if job.schedule is not None:
        app.conf.beat_schedule[name] = {"task": name, "schedule": job.schedule}


for job_name, registered_job in JOBS.items():
    register_task(job_name, registered_job)
reduce_collection_pauses()

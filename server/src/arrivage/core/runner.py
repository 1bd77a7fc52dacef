"""Runs async services from the synchronous entry points: Celery tasks and commands."""

import asyncio
import atexit
from collections.abc import Callable, Coroutine
from functools import cache
from typing import Any, Concatenate, ParamSpec, TypeVar

from arrivage.core.resources import Resources, create_resources
from arrivage.core.settings import Settings

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


@cache
def get_process_runtime() -> tuple[asyncio.Runner, Resources]:
    """One event loop per process, because pooled connections belong to the loop that opened them."""
    runner = asyncio.Runner()
    resources = create_resources(Settings())
    atexit.register(runner.close)
    atexit.register(lambda: runner.run(resources.close()))
    return runner, resources


def run_async(
    function: Callable[Concatenate[Resources, Parameters], Coroutine[Any, Any, ResultT]],
    /,
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> ResultT:
    runner, resources = get_process_runtime()
    return runner.run(function(resources, *args, **kwargs))

"""A scenario stores a collection of `context.size` items and returns its request, not yet awaited."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, NamedTuple


class Scenario(NamedTuple):
    operation: str
    prepare_request: Callable


@dataclass
class Context:
    size: int
    # Signed in as an adult moderator who lives in Lyon, so that every route admits it.
    client: Any
    create_client: Callable
    save_rows: Callable

    async def save_each(self, build_row):
        """Save and return `build_row(index)` for each item of the collection."""
        rows = [build_row(index) for index in range(self.size)]
        await self.save_rows(*rows)
        return rows


SCENARIOS = []


def define_scenario(*operations):
    """Register the function for each operation, which it receives as its second argument."""

    def register(prepare_request):
        SCENARIOS.extend(Scenario(operation, prepare_request) for operation in operations)
        return prepare_request

    return register


def send_request(client, operation, **options):
    """Call `operation`, such as "GET /sets/{set_id}", with `path_values` and the options of httpx."""
    method, template = operation.split()
    return client.request(method, template.format(**options.pop("path_values", {})), **options)

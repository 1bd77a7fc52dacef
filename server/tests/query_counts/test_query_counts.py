"""No operation runs more SQL statements for a larger collection."""

from typing import NamedTuple

import pytest
from sqlalchemy import event

from tests.query_counts import cards, moderation, restocks, trades  # noqa: F401  (register the scenarios)
from tests.query_counts.registry import SCENARIOS, Context
from tests.support.databases import delete_all_rows

SMALL_SIZE = 1
LARGE_SIZE = 3
# Their lists are array columns of one row, or always empty.
OPERATIONS_WITHOUT_SCENARIO = {
    "GET /me/alert-settings",
    "PUT /me/alert-settings",
    "POST /offers/{offer_id}/messages",
}


class QueryCounts(NamedTuple):
    statement_count: int
    row_count: int


def has_collection(node, schemas):
    """Whether a part of the OpenAPI document, with its references, describes a list or a map."""
    if isinstance(node, list):
        return any(has_collection(child, schemas) for child in node)
    if not isinstance(node, dict):
        return False
    if "$ref" in node:
        return has_collection(schemas[node["$ref"].rpartition("/")[2]], schemas)
    is_collection = node.get("type") == "array" or bool(node.get("additionalProperties"))
    return is_collection or has_collection(list(node.values()), schemas)


def list_collection_operations(document):
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            successes = [response for status, response in operation["responses"].items() if status[0] == "2"]
            if has_collection([operation.get("requestBody"), successes], document["components"]["schemas"]):
                yield f"{method.upper()} {path}"


@pytest.fixture
def count_queries(resources, create_client, save_rows, job_queue):
    job_queue.is_eager = True

    async def _count_queries(scenario, size):
        await delete_all_rows(resources.engine)
        context = Context(size, await create_client(role="moderator"), create_client, save_rows)
        request = await scenario.prepare_request(context, scenario.operation)
        row_counts = []

        def record_statement(cursor, parameters, executemany, **_):
            row_counts.append(len(parameters) if executemany else max(cursor.rowcount, 0))

        event.listen(resources.engine.sync_engine, "after_cursor_execute", record_statement, named=True)
        try:
            response = await request
        finally:
            event.remove(resources.engine.sync_engine, "after_cursor_execute", record_statement)
        assert response.is_success, response.text
        return QueryCounts(len(row_counts), sum(row_counts))

    return _count_queries


async def test_every_operation_with_a_collection_has_a_scenario(app):
    covered_operations = {scenario.operation for scenario in SCENARIOS} | OPERATIONS_WITHOUT_SCENARIO

    assert set(list_collection_operations(app.openapi())) - covered_operations == set()


@pytest.mark.parametrize(
    "scenario", SCENARIOS, ids=lambda scenario: f"{scenario.operation} ({scenario.prepare_request.__name__})"
)
async def test_statement_count_does_not_grow_with_collection(scenario, count_queries):
    small = await count_queries(scenario, SMALL_SIZE)
    large = await count_queries(scenario, LARGE_SIZE)

    assert large.row_count > small.row_count, "The scenario's collection does not grow with context.size"
    assert large.statement_count == small.statement_count

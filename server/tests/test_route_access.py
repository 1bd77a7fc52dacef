"""Calls every route as every kind of caller, and compares the result with route_access.toml."""

import re
import tomllib
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from pydantic import SecretStr

from arrivage.alerts.unsubscribe import build_unsubscribe_url
from tests.factories.users import build_user
from tests.support.fakes import START_TIME

ADMITTED = "admitted"
SOCKET_ROUTE = "WEBSOCKET /socket"
ROUTES_BY_AUDIENCE = tomllib.loads(Path(__file__).with_name("route_access.toml").read_text())

USER_FIELDS_BY_CALLER = {
    "anonymous": None,
    "suspended": {"suspended_at": START_TIME, "role": "moderator"},
    "minor": {"birth_year": START_TIME.year - 15},
    "collector": {},
    "moderator": {"role": "moderator"},
}
# One result per caller, in the order above.
RESULTS_BY_AUDIENCE = {
    "public": (ADMITTED, ADMITTED, ADMITTED, ADMITTED, ADMITTED),
    "account_holder": ("unauthorized", ADMITTED, ADMITTED, ADMITTED, ADMITTED),
    "user": ("unauthorized", "account_suspended", ADMITTED, ADMITTED, ADMITTED),
    "adult": ("unauthorized", "account_suspended", "adults_only", ADMITTED, ADMITTED),
    "moderator": ("unauthorized", "account_suspended", "forbidden", "forbidden", ADMITTED),
}


def get_expected_results(caller):
    index = list(USER_FIELDS_BY_CALLER).index(caller)
    return {
        route: results[index]
        for audience, results in RESULTS_BY_AUDIENCE.items()
        for route in ROUTES_BY_AUDIENCE[audience]
    }


async def call_route(api_client, route, settings):
    """Return the code of a 401, 403 or 5xx. Any other answer comes from past the access check."""
    method, template = route.split()
    url = re.sub(r"{\w+}", str(uuid4()), template)
    # This route has no caller, and checks its signature instead.
    if template.startswith("/unsubscribe/"):
        url = build_unsubscribe_url(settings, build_user(language="fr"))
    response = await api_client.request(method, url)
    is_refused = response.status_code in (401, 403) or response.is_server_error
    return response.json()["code"] if is_refused else ADMITTED


@pytest.fixture
def create_caller(client, create_client):
    async def _create_caller(caller):
        fields = USER_FIELDS_BY_CALLER[caller]
        return client if fields is None else await create_client(**fields)

    return _create_caller


async def test_every_route_has_one_audience(app):
    routes = [
        f"{method} {context.path}"
        for context in iter_route_contexts(app.routes)
        for method in context.methods or ["WEBSOCKET"]
    ]

    assert sorted(routes) == sorted(route for routes in ROUTES_BY_AUDIENCE.values() for route in routes)


@pytest.mark.parametrize("caller", USER_FIELDS_BY_CALLER)
async def test_http_routes_admit_their_audience_only(caller, create_caller, resources):
    expected_results = get_expected_results(caller)
    del expected_results[SOCKET_ROUTE]

    results = {}
    api_client = await create_caller(caller)
    for route in expected_results:
        results[route] = await call_route(api_client, route, resources.settings)
        # Signing out and deleting the account end the session.
        if route.startswith("DELETE"):
            api_client = await create_caller(caller)

    assert results == expected_results


@pytest.mark.parametrize("caller", USER_FIELDS_BY_CALLER)
async def test_socket_admits_its_audience_only(caller, create_caller, open_socket):
    socket = await open_socket()

    await socket.send_message(type="auth", token=(await create_caller(caller)).token or "none")

    if get_expected_results(caller)[SOCKET_ROUTE] == ADMITTED:
        assert await socket.receive_event("ready") == {"type": "ready"}
    else:
        assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize("caller", USER_FIELDS_BY_CALLER)
async def test_operator_routes_do_not_exist_for_any_user(caller, create_caller, resources):
    resources.settings.metrics_token = SecretStr(uuid4().hex)
    api_client = await create_caller(caller)

    responses = [await api_client.request(*route.split()) for route in ROUTES_BY_AUDIENCE["operator"]]

    assert {response.status_code for response in responses} == {404}

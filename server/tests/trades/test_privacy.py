import re
from uuid import UUID, uuid4

import pytest

from arrivage.core.geo import offset_position
from arrivage.core.openapi import build_openapi_document
from tests.factories.trades import MEETING_TIME, build_copy_for_trade, build_home
from tests.factories.users import LYON, build_user

PRIVATE_FIELD_PATTERN = re.compile(
    r"^(lat|lng)$|latitude|longitude|home|cell|offset|postcode|address|area|email|birth|apple|minor", re.I
)
# A store's position is public.
STORE_SCHEMAS = {"StoreSummary", "NearbyStore", "MeetingCandidate"}
# One body that is valid for every write on an offer.
ANY_OFFER_BODY = {
    "revisionNumber": 1,
    "cashEur": "1",
    "body": "Bonjour",
    "storeId": str(uuid4()),
    "startsAt": MEETING_TIME.isoformat(),
    "shouldUpdate": True,
    "sequence": 1,
}


@pytest.fixture(scope="module")
def document(app):
    return build_openapi_document(app)


def list_operations(document, *tags):
    return [
        (method, path, operation)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
        if set(operation.get("tags", ())) & set(tags)
    ]


def collect_schemas(document, node):
    """The properties of every schema that `node` refers to, directly or not, by schema name."""
    schemas = {}
    for name in set(re.findall(r"#/components/schemas/([^']+)", str(node))):
        schema = document["components"]["schemas"][name]
        schemas |= {name: set(schema.get("properties", ()))} | collect_schemas(document, schema)
    return schemas


def test_no_trading_response_or_event_has_a_location_or_identity_field(document):
    responses = [operation["responses"] for _, _, operation in list_operations(document, "trades", "safety")]
    events = [document["components"]["schemas"][name] for name in ("MessageCreated", "OfferUpdated")]

    schemas = collect_schemas(document, [responses, events])

    private_fields = {
        (name, field)
        for name, fields in schemas.items()
        for field in fields
        if name not in STORE_SCHEMAS and PRIVATE_FIELD_PATTERN.search(field)
    }
    assert private_fields == set()
    assert schemas["Collector"] == {"id", "displayName", "completedTradeCount", "distanceKm"}


def test_only_the_callers_own_profile_pairs_a_name_with_a_private_field(document):
    responses = [operation["responses"] for path in document["paths"].values() for operation in path.values()]

    schemas = collect_schemas(document, [responses, document["components"]["schemas"]["ServerEvent"]])

    assert {
        name
        for name, fields in schemas.items()
        if "displayName" in fields and any(map(PRIVATE_FIELD_PATTERN.search, fields))
    } == {"Profile"}


def test_matching_accepts_no_origin_or_radius(document):
    parameters = document["paths"]["/matches"]["get"]["parameters"]

    assert {parameter["name"] for parameter in parameters} == {"cursor", "limit"}


async def test_responses_depend_on_position_only_through_the_rounded_distance(trade, save_rows):
    others = [build_user(build_home(1.5), id=UUID(int=index)) for index in (1, 2, 3)]
    await save_rows(*others, *(build_copy_for_trade(user, trade.camille_card) for user in others))
    await trade.reach_status("accepted")
    await trade.perform_action(trade.camille, "set_meeting")
    paths = [
        *(f"/matches?limit={limit}" for limit in (1, 2, 20)),
        f"/cards/{trade.camille_card.id}/collectors",
        f"/collectors/{trade.camille.user.id}",
        f"/collectors/{trade.camille.user.id}/copies?direction=receive",
        *("/meeting-places", "/offers", trade.path, f"{trade.path}/messages"),
    ]

    async def read_responses(offsets_km):
        for user, (north_km, east_km) in zip([trade.camille.user, *others], offsets_km, strict=True):
            home = offset_position(LYON, north_km=north_km, east_km=east_km)
            user.home_lat, user.home_lng = home.lat, home.lng
            await save_rows(user)
        return [(await trade.alex.get(path)).raise_for_status().text for path in paths]

    expected = await read_responses([(1.1, 0), (0, 1.2), (-1.5, 0), (0, -1.9)])

    assert await read_responses([(-1.4, -1.4), (1.99, 0), (1, 1), (0, 1.01)]) == expected
    assert await read_responses([(2.01, 0), (0, 1.2), (-1.5, 0), (0, -1.9)]) != expected


async def test_closed_offer_has_no_distance(trade):
    await trade.reach_status("declined")

    assert (await trade.get_offer(trade.alex))["counterpart"]["distanceKm"] is None


async def test_third_user_is_denied_on_every_offer_route(trade, document, create_client):
    await trade.propose()
    third_user = await create_client(role="moderator")
    routes = [
        (method, path) for method, path, _ in list_operations(document, "trades") if "{offer_id}" in path
    ]

    status_codes = {
        (method, path): (
            await third_user.request(method, path.format(offer_id=trade.offer_id), json=ANY_OFFER_BODY)
        ).status_code
        for method, path in routes
    }

    assert len(routes) >= 11
    assert status_codes == dict.fromkeys(routes, 404)


async def test_minor_is_refused_on_every_trading_route(document, create_client):
    minor = await create_client(birth_year=2012)

    codes = {
        (await minor.request(method, re.sub(r"\{\w+\}", str(uuid4()), path), json={})).json()["code"]
        for method, path, _ in list_operations(document, "trades")
    }

    assert codes == {"adults_only"}

import gzip
import zlib
from collections.abc import Iterable
from pathlib import Path
from typing import Any

from sqlalchemy import select

from arrivage.core.downloads import download_bytes, read_source_file
from arrivage.core.errors import DataSourceError
from arrivage.core.resources import Resources
from arrivage.core.schemas import Country
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.postcodes.models import Postcode
from arrivage.stores.addresses import PlaceIndex, choose_town, format_address, format_street
from arrivage.stores.models import StoreKind
from arrivage.stores.osm import (
    OVERPASS_TIMEOUT_SECONDS,
    OsmShop,
    build_overpass_query,
    classify_shop,
    parse_shops,
)
from arrivage.stores.retailers import Retailer, read_retailers
from arrivage.stores.schemas import normalize_store_url
from arrivage.stores.synchronization import synchronize_stores

SHOP_FILE_SUFFIXES = (".overpass.json", ".overpass.json.gz", ".geojson", ".geojson.gz")


async def download_shops(resources: Resources) -> list[OsmShop]:
    shops = []
    for country in Country:
        content = await download_bytes(
            resources.http_client,
            resources.settings.overpass_url,
            form={"data": build_overpass_query(country)},
            timeout_seconds=OVERPASS_TIMEOUT_SECONDS + 30,
        )
        shops += parse_shops(content, f"The Overpass response for {country}", country)
    return shops


def read_shop_file(path: Path) -> list[OsmShop]:
    """The name gives the defaults: supermarkets_be.geojson holds supermarkets, in Belgium."""
    content = read_source_file(path)
    try:
        content = gzip.decompress(content) if path.suffix == ".gz" else content
    except (OSError, EOFError, zlib.error) as error:
        raise DataSourceError(f"{path} is not a valid gzip file: {error}") from error
    subject, _, country_code = path.name.partition(".")[0].rpartition("_")
    country = Country.__members__.get(country_code.upper())
    return parse_shops(content, str(path), country, "supermarket" if subject == "supermarkets" else "")


def read_shops(directory: Path) -> list[OsmShop]:
    paths = sorted(directory.glob("*"))
    if not any(path.name.endswith((*SHOP_FILE_SUFFIXES, ".csv")) for path in paths):
        raise DataSourceError(f"{directory} has no *.overpass.json, *.geojson or online_retailers.csv file")
    return [shop for path in paths if path.name.endswith(SHOP_FILE_SUFFIXES) for shop in read_shop_file(path)]


def convert_website(website: str) -> str | None:
    try:
        return normalize_store_url(website.partition(";")[0].removeprefix("http://"))
    except ValueError:
        return None


def build_shop_values(shop: OsmShop, places: PlaceIndex) -> dict[str, Any] | None:
    kind = classify_shop(shop)
    if kind is None:
        return None
    country = shop.source_country or Country.__members__.get(shop.get_tag("addr:country"))
    nearest_place = places.find_nearest(shop.lat, shop.lng, country)
    if country is None:
        if nearest_place is None:
            return None
        country = nearest_place.country
    postcode, town = shop.get_tag("addr:postcode"), shop.get_tag("addr:city")
    street = format_street(
        country, shop.get_tag("addr:street", "addr:place"), shop.get_tag("addr:housenumber")
    )
    return {
        "source_key": shop.source_key,
        "name": shop.name,
        "kind": kind,
        "country": country,
        "lat": shop.lat,
        "lng": shop.lng,
        "address": format_address(
            street, postcode, town if town and postcode else choose_town(town, nearest_place)
        ),
        "url": convert_website(shop.get_tag("website", "contact:website")),
    }


def build_retailer_values(retailers: Iterable[Retailer]) -> list[dict[str, Any]]:
    return [
        {
            "source_key": f"domain:{retailer.host}",
            "name": retailer.name,
            "kind": StoreKind.ONLINE,
            "country": retailer.get_country(),
            "address": "",
            "url": retailer.domain,
            "url_verified": True,
        }
        for retailer in retailers
    ]


async def load_stores(resources: Resources, source_directory: Path | None) -> str:
    retailers = read_retailers(source_directory)
    shops = read_shops(source_directory / "stores") if source_directory else await download_shops(resources)
    async with open_unit_of_work(resources) as work:
        places = PlaceIndex(
            await work.session.scalars(select(Postcode).order_by(Postcode.code, Postcode.place_name))
        )
        shop_values = [values for shop in shops if (values := build_shop_values(shop, places))]
        counts = await synchronize_stores(work, shop_values + build_retailer_values(retailers))
    return (
        f"{counts['added']} added, {counts['updated']} updated, {counts['unchanged']} unchanged, "
        f"{counts['closed']} closed, {len(shops) - len(shop_values)} skipped"
    )

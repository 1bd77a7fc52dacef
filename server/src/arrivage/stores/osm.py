"""Reads OpenStreetMap shops from an Overpass response or a GeoJSON file, and classifies them."""

import json
import re
from dataclasses import dataclass
from typing import Any

from arrivage.core.errors import DataSourceError
from arrivage.core.schemas import Country
from arrivage.core.text import normalize_text
from arrivage.stores.models import StoreKind

# These shop types are loaded whatever their brand.
KINDS_BY_INDEPENDENT_SHOP = {
    "toys": StoreKind.TOY,
    "games": StoreKind.SPECIALIST,
    "video_games": StoreKind.SPECIALIST,
    "collector": StoreKind.SPECIALIST,
    "anime": StoreKind.SPECIALIST,
    "trading_cards": StoreKind.SPECIALIST,
}
# Overpass is asked for these only when they belong to a chain of CHAIN_WIKIDATA_IDS.
KINDS_BY_CHAIN_SHOP = {
    "supermarket": StoreKind.SUPERMARKET,
    "department_store": StoreKind.SUPERMARKET,
    "books": StoreKind.SPECIALIST,
    "electronics": StoreKind.SPECIALIST,
    "newsagent": StoreKind.SPECIALIST,
}
KINDS_BY_SHOP = KINDS_BY_INDEPENDENT_SHOP | KINDS_BY_CHAIN_SHOP
CHAIN_WIKIDATA_IDS = {
    "Auchan": ("Q758603", "Q105857776"),
    "Cactus": ("Q466918",),
    "Carrefour": ("Q217599", "Q2689639"),
    "Colruyt": ("Q2363991",),
    "Coop": ("Q432564", "Q120492050"),
    "Cora": ("Q686643",),
    "Cultura": ("Q3007154",),
    "Delhaize": ("Q1184173",),
    "E.Leclerc": ("Q1273376", "Q137864222"),
    "Fnac": ("Q676585",),
    "Intermarché": ("Q3153200", "Q98278022", "Q98278038"),
    "Maison de la Presse": ("Q62085960",),
    "Manor": ("Q382686",),
    "Match": ("Q513977",),
    "Migros": ("Q680727",),
    "Monoprix": ("Q3321241",),
    "Système U": ("Q2529029",),
}
DRIVE_DEPOT_PATTERN = re.compile(r"\b(\w*drive|collect (and )?go|click (and |et )?collect)\b")
# Excludes overseas France, which the location grid does not cover.
SOUTH, WEST, NORTH, EAST = 41.3, -5.3, 51.6, 10.6
OVERPASS_TIMEOUT_SECONDS = 600


@dataclass(frozen=True)
class OsmShop:
    osm_id: str | None
    lat: float
    lng: float
    tags: dict[str, str]
    # The country that the query or the file covers.
    source_country: Country | None

    def get_tag(self, *keys: str) -> str:
        """The first of `keys` that has a value, or an empty string."""
        return next(filter(None, (" ".join(self.tags.get(key, "").split()) for key in keys)), "")

    @property
    def name(self) -> str:
        return self.get_tag("name", "name:fr", "brand")

    @property
    def source_key(self) -> str:
        if self.osm_id is not None:
            return f"osm:{self.osm_id}"
        return f"position:{self.lat:.4f},{self.lng:.4f}:{normalize_text(self.name)}"


def build_overpass_query(country: Country) -> str:
    wikidata_ids = "|".join(wikidata_id for ids in CHAIN_WIKIDATA_IDS.values() for wikidata_id in ids)
    return f"""
        [out:json][timeout:{OVERPASS_TIMEOUT_SECONDS}];
        area["ISO3166-1"="{country}"][admin_level=2]->.country;
        (
          nwr[shop~"^({"|".join(KINDS_BY_INDEPENDENT_SHOP)})$"](area.country);
          nwr[shop~"^({"|".join(KINDS_BY_CHAIN_SHOP)})$"]["brand:wikidata"~"^({wikidata_ids})$"](area.country);
        );
        out center tags;
    """


def classify_shop(shop: OsmShop) -> StoreKind | None:
    """None for a shop that a collector cannot walk into, cannot identify, or that is out of scope."""
    is_drive_depot = shop.get_tag("drive_through") == "only" or DRIVE_DEPOT_PATTERN.search(
        normalize_text(shop.name)
    )
    if not shop.name or is_drive_depot or not (SOUTH <= shop.lat <= NORTH and WEST <= shop.lng <= EAST):
        return None
    shop_types = (shop_type.strip() for shop_type in shop.get_tag("shop").split(";"))
    return next((KINDS_BY_SHOP[shop_type] for shop_type in shop_types if shop_type in KINDS_BY_SHOP), None)


def convert_tags(properties: dict[str, Any] | None) -> dict[str, str]:
    return {key: str(value) for key, value in (properties or {}).items() if value is not None}


def parse_overpass_element(element: dict[str, Any], country: Country | None) -> OsmShop:
    point = element.get("center", element)
    osm_id = f"{element['type']}/{element['id']}"
    return OsmShop(
        osm_id, float(point["lat"]), float(point["lon"]), convert_tags(element.get("tags")), country
    )


def parse_geojson_feature(feature: dict[str, Any], country: Country | None, default_shop: str) -> OsmShop:
    lng, lat, *_ = feature["geometry"]["coordinates"]
    tags = {"shop": default_shop} | convert_tags(feature.get("properties"))
    return OsmShop(tags.get("@id"), float(lat), float(lng), tags, country)


def parse_shops(
    content: bytes, source: str, country: Country | None, default_shop: str = ""
) -> list[OsmShop]:
    """`default_shop` is the shop type of GeoJSON features that have none."""
    try:
        document = json.loads(content)
        if "remark" in document:
            raise DataSourceError(f"{source} is a partial Overpass result: {document['remark']}")
        if "features" in document:
            shops = [
                parse_geojson_feature(feature, country, default_shop) for feature in document["features"]
            ]
        else:
            shops = [parse_overpass_element(element, country) for element in document["elements"]]
    except (ValueError, KeyError, TypeError, AttributeError) as error:
        raise DataSourceError(f"{source} is not Overpass JSON or GeoJSON points: {error!r}") from error
    if not shops:
        raise DataSourceError(f"{source} has no store")
    return shops

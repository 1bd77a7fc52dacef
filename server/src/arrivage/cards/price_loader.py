"""Values each variant from Cardmarket's public price guide."""

from datetime import date
from decimal import Decimal
from pathlib import Path
from typing import Annotated

from pydantic import AwareDatetime, Field
from sqlalchemy import ARRAY, Numeric, Text, case, func, literal, literal_column, select, update

from arrivage.cards.models import Card, CardVariant, PriceSeries
from arrivage.cards.product_owners import ProductClaim, ProductList, find_product_owners
from arrivage.cards.tcgdex import DocumentT, parse_document, read_gzip_file
from arrivage.core.downloads import download_bytes
from arrivage.core.errors import DataSourceError
from arrivage.core.resources import Resources
from arrivage.core.schemas import ApiModel
from arrivage.core.unit_of_work import UnitOfWork, open_unit_of_work

GUIDE_PATH = "priceGuide/price_guide_6.json"
PRODUCT_LIST_PATH = "productList/products_singles_6.json"
MIN_VALUE_EUR = Decimal("0.01")
# A guide is refused when it values less than these shares of the variants.
MIN_SHARE_OF_LINKED_VARIANTS = 0.5
MIN_SHARE_OF_VALUED_VARIANTS = 0.9

Price = Annotated[Decimal | None, Field(lt=10**7)]


class ProductPrices(ApiModel):
    id_product: int
    trend: Price = None
    avg30: Price = None
    reverse_trend: Price = Field(None, alias="trend-holo")
    reverse_avg30: Price = Field(None, alias="avg30-holo")

    def get_value(self, series: PriceSeries) -> Decimal | None:
        regular, reverse = (self.trend, self.avg30), (self.reverse_trend, self.reverse_avg30)
        prices = {
            PriceSeries.REGULAR: regular,
            PriceSeries.REVERSE: reverse,
            PriceSeries.REVERSE_OR_REGULAR: (*reverse, *regular),
        }[series]
        return next((round(price, 2) for price in prices if price and price >= MIN_VALUE_EUR), None)


class PriceGuide(ApiModel):
    created_at: AwareDatetime
    price_guides: list[ProductPrices]


async def read_cardmarket_file(
    resources: Resources, source_directory: Path | None, document_class: type[DocumentT], url_path: str
) -> DocumentT:
    if source_directory is not None:
        path = source_directory / "cardmarket" / f"{Path(url_path).name}.gz"
        return parse_document(document_class, read_gzip_file(path), path)
    url = f"{resources.settings.cardmarket_url}/{url_path}"
    return parse_document(document_class, await download_bytes(resources.http_client, url), url)


async def list_product_claims(work: UnitOfWork) -> list[ProductClaim]:
    rows = await work.session.execute(
        select(CardVariant.cardmarket_id, Card.id, Card.set_id, Card.name_en)
        .join(Card)
        .where(CardVariant.cardmarket_id.is_not(None))
        .distinct()
    )
    return list(map(ProductClaim._make, rows))


async def compute_values(
    work: UnitOfWork, guide: PriceGuide, product_list: ProductList
) -> dict[tuple[str, str], Decimal | None]:
    """Return the value of each variant that has a Cardmarket product, by card id and key."""
    owners = find_product_owners(await list_product_claims(work), product_list)
    rows = await work.session.execute(
        select(
            CardVariant.card_id, CardVariant.key, CardVariant.cardmarket_id, CardVariant.price_series
        ).where(CardVariant.cardmarket_id.is_not(None))
    )
    prices_by_product = {prices.id_product: prices for prices in guide.price_guides}
    values = {}
    for variant in rows:
        is_owner = owners.get(variant.cardmarket_id) == variant.card_id
        prices = prices_by_product.get(variant.cardmarket_id) if is_owner else None
        series = variant.price_series
        values[variant.card_id, variant.key] = prices.get_value(series) if prices and series else None
    return values


async def reject_implausible_guide(work: UnitOfWork, guide_date: date, valued_count: int) -> None:
    result = await work.session.execute(
        select(
            func.count(CardVariant.price_series),
            func.count(CardVariant.value_eur),
            func.max(CardVariant.value_date),
        ).where(CardVariant.cardmarket_id.is_not(None))
    )
    linked_count, previous_count, previous_date = result.one()
    if linked_count == 0:
        raise DataSourceError("No card has a Cardmarket product; run `arrivage data load cards` first")
    if previous_date is not None and guide_date < previous_date:
        raise DataSourceError(f"The price guide of {guide_date} is older than the values of {previous_date}")
    min_count = max(
        linked_count * MIN_SHARE_OF_LINKED_VARIANTS, previous_count * MIN_SHARE_OF_VALUED_VARIANTS
    )
    if valued_count < min_count:
        raise DataSourceError(
            f"The price guide values only {valued_count} of {linked_count} variants; nothing was changed"
        )


async def save_values(
    work: UnitOfWork, values: dict[tuple[str, str], Decimal | None], guide_date: date
) -> int:
    card_ids, keys = zip(*values, strict=True)
    source = (
        func.unnest(
            literal(card_ids, ARRAY(Text)),
            literal(keys, ARRAY(Text)),
            literal(list(values.values()), ARRAY(Numeric)),
        )
        .table_valued("card_id", "key", "value_eur")
        .render_derived()
    )
    value_date = case((source.c.value_eur.is_not(None), guide_date))
    changed_keys = await work.session.scalars(
        update(CardVariant)
        .where(
            CardVariant.card_id == source.c.card_id,
            CardVariant.key == source.c.key,
            CardVariant.value_eur.is_distinct_from(source.c.value_eur)
            | CardVariant.value_date.is_distinct_from(value_date),
        )
        .values(value_eur=source.c.value_eur, value_date=value_date, revision=literal_column("DEFAULT"))
        .returning(CardVariant.key)
        .execution_options(synchronize_session=False)
    )
    return len(changed_keys.all())


async def load_prices(resources: Resources, source_directory: Path | None) -> str:
    guide = await read_cardmarket_file(resources, source_directory, PriceGuide, GUIDE_PATH)
    product_list = await read_cardmarket_file(resources, source_directory, ProductList, PRODUCT_LIST_PATH)
    guide_date = guide.created_at.date()
    async with open_unit_of_work(resources) as work:
        values = await compute_values(work, guide, product_list)
        valued_count = sum(value is not None for value in values.values())
        await reject_implausible_guide(work, guide_date, valued_count)
        changed_count = await save_values(work, values, guide_date)
    return f"{valued_count} variants valued on {guide_date}, {changed_count} changed"

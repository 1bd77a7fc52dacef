from datetime import timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import select

from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.models import PriceSighting
from arrivage.stores.models import Store, StoreKind
from arrivage.users.models import User
from dev.sample_data.products import SAMPLE_RRPS_BY_NAME, get_sample_product

HISTORY_DAYS = 30
PRODUCTS_PER_STORE = 6
PRICE_WITHOUT_RRP = Decimal("24.99")
MARKUP_PERCENTS_BY_KIND = {
    StoreKind.SUPERMARKET: (-5, 0, 0, 3),
    StoreKind.TOY: (0, 0, 7, 10),
    StoreKind.SPECIALIST: (0, 7, 15, 25),
    StoreKind.ONLINE: (-7, 0, 10, 30),
}
# Shows the screen of a store with no price yet.
STORE_WITHOUT_PRICES = "Super Brotteaux"
# Has no sighting anywhere, so that the first price entered for it is the median.
PRODUCT_WITHOUT_PRICES = "ETB Équilibre Parfait"


def compute_shelf_price(rrp_eur: Decimal, markup_percent: int) -> Decimal:
    if markup_percent == 0:
        return rrp_eur
    step = Decimal("0.5") if rrp_eur < 10 else Decimal(1)
    return round(rrp_eur * (100 + markup_percent) / 100 / step) * step - Decimal("0.01")


async def seed_prices(work: UnitOfWork) -> None:
    random = Random(3)
    session = work.session
    user_ids = list(await session.scalars(select(User.id).order_by(User.email)))
    products = [
        await get_sample_product(work, name)
        for name in sorted(SAMPLE_RRPS_BY_NAME.keys() - {PRODUCT_WITHOUT_PRICES})
    ]
    # A store of a data load is real, and gets no invented price.
    for store in await session.scalars(
        select(Store)
        .filter_by(source_key=None)
        .where(Store.name != STORE_WITHOUT_PRICES)
        .order_by(Store.name)
    ):
        for product in random.sample(products, PRODUCTS_PER_STORE):
            markup_percent = random.choice(MARKUP_PERCENTS_BY_KIND[store.kind])
            for days_ago in random.sample(range(HISTORY_DAYS), random.randint(8, 14)):
                # Prices ease over the month, as they do after a release.
                dated_markup_percent = markup_percent + 4 * (days_ago // 9)
                session.add(
                    PriceSighting(
                        store_id=store.id,
                        product_id=product.id,
                        price_eur=compute_shelf_price(
                            product.rrp_eur or PRICE_WITHOUT_RRP, dated_markup_percent
                        ),
                        reporter_id=random.choice(user_ids),
                        created_at=work.now - timedelta(days=days_ago, hours=random.randint(3, 9)),
                    )
                )

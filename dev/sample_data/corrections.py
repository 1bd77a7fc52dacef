from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from arrivage.core.schemas import Country
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.models import Correction, CorrectionField, CorrectionTarget
from arrivage.corrections.service import apply_correction, reject_correction
from arrivage.products.editing import create_product
from arrivage.products.models import Product, ProductType
from arrivage.products.schemas import NewProduct
from arrivage.stores.editing import create_pending_store
from arrivage.stores.models import Store, StoreKind
from arrivage.stores.schemas import NewStore
from dev.sample_data.products import get_sample_product
from dev.sample_data.stores import get_sample_store
from dev.sample_data.users import ADULT, SECOND_ADULT, get_sample_user

NEW_STORE = NewStore(
    name="La Guilde des Cartes",
    kind=StoreKind.SPECIALIST,
    country=Country.FR,
    street="16 rue de Marseille",
    postcode="69007",
)
NEW_PRODUCT = NewProduct(name="Coffret Premium Règne Delta", type=ProductType.BOX, rrp_eur=Decimal("49.99"))


async def add_correction(
    work: UnitOfWork, target: Store | Product, field: CorrectionField, value: str, hours_ago: int
) -> UUID:
    is_store = isinstance(target, Store)
    correction = Correction(
        target_type=CorrectionTarget.STORE if is_store else CorrectionTarget.PRODUCT,
        target_id=target.id,
        target_name=target.name,
        field=field,
        proposed_value=value,
        author_id=(await get_sample_user(work, ADULT if is_store else SECOND_ADULT)).id,
        created_at=work.now - timedelta(hours=hours_ago),
    )
    work.session.add(correction)
    await work.session.flush()
    return correction.id


async def seed_corrections(work: UnitOfWork) -> None:
    store = await get_sample_store(work, "Carte Blanche")
    await add_correction(work, store, CorrectionField.URL, "https://carte-blanche.example/", 3)

    store = await get_sample_store(work, "La Boîte à Malice")
    correction_id = await add_correction(
        work, store, CorrectionField.ADDRESS, "43 cours Vitton, 69006 Lyon", 50
    )
    await apply_correction(work, correction_id)

    store = await get_sample_store(work, "Super Vaise")
    correction_id = await add_correction(work, store, CorrectionField.STATUS, "closed", 120)
    await reject_correction(work, correction_id, "Le magasin a rouvert après ses travaux.")

    store = await create_pending_store(work, NEW_STORE)
    await add_correction(work, store, CorrectionField.CREATION, store.address, 26)

    product = await get_sample_product(work, "Coffret Nymphali-ex 30e Anniversaire")
    await add_correction(work, product, CorrectionField.RRP_EUR, "24.99", 9)

    product = await create_product(work, NEW_PRODUCT, listed=False)
    await add_correction(work, product, CorrectionField.CREATION, product.type, 5)

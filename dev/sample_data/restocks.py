"""Fresh reports in every sample city. Their ids are fixed, so that a later launch can move them to today."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import delete, select

from arrivage.core.unit_of_work import UnitOfWork
from arrivage.prices.models import PriceSighting
from arrivage.restocks.models import (
    CONFIRMATION_EXTENSION,
    REPORT_LIFETIME,
    PurchaseMode,
    RestockProduct,
    RestockReport,
    RestockVote,
    StockLevel,
    UrlStatus,
)
from arrivage.users.models import User
from dev.sample_data.products import get_sample_product
from dev.sample_data.stores import get_sample_store
from dev.sample_data.users import OTHER_COLLECTORS

FEW, MANY = StockLevel.FEW, StockLevel.MANY
REFRESH_AGE = timedelta(hours=2)


class SampleReport(NamedTuple):
    store_name: str
    minutes_ago: int
    prices_by_product_name: dict[str, str | None]
    level: StockLevel = MANY
    confirmation_count: int = 0
    purchase_mode: PurchaseMode | None = None
    sold_out: bool = False

    @property
    def id(self) -> UUID:
        return uuid5(NAMESPACE_URL, f"sample-report:{self.store_name}:{self.minutes_ago}")


SAMPLE_REPORTS = (
    SampleReport("Jouets Bellecour", 12, {"ETB Évolutions Prismatiques": "59.99"}, MANY, 3),
    SampleReport(
        "Cartes Express", 36, {"Display Aventures Ensemble": "199.90"}, MANY, 0, PurchaseMode.PREORDER
    ),
    SampleReport(
        "Hyper Part-Dieu",
        64,
        {
            "Booster Rivalités Destinées": "5.99",
            "Tripack Règne Delta": "17.99",
            "Bundle 6 boosters Règne Delta": None,
        },
        FEW,
    ),
    SampleReport("Le Repaire des Cartes", 125, {"Coffret Nymphali-ex 30e Anniversaire": "32.49"}, FEW, 1),
    SampleReport("Toupie & Cie", 150, {"ETB Règne Delta": "55.99", "Booster Règne Delta": "5.99"}, MANY, 2),
    SampleReport("Grand Bazar", 170, {"ETB 30e Anniversaire": "55.99"}, FEW, 4, PurchaseMode.INVITATION),
    SampleReport(
        "Hyper Confluence", 195, {"Bundle 6 boosters Héros Transcendants": "34.99"}, FEW, 1, sold_out=True
    ),
    SampleReport("Atout Cartes Oullins", 220, {"Display Nuit Noire": "229.90"}, FEW, 2),
    SampleReport("Boosterie", 250, {"Display Règne Delta": "215.64"}, FEW, 1, PurchaseMode.RAFFLE),
    SampleReport("Hyper Porte des Alpes", 275, {"Mini-boîte Héros Transcendants": None}, MANY, 2),
    SampleReport("Jouets en Ligne", 300, {"Tripack Règne Delta": "18.99"}, MANY, 2, PurchaseMode.IN_STOCK),
    SampleReport("Jouets Bellecour", 3000, {"Display Règne Delta": "229.90"}, FEW, 2, sold_out=True),
    SampleReport("Jouets Bellecour", 8700, {"Booster Règne Delta": "5.99", "ETB Nuit Noire": None}, MANY, 5),
    SampleReport("Hyper Part-Dieu", 4400, {"ETB Règne Delta": "54.99"}, MANY, 4),
    SampleReport("Cartes Voltaire", 8, {"Display Règne Delta": "219.90"}, FEW, 2),
    SampleReport("Jouets de la Bastille", 47, {"ETB Nuit Noire": "59.99"}, MANY, 1),
    SampleReport(
        "Hyper Bercy", 110, {"Booster Règne Delta": "5.79", "Bundle 6 boosters Règne Delta": "35.99"}
    ),
    SampleReport("Le Beffroi des Cartes", 18, {"ETB Règne Delta": "62.90"}, FEW, 1),
    SampleReport("Hyper Wazemmes", 85, {"Tripack Règne Delta": "17.49"}, MANY, 2),
    SampleReport("Manneken Cartes", 15, {"ETB 30e Anniversaire": "64.95"}, FEW, 2),
    SampleReport("Super Flagey", 95, {"Booster Règne Delta": "5.99"}),
    SampleReport("Cartes du Léman", 22, {"Display Nuit Noire": "239.00"}, FEW, 1),
    SampleReport("Hyper Cornavin", 70, {"Pokébox Amphinobi-ex 30e Anniversaire": "26.90"}),
    SampleReport("Cartes du Grund", 9, {"ETB Règne Delta": "55.99"}, MANY, 1),
    SampleReport("Hyper Kirchberg", 130, {"Bundle 6 boosters Règne Delta": "33.99"}, MANY, 3),
)


async def seed_restocks(work: UnitOfWork) -> None:
    emails = [collector.email for collector in OTHER_COLLECTORS]
    reporter_ids = list(await work.session.scalars(select(User.id).where(User.email.in_(emails))))
    for index, sample in enumerate(SAMPLE_REPORTS):
        await save_sample_report(work, sample, reporter_ids[index % len(reporter_ids)])


async def refresh_restocks(work: UnitOfWork) -> None:
    """Move the sample reports to the present in a database that was seeded earlier."""
    first_report = await work.session.get(RestockReport, SAMPLE_REPORTS[0].id)
    if first_report is None or work.now - first_report.created_at < REFRESH_AGE:
        return
    report_ids = [sample.id for sample in SAMPLE_REPORTS]
    delay = work.now - timedelta(minutes=SAMPLE_REPORTS[0].minutes_ago) - first_report.created_at
    await work.session.execute(delete(RestockVote).where(RestockVote.report_id.in_(report_ids)))
    for report in await work.session.scalars(select(RestockReport).where(RestockReport.id.in_(report_ids))):
        report.created_at += delay
        report.expires_at += delay
        report.expired = report.expires_at <= work.now
        report.last_confirmed_at = report.last_confirmed_at and min(
            report.last_confirmed_at + delay, work.now
        )
    sighting_ids = [uuid5(s.id, name) for s in SAMPLE_REPORTS for name in s.prices_by_product_name]
    for sighting in await work.session.scalars(
        select(PriceSighting).where(PriceSighting.id.in_(sighting_ids))
    ):
        sighting.created_at += delay


async def save_sample_report(work: UnitOfWork, sample: SampleReport, reporter_id: UUID) -> None:
    store = await get_sample_store(work, sample.store_name)
    age = timedelta(minutes=sample.minutes_ago)
    created_at = work.now - age
    expires_at = created_at + REPORT_LIFETIME + sample.confirmation_count * CONFIRMATION_EXTENSION
    report = RestockReport(
        id=sample.id,
        store_id=store.id,
        reporter_id=reporter_id,
        level=sample.level,
        purchase_mode=sample.purchase_mode,
        created_at=created_at,
        expires_at=expires_at,
        expired=expires_at <= work.now,
        confirmation_count=sample.confirmation_count,
        last_confirmed_at=created_at + min(age, REPORT_LIFETIME) / 2 if sample.confirmation_count else None,
        sold_out=sample.sold_out,
        alerts_dispatched_at=created_at,
    )
    if sample.purchase_mode:
        report.url, report.url_status = f"{store.url}nouveautes", UrlStatus.STORE_DOMAIN
    work.session.add(report)
    await work.session.flush()
    for index, (name, price) in enumerate(sample.prices_by_product_name.items()):
        product = await get_sample_product(work, name)
        work.session.add(RestockProduct(report_id=report.id, product_id=product.id, sort_index=index))
        if price:
            work.session.add(
                PriceSighting(
                    id=uuid5(report.id, name),
                    store_id=store.id,
                    product_id=product.id,
                    price_eur=Decimal(price),
                    reporter_id=reporter_id,
                    created_at=created_at,
                )
            )

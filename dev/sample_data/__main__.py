"""Fills a database that has no account with sample data: `python -m dev.sample_data`, from the root."""

from sqlalchemy import exists, select

import arrivage.models  # noqa: F401
from arrivage.core.resources import Resources
from arrivage.core.runner import run_async
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users.models import User
from dev.sample_data.alerts import seed_alerts
from dev.sample_data.binder import seed_binder
from dev.sample_data.cards import seed_cards
from dev.sample_data.cities import seed_postcodes
from dev.sample_data.corrections import seed_corrections
from dev.sample_data.moderation import seed_moderation
from dev.sample_data.prices import seed_prices
from dev.sample_data.products import seed_products
from dev.sample_data.restocks import refresh_restocks, seed_restocks
from dev.sample_data.safety import seed_safety
from dev.sample_data.scans import seed_scans
from dev.sample_data.stores import seed_stores
from dev.sample_data.trades import seed_trades
from dev.sample_data.users import seed_users

SEED_FUNCTIONS = (
    seed_postcodes,
    seed_users,
    seed_stores,
    seed_products,
    seed_prices,
    seed_restocks,
    seed_alerts,
    seed_corrections,
    seed_cards,
    seed_binder,
    seed_trades,
    seed_safety,
    seed_moderation,
)


async def seed_empty_database(resources: Resources) -> None:
    async with open_unit_of_work(resources) as work:
        if await work.session.scalar(select(exists(User.id))):
            await refresh_restocks(work)
            return
        for seed_domain in SEED_FUNCTIONS:
            await seed_domain(work)
            await work.session.flush()
    await seed_scans(resources)


run_async(seed_empty_database)

import structlog
from celery.schedules import crontab

from arrivage.cards.price_loader import load_prices
from arrivage.core.jobs import define_job
from arrivage.core.resources import Resources

logger = structlog.get_logger()


# Cardmarket publishes its guide at about 02:45, Paris time.
@define_job("cards.refresh_values", schedule=crontab(hour=4, minute=30))
async def refresh_values(resources: Resources) -> None:
    logger.info("card_values_refreshed", summary=await load_prices(resources, None))
    # The binder knows which cards are owned or wanted, and this domain cannot import it.
    await resources.send_job("binder.record_value_history", {})

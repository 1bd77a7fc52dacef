"""Imports every model, so that `Base.metadata` describes the whole schema."""

import arrivage.alerts.models
import arrivage.auth.models
import arrivage.binder.models
import arrivage.cards.models
import arrivage.core.idempotency
import arrivage.core.rate_limits
import arrivage.corrections.models
import arrivage.imports.models
import arrivage.moderation.models
import arrivage.postcodes.models
import arrivage.prices.models
import arrivage.products.models
import arrivage.restocks.models
import arrivage.safety.models
import arrivage.stores.models
import arrivage.trades.models
import arrivage.users.models  # noqa: F401
from arrivage.core.database import Base

metadata = Base.metadata

"""Writes CSV that French Excel opens: UTF-8 with a BOM, semicolons and decimal commas."""

import asyncio
import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy import Row, Select, func, select

from arrivage.binder.models import BinderItem, WantItem
from arrivage.cards.models import Card, CardSet, CardVariant
from arrivage.core.schemas import Language
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.imports.schemas import CsvFile
from arrivage.users.models import User

BYTE_ORDER_MARK = "\ufeff"
# The import removes one leading apostrophe, so a cell that starts with one is escaped too.
FORMULA_START_PATTERN = re.compile(r"\s*[=+\-@'＝＋－＠]|[\t\r\n]")
HEADERS = {
    Language.FR: "Identifiant Arrivage;Série;Numéro;Nom;Liste;Variante;État;Langue;Gradation;Quantité;"
    "À échanger;Prix max (€);Valeur indicative (€);Date de la valeur",
    Language.EN: "Arrivage ID;Set;Number;Name;List;Variant;Condition;Language;Grade;Quantity;"
    "For trade;Max price (€);Indicative value (€);Value date",
}
LIST_NAMES = {Language.FR: ("Classeur", "Recherchées"), Language.EN: ("Binder", "Wants")}


def format_cell(value: object) -> str:
    if isinstance(value, Decimal):
        return str(value).replace(".", ",")
    text = "" if value is None else str(value)
    return f"'{text}" if FORMULA_START_PATTERN.match(text) else text


def write_csv(rows: Iterable[Iterable[object]]) -> CsvFile:
    buffer = io.StringIO()
    # Quoting every cell keeps it whole in a spreadsheet that splits on commas.
    csv.writer(buffer, delimiter=";", quoting=csv.QUOTE_ALL).writerows(map(format_cell, row) for row in rows)
    return CsvFile(content=BYTE_ORDER_MARK + buffer.getvalue())


def select_cards(model: type[BinderItem | WantItem], user: User) -> Select[str, str, str, str]:
    is_french = user.language is Language.FR
    return (
        # The number has no denominator, because a spreadsheet reads "4/64" as a date.
        select(
            Card.id,
            CardSet.name_fr if is_french else CardSet.name_en,
            Card.number,
            Card.name_fr if is_french else Card.name_en,
        )
        .join(Card.card_set)
        .join(model, model.card_id == Card.id)
        .where(model.user_id == user.id)
        .order_by(CardSet.release_date.desc(), CardSet.id, Card.position)
    )


def arrange_rows(
    language: Language, items: Sequence[Row[*tuple[Any, ...]]], wants: Sequence[Row[*tuple[Any, ...]]]
) -> Iterator[Iterable[object]]:
    binder_name, wants_name = LIST_NAMES[language]
    yield HEADERS[language].split(";")
    for item in items:
        yield (*item[:4], binder_name, *item[4:-2], None, item.value_eur, item.value_date)
    for want in wants:
        yield (
            *want[:4],
            wants_name,
            None,
            None,
            want.language,
            None,
            None,
            None,
            want.max_price_eur,
            None,
            None,
        )


async def export_binder(work: UnitOfWork, user: User) -> CsvFile:
    label = CardVariant.label_fr if user.language is Language.FR else CardVariant.label_en
    items = await work.session.execute(
        select_cards(BinderItem, user)
        .outerjoin(CardVariant, (CardVariant.card_id == Card.id) & (CardVariant.key == BinderItem.variant))
        .add_columns(
            func.coalesce(label, BinderItem.variant),
            BinderItem.condition,
            BinderItem.language,
            BinderItem.grade,
            BinderItem.quantity,
            BinderItem.trade_quantity,
            CardVariant.value_eur,
            CardVariant.value_date,
        )
        .order_by(BinderItem.variant, BinderItem.condition, BinderItem.language, BinderItem.grade)
    )
    wants = await work.session.execute(
        select_cards(WantItem, user).add_columns(WantItem.language, WantItem.max_price_eur)
    )
    return await asyncio.to_thread(write_csv, arrange_rows(user.language, items.all(), wants.all()))

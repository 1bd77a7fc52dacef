"""Decides the outcome of each entry of a file."""

import re

from arrivage.core.errors import InvalidRequestError
from arrivage.imports.matching.cards import CardMatch, CardMatcher
from arrivage.imports.matching.variants import combine_labels, resolve_variant, resolve_verbatim_variant
from arrivage.imports.reading.cells import parse_trade_quantity
from arrivage.imports.reading.entries import JAPANESE_SET_CODE_PATTERN, Entry
from arrivage.imports.reading.formats import ImportFormat
from arrivage.imports.schemas import ImportField, ImportRow, RowCorrection, RowReason, RowStatus

SKIP_REASONS = {RowReason.NOT_OWNED, RowReason.OTHER_LIST, RowReason.REPEATED_HEADER}
SEALED_PATTERN = re.compile(
    r"\b(box|boosters?|displays?|etb|coffret|tins?|bundle|collection|packs?|tripack|blisters?|decks?|case|pok[eé]box)\b",
    re.IGNORECASE,
)


def match_entry(matcher: CardMatcher, entry: Entry) -> CardMatch:
    if entry.exclusion is not None:
        return CardMatch(None, entry.exclusion)
    match = matcher.match_card(entry.reference)
    values = entry.values
    if match.card is not None:
        return (
            match if entry.quantity is not None else CardMatch(None, RowReason.INVALID_QUANTITY, [match.card])
        )
    is_unnumbered = not values[ImportField.NUMBER] and not match.suggestions
    if is_unnumbered and SEALED_PATTERN.search(f"{values[ImportField.NAME]} {values[ImportField.GAME]}"):
        return CardMatch(None, RowReason.SEALED_PRODUCT)
    if match.reason is RowReason.UNKNOWN_SET and JAPANESE_SET_CODE_PATTERN.fullmatch(
        values[ImportField.SET_CODE]
    ):
        return CardMatch(None, RowReason.ASIAN_CARD)
    return match


def match_correction(matcher: CardMatcher, correction: RowCorrection) -> CardMatch:
    if correction.card_id not in matcher.index.cards_by_id:
        raise InvalidRequestError(f"cardId {correction.card_id!r} of a correction is not in the catalogue")
    return CardMatch(matcher.index.cards_by_id[correction.card_id])


def select_variant(matcher: CardMatcher, import_format: ImportFormat, entry: Entry, card_id: str) -> str:
    variants = matcher.index.variants_by_card_id[card_id]
    if import_format.is_verbatim:
        return resolve_verbatim_variant(entry.variant_label, variants)
    reference = entry.reference
    # "Base Set (Shadowless)" and "Prize Pack Series Cards" name a variant.
    resolution = matcher.resolve_set(reference.set_name)
    has_more_precise_tag = resolution.is_mixed and "·" in entry.variant_label
    label = combine_labels(entry.variant_label, () if has_more_precise_tag else resolution.tags)
    # A special print has its own Cardmarket product, and the row needs no label to name it.
    product_variants = [variant for variant in variants if variant.cardmarket_id == reference.cardmarket_id]
    if (
        reference.cardmarket_id is not None
        and len(product_variants) == 1
        and product_variants[0] != variants[0]
    ):
        return product_variants[0].key
    return resolve_variant(label, variants)


def build_row(
    matcher: CardMatcher, import_format: ImportFormat, entry: Entry, correction: RowCorrection | None
) -> ImportRow:
    match = match_correction(matcher, correction) if correction else match_entry(matcher, entry)
    quantity = correction.quantity if correction else entry.quantity
    values = entry.values
    if match.card is not None:
        status = RowStatus.MATCHED
    else:
        status = RowStatus.SKIPPED if match.reason in SKIP_REASONS else RowStatus.UNMATCHED
    trade_text = values[ImportField.TRADE_QUANTITY]
    return ImportRow(
        line_number=entry.line.number,
        status=status,
        reason=match.reason,
        name=values[ImportField.NAME] or values[ImportField.CARD_ID] or values[ImportField.CARDMARKET_ID],
        set_name=values[ImportField.SET] or values[ImportField.SET_CODE],
        number=values[ImportField.NUMBER],
        card_id=match.card.id if match.card else None,
        suggested_card_ids=[card.id for card in match.suggestions],
        quantity=quantity,
        trade_quantity=parse_trade_quantity(trade_text, quantity) if trade_text and quantity else 0,
        variant=select_variant(matcher, import_format, entry, match.card.id)
        if match.card
        else entry.variant_label,
        condition=entry.condition,
        language=entry.language,
        grade=entry.grade,
        is_wanted=entry.is_wanted,
        max_price_eur=entry.max_price_eur,
        unreadable_cells=entry.unreadable_cells,
    )

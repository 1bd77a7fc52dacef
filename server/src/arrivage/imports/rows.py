"""Decides the outcome of each entry of a file."""

import re

from arrivage.core.errors import InvalidRequestError
from arrivage.imports.matching.cards import CardMatch, CardMatcher
from arrivage.imports.matching.variants import combine_labels, resolve_variant, resolve_verbatim_variant
from arrivage.imports.reading.cells import parse_trade_quantity
from arrivage.imports.reading.entries import JAPANESE_SET_CODE_PATTERN, Entry
from arrivage.imports.reading.formats import ImportFormat
from arrivage.imports.schemas import ImportRow, RowCorrection, RowReason, RowStatus

SKIP_REASONS = {RowReason.NOT_OWNED, RowReason.OTHER_LIST, RowReason.REPEATED_HEADER}
SEALED_PATTERN = re.compile(
    r"\b(box|boosters?|displays?|etb|coffret|tins?|bundle|collection|packs?|tripack|blisters?|decks?|case|pok[eé]box)\b",
    re.IGNORECASE,
)


def match_entry(matcher: CardMatcher, entry: Entry) -> CardMatch:
    if entry.exclusion is not None:
        return CardMatch(None, entry.exclusion)
    match = matcher.match_card(entry.reference)
    if match.card is not None:
        has_quantity = entry.details.quantity is not None
        return match if has_quantity else CardMatch(None, RowReason.INVALID_QUANTITY, [match.card])
    cells = entry.cells
    if not cells.number and not match.suggestions and SEALED_PATTERN.search(f"{cells.name} {cells.game}"):
        return CardMatch(None, RowReason.SEALED_PRODUCT)
    if match.reason is RowReason.UNKNOWN_SET and JAPANESE_SET_CODE_PATTERN.fullmatch(cells.set_code):
        return CardMatch(None, RowReason.ASIAN_CARD)
    return match


def match_correction(matcher: CardMatcher, correction: RowCorrection) -> CardMatch:
    if correction.card_id not in matcher.index.cards_by_id:
        raise InvalidRequestError(f"cardId {correction.card_id!r} of a correction is not in the catalogue")
    return CardMatch(matcher.index.cards_by_id[correction.card_id])


def select_variant(matcher: CardMatcher, import_format: ImportFormat, entry: Entry, card_id: str) -> str:
    variants = matcher.index.variants_by_card_id[card_id]
    label, reference = entry.details.variant_label, entry.reference
    if import_format.is_verbatim:
        return resolve_verbatim_variant(label, variants)
    # A special print has its own Cardmarket product, and the row needs no label to name it.
    if reference.cardmarket_id is not None:
        keys = [variant.key for variant in variants if variant.cardmarket_id == reference.cardmarket_id]
        if len(keys) == 1 and keys[0] != variants[0].key:
            return keys[0]
    # "Base Set (Shadowless)" and "Prize Pack Series Cards" name a variant.
    resolution = matcher.resolve_set(reference.set_name)
    if resolution.tags and not (resolution.is_mixed and "·" in label):
        label = combine_labels(label, resolution.tags)
    return resolve_variant(label, variants)


def build_row(
    matcher: CardMatcher, import_format: ImportFormat, entry: Entry, correction: RowCorrection | None
) -> ImportRow:
    cells, details = entry.cells, entry.details
    card, reason, suggestions = (
        match_correction(matcher, correction) if correction else match_entry(matcher, entry)
    )
    quantity = correction.quantity if correction else details.quantity
    if card is not None:
        status = RowStatus.MATCHED
    else:
        status = RowStatus.SKIPPED if reason in SKIP_REASONS else RowStatus.UNMATCHED
    trade_text = details.trade_text
    return ImportRow(
        line_number=entry.line_number,
        status=status,
        reason=reason,
        name=cells.name or cells.card_id or cells.cardmarket_id,
        set_name=cells.set or cells.set_code,
        number=cells.number,
        card_id=card.id if card else None,
        suggested_card_ids=[suggestion.id for suggestion in suggestions],
        quantity=quantity,
        trade_quantity=parse_trade_quantity(trade_text, quantity) if trade_text and quantity else 0,
        variant=select_variant(matcher, import_format, entry, card.id) if card else details.variant_label,
        condition=details.condition,
        language=details.language,
        grade=details.grade,
        is_wanted=details.is_wanted,
        max_price_eur=details.max_price_eur,
        unreadable_cells=details.unreadable_cells,
    )

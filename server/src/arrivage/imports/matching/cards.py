"""Finds the card of a row. A row that fits no card, or several, is never guessed."""

from collections import Counter
from collections.abc import Iterable, Sequence
from functools import cache
from typing import NamedTuple

from rapidfuzz import fuzz

from arrivage.cards.catalogue import CatalogueCard, CatalogueSet
from arrivage.imports.matching.index import MatchingIndex
from arrivage.imports.matching.names import CardNumber, build_number_key
from arrivage.imports.matching.set_aliases import UNNUMBERED_ENERGY_IDS
from arrivage.imports.matching.sets import SetResolution, is_promo_set, is_reprint_set
from arrivage.imports.schemas import RowReason

MIN_NAME_SIMILARITY = 80
MAX_SUGGESTION_COUNT = 5
MIN_ROWS_TO_INFER_SET = 5
MIN_SHARE_TO_INFER_SET = 0.9


class CardReference(NamedTuple):
    card_id: str
    cardmarket_id: int | None
    set_name: str
    number: CardNumber
    name_key: str


class CardMatch(NamedTuple):
    card: CatalogueCard | None
    reason: RowReason | None = None
    suggestions: Sequence[CatalogueCard] = ()


class CardMatcher:
    """Matches the rows of one file, and caches what they repeat."""

    def __init__(self, index: MatchingIndex) -> None:
        self.index = index
        self.resolve_set = cache(index.set_index.resolve_set)
        self.match_card = cache(self._match_card)

    def infer_set_id(self, references: Sequence[CardReference]) -> str:
        """Return the only set that fits nearly all the rows of a per-set file, or an empty string."""
        unique_references = set(references)
        counts = Counter(
            card.set_id
            for reference in unique_references
            for card in self._list_numbered_namesakes(reference)
        )
        min_count = max(MIN_ROWS_TO_INFER_SET, len(unique_references) * MIN_SHARE_TO_INFER_SET)
        set_ids = [set_id for set_id, count in counts.items() if count >= min_count]
        return set_ids[0] if len(set_ids) == 1 else ""

    def _match_card(self, reference: CardReference) -> CardMatch:
        resolution = self.resolve_set(reference.set_name)
        # A printed total, or a prefix such as "SWSH", stands in for the set.
        if not reference.set_name and (reference.number.denominator or reference.number.key[:1].isalpha()):
            resolution = SetResolution(tuple(self.index.sets), is_mixed=True)
        cards = self._find_by_card_id(reference) or self._find_by_number(reference, resolution)
        if len(cards) != 1 and reference.cardmarket_id is not None:
            cards = self._find_by_cardmarket_id(reference, reference.cardmarket_id)
        elif not cards:
            cards = self._find_by_name(reference, resolution)
        if len(cards) == 1:
            return CardMatch(cards[0])
        if cards:
            return CardMatch(None, RowReason.AMBIGUOUS, cards[:MAX_SUGGESTION_COUNT])
        return self._explain_failure(reference, resolution)

    def _find_by_card_id(self, reference: CardReference) -> list[CatalogueCard]:
        if not reference.card_id:
            return []
        if card := self.index.cards_by_id.get(reference.card_id):
            return self._filter_by_name([card], reference)
        # Other apps spell the set differently: "sv35-25" is "sv03.5-025".
        set_code, _, number = reference.card_id.rpartition("-")
        cards = self._list_numbered_cards(self.resolve_set(set_code).set_ids, build_number_key(number))
        return self._filter_by_name(cards, reference)

    def _find_by_cardmarket_id(self, reference: CardReference, cardmarket_id: int) -> list[CatalogueCard]:
        card_ids = sorted(self.index.card_ids_by_cardmarket_id.get(cardmarket_id, ()))
        cards = [self.index.cards_by_id[card_id] for card_id in card_ids]
        return cards if len(cards) > 1 else self._filter_by_name(cards, reference)

    def _find_by_number(self, reference: CardReference, resolution: SetResolution) -> list[CatalogueCard]:
        number = reference.number
        if resolution.is_mixed:
            return [
                card
                for card in self._list_numbered_namesakes(reference)
                if card.set_id in resolution.set_ids and number.denominator in self._list_denominators(card)
            ]
        if not reference.name_key and (resolution.is_approximate or number.is_date):
            return []
        cards = [
            card
            for card in self._list_numbered_cards(resolution.set_ids, number.key)
            if number.denominator in self._list_denominators(card)
            or is_promo_set(self.index.sets[card.set_id])
            or not number.key.isdigit()
        ]
        return self._filter_by_name(cards, reference) or self._find_in_related_sets(reference, resolution)

    def _find_in_related_sets(
        self, reference: CardReference, resolution: SetResolution
    ) -> list[CatalogueCard]:
        """Apps file promos and Energy cards under the set sold with them, and stamped prints under promos."""
        named_sets = [self.index.sets[set_id] for set_id in resolution.set_ids]
        series_ids = {card_set.series_id for card_set in named_sets}
        denominator = reference.number.denominator
        cards = []
        for card in self._list_numbered_namesakes(reference):
            card_set = self.index.sets[card.set_id]
            if denominator is None:
                is_promo = is_promo_set(card_set) and not card.number.isdigit()
                is_related = is_promo or card_set.name_en.endswith(" Energy")
            else:
                is_related = denominator == card_set.official_card_count and any(
                    map(is_promo_set, named_sets)
                )
            if is_related and card_set.series_id in series_ids:
                cards.append(card)
        return cards

    def _find_by_name(self, reference: CardReference, resolution: SetResolution) -> list[CatalogueCard]:
        """A name identifies a card in a known set when the row has no number, or that of a reprint."""
        if resolution.is_mixed or resolution.is_approximate or reference.number.is_date:
            return []
        cards = [card for card in self._list_namesakes(reference) if card.set_id in resolution.set_ids]
        if reference.number.key:
            reprints = [card for card in cards if is_reprint_set(self.index.sets[card.set_id])]
            # Without a denominator, the number can be a typo for a namesake of the parent set.
            return reprints if reference.number.denominator or reprints == cards else []
        # A set's packs also hold unnumbered Energy cards, which are not its numbered ones.
        return [
            card for card in cards if not card.name_en.endswith("Energy") or card.id in UNNUMBERED_ENERGY_IDS
        ]

    def _list_numbered_cards(self, set_ids: Sequence[str], number_key: str) -> list[CatalogueCard]:
        cards = []
        for set_id in set_ids:
            card_set = self.index.sets[set_id]
            card = self.index.cards_by_number.get((set_id, number_key))
            if is_reprint_set(card_set):
                # Digits alone are the number of an original print, not the catalogue's.
                card = None if number_key.isdigit() and set_id != set_ids[0] else card
            elif card is None and set_id == set_ids[0]:
                card = self._find_by_prefixed_number(card_set, number_key)
            if card:
                cards.append(card)
        return cards

    def _find_by_prefixed_number(self, card_set: CatalogueSet, number_key: str) -> CatalogueCard | None:
        """In the set that the row names, "68" is SWSH068, and "SVP FR 056" is 056."""
        prefixed_key = self.index.number_prefixes.get(card_set.id, "") + number_key
        bare_key = number_key.removeprefix(card_set.abbreviation or "").removeprefix("EN").removeprefix("FR")
        cards = self.index.cards_by_number
        return cards.get((card_set.id, prefixed_key)) or cards.get((card_set.id, bare_key))

    def _list_denominators(self, card: CatalogueCard) -> tuple[int | None, ...]:
        card_set = self.index.sets[card.set_id]
        return None, card_set.official_card_count, card_set.card_count

    def _list_namesakes(self, reference: CardReference) -> list[CatalogueCard]:
        return self.index.cards_by_name.get(reference.name_key, [])

    def _list_numbered_namesakes(self, reference: CardReference) -> list[CatalogueCard]:
        number_keys = self.index.number_keys
        return [
            card for card in self._list_namesakes(reference) if number_keys[card.id] == reference.number.key
        ]

    def _filter_by_name(
        self, cards: Iterable[CatalogueCard], reference: CardReference
    ) -> list[CatalogueCard]:
        return [card for card in cards if not reference.name_key or self._has_name(card, reference.name_key)]

    def _has_name(self, card: CatalogueCard, name_key: str) -> bool:
        card_keys = self.index.name_keys[card.id]
        if name_key in card_keys:
            return True
        namesakes = self.index.cards_by_name.get(name_key, [])
        # "Pikachu" stands for "Pikachu-ex" only in a set that has no plain Pikachu.
        if any(namesake.set_id == card.set_id for namesake in namesakes):
            return False
        words = set(name_key.split())
        if any(words <= set(key.split()) for key in card_keys):
            return True
        # "Pikachu VMAX" is not "Pikachu", nor "Latias" a typo for "Latios": each names another card.
        return not namesakes and any(
            words >= set(key.split()) or fuzz.ratio(name_key, key) >= MIN_NAME_SIMILARITY for key in card_keys
        )

    def _explain_failure(self, reference: CardReference, resolution: SetResolution) -> CardMatch:
        number = reference.number
        set_ids = () if resolution.is_mixed else resolution.set_ids
        numbered_cards = self._list_numbered_cards(set_ids, number.key)
        if number.is_date:
            reason = RowReason.NUMBER_IS_DATE
        elif reference.cardmarket_id is not None or (reference.card_id and not reference.set_name):
            reason = RowReason.UNKNOWN_CARD
        elif not resolution.set_ids:
            reason = RowReason.UNKNOWN_SET
        elif not number.key:
            reason = RowReason.MISSING_NUMBER
        elif numbered_cards and not self._filter_by_name(numbered_cards, reference):
            reason = RowReason.NAME_MISMATCH
        else:
            reason = RowReason.UNKNOWN_CARD
        suggestions = sorted(
            dict.fromkeys([*self._list_namesakes(reference), *numbered_cards]),
            key=lambda card: (
                card.set_id not in set_ids,
                reference.name_key not in self.index.name_keys[card.id],
                self.index.number_keys[card.id] != number.key,
            ),
        )
        return CardMatch(None, reason, suggestions[:MAX_SUGGESTION_COUNT])

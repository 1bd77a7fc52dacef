import re
from collections import defaultdict
from functools import cache

from arrivage.cards.catalogue import Catalogue, CatalogueCard, CatalogueIndexCache
from arrivage.imports.matching.names import build_name_key, build_number_key
from arrivage.imports.matching.sets import SetIndex

NUMBER_PREFIX_PATTERN = re.compile(r"^[A-Z]+(?=\d)")


class MatchingIndex:
    """The catalogue by each key that a row can give."""

    def __init__(self, catalogue: Catalogue) -> None:
        self.sets = catalogue.sets
        self.set_index = SetIndex(catalogue.sets)
        self.variants_by_card_id = catalogue.variants_by_card_id
        self.cards_by_id = {card.id: card for card in catalogue.cards}
        self.cards_by_number: dict[tuple[str, str], CatalogueCard] = {}
        self.cards_by_name: dict[str, list[CatalogueCard]] = defaultdict(list)
        self.name_keys: dict[str, set[str]] = {}
        self.number_keys: dict[str, str] = {}
        self.card_ids_by_cardmarket_id: dict[int, set[str]] = defaultdict(set)
        get_name_key, get_number_key = cache(build_name_key), cache(build_number_key)
        for card in catalogue.cards:
            self.number_keys[card.id] = get_number_key(card.number)
            self.cards_by_number[card.set_id, self.number_keys[card.id]] = card
            self.name_keys[card.id] = {get_name_key(card.name_fr), get_name_key(card.name_en)}
            for name_key in self.name_keys[card.id]:
                self.cards_by_name[name_key].append(card)
            for variant in catalogue.variants_by_card_id[card.id]:
                if variant.cardmarket_id is not None:
                    self.card_ids_by_cardmarket_id[variant.cardmarket_id].add(card.id)
        self.number_prefixes = self._find_number_prefixes(catalogue)

    def _find_number_prefixes(self, catalogue: Catalogue) -> dict[str, str]:
        """Return the prefix of each set whose numbers all have the same one, such as "SWSH" or "TG"."""
        prefixes = defaultdict(set)
        for card in catalogue.cards:
            match = NUMBER_PREFIX_PATTERN.match(self.number_keys[card.id])
            prefixes[card.set_id].add(match[0] if match else "")
        return {set_id: found.pop() for set_id, found in prefixes.items() if len(found) == 1}


MATCHING_INDEX_CACHE = CatalogueIndexCache(MatchingIndex)

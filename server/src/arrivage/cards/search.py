"""Card search over an in-memory inverted index. Each query word must match a name, set or number."""

import re
from bisect import bisect_left
from collections import defaultdict
from functools import cache

import numpy as np
from numpy.typing import NDArray
from rapidfuzz import process
from rapidfuzz.distance import OSA

from arrivage.cards.catalogue import Catalogue, CatalogueIndexCache, CatalogueSet
from arrivage.cards.numbers import strip_leading_zeros
from arrivage.cards.set_codes import list_set_codes
from arrivage.core.text import normalize_text
from arrivage.core.unit_of_work import UnitOfWork

NAME_WEIGHT = 10.0
NUMBER_WEIGHT = 8.0
SET_CODE_WEIGHT = 9.0
SET_NAME_WEIGHT = 6.0
PREFIX_FACTOR = 0.7
TYPO_FACTOR = 0.5
EXACT_NAME_BONUS = 5.0
MAX_QUERY_WORDS = 10
MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 7
FRACTION_PATTERN = re.compile(r"(?<=\d)\s*/\s*[A-Za-z]*(\d{1,4})\b")

Scores = NDArray[np.float32]


def split_words(text: str) -> list[str]:
    """Leading zeros are dropped, so TG05 and tg5 are the same word."""
    return strip_leading_zeros(normalize_text(text)).split()


def weigh_set_words(card_set: CatalogueSet) -> dict[str, float]:
    codes = " ".join(list_set_codes(card_set))
    names = f"{card_set.name_fr} {card_set.name_en}"
    # The digits of "sv03.5" must not outrank a card number.
    code_weights = {word: 1.0 if word.isdigit() else SET_CODE_WEIGHT for word in split_words(codes)}
    name_weights = {
        word: SET_CODE_WEIGHT if word.isdigit() else SET_NAME_WEIGHT for word in split_words(names)
    }
    return name_weights | code_weights


class SearchIndex:
    def __init__(self, catalogue: Catalogue) -> None:
        split_cached = cache(split_words)
        set_words = {set_id: weigh_set_words(card_set) for set_id, card_set in catalogue.sets.items()}
        postings: dict[str, dict[int, float]] = defaultdict(dict)
        self.indexes_by_name: dict[str, list[int]] = defaultdict(list)
        for index, card in enumerate(catalogue.cards):
            for word, weight in set_words[card.set_id].items():
                postings[word][index] = weight
            for word in split_cached(card.number):
                postings[word][index] = NUMBER_WEIGHT + postings[word].get(index, 0) / 4
            for words in (split_cached(card.name_fr), split_cached(card.name_en)):
                self.indexes_by_name[" ".join(words)].append(index)
                for word in (*words, "".join(words)):
                    postings[word][index] = NAME_WEIGHT
        self.card_ids = [card.id for card in catalogue.cards]
        self.denominators = np.array(
            [catalogue.sets[card.set_id].official_card_count for card in catalogue.cards]
        )
        self.words = sorted(postings)
        self.alphabetic_words = [word for word in self.words if word.isalpha()]
        # The postings of consecutive words are contiguous, so a prefix is one slice.
        self.offsets = np.cumsum([0, *(len(postings[word]) for word in self.words)])
        self.card_indexes = np.array([index for word in self.words for index in postings[word]], np.intp)
        self.weights = np.array(
            [weight for word in self.words for weight in postings[word].values()], np.float32
        )

    def find_card_ids(self, query: str, limit: int) -> list[str]:
        fraction = FRACTION_PATTERN.search(query)
        words = split_words(FRACTION_PATTERN.sub(" ", query))[:MAX_QUERY_WORDS]
        if not words:
            return []
        total_scores = self._score_words(words, always_allow_typos=False)
        if not total_scores.any():
            total_scores = self._score_words(words, always_allow_typos=True)
        if fraction:
            has_denominator = self.denominators == int(fraction[1])
            if total_scores[has_denominator].any():
                total_scores *= has_denominator
        matches = np.flatnonzero(total_scores)
        ranked_matches = matches[np.argsort(-total_scores[matches], kind="stable")]
        return [self.card_ids[index] for index in ranked_matches[:limit]]

    def _score_words(self, words: list[str], *, always_allow_typos: bool) -> Scores:
        word_scores = np.stack([self._score_word(word, always_allow_typos) for word in words])
        total_scores: Scores = word_scores.sum(axis=0)
        total_scores[self.indexes_by_name.get(" ".join(words), [])] += EXACT_NAME_BONUS
        total_scores *= word_scores.all(axis=0)
        return total_scores

    def _score_word(self, word: str, always_allow_typos: bool) -> Scores:
        scores = np.zeros(len(self.card_ids), np.float32)
        self._add_scores(scores, word, word + " ", 1)
        if not word.isdigit():
            self._add_scores(scores, word, word + "~", PREFIX_FACTOR)
        if (
            word.isalpha()
            and len(word) >= MIN_LENGTH_FOR_ONE_TYPO
            and (always_allow_typos or not scores.any())
        ):
            max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
            for similar_word, distance, _ in process.extract(
                word, self.alphabetic_words, scorer=OSA.distance, score_cutoff=max_distance, limit=10
            ):
                self._add_scores(scores, similar_word, similar_word + " ", TYPO_FACTOR / max(distance, 1))
        return scores

    def _add_scores(self, scores: Scores, first_word: str, end_word: str, factor: float) -> None:
        """Score the cards of the indexed words in the range [first_word, end_word)."""
        start, end = (self.offsets[bisect_left(self.words, word)] for word in (first_word, end_word))
        np.maximum.at(scores, self.card_indexes[start:end], self.weights[start:end] * factor)


SEARCH_INDEX_CACHE = CatalogueIndexCache(SearchIndex)


async def find_card_ids(work: UnitOfWork, query: str, limit: int) -> list[str]:
    return (await SEARCH_INDEX_CACHE.get_index(work)).find_card_ids(query, limit)

import cv2
import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from arrivage.scans.distortions import Distortion, distort_photo
from arrivage.scans.recognition.geometry import CARD_CORNERS, get_reading_order
from arrivage.scans.recognition.recognizer import CONFIDENCE_THRESHOLD, ScanMode, recognize_cards
from tests.factories.scans import build_index, draw_card, draw_page, draw_single, open_index, save_reference

UNIQUE_IDS = [f"unique-{number}" for number in range(10)]
ORIGINAL = draw_card("reprinted", "014/165")
REPRINT = draw_card("reprinted", "207/091")


@pytest.fixture(scope="module")
def index(tmp_path_factory):
    directory = tmp_path_factory.mktemp("cards")
    references = [save_reference(directory, card_id, draw_card(card_id)) for card_id in UNIQUE_IDS]
    references += [
        save_reference(directory, "original", ORIGINAL),
        save_reference(directory, "reprint", REPRINT, set_id="second"),
        save_reference(directory, "with-image", draw_card("with-image")),
    ]
    build_index(directory, references, [["original", "reprint"], ["with-image", "without-image"]])
    return open_index(directory)


def recognize_single(index, photo):
    [result] = recognize_cards(index, photo, ScanMode.SINGLE)
    return result


def recognize_page_ids(index, photo):
    return [result.card_id for result in recognize_cards(index, photo, ScanMode.PAGE)]


def hide_number(card):
    return np.vstack([card[:385], np.broadcast_to(card[384], (35, *card.shape[1:]))])


@pytest.mark.parametrize("distortion", Distortion)
def test_single_card_is_recognized_with_confidence(index, distortion):
    photo = distort_photo(draw_single(draw_card("unique-3")), distortion, np.random.default_rng(1))

    result = recognize_single(index, photo)

    assert result.card_id == "unique-3"
    assert result.confidence >= CONFIDENCE_THRESHOLD


def test_card_under_glare_is_recognized(index):
    photo = cv2.circle(draw_single(draw_card("unique-3")), (230, 210), 55, (255, 255, 255), cv2.FILLED)

    assert recognize_single(index, photo).card_id == "unique-3"


def test_outline_follows_the_corners_of_the_card(index):
    photo = draw_single(draw_card("unique-3"))

    corners = np.array(recognize_single(index, photo).outline) * photo.shape[1::-1]

    assert corners == pytest.approx(np.array([(58, 58), (358, 58), (358, 478), (58, 478)]), abs=4)


def test_sideways_page_is_read_as_if_upright(index):
    page = draw_page([draw_card(card_id) for card_id in UNIQUE_IDS[:9]])

    assert recognize_page_ids(index, cv2.rotate(page, cv2.ROTATE_90_CLOCKWISE)) == UNIQUE_IDS[:9]


def test_page_skips_empty_pockets_and_repeats_duplicates(index):
    first, second = draw_card("unique-1"), draw_card("unique-2")

    card_ids = recognize_page_ids(index, draw_page([first, first, None, None, second, first]))

    assert card_ids == ["unique-1", "unique-1", "unique-2", "unique-1"]


def test_page_returns_at_most_nine_cards(index):
    page = draw_page([draw_card(card_id) for card_id in UNIQUE_IDS], column_count=4)

    assert len(recognize_page_ids(index, page)) == 9


def test_single_mode_returns_the_central_card(index):
    photo = draw_page([draw_card(card_id) for card_id in UNIQUE_IDS[:3]])

    assert recognize_single(index, photo).card_id == "unique-1"


@pytest.mark.parametrize(("card", "expected_id"), [(ORIGINAL, "original"), (REPRINT, "reprint")])
def test_collector_number_establishes_the_print(index, card, expected_id):
    result = recognize_single(index, draw_single(card))

    assert result.card_id == expected_id
    assert result.confidence >= CONFIDENCE_THRESHOLD


def test_hidden_collector_number_leaves_both_prints_open(index):
    result = recognize_single(index, draw_single(hide_number(REPRINT)))

    assert {result.card_id, *result.alternative_ids} == {"original", "reprint"}
    assert result.confidence < CONFIDENCE_THRESHOLD


def test_set_of_the_page_ranks_undecided_prints(index):
    page = draw_page([draw_card("unique-1"), draw_card("unique-2"), hide_number(REPRINT)])

    assert recognize_page_ids(index, page)[2] == "original"


def test_sibling_print_without_image_caps_the_confidence(index):
    result = recognize_single(index, draw_single(draw_card("with-image")))

    assert result.confidence < CONFIDENCE_THRESHOLD
    assert result.alternative_ids == ["without-image"]


def test_unknown_artwork_in_a_known_frame_is_not_recognized(index):
    assert recognize_cards(index, draw_single(draw_card("unknown")), ScanMode.SINGLE) == []


@pytest.mark.parametrize("shape", [(1, 1, 3), (60, 2400, 3), (400, 300, 3)])
def test_blank_photo_has_no_card(index, shape):
    assert recognize_page_ids(index, np.full(shape, 128, np.uint8)) == []


@settings(max_examples=40)
@given(angle=st.floats(0, 360), cells=st.lists(st.integers(0, 8), min_size=1, unique=True))
def test_reading_order_holds_at_any_rotation(angle, cells):
    rotation = cv2.getRotationMatrix2D((0, 0), angle, 1)[:, :2]
    outlines = [(CARD_CORNERS + np.array([cell % 3 * 280, cell // 3 * 380])) @ rotation for cell in cells]

    assert [cells[position] for position in get_reading_order(outlines)] == sorted(cells)

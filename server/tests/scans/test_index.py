import pytest

from arrivage.scans.recognition.index import find_current_generation
from arrivage.scans.recognition.index_builder import IndexUpdate
from arrivage.scans.recognition.recognizer import ScanMode, recognize_cards
from tests.factories.scans import build_index, draw_card, draw_single, open_index, save_reference


@pytest.fixture
def references(tmp_path):
    references = [save_reference(tmp_path, name, draw_card(name)) for name in ("a", "b", "c")]
    build_index(tmp_path, references)
    return references


def recognize_artwork(index, artwork):
    results = recognize_cards(index, draw_single(draw_card(artwork)), ScanMode.SINGLE)
    return [result.card_id for result in results]


def test_new_card_is_added_without_processing_the_others(tmp_path, references):
    update = build_index(tmp_path, [*references, save_reference(tmp_path, "d", draw_card("d"))])

    assert update == IndexUpdate(image_count=4, extracted_count=1)
    assert recognize_artwork(open_index(tmp_path), "d") == ["d"]


def test_unchanged_catalogue_keeps_the_generation(tmp_path, references):
    generation = find_current_generation(tmp_path / "index")

    build_index(tmp_path, references)

    assert find_current_generation(tmp_path / "index") == generation


def test_replaced_image_is_indexed_again(tmp_path, references):
    save_reference(tmp_path, "a", draw_card("corrected"))

    build_index(tmp_path, references)

    assert recognize_artwork(open_index(tmp_path), "corrected") == ["a"]


def test_removed_card_is_no_longer_recognized(tmp_path, references):
    build_index(tmp_path, references[1:])

    assert recognize_artwork(open_index(tmp_path), "a") == []


def test_catalogue_that_outgrows_the_quantizer_is_indexed_from_scratch(tmp_path, references):
    additions = [save_reference(tmp_path, name, draw_card(name)) for name in "defghij"]

    assert build_index(tmp_path, references + additions).extracted_count == 10


def test_unreadable_image_is_left_out(tmp_path, references):
    (tmp_path / "b.png").write_bytes(b"not an image")

    assert build_index(tmp_path, references).image_count == 2


def test_open_index_survives_the_deletion_of_its_generation(tmp_path, references):
    index, generation = open_index(tmp_path), find_current_generation(tmp_path / "index")

    build_index(tmp_path, references[:2])
    build_index(tmp_path, references[:1])

    assert not generation.exists()
    assert recognize_artwork(index, "c") == ["c"]


def test_interrupted_update_leaves_the_published_index(tmp_path, references, monkeypatch):
    def fail_to_write(*_):
        raise OSError("No space left on device")

    monkeypatch.setattr("numpy.save", fail_to_write)
    with pytest.raises(OSError, match="No space"):
        build_index(tmp_path, references[1:])

    assert recognize_artwork(open_index(tmp_path), "a") == ["a"]

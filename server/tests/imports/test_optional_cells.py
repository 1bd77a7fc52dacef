import pytest

from tests.support.import_files import analyze_lines, match_line

WANT_HEADER = "set;number;wanted;max price"
COUNT_HEADER = "Série;Numéro;Normale;Reverse;Quantité"


def match_cell(header, text):
    return match_line(f"151;25;2;{text}", header=f"set;number;quantity;{header}")


def list_unreadable_cells(row):
    return [(cell.field, cell.text) for cell in row.unreadable_cells]


@pytest.mark.parametrize(
    ("header", "text", "expected_field"),
    [
        ("État", "Correct", "condition"),
        ("Langue", "VO", "language"),
        ("Gradation", "PSA", "grade"),
        ("À échanger", "peut-être", "trade_quantity"),
        ("Reverse", "3", "is_reverse"),
    ],
)
def test_unreadable_cell_is_reported(header, text, expected_field):
    assert list_unreadable_cells(match_cell(header, text)) == [(expected_field, text)]


@pytest.mark.parametrize(
    ("header", "text", "attribute", "expected_value"),
    [
        ("État", "Excellent (EX)", "condition", "EX"),
        ("Langue", "-", "language", None),
        ("Langue", "other", "language", "other"),
        ("Gradation", "Ungraded", "grade", ""),
        ("Gradation", "PCA 10+", "grade", "PCA 10+"),
        ("À échanger", "✅", "trade_quantity", 2),
        ("Reverse", "Reverse", "variant", "reverse"),
        ("Reverse", "non", "variant", "normal"),
        ("Liste", "Manquantes", "is_wanted", True),
        ("Liste", "Non recherchée", "is_wanted", False),
    ],
)
def test_readable_cell_is_kept_without_a_warning(header, text, attribute, expected_value):
    row = match_cell(header, text)

    assert (getattr(row, attribute), row.unreadable_cells) == (expected_value, [])


@pytest.mark.parametrize("price", ["1250.5", "1 250,50 €", "€1,250.50", "1.250,50", "1250,5 euros"])
def test_maximum_price_is_read_in_any_notation(price):
    assert match_line(f"151;25;oui;{price}", WANT_HEADER).max_price_eur == 1250.5


@pytest.mark.parametrize("price", ["$10", "dix", "0,125", "-5", "2000000"])
def test_unreadable_maximum_price_is_reported(price):
    row = match_line(f"151;25;oui;{price}", WANT_HEADER)

    assert (row.max_price_eur, list_unreadable_cells(row)) == (None, [("max_price", price)])


def test_checklist_imports_only_the_checked_cards():
    rows = analyze_lines("Série;Numéro;Possédée", "151;25;oui", "151;1;non").rows

    assert [(row.status, row.quantity) for row in rows] == [("matched", 1), ("skipped", 0)]


def test_spreadsheet_with_a_count_per_variant_gives_a_row_for_each():
    rows = analyze_lines(COUNT_HEADER, "151;25;2;x;3").rows

    assert [(row.variant, row.quantity) for row in rows] == [("normal", 2), ("reverse", 1)]


def test_variant_counts_that_contradict_the_quantity_are_reported():
    assert match_line("151;25;x;;3", COUNT_HEADER).reason == "invalid_quantity"

import csv
import io
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from arrivage.core.errors import ApiError
from arrivage.imports.schemas import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.support.import_files import GENERIC_HEADER, analyze_content, analyze_lines, get_outcome, match_line

CLEAN_ROWS = [
    ["Série", "Numéro", "Nom", "Quantité"],
    ["Mascarade Crépusculaire", "044/167", "Poissirène", "2"],
    ["Éclipse Cosmique", "156/236", "Arceus, Dialga et Palkia GX", "1"],
    ["Série inconnue", "1", "Bœuf d’été", "1"],
]


@given(
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    delimiter=st.sampled_from(",;\t"),
    line_ending=st.sampled_from(["\n", "\r\n", "\r"]),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    has_separator_line=st.booleans(),
    title_rows=st.sampled_from([[], [["Ma collection, 2027"], []], [["Ma collection", "", "", ""]]]),
    blank_rows=st.sampled_from([[], [[]], [["", "", "", ""]]]),
)
def test_spreadsheet_forms_give_the_clean_result(
    encoding, delimiter, line_ending, quoting, has_separator_line, title_rows, blank_rows
):
    buffer = io.StringIO()
    buffer.write(f"sep={delimiter}{line_ending}" if has_separator_line else "")
    writer = csv.writer(buffer, delimiter=delimiter, lineterminator=line_ending, quoting=quoting)
    writer.writerows([*title_rows, *CLEAN_ROWS[:2], *blank_rows, *CLEAN_ROWS[2:], *blank_rows])

    rows = analyze_content(buffer.getvalue().encode(encoding)).rows

    assert [(get_outcome(row), row.quantity, row.name) for row in rows] == [
        ("sv06-044", 2, "Poissirène"),
        ("sm12-156", 1, "Arceus, Dialga et Palkia GX"),
        ("unknown_set", 1, "Bœuf d’été"),
    ]


@given(st.text("€♀♂☆δéœ’ポ", min_size=1), st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]))
def test_unicode_file_is_never_read_as_windows_1252(name, encoding):
    assert analyze_content(f"set;name\n151;{name}".encode(encoding)).rows[0].name == name


def test_quoted_delimiter_stays_in_the_name():
    row = match_line('Éclipse Cosmique,156/236,"Arceus, Dialga et Palkia GX",1', "set,number,name,quantity")

    assert (row.card_id, row.quantity) == ("sm12-156", 1)


def test_line_numbers_count_title_and_blank_lines():
    assert analyze_lines("Title", "", GENERIC_HEADER, "", "151;25;Pikachu;1").rows[0].line_number == 5


def test_repeated_header_is_skipped():
    assert match_line(GENERIC_HEADER).reason == "repeated_header"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "import_file_empty"),
        (b"\xef\xbb\xbf\r\n \r\n", "import_file_empty"),
        (GENERIC_HEADER.encode(), "import_file_empty"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "import_not_csv"),
        (b"%PDF-1.7\n1 0 obj", "import_not_csv"),
        (b'[{"set": "151", "number": 25}]', "import_not_csv"),
        (b"Shopping list\nSleeves\nBinder", "import_not_csv"),
        (b"<!DOCTYPE html><html>", "import_not_csv"),
        (b"PK\x03\x04\x14\x00", "import_workbook_or_archive"),
        (b'set;number;name\n151;25;"Pikachu\n151;1;Bulbizarre', "import_csv_malformed"),
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), "import_file_too_large", id="too large"),
        pytest.param(
            b"set;number\n" + b"151;25\n" * (MAX_ROW_COUNT + 1), "import_too_many_rows", id="too long"
        ),
    ],
)
def test_unusable_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(ApiError) as error:
        analyze_content(content)

    assert error.value.code == expected_code


def test_unknown_header_asks_for_the_columns():
    analysis = analyze_lines("Boîte;Repère;Bestiole", "151;25;Pikachu")

    assert (analysis.needs_columns, analysis.columns.has_header, analysis.rows) == (True, True, [])


def test_first_row_of_a_file_without_a_header_is_imported():
    lines = ["151;25;Pikachu", "151;1;Bulbizarre"]
    has_header = analyze_lines(*lines).columns.has_header

    rows = analyze_lines(*lines, columns={"fields": ["set", "number", "name"], "has_header": has_header}).rows

    assert [row.card_id for row in rows] == ["sv03.5-025", "sv03.5-001"]


@given(st.lists(st.lists(st.text(st.characters(min_codepoint=32, codec="utf-8")), max_size=6), max_size=8))
def test_every_row_is_counted_once(rows):
    buffer = io.StringIO()
    header = ["name", "set", "number", "quantity", "variant", "grade", "id"]
    csv.writer(buffer).writerows([header, ["Pikachu", "151", "25", "1"], *(["x", *row] for row in rows)])

    counts = analyze_content(buffer.getvalue().encode("utf-8-sig")).count_rows()

    assert counts.matched_count + counts.unmatched_count + counts.skipped_count == len(rows) + 1


def test_card_row_that_holds_header_words_is_not_the_header():
    analysis = analyze_lines("Pokémon;151;1;Holo", "Pokémon;151;25;Reverse")

    assert (analysis.table.first_line.number, analysis.columns.has_header) == (1, False)


@given(st.binary(max_size=200))
def test_any_bytes_give_a_preview_or_a_refusal(content):
    with suppress(ApiError):
        assert analyze_content(content).columns.fields

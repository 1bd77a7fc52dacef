import pytest

from tests.support.import_files import analyze_lines, get_outcome, match_line


@pytest.mark.parametrize(
    ("line", "expected_id"),
    [
        ("SV: 151;025/165;Pikachu;1", "sv03.5-025"),
        ("Scarlet & Violet 151;025/165;Pikachu;1", "sv03.5-025"),
        ("ecarlate et violet;001;POMDEPIK;1", "sv01-001"),
        ("SV01: Scarlet & Violet Base Set;1;Pineco;1", "sv01-001"),
        ("EV06 Mascarade Crépusculaire;44;Poissirène;1", "sv06-044"),
        ("Mascarade Crepusculair;44;Poissirène;1", "sv06-044"),
        ("TWM;44;;1", "sv06-044"),
        ("EV3.5;25;;1", "sv03.5-025"),
        ("Base Set (Unlimited);4;Charizard;1", "base1-4"),
        ("Promos Écarlate et Violet;056;Dracaufeu ex;1", "svp-056"),
        ("Énergies Écarlate et Violet;001;Énergie Plante de base;1", "sve-001"),
        ("Promo McDonald's 2021;25/25;Pikachu;1", "2021swsh-25"),
        ("SL Kit du Dresseur (Lougaroc);16/30;Lougaroc;1", "tk-sm-l-16"),
        ("SM Trainer Kit: Lycanroc & Alolan Raichu;16;Lycanroc;1", "tk-sm-l-16"),
        ("McDo 2021;25;Pikachu;1", "2021swsh-25"),
        ("Base Set 1st Edition;4;Charizard;1", "base1-4"),
        ("HS : Triomphe;1/102;Galeking;1", "hgss4-1"),
    ],
)
def test_set_name_of_another_app_is_resolved(line, expected_id):
    assert match_line(line).card_id == expected_id


@pytest.mark.parametrize(
    ("line", "expected_id"),
    [
        ("Promos Épée et Bouclier;SWSH068;Ronflex;1", "swshp-SWSH068"),
        ("Promos Épée et Bouclier;68;Ronflex;1", "swshp-SWSH068"),
        ("SV Black Star Promos;SVP 056;Charizard ex;1", "svp-056"),
        ("Promos Écarlate et Violet;SVP FR 056;Dracaufeu ex;1", "svp-056"),
        ("Promos Épée et Bouclier;SWSH-068;Ronflex;1", "swshp-SWSH068"),
        (";SWSH068;Ronflex;1", "swshp-SWSH068"),
        ("Stars Étincelantes;TG05/TG30;Zekrom;1", "swsh9tg-TG05"),
        ("Brilliant Stars Trainer Gallery;TG05/TG30;Zekrom;1", "swsh9tg-TG05"),
        ("Stars Étincelantes;5;;1", "swsh9-005"),
        ("151;#025 / 165;Pikachu;1", "sv03.5-025"),
        ('151;="025";Pikachu;1', "sv03.5-025"),
        ("151;25.0;Pikachu;1", "sv03.5-025"),
    ],
)
def test_number_is_read_in_any_notation(line, expected_id):
    assert match_line(line).card_id == expected_id


@pytest.mark.parametrize(
    ("line", "expected_id"),
    [
        ("Celebrations;SWSH068;Snorlax;1", "swshp-SWSH068"),
        ("Twilight Masquerade;001;Basic Grass Energy;1", "sve-001"),
        ("Scarlet & Violet Promo;025/165;Pikachu (Stamped);1", "sv03.5-025"),
        ("Miscellaneous Cards & Products;025/165;Pikachu;1", "sv03.5-025"),
    ],
)
def test_card_filed_under_a_related_set_is_found(line, expected_id):
    assert match_line(line).card_id == expected_id


@pytest.mark.parametrize(
    ("line", "expected_outcome"),
    [
        ("151;199;Dracaufeu;1", "sv03.5-199"),
        ("151;25;Pikachou;1", "sv03.5-025"),
        ("151;29;Nidoran F;1", "sv03.5-029"),
        ("151;25;Pikachu - 025/165 (Full Art);1", "sv03.5-025"),
        ("Set de Base;4;Dracaufeu-ex;1", "name_mismatch"),
        ("151;25;Bulbizarre;1", "name_mismatch"),
        ("151;29;Nidoran♂;1", "name_mismatch"),
        ("151;30;Nidorino;1", "name_mismatch"),
    ],
)
def test_number_is_checked_against_the_name(line, expected_outcome):
    assert get_outcome(match_line(line)) == expected_outcome


@pytest.mark.parametrize(
    ("line", "expected_outcome"),
    [("Célébrations;15/102;Florizarre;1", "cel25cc-CC003"), ("Célébrations;15/102;;1", "unknown_card")],
)
def test_reprint_is_never_the_main_set_card_of_its_number(line, expected_outcome):
    assert get_outcome(match_line(line)) == expected_outcome


@pytest.mark.parametrize(
    "line", ["Celebrations: Classic Collection;3;;1", "Brilliant Stars Trainer Gallery;5/172;;1"]
)
def test_printed_number_is_not_taken_for_a_subset_number(line):
    assert match_line(line).card_id is None


def test_unknown_set_is_unmatched_with_suggestions():
    row = match_line("Unknown Set;025;Pikachu;1")

    assert (row.status, row.reason, row.suggested_card_ids[0]) == ("unmatched", "unknown_set", "sv03.5-025")


def test_approximate_set_name_needs_a_card_name():
    assert match_line("Mascarade Crepusculair;44;;1").card_id is None


def test_set_name_with_another_number_is_not_approximate():
    assert match_line("Twilight Masquerade 2;44;Goldeen;1").reason == "unknown_set"


@pytest.mark.parametrize(
    ("line", "expected_outcome"),
    [
        ("Jungle;avr-64;Voltali;1", "base2-4"),
        ("Jungle;Apr-64;Voltali;1", "base2-4"),
        ("Jungle;avr-64;;1", "number_is_date"),
        ("Jungle;01/04/1964;Voltali;1", "number_is_date"),
        ("Jungle;04-déc;Voltali;1", "number_is_date"),
    ],
)
def test_number_turned_into_a_date_is_restored_or_reported(line, expected_outcome):
    assert get_outcome(match_line(line)) == expected_outcome


@pytest.mark.parametrize(
    ("line", "expected_outcome"),
    [
        ("151;;Bulbizarre;1", "sv03.5-001"),
        ("151;;Pikachu;1", "ambiguous"),
        ("Scarlet & Violet;;Lightning Energy;1", "missing_number"),
        ("151;;Coffret Dresseur d’élite;1", "sealed_product"),
    ],
)
def test_row_without_a_number_needs_a_unique_name_in_its_set(line, expected_outcome):
    assert get_outcome(match_line(line)) == expected_outcome


def test_printed_total_identifies_the_set_when_there_is_none():
    assert match_line("025/165;Pikachu", header="numéro;nom").card_id == "sv03.5-025"


def test_set_of_a_per_set_file_is_inferred_from_its_rows():
    lines = ["1;Bulbizarre", "25;Pikachu", "29;Nidoran♀", "30;Nidorina", "199;Dracaufeu-ex"]

    rows = analyze_lines("numéro;nom", *lines).rows

    assert rows[1].card_id == "sv03.5-025"


@pytest.mark.parametrize(
    "line",
    [
        "151;025;Pikachu (JP);1",
        "151;025;Pikachu [Japonais];1",
        "151;025;Pikachu JAP;1",
        "151 (Japanese);025;Pikachu;1",
        "151 (JP);025;Pikachu;1",
        "151 (sv2a);025;Pikachu;1",
        "SV2a: 151;025/165;Pikachu;1",
        "Pokémon Card 151;025/165;Pikachu;1",
        "151;025/SV-P;Pikachu;1",
    ],
)
def test_japanese_card_is_not_matched_to_its_international_print(line):
    assert match_line(line).reason == "asian_card"


def test_zero_quantity_is_skipped_even_in_an_unknown_set():
    counts = analyze_lines("set;number;name;quantity", "Unknown;1;Pikachu;0").count_rows()

    assert (counts.skipped_count, counts.unmatched_count) == (1, 0)


@pytest.mark.parametrize("quantity", ["", "-1", "1,5", "1.000", "deux", "100000", "²"])
def test_bad_quantity_is_reported_with_the_card_as_a_suggestion(quantity):
    row = match_line(f"151;25;Pikachu;{quantity}")

    assert (row.reason, row.suggested_card_ids) == ("invalid_quantity", ["sv03.5-025"])


@pytest.mark.parametrize("quantity", ["2", " 02 ", "2.0", "2,00", "x2"])
def test_quantity_is_read_in_any_notation(quantity):
    assert match_line(f"151;25;Pikachu;{quantity}").quantity == 2


@pytest.mark.parametrize(
    ("card", "label", "expected_variant"),
    [
        ("PRE;59", "Standard", "holo"),
        ("PRE;59", "Normal", "holo"),
        ("PRE;59", "Reverse Holofoil", "reverse"),
        ("PRE;59", "Reverse (Pokéball)", "reverse+pokeball"),
        ("PRE;59", "Master Ball Holo", "reverse+masterball"),
        ("Jungle;4", "1st Edition Holofoil", "holo+1st-edition"),
        ("Base Set (Shadowless);4", "Holofoil", "holo+shadowless"),
        ("Prismatic Evolutions;106/131", "Poké Ball Holo", "Poké Ball Holo"),
        ("151;25", "Inversée", "reverse"),
        ("151;25", "Stamped", "Stamped"),
        ("151;199", "Full Art", "holo"),
        ("Set de Base;4", "Édition 2", "holo"),
        ("Base Set Shadowless;4", "", "holo+shadowless"),
        ("TWM;44", "Reverse", "Reverse"),
    ],
)
def test_variant_is_a_catalogue_key_or_stays_text(card, label, expected_variant):
    row = match_line(f"{card};{label};1", header="Set;Number;Variant;Quantity")

    assert (row.status, row.variant) == ("matched", expected_variant)


def test_variant_after_the_name_is_kept():
    assert match_line("Jungle;4;Voltali holo 1ère édition;1").variant == "holo+1st-edition"


def test_grade_after_the_name_is_kept():
    assert match_line("151;199;Dracaufeu ex PCA 9,5;1").grade == "PCA 9.5"

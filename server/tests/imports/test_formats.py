# ruff: noqa: E501
import pytest

from tests.support.import_files import analyze_lines, get_outcome, match_line

POKECARDEX = 'Serie;Numero;Nom;Type;Rarete;Version;Langue;Etat;Quantite;Note;"Date ajout"'
COLLECTR = (
    "Portfolio Name,Category,Set,Product Name,Card Number,Variance,Grade,Card Condition,Quantity,Watchlist"
)
TCG_COLLECTOR = "TCG region,Card name,Card number,Card number sorting order,Expansion,Card variant,Card language,Card condition,Quantity"
DEX = "Type;Category;Locale;Series;Set;Id;Number;Name;Variant;Rarity;Quantity;Notes"
TCGPLAYER = "Quantity,Name,Simple Name,Set,Card Number,Set Code,Printing,Condition,Language,Product ID"
DRAGON_SHIELD = '"sep=,"\nFolder Name,Quantity,Trade Quantity,Card Name,Set Code,Set Name,Card Number,Condition,Printing,Language'
SORTED = "List Type,List Name,Collection,Quantity,Card Name,Set Code,Set Name,Card Number,Condition,Printing,Language"
PRICECHARTING = "id,product-name,console-name,include-string,condition-string,quantity"
CARDMARKET = "idProduct;groupCount;price;idLanguage;condition;isFoil;isPlayset;isReverseHolo;isFirstEd"
CARDMARKET_PURCHASES = (
    "Shipment nr.;Article;Product ID;Localized Product Name;Expansion;Category;Amount;Comments"
)
CARDMARKET_STOCK = '"idArticle";"idProduct";"English Name";"Exp. Name";"Language";"Condition";"Amount"'
POWERTOOLS = "cardmarketId,quantity,name,set,setCode,cn,condition,language,isFirstEd,isReverseHolo,finishType"
PKMN_GG = "set_code,ptcgo_code,number,variant,condition,language,quantity"

# The app, its header, a row of two copies of sv03.5-025, and the variant, condition and language that it states.
EXPORTS = [
    ("Pokécardex", POKECARDEX, "151;025/165;Pikachu;Électrique;Commune;Reverse;FR;Bon;2;;2026-01-02 10:00:00", "reverse PL fr"),
    ("Collectr", COLLECTR, "Main,Pokemon,SV: 151,Pikachu ,025/165,Reverse Holofoil,Ungraded,Lightly Played,2,false", "reverse EX None"),
    ("TCG Collector", TCG_COLLECTOR, "International,Pikachu,025/165,173,Scarlet & Violet 151,Reverse Holo,French,Mint,2", "reverse NM fr"),
    ("Dex", DEX, "collection;My Collection;International;SV;Renamed;sv35-25;25;Pikachu;Reverse Holo;Common;2;a;b", "reverse NM None"),
    ("Dex", "Set;Number;Name;Variant;Quantity", "151;25/165;Pikachu;Normal;2", "normal NM None"),
    ("TCGplayer", TCGPLAYER, "2,Pikachu - 025/165,Pikachu,SV: Scarlet & Violet 151,025/165,X,Normal,LP,English,7", "normal EX en"),
    ("Dragon Shield", DRAGON_SHIELD, "Binder,2,0,Pikachu,MEW,151,025,LightPlayed,Normal,German", "normal PL de"),
    ("Sorted", SORTED, "Folder,All,pok,2,Pikachu,MEW,151,025,NearMint,Normal,en", "normal NM en"),
    ("PriceCharting", PRICECHARTING, "7,Pikachu [Reverse Holo] #25,Pokemon Scarlet & Violet 151,Ungraded,Normal wear,2", "reverse NM None"),
    ("Cardmarket", CARDMARKET, "25;2;0.20;2;4;;;1;", "reverse GD fr"),
    ("Cardmarket", CARDMARKET_PURCHASES, "12;Pikachu (MEW 025);25;Pikachu;151;Pokémon Single;2;a;b", "normal NM None"),
    ("Cardmarket", CARDMARKET_STOCK, '"8";"25";"Pikachu";"151";"5";"LP";"2"', "normal PL it"),
    ("TCG PowerTools", POWERTOOLS, "25,2,Pikachu,151,MEW,025,EX,Italian,,true,ReverseHolo", "reverse EX it"),
    ("pkmn.gg", PKMN_GG, "sv3pt5,MEW,25,reverse_holo,Near Mint,English,2", "reverse NM en"),
    (None, "Extension;N°;Nom de la carte;Qté;État;Langue;Version", "151;25;Pikachu;2;Très bon état;Français;Reverse", "reverse GD fr"),
    (None, "id,Card Name,Set Name,#,Qty", "1,Pikachu,151,25,2", "normal NM None"),
]  # fmt: skip


@pytest.mark.parametrize(("app_name", "header", "line", "expected_attributes"), EXPORTS)
def test_export_is_detected_and_read(app_name, header, line, expected_attributes):
    analysis = analyze_lines(header, line)

    [row] = analysis.rows
    assert (analysis.import_format.app_name, row.card_id, row.quantity) == (app_name, "sv03.5-025", 2)
    assert f"{row.variant} {row.condition} {row.language}" == expected_attributes


@pytest.mark.parametrize(
    ("header", "line", "expected_reason"),
    [
        (POKECARDEX, "151;025/165;Pikachu;;;Standard;JP;Neuve;1", "asian_card"),
        (COLLECTR, "Main,Pokemon,Pokemon 151,Pikachu,025/165,Normal,,,1,false", "asian_card"),
        (TCG_COLLECTOR, "Japan,Pikachu,025/165,25,151,Normal,,Mint,1", "asian_card"),
        (DEX, "collection;My Collection;Simplified Chinese;SV;151;x-25;25;Pikachu;Normal;;1", "asian_card"),
        (
            DRAGON_SHIELD,
            "Binder,1,0,Pikachu,S4A,Shiny Star V,025 / 190,NearMint,Normal,English",
            "asian_card",
        ),
        (CARDMARKET, "25;1;0.20;7;2;;;;", "asian_card"),
        (COLLECTR, "Main,One Piece,Romance Dawn,Nami,OP01-016,Foil,,,1,false", "other_game"),
        (PRICECHARTING, "7,Dark Magician #5,YuGiOh Jungle,Ungraded,,1", "other_game"),
        (PRICECHARTING, "7,Booster Bundle,Pokemon Prismatic Evolutions,Ungraded,,1", "sealed_product"),
        (DEX, "standard_v2;Favourites;International;SV;151;sv35-25;25;Pikachu;Normal;;1", "other_list"),
        (CARDMARKET, "4;1;9.00;2;2;;;;", "ambiguous"),
        (CARDMARKET, "777;1;9.00;2;2;;;;", "unknown_card"),
    ],
)
def test_row_that_is_not_imported_has_its_reason(header, line, expected_reason):
    assert get_outcome(match_line(line, header)) == expected_reason


@pytest.mark.parametrize(
    ("header", "line"),
    [
        (COLLECTR, ",Pokemon,SV: 151,Pikachu,025/165,,,,,true"),
        (DEX, "standard_v2;Wishlist;International;SV;151;sv35-25;25;Pikachu;Normal;;0"),
    ],
)
def test_wishlist_row_is_a_want(header, line):
    row = match_line(line, header)

    assert (row.card_id, row.is_wanted) == ("sv03.5-025", True)


def test_set_and_number_settle_a_shared_cardmarket_id():
    assert match_line("4,1,Jolteon,Jungle,JU,20,NM,French,,,Regular", POWERTOOLS).card_id == "base2-20"


def test_cardmarket_product_of_a_special_print_gives_its_variant():
    assert match_line("61;1;70;2;2;;;1;", CARDMARKET).variant == "reverse+masterball"


def test_cardmarket_playset_is_four_copies():
    assert match_line("25;2;1;2;2;;1;;", CARDMARKET).quantity == 8


def test_trade_quantity_is_capped_at_the_quantity():
    assert (
        match_line("Binder,2,5,Pikachu,MEW,151,025,NearMint,Normal,English", DRAGON_SHIELD).trade_quantity
        == 2
    )


def test_grade_is_shortened():
    line = "Main,Pokemon,SV: 151,Pikachu,025/165,Normal,PSA 10.0 GEM - MT,Near Mint,1,false"

    assert match_line(line, COLLECTR).grade == "PSA 10"


def test_count_columns_give_one_row_per_owned_variant():
    header = "Série\tNuméro\tNom\tRareté\tNb Normal\tNb Ed1\tNb Reverse\tNb Spéciale"

    rows = analyze_lines(header, "151\t025/165\tPikachu\tCommune\t3\t0\t1\t").rows

    assert [(row.variant, row.quantity) for row in rows] == [("normal", 3), ("reverse", 1)]

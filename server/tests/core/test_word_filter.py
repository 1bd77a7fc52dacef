import pytest

from arrivage.core.word_filter import is_objectionable


@pytest.mark.parametrize(
    "text",
    [
        "Espèce d’enculé",
        "CONNARDS",
        "c0nnard",
        "s.a.l.o.p.e",
        "puuuute",
        "Salope42",
        "gros_connard",
        "GrosConnard",
        "t’es con",
        "va te faire enculer",
        "fuck you",
        "assholes",
    ],
)
def test_objectionable_text_is_detected(text):
    assert is_objectionable(text)


@pytest.mark.parametrize(
    "text",
    [
        "Je suis en retard",
        "Je peux baisser le prix",
        "Vendue avec succès",
        "C’est con, je l’ai échangée hier",
        "Elle a de la gueule",
        "Soleil et Lune (S&M)",
        "Panier de Pique-Nique",
        "Au fond du cul-de-sac",
        "Danke, bitte",
        "455 € fdp inclus",
        "Dracaufeu V de Peter",
        "Gengar H03, BS 4/102",
        "Rendez-vous à Mâcon",
        "Sucé-sur-Erdre",
        "Montigny-sur-Chiers",
        "J’habite à Chatte",
        "Je bosse jusqu’à 18 h",
    ],
)
def test_ordinary_text_is_not_objectionable(text):
    assert not is_objectionable(text)

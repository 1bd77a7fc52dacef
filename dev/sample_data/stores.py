"""Fictional stores. The offsets are in kilometres from the centre of the city."""

from typing import NamedTuple

from sqlalchemy import select

from arrivage.core.geo import offset_position
from arrivage.core.schemas import Country
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.stores.models import Store, StoreFollow, StoreKind
from arrivage.stores.service import build_search_text
from dev.sample_data.cities import BRUSSELS, GENEVA, LILLE, LUXEMBOURG, LYON, PARIS
from dev.sample_data.users import ADULT, get_sample_user

TOY, SPECIALIST, SUPERMARKET = StoreKind.TOY, StoreKind.SPECIALIST, StoreKind.SUPERMARKET


class SampleStore(NamedTuple):
    name: str
    kind: StoreKind
    km_north: float
    km_east: float
    address: str
    is_meeting_place: bool = False
    domain: str | None = None


LYON_STORES = (
    SampleStore(
        "Jouets Bellecour",
        TOY,
        -0.4,
        -1.3,
        "12 rue de la Charité, 69002 Lyon",
        True,
        "jouets-bellecour.example",
    ),
    SampleStore("Hyper Part-Dieu", SUPERMARKET, 0.2, 0.6, "17 rue du Docteur Bouchut, 69003 Lyon", True),
    SampleStore(
        "Le Repaire des Cartes", SPECIALIST, 0.9, -1.2, "8 rue Lanterne, 69001 Lyon", True, "repaire.example"
    ),
    SampleStore("La Boîte à Malice", TOY, 1.1, -0.2, "41 cours Vitton, 69006 Lyon"),
    SampleStore("Carte Blanche", SPECIALIST, -0.7, -0.4, "63 cours Gambetta, 69003 Lyon", True),
    SampleStore("Marché Garibaldi", SUPERMARKET, -0.5, 0.3, "204 rue Garibaldi, 69003 Lyon"),
    SampleStore("L’Antre du Dresseur", SPECIALIST, -1.6, -0.6, "27 avenue Jean Jaurès, 69007 Lyon", True),
    SampleStore("Hyper Confluence", SUPERMARKET, -1.9, -2.5, "112 cours Charlemagne, 69002 Lyon", True),
    SampleStore("Jouets des Canuts", TOY, 1.9, -1.4, "55 grande rue de la Croix-Rousse, 69004 Lyon"),
    SampleStore("Le Dé Pipé", SPECIALIST, 0.3, -1.8, "9 rue Saint-Jean, 69005 Lyon"),
    SampleStore("Super Monplaisir", SUPERMARKET, -1.6, 1.6, "98 avenue des Frères Lumière, 69008 Lyon"),
    SampleStore("Toupie & Cie", TOY, 0.9, 2.3, "22 avenue Henri Barbusse, 69100 Villeurbanne", True),
    SampleStore("Mana Charpennes", SPECIALIST, 1.2, 1.1, "14 cours Émile Zola, 69100 Villeurbanne"),
    SampleStore("Hyper Gerland", SUPERMARKET, -3.2, -1.3, "301 avenue Jean Jaurès, 69007 Lyon"),
    SampleStore("Le Grenier à Jeux", TOY, -0.7, 2.6, "70 cours du Docteur Long, 69003 Lyon"),
    SampleStore("Super Vaise", SUPERMARKET, 1.9, -3.5, "36 rue Marietton, 69009 Lyon"),
    SampleStore("Planète Jouets Écully", TOY, 2.9, -5.6, "3 chemin Jean-Marie Vianney, 69130 Écully"),
    SampleStore(
        "Hyper Porte des Alpes", SUPERMARKET, -4.4, 5.6, "2 boulevard de la Porte, 69800 Saint-Priest"
    ),
    SampleStore("Atout Cartes Oullins", SPECIALIST, -5.0, -3.3, "131 Grande Rue, 69600 Oullins", True),
    SampleStore("Super Caluire", SUPERMARKET, 4.1, -0.2, "48 rue Jean Moulin, 69300 Caluire-et-Cuire"),
    SampleStore("Jouets de la Soie", TOY, 0.3, 5.5, "2 rue Jacquard, 69120 Vaulx-en-Velin"),
    SampleStore("Hyper Vénissieux", SUPERMARKET, -4.5, 2.2, "136 boulevard Joliot-Curie, 69200 Vénissieux"),
    SampleStore("La Caverne Holographique", SPECIALIST, -2.8, 4.6, "19 avenue Camille Rousset, 69500 Bron"),
    SampleStore("Au Petit Nuage", TOY, 0.2, -5.4, "74 avenue de la République, 69160 Tassin-la-Demi-Lune"),
    SampleStore("Super Brotteaux", SUPERMARKET, 0.9, 0.6, "11 boulevard des Brotteaux, 69006 Lyon"),
)
CITY_STORES = (
    (LYON, LYON_STORES),
    (
        PARIS,
        (
            SampleStore("Cartes Voltaire", SPECIALIST, 0.4, -0.6, "30 boulevard Voltaire, 75011 Paris", True),
            SampleStore("Jouets de la Bastille", TOY, -0.6, -0.7, "18 rue de la Roquette, 75011 Paris", True),
            SampleStore("Hyper Bercy", SUPERMARKET, -2.8, 0.6, "40 cour Saint-Émilion, 75012 Paris"),
            SampleStore("Super Belleville", SUPERMARKET, 1.5, 0.1, "52 rue de Belleville, 75020 Paris"),
        ),
    ),
    (
        LILLE,
        (
            SampleStore(
                "Le Beffroi des Cartes", SPECIALIST, 0.7, 0.1, "21 rue Esquermoise, 59000 Lille", True
            ),
            SampleStore("Jouets des Flandres", TOY, 0.3, 0.5, "44 rue de Béthune, 59000 Lille"),
            SampleStore("Hyper Wazemmes", SUPERMARKET, -0.6, -0.7, "230 rue Léon Gambetta, 59000 Lille"),
        ),
    ),
    (
        BRUSSELS,
        (
            SampleStore("Manneken Cartes", SPECIALIST, -0.2, -0.2, "Rue du Midi 58, 1000 Bruxelles", True),
            SampleStore("Jouets du Sablon", TOY, -0.7, 0.2, "Rue des Minimes 12, 1000 Bruxelles"),
            SampleStore("Super Flagey", SUPERMARKET, -2.1, 1.4, "Place Eugène Flagey 9, 1050 Ixelles"),
        ),
    ),
    (
        GENEVA,
        (
            SampleStore("Cartes du Léman", SPECIALIST, -0.5, -0.3, "Rue de Carouge 24, 1205 Genève", True),
            SampleStore("Jouets de la Rive", TOY, -0.1, 0.4, "Rue de Rive 15, 1204 Genève"),
            SampleStore("Hyper Cornavin", SUPERMARKET, 0.8, -0.4, "Rue de Lausanne 6, 1201 Genève"),
        ),
    ),
    (
        LUXEMBOURG,
        (
            SampleStore("Cartes du Grund", SPECIALIST, -0.1, 0.4, "7 rue Münster, 2160 Luxembourg", True),
            SampleStore("Jouets de la Gare", TOY, -0.9, 0.1, "50 avenue de la Liberté, 1930 Luxembourg"),
            SampleStore("Hyper Kirchberg", SUPERMARKET, 2.5, 2.9, "5 rue Alphonse Weicker, 2721 Luxembourg"),
        ),
    ),
)
ONLINE_RETAILER_DOMAINS = {
    "Cartes Express": "cartes-express.example",
    "Boosterie": "boosterie.example",
    "Jouets en Ligne": "jouets-en-ligne.example",
    "Grand Bazar": "grand-bazar.example",
}
FOLLOWED_STORE_NAMES = ("Jouets Bellecour", "Atout Cartes Oullins")


async def seed_stores(work: UnitOfWork) -> None:
    for city, samples in CITY_STORES:
        for sample in samples:
            position = offset_position(city.centre, north_km=sample.km_north, east_km=sample.km_east)
            store = build_sample_store(sample.name, sample.kind, city.country, sample.address, sample.domain)
            store.lat, store.lng = position.lat, position.lng
            store.verified_public = sample.is_meeting_place
            work.session.add(store)
    for name, domain in ONLINE_RETAILER_DOMAINS.items():
        work.session.add(build_sample_store(name, StoreKind.ONLINE, Country.FR, "", domain))
    follower = await get_sample_user(work, ADULT)
    for name in FOLLOWED_STORE_NAMES:
        work.session.add(StoreFollow(user_id=follower.id, store_id=(await get_sample_store(work, name)).id))


def build_sample_store(
    name: str, kind: StoreKind, country: Country, address: str, domain: str | None
) -> Store:
    return Store(
        name=name,
        kind=kind,
        country=country,
        address=address,
        url=f"https://{domain}/" if domain else None,
        url_verified=domain is not None,
        search_text=build_search_text(name, address),
    )


async def get_sample_store(work: UnitOfWork, name: str) -> Store:
    return (await work.session.scalars(select(Store).filter_by(name=name, source_key=None))).one()

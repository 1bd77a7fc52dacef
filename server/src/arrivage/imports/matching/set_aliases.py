"""What no general rule derives from the catalogue."""

SET_ALIASES = {
    "2021swsh": ("McDonald's 25th Anniversary", "McDonald's 25 ans"),
    "2022swsh": ("McDonald's Match Battle", "McDonald's Match Battle 2022"),
    "2023sv": ("McDonald's Match Battle 2023",),
    "2024sv": ("McDonald's Dragon Discovery",),
    "base1": ("Édition de base",),
    "basep": ("WoTC Promo", "Promo Wizards of the Coast"),
    "bog": ("Best of Promos",),
    "cel25": ("25th Anniversary Celebrations", "Célébrations 25 ans"),
    "ecard1": ("Expédition Édition de base",),
    "ex6": ("Fire Red & Leaf Green",),
    "fut2020": ("Futsal", "Futsal Promos"),
    "g1": ("Generations Radiant Collection",),
    "bw11": ("Legendary Treasures Radiant Collection", "Radiant Collection", "Trésors Légendaires"),
    "hgss1": ("HGSS",),
    "hgss4": ("Triomphe",),
    "pl4": ("Platine Arceus",),
    "sma": ("Shiny Vault",),
    "swsh4.5sv": ("Shiny Vault",),
    "sv03.5": ("MEW 151",),
    "sve": ("SV Energies", "Énergies EV"),
    "xya": ("Alternate Art Promos",),
    "30th": ("30th Anniversary", "30 ans", "Célébrations 30 ans"),
}

# Marketplaces file stamped and repackaged prints of any set under these names.
MIXED_SET_NAMES = (
    "battle academy",
    "battle stadium",
    "blister exclusives",
    "deck exclusives",
    "jumbo",
    "league championship",
    "miscellaneous",
    "prize pack",
    "trick or trade",
    "world collection",
)

# Basic Energy cards that bear no number, and that the catalogue numbers after their set.
UNNUMBERED_ENERGY_IDS = frozenset(f"sm1-{number}" for number in range(164, 173))

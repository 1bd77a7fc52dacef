import time
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import typer

from arrivage.cards.image_loader import load_images
from arrivage.cards.loader import load_cards
from arrivage.cards.price_loader import load_prices
from arrivage.core.migrations import apply_migrations
from arrivage.core.runner import run_async
from arrivage.core.settings import Settings
from arrivage.postcodes.loader import load_postcodes
from arrivage.products.loader import load_products
from arrivage.scans.loader import load_scan_index
from arrivage.stores.loader import load_stores

app = typer.Typer(help="Load reference data.", no_args_is_help=True)


class Dataset(StrEnum):
    POSTCODES = "postcodes"
    STORES = "stores"
    PRODUCTS = "products"
    CARDS = "cards"
    PRICES = "prices"
    IMAGES = "images"
    SCAN_INDEX = "scan-index"


# In dependency order.
LOADERS = {
    Dataset.POSTCODES: load_postcodes,
    Dataset.STORES: load_stores,
    Dataset.PRODUCTS: load_products,
    Dataset.CARDS: load_cards,
    Dataset.PRICES: load_prices,
    Dataset.IMAGES: load_images,
    Dataset.SCAN_INDEX: load_scan_index,
}


@app.command("load")
def load_datasets(
    datasets: Annotated[list[Dataset] | None, typer.Argument(help="Default: all of them.")] = None,
    source_directory: Annotated[
        Path | None,
        typer.Option(
            "--from", exists=True, file_okay=False, help="Read this directory, not the public sources."
        ),
    ] = None,
) -> None:
    """Migrate the database, then load or update data sets. Cards and images also update the scan index."""
    selected_datasets = set(datasets or Dataset)
    if selected_datasets & {Dataset.CARDS, Dataset.IMAGES}:
        selected_datasets.add(Dataset.SCAN_INDEX)
    apply_migrations(Settings())
    for dataset, load_dataset in LOADERS.items():
        if dataset in selected_datasets:
            typer.echo(f"Loading {dataset}...", err=True)
            start_time = time.perf_counter()
            summary = run_async(load_dataset, source_directory)
            typer.echo(f"{dataset}: {summary} ({time.perf_counter() - start_time:.1f} s)")

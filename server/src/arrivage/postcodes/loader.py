from pathlib import Path

from sqlalchemy import delete, insert

from arrivage.core.downloads import download_bytes, read_source_file
from arrivage.core.errors import DataSourceError
from arrivage.core.resources import Resources
from arrivage.core.schemas import Country
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.postcodes.geonames import parse_archive
from arrivage.postcodes.models import Postcode


async def load_postcodes(resources: Resources, source_directory: Path | None) -> str:
    records = []
    for country in Country:
        if source_directory is None:
            url = f"{resources.settings.geonames_url}/{country}.zip"
            archive = await download_bytes(resources.http_client, url)
        else:
            archive = read_source_file(source_directory / "postcodes" / f"{country}.zip")
        rows = parse_archive(archive, country)
        if not rows:
            raise DataSourceError(f"{country}.zip has no postcode")
        records += [{"country": country, **row._asdict()} for row in rows]
    async with open_unit_of_work(resources) as work:
        await work.session.execute(delete(Postcode))
        await work.session.execute(insert(Postcode), records)
    return f"{len(records)} places"

from arrivage.core.resources import Resources
from arrivage.core.upload_jobs import define_upload_job
from arrivage.scans.current_index import open_current_index
from arrivage.scans.photos import decode_photo
from arrivage.scans.recognition.recognizer import ScanMode, recognize_cards
from arrivage.scans.schemas import Scan
from arrivage.scans.service import build_scan


@define_upload_job("scans.recognize_photo")
async def recognize_photo(resources: Resources, photo: bytes, mode: str) -> Scan:
    results = recognize_cards(open_current_index(resources.settings), decode_photo(photo), ScanMode(mode))
    return await build_scan(resources, results)

from arrivage.core.jobs import define_job
from arrivage.core.resources import Resources
from arrivage.scans.current_index import open_current_index
from arrivage.scans.errors import CorruptPhotoError
from arrivage.scans.photos import decode_photo
from arrivage.scans.queue import RECOGNITION_JOB_NAME, RecognitionResult, publish_result, take_photo
from arrivage.scans.recognition.recognizer import ScanMode, recognize_cards


@define_job(RECOGNITION_JOB_NAME)
async def recognize_photo(resources: Resources, scan_id: str, mode: str) -> None:
    photo = await take_photo(resources, scan_id)
    if photo is None:
        return
    try:
        image = decode_photo(photo)
    except CorruptPhotoError:
        result = RecognitionResult(is_photo_corrupt=True)
    else:
        index = open_current_index(resources.settings)
        result = RecognitionResult(cards=recognize_cards(index, image, ScanMode(mode)))
    await publish_result(resources, scan_id, result)

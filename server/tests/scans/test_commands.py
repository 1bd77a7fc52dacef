import json
import os
import subprocess
import sys
from pathlib import Path

import pytest

from tests.factories.scans import draw_card, draw_single, encode_photo


@pytest.fixture
def run_scans_command(resources, catalogue, tmp_path):
    (tmp_path / "one.jpg").write_bytes(encode_photo(draw_single(draw_card("001"))))
    environment = os.environ | {
        "DATABASE_URL": resources.settings.database_url,
        "MEDIA_DIRECTORY": str(resources.settings.media_directory),
    }

    def run_command(*arguments):
        command = [Path(sys.executable).with_name("arrivage"), "scans", *arguments]
        return subprocess.run(command, env=environment, cwd=tmp_path, capture_output=True, text=True)

    return run_command


async def test_recognize_prints_one_line_per_photo_even_when_one_is_refused(run_scans_command, tmp_path):
    (tmp_path / "notes.txt").write_text("not a photo")

    process = run_scans_command("recognize", "notes.txt", "one.jpg", "--mode", "single")

    refusal, scan = map(json.loads, process.stdout.splitlines())
    assert (refusal["code"], scan["cards"][0]["cardId"]) == ("unsupported_photo", "sv03.5-001")
    assert process.returncode == 1


async def test_evaluate_counts_correct_and_confidently_wrong_cards(run_scans_command, tmp_path):
    (tmp_path / "labels.csv").write_text(
        "file,mode,card_ids\none.jpg,single,sv03.5-001\none.jpg,single,sv03.5-002\n"
    )

    output = run_scans_command("evaluate", ".").stdout

    assert "Single cards correct: 1/2" in output
    assert "Wrong cards at 0.6 or more: 1" in output

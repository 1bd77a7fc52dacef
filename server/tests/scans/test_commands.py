import asyncio
import json
import subprocess
import sys
from pathlib import Path

import pytest
from typer.testing import CliRunner

from arrivage.scans.commands import app
from tests.factories.scans import draw_card, draw_single, encode_photo


@pytest.fixture(autouse=True)
def command_environment(resources, catalogue, tmp_path, monkeypatch):
    (tmp_path / "one.jpg").write_bytes(encode_photo(draw_single(draw_card("001"))))
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", resources.settings.database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(resources.settings.media_directory))


async def test_recognize_prints_one_line_per_photo_even_when_one_is_refused(tmp_path):
    (tmp_path / "notes.txt").write_text("not a photo")
    # The command reads the database on an event loop of its own, so it needs its own process.
    command = [Path(sys.executable).with_name("arrivage"), "scans", "recognize", "notes.txt", "one.jpg"]

    process = await asyncio.to_thread(subprocess.run, [*command, "--mode", "single"], capture_output=True)

    refusal, scan = map(json.loads, process.stdout.splitlines())
    assert (refusal["code"], scan["cards"][0]["cardId"]) == ("unsupported_photo", "sv03.5-001")
    assert process.returncode == 1


async def test_evaluate_counts_correct_and_confidently_wrong_cards(tmp_path):
    (tmp_path / "labels.csv").write_text(
        "file,mode,card_ids\none.jpg,single,sv03.5-001\none.jpg,single,sv03.5-002\n"
    )

    output = CliRunner().invoke(app, ["evaluate", "."]).stdout

    assert "Single cards correct: 1/2" in output
    assert "Wrong cards at 0.6 or more: 1" in output

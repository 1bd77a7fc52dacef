"""CPU-bound, so only a worker or a command calls it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from arrivage.binder.models import CardLanguage, WantItem
from arrivage.binder.schemas import ItemChange, WantChange, WantTerms
from arrivage.binder.service import apply_changes
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.imports.analysis import Analysis, analyze_file, build_preview
from arrivage.imports.errors import ColumnsRequiredError, LanguageRequiredError
from arrivage.imports.export import write_csv
from arrivage.imports.matching.index import MATCHING_INDEX_CACHE
from arrivage.imports.models import ImportedFile
from arrivage.imports.schemas import ImportOptions, ImportPreview, ImportResult, ImportRow, RowStatus


async def preview_file(
    work: UnitOfWork, user_id: UUID | None, content: bytes, options: ImportOptions
) -> ImportPreview:
    index = await MATCHING_INDEX_CACHE.get_index(work)
    analysis = analyze_file(index, content, options)
    preview = build_preview(index, analysis)
    content_hash = analysis.compute_content_hash()
    preview.previously_imported_at = await work.session.scalar(
        select(ImportedFile.imported_at).filter_by(user_id=user_id, content_hash=content_hash)
    )
    return preview


async def import_file(
    work: UnitOfWork, user_id: UUID, content: bytes, options: ImportOptions
) -> ImportResult:
    index = await MATCHING_INDEX_CACHE.get_index(work)
    analysis = analyze_file(index, content, options)
    if analysis.needs_columns:
        raise ColumnsRequiredError("The header is not recognised; assign its columns in options.columns")
    items = build_item_changes(analysis.rows, options.language)
    wanted_card_ids = set(await work.session.scalars(select(WantItem.card_id).filter_by(user_id=user_id)))
    wants = build_want_changes(analysis.rows, wanted_card_ids)
    await apply_changes(work, user_id, items, wants)
    content_hash = analysis.compute_content_hash()
    await work.session.execute(
        insert(ImportedFile)
        .values(user_id=user_id, content_hash=content_hash, imported_at=work.now)
        .on_conflict_do_update(index_elements=["user_id", "content_hash"], set_={"imported_at": work.now})
    )
    return build_result(analysis)


def build_item_changes(rows: list[ImportRow], default_language: CardLanguage | None) -> list[ItemChange]:
    changes = []
    for row in rows:
        if row.card_id is None or row.quantity is None or row.is_wanted:
            continue
        language = row.language or default_language
        if language is None:
            raise LanguageRequiredError(f"Line {row.line_number} has no language; set options.language")
        changes.append(
            ItemChange(
                card_id=row.card_id,
                variant=row.variant,
                condition=row.condition,
                language=language,
                grade=row.grade,
                quantity_delta=row.quantity,
                trade_quantity_delta=row.trade_quantity,
            )
        )
    return changes


def build_want_changes(rows: list[ImportRow], wanted_card_ids: set[str]) -> list[WantChange]:
    """An existing want keeps its language and maximum price."""
    return [
        WantChange(
            card_id=row.card_id, terms=WantTerms(language=row.language, max_price_eur=row.max_price_eur)
        )
        for row in rows
        if row.card_id is not None and row.is_wanted and row.card_id not in wanted_card_ids
    ]


def build_result(analysis: Analysis) -> ImportResult:
    unmatched_rows = [row for row in analysis.rows if row.status is RowStatus.UNMATCHED]
    line_numbers = {row.line_number for row in unmatched_rows}
    first_line, next_lines = analysis.table
    if analysis.columns.has_header:
        line_numbers.add(first_line.number)
    return ImportResult(
        counts=analysis.count_rows(),
        unmatched_rows=unmatched_rows,
        unmatched_file=write_csv(
            line.cells for line in (first_line, *next_lines) if line.number in line_numbers
        ),
    )

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from arrivage.core.schemas import ApiModel
from arrivage.corrections.models import CorrectionField, CorrectionStatus, CorrectionTarget


class NewCorrection(ApiModel):
    target_type: CorrectionTarget
    target_id: UUID
    field: CorrectionField
    proposed_value: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class CorrectionSummary(ApiModel):
    id: UUID
    target_type: CorrectionTarget
    target_id: UUID
    target_name: str
    field: CorrectionField
    proposed_value: str
    status: CorrectionStatus
    rejection_reason: str | None
    created_at: datetime
    decided_at: datetime | None

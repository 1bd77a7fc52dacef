from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from arrivage.core.schemas import ApiModel
from arrivage.safety.models import AbuseReason, AbuseTargetType


class NewAbuseReport(ApiModel):
    target_type: AbuseTargetType
    target_id: UUID
    reason: AbuseReason
    comment: Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)] = ""


class AbuseReportReceipt(ApiModel):
    id: UUID


class BlockedUser(ApiModel):
    id: UUID
    display_name: str
    blocked_at: datetime

"""The offer state machine."""

from enum import StrEnum
from typing import NamedTuple

from arrivage.core.errors import ConflictError, ForbiddenError


class OfferStatus(StrEnum):
    PROPOSED = "proposed"
    COUNTERED = "countered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class OfferAction(StrEnum):
    COUNTER = "counter"
    ACCEPT = "accept"
    DECLINE = "decline"
    CANCEL = "cancel"
    SET_MEETING = "set_meeting"
    COMPLETE = "complete"
    SEND_MESSAGE = "send_message"


class OfferRole(StrEnum):
    """A party's relation to the latest revision."""

    SENDER = "sender"
    RECIPIENT = "recipient"


class Transition(NamedTuple):
    roles: frozenset[OfferRole]
    next_status: OfferStatus


SENDER = frozenset({OfferRole.SENDER})
RECIPIENT = frozenset({OfferRole.RECIPIENT})
EITHER = SENDER | RECIPIENT

TRANSITIONS = {
    (OfferStatus.PROPOSED, OfferAction.COUNTER): Transition(RECIPIENT, OfferStatus.COUNTERED),
    (OfferStatus.PROPOSED, OfferAction.ACCEPT): Transition(RECIPIENT, OfferStatus.ACCEPTED),
    (OfferStatus.PROPOSED, OfferAction.DECLINE): Transition(RECIPIENT, OfferStatus.DECLINED),
    (OfferStatus.PROPOSED, OfferAction.CANCEL): Transition(SENDER, OfferStatus.CANCELLED),
    (OfferStatus.PROPOSED, OfferAction.SEND_MESSAGE): Transition(EITHER, OfferStatus.PROPOSED),
    (OfferStatus.COUNTERED, OfferAction.COUNTER): Transition(RECIPIENT, OfferStatus.COUNTERED),
    (OfferStatus.COUNTERED, OfferAction.ACCEPT): Transition(RECIPIENT, OfferStatus.ACCEPTED),
    (OfferStatus.COUNTERED, OfferAction.DECLINE): Transition(RECIPIENT, OfferStatus.DECLINED),
    (OfferStatus.COUNTERED, OfferAction.CANCEL): Transition(SENDER, OfferStatus.CANCELLED),
    (OfferStatus.COUNTERED, OfferAction.SEND_MESSAGE): Transition(EITHER, OfferStatus.COUNTERED),
    (OfferStatus.ACCEPTED, OfferAction.SET_MEETING): Transition(EITHER, OfferStatus.ACCEPTED),
    (OfferStatus.ACCEPTED, OfferAction.COMPLETE): Transition(EITHER, OfferStatus.COMPLETED),
    (OfferStatus.ACCEPTED, OfferAction.CANCEL): Transition(EITHER, OfferStatus.CANCELLED),
    (OfferStatus.ACCEPTED, OfferAction.SEND_MESSAGE): Transition(EITHER, OfferStatus.ACCEPTED),
    (OfferStatus.COMPLETED, OfferAction.SEND_MESSAGE): Transition(EITHER, OfferStatus.COMPLETED),
}
OPEN_STATUSES = tuple(status for status, action in TRANSITIONS if action is OfferAction.CANCEL)
UNANSWERED_STATUSES = tuple(status for status, action in TRANSITIONS if action is OfferAction.ACCEPT)


class OfferStatusConflictError(ConflictError):
    code = "offer_status_conflict"


class OfferActionForbiddenError(ForbiddenError):
    code = "offer_action_forbidden"


def get_next_status(status: OfferStatus, action: OfferAction, role: OfferRole) -> OfferStatus:
    transition = TRANSITIONS.get((status, action))
    if transition is None:
        raise OfferStatusConflictError(f"Action {action} does not apply to an offer with status {status}")
    if role not in transition.roles:
        raise OfferActionForbiddenError(f"Action {action} is not allowed to the {role} of the revision")
    return transition.next_status


def list_allowed_actions(status: OfferStatus, role: OfferRole) -> list[OfferAction]:
    return [
        action
        for (source_status, action), transition in TRANSITIONS.items()
        if source_status is status and role in transition.roles
    ]

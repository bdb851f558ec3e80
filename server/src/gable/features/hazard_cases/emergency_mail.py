from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.clock import UK_TIME_ZONE
from gable.core.queries import match_any_id
from gable.mail.message import MailMessage
from gable.mail.queue import enqueue_mail
from gable.models.accounts import User
from gable.models.enums import Role
from gable.models.hazard_cases import HazardCase
from gable.models.properties import Property
from gable.models.records import Hazard
from gable.models.surveys import Survey
from gable.reference_data.hazard_categories import HAZARD_CATEGORY_LABELS

BODY_TEMPLATE = """\
{row.surveyor_name} has recorded an emergency hazard.

Property: {row.address} {row.postcode} ({row.reference})
Hazard: {category_label}
Description: {description}
Target to make it safe: {due_at:%H:%M on %A} {due_at.day} {due_at:%B %Y}

Open the case: {public_origin}/dashboard/hazards/{row.id}
"""


async def enqueue_emergency_mail(
    session: AsyncSession, *, case_ids: Sequence[UUID], public_origin: str
) -> None:
    """Queue one message for each case in `case_ids` to each active administrator."""
    if not case_ids:
        return

    surveyor_name = select(User.display_name).where(User.id == Hazard.updated_by_id)
    rows = await session.execute(
        select(
            HazardCase.id,
            HazardCase.make_safe_due_at,
            Hazard.category,
            Hazard.description,
            Property.reference,
            Property.address,
            Property.postcode,
            surveyor_name.correlate(Hazard).label("surveyor_name"),
            User.email.label("recipient"),
        )
        .join(Hazard, Hazard.id == HazardCase.hazard_id)
        .join(Survey, Survey.id == HazardCase.survey_id)
        .join(Property, Property.id == Survey.property_id)
        .join(User, User.org_id == HazardCase.org_id)
        .where(match_any_id(HazardCase.id, case_ids), User.role == Role.ADMIN, User.active)
    )
    for row in rows:
        category_label = HAZARD_CATEGORY_LABELS[row.category]
        body = BODY_TEMPLATE.format(
            row=row,
            category_label=category_label,
            description=row.description or "None given",
            due_at=row.make_safe_due_at.astimezone(UK_TIME_ZONE),
            public_origin=public_origin,
        )
        subject = f"Emergency hazard: {category_label}"
        enqueue_mail(session, MailMessage(recipient=row.recipient, subject=subject, body=body))

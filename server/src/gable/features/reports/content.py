"""Loads everything that the report template displays."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.authorization.caller import Caller
from gable.core.queries import match_any_id
from gable.features.surveys.details import get_survey_detail
from gable.features.surveys.finding_labels import build_finding_labels
from gable.models.accounts import Organisation, User
from gable.models.enums import SurveyEventKind
from gable.models.rates import RateSet
from gable.models.surveys import SurveyEvent
from gable.reference_data.elements import ELEMENTS_BY_KEY, Element
from gable.schemas.records import BaseRecord, ElementFindingRecord, PhotoRecord
from gable.schemas.surveys import SurveyDetail

PhotosByParentId = defaultdict[UUID | None, list[PhotoRecord]]


@dataclass(frozen=True)
class ElementSection:
    name: str
    rows: list[tuple[Element, ElementFindingRecord | None]]
    photos: list[PhotoRecord]


@dataclass(frozen=True)
class ReportContent:
    survey: SurveyDetail
    organisation_name: str
    # The assignee comes first, then everyone else who recorded or edited a record.
    surveyor_names: dict[UUID, str]
    approver_name: str | None
    rate_set_name: str | None
    element_sections: list[ElementSection]
    record_labels: dict[UUID | None, str]
    # The key None holds the survey's own photos, and those whose parent is deleted.
    photos_by_parent_id: PhotosByParentId


async def load_report_content(
    session: AsyncSession, *, caller: Caller, survey_id: UUID
) -> ReportContent:
    survey = await get_survey_detail(session, caller=caller, survey_id=survey_id)
    organisation = await session.get_one(Organisation, survey.org_id)
    approver_name = await session.scalar(
        select(User.display_name)
        .join(SurveyEvent, SurveyEvent.actor_id == User.id)
        .where(SurveyEvent.survey_id == survey.id, SurveyEvent.kind == SurveyEventKind.APPROVED)
    )
    rate_set_name = await session.scalar(
        select(RateSet.name).where(RateSet.id == survey.rate_set_id)
    )
    photos_by_parent_id = group_photos_by_parent(survey)
    repair_labels = {line.id: line.description for line in survey.repair_lines}
    return ReportContent(
        survey=survey,
        organisation_name=organisation.name,
        surveyor_names=await load_surveyor_names(session, survey),
        approver_name=approver_name,
        rate_set_name=rate_set_name,
        element_sections=build_element_sections(survey, photos_by_parent_id),
        record_labels=build_finding_labels(survey) | repair_labels,
        photos_by_parent_id=photos_by_parent_id,
    )


def build_element_sections(
    survey: SurveyDetail, photos_by_parent_id: PhotosByParentId
) -> list[ElementSection]:
    findings_by_key = {finding.element: finding for finding in survey.element_findings}
    elements = [ELEMENTS_BY_KEY[key] for key in survey.element_keys]
    sections = []
    for name, section_elements in groupby(elements, key=lambda element: element.section):
        rows = [(element, findings_by_key.get(element.key)) for element in section_elements]
        photos = [
            photo for _, finding in rows if finding for photo in photos_by_parent_id[finding.id]
        ]
        sections.append(ElementSection(name, rows, photos))
    return sections


def list_photo_parents(survey: SurveyDetail) -> list[BaseRecord]:
    return [
        *survey.element_findings,
        *survey.damp_findings,
        *survey.hazards,
        *survey.repair_lines,
        *survey.no_access_visits,
    ]


def group_photos_by_parent(survey: SurveyDetail) -> PhotosByParentId:
    parent_ids = {record.id for record in list_photo_parents(survey)}
    photos_by_parent_id: PhotosByParentId = defaultdict(list)
    for photo in survey.photos:
        parent_id = photo.parent_id if photo.parent_id in parent_ids else None
        photos_by_parent_id[parent_id].append(photo)
    return photos_by_parent_id


async def load_surveyor_names(session: AsyncSession, survey: SurveyDetail) -> dict[UUID, str]:
    user_ids = {survey.surveyor_id}
    for record in [*list_photo_parents(survey), *survey.photos]:
        user_ids |= {record.surveyor_id, record.updated_by_id}
    users = await session.scalars(
        select(User)
        .where(match_any_id(User.id, user_ids))
        .order_by(User.id != survey.surveyor_id, User.display_name)
    )
    return {user.id: user.display_name for user in users}

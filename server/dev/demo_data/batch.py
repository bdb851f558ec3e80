from collections import Counter
from dataclasses import dataclass, field
from uuid import UUID

from dev.demo_data.damp_records import add_damp_records
from dev.demo_data.organisation import DemoOrganisation
from dev.demo_data.properties import PropertyFields
from dev.demo_data.random_source import RandomSource
from dev.demo_data.record_writer import SURVEY_PARENT, RecordWriter
from dev.demo_data.repair_records import PRIORITIES_BY_URGENCY, add_repairs_records
from dev.demo_data.row_buffer import RowBuffer
from dev.demo_data.source_tables import list_defects
from dev.demo_data.stock_records import add_stock_records
from dev.demo_data.survey_events import build_events_before_start, build_status_events
from dev.demo_data.survey_plans import SurveyPlan
from gable.models.enums import SurveyEventKind, SurveyStatus, SurveyType
from gable.models.properties import Property
from gable.models.surveys import PRIORITY_TOTAL_COLUMNS, Survey, SurveyEvent
from gable.reference_data.elements import get_element_list_name
from gable.spreadsheets.identifiers import build_identifier_key

RECORD_GENERATORS = {
    SurveyType.STOCK_CONDITION: add_stock_records,
    SurveyType.REPAIRS: add_repairs_records,
    SurveyType.DAMP_MOULD: add_damp_records,
}
SURVEYOR_EVENT_KINDS = (
    SurveyEventKind.NO_ACCESS,
    SurveyEventKind.STARTED,
    SurveyEventKind.COMPLETED,
)


@dataclass
class PropertyBatch:
    """Generates the rows of some properties and their surveys."""

    random: RandomSource
    organisation: DemoOrganisation
    # Each surveyor's last change_sequence, shared by every batch.
    change_counters: Counter[UUID]
    rows: RowBuffer = field(default_factory=RowBuffer)
    scenes_by_remote_key: dict[str, str] = field(default_factory=dict)

    def add_property(
        self, reference: str, property_: PropertyFields, plans: list[SurveyPlan]
    ) -> None:
        property_id = self.random.generate_id()
        is_inactive = all(plan.visit_time.year < self.random.today.year - 1 for plan in plans)
        self.rows.add_row(
            Property,
            id=property_id,
            org_id=self.organisation.id,
            reference=reference,
            reference_key=build_identifier_key(reference),
            deleted=is_inactive and self.random.choose_boolean(0.004),
            **vars(property_),
        )
        coordinates = (self.random.uniform(53.77, 53.85), self.random.uniform(-1.62, -1.47))
        for plan in plans:
            writer = RecordWriter(
                random=self.random,
                rows=self.rows,
                scenes_by_remote_key=self.scenes_by_remote_key,
                survey_id=self.random.generate_id(),
                surveyor_id=plan.surveyor.id,
                rate_set=self.organisation.get_active_rate_set(plan.visit_time),
                coordinates=coordinates,
                record_time=plan.visit_time,
            )
            if plan.status != SurveyStatus.ASSIGNED:
                add_survey_records(writer, plan, property_)
            list_name = get_element_list_name(plan.type, property_.property_type)
            self.add_survey(writer, plan, property_id=property_id, element_list_name=list_name)

    def add_survey(
        self, writer: RecordWriter, plan: SurveyPlan, *, property_id: UUID, element_list_name: str
    ) -> None:
        status_events = build_status_events(writer, plan)
        events = [*build_events_before_start(writer, plan), *status_events]
        for event in events:
            is_by_surveyor = event.kind in SURVEYOR_EVENT_KINDS
            actor = plan.surveyor if is_by_surveyor else self.organisation.admin
            self.rows.add_row(SurveyEvent, actor_id=actor.id, **vars(event))

        latest_times = {event.kind: event.occurred_at for event in events}
        self.change_counters[plan.surveyor.id] += 1
        self.rows.add_row(
            Survey,
            id=writer.survey_id,
            org_id=self.organisation.id,
            property_id=property_id,
            surveyor_id=plan.surveyor.id,
            type=plan.type,
            status=plan.status,
            version=1 + len(status_events),
            element_list_name=element_list_name,
            due_date=plan.due_date,
            instructions=plan.instructions,
            return_comment=events[-1].comment if plan.status == SurveyStatus.RETURNED else None,
            rate_set_id=writer.rate_set.id if status_events else None,
            created_at=latest_times[SurveyEventKind.ASSIGNED],
            started_at=plan.visit_time if status_events else None,
            completed_at=latest_times.get(SurveyEventKind.COMPLETED),
            approved_at=latest_times.get(SurveyEventKind.APPROVED),
            cancelled_at=latest_times.get(SurveyEventKind.CANCELLED),
            updated_at=events[-1].occurred_at,
            change_sequence=self.change_counters[plan.surveyor.id],
            no_access_count=plan.no_access_count,
            repair_total_pence=sum(writer.totals_by_priority.values()),
            **{
                column.key: writer.totals_by_priority.get(priority)
                for priority, column in PRIORITY_TOTAL_COLUMNS.items()
            },
        )


def add_survey_records(writer: RecordWriter, plan: SurveyPlan, property_: PropertyFields) -> None:
    RECORD_GENERATORS[plan.type](writer, plan, property_)
    if plan.hazard_urgency is not None:
        defect = list_defects("wiring")[0]
        writer.add_hazard(SURVEY_PARENT, defect, plan.hazard_urgency)
        writer.add_repair(SURVEY_PARENT, defect, PRIORITIES_BY_URGENCY[plan.hazard_urgency])

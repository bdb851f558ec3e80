"""Create tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "queued_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mail")),
    )
    op.create_index(
        op.f("ix_queued_mail_next_attempt_at"), "queued_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "sign_in_states",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("wrong_code_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("daily_wrong_code_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_wrong_code_date", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_states")),
    )
    op.create_table(
        "unknown_address_code_counts",
        sa.Column("hour_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("hour_start", name=op.f("pk_unknown_address_code_counts")),
    )
    op.create_table(
        "condition_counts",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("element", sa.Text(), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("renewal_year", sa.SmallInteger(), nullable=False),
        sa.Column("is_estimated", sa.Boolean(), nullable=False),
        sa.Column("property_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_condition_counts_org_id")
        ),
        sa.PrimaryKeyConstraint(
            "org_id",
            "element",
            "grade",
            "renewal_year",
            "is_estimated",
            name=op.f("pk_condition_counts"),
        ),
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(collation="natural_order"), nullable=False),
        sa.Column("reference_key", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(collation="natural_order"), nullable=False),
        sa.Column("postcode", sa.Text(collation="natural_order"), nullable=False),
        sa.Column(
            "property_type",
            sa.Enum(
                "house",
                "flat",
                "bungalow",
                "maisonette",
                "other",
                name="propertytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("build_year", sa.Integer(), nullable=True),
        sa.Column("bedrooms", sa.Integer(), nullable=True),
        sa.Column("access_notes", sa.Text(), server_default="", nullable=False),
        sa.Column("last_stock_survey_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "translate(lower(reference||' '||address||' '||replace(postcode,' ','')),'''’','')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_properties_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
        sa.UniqueConstraint(
            "org_id", "reference_key", name=op.f("uq_properties_org_id_reference_key")
        ),
    )
    op.create_index(
        "ix_properties_deleted",
        "properties",
        ["id"],
        unique=False,
        postgresql_where=sa.text("deleted"),
    )
    op.create_index(
        op.f("ix_properties_org_id_address"), "properties", ["org_id", "address"], unique=False
    )
    op.create_index(
        op.f("ix_properties_org_id_last_stock_survey_at"),
        "properties",
        ["org_id", "last_stock_survey_at"],
        unique=False,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index(
        op.f("ix_properties_org_id_reference"), "properties", ["org_id", "reference"], unique=False
    )
    op.create_index(
        op.f("ix_properties_search_text"),
        "properties",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "rate_sets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_rate_sets_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_sets")),
    )
    op.create_index(
        "uq_rate_sets_active",
        "rate_sets",
        ["org_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "renewal_costs",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("element", sa.Text(), nullable=False),
        sa.Column("unit_cost_pence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_renewal_costs_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "element", name=op.f("pk_renewal_costs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("surveyor", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("has_signed_in", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_org_id"), "users", ["org_id"], unique=False)
    op.create_table(
        "change_counters",
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["surveyor_id"], ["users.id"], name=op.f("fk_change_counters_surveyor_id")
        ),
        sa.PrimaryKeyConstraint("surveyor_id", name=op.f("pk_change_counters")),
    )
    op.create_table(
        "rate_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rate_set_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("rate_pence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["rate_set_id"],
            ["rate_sets.id"],
            name=op.f("fk_rate_items_rate_set_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_items")),
        sa.UniqueConstraint("rate_set_id", "code", name=op.f("uq_rate_items_rate_set_id_code")),
    )
    op.create_table(
        "surveys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("former_surveyor_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "stock_condition",
                "repairs",
                "damp_mould",
                name="surveytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "assigned",
                "in_progress",
                "completed",
                "returned",
                "approved",
                name="surveystatus",
                native_enum=False,
                length=32,
            ),
            server_default="assigned",
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("element_list_name", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("instructions", sa.Text(), server_default="", nullable=False),
        sa.Column("return_comment", sa.Text(), nullable=True),
        sa.Column("rate_set_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("change_sequence", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("no_access_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("repair_total_pence", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("emergency_total_pence", sa.BigInteger(), nullable=True),
        sa.Column("urgent_total_pence", sa.BigInteger(), nullable=True),
        sa.Column("routine_total_pence", sa.BigInteger(), nullable=True),
        sa.Column("planned_total_pence", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_surveys_org_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_surveys_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["rate_set_id"], ["rate_sets.id"], name=op.f("fk_surveys_rate_set_id")
        ),
        sa.ForeignKeyConstraint(["surveyor_id"], ["users.id"], name=op.f("fk_surveys_surveyor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_surveys")),
    )
    op.create_index(
        op.f("ix_surveys_org_id_created_at"), "surveys", ["org_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_surveys_org_id_status_completed_at"),
        "surveys",
        ["org_id", "status", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_surveys_org_id_status_type"),
        "surveys",
        ["org_id", "status", "type"],
        unique=False,
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.create_index(op.f("ix_surveys_property_id"), "surveys", ["property_id"], unique=False)
    op.create_index(
        op.f("ix_surveys_surveyor_id_change_sequence"),
        "surveys",
        ["surveyor_id", "change_sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_surveys_surveyor_id_created_at"),
        "surveys",
        ["surveyor_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "damp_findings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum(
                "none",
                "minor",
                "moderate",
                "severe",
                name="dampseverity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("area_m2", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column(
            "cause",
            sa.Enum(
                "condensation",
                "penetrating",
                "rising",
                "leak",
                "unknown",
                name="dampcause",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("humidity_pct", sa.SmallInteger(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_damp_findings_survey_id")
        ),
        sa.ForeignKeyConstraint(
            ["surveyor_id"], ["users.id"], name=op.f("fk_damp_findings_surveyor_id")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["users.id"], name=op.f("fk_damp_findings_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_damp_findings")),
    )
    op.create_index(
        op.f("ix_damp_findings_survey_id"), "damp_findings", ["survey_id"], unique=False
    )
    op.create_table(
        "element_conditions",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("element", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=False),
        sa.Column("renewal_year", sa.SmallInteger(), nullable=False),
        sa.Column("is_estimated", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_element_conditions_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_element_conditions_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_element_conditions_survey_id")
        ),
        sa.PrimaryKeyConstraint("property_id", "element", name=op.f("pk_element_conditions")),
    )
    op.create_index(
        op.f("ix_element_conditions_org_id_element_grade"),
        "element_conditions",
        ["org_id", "element", "grade"],
        unique=False,
        postgresql_include=["property_id", "renewal_year"],
    )
    op.create_table(
        "element_findings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("element", sa.Text(), nullable=False),
        sa.Column("grade", sa.SmallInteger(), nullable=True),
        sa.Column("not_present", sa.Boolean(), nullable=False),
        sa.Column("remaining_life_years", sa.SmallInteger(), nullable=True),
        sa.Column("renewal_year", sa.SmallInteger(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_element_findings_survey_id")
        ),
        sa.ForeignKeyConstraint(
            ["surveyor_id"], ["users.id"], name=op.f("fk_element_findings_surveyor_id")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["users.id"], name=op.f("fk_element_findings_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_element_findings")),
    )
    op.create_index(
        op.f("ix_element_findings_survey_id"), "element_findings", ["survey_id"], unique=False
    )
    op.create_table(
        "hazards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum(
                "element", "damp", "survey", name="findingparenttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column(
            "likelihood",
            sa.Enum("low", "medium", "high", name="hazardlikelihood", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "urgency",
            sa.Enum(
                "emergency",
                "significant",
                "monitor",
                name="hazardurgency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["survey_id"], ["surveys.id"], name=op.f("fk_hazards_survey_id")),
        sa.ForeignKeyConstraint(["surveyor_id"], ["users.id"], name=op.f("fk_hazards_surveyor_id")),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["users.id"], name=op.f("fk_hazards_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hazards")),
    )
    op.create_index(op.f("ix_hazards_survey_id"), "hazards", ["survey_id"], unique=False)
    op.create_table(
        "no_access_visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "nobody_home",
                "refused",
                "unsafe",
                "other",
                name="noaccessreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_no_access_visits_survey_id")
        ),
        sa.ForeignKeyConstraint(
            ["surveyor_id"], ["users.id"], name=op.f("fk_no_access_visits_surveyor_id")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["users.id"], name=op.f("fk_no_access_visits_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_no_access_visits")),
    )
    op.create_index(
        op.f("ix_no_access_visits_survey_id"), "no_access_visits", ["survey_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum(
                "element",
                "damp",
                "hazard",
                "repair",
                "no_access",
                "survey",
                name="photoparenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "capture_source",
            sa.Enum("camera", "library", name="capturesource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("remote_key", sa.Text(), nullable=True),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["survey_id"], ["surveys.id"], name=op.f("fk_photos_survey_id")),
        sa.ForeignKeyConstraint(["surveyor_id"], ["users.id"], name=op.f("fk_photos_surveyor_id")),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["users.id"], name=op.f("fk_photos_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("remote_key", name=op.f("uq_photos_remote_key")),
    )
    op.create_index(op.f("ix_photos_survey_id"), "photos", ["survey_id"], unique=False)
    op.create_table(
        "rejected_records",
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("safety_summary", sa.Text(), nullable=True),
        sa.Column(
            "rejected_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("dismissed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_rejected_records_survey_id")
        ),
        sa.ForeignKeyConstraint(
            ["surveyor_id"], ["users.id"], name=op.f("fk_rejected_records_surveyor_id")
        ),
        sa.PrimaryKeyConstraint(
            "survey_id", "surveyor_id", "record_id", name=op.f("pk_rejected_records")
        ),
    )
    op.create_table(
        "repair_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum(
                "element", "damp", "survey", name="findingparenttype", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("rate_item_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("unit_rate_pence", sa.BigInteger(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=7, scale=2), nullable=False),
        sa.Column("line_total_pence", sa.BigInteger(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum(
                "emergency",
                "urgent",
                "routine",
                "planned",
                name="repairpriority",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("surveyor_id", sa.Uuid(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_repair_lines_survey_id")
        ),
        sa.ForeignKeyConstraint(
            ["surveyor_id"], ["users.id"], name=op.f("fk_repair_lines_surveyor_id")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["users.id"], name=op.f("fk_repair_lines_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_repair_lines")),
    )
    op.create_index(op.f("ix_repair_lines_survey_id"), "repair_lines", ["survey_id"], unique=False)
    op.create_table(
        "survey_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "assigned",
                "started",
                "completed",
                "returned",
                "approved",
                "cancelled",
                "reinstated",
                "reassigned",
                "rescheduled",
                "no_access",
                "records_rejected",
                name="surveyeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("op_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_survey_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_survey_events_survey_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_survey_events")),
    )
    op.create_index(
        op.f("ix_survey_events_survey_id"), "survey_events", ["survey_id"], unique=False
    )
    op.create_table(
        "hazard_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("hazard_id", sa.Uuid(), nullable=True),
        sa.Column("damp_finding_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "emergency",
                "significant",
                "severe_damp",
                name="hazardcasekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("found_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "opened_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("make_safe_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tenant_summary_due_date", sa.Date(), nullable=False),
        sa.Column("safety_work_due_date", sa.Date(), nullable=True),
        sa.Column("summary_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("made_safe_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("preventative_work_begun_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("closing_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["closed_by_id"], ["users.id"], name=op.f("fk_hazard_cases_closed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["hazard_id"], ["hazards.id"], name=op.f("fk_hazard_cases_hazard_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_hazard_cases_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_hazard_cases_survey_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hazard_cases")),
    )
    op.create_index(
        op.f("ix_hazard_cases_org_id_closed_at"),
        "hazard_cases",
        ["org_id", "closed_at"],
        unique=False,
    )
    op.create_index(
        "uq_hazard_cases_open",
        "hazard_cases",
        ["survey_id", "hazard_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_hazard_cases_open",
        table_name="hazard_cases",
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_hazard_cases_org_id_closed_at"), table_name="hazard_cases")
    op.drop_table("hazard_cases")
    op.drop_index(op.f("ix_survey_events_survey_id"), table_name="survey_events")
    op.drop_table("survey_events")
    op.drop_index(op.f("ix_repair_lines_survey_id"), table_name="repair_lines")
    op.drop_table("repair_lines")
    op.drop_table("rejected_records")
    op.drop_index(op.f("ix_photos_survey_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_no_access_visits_survey_id"), table_name="no_access_visits")
    op.drop_table("no_access_visits")
    op.drop_index(op.f("ix_hazards_survey_id"), table_name="hazards")
    op.drop_table("hazards")
    op.drop_index(op.f("ix_element_findings_survey_id"), table_name="element_findings")
    op.drop_table("element_findings")
    op.drop_index(
        op.f("ix_element_conditions_org_id_element_grade"),
        table_name="element_conditions",
        postgresql_include=["property_id", "renewal_year"],
    )
    op.drop_table("element_conditions")
    op.drop_index(op.f("ix_damp_findings_survey_id"), table_name="damp_findings")
    op.drop_table("damp_findings")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_surveys_surveyor_id_created_at"), table_name="surveys")
    op.drop_index(op.f("ix_surveys_surveyor_id_change_sequence"), table_name="surveys")
    op.drop_index(op.f("ix_surveys_property_id"), table_name="surveys")
    op.drop_index(
        op.f("ix_surveys_org_id_status_type"),
        table_name="surveys",
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.drop_index(op.f("ix_surveys_org_id_status_completed_at"), table_name="surveys")
    op.drop_index(op.f("ix_surveys_org_id_created_at"), table_name="surveys")
    op.drop_table("surveys")
    op.drop_table("rate_items")
    op.drop_table("change_counters")
    op.drop_index(op.f("ix_users_org_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("renewal_costs")
    op.drop_index("uq_rate_sets_active", table_name="rate_sets", postgresql_where=sa.text("active"))
    op.drop_table("rate_sets")
    op.drop_index(
        op.f("ix_properties_search_text"),
        table_name="properties",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_properties_org_id_reference"), table_name="properties")
    op.drop_index(
        op.f("ix_properties_org_id_last_stock_survey_at"),
        table_name="properties",
        postgresql_where=sa.text("NOT deleted"),
    )
    op.drop_index(op.f("ix_properties_org_id_address"), table_name="properties")
    op.drop_index(
        "ix_properties_deleted", table_name="properties", postgresql_where=sa.text("deleted")
    )
    op.drop_table("properties")
    op.drop_table("condition_counts")
    op.drop_table("unknown_address_code_counts")
    op.drop_table("sign_in_states")
    op.drop_index(op.f("ix_queued_mail_next_attempt_at"), table_name="queued_mail")
    op.drop_table("queued_mail")
    op.drop_table("organisations")

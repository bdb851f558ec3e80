"""Index survey sort orders"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index(op.f("ix_surveys_org_id_status_id"), "surveys", ["org_id", "status", "id"])
    op.create_index(op.f("ix_users_display_name"), "users", ["display_name"])

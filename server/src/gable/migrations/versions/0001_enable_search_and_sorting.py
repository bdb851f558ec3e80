"""Enable trigram search and natural sorting"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE COLLATION natural_order (provider = icu, locale = 'en-GB-u-kn-true')")


def downgrade() -> None:
    op.execute("DROP COLLATION natural_order")

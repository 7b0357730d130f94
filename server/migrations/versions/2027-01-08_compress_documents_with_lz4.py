"""Compress documents with LZ4

PostgreSQL compresses rows above 2 KB, which many readings are. Its default method, pglz, doubles
the time of their INSERT. Existing rows keep their method and stay readable.
"""

from alembic import op

revision = "5b1c7e90a3d2"
down_revision = "e74db4439cc8"


def upgrade() -> None:
    op.execute("ALTER TABLE records ALTER document SET COMPRESSION lz4")


def downgrade() -> None:
    op.execute("ALTER TABLE records ALTER document SET COMPRESSION default")

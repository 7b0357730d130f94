"""Keep the second revision

Existing databases are at this revision. It used to select LZ4 compression for records.document,
which not every PostgreSQL build has. The next revision resets that setting.
"""

revision = "5b1c7e90a3d2"
down_revision = "e74db4439cc8"


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass

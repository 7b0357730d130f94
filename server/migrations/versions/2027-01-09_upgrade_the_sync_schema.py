"""Upgrade the sync schema"""

import sqlalchemy as sa
from alembic import op

revision = "9d3f62c1b7a4"
down_revision = "5b1c7e90a3d2"


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("schema_version", sa.Integer(), server_default="1", nullable=False)
    )
    op.add_column("users", sa.Column("epoch_suffix", sa.Text(), server_default="", nullable=False))
    op.add_column(
        "users", sa.Column("record_byte_count", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.execute("""
        UPDATE users SET record_byte_count = totals.byte_count
        FROM (
            SELECT user_id, sum(byte_count + 200) AS byte_count
            FROM (
                SELECT user_id, octet_length(document) AS byte_count FROM records
                UNION ALL SELECT user_id, 0 FROM mutation_log
            ) AS stored_rows
            GROUP BY user_id
        ) AS totals
        WHERE totals.user_id = users.id
    """)
    op.add_column("refresh_tokens", sa.Column("family_hash", sa.Text()))
    # An existing token has no ".", so the whole token is its family.
    op.execute("UPDATE refresh_tokens SET family_hash = token_hash")
    op.alter_column("refresh_tokens", "family_hash", nullable=False)
    op.create_index(op.f("refresh_tokens_family_hash_idx"), "refresh_tokens", ["family_hash"])
    # Left empty, so that the epoch changes once: this database may itself be a restored dump.
    op.create_table(
        "database_fingerprint",
        sa.Column("value", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("database_fingerprint_pkey")),
        prefixes=["UNLOGGED"],
    )
    # Existing rows keep their compression method and stay readable.
    op.execute("ALTER TABLE records ALTER document SET COMPRESSION default")
    # A typical reading is just above the default target of 2 KB, where compression saves little.
    op.execute("ALTER TABLE records SET (toast_tuple_target = 4080)")
    op.drop_constraint("records_pkey", "records")
    op.create_primary_key("records_pkey", "records", ["id", "user_id"])
    op.drop_index("records_user_id_revision_idx")
    op.create_index("records_user_id_revision_idx", "records", ["user_id", "revision"])


def downgrade() -> None:
    op.execute("ALTER TABLE records RESET (toast_tuple_target)")
    op.drop_index("records_user_id_revision_idx")
    op.create_index(
        "records_user_id_revision_idx",
        "records",
        ["user_id", "revision"],
        postgresql_where=sa.text("revision > 0"),
    )
    op.drop_constraint("records_pkey", "records")
    op.create_primary_key("records_pkey", "records", ["user_id", "id"])
    op.drop_column("refresh_tokens", "family_hash")
    op.drop_table("database_fingerprint")
    op.drop_column("users", "record_byte_count")
    op.drop_column("users", "epoch_suffix")
    op.drop_column("users", "schema_version")

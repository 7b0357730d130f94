"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "e74db4439cc8"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("user_id", name=op.f("deleted_accounts_pkey")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("ip_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_codes_pkey")),
    )
    op.create_index(op.f("sign_in_codes_email_hash_idx"), "sign_in_codes", ["email_hash"])
    op.create_index(op.f("sign_in_codes_ip_hash_idx"), "sign_in_codes", ["ip_hash"])
    op.create_table(
        "sync_epoch",
        sa.Column("value", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("sync_epoch_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("latest_revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "media_files",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("media_files_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("media_files_pkey")),
    )
    op.create_index(
        "media_files_missing_idx",
        "media_files",
        ["user_id"],
        postgresql_where=sa.text("byte_count IS NULL AND reference_count > 0"),
    )
    op.create_index(
        "media_files_unreferenced_idx",
        "media_files",
        ["updated_at"],
        postgresql_where=sa.text("reference_count = 0"),
    )
    op.create_table(
        "mutation_log",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("mutation_log_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "record_id", "mutation_id", name=op.f("mutation_log_pkey")
        ),
    )
    op.create_table(
        "oauth_identities",
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("oauth_identities_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("oauth_identities_pkey")),
    )
    op.create_index(op.f("oauth_identities_user_id_idx"), "oauth_identities", ["user_id"])
    op.create_table(
        "records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("document", sa.Text(), nullable=False),
        sa.Column("content_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("records_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("records_pkey")),
    )
    op.create_index(
        op.f("records_content_expires_at_idx"),
        "records",
        ["content_expires_at"],
        postgresql_where=sa.text("content_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("records_user_id_revision_idx"),
        "records",
        ["user_id", "revision"],
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("predecessor_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("refresh_tokens_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("refresh_tokens_pkey")),
    )
    op.create_index(op.f("refresh_tokens_session_id_idx"), "refresh_tokens", ["session_id"])
    op.create_index(op.f("refresh_tokens_user_id_idx"), "refresh_tokens", ["user_id"])
    op.execute("INSERT INTO sync_epoch (value) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_table("refresh_tokens")
    op.drop_table("records")
    op.drop_table("oauth_identities")
    op.drop_table("mutation_log")
    op.drop_table("media_files")
    op.drop_table("users")
    op.drop_table("sync_epoch")
    op.drop_table("sign_in_codes")
    op.drop_table("deleted_accounts")

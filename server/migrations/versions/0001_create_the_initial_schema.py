"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "spots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("x_m", sa.Double(), nullable=False),
        sa.Column("y_m", sa.Double(), nullable=False),
        sa.Column("z_m", sa.Double(), nullable=False),
        sa.Column("thumbnail", sa.Text(), nullable=False),
        sa.Column("run_count", sa.Integer(), nullable=False),
        sa.Column("best_time_s", sa.Double(), nullable=False),
        sa.Column("best_speed_mps", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spots")),
    )
    op.create_index(
        op.f("ix_spots_country_code_run_count_id"),
        "spots",
        ["country_code", "run_count", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_spots_normalized_name"), "spots", ["normalized_name"], unique=False)
    op.create_index(op.f("ix_spots_run_count_id"), "spots", ["run_count", "id"], unique=False)
    op.create_index(op.f("ix_spots_x_m_y_m_z_m"), "spots", ["x_m", "y_m", "z_m"], unique=False)
    op.create_table(
        "track_deletions",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column(
            "due_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("run_id", name=op.f("pk_track_deletions")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("normalized_name", sa.Text(collation="C"), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_normalized_name"), "users", ["normalized_name"], unique=False)
    op.create_index(
        "ix_users_normalized_name_trigrams",
        "users",
        ["normalized_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"normalized_name": "gin_trgm_ops"},
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_followee_id"), "follows", ["followee_id"], unique=False)
    op.create_table(
        "runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_run_id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sport", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "uploaded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("moving_time_s", sa.Double(), nullable=False),
        sa.Column("max_speed_mps", sa.Double(), nullable=False),
        sa.Column("avg_speed_mps", sa.Double(), nullable=False),
        sa.Column("vertical_drop_m", sa.Double(), nullable=True),
        sa.Column("min_lat", sa.Double(), nullable=False),
        sa.Column("min_lng", sa.Double(), nullable=False),
        sa.Column("max_lat", sa.Double(), nullable=False),
        sa.Column("max_lng", sa.Double(), nullable=False),
        sa.Column("thumbnail", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_runs_owner_id")),
        sa.ForeignKeyConstraint(["spot_id"], ["spots.id"], name=op.f("fk_runs_spot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_runs")),
        sa.UniqueConstraint(
            "owner_id", "client_run_id", name=op.f("uq_runs_owner_id_client_run_id")
        ),
    )
    op.create_index(
        op.f("ix_runs_owner_id_uploaded_at_id"),
        "runs",
        ["owner_id", "uploaded_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_runs_rider_ranking",
        "runs",
        ["spot_id", "owner_id", "started_at"],
        unique=False,
        postgresql_include=["id", "sport", "max_speed_mps", "moving_time_s"],
    )
    op.create_index(
        "ix_runs_speed_ranking",
        "runs",
        ["spot_id", sa.literal_column("(- max_speed_mps)"), "started_at", "id"],
        unique=False,
        postgresql_include=["owner_id", "sport", "max_speed_mps"],
    )
    op.create_index(
        "ix_runs_time_ranking",
        "runs",
        ["spot_id", "moving_time_s", "started_at", "id"],
        unique=False,
        postgresql_include=["owner_id", "sport"],
    )
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reported_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_user_id"],
            ["users.id"],
            name=op.f("fk_support_messages_reported_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_support_messages_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_messages")),
    )
    op.create_index(
        "ix_support_messages_pending",
        "support_messages",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("mailed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_support_messages_reported_user_id"),
        "support_messages",
        ["reported_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_messages_reporter_id"), "support_messages", ["reporter_id"], unique=False
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("spot_id", sa.Uuid(), nullable=False),
        sa.Column("source_run_id", sa.Uuid(), nullable=False),
        sa.Column("length_m", sa.Double(), nullable=False),
        sa.Column("vertical_drop_m", sa.Double(), nullable=True),
        sa.Column("run_count", sa.Integer(), nullable=False),
        sa.Column("start_gate_lat", sa.Double(), nullable=False),
        sa.Column("start_gate_lng", sa.Double(), nullable=False),
        sa.Column("finish_gate_lat", sa.Double(), nullable=False),
        sa.Column("finish_gate_lng", sa.Double(), nullable=False),
        sa.Column("thumbnail", sa.Text(), nullable=False),
        sa.Column("line", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_run_id"],
            ["runs.id"],
            name=op.f("fk_courses_source_run_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["spot_id"], ["spots.id"], name=op.f("fk_courses_spot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
        sa.UniqueConstraint("source_run_id", name=op.f("uq_courses_source_run_id")),
    )
    op.create_index(op.f("ix_courses_spot_id"), "courses", ["spot_id"], unique=False)
    op.create_table(
        "pending_assignments",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_pending_assignments_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("run_id", name=op.f("pk_pending_assignments")),
    )
    op.create_table(
        "course_times",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("time_s", sa.Double(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("sport", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["course_id"],
            ["courses.id"],
            name=op.f("fk_course_times_course_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_course_times_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("run_id", "course_id", name=op.f("pk_course_times")),
    )
    op.create_index(
        "ix_course_times_ranking",
        "course_times",
        ["course_id", "time_s", "started_at", "run_id"],
        unique=False,
        postgresql_include=["owner_id", "sport"],
    )
    op.create_index(
        "ix_course_times_rider_ranking",
        "course_times",
        ["course_id", "owner_id", "time_s"],
        unique=False,
        postgresql_include=["started_at", "run_id", "sport"],
    )


def downgrade() -> None:
    op.drop_table("course_times")
    op.drop_table("pending_assignments")
    op.drop_table("courses")
    op.drop_table("support_messages")
    op.drop_table("runs")
    op.drop_table("follows")
    op.drop_table("blocks")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("track_deletions")
    op.drop_table("spots")
    op.drop_table("sign_in_codes")

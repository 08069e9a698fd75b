"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("academic", "events", "exams", "deadlines", "urgent", name="category"),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("attachment_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_category_pinned_published_at_id"),
        "announcements",
        ["category", "pinned", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_announcements_pinned_published_at_id"),
        "announcements",
        ["pinned", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_announcements_published_at_id"),
        "announcements",
        ["published_at", "id"],
        unique=False,
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("check_in_code", sa.Text(), nullable=False),
        sa.Column("check_in_opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_in_closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "check_in_opens_at < check_in_closes_at", name=op.f("ck_events_check_in_order")
        ),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_events_time_order")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        op.f("ix_events_check_in_closes_at"), "events", ["check_in_closes_at"], unique=False
    )
    op.create_index(op.f("ix_events_end_at"), "events", ["end_at"], unique=False)
    op.create_index(op.f("ix_events_start_at_id"), "events", ["start_at", "id"], unique=False)
    op.create_table(
        "grade_sync",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_grade_sync_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_grade_sync")),
    )
    op.create_table(
        "known_devices",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("email", "device_id", name=op.f("pk_known_devices")),
    )
    op.create_table(
        "modules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("term", sa.Integer(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("outcomes", sa.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint("credits BETWEEN 0 AND 120", name=op.f("ck_modules_credits_range")),
        sa.CheckConstraint("term IN (1, 2, 3)", name=op.f("ck_modules_term_range")),
        sa.CheckConstraint("year IN (1, 2)", name=op.f("ck_modules_year_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_modules")),
        sa.UniqueConstraint("code", name=op.f("uq_modules_code")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hmac", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_email_failed_at"),
        "sign_in_failures",
        ["email", "failed_at"],
        unique=False,
    )
    op.create_table(
        "students",
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("programme_year", sa.Integer(), nullable=False),
        sa.CheckConstraint("student_id ~ '^[0-9]{7}$'", name=op.f("ck_students_student_id_format")),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_students_email_lowercase")),
        sa.CheckConstraint(
            "programme_year IN (1, 2)", name=op.f("ck_students_programme_year_range")
        ),
        sa.PrimaryKeyConstraint("student_id", name=op.f("pk_students")),
        sa.UniqueConstraint("email", name=op.f("uq_students_email")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_lowercase")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "deadlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("module_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["module_id"], ["modules.id"], name=op.f("fk_deadlines_module_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deadlines")),
    )
    op.create_index(op.f("ix_deadlines_due_at_id"), "deadlines", ["due_at", "id"], unique=False)
    op.create_table(
        "grades",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("module_id", sa.Uuid(), nullable=False),
        sa.Column("assessment", sa.Text(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("letter", sa.Text(), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("student_id ~ '^[0-9]{7}$'", name=op.f("ck_grades_student_id_format")),
        sa.CheckConstraint("score BETWEEN 0 AND 100", name=op.f("ck_grades_score_range")),
        sa.ForeignKeyConstraint(["module_id"], ["modules.id"], name=op.f("fk_grades_module_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_grades")),
    )
    op.create_index(op.f("ix_grades_module_id"), "grades", ["module_id"], unique=False)
    op.create_index(op.f("ix_grades_student_id"), "grades", ["student_id"], unique=False)
    op.create_table(
        "module_progress",
        sa.Column("student_id", sa.Text(), nullable=False),
        sa.Column("module_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("not_started", "in_progress", "passed", "failed", name="progressstatus"),
            nullable=False,
        ),
        sa.Column("credits_earned", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "student_id ~ '^[0-9]{7}$'", name=op.f("ck_module_progress_student_id_format")
        ),
        sa.CheckConstraint(
            "credits_earned BETWEEN 0 AND 120", name=op.f("ck_module_progress_credits_earned_range")
        ),
        sa.ForeignKeyConstraint(
            ["module_id"], ["modules.id"], name=op.f("fk_module_progress_module_id")
        ),
        sa.PrimaryKeyConstraint("student_id", "module_id", name=op.f("pk_module_progress")),
    )
    op.create_index(
        op.f("ix_module_progress_module_id"), "module_progress", ["module_id"], unique=False
    )
    op.create_table(
        "tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_tokens")),
    )
    op.create_index(op.f("ix_tokens_user_id"), "tokens", ["user_id"], unique=False)

"""Create the alarm and tracking tables"""

import sqlalchemy as sa
from alembic import op

revision = "8bfa346fcbed"
down_revision = "782d6f3eb79c"


def upgrade() -> None:
    op.create_table(
        "access_records",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("staff_name", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "list_alarms",
                "watch_alarms",
                "read_alarm",
                "download_clip",
                "export_evidence",
                "list_locations",
                "read_location_history",
                "read_location_request",
                name="accessaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_records")),
    )
    op.create_table(
        "location_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("observer_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("point_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "permission_denied",
                "services_disabled",
                "no_fix",
                name="nolocationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["observer_id"], ["observers.id"], name=op.f("fk_location_requests_observer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_requests")),
    )
    op.create_index(
        op.f("ix_location_requests_observer_id"), "location_requests", ["observer_id"], unique=False
    )
    op.create_table(
        "sos_alarms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("observer_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_contact_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "resolved_by",
            sa.Enum("observer", "team", name="alarmresolver", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Text(), nullable=True),
        sa.Column("closing_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["observer_id"], ["observers.id"], name=op.f("fk_sos_alarms_observer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sos_alarms")),
    )
    op.create_index(op.f("ix_sos_alarms_observer_id"), "sos_alarms", ["observer_id"], unique=False)
    op.create_index(
        "ix_sos_alarms_open",
        "sos_alarms",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "tracking_sessions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("observer_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("interval_sec", sa.Integer(), nullable=False),
        sa.Column("started_by", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["observer_id"], ["observers.id"], name=op.f("fk_tracking_sessions_observer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracking_sessions")),
    )
    op.create_index(
        op.f("ix_tracking_sessions_observer_id"), "tracking_sessions", ["observer_id"], unique=False
    )
    op.create_table(
        "evidence_clips",
        sa.Column("alarm_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("audio", "video", name="clipkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("media_key", sa.Text(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["sos_alarms.id"], name=op.f("fk_evidence_clips_alarm_id")
        ),
        sa.PrimaryKeyConstraint("alarm_id", "id", name=op.f("pk_evidence_clips")),
    )
    op.create_table(
        "location_points",
        sa.Column("observer_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alarm_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "sos", "tracking", "on_request", name="pointreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("battery_pct", sa.Integer(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alarm_id"], ["sos_alarms.id"], name=op.f("fk_location_points_alarm_id")
        ),
        sa.ForeignKeyConstraint(
            ["observer_id"], ["observers.id"], name=op.f("fk_location_points_observer_id")
        ),
        sa.PrimaryKeyConstraint("observer_id", "id", name=op.f("pk_location_points")),
    )
    op.create_index(
        "ix_location_points_alarm_id_captured_at",
        "location_points",
        ["alarm_id", "captured_at"],
        unique=False,
        postgresql_where=sa.text("alarm_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_location_points_observer_id_captured_at"),
        "location_points",
        ["observer_id", "captured_at"],
        unique=False,
    )
    op.add_column("observer_sessions", sa.Column("language", sa.Text(), nullable=True))
    op.add_column("observer_sessions", sa.Column("tracking_mode", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("observer_sessions", "tracking_mode")
    op.drop_column("observer_sessions", "language")
    op.drop_index(op.f("ix_location_points_observer_id_captured_at"), table_name="location_points")
    op.drop_index(
        "ix_location_points_alarm_id_captured_at",
        table_name="location_points",
        postgresql_where=sa.text("alarm_id IS NOT NULL"),
    )
    op.drop_table("location_points")
    op.drop_table("evidence_clips")
    op.drop_index(op.f("ix_tracking_sessions_observer_id"), table_name="tracking_sessions")
    op.drop_table("tracking_sessions")
    op.drop_index(
        "ix_sos_alarms_open", table_name="sos_alarms", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_sos_alarms_observer_id"), table_name="sos_alarms")
    op.drop_table("sos_alarms")
    op.drop_index(op.f("ix_location_requests_observer_id"), table_name="location_requests")
    op.drop_table("location_requests")
    op.drop_table("access_records")

"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "idempotency_keys",
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_line", sa.Text(), nullable=False),
        sa.Column("response_status", sa.Integer(), nullable=True),
        sa.Column("encrypted_response_body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("caller_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(
        op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("favorite_effect_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("notification_settings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_lowercase_email")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "networks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("device_count", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("feed_epoch", sa.BigInteger(), nullable=False),
        sa.Column("key_version", sa.Integer(), nullable=False),
        sa.Column("key_generation", sa.Integer(), nullable=False),
        sa.Column("iv_index", sa.BigInteger(), nullable=False),
        sa.Column("photo_version", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(latitude IS NULL) = (longitude IS NULL)", name=op.f("ck_networks_coordinate_pair")
        ),
        sa.CheckConstraint(
            "abs(latitude) <= 90 AND abs(longitude) <= 180",
            name=op.f("ck_networks_coordinate_range"),
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_networks_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_networks")),
    )
    op.create_index(op.f("ix_networks_owner_id"), "networks", ["owner_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "activity_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_name", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "networkCreated",
                "networkRenamed",
                "locationChanged",
                "photoChanged",
                "photoRemoved",
                "deviceAdded",
                "deviceRenamed",
                "deviceRegrouped",
                "deviceReplaced",
                "deviceRemoved",
                "groupCreated",
                "groupRenamed",
                "groupChanged",
                "groupDeleted",
                "sceneCreated",
                "sceneChanged",
                "sceneDeleted",
                "effectCreated",
                "effectChanged",
                "effectDeleted",
                "scheduleCreated",
                "scheduleChanged",
                "scheduleDeleted",
                "inviteCreated",
                "inviteRevoked",
                "memberJoined",
                "memberLeft",
                "memberRemoved",
                "roleChanged",
                "networkHandedOver",
                "gatewayPaired",
                "gatewayUnpaired",
                "integrationCreated",
                "integrationChanged",
                "integrationDeleted",
                name="activityaction",
            ),
            nullable=False,
        ),
        sa.Column("subject_name", sa.Text(), nullable=True),
        sa.Column("subject_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_activity_entries_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_entries")),
    )
    op.create_index(
        op.f("ix_activity_entries_network_id_sequence"),
        "activity_entries",
        ["network_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "address_blocks",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.Integer(), nullable=False),
        sa.Column("end", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Enum("unicast", "group", name="addresskind"), nullable=False),
        sa.Column("controller_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_address_blocks_not_empty")),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_address_blocks_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "start", name=op.f("pk_address_blocks")),
    )
    op.create_table(
        "assigned_addresses",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_assigned_addresses_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "address", name=op.f("pk_assigned_addresses")),
    )
    op.create_table(
        "devices",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uuid", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mesh_address", sa.Integer(), nullable=False),
        sa.Column("element_count", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Enum("light", "fan", "other", name="devicekind"), nullable=False),
        sa.Column("capabilities", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("firmware", sa.Text(), nullable=False),
        sa.Column("composition_data", sa.Text(), nullable=True),
        sa.Column("replay_list_size", sa.Integer(), nullable=True),
        sa.Column("pixel_count", sa.Integer(), nullable=True),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column(
            "schedule_support",
            sa.Enum("rules", "scheduler", "none", name="schedulesupport"),
            nullable=False,
        ),
        sa.Column("is_removal_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "unprovisioned", "provisioning", "online", "offline", "failed", name="devicestate"
            ),
            nullable=False,
        ),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("light_state", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_manual", sa.Boolean(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("element_count >= 1", name=op.f("ck_devices_has_elements")),
        sa.CheckConstraint(
            "mesh_address >= 1 AND mesh_address + element_count - 1 <= 32000",
            name=op.f("ck_devices_address_range"),
        ),
        sa.CheckConstraint(
            "num_nulls(light_state, changed_at, is_manual) IN (0, 3)",
            name=op.f("ck_devices_complete_light_state"),
        ),
        sa.CheckConstraint(
            "pixel_count BETWEEN 1 AND 1000", name=op.f("ck_devices_pixel_count_range")
        ),
        sa.ForeignKeyConstraint(
            ["network_id"], ["networks.id"], name=op.f("fk_devices_network_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("network_id", "id", name=op.f("pk_devices")),
    )
    op.create_index(
        op.f("ix_devices_network_id_revision_id"),
        "devices",
        ["network_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "effects",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "pattern",
            sa.Enum("static", "fade", "chase", "twinkle", "strobe", "wave", name="effectpattern"),
            nullable=False,
        ),
        sa.Column("colors", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("speed", sa.Integer(), nullable=False),
        sa.Column(
            "direction", sa.Enum("forward", "reverse", name="effectdirection"), nullable=False
        ),
        sa.Column("on_pixel_count", sa.Integer(), nullable=False),
        sa.Column("off_pixel_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "cardinality(colors) BETWEEN 2 AND 16", name=op.f("ck_effects_color_count_range")
        ),
        sa.CheckConstraint("speed BETWEEN 1 AND 10", name=op.f("ck_effects_speed_range")),
        sa.CheckConstraint("version >= 1", name=op.f("ck_effects_positive_version")),
        sa.ForeignKeyConstraint(
            ["network_id"], ["networks.id"], name=op.f("fk_effects_network_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("network_id", "id", name=op.f("pk_effects")),
    )
    op.create_index(
        op.f("ix_effects_network_id_revision_id"),
        "effects",
        ["network_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "gateways",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("was_mesh_connected", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["network_id"], ["networks.id"], name=op.f("fk_gateways_network_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateways")),
        sa.UniqueConstraint("network_id", name=op.f("uq_gateways_network_id")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_gateways_socket_id")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_gateways_token_hash")),
    )
    op.create_table(
        "groups",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("group", "zone", name="groupkind"), nullable=False),
        sa.Column("mesh_group_address", sa.Integer(), nullable=False),
        sa.Column("device_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("group_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "kind = 'group' OR device_ids = '{}'", name=op.f("ck_groups_zone_has_no_devices")
        ),
        sa.CheckConstraint(
            "kind = 'zone' OR group_ids = '{}'", name=op.f("ck_groups_group_has_no_groups")
        ),
        sa.CheckConstraint(
            "mesh_group_address BETWEEN 49153 AND 65279", name=op.f("ck_groups_address_range")
        ),
        sa.ForeignKeyConstraint(
            ["network_id"], ["networks.id"], name=op.f("fk_groups_network_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("network_id", "id", name=op.f("pk_groups")),
    )
    op.create_index(
        op.f("ix_groups_mesh_group_address_network_id"),
        "groups",
        ["mesh_group_address", "network_id"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_index(
        op.f("ix_groups_name_network_id"),
        "groups",
        ["name", "network_id"],
        unique=True,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_index(
        op.f("ix_groups_network_id_revision_id"),
        "groups",
        ["network_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "incidents",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "scheduleFailed",
                "scheduleExpiring",
                "gatewayOffline",
                "devicesOffline",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("first_detected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_detected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_incidents_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "kind", "subject", name=op.f("pk_incidents")),
    )
    op.create_table(
        "integrations",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("voice", "ifttt", name="integrationkind"), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("token_ref", sa.Text(), nullable=False),
        sa.Column("issuer_id", sa.Uuid(), nullable=True),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["issuer_id"], ["users.id"], name=op.f("fk_integrations_issuer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_integrations_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "id", name=op.f("pk_integrations")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_integrations_token_hash")),
    )
    op.create_index(op.f("ix_integrations_issuer_id"), "integrations", ["issuer_id"], unique=False)
    op.create_table(
        "key_generations",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("encrypted_net_key", sa.Text(), nullable=False),
        sa.Column("encrypted_app_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_key_generations_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "generation", name=op.f("pk_key_generations")),
    )
    op.create_table(
        "key_refreshes",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("phase", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("skipped_device_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("is_another_queued", sa.Boolean(), nullable=False),
        sa.CheckConstraint("phase BETWEEN 1 AND 3", name=op.f("ck_key_refreshes_phase_range")),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_key_refreshes_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", name=op.f("pk_key_refreshes")),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.Enum("owner", "installer", "member", name="role"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("invited", "active", "removed", name="membershipstatus"),
            nullable=False,
        ),
        sa.Column("issuer_id", sa.Uuid(), nullable=True),
        sa.Column("invite_code_hash", sa.Text(), nullable=True),
        sa.Column("encrypted_invite_code", sa.Text(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_handover", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'active' OR user_id IS NOT NULL", name=op.f("ck_memberships_active_has_user")
        ),
        sa.CheckConstraint(
            "status <> 'invited' OR num_nulls(invite_code_hash, invite_expires_at) = 0",
            name=op.f("ck_memberships_invite_has_code"),
        ),
        sa.ForeignKeyConstraint(
            ["issuer_id"], ["users.id"], name=op.f("fk_memberships_issuer_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_memberships_network_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("invite_code_hash", name=op.f("uq_memberships_invite_code_hash")),
    )
    op.create_index(op.f("ix_memberships_issuer_id"), "memberships", ["issuer_id"], unique=False)
    op.create_index(op.f("ix_memberships_network_id"), "memberships", ["network_id"], unique=False)
    op.create_index(
        "uq_memberships_active_user",
        "memberships",
        ["user_id", "network_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("network_name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "scheduleFailed",
                "scheduleExpiring",
                "gatewayOffline",
                "devicesOffline",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_mail_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_notifications_network_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_network_id"), "notifications", ["network_id"], unique=False
    )
    op.create_index(
        "ix_notifications_outbox",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_mail_pending"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "pairing_codes",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("issuer_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["issuer_id"], ["users.id"], name=op.f("fk_pairing_codes_issuer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_pairing_codes_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", name=op.f("pk_pairing_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_pairing_codes_code_hash")),
    )
    op.create_table(
        "photos",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["network_id"], ["networks.id"], name=op.f("fk_photos_network_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("network_id", name=op.f("pk_photos")),
    )
    op.create_table(
        "schedules",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("group_ids", postgresql.ARRAY(sa.Uuid(), dimensions=1), nullable=False),
        sa.Column("action", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "start_kind", sa.Enum("time", "sunset", "sunrise", name="startkind"), nullable=False
        ),
        sa.Column("start_time", sa.Text(), nullable=False),
        sa.Column("offset_min", sa.Integer(), nullable=False),
        sa.Column("end_kind", sa.Enum("time", "sunrise", name="endkind"), nullable=False),
        sa.Column("end_time", sa.Text(), nullable=True),
        sa.Column(
            "repeat",
            sa.Enum("daily", "seasonal", "yearly", "holiday", name="repeat"),
            nullable=False,
        ),
        sa.Column("weekdays", sa.Integer(), nullable=False),
        sa.Column("date_from", sa.Text(), nullable=True),
        sa.Column("date_to", sa.Text(), nullable=True),
        sa.Column("holiday_code", sa.Text(), nullable=True),
        sa.Column("days_before", sa.Integer(), nullable=False),
        sa.Column("days_after", sa.Integer(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "sync_state", sa.Enum("pending", "synced", "failed", name="syncstate"), nullable=False
        ),
        sa.Column("is_removal_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "is_removal_pending OR group_ids <> '{}'", name=op.f("ck_schedules_has_groups")
        ),
        sa.CheckConstraint(
            "repeat <> 'holiday' OR holiday_code IS NOT NULL", name=op.f("ck_schedules_has_holiday")
        ),
        sa.CheckConstraint(
            "repeat <> 'seasonal' OR date_to IS NOT NULL", name=op.f("ck_schedules_has_end_date")
        ),
        sa.CheckConstraint(
            "repeat IN ('daily', 'holiday') OR date_from IS NOT NULL",
            name=op.f("ck_schedules_has_date"),
        ),
        sa.CheckConstraint(
            "repeat IN ('yearly', 'holiday') OR weekdays > 0",
            name=op.f("ck_schedules_has_weekdays"),
        ),
        sa.CheckConstraint(
            "offset_min BETWEEN -180 AND 180", name=op.f("ck_schedules_offset_range")
        ),
        sa.CheckConstraint("priority BETWEEN 1 AND 9", name=op.f("ck_schedules_priority_range")),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_schedules_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "id", name=op.f("pk_schedules")),
    )
    op.create_index(
        op.f("ix_schedules_network_id_revision_id"),
        "schedules",
        ["network_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "tombstones",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("device", "group", "scene", "effect", "schedule", name="tombstonekind"),
            nullable=False,
        ),
        sa.Column("deleted_record", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_tombstones_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "id", "kind", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_network_id_revision_id"),
        "tombstones",
        ["network_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "configurations",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("controller_id", sa.Uuid(), nullable=True),
        sa.Column("key_generation", sa.Integer(), nullable=False),
        sa.Column("key_phase", sa.Integer(), nullable=False),
        sa.Column("completed_steps", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("is_set_up", sa.Boolean(), nullable=False),
        sa.Column("group_addresses", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False),
        sa.Column(
            "rejected_group_addresses", postgresql.ARRAY(sa.Integer(), dimensions=1), nullable=False
        ),
        sa.Column(
            "schedule_fingerprints", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False
        ),
        sa.Column("schedule_valid_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("schedule_failure_count", sa.Integer(), nullable=False),
        sa.Column("schedule_table", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "key_phase BETWEEN 0 AND 2", name=op.f("ck_configurations_key_phase_range")
        ),
        sa.ForeignKeyConstraint(
            ["network_id", "id"],
            ["devices.network_id", "devices.id"],
            name=op.f("fk_configurations_network_id_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_configurations_network_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "id", name=op.f("pk_configurations")),
    )
    op.create_index(
        op.f("ix_configurations_network_id_revision_id"),
        "configurations",
        ["network_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "controller_addresses",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Integer(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("controller_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("gateway_id", sa.Uuid(), nullable=True),
        sa.Column("iv_index", sa.BigInteger(), nullable=False),
        sa.Column("sequence_start", sa.Integer(), nullable=False),
        sa.Column("sequence_end", sa.Integer(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "address BETWEEN 1 AND 32767", name=op.f("ck_controller_addresses_unicast_address")
        ),
        sa.CheckConstraint(
            "num_nonnulls(session_id, gateway_id) <= 1",
            name=op.f("ck_controller_addresses_one_holder"),
        ),
        sa.CheckConstraint(
            "sequence_end <= 16777216", name=op.f("ck_controller_addresses_sequence_range")
        ),
        sa.CheckConstraint(
            "sequence_start BETWEEN 0 AND sequence_end - 1",
            name=op.f("ck_controller_addresses_sequence_order"),
        ),
        sa.ForeignKeyConstraint(
            ["gateway_id"],
            ["gateways.id"],
            name=op.f("fk_controller_addresses_gateway_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["network_id"],
            ["networks.id"],
            name=op.f("fk_controller_addresses_network_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_controller_addresses_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("network_id", "address", name=op.f("pk_controller_addresses")),
        sa.UniqueConstraint(
            "session_id",
            "network_id",
            "controller_id",
            name=op.f("uq_controller_addresses_session_id_network_id_controller_id"),
        ),
    )
    op.create_index(
        op.f("ix_controller_addresses_gateway_id"),
        "controller_addresses",
        ["gateway_id"],
        unique=False,
    )
    op.create_table(
        "device_keys",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["network_id", "device_id"],
            ["devices.network_id", "devices.id"],
            name=op.f("fk_device_keys_network_id_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("network_id", "device_id", name=op.f("pk_device_keys")),
    )
    op.create_table(
        "scenes",
        sa.Column("network_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("built_in", sa.Boolean(), nullable=False),
        sa.Column("randomized", sa.Boolean(), nullable=False),
        sa.Column("state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint('"order" BETWEEN 1 AND 5', name=op.f("ck_scenes_order_range")),
        sa.ForeignKeyConstraint(
            ["network_id", "group_id"],
            ["groups.network_id", "groups.id"],
            name=op.f("fk_scenes_network_id_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["network_id"], ["networks.id"], name=op.f("fk_scenes_network_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("network_id", "id", name=op.f("pk_scenes")),
        sa.UniqueConstraint(
            "network_id",
            "group_id",
            "order",
            deferrable=True,
            name=op.f("uq_scenes_network_id_group_id_order"),
        ),
    )
    op.create_index(
        op.f("ix_scenes_network_id_revision_id"),
        "scenes",
        ["network_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision > 0"),
    )
    op.create_table(
        "sockets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("gateway_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(session_id, gateway_id) = 1", name=op.f("ck_sockets_one_caller")
        ),
        sa.ForeignKeyConstraint(
            ["gateway_id"], ["gateways.id"], name=op.f("fk_sockets_gateway_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_sockets_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sockets")),
    )
    op.create_index(op.f("ix_sockets_gateway_id"), "sockets", ["gateway_id"], unique=False)
    op.create_index(op.f("ix_sockets_session_id"), "sockets", ["session_id"], unique=False)

"""Create initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute(
        r"""
        CREATE FUNCTION normalize_text(input text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN btrim(regexp_replace(lower(unaccent('unaccent', input)), '\s+', ' ', 'g'))
        """
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "redirects",
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("source_id", name=op.f("pk_redirects")),
    )
    op.create_index(op.f("ix_redirects_target_id"), "redirects", ["target_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_text(display_name)", persisted=True),
            nullable=False,
        ),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column("avatar_media_id", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "es", "pt", name="language"),
            server_default="en",
            nullable=False,
        ),
        sa.Column("is_moderator", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_active",
            sa.Boolean(),
            sa.Computed("suspended_at IS NULL AND deleted_at IS NULL", persisted=True),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_avatar_media_id"), "users", ["avatar_media_id"], unique=False)
    op.create_index(
        "ix_users_inactive", "users", ["id"], unique=False, postgresql_where="NOT is_active"
    )
    op.create_index(
        op.f("ix_users_search_name"),
        "users",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_users_search_name_id"), "users", ["search_name", "id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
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
        "brands",
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("colors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("status", sa.Enum("pending", "active", name="catalogstatus"), nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_brands_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brands")),
    )
    op.create_index(op.f("ix_brands_created_by"), "brands", ["created_by"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_created_at_follower_id"),
        "follows",
        ["followee_id", "created_at", "follower_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_created_at_followee_id"),
        "follows",
        ["follower_id", "created_at", "followee_id"],
        unique=False,
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("photo", "video", name="mediatype"), nullable=False),
        sa.Column("content_type", sa.Text(), server_default="image/jpeg", nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "approve",
                "reopen",
                "unhide",
                "reinstate",
                "dismiss",
                "hide",
                "suspend",
                "edit",
                "merge",
                name="actiontype",
            ),
            nullable=False,
        ),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "store",
                "brand",
                "variant",
                "review",
                "checkin",
                "comment",
                "story",
                "ronda",
                "user",
                name="targettype",
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_name", sa.Text(), nullable=False),
        sa.Column("survivor_name", sa.Text(), nullable=True),
        sa.Column("affected_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["affected_user_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_affected_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_actions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_affected_user_id"),
        "moderation_actions",
        ["affected_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_created_at_id"),
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_table(
        "muted_notification_types",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("follow", "reaction", "comment", "ronda_checkin", name="notificationtype"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_muted_notification_types_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_muted_notification_types")),
    )
    op.create_table(
        "notification_read_markers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_read_markers_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_read_markers")),
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type", postgresql.ENUM(name="targettype", create_type=False), nullable=False
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "closed",
                "incorrect",
                "duplicate",
                "spam",
                "offensive",
                "other",
                name="reportreason",
            ),
            server_default="other",
            nullable=False,
        ),
        sa.Column("details", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "resolved", name="reportstatus"),
            server_default="open",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_reports_target_id_reporter_id_reason"),
        "reports",
        ["target_id", "reporter_id", "reason"],
        unique=True,
        postgresql_where="status = 'open'",
    )
    op.create_table(
        "rondas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_text(name || ' ' || description)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "topic",
            sa.Enum("friends", "local", "beginners", "traditionalists", "other", name="rondatopic"),
            nullable=False,
        ),
        sa.Column(
            "visibility", sa.Enum("public", "invite", name="rondavisibility"), nullable=False
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("membership_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("made_public_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_rondas_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rondas")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_rondas_invite_code")),
    )
    op.create_index(op.f("ix_rondas_owner_id"), "rondas", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_rondas_search_text"),
        "rondas",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_rondas_visibility_membership_count_id"),
        "rondas",
        ["visibility", "membership_count", "id"],
        unique=False,
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "latin_grocery",
                "tea_shop",
                "health_food",
                "cafe",
                "online",
                "other",
                name="storetype",
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_approximate", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column("city_name", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("website_key", sa.Text(), nullable=True),
        sa.Column(
            "hours", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "status", sa.Enum("pending", "active", "closed", name="storestatus"), nullable=False
        ),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nulls(lat, lng, address, city_id, city_name, time_zone) = CASE WHEN type = 'online' THEN 6 ELSE 0 END",
            name=op.f("ck_stores_location_columns"),
        ),
        sa.CheckConstraint(
            "type <> 'online' OR website IS NOT NULL", name=op.f("ck_stores_online_website")
        ),
        sa.CheckConstraint(
            "abs(lat) <= 90 AND abs(lng) <= 180", name=op.f("ck_stores_position_range")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_stores_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(
        op.f("ix_stores_city_id"),
        "stores",
        ["city_id"],
        unique=False,
        postgresql_where="NOT hidden AND status <> 'closed'",
    )
    op.create_index(op.f("ix_stores_created_by"), "stores", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_stores_lat_lng"),
        "stores",
        ["lat", "lng"],
        unique=False,
        postgresql_where="NOT hidden AND status <> 'closed'",
    )
    op.create_index(
        op.f("ix_stores_search_name"),
        "stores",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_stores_status_created_at_id"),
        "stores",
        ["status", "created_at", "id"],
        unique=False,
        postgresql_where="status <> 'active'",
    )
    op.create_index(
        op.f("ix_stores_website_key"),
        "stores",
        ["website_key"],
        unique=False,
        postgresql_where="type = 'online'",
    )
    op.create_table(
        "device_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Enum("ios", "android", name="deviceplatform"), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_device_tokens_token")),
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "ronda_bans",
        sa.Column("ronda_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ronda_id"], ["rondas.id"], name=op.f("fk_ronda_bans_ronda_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ronda_bans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ronda_id", "user_id", name=op.f("pk_ronda_bans")),
    )
    op.create_index(op.f("ix_ronda_bans_user_id"), "ronda_bans", ["user_id"], unique=False)
    op.create_table(
        "ronda_members",
        sa.Column("ronda_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_visited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("history_visible_from", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["ronda_id"], ["rondas.id"], name=op.f("fk_ronda_members_ronda_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ronda_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ronda_id", "user_id", name=op.f("pk_ronda_members")),
    )
    op.create_index(
        op.f("ix_ronda_members_ronda_id_joined_at"),
        "ronda_members",
        ["ronda_id", "joined_at"],
        unique=False,
    )
    op.create_index(op.f("ix_ronda_members_user_id"), "ronda_members", ["user_id"], unique=False)
    op.create_table(
        "store_confirmations",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_store_confirmations_store_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_store_confirmations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "user_id", name=op.f("pk_store_confirmations")),
    )
    op.create_index(
        op.f("ix_store_confirmations_user_id"), "store_confirmations", ["user_id"], unique=False
    )
    op.create_table(
        "stories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.Text(), server_default="", nullable=False),
        sa.Column("audience", sa.Enum("followers", "ronda", name="storyaudience"), nullable=False),
        sa.Column("ronda_id", sa.Uuid(), nullable=True),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "audience = 'ronda' OR ronda_id IS NULL", name=op.f("ck_stories_ronda_audience")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_stories_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_stories_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ronda_id"], ["rondas.id"], name=op.f("fk_stories_ronda_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
        sa.UniqueConstraint("media_id", name=op.f("uq_stories_media_id")),
    )
    op.create_index(
        op.f("ix_stories_author_id_expires_at"),
        "stories",
        ["author_id", "expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stories_ronda_id_expires_at"),
        "stories",
        ["ronda_id", "expires_at"],
        unique=False,
        postgresql_where="ronda_id IS NOT NULL",
    )
    op.create_table(
        "variants",
        sa.Column("brand_id", sa.Uuid(), nullable=False),
        sa.Column(
            "style",
            sa.Enum(
                "traditional", "elaborated", "flavored", "no_stems", "other", name="variantstyle"
            ),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("review_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("overall_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("smoothness_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("bitterness_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("intensity_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("value_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "status", postgresql.ENUM(name="catalogstatus", create_type=False), nullable=False
        ),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["brand_id"], ["brands.id"], name=op.f("fk_variants_brand_id")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_variants_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_variants")),
    )
    op.create_index(op.f("ix_variants_brand_id"), "variants", ["brand_id"], unique=False)
    op.create_index(op.f("ix_variants_created_by"), "variants", ["created_by"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Enum("review", "checkin", name="posttype"), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), server_default="", nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("overall", sa.SmallInteger(), nullable=True),
        sa.Column("smoothness", sa.SmallInteger(), nullable=True),
        sa.Column("bitterness", sa.SmallInteger(), nullable=True),
        sa.Column("intensity", sa.SmallInteger(), nullable=True),
        sa.Column("value", sa.SmallInteger(), nullable=True),
        sa.Column(
            "audience", sa.Enum("followers", "rondas", "private", name="audience"), nullable=True
        ),
        sa.Column("consumed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=True),
        sa.Column("local_hour", sa.SmallInteger(), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "type <> 'checkin' OR num_nulls(audience, consumed_at, local_date, local_hour) = 0",
            name=op.f("ck_posts_checkin_columns"),
        ),
        sa.CheckConstraint(
            "type <> 'review' OR num_nulls(overall, smoothness, bitterness, intensity, value) = 0",
            name=op.f("ck_posts_review_columns"),
        ),
        sa.CheckConstraint("bitterness BETWEEN 1 AND 5", name=op.f("ck_posts_bitterness_range")),
        sa.CheckConstraint("intensity BETWEEN 1 AND 5", name=op.f("ck_posts_intensity_range")),
        sa.CheckConstraint("overall BETWEEN 1 AND 5", name=op.f("ck_posts_overall_range")),
        sa.CheckConstraint("smoothness BETWEEN 1 AND 5", name=op.f("ck_posts_smoothness_range")),
        sa.CheckConstraint("value BETWEEN 1 AND 5", name=op.f("ck_posts_value_range")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_posts_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_posts_store_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["variant_id"], ["variants.id"], name=op.f("fk_posts_variant_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        op.f("ix_posts_author_id_consumed_at_id"),
        "posts",
        ["author_id", "consumed_at", "id"],
        unique=False,
        postgresql_where="type = 'checkin'",
    )
    op.create_index(
        op.f("ix_posts_author_id_created_at_id"),
        "posts",
        ["author_id", "created_at", "id"],
        unique=False,
        postgresql_include=[
            "type",
            "audience",
            "hidden",
            "variant_id",
            "consumed_at",
            "local_date",
            "local_hour",
        ],
    )
    op.create_index(
        op.f("ix_posts_author_id_local_date"),
        "posts",
        ["author_id", "local_date"],
        unique=False,
        postgresql_where="type = 'checkin'",
    )
    op.create_index(
        op.f("ix_posts_author_id_variant_id"),
        "posts",
        ["author_id", "variant_id"],
        unique=True,
        postgresql_where="type = 'review'",
    )
    op.create_index(
        op.f("ix_posts_created_at"),
        "posts",
        ["created_at"],
        unique=False,
        postgresql_where="type = 'review'",
    )
    op.create_index(
        op.f("ix_posts_media_id"),
        "posts",
        ["media_id"],
        unique=False,
        postgresql_where="media_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_posts_store_id"),
        "posts",
        ["store_id"],
        unique=False,
        postgresql_where="store_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_posts_variant_id_created_at_id"),
        "posts",
        ["variant_id", "created_at", "id"],
        unique=False,
        postgresql_where="type = 'review'",
        postgresql_include=[
            "author_id",
            "hidden",
            "overall",
            "smoothness",
            "bitterness",
            "intensity",
            "value",
        ],
    )
    op.create_table(
        "store_brands",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("reported_by", sa.Uuid(), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_by"],
            ["users.id"],
            name=op.f("fk_store_brands_reported_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_store_brands_store_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["variant_id"], ["variants.id"], name=op.f("fk_store_brands_variant_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "variant_id", name=op.f("pk_store_brands")),
    )
    op.create_index(
        op.f("ix_store_brands_reported_by"), "store_brands", ["reported_by"], unique=False
    )
    op.create_index(
        op.f("ix_store_brands_variant_id"), "store_brands", ["variant_id"], unique=False
    )
    op.create_table(
        "story_views",
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_story_views_story_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["viewer_id"], ["users.id"], name=op.f("fk_story_views_viewer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("story_id", "viewer_id", name=op.f("pk_story_views")),
    )
    op.create_index(op.f("ix_story_views_viewer_id"), "story_views", ["viewer_id"], unique=False)
    op.create_table(
        "wishlist_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wishlist_items_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["variant_id"], ["variants.id"], name=op.f("fk_wishlist_items_variant_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "variant_id", name=op.f("pk_wishlist_items")),
    )
    op.create_index(
        op.f("ix_wishlist_items_variant_id"), "wishlist_items", ["variant_id"], unique=False
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "post_shares",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("ronda_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_shares_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ronda_id"], ["rondas.id"], name=op.f("fk_post_shares_ronda_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "ronda_id", name=op.f("pk_post_shares")),
    )
    op.create_index(
        op.f("ix_post_shares_ronda_id_created_at_post_id"),
        "post_shares",
        ["ronda_id", "created_at", "post_id"],
        unique=False,
    )
    op.create_table(
        "reactions",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("like", "love", "mate", name="reactionkind"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reactions_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_reactions")),
    )
    op.create_index(op.f("ix_reactions_user_id"), "reactions", ["user_id"], unique=False)
    op.create_table(
        "stock_absences",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "variant_id"],
            ["store_brands.store_id", "store_brands.variant_id"],
            name=op.f("fk_stock_absences_store_id_variant_id"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stock_absences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "store_id", "variant_id", "user_id", name=op.f("pk_stock_absences")
        ),
    )
    op.create_index(op.f("ix_stock_absences_user_id"), "stock_absences", ["user_id"], unique=False)
    op.create_table(
        "user_badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "badge_code",
            sa.Enum(
                "first_sip",
                "explorer",
                "critic",
                "streak_7",
                "globetrotter",
                "circle_founder",
                name="badgecode",
            ),
            nullable=False,
        ),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_user_badges_post_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_badges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "badge_code", name=op.f("pk_user_badges")),
    )
    op.create_index(op.f("ix_user_badges_post_id"), "user_badges", ["post_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", postgresql.ENUM(name="notificationtype", create_type=False), nullable=False
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_push_claimed", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "(type = 'ronda_checkin') = (recipient_id IS NULL)",
            name=op.f("ck_notifications_recipient"),
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["comment_id"],
            ["comments.id"],
            name=op.f("fk_notifications_comment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_notifications_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_comment_id"), "notifications", ["comment_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_post_id"), "notifications", ["post_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_users_avatar_media_id"),
        "users",
        "media",
        ["avatar_media_id"],
        ["id"],
        ondelete="SET NULL",
    )

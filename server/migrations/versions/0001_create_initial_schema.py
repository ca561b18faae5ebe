"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "job_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("arguments", sa.Text(), nullable=False),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_outbox")),
    )
    op.create_index(op.f("ix_job_outbox_retry_at"), "job_outbox", ["retry_at"], unique=False)
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("placeholder", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "purpose IN ('listing', 'avatar', 'message')", name=op.f("ck_uploads_purpose")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("banned_email_digest", sa.Text(), nullable=True),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lng", sa.Double(), nullable=True),
        sa.Column("home_label", sa.Text(), nullable=True),
        sa.Column("home_country_code", sa.Text(), nullable=True),
        sa.Column("radius_km", sa.Double(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(email IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_email")
        ),
        sa.CheckConstraint(
            "(home_lat IS NULL) = (home_lng IS NULL)", name=op.f("ck_users_home_point")
        ),
        sa.CheckConstraint("radius_km BETWEEN 1 AND 50", name=op.f("ck_users_radius")),
        sa.ForeignKeyConstraint(["avatar_id"], ["uploads.id"], name=op.f("fk_users_avatar_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("banned_email_digest", name=op.f("uq_users_banned_email_digest")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_avatar_id"), "users", ["avatar_id"], unique=False)
    op.create_index("ix_users_home_point", "users", ["home_lat", "home_lng"], unique=False)
    op.create_index(
        "ix_users_suspended",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_members")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("condition", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("wants", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("public_lat", sa.Double(), nullable=False),
        sa.Column("public_lng", sa.Double(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("counterparty_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(price_minor IS NULL) = (type = 'exchange')", name=op.f("ck_listings_price_presence")
        ),
        sa.CheckConstraint(
            "(wants IS NULL) = (type = 'sale')", name=op.f("ck_listings_wants_presence")
        ),
        sa.CheckConstraint(
            "category IN ('electronics', 'home', 'clothing', 'books', 'toys', 'sports', 'vehicles-parts', 'other')",
            name=op.f("ck_listings_category"),
        ),
        sa.CheckConstraint(
            "condition IN ('new', 'like-new', 'good', 'fair')", name=op.f("ck_listings_condition")
        ),
        sa.CheckConstraint(
            "status <> 'active' OR counterparty_id IS NULL", name=op.f("ck_listings_counterparty")
        ),
        sa.CheckConstraint(
            "status IN ('active', 'reserved', 'completed', 'archived')",
            name=op.f("ck_listings_status"),
        ),
        sa.CheckConstraint("type IN ('sale', 'exchange', 'both')", name=op.f("ck_listings_type")),
        sa.CheckConstraint("price_minor >= 0", name=op.f("ck_listings_price_sign")),
        sa.ForeignKeyConstraint(
            ["counterparty_id"], ["users.id"], name=op.f("fk_listings_counterparty_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_listings_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint("owner_id", "client_id", name=op.f("uq_listings_owner_id_client_id")),
    )
    op.create_index(
        "ix_listings_active_newest",
        "listings",
        [
            "created_at",
            "id",
            "public_lat",
            "public_lng",
            "category",
            "type",
            "price_minor",
            "currency",
            "owner_id",
        ],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_active_point",
        "listings",
        [
            "public_lat",
            "public_lng",
            "created_at",
            "id",
            "category",
            "type",
            "price_minor",
            "currency",
            "owner_id",
        ],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_active_swap_text",
        "listings",
        ["search_vector", sa.literal_column("(ARRAY[floor(public_lat * 20)])")],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'active' AND type <> 'sale'"),
    )
    op.create_index(
        "ix_listings_active_text",
        "listings",
        ["search_vector", sa.literal_column("(ARRAY[floor(public_lat * 20)])")],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_owner", "listings", ["owner_id", "status", "created_at", "id"], unique=False
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_login_sessions_push_token")),
    )
    op.create_index(
        op.f("ix_login_sessions_refreshed_at"), "login_sessions", ["refreshed_at"], unique=False
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('message', 'reserved', 'completed', 'offer_received', 'offer_accepted', 'offer_declined', 'offer_countered', 'offer_withdrawn', 'offer_cancelled', 'offer_completed', 'deal_confirmation', 'review_received', 'match', 'saved_search', 'content_removed', 'suspension_lifted')",
            name=op.f("ck_notifications_kind"),
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_target_id"),
        "notifications",
        ["user_id", "target_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'message'"),
    )
    op.create_table(
        "preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("theme", sa.Text(), nullable=False),
        sa.Column("notify_messages", sa.Boolean(), nullable=False),
        sa.Column("notify_listings", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("language IN ('ar', 'en')", name=op.f("ck_preferences_language")),
        sa.CheckConstraint(
            "theme IN ('light', 'dark', 'system')", name=op.f("ck_preferences_theme")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_preferences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_preferences")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("is_content_removed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'open') = (closed_at IS NULL)", name=op.f("ck_reports_closed_at")
        ),
        sa.CheckConstraint(
            "status IN ('open', 'dismissed', 'actioned')", name=op.f("ck_reports_status")
        ),
        sa.CheckConstraint(
            "target_type IN ('listing', 'message', 'user')", name=op.f("ck_reports_target_type")
        ),
        sa.CheckConstraint(
            "reporter_id <> reported_user_id", name=op.f("ck_reports_distinct_members")
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_created_at_id"), "reports", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_index(
        op.f("ix_reports_target_id_reporter_id"),
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reset_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("q", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=True),
        sa.Column("max_price", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "category IN ('electronics', 'home', 'clothing', 'books', 'toys', 'sports', 'vehicles-parts', 'other')",
            name=op.f("ck_saved_searches_category"),
        ),
        sa.CheckConstraint(
            "type IN ('sale', 'exchange', 'both')", name=op.f("ck_saved_searches_type")
        ),
        sa.CheckConstraint(
            "(max_price IS NULL) = (currency IS NULL)",
            name=op.f("ck_saved_searches_price_currency"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_searches")),
    )
    op.create_index(op.f("ix_saved_searches_user_id"), "saved_searches", ["user_id"], unique=False)
    op.create_table(
        "upload_grants",
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_upload_grants_upload_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_upload_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("upload_id", "user_id", name=op.f("pk_upload_grants")),
    )
    op.create_index(op.f("ix_upload_grants_user_id"), "upload_grants", ["user_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "action IN ('report_dismissed', 'content_removed', 'member_suspended', 'suspension_lifted', 'moderator_granted', 'moderator_revoked')",
            name=op.f("ck_audit_entries_action"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["users.id"], name=op.f("fk_audit_entries_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_audit_entries_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_audit_entries_report_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_to_seller", sa.Integer(), nullable=False),
        sa.Column("read_by_seller", sa.Integer(), nullable=False),
        sa.Column("unread_by_seller", sa.Integer(), nullable=False),
        sa.Column("delivered_to_buyer", sa.Integer(), nullable=False),
        sa.Column("read_by_buyer", sa.Integer(), nullable=False),
        sa.Column("unread_by_buyer", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("seller_id <> buyer_id", name=op.f("ck_conversations_distinct_members")),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_conversations_buyer_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_conversations_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_conversations_seller_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "listing_id", "buyer_id", name=op.f("uq_conversations_listing_id_buyer_id")
        ),
    )
    op.create_index(op.f("ix_conversations_buyer_id"), "conversations", ["buyer_id"], unique=False)
    op.create_index(
        op.f("ix_conversations_seller_id"), "conversations", ["seller_id"], unique=False
    )
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_favorites_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorites_user_id")),
        sa.PrimaryKeyConstraint("user_id", "listing_id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_listing_id"), "favorites", ["listing_id"], unique=False)
    op.create_table(
        "listing_photos",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_photos_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_listing_photos_upload_id")
        ),
        sa.PrimaryKeyConstraint("listing_id", "position", name=op.f("pk_listing_photos")),
    )
    op.create_index(
        op.f("ix_listing_photos_upload_id"), "listing_photos", ["upload_id"], unique=False
    )
    op.create_table(
        "notified_matches",
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("other_listing_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_notified_matches_listing_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["other_listing_id"],
            ["listings.id"],
            name=op.f("fk_notified_matches_other_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("listing_id", "other_listing_id", name=op.f("pk_notified_matches")),
    )
    op.create_index(
        op.f("ix_notified_matches_other_listing_id"),
        "notified_matches",
        ["other_listing_id"],
        unique=False,
    )
    op.create_table(
        "report_snapshots",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("message_kind", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_report_snapshots_report_id")
        ),
        sa.PrimaryKeyConstraint("report_id", name=op.f("pk_report_snapshots")),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("login_session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_session_id"],
            ["login_sessions.id"],
            name=op.f("fk_socket_connections_login_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_login_session_id"),
        "socket_connections",
        ["login_session_id"],
        unique=False,
    )
    op.create_table(
        "deals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('unconfirmed', 'confirmed', 'denied')", name=op.f("ck_deals_status")
        ),
        sa.CheckConstraint("seller_id <> buyer_id", name=op.f("ck_deals_distinct_members")),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_deals_buyer_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_deals_conversation_id")
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_deals_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deals")),
        sa.UniqueConstraint("conversation_id", name=op.f("uq_deals_conversation_id")),
    )
    op.create_index(op.f("ix_deals_buyer_id"), "deals", ["buyer_id"], unique=False)
    op.create_index(op.f("ix_deals_seller_id"), "deals", ["seller_id"], unique=False)
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("countered_offer_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("payer", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("end_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "end_reason IN ('listing_edited', 'listing_unavailable', 'listing_released', 'member_unavailable')",
            name=op.f("ck_offers_end_reason"),
        ),
        sa.CheckConstraint("kind = 'swap' OR payer = 'buyer'", name=op.f("ck_offers_price_payer")),
        sa.CheckConstraint("kind IN ('price', 'swap')", name=op.f("ck_offers_kind")),
        sa.CheckConstraint("payer IN ('buyer', 'seller')", name=op.f("ck_offers_payer")),
        sa.CheckConstraint(
            "status IN ('pending', 'accepted', 'completed', 'declined', 'countered', 'withdrawn', 'invalidated', 'cancelled')",
            name=op.f("ck_offers_status"),
        ),
        sa.CheckConstraint("amount_minor >= 0", name=op.f("ck_offers_amount_sign")),
        sa.CheckConstraint("sender_id <> recipient_id", name=op.f("ck_offers_distinct_members")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_offers_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["countered_offer_id"], ["offers.id"], name=op.f("fk_offers_countered_offer_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_offers_recipient_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_offers_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint(
            "conversation_id",
            "sender_id",
            "client_id",
            name=op.f("uq_offers_conversation_id_sender_id_client_id"),
        ),
        sa.UniqueConstraint("id", "status", name=op.f("uq_offers_id_status")),
    )
    op.create_index(op.f("ix_offers_recipient_id"), "offers", ["recipient_id"], unique=False)
    op.create_index(op.f("ix_offers_sender_id"), "offers", ["sender_id"], unique=False)
    op.create_index(
        "uq_offers_open_conversation_id",
        "offers",
        ["conversation_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.create_table(
        "report_snapshot_photos",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["report_snapshots.report_id"],
            name=op.f("fk_report_snapshot_photos_report_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_report_snapshot_photos_upload_id")
        ),
        sa.PrimaryKeyConstraint("report_id", "position", name=op.f("pk_report_snapshot_photos")),
    )
    op.create_index(
        op.f("ix_report_snapshot_photos_upload_id"),
        "report_snapshot_photos",
        ["upload_id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("upload_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(lat IS NOT NULL AND lng IS NOT NULL) = (kind = 'location' AND NOT is_removed)",
            name=op.f("ck_messages_location"),
        ),
        sa.CheckConstraint(
            "(offer_id IS NOT NULL) = (kind = 'offer' AND NOT is_removed)",
            name=op.f("ck_messages_offer"),
        ),
        sa.CheckConstraint(
            "(text IS NOT NULL) = (kind = 'text' AND NOT is_removed)", name=op.f("ck_messages_text")
        ),
        sa.CheckConstraint(
            "(upload_id IS NOT NULL) = (kind = 'photo' AND NOT is_removed)",
            name=op.f("ck_messages_photo"),
        ),
        sa.CheckConstraint(
            "kind IN ('text', 'photo', 'location', 'offer')", name=op.f("ck_messages_kind")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_messages_offer_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["upload_id"], ["uploads.id"], name=op.f("fk_messages_upload_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(op.f("ix_messages_upload_id"), "messages", ["upload_id"], unique=False)
    op.create_table(
        "offer_items",
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("offer_status", sa.Text(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("position BETWEEN 0 AND 3", name=op.f("ck_offer_items_position")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_offer_items_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["offer_id", "offer_status"],
            ["offers.id", "offers.status"],
            name=op.f("fk_offer_items_offer_id_offer_status"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["uploads.id"], name=op.f("fk_offer_items_photo_id")),
        sa.PrimaryKeyConstraint("offer_id", "position", name=op.f("pk_offer_items")),
        sa.UniqueConstraint(
            "listing_id", "offer_id", name=op.f("uq_offer_items_listing_id_offer_id")
        ),
    )
    op.create_index(op.f("ix_offer_items_photo_id"), "offer_items", ["photo_id"], unique=False)
    op.create_index(
        "uq_offer_items_accepted_listing_id",
        "offer_items",
        ["listing_id"],
        unique=True,
        postgresql_where=sa.text("offer_status = 'accepted'"),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("author_id <> subject_id", name=op.f("ck_reviews_distinct_members")),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(["deal_id"], ["deals.id"], name=op.f("fk_reviews_deal_id")),
        sa.ForeignKeyConstraint(["subject_id"], ["users.id"], name=op.f("fk_reviews_subject_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("deal_id", "author_id", name=op.f("uq_reviews_deal_id_author_id")),
    )
    op.create_index(op.f("ix_reviews_author_id"), "reviews", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_subject_id_created_at_id"),
        "reviews",
        ["subject_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reviews_subject_id_created_at_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_author_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(
        "uq_offer_items_accepted_listing_id",
        table_name="offer_items",
        postgresql_where=sa.text("offer_status = 'accepted'"),
    )
    op.drop_index(op.f("ix_offer_items_photo_id"), table_name="offer_items")
    op.drop_table("offer_items")
    op.drop_index(op.f("ix_messages_upload_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_report_snapshot_photos_upload_id"), table_name="report_snapshot_photos")
    op.drop_table("report_snapshot_photos")
    op.drop_index(
        "uq_offers_open_conversation_id",
        table_name="offers",
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.drop_index(op.f("ix_offers_sender_id"), table_name="offers")
    op.drop_index(op.f("ix_offers_recipient_id"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(op.f("ix_deals_seller_id"), table_name="deals")
    op.drop_index(op.f("ix_deals_buyer_id"), table_name="deals")
    op.drop_table("deals")
    op.drop_index(op.f("ix_socket_connections_login_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_table("report_snapshots")
    op.drop_index(op.f("ix_notified_matches_other_listing_id"), table_name="notified_matches")
    op.drop_table("notified_matches")
    op.drop_index(op.f("ix_listing_photos_upload_id"), table_name="listing_photos")
    op.drop_table("listing_photos")
    op.drop_index(op.f("ix_favorites_listing_id"), table_name="favorites")
    op.drop_table("favorites")
    op.drop_index(op.f("ix_conversations_seller_id"), table_name="conversations")
    op.drop_index(op.f("ix_conversations_buyer_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_upload_grants_user_id"), table_name="upload_grants")
    op.drop_table("upload_grants")
    op.drop_index(op.f("ix_saved_searches_user_id"), table_name="saved_searches")
    op.drop_table("saved_searches")
    op.drop_table("reset_codes")
    op.drop_index(
        op.f("ix_reports_target_id_reporter_id"),
        table_name="reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_reports_target_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_created_at_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_table("preferences")
    op.drop_index(
        op.f("ix_notifications_user_id_target_id"),
        table_name="notifications",
        postgresql_where=sa.text("kind = 'message'"),
    )
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_login_sessions_user_id"), table_name="login_sessions")
    op.drop_index(op.f("ix_login_sessions_refreshed_at"), table_name="login_sessions")
    op.drop_table("login_sessions")
    op.drop_index("ix_listings_owner", table_name="listings")
    op.drop_index(
        "ix_listings_active_text",
        table_name="listings",
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_active_swap_text",
        table_name="listings",
        postgresql_using="gin",
        postgresql_where=sa.text("status = 'active' AND type <> 'sale'"),
    )
    op.drop_index(
        "ix_listings_active_point",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_active_newest",
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("listings")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(
        "ix_users_suspended",
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_index("ix_users_home_point", table_name="users")
    op.drop_index(op.f("ix_users_avatar_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_uploads_owner_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_job_outbox_retry_at"), table_name="job_outbox")
    op.drop_table("job_outbox")

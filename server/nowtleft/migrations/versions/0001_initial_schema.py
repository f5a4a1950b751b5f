"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
        sa.UniqueConstraint("email", name=op.f("uq_email_codes_email")),
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_table(
        "platform_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column(
            "scopes",
            postgresql.ARRAY(
                sa.Enum("customer", "rider", "reviewer", name="scope", native_enum=False, length=32)
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_platform_keys")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_platform_keys_secret_hash")),
    )
    op.create_table(
        "vendors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("business_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column(
            "city",
            sa.Enum("Leeds", "Hull", name="cityname", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("cuisine", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("hygiene_rating", sa.Integer(), nullable=True),
        sa.Column("hygiene_register_id", sa.Text(), nullable=True),
        sa.Column(
            "verification_status",
            sa.Enum(
                "unsubmitted",
                "pending",
                "approved",
                "rejected",
                name="verificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submission_key", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payout_account_id", sa.Text(), nullable=True),
        sa.Column(
            "payout_status",
            sa.Enum(
                "none", "incomplete", "active", name="payoutstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("has_activated_payouts", sa.Boolean(), nullable=False),
        sa.Column("payout_account_version", sa.Integer(), nullable=False),
        sa.Column("bank_details_version", sa.Integer(), nullable=False),
        sa.Column("payout_link_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notify_new_orders", sa.Boolean(), nullable=False),
        sa.Column("notify_arrivals", sa.Boolean(), nullable=False),
        sa.Column("notify_messages", sa.Boolean(), nullable=False),
        sa.Column("notify_sound", sa.Boolean(), nullable=False),
        sa.Column("notify_unseen_by_email", sa.Boolean(), nullable=False),
        sa.Column("notify_statements_by_email", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vendors")),
        sa.UniqueConstraint("email", name=op.f("uq_vendors_email")),
        sa.UniqueConstraint("payout_account_id", name=op.f("uq_vendors_payout_account_id")),
    )
    op.create_index(
        "ix_vendors_position",
        "vendors",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["vendor_id"], ["vendors.id"], name=op.f("fk_auth_sessions_vendor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_vendor_id"), "auth_sessions", ["vendor_id"], unique=False
    )
    op.create_table(
        "dishes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "main",
                "small_plate",
                "bakery",
                "pastry",
                "sushi",
                "salad",
                "sandwich",
                "deli",
                "soup",
                "catering",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "dietary_tags",
            postgresql.ARRAY(
                sa.Enum(
                    "vegan",
                    "vegetarian",
                    "gluten_free",
                    name="dietarytag",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "allergens",
            postgresql.ARRAY(
                sa.Enum(
                    "celery",
                    "gluten",
                    "crustaceans",
                    "eggs",
                    "fish",
                    "lupin",
                    "milk",
                    "molluscs",
                    "mustard",
                    "tree_nuts",
                    "peanuts",
                    "sesame",
                    "soya",
                    "sulphites",
                    name="allergen",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("menu_price_pence", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("default_description", sa.Text(), nullable=False),
        sa.Column("custom_co2_per_portion_kg", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("listing_count", sa.Integer(), nullable=False),
        sa.Column("last_quantity", sa.Integer(), nullable=True),
        sa.Column("last_price_pence", sa.Integer(), nullable=True),
        sa.Column(
            "last_fulfilment",
            sa.Enum(
                "collect",
                "delivery",
                "both",
                name="listingfulfilment",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_duration_minutes", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_dishes_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dishes")),
        sa.UniqueConstraint(
            "vendor_id", "idempotency_key", name=op.f("uq_dishes_vendor_id_idempotency_key")
        ),
    )
    op.create_table(
        "live_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vendor_id"], ["vendors.id"], name=op.f("fk_live_sessions_vendor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_sessions")),
        sa.UniqueConstraint("token", name=op.f("uq_live_sessions_token")),
    )
    op.create_index(
        "uq_live_sessions_open_vendor_id",
        "live_sessions",
        ["vendor_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "pending_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column(
            "city",
            sa.Enum("Leeds", "Hull", name="cityname", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("hygiene_rating", sa.Integer(), nullable=False),
        sa.Column("hygiene_register_id", sa.Text(), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["vendor_id"], ["vendors.id"], name=op.f("fk_pending_changes_vendor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_changes")),
        sa.UniqueConstraint("vendor_id", name=op.f("uq_pending_changes_vendor_id")),
    )
    op.create_table(
        "statements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("gross_pence", sa.Integer(), nullable=False),
        sa.Column("fee_pence", sa.Integer(), nullable=False),
        sa.Column("net_pence", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", "failed", name="payoutstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "gross_pence = fee_pence + net_pence", name=op.f("ck_statements_amounts_balance")
        ),
        sa.ForeignKeyConstraint(
            ["vendor_id"], ["vendors.id"], name=op.f("fk_statements_vendor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statements")),
        sa.UniqueConstraint(
            "vendor_id", "period_start", name=op.f("uq_statements_vendor_id_period_start")
        ),
    )
    op.create_index(
        op.f("ix_statements_period_start_vendor_id"),
        "statements",
        ["period_start", "vendor_id"],
        unique=False,
    )
    op.create_index(
        "ix_statements_unpaid",
        "statements",
        ["vendor_id"],
        unique=False,
        postgresql_where=sa.text("status <> 'paid'"),
    )
    op.create_table(
        "verification_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["vendor_id"], ["vendors.id"], name=op.f("fk_verification_photos_vendor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_photos")),
    )
    op.create_index(
        op.f("ix_verification_photos_vendor_id"), "verification_photos", ["vendor_id"], unique=False
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["vendor_id"], ["vendors.id"], name=op.f("fk_device_tokens_vendor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_device_tokens_token")),
    )
    op.create_index(
        op.f("ix_device_tokens_auth_session_id"), "device_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(
        op.f("ix_device_tokens_vendor_id"), "device_tokens", ["vendor_id"], unique=False
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("dish_id", sa.Uuid(), nullable=False),
        sa.Column("dish_version", sa.Integer(), nullable=False),
        sa.Column("menu_price_pence", sa.Integer(), nullable=False),
        sa.Column("price_pence", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("sold_count", sa.Integer(), nullable=False),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "fulfilment",
            sa.Enum(
                "collect",
                "delivery",
                "both",
                name="listingfulfilment",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "live", "sold_out", "ended", name="listingstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("live_mode_featured", sa.Boolean(), nullable=False),
        sa.Column("has_run_out", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "sold_count BETWEEN 0 AND quantity", name=op.f("ck_listings_sold_count_within_quantity")
        ),
        sa.ForeignKeyConstraint(["dish_id"], ["dishes.id"], name=op.f("fk_listings_dish_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_listings_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint(
            "vendor_id",
            "idempotency_key",
            "batch_index",
            name=op.f("uq_listings_vendor_id_idempotency_key_batch_index"),
        ),
    )
    op.create_index(op.f("ix_listings_dish_id"), "listings", ["dish_id"], unique=False)
    op.create_index(
        "ix_listings_unended",
        "listings",
        ["window_end"],
        unique=False,
        postgresql_where=sa.text("status <> 'ended'"),
    )
    op.create_index(
        "ix_listings_unended_by_vendor",
        "listings",
        ["vendor_id", "window_end"],
        unique=False,
        postgresql_where=sa.text("status <> 'ended'"),
    )
    op.create_index(
        op.f("ix_listings_vendor_id_window_end_id"),
        "listings",
        ["vendor_id", "window_end", "id"],
        unique=False,
    )
    op.create_table(
        "payout_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("statement_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("bank_details_version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", "failed", name="payoutstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("provider_payout_id", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["statement_id"], ["statements.id"], name=op.f("fk_payout_attempts_statement_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_attempts")),
        sa.UniqueConstraint("idempotency_key", name=op.f("uq_payout_attempts_idempotency_key")),
    )
    op.create_index(
        "ix_payout_attempts_pending",
        "payout_attempts",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "uq_payout_attempts_unfailed",
        "payout_attempts",
        ["statement_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'failed'"),
    )
    op.create_table(
        "listing_edits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_listing_edits_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_edits")),
        sa.UniqueConstraint(
            "listing_id",
            "idempotency_key",
            name=op.f("uq_listing_edits_listing_id_idempotency_key"),
        ),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("dish_id", sa.Uuid(), nullable=False),
        sa.Column("dish_name", sa.Text(), nullable=False),
        sa.Column(
            "dish_category",
            sa.Enum(
                "main",
                "small_plate",
                "bakery",
                "pastry",
                "sushi",
                "salad",
                "sandwich",
                "deli",
                "soup",
                "catering",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "allergens",
            postgresql.ARRAY(
                sa.Enum(
                    "celery",
                    "gluten",
                    "crustaceans",
                    "eggs",
                    "fish",
                    "lupin",
                    "milk",
                    "molluscs",
                    "mustard",
                    "tree_nuts",
                    "peanuts",
                    "sesame",
                    "soya",
                    "sulphites",
                    name="allergen",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("co2_per_portion_kg", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("unit_price_pence", sa.Integer(), nullable=False),
        sa.Column("item_total_pence", sa.Integer(), nullable=False),
        sa.Column("platform_fee_pence", sa.Integer(), nullable=False),
        sa.Column("vendor_net_pence", sa.Integer(), nullable=False),
        sa.Column("delivery_fee_pence", sa.Integer(), nullable=False),
        sa.Column(
            "refund_policy",
            sa.Enum(
                "never", "unless_ready", "always", name="refundpolicy", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "fulfilment",
            sa.Enum("collect", "delivery", name="orderfulfilment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("customer_initial", sa.Text(), nullable=False),
        sa.Column("pickup_code", sa.Text(), nullable=False),
        sa.Column("collect_by", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "placed",
                "ready",
                "collected",
                "cancelled",
                "no_show",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("app", "live_link", name="ordersource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payable_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_on_statement", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("no_show_corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rider_id", sa.Text(), nullable=True),
        sa.Column(
            "rider_status",
            sa.Enum(
                "unassigned",
                "assigned",
                "arrived",
                "picked_up",
                name="riderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("rider_status_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "placement_alert",
            sa.Enum("unseen", "emailed", "seen", name="alertstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "arrival_alert",
            sa.Enum("unseen", "emailed", "seen", name="alertstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("unread_message_count", sa.Integer(), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "last_message_sender_role",
            sa.Enum("vendor", "customer", "rider", name="senderrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("last_message_body", sa.Text(), nullable=True),
        sa.Column("last_message_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "item_total_pence = platform_fee_pence + vendor_net_pence",
            name=op.f("ck_orders_amounts_balance"),
        ),
        sa.ForeignKeyConstraint(["dish_id"], ["dishes.id"], name=op.f("fk_orders_dish_id")),
        sa.ForeignKeyConstraint(["listing_id"], ["listings.id"], name=op.f("fk_orders_listing_id")),
        sa.ForeignKeyConstraint(["vendor_id"], ["vendors.id"], name=op.f("fk_orders_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "listing_id", "idempotency_key", name=op.f("uq_orders_listing_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_orders_awaiting_statement",
        "orders",
        ["vendor_id", "payable_at"],
        unique=False,
        postgresql_where=sa.text("payable_at IS NOT NULL AND NOT is_on_statement"),
    )
    op.create_index(op.f("ix_orders_dish_id"), "orders", ["dish_id"], unique=False)
    op.create_index(op.f("ix_orders_updated_at_id"), "orders", ["updated_at", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_vendor_id_ended_at_id"),
        "orders",
        ["vendor_id", "ended_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_vendor_id_payable_at"),
        "orders",
        ["vendor_id", "payable_at"],
        unique=False,
        postgresql_where=sa.text("payable_at IS NOT NULL"),
    )
    op.create_index(
        "uq_orders_open_pickup_code",
        "orders",
        ["vendor_id", "pickup_code"],
        unique=True,
        postgresql_where=sa.text("status IN ('placed', 'ready')"),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum("vendor", "customer", "rider", name="senderrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_chat_messages_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "order_id",
            "sender_role",
            "client_id",
            name=op.f("uq_chat_messages_order_id_sender_role_client_id"),
        ),
        sa.UniqueConstraint(
            "order_id", "sequence", name=op.f("uq_chat_messages_order_id_sequence")
        ),
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "placed",
                "ready",
                "customer_arrived",
                "rider_assigned",
                "rider_unassigned",
                "rider_arrived",
                "collected",
                "cancelled",
                "no_show",
                "no_show_corrected",
                name="ordereventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
        sa.UniqueConstraint("order_id", "sequence", name=op.f("uq_order_events_order_id_sequence")),
    )
    op.create_table(
        "statement_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("statement_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("payable_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dish_name", sa.Text(), nullable=False),
        sa.Column(
            "dish_category",
            sa.Enum(
                "main",
                "small_plate",
                "bakery",
                "pastry",
                "sushi",
                "salad",
                "sandwich",
                "deli",
                "soup",
                "catering",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "fulfilment",
            sa.Enum("collect", "delivery", name="orderfulfilment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("unit_price_pence", sa.Integer(), nullable=False),
        sa.Column("gross_pence", sa.Integer(), nullable=False),
        sa.Column("fee_pence", sa.Integer(), nullable=False),
        sa.Column("net_pence", sa.Integer(), nullable=False),
        sa.Column("is_no_show", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_statement_lines_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["statement_id"], ["statements.id"], name=op.f("fk_statement_lines_statement_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statement_lines")),
        sa.UniqueConstraint("order_id", name=op.f("uq_statement_lines_order_id")),
    )
    op.create_index(
        op.f("ix_statement_lines_statement_id"), "statement_lines", ["statement_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_statement_lines_statement_id"), table_name="statement_lines")
    op.drop_table("statement_lines")
    op.drop_table("order_events")
    op.drop_table("chat_messages")
    op.drop_index(
        "uq_orders_open_pickup_code",
        table_name="orders",
        postgresql_where=sa.text("status IN ('placed', 'ready')"),
    )
    op.drop_index(
        op.f("ix_orders_vendor_id_payable_at"),
        table_name="orders",
        postgresql_where=sa.text("payable_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_vendor_id_ended_at_id"),
        table_name="orders",
        postgresql_where=sa.text("ended_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_orders_updated_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_dish_id"), table_name="orders")
    op.drop_index(
        "ix_orders_awaiting_statement",
        table_name="orders",
        postgresql_where=sa.text("payable_at IS NOT NULL AND NOT is_on_statement"),
    )
    op.drop_table("orders")
    op.drop_table("listing_edits")
    op.drop_index(
        "uq_payout_attempts_unfailed",
        table_name="payout_attempts",
        postgresql_where=sa.text("status <> 'failed'"),
    )
    op.drop_index(
        "ix_payout_attempts_pending",
        table_name="payout_attempts",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("payout_attempts")
    op.drop_index(op.f("ix_listings_vendor_id_window_end_id"), table_name="listings")
    op.drop_index(
        "ix_listings_unended_by_vendor",
        table_name="listings",
        postgresql_where=sa.text("status <> 'ended'"),
    )
    op.drop_index(
        "ix_listings_unended", table_name="listings", postgresql_where=sa.text("status <> 'ended'")
    )
    op.drop_index(op.f("ix_listings_dish_id"), table_name="listings")
    op.drop_table("listings")
    op.drop_index(op.f("ix_device_tokens_vendor_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_auth_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_verification_photos_vendor_id"), table_name="verification_photos")
    op.drop_table("verification_photos")
    op.drop_index(
        "ix_statements_unpaid",
        table_name="statements",
        postgresql_where=sa.text("status <> 'paid'"),
    )
    op.drop_index(op.f("ix_statements_period_start_vendor_id"), table_name="statements")
    op.drop_table("statements")
    op.drop_table("pending_changes")
    op.drop_index(
        "uq_live_sessions_open_vendor_id",
        table_name="live_sessions",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("live_sessions")
    op.drop_table("dishes")
    op.drop_index(op.f("ix_auth_sessions_vendor_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index("ix_vendors_position", table_name="vendors", postgresql_using="gist")
    op.drop_table("vendors")
    op.drop_table("platform_keys")
    op.drop_table("outgoing_emails")
    op.drop_table("email_codes")

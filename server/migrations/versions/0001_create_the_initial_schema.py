"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "players",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("sport", sa.String(32), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("team", sa.String(), nullable=True),
        sa.Column("position", sa.String(), nullable=False),
        sa.Column("eligible_positions", sa.JSON(), nullable=False),
        sa.Column("age", sa.Integer(), nullable=True),
        sa.Column("injury_status", sa.String(), nullable=True),
        sa.Column("base_value", sa.Integer(), nullable=False),
        sa.Column("dynasty_value", sa.Integer(), nullable=True),
        sa.Column("ros_value", sa.Integer(), nullable=True),
        sa.Column("overall_rank", sa.Integer(), nullable=False),
        sa.Column("position_rank", sa.Integer(), nullable=False),
        sa.Column("provider_ids", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
    )
    op.create_index(op.f("ix_players_sport"), "players", ["sport"])
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("billing_account_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.String(32), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ai_uses_in_period", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("billing_account_id", name=op.f("uq_users_billing_account_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "value_refreshes",
        sa.Column("sport", sa.String(32), nullable=False),
        sa.Column("version", sa.String(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("feed_sizes", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("sport", name=op.f("pk_value_refreshes")),
    )
    op.create_table(
        "value_snapshots",
        sa.Column("sport", sa.String(32), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("season_values", sa.JSON(), nullable=False),
        sa.Column("dynasty_values", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("sport", "day", name=op.f("pk_value_snapshots")),
    )
    op.create_table(
        "deleted_leagues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_deleted_leagues_owner_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_leagues")),
    )
    op.create_index(op.f("ix_deleted_leagues_owner_id"), "deleted_leagues", ["owner_id"])
    op.create_table(
        "leagues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("external_id", sa.String(), nullable=False),
        sa.Column("former_external_ids", sa.JSON(), nullable=False),
        sa.Column("sport", sa.String(32), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("league_type", sa.String(32), nullable=False),
        sa.Column("qb_format", sa.String(32), nullable=False),
        sa.Column("ppr", sa.Double(), nullable=False),
        sa.Column("te_premium", sa.Double(), nullable=False),
        sa.Column("detected_values", sa.JSON(), nullable=False),
        sa.Column("overridden_fields", sa.JSON(), nullable=False),
        sa.Column("slot_rows", sa.JSON(), nullable=False),
        sa.Column("roster_limit", sa.Integer(), nullable=True),
        sa.Column("my_team_id", sa.Uuid(), nullable=True),
        sa.Column("sync_id", sa.Uuid(), nullable=True),
        sa.Column("sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_attempt_count", sa.Integer(), nullable=False),
        sa.Column("has_sync_failed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_leagues_owner_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leagues")),
        sa.UniqueConstraint(
            "owner_id",
            "provider",
            "sport",
            "external_id",
            name=op.f("uq_leagues_owner_id_provider_sport_external_id"),
        ),
    )
    op.create_index(op.f("ix_leagues_sync_due_at"), "leagues", ["sync_due_at"])
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("store", sa.String(32), nullable=False),
        sa.Column("external_id", sa.String(), nullable=False),
        sa.Column("plan", sa.String(32), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("payment_id", sa.String(), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_subscriptions_user_id_users"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "external_id", name=op.f("uq_subscriptions_store_external_id")
        ),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"])
    op.create_table(
        "token_families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("current_token_id", sa.Uuid(), nullable=False),
        sa.Column("previous_token_id", sa.Uuid(), nullable=True),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_token_families_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_families")),
    )
    op.create_index(op.f("ix_token_families_user_id"), "token_families", ["user_id"])
    op.create_table(
        "yahoo_authorizations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("state_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_yahoo_authorizations_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_yahoo_authorizations")),
    )
    op.create_table(
        "yahoo_connections",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_access_token", sa.String(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.String(), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refresh_locked_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_yahoo_connections_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_yahoo_connections")),
    )
    op.create_table(
        "ai_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("target_id", sa.String(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=True),
        sa.Column("league_revision", sa.Integer(), nullable=True),
        sa.Column("body", sa.JSON(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("failure_code", sa.String(32), nullable=True),
        sa.Column("output", sa.JSON(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["league_id"],
            ["leagues.id"],
            name=op.f("fk_ai_requests_league_id_leagues"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_requests_user_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_requests")),
    )
    op.create_index(op.f("ix_ai_requests_league_id"), "ai_requests", ["league_id"])
    op.create_index(op.f("ix_ai_requests_status_user_id"), "ai_requests", ["status", "user_id"])
    op.create_index(
        op.f("ix_ai_requests_user_id_kind_target_id_created_at"),
        "ai_requests",
        ["user_id", "kind", "target_id", "created_at"],
    )
    op.create_table(
        "league_insights",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("input_version", sa.String(), nullable=False),
        sa.Column("input_hash", sa.String(), nullable=False),
        sa.Column("response_json", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["league_id"],
            ["leagues.id"],
            name=op.f("fk_league_insights_league_id_leagues"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("league_id", name=op.f("pk_league_insights")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.String(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("manager_name", sa.String(), nullable=True),
        sa.Column("wins", sa.Integer(), nullable=False),
        sa.Column("losses", sa.Integer(), nullable=False),
        sa.Column("ties", sa.Integer(), nullable=False),
        sa.Column("standings_rank", sa.Integer(), nullable=True),
        sa.Column("power_rank", sa.Integer(), nullable=True),
        sa.Column("player_rows", sa.JSON(), nullable=False),
        sa.Column("pick_rows", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["league_id"],
            ["leagues.id"],
            name=op.f("fk_teams_league_id_leagues"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint(
            "league_id", "external_id", name=op.f("uq_teams_league_id_external_id")
        ),
    )
    op.create_table(
        "trades",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=True),
        sa.Column("league_provider", sa.String(32), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("snapshot", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["league_id"],
            ["leagues.id"],
            name=op.f("fk_trades_league_id_leagues"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_trades_owner_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_trades")),
    )
    op.create_index(op.f("ix_trades_league_id"), "trades", ["league_id"])
    op.create_index(op.f("ix_trades_league_provider"), "trades", ["league_provider"])
    op.create_index(
        op.f("ix_trades_owner_id_created_at_id"), "trades", ["owner_id", "created_at", "id"]
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_trades_owner_id_created_at_id"), table_name="trades")
    op.drop_index(op.f("ix_trades_league_provider"), table_name="trades")
    op.drop_index(op.f("ix_trades_league_id"), table_name="trades")
    op.drop_table("trades")
    op.drop_table("teams")
    op.drop_table("league_insights")
    op.drop_index(
        op.f("ix_ai_requests_user_id_kind_target_id_created_at"), table_name="ai_requests"
    )
    op.drop_index(op.f("ix_ai_requests_status_user_id"), table_name="ai_requests")
    op.drop_index(op.f("ix_ai_requests_league_id"), table_name="ai_requests")
    op.drop_table("ai_requests")
    op.drop_table("yahoo_connections")
    op.drop_table("yahoo_authorizations")
    op.drop_index(op.f("ix_token_families_user_id"), table_name="token_families")
    op.drop_table("token_families")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_leagues_sync_due_at"), table_name="leagues")
    op.drop_table("leagues")
    op.drop_index(op.f("ix_deleted_leagues_owner_id"), table_name="deleted_leagues")
    op.drop_table("deleted_leagues")
    op.drop_table("value_snapshots")
    op.drop_table("value_refreshes")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_players_sport"), table_name="players")
    op.drop_table("players")

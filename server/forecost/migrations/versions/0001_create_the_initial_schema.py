"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "app_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "auth_provider", sa.Enum("GOOGLE", "FACEBOOK", name="authprovider"), nullable=False
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_user")),
        sa.UniqueConstraint(
            "auth_provider", "subject", name=op.f("uq_app_user_auth_provider_subject")
        ),
    )
    op.create_table(
        "city",
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("zip_code_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("search_key", "state", name=op.f("pk_city")),
    )
    op.create_table(
        "geocoded_address",
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("geocoded_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("address", name=op.f("pk_geocoded_address")),
    )
    op.create_table(
        "insurer",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fhir_base_url", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_secret_variable", sa.Text(), nullable=True),
        sa.Column("scopes", sa.Text(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_insurer")),
    )
    op.create_table(
        "name_index",
        sa.Column("latitude_band", sa.SmallInteger(), nullable=False),
        sa.Column("longitude_band", sa.SmallInteger(), nullable=False),
        sa.Column("records", sa.LargeBinary(), nullable=False),
        sa.Column("token", sa.Text(collation="C"), nullable=False),
        sa.Column("all_tokens", sa.Text(collation="C"), nullable=False),
        sa.Column("is_hospital", sa.Boolean(), nullable=False),
        sa.Column("accepts_new_patients", sa.Boolean(), nullable=True),
        sa.Column("type", sa.Enum("doctor", "facility", name="providertype"), nullable=False),
        sa.Column("gender", sa.Enum("female", "male", name="gender"), nullable=True),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("network_id", sa.Integer(), nullable=False),
        postgresql_partition_by="LIST (network_id)",
    )
    op.create_index(
        op.f("ix_name_index_latitude_band_token_longitude_band"),
        "name_index",
        ["latitude_band", "token", "longitude_band"],
        unique=False,
    )
    op.create_table(
        "name_token",
        sa.Column("token", sa.Text(collation="C"), nullable=False),
        sa.Column("network_id", sa.Integer(), nullable=False),
        postgresql_partition_by="LIST (network_id)",
    )
    op.create_index(op.f("ix_name_token_token"), "name_token", ["token"], unique=False)
    op.create_table(
        "price",
        sa.Column("provider_id", sa.BigInteger(), nullable=False),
        sa.Column("service_code", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "structure",
            sa.Enum(
                "single",
                "bundle",
                "scan_and_interpretation",
                "facility_and_physician",
                name="pricestructure",
            ),
            nullable=False,
        ),
        sa.Column(
            "benefit_category",
            sa.Enum(
                "preventive",
                "primary_care",
                "specialist",
                "imaging",
                "xray",
                "lab",
                "urgent_care",
                "mental_health",
                "physical_therapy",
                "speech_therapy",
                "surgery_facility",
                "surgery_physician",
                "other_practitioner",
                "chiropractic",
                "acupuncture",
                "allergy_testing",
                "nutrition_counseling",
                "infusion",
                "chemotherapy",
                "radiation",
                "emergency_room",
                "inpatient",
                name="benefitcategory",
            ),
            nullable=False,
        ),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("professional_cents", sa.Integer(), nullable=False),
        sa.Column(
            "typical_side", sa.Enum("facility", "professional", name="billingside"), nullable=True
        ),
        sa.Column("minimum_cents", sa.Integer(), nullable=False),
        sa.Column("maximum_cents", sa.Integer(), nullable=False),
        sa.Column("network_id", sa.Integer(), nullable=False),
        postgresql_partition_by="LIST (network_id)",
    )
    op.create_index(
        op.f("ix_price_provider_id_service_code"),
        "price",
        ["provider_id", "service_code"],
        unique=False,
    )
    op.create_table(
        "price_index",
        sa.Column("service_code", sa.Text(collation="C"), nullable=False),
        sa.Column("latitude_band", sa.SmallInteger(), nullable=False),
        sa.Column("longitude_band", sa.SmallInteger(), nullable=False),
        sa.Column("records", sa.LargeBinary(), nullable=False),
        sa.Column(
            "structure",
            sa.Enum(
                "single",
                "bundle",
                "scan_and_interpretation",
                "facility_and_physician",
                name="pricestructure",
            ),
            nullable=False,
        ),
        sa.Column(
            "benefit_category",
            sa.Enum(
                "preventive",
                "primary_care",
                "specialist",
                "imaging",
                "xray",
                "lab",
                "urgent_care",
                "mental_health",
                "physical_therapy",
                "speech_therapy",
                "surgery_facility",
                "surgery_physician",
                "other_practitioner",
                "chiropractic",
                "acupuncture",
                "allergy_testing",
                "nutrition_counseling",
                "infusion",
                "chemotherapy",
                "radiation",
                "emergency_room",
                "inpatient",
                name="benefitcategory",
            ),
            nullable=False,
        ),
        sa.Column("network_id", sa.Integer(), nullable=False),
        postgresql_partition_by="LIST (network_id)",
    )
    op.create_index(
        op.f("ix_price_index_service_code_latitude_band_longitude_band"),
        "price_index",
        ["service_code", "latitude_band", "longitude_band"],
        unique=False,
    )
    op.create_table(
        "provider",
        sa.Column("provider_id", sa.BigInteger(), nullable=False),
        sa.Column("npi", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("taxonomy_codes", postgresql.ARRAY(sa.Text(), as_tuple=True), nullable=False),
        sa.Column("specialty_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("zip_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("is_position_approximate", sa.Boolean(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("is_hospital", sa.Boolean(), nullable=False),
        sa.Column("accepts_new_patients", sa.Boolean(), nullable=True),
        sa.Column("type", sa.Enum("doctor", "facility", name="providertype"), nullable=False),
        sa.Column("gender", sa.Enum("female", "male", name="gender"), nullable=True),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_on", sa.Date(), nullable=True),
        sa.Column("network_id", sa.Integer(), nullable=False),
        postgresql_partition_by="LIST (network_id)",
    )
    op.create_index(op.f("ix_provider_provider_id"), "provider", ["provider_id"], unique=False)
    op.create_table(
        "specialty_index",
        sa.Column("specialty_code", sa.Text(collation="C"), nullable=False),
        sa.Column("latitude_band", sa.SmallInteger(), nullable=False),
        sa.Column("longitude_band", sa.SmallInteger(), nullable=False),
        sa.Column("records", sa.LargeBinary(), nullable=False),
        sa.Column("is_hospital", sa.Boolean(), nullable=False),
        sa.Column("accepts_new_patients", sa.Boolean(), nullable=True),
        sa.Column("type", sa.Enum("doctor", "facility", name="providertype"), nullable=False),
        sa.Column("gender", sa.Enum("female", "male", name="gender"), nullable=True),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("network_id", sa.Integer(), nullable=False),
        postgresql_partition_by="LIST (network_id)",
    )
    op.create_index(
        op.f("ix_specialty_index_specialty_code_latitude_band_longitude_band"),
        "specialty_index",
        ["specialty_code", "latitude_band", "longitude_band"],
        unique=False,
    )
    op.create_table(
        "zip_code",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_zip_code")),
    )
    op.create_table(
        "data_export",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "stored_status",
            sa.Enum("PENDING", "READY", "FAILED", name="exportstatus"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_data_export_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_data_export")),
    )
    op.create_table(
        "import_status",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("insurer_id", sa.Text(), nullable=False),
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unfinished_step", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fingerprint", sa.Text(), nullable=True),
        sa.Column("linked_fingerprints", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("valid_through", sa.Date(), nullable=True),
        sa.Column("kept_counts", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("discard_counts", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["insurer_id"], ["insurer.id"], name=op.f("fk_import_status_insurer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_status")),
        sa.UniqueConstraint(
            "insurer_id", "dataset", name=op.f("uq_import_status_insurer_id_dataset")
        ),
    )
    op.create_table(
        "link_attempt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("insurer_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PENDING", "LINKED", "EXPIRED", "ERROR", name="linkstatus"),
            nullable=False,
        ),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("code_verifier", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["insurer_id"], ["insurer.id"], name=op.f("fk_link_attempt_insurer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_link_attempt_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_link_attempt")),
    )
    op.create_index(op.f("ix_link_attempt_user_id"), "link_attempt", ["user_id"], unique=False)
    op.create_table(
        "member_coverage",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("insurer_id", sa.Text(), nullable=False),
        sa.Column("coverage_hash", sa.Text(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("resets_on", sa.Date(), nullable=False),
        sa.Column("plan_year", sa.Integer(), nullable=False),
        sa.Column("plan_id", sa.Text(), nullable=True),
        sa.Column("is_plan_chosen_by_member", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["insurer_id"], ["insurer.id"], name=op.f("fk_member_coverage_insurer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["app_user.id"],
            name=op.f("fk_member_coverage_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_coverage")),
        sa.UniqueConstraint(
            "user_id",
            "coverage_hash",
            "starts_on",
            name=op.f("uq_member_coverage_user_id_coverage_hash_starts_on"),
        ),
    )
    op.create_table(
        "network",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("insurer_id", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("prices_as_of", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["insurer_id"], ["insurer.id"], name=op.f("fk_network_insurer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_network")),
        sa.UniqueConstraint("insurer_id", "key", name=op.f("uq_network_insurer_id_key")),
    )
    op.create_table(
        "review",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("insurer_id", sa.Text(), nullable=False),
        sa.Column("npi", sa.BigInteger(), nullable=False),
        sa.Column("stars", sa.SmallInteger(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_review_stars")),
        sa.ForeignKeyConstraint(["insurer_id"], ["insurer.id"], name=op.f("fk_review_insurer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review")),
    )
    op.create_index(
        op.f("ix_review_insurer_id_npi_date_id"),
        "review",
        ["insurer_id", "npi", "date", "id"],
        unique=False,
    )
    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_user_session_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_session")),
    )
    op.create_index(op.f("ix_user_session_user_id"), "user_session", ["user_id"], unique=False)
    op.create_table(
        "coverage_corrections",
        sa.Column("coverage_id", sa.Uuid(), nullable=False),
        sa.Column("corrections_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["coverage_id"],
            ["member_coverage.id"],
            name=op.f("fk_coverage_corrections_coverage_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("coverage_id", name=op.f("pk_coverage_corrections")),
    )
    op.create_table(
        "insurance_link",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("insurer_id", sa.Text(), nullable=False),
        sa.Column("coverage_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("PENDING", "LINKED", "EXPIRED", "ERROR", name="linkstatus"),
            nullable=False,
        ),
        sa.Column("link_token", sa.Text(), nullable=False),
        sa.Column("encrypted_grant", sa.LargeBinary(), nullable=False),
        sa.Column("patient_hash", sa.Text(), nullable=False),
        sa.Column("member_id_last4", sa.Text(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["coverage_id"],
            ["member_coverage.id"],
            name=op.f("fk_insurance_link_coverage_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["insurer_id"], ["insurer.id"], name=op.f("fk_insurance_link_insurer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_insurance_link_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_insurance_link")),
        sa.UniqueConstraint("user_id", name=op.f("uq_insurance_link_user_id")),
    )
    op.create_index(
        op.f("ix_insurance_link_coverage_id"), "insurance_link", ["coverage_id"], unique=False
    )
    op.create_table(
        "plan",
        sa.Column("insurer_id", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("network_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("terms_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["insurer_id"], ["insurer.id"], name=op.f("fk_plan_insurer_id")),
        sa.ForeignKeyConstraint(["network_id"], ["network.id"], name=op.f("fk_plan_network_id")),
        sa.PrimaryKeyConstraint("insurer_id", "year", "id", name=op.f("pk_plan")),
    )
    op.create_table(
        "claim_summary",
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("coverage_id", sa.Uuid(), nullable=False),
        sa.Column(
            "cost_shares_json",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("latest_claim_date", sa.Date(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coverage_id"],
            ["member_coverage.id"],
            name=op.f("fk_claim_summary_coverage_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["insurance_link.id"],
            name=op.f("fk_claim_summary_link_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("link_id", name=op.f("pk_claim_summary")),
    )
    op.create_index(
        op.f("ix_claim_summary_coverage_id"), "claim_summary", ["coverage_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_claim_summary_coverage_id"), table_name="claim_summary")
    op.drop_table("claim_summary")
    op.drop_table("plan")
    op.drop_index(op.f("ix_insurance_link_coverage_id"), table_name="insurance_link")
    op.drop_table("insurance_link")
    op.drop_table("coverage_corrections")
    op.drop_index(op.f("ix_user_session_user_id"), table_name="user_session")
    op.drop_table("user_session")
    op.drop_index(op.f("ix_review_insurer_id_npi_date_id"), table_name="review")
    op.drop_table("review")
    op.drop_table("network")
    op.drop_table("member_coverage")
    op.drop_index(op.f("ix_link_attempt_user_id"), table_name="link_attempt")
    op.drop_table("link_attempt")
    op.drop_table("import_status")
    op.drop_table("data_export")
    op.drop_table("zip_code")
    op.drop_index(
        op.f("ix_specialty_index_specialty_code_latitude_band_longitude_band"),
        table_name="specialty_index",
    )
    op.drop_table("specialty_index")
    op.drop_index(op.f("ix_provider_provider_id"), table_name="provider")
    op.drop_table("provider")
    op.drop_index(
        op.f("ix_price_index_service_code_latitude_band_longitude_band"), table_name="price_index"
    )
    op.drop_table("price_index")
    op.drop_index(op.f("ix_price_provider_id_service_code"), table_name="price")
    op.drop_table("price")
    op.drop_index(op.f("ix_name_token_token"), table_name="name_token")
    op.drop_table("name_token")
    op.drop_index(op.f("ix_name_index_latitude_band_token_longitude_band"), table_name="name_index")
    op.drop_table("name_index")
    op.drop_table("insurer")
    op.drop_table("geocoded_address")
    op.drop_table("city")
    op.drop_table("app_user")
    op.execute("DROP TYPE authprovider")
    op.execute("DROP TYPE benefitcategory")
    op.execute("DROP TYPE billingside")
    op.execute("DROP TYPE exportstatus")
    op.execute("DROP TYPE gender")
    op.execute("DROP TYPE linkstatus")
    op.execute("DROP TYPE pricestructure")
    op.execute("DROP TYPE providertype")

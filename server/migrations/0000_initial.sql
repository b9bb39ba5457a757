CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"customer_id" uuid,
	"linked_at" timestamp with time zone,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_customer_unique" UNIQUE("customer_id")
);
--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"started_at" timestamp with time zone NOT NULL,
	"operator" text NOT NULL,
	"command_line" text[] NOT NULL,
	"succeeded" boolean
);
--> statement-breakpoint
CREATE TABLE "products" (
	"code" text PRIMARY KEY NOT NULL,
	"sort_index" integer NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"price" integer NOT NULL,
	"term" jsonb NOT NULL,
	"species_codes" text[] NOT NULL,
	"residencies" text[] NOT NULL,
	"requires_residency_years" integer,
	"min_age" integer,
	"max_age" integer,
	"permanent_type" text,
	"privileges" text[] NOT NULL,
	"required_privilege" text,
	"limit" integer,
	"is_on_sale" boolean NOT NULL,
	"notes" text,
	"source" text
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY NOT NULL,
	"customer_id" uuid NOT NULL,
	"number" text NOT NULL,
	"normalized_number" text NOT NULL,
	"product_code" text NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"species_codes" text[] NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date,
	"issue_date" date NOT NULL,
	"status" text NOT NULL,
	"serial" text NOT NULL,
	"signed_payload" text NOT NULL,
	CONSTRAINT "credentials_number_unique" UNIQUE("normalized_number")
);
--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"generation" integer GENERATED ALWAYS AS IDENTITY (sequence name "signing_keys_generation_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"public_key" text NOT NULL,
	"encrypted_private_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "withdrawn_serials" (
	"serial" text PRIMARY KEY NOT NULL,
	"valid_to" date
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"normalized_number" text NOT NULL,
	"name" text NOT NULL,
	"dob" date NOT NULL,
	"residency" text NOT NULL,
	"email" text,
	"permanent_id" text,
	"permanent_type" text,
	"permanent_issue_date" date,
	CONSTRAINT "customers_number_unique" UNIQUE("normalized_number")
);
--> statement-breakpoint
CREATE TABLE "harvests" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "harvests_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"confirmation_number" text NOT NULL,
	"type" text NOT NULL,
	"credential_id" uuid,
	"locking_tag_id" uuid,
	"species" text NOT NULL,
	"date" date NOT NULL,
	"count" integer NOT NULL,
	"sex" text,
	"lat" double precision,
	"lon" double precision,
	"area_id" text,
	"method" text NOT NULL,
	"notes" text NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "harvests_confirmation_number_unique" UNIQUE("confirmation_number"),
	CONSTRAINT "harvests_id_unique" UNIQUE("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"status" text NOT NULL,
	"items" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"declaration" jsonb NOT NULL,
	"payment_token" text NOT NULL,
	"payment_ref" text,
	"refund_status" text,
	"credential_ids" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"swept_at" timestamp with time zone NOT NULL,
	CONSTRAINT "orders_payment_token_unique" UNIQUE("payment_token")
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"version" integer NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"sha256" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"content_sha256" text NOT NULL,
	"bundle_sha256s" text[] NOT NULL,
	"tile_bytes" bigint NOT NULL,
	"tile_set_sha256" text NOT NULL,
	"is_listed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "published_files" (
	"sha256" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"gzipped_content" "bytea",
	"superseded_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "tile_source" (
	"tile_size" integer NOT NULL,
	"min_zoom" integer NOT NULL,
	"max_zoom" integer NOT NULL,
	"attribution" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tiles" (
	"z" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"sha256" text NOT NULL,
	"size_bytes" integer NOT NULL,
	CONSTRAINT "tiles_z_x_y_pk" PRIMARY KEY("z","x","y")
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_index" integer NOT NULL,
	"content_sha256" text NOT NULL,
	"region_id" text NOT NULL,
	"unit" integer NOT NULL,
	"subunit" text,
	"description" text,
	"geometry_json" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "emergency_orders" (
	"number" text PRIMARY KEY NOT NULL,
	"action" text NOT NULL,
	"areas" text[] NOT NULL,
	"hunt_codes" text[] NOT NULL,
	"species" text[] NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hunts" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_index" integer NOT NULL,
	"content_sha256" text NOT NULL,
	"regulatory_year" integer NOT NULL,
	"unit" integer NOT NULL,
	"subunit" text,
	"area_description" text,
	"species" text NOT NULL,
	"hunt_code" text,
	"permit_kind" text,
	"residency" text NOT NULL,
	"bag_limit" text NOT NULL,
	"season_text" text NOT NULL,
	"season" jsonb NOT NULL,
	"text_md" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_index" integer NOT NULL,
	"content_sha256" text NOT NULL,
	"name" text NOT NULL,
	"alt_names" text[] NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_index" integer NOT NULL,
	"content_sha256" text NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"body_md" text NOT NULL,
	"citation" text,
	"region_id" text
);
--> statement-breakpoint
CREATE TABLE "species" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_index" integer NOT NULL,
	"is_listed" boolean NOT NULL,
	"common_name" text NOT NULL,
	"other_names" text[] NOT NULL,
	"scientific_name" text NOT NULL,
	"tsn" integer,
	"group" text NOT NULL,
	"description" text NOT NULL,
	"id_marks" text NOT NULL,
	"look_alikes" jsonb NOT NULL,
	"images" jsonb NOT NULL,
	"content_sha256" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "species_images" (
	"sha256" text PRIMARY KEY NOT NULL,
	"format" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_credential_id_credentials_id_fk" FOREIGN KEY ("credential_id") REFERENCES "public"."credentials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_locking_tag_id_credentials_id_fk" FOREIGN KEY ("locking_tag_id") REFERENCES "public"."credentials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "credentials_customer_index" ON "credentials" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "credentials_inactive_index" ON "credentials" USING btree ("valid_to") WHERE status <> 'active';--> statement-breakpoint
CREATE INDEX "withdrawn_serials_valid_to_index" ON "withdrawn_serials" USING btree ("valid_to");--> statement-breakpoint
CREATE INDEX "customers_dob_index" ON "customers" USING btree ("dob");--> statement-breakpoint
CREATE INDEX "harvests_account_index" ON "harvests" USING btree ("account_id","sequence");--> statement-breakpoint
CREATE INDEX "orders_customer_index" ON "orders" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "orders_sweep_index" ON "orders" USING btree ("swept_at") WHERE status in ('awaiting_payment', 'paid') or refund_status = 'due';
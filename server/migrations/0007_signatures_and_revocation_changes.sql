CREATE TABLE "revocation_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "revocation_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"serial" text NOT NULL,
	"version_number" integer
);
--> statement-breakpoint
CREATE TABLE "revocation_versions" (
	"number" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "revocation_versions_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"cursor" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "revocation_versions_cursor_unique" UNIQUE("cursor")
);
--> statement-breakpoint
DROP INDEX "credentials_inactive_index";--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "surcharge" integer;--> statement-breakpoint
ALTER TABLE "credentials" ADD COLUMN "surcharge" integer;--> statement-breakpoint
ALTER TABLE "credentials" ADD COLUMN "signature" jsonb;--> statement-breakpoint
CREATE INDEX "revocation_changes_version_index" ON "revocation_changes" USING btree ("version_number");--> statement-breakpoint
CREATE INDEX "credentials_listed_valid_to_index" ON "credentials" USING btree ("valid_to") WHERE (status <> 'active' or validations <> '[]');--> statement-breakpoint
CREATE INDEX "credentials_listed_serial_index" ON "credentials" USING btree ("serial") WHERE (status <> 'active' or validations <> '[]');--> statement-breakpoint
UPDATE "credentials" SET "signature" = jsonb_build_object(
	'name', "orders"."declaration" ->> 'signature',
	'signedAt', to_char("orders"."created_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)
FROM "orders", unnest("orders"."credential_ids") AS credential_id
WHERE "credentials"."id" = credential_id;--> statement-breakpoint
-- The first catalogue stated a surcharge only in a product's notes.
UPDATE "products"
SET "surcharge" = 100 * substring("notes" FROM 'Includes the \$(\d{1,4}) hunting surcharge')::integer;--> statement-breakpoint
UPDATE "credentials" SET "surcharge" = "products"."surcharge" FROM "products"
WHERE "products"."code" = "credentials"."product_code" AND "products"."surcharge" IS NOT NULL;--> statement-breakpoint
CREATE FUNCTION "record_revocation_change"() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
	INSERT INTO "revocation_changes" ("serial") VALUES (NEW."serial");
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "credentials_insert_trigger" AFTER INSERT ON "credentials" FOR EACH ROW
WHEN (NEW."status" <> 'active' OR NEW."validations" <> '[]')
EXECUTE FUNCTION "record_revocation_change"();--> statement-breakpoint
CREATE TRIGGER "credentials_update_trigger" AFTER UPDATE ON "credentials" FOR EACH ROW
WHEN ((OLD."serial", OLD."status", OLD."validations", OLD."accepted_report", OLD."is_paper")
	IS DISTINCT FROM (NEW."serial", NEW."status", NEW."validations", NEW."accepted_report", NEW."is_paper"))
EXECUTE FUNCTION "record_revocation_change"();--> statement-breakpoint
CREATE TRIGGER "withdrawn_serials_insert_trigger" AFTER INSERT ON "withdrawn_serials" FOR EACH ROW
EXECUTE FUNCTION "record_revocation_change"();
--> statement-breakpoint
INSERT INTO "revocation_versions" DEFAULT VALUES;

ALTER TABLE "credentials" ADD COLUMN "bars_product" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "credentials_number_key_index" ON "credentials" USING btree (ltrim("normalized_number", '0'));--> statement-breakpoint
CREATE INDEX "customers_number_key_index" ON "customers" USING btree (ltrim("normalized_number", '0'));--> statement-breakpoint
-- In the first release, only the revocation of a permanent licence barred another.
UPDATE "credentials" SET "bars_product" = true WHERE "status" = 'revoked' AND "valid_to" IS NULL;--> statement-breakpoint
-- The planner has no statistics for a new expression index until its table is analyzed.
ANALYZE "customers", "credentials";

CREATE TABLE "carriers" (
	"account_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"status" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "carriers_account_id_customer_id_pk" PRIMARY KEY("account_id","customer_id")
);
--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "status" text DEFAULT 'imported' NOT NULL;--> statement-breakpoint
ALTER TABLE "carriers" ADD CONSTRAINT "carriers_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carriers" ADD CONSTRAINT "carriers_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "carriers_customer_index" ON "carriers" USING btree ("customer_id");--> statement-breakpoint
-- The app gave its records random numbers and version 4 UUIDs. The importer gave version 7.
UPDATE "customers" SET "status" = 'started'
WHERE substr("id"::text, 15, 1) = '4' AND "number" LIKE '____-____-____';

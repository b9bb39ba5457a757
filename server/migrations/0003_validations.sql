CREATE TABLE "validations" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "validations_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"disposition" text DEFAULT 'accepted' NOT NULL,
	"date" date NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"credential_id" uuid NOT NULL,
	"validated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "validations_id_unique" UNIQUE("customer_id","id")
);
--> statement-breakpoint
ALTER TABLE "harvests" DROP CONSTRAINT "harvests_id_unique";--> statement-breakpoint
DROP INDEX "harvests_account_index";--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "report_due" jsonb;--> statement-breakpoint
ALTER TABLE "credentials" ADD COLUMN "report_due" jsonb;--> statement-breakpoint
ALTER TABLE "credentials" ADD COLUMN "is_paper" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "credentials" ADD COLUMN "validations" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "credentials" ADD COLUMN "accepted_report" jsonb;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "disposition" text DEFAULT 'accepted' NOT NULL;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "outcome" text DEFAULT 'harvested' NOT NULL;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "accuracy_meters" double precision;--> statement-breakpoint
ALTER TABLE "harvests" ADD COLUMN "water" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "validations" ADD CONSTRAINT "validations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "validations" ADD CONSTRAINT "validations_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "validations" ADD CONSTRAINT "validations_credential_id_credentials_id_fk" FOREIGN KEY ("credential_id") REFERENCES "public"."credentials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "validations_credential_index" ON "validations" USING btree ("credential_id");--> statement-breakpoint
CREATE INDEX "harvests_customer_index" ON "harvests" USING btree ("customer_id","sequence");--> statement-breakpoint
-- Ids were unique within an account, so two accounts of one customer may have used the same one.
UPDATE "harvests" SET "id" = gen_random_uuid() WHERE EXISTS (
	SELECT FROM "harvests" AS earlier
	WHERE earlier."customer_id" = "harvests"."customer_id" AND earlier."id" = "harvests"."id"
		AND earlier."sequence" < "harvests"."sequence"
);--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_id_unique" UNIQUE("customer_id","id");--> statement-breakpoint
UPDATE "credentials" SET "accepted_report" = jsonb_build_object(
	'outcome', 'harvested',
	'date', latest."date",
	'receivedAt', to_char(latest."received_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)
FROM (
	SELECT DISTINCT ON (named_id) named_id, "date", "received_at"
	FROM "harvests", unnest(ARRAY["credential_id", "locking_tag_id"]) AS named_id
	ORDER BY named_id, "sequence" DESC
) AS latest
WHERE "credentials"."id" = latest.named_id
	AND "credentials"."kind" IN ('harvestTicket', 'permit', 'lockingTag', 'puPermit');
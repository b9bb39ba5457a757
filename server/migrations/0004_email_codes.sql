ALTER TABLE "email_codes" DROP CONSTRAINT "email_codes_email_purpose_pk";--> statement-breakpoint
ALTER TABLE "email_codes" ADD PRIMARY KEY ("code_hash");--> statement-breakpoint
ALTER TABLE "email_codes" ADD COLUMN "is_used" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "email_codes_email_index" ON "email_codes" USING btree ("email");
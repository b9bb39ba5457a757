DROP INDEX "orders_sweep_index";--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "mail_due_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "orders_mail_index" ON "orders" USING btree ("mail_due_at") WHERE mail_due_at is not null;--> statement-breakpoint
CREATE INDEX "orders_sweep_index" ON "orders" USING btree ("swept_at") WHERE status in ('awaiting_payment', 'paid') or refund_status in ('unverified', 'due');
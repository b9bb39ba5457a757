CREATE TABLE "special_areas" (
	"id" text PRIMARY KEY NOT NULL,
	"sort_index" integer NOT NULL,
	"content_sha256" text NOT NULL,
	"name" text NOT NULL,
	"effect" text NOT NULL,
	"text_md" text NOT NULL,
	"species_codes" text[] NOT NULL,
	"geometry_json" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "emergency_orders" ADD COLUMN "species_codes" text[];--> statement-breakpoint
ALTER TABLE "emergency_orders" ADD COLUMN "permit_kinds" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "emergency_orders" ADD COLUMN "zones" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "emergency_orders" ADD COLUMN "residency" text;--> statement-breakpoint
ALTER TABLE "emergency_orders" ADD COLUMN "part" text;--> statement-breakpoint
ALTER TABLE "emergency_orders" ADD COLUMN "bag_limit" text;--> statement-breakpoint
ALTER TABLE "emergency_orders" ADD COLUMN "rescinded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "hunts" ADD COLUMN "zones" text[] DEFAULT '{}' NOT NULL;
ALTER TABLE "packages" ADD COLUMN "format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "tile_source" ADD COLUMN "bundles" jsonb;
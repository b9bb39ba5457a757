ALTER TABLE "packages" ALTER COLUMN "format" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "packages" DROP COLUMN "tile_set_sha256";
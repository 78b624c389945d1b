ALTER TABLE "addresses" ALTER COLUMN "lat" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "addresses" ALTER COLUMN "lng" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "addresses" ADD COLUMN "save_key" text;
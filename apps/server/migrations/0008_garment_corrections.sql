ALTER TABLE "garments" DROP CONSTRAINT "garments_imageKey_kind_sleeve_length_unique";--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "left_open" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "corrections" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "remedy" text;--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "tracing" jsonb;--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "mask_key" text;--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "turn" integer;--> statement-breakpoint
ALTER TABLE "garments" ADD COLUMN "draft_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "garments_image_key_index" ON "garments" USING btree ("image_key");--> statement-breakpoint
CREATE INDEX "garments_cutout_key_index" ON "garments" USING btree ("cutout_key");--> statement-breakpoint
CREATE INDEX "garments_draft_until_index" ON "garments" USING btree ("draft_until") WHERE draft_until is not null;--> statement-breakpoint
-- What shoppers could try on before there was any doubt to confirm stays on offer.
UPDATE "garments" SET "confirmed" = true WHERE "status" <> 'unusable' AND "id" IN (SELECT "garment_id" FROM "products");

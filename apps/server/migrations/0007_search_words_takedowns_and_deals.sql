DROP INDEX "one_announcement_a_day";--> statement-breakpoint
ALTER TABLE "categories" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "taken_down_reason" text;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "has_stale_terms" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "listed_price_minor" integer;--> statement-breakpoint
CREATE INDEX "users_retailers_index" ON "users" USING btree ("id") WHERE role = 'retailer';--> statement-breakpoint
CREATE INDEX "products_photo_keys_index" ON "products" USING gin ("photo_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "products_stale_terms_index" ON "products" USING btree ("id") WHERE has_stale_terms;--> statement-breakpoint
CREATE INDEX "products_taken_down_index" ON "products" USING btree ("seq") WHERE taken_down_reason is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_announcement_a_day" ON "notifications" USING btree ("retailer_id","day","user_id",(case kind when 'deal' then data ->> 'productId' else kind end)) WHERE retailer_id is not null;--> statement-breakpoint
-- Search terms now also hold whole words, the category and the shop.
UPDATE "products" SET "has_stale_terms" = true,
  "listed_price_minor" = CASE WHEN "first_published_at" IS NOT NULL THEN "price_minor" END;--> statement-breakpoint
-- Erasing a retailer used to keep their listings and pictures. The sweep now finishes the job.
UPDATE "deletion_requests" SET "status" = 'open'
  WHERE "user_id" IN (SELECT "retailer_id" FROM "products");

ALTER TABLE "product_saves" ADD COLUMN "saved_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
CREATE INDEX "product_saves_saved_at_index" ON "product_saves" USING btree ("saved_at");--> statement-breakpoint
-- Payments that were given up on an hour after expiry are looked up again, while a card can still be refunded.
UPDATE "payments" SET "check_at" = now()
WHERE "status" = 'cancelled' AND "charged_at" IS NULL AND "check_at" IS NULL AND "expires_at" > now() - interval '90 days';

CREATE TABLE "cart_changes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_holds" (
	"customer_id" uuid NOT NULL,
	"variant_id" uuid NOT NULL,
	"payment_ref" text NOT NULL,
	"qty" integer NOT NULL,
	"withdrawn" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "stock_holds_payment_ref_variant_id_pk" PRIMARY KEY("payment_ref","variant_id")
);
--> statement-breakpoint
ALTER TABLE "cart_lines" DROP CONSTRAINT "cart_lines_variant_id_variants_id_fk";
--> statement-breakpoint
ALTER TABLE "order_lines" DROP CONSTRAINT "order_lines_variant_id_variants_id_fk";
--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "colour" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "problem" text;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "doubt" text;--> statement-breakpoint
ALTER TABLE "cart_changes" ADD CONSTRAINT "cart_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_holds" ADD CONSTRAINT "stock_holds_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_holds" ADD CONSTRAINT "stock_holds_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stock_holds_variant_id_customer_id_index" ON "stock_holds" USING btree ("variant_id","customer_id");--> statement-breakpoint
ALTER TABLE "cart_lines" ADD CONSTRAINT "cart_lines_variant_id_variants_id_fk" FOREIGN KEY ("variant_id") REFERENCES "public"."variants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payments_expires_at_index" ON "payments" USING btree ("expires_at") WHERE "payments"."problem" is not null;--> statement-breakpoint
-- Payments that are open now have already taken their units off the stock.
INSERT INTO "stock_holds" ("customer_id", "variant_id", "payment_ref", "qty")
SELECT "payments"."customer_id", "order_lines"."variant_id", "payments"."ref", "order_lines"."qty"
FROM "payments"
JOIN "orders" ON "orders"."payment_ref" = "payments"."ref"
JOIN "order_lines" ON "order_lines"."order_id" = "orders"."id"
WHERE "payments"."status" = 'open';

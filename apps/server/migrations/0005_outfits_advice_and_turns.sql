CREATE TABLE "tryon_cancellations" (
	"user_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tryon_cancellations_user_id_idempotency_key_pk" PRIMARY KEY("user_id","idempotency_key")
);
--> statement-breakpoint
ALTER TABLE "tryon_jobs" DROP CONSTRAINT "tryon_jobs_product_id_products_id_fk";
--> statement-breakpoint
ALTER TABLE "tryon_jobs" DROP CONSTRAINT "tryon_jobs_garment_id_garments_id_fk";
--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "with_product_id" uuid;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "with_product_name" text;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "with_garment_id" uuid;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "bare" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "round" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "advice" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "unfit_kinds" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tryon_jobs" ADD COLUMN "replaced_by" uuid;--> statement-breakpoint
ALTER TABLE "tryon_cancellations" ADD CONSTRAINT "tryon_cancellations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
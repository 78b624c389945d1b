CREATE TABLE "office_decisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "office_decisions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"decided_at" timestamp (3) with time zone NOT NULL,
	"admin_email" text NOT NULL,
	"did" text,
	"person_id" uuid,
	"person_name" text
);
--> statement-breakpoint
ALTER TABLE "deliveries" ALTER COLUMN "distance_km" DROP NOT NULL;--> statement-breakpoint
CREATE INDEX "office_decisions_seq_index" ON "office_decisions" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "office_decisions_person_id_index" ON "office_decisions" USING btree ("person_id");
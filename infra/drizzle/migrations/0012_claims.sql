ALTER TYPE "public"."push_kind" RENAME TO "earlier_push_kind";--> statement-breakpoint
CREATE TYPE "public"."push_kind" AS ENUM('newTask', 'completion', 'weeklySummary', 'reopened', 'shiftChanged', 'flagged', 'credited');--> statement-breakpoint
ALTER TABLE "pushes" ALTER COLUMN "kind" TYPE "public"."push_kind" USING "kind"::text::"public"."push_kind";--> statement-breakpoint
DROP TYPE "public"."earlier_push_kind";--> statement-breakpoint
CREATE TABLE "taken_work" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"keys" text[] NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"bonus_terms" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tasks" DROP CONSTRAINT "completed_flagged_or_excused";--> statement-breakpoint
DROP INDEX "tasks_flagged";--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "claims" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "handed_on_as" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "bonus_terms" jsonb;--> statement-breakpoint
ALTER TABLE "taken_work" ADD CONSTRAINT "taken_work_member_id_memberships_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "taken_work_by_day" ON "taken_work" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "tasks_flagged" ON "tasks" USING btree ("company_id") WHERE (flag is not null or claims is not null);--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "completed_or_excused" CHECK (num_nonnulls(completed_at, excuse) <= 1);
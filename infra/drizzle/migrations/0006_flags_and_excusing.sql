ALTER TYPE "public"."push_kind" RENAME TO "earlier_push_kind";--> statement-breakpoint
CREATE TYPE "public"."push_kind" AS ENUM('newTask', 'completion', 'weeklySummary', 'reopened', 'shiftChanged', 'flagged');--> statement-breakpoint
ALTER TABLE "pushes" ALTER COLUMN "kind" TYPE "public"."push_kind" USING "kind"::text::"public"."push_kind";--> statement-breakpoint
DROP TYPE "public"."earlier_push_kind";--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "flag" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "excuse" jsonb;--> statement-breakpoint
CREATE INDEX "tasks_flagged" ON "tasks" USING btree ("company_id") WHERE flag is not null;--> statement-breakpoint
CREATE INDEX "tasks_excused" ON "tasks" USING btree ("member_id","date") WHERE excuse is not null;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "completed_flagged_or_excused" CHECK (num_nonnulls(completed_at, flag, excuse) <= 1);
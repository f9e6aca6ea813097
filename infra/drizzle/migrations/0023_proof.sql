ALTER TYPE "public"."push_kind" RENAME TO "earlier_push_kind";--> statement-breakpoint
CREATE TYPE "public"."push_kind" AS ENUM('newTask', 'completion', 'weeklySummary', 'reopened', 'shiftChanged', 'flagged', 'credited', 'problem', 'problemClosed', 'toCheck');--> statement-breakpoint
ALTER TABLE "pushes" ALTER COLUMN "kind" TYPE "public"."push_kind" USING "kind"::text::"public"."push_kind";--> statement-breakpoint
DROP TYPE "public"."earlier_push_kind";--> statement-breakpoint
CREATE TABLE "problems" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"photo_ids" jsonb NOT NULL,
	"readings" jsonb NOT NULL,
	"task_id" uuid,
	"task_title" text,
	"action_ids" text[] DEFAULT '{}' NOT NULL,
	"times_undone" integer DEFAULT 0 NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"closed_by" uuid,
	"closing_note" text,
	"closed_by_task" uuid,
	"repair_was_deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_photo_totals" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"bytes" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_photo_uses" (
	"photo_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	CONSTRAINT "task_photo_uses_photo_id_subject_id_pk" PRIMARY KEY("photo_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "task_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"taker_id" uuid NOT NULL,
	"bytes" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"stored_at" timestamp (3) with time zone,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "keep_photos_days" integer;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "ended_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "problem_ids" uuid[];--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "steps" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "not_before" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "needs_check" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "results" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "last_check" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "problem_id" uuid;--> statement-breakpoint
ALTER TABLE "task_photo_uses" ADD CONSTRAINT "task_photo_uses_photo_id_task_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."task_photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "problems_by_company" ON "problems" USING btree ("company_id","reported_at");--> statement-breakpoint
CREATE INDEX "problems_open" ON "problems" USING btree ("company_id","reported_at") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "problems_by_reporter" ON "problems" USING btree ("reporter_id","reported_at");--> statement-breakpoint
CREATE INDEX "task_photos_by_company" ON "task_photos" USING btree ("company_id","created_at");--> statement-breakpoint
CREATE INDEX "task_photos_by_taker" ON "task_photos" USING btree ("taker_id","created_at");--> statement-breakpoint
CREATE INDEX "task_photos_to_delete" ON "task_photos" USING btree ("company_id") WHERE (removed_at is not null and bytes > 0);--> statement-breakpoint
CREATE INDEX "task_events_checks" ON "task_events" USING btree ("company_id","kind",(details ->> 'date')) WHERE (kind = 'passed' or details ? 'sentBack');--> statement-breakpoint
CREATE INDEX "tasks_unchecked" ON "tasks" USING btree ("company_id","date") WHERE (needs_check and last_check is null);--> statement-breakpoint
CREATE INDEX "tasks_by_problem" ON "tasks" USING btree ("problem_id") WHERE problem_id is not null;--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE OR DELETE ON problems
  FOR EACH ROW EXECUTE FUNCTION tell_change();

ALTER TABLE "tasks" ADD COLUMN "unassigned" text;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "list_owner_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "held_until" jsonb;--> statement-breakpoint
CREATE INDEX "tasks_uncovered" ON "tasks" USING btree ("company_id","date") WHERE unassigned = 'uncovered';--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "completed_by_someone" CHECK (num_nonnulls(completed_at, unassigned) <= 1);--> statement-breakpoint
ALTER TABLE "taken_work" ALTER COLUMN "keys" TYPE uuid USING "keys"[1]::uuid;--> statement-breakpoint
ALTER TABLE "taken_work" RENAME COLUMN "keys" TO "task_id";

ALTER TABLE "companies" ADD COLUMN "earlier_zones" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "kept_deadline" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "tasks_with_kept_deadline" ON "tasks" USING btree ("member_id","kept_deadline") WHERE kept_deadline is not null;
CREATE TABLE "late_changes" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "late_changes_member_id_date_pk" PRIMARY KEY("member_id","date")
);
--> statement-breakpoint
ALTER TABLE "late_changes" ADD CONSTRAINT "late_changes_member_id_memberships_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "task_events_flagged" ON "task_events" USING btree ("company_id") WHERE kind = 'flagged';--> statement-breakpoint
-- No day is over before 10:00 UTC on its date. A report takes only the times after its own end.
INSERT INTO "late_changes" ("member_id", "date", "changed_at")
SELECT "member_id", "date", max("updated_at") FROM "tasks" GROUP BY 1, 2
HAVING max("updated_at") >= ("date" + time '10:00') AT TIME ZONE 'UTC';

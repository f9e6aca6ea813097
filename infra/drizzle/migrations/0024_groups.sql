CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "invite_codes" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "group_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "lead_group_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "entered_group_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "problems" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "groups_by_company" ON "groups" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "memberships_by_group" ON "memberships" USING gin ("group_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "memberships_by_led_group" ON "memberships" USING gin ("lead_group_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "memberships_of_managers" ON "memberships" USING btree ("company_id") WHERE role = 'manager';--> statement-breakpoint
CREATE INDEX "tasks_by_group" ON "tasks" USING btree ("group_id","member_id") WHERE group_id is not null;--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE ON groups
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TABLE "list_places" (
	"member_id" uuid NOT NULL,
	"routine_id" uuid NOT NULL,
	"date" date NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"until" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "item_writers" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "point_entries" ADD COLUMN "shared" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "shared" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "unpaid_ids" jsonb;--> statement-breakpoint
ALTER TABLE "list_places" ADD CONSTRAINT "list_places_member_id_memberships_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "list_places_by_day" ON "list_places" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "list_places_by_routine" ON "list_places" USING btree ("routine_id","date");--> statement-breakpoint
CREATE INDEX "tasks_shared" ON "tasks" USING btree ("company_id","date") WHERE shared;--> statement-breakpoint
CREATE INDEX "tasks_shared_reopened" ON "tasks" USING btree ("company_id","due_through") WHERE shared and due_through > date;--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE ON list_places
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
-- A shared task concerns more people than the one whose revision it raises.
CREATE TRIGGER tell_listed AFTER INSERT ON tasks
  FOR EACH ROW WHEN (NEW.shared) EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_list_change AFTER UPDATE ON tasks
  FOR EACH ROW WHEN (OLD.shared OR NEW.shared) EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_unlisted AFTER DELETE ON tasks
  FOR EACH ROW WHEN (OLD.shared) EXECUTE FUNCTION tell_change();--> statement-breakpoint
ALTER TABLE "late_changes" ADD COLUMN "group_key" text DEFAULT 'none' NOT NULL;--> statement-breakpoint
ALTER TABLE "late_changes" DROP CONSTRAINT "late_changes_member_id_date_pk";--> statement-breakpoint
ALTER TABLE "late_changes" ADD CONSTRAINT "late_changes_member_id_date_group_key_pk" PRIMARY KEY("member_id","date","group_key");--> statement-breakpoint
CREATE INDEX "problems_by_group" ON "problems" USING btree ("group_id","reporter_id","closed_at");--> statement-breakpoint
CREATE INDEX "routines_by_group" ON "routines" USING btree ("group_id") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "tasks_flagged_by_member" ON "tasks" USING btree ("member_id") WHERE (flag is not null or claims is not null);--> statement-breakpoint
CREATE INDEX "tasks_unchecked_by_member" ON "tasks" USING btree ("member_id","date") WHERE (needs_check and last_check is null);--> statement-breakpoint
DROP INDEX "tasks_by_day";--> statement-breakpoint
CREATE INDEX "tasks_unassigned_by_group" ON "tasks" USING btree ("group_id","date","unassigned") WHERE shared or unassigned = 'uncovered';--> statement-breakpoint
CREATE INDEX "tasks_by_day" ON "tasks" USING btree ("member_id","date","unassigned");

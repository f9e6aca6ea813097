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
ALTER TABLE "problems" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "routines" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "groups_by_company" ON "groups" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "memberships_by_group" ON "memberships" USING gin ("group_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "memberships_by_led_group" ON "memberships" USING gin ("lead_group_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "memberships_of_managers" ON "memberships" USING btree ("company_id") WHERE role = 'manager';--> statement-breakpoint
CREATE INDEX "tasks_by_group" ON "tasks" USING btree ("group_id","date") WHERE group_id is not null;--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE ON groups
  FOR EACH ROW EXECUTE FUNCTION tell_change();

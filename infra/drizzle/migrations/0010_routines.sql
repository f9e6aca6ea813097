CREATE TABLE "routine_exceptions" (
	"routine_id" uuid NOT NULL,
	"date" date NOT NULL,
	"item_id" uuid NOT NULL,
	"assignee_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routine_problems" (
	"routine_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "routines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"versions" jsonb NOT NULL,
	"covers" jsonb NOT NULL,
	"saved_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"made_through" date NOT NULL,
	"extend_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "routine_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "routine_item_id" uuid;--> statement-breakpoint
ALTER TABLE "routine_problems" ADD CONSTRAINT "routine_problems_routine_id_routines_id_fk" FOREIGN KEY ("routine_id") REFERENCES "public"."routines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routines" ADD CONSTRAINT "routines_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routines" ADD CONSTRAINT "routines_saved_by_users_id_fk" FOREIGN KEY ("saved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "routine_exceptions_by_date" ON "routine_exceptions" USING btree ("routine_id","date");--> statement-breakpoint
CREATE INDEX "routine_problems_by_date" ON "routine_problems" USING btree ("routine_id","date");--> statement-breakpoint
CREATE INDEX "routines_by_company" ON "routines" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "routines_by_extension" ON "routines" USING btree ("extend_at");--> statement-breakpoint
CREATE INDEX "tasks_by_routine" ON "tasks" USING btree ("routine_id","date") WHERE routine_id is not null;
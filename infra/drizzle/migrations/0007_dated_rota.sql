CREATE TABLE "rota_days" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"shift" jsonb,
	"away" boolean NOT NULL,
	CONSTRAINT "rota_days_member_id_date_pk" PRIMARY KEY("member_id","date"),
	CONSTRAINT "away_has_no_shift" CHECK (not away or shift is null)
);
--> statement-breakpoint
CREATE TABLE "shift_patterns" (
	"member_id" uuid NOT NULL,
	"holds_from" date NOT NULL,
	"shifts" jsonb NOT NULL,
	CONSTRAINT "shift_patterns_member_id_holds_from_pk" PRIMARY KEY("member_id","holds_from")
);
--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "rota_news" jsonb;--> statement-breakpoint
ALTER TABLE "rota_days" ADD CONSTRAINT "rota_days_member_id_memberships_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_patterns" ADD CONSTRAINT "shift_patterns_member_id_memberships_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rota_days_with_shift" ON "rota_days" USING btree ("member_id") WHERE shift is not null;--> statement-breakpoint
-- The one pattern that a member had so far has always held.
INSERT INTO "shift_patterns" ("member_id", "holds_from", "shifts")
SELECT "id", '0001-01-01', "shifts" FROM "memberships" WHERE "shifts" <> '[]';--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "shifts";
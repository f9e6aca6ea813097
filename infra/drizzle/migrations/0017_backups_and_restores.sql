CREATE TABLE "daily_backup" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"day" date,
	"made_at" timestamp (3) with time zone,
	"has_stopped" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "last_restore" (
	"restored_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"back_to" timestamp (3) with time zone NOT NULL,
	"endings_until" timestamp (3) with time zone NOT NULL
);

ALTER TYPE "public"."push_kind" RENAME TO "earlier_push_kind";--> statement-breakpoint
CREATE TYPE "public"."push_kind" AS ENUM('newTask', 'completion', 'weeklySummary', 'reopened', 'shiftChanged');--> statement-breakpoint
ALTER TABLE "pushes" ALTER COLUMN "kind" TYPE "public"."push_kind" USING "kind"::text::"public"."push_kind";--> statement-breakpoint
DROP TYPE "public"."earlier_push_kind";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_collected_push" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "pushes_after" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "task_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "pushes" ADD COLUMN "week" date;--> statement-breakpoint
UPDATE "pushes" SET "task_ids" = ARRAY["task_id"] WHERE "task_id" IS NOT NULL;--> statement-breakpoint
-- A push lives three days, so a summary that is still fresh is of the member's last summarized week.
UPDATE "pushes" SET "week" = "memberships"."summarized_week" FROM "memberships"
WHERE "memberships"."id" = "pushes"."member_id" AND "pushes"."kind" = 'weeklySummary';--> statement-breakpoint
-- An open app collects its pushes, so those from before a phone's last use, which is noted to the minute, were collected.
UPDATE "users" SET "last_collected_push" = collected.id FROM (
	SELECT m.user_id, max(p.id) AS id
	FROM "pushes" p
	JOIN "memberships" m ON m.id = p.member_id
	JOIN "tokens" t ON t.user_id = m.user_id AND p.created_at < t.used_at + interval '1 minute'
	JOIN "devices" d ON d.token_hash = t.hash
	GROUP BY m.user_id
) collected WHERE collected.user_id = "users"."id";--> statement-breakpoint
ALTER TABLE "pushes" DROP COLUMN "title";--> statement-breakpoint
ALTER TABLE "pushes" DROP COLUMN "body";--> statement-breakpoint
ALTER TABLE "pushes" DROP COLUMN "task_id";

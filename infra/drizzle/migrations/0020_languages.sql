ALTER TABLE "users" ADD COLUMN "language" text DEFAULT 'en' NOT NULL;--> statement-breakpoint
-- Two English texts were stored. They become facts, which each reader's language words.
UPDATE "users" SET "display_name" = '' WHERE deleted_at IS NOT NULL;--> statement-breakpoint
-- Release 1.1.0 put no departure on Today, so its excuses count as dismissed from there.
UPDATE "tasks"
SET "excuse" = '{"departure": {"hasLeft": false, "isDismissed": true}}' || excuse || '{"reason": null}'
WHERE excuse IS NOT NULL AND excuse ->> 'reason' = 'No longer in the company';--> statement-breakpoint
UPDATE "task_events" SET "note" = NULL, "details" = details || '{"departure": "excused"}'
WHERE kind = 'excused' AND note = 'No longer in the company';

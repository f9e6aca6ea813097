CREATE TABLE "task_events" (
	"task_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "task_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"actor_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"note" text,
	"details" jsonb NOT NULL,
	CONSTRAINT "task_events_task_id_id_pk" PRIMARY KEY("task_id","id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "revised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "chances" jsonb;--> statement-breakpoint
-- A stored task tells of its last giving, its last reopening and its completion.
INSERT INTO "task_events" ("task_id", "company_id", "actor_id", "at", "kind", "note", "details")
SELECT t.id, t.company_id, e.actor_id, e.at, e.kind, e.note, e.details
FROM "tasks" t
JOIN "memberships" m ON m.id = t.member_id
CROSS JOIN LATERAL (VALUES
	(1, 'assigned', t.given_at, t.assigner_id, NULL, jsonb_build_object('assigneeId', m.user_id, 'date', t.date)),
	(2, 'reopened', t.reopened_at, NULL, NULL, '{}'),
	(3, 'completed', t.received_at, m.user_id, t.note, jsonb_build_object(
		'completedAt', to_char(t.completed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), 'points', t.points))
) e (step, kind, at, actor_id, note, details)
WHERE e.at IS NOT NULL
ORDER BY t.id, e.at, e.step;

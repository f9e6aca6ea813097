ALTER TABLE "users" ADD COLUMN "link_notices" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "former_name" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "former_email" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "was_manager" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "memberships" SET "former_name" = users.display_name, "former_email" = users.email
FROM "users"
WHERE users.id = memberships.user_id AND NOT memberships.active AND users.deleted_at IS NULL;--> statement-breakpoint
-- Earlier roles were not stored. Only a manager founds a company, invites, or assigns a task.
UPDATE "memberships" SET "was_manager" = true
WHERE (company_id, joined_at) IN (SELECT id, created_at FROM companies)
  OR (company_id, user_id) IN (
    SELECT company_id, created_by FROM invite_codes
    UNION SELECT company_id, assigner_id FROM tasks);--> statement-breakpoint
DELETE FROM "password_resets"
WHERE user_id IN (SELECT user_id FROM memberships WHERE active AND was_manager AND role = 'employee');

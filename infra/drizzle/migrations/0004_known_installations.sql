ALTER TABLE "users" ADD COLUMN "known_installations" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- Phones that are signed in already are known.
UPDATE "users" SET "known_installations" = ARRAY(
	SELECT "installation_id" FROM "devices" JOIN "tokens" ON "tokens"."hash" = "devices"."token_hash"
	WHERE "tokens"."user_id" = "users"."id" ORDER BY "devices"."updated_at" DESC LIMIT 20
);

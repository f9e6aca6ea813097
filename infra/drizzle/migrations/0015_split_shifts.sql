ALTER TABLE "rota_days" DROP CONSTRAINT "away_has_no_shift";--> statement-breakpoint
DROP INDEX "rota_days_with_shift";--> statement-breakpoint
ALTER TABLE "rota_days" RENAME COLUMN "shift" TO "shifts";--> statement-breakpoint
-- An absence kept no hours, so the pattern's lie under it. Any other day without a shift was off.
ALTER TABLE "rota_days" ALTER COLUMN "shifts" TYPE jsonb USING
  CASE WHEN away THEN NULL WHEN shifts IS NULL THEN '[]'::jsonb ELSE jsonb_build_array(shifts) END;--> statement-breakpoint
CREATE INDEX "rota_days_with_shift" ON "rota_days" USING btree ("member_id","date") WHERE shifts <> '[]';--> statement-breakpoint
ALTER TABLE "rota_days" ADD CONSTRAINT "overrides_something" CHECK (away or shifts is not null);
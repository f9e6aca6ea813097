-- Names whose answers a written row may change, so that their waiting requests are woken.
-- See apps/backend/infra/database/changes.ts.
CREATE FUNCTION tell_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  person uuid;
  topics text;
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'memberships' THEN
      SELECT string_agg('user:' || user_id || ' team:' || company_id, ' ') INTO topics FROM written;
    WHEN 'pushes' THEN SELECT string_agg('pushes:' || member_id, ' ') INTO topics FROM written;
    WHEN 'companies' THEN topics := 'company:' || NEW.id;
    WHEN 'groups' THEN topics := 'team:' || NEW.company_id || ' groups:' || NEW.company_id;
    WHEN 'tasks' THEN topics := 'list:' || coalesce(NEW.routine_id, OLD.routine_id);
    WHEN 'list_places' THEN topics := 'places:' || coalesce(NEW.member_id, OLD.member_id);
    WHEN 'routines' THEN topics := 'team:' || OLD.company_id || ' list:' || OLD.id;
    WHEN 'routine_problems' THEN
      SELECT 'team:' || company_id INTO topics
      FROM routines WHERE id = coalesce(NEW.routine_id, OLD.routine_id);
    WHEN 'devices' THEN
      SELECT string_agg('user:' || user_id, ' ') INTO topics
      FROM tokens WHERE hash IN (NEW.token_hash, OLD.token_hash);
    WHEN 'users' THEN person := NEW.id;
    WHEN 'photos', 'tokens' THEN person := coalesce(NEW.user_id, OLD.user_id);
    ELSE topics := 'team:' || coalesce(NEW.company_id, OLD.company_id);
  END CASE;

  IF person IS NOT NULL THEN
    SELECT concat_ws(' ', 'user:' || person, string_agg('team:' || company_id, ' ')) INTO topics
    FROM memberships WHERE user_id = person;
  END IF;

  IF topics IS NULL THEN
    RETURN NULL;
  ELSIF current_setting('shiftpoints.relays_changes', true) = 'on' THEN
    RAISE INFO USING ERRCODE = 'SP001', MESSAGE = topics;
  ELSE
    -- One by one, since a notification holds only 8,000 bytes.
    PERFORM pg_notify('shiftpoints_changes', string_to_table(topics, ' '));
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
-- Every completion writes these two tables, so they tell once for a whole statement.
CREATE TRIGGER tell_new_member AFTER INSERT ON memberships REFERENCING NEW TABLE AS written
  FOR EACH STATEMENT EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER UPDATE ON memberships REFERENCING NEW TABLE AS written
  FOR EACH STATEMENT EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT ON pushes REFERENCING NEW TABLE AS written
  FOR EACH STATEMENT EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER UPDATE ON companies
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER UPDATE OR DELETE ON routines
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE OR DELETE ON routine_problems
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE OR DELETE ON devices
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE OR DELETE ON photos
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
-- These two leave out what a mere read writes down: a collected push, and a token's use.
CREATE TRIGGER tell_change AFTER UPDATE ON users
  FOR EACH ROW WHEN (NEW.last_collected_push <= OLD.last_collected_push)
  EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR DELETE ON tokens
  FOR EACH ROW EXECUTE FUNCTION tell_change();

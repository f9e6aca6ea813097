-- Names whose answers a written row may change, so that their waiting requests are woken.
-- See apps/backend/infra/database/changes.ts.
CREATE FUNCTION tell_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  person uuid;
  topics text;
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'memberships' THEN topics := 'user:' || NEW.user_id || ' team:' || NEW.company_id;
    WHEN 'pushes' THEN topics := 'pushes:' || NEW.member_id;
    WHEN 'companies' THEN topics := 'company:' || NEW.id;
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
    PERFORM pg_notify('shiftpoints_changes', topics);
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT OR UPDATE ON memberships
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
CREATE TRIGGER tell_change AFTER INSERT ON pushes
  FOR EACH ROW EXECUTE FUNCTION tell_change();--> statement-breakpoint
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

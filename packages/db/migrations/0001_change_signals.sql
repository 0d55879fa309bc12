-- Tell every server where and when published events changed, so that each refreshes only the cached
-- day lists that could hold them. One signal a statement and category keeps bulk writes cheap.
CREATE FUNCTION signal_catalogue(
  south float8, west float8, north float8, east float8, first_start timestamptz, last_end timestamptz,
  category text, ids uuid[]
) RETURNS void LANGUAGE sql STRICT AS $$
  SELECT pg_notify('nearby', json_build_object('topic', 'catalogue', 'data', json_build_object(
    'south', south, 'west', west, 'north', north, 'east', east,
    'fromMs', extract(epoch FROM first_start) * 1000, 'toMs', extract(epoch FROM last_end) * 1000,
    'category', category, 'ids', CASE WHEN cardinality(ids) <= 100 THEN ids END
  ))::text)
$$;
--> statement-breakpoint
CREATE FUNCTION signal_changed_events() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM signal_catalogue(min(lat), min(lng), max(lat), max(lng), min(start_at), max(end_at),
    category, array_agg(id))
  FROM changed WHERE status = 'published' GROUP BY category;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER events_inserted AFTER INSERT ON events REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION signal_changed_events();
--> statement-breakpoint
CREATE TRIGGER events_updated_from AFTER UPDATE ON events REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION signal_changed_events();
--> statement-breakpoint
CREATE TRIGGER events_updated_to AFTER UPDATE ON events REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION signal_changed_events();
--> statement-breakpoint
CREATE TRIGGER events_deleted AFTER DELETE ON events REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION signal_changed_events();
--> statement-breakpoint
CREATE FUNCTION signal_renamed_business() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM signal_catalogue(min(lat), min(lng), max(lat), max(lng), min(start_at), max(end_at),
    category, array_agg(id))
  FROM events WHERE business_id = NEW.id AND status = 'published' GROUP BY category;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER business_renamed AFTER UPDATE OF name ON businesses
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION signal_renamed_business();
--> statement-breakpoint
-- Servers keep images in memory, and must forget those of a deleted account.
CREATE FUNCTION signal_deleted_image() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('nearby', '{"topic": "imagesDeleted", "data": null}');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER image_deleted AFTER DELETE ON images
FOR EACH ROW EXECUTE FUNCTION signal_deleted_image();
--> statement-breakpoint
-- Once both members have deleted their accounts, nobody could ever read their conversation.
CREATE FUNCTION drop_deserted_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM conversations WHERE id = OLD.conversation_id
    AND NOT EXISTS (SELECT FROM participants WHERE conversation_id = OLD.conversation_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER participant_left AFTER DELETE ON participants
FOR EACH ROW EXECUTE FUNCTION drop_deserted_conversation();
--> statement-breakpoint
-- A message whose reporters have all deleted their accounts leaves the queue, and would otherwise
-- stay hidden with no review.
CREATE FUNCTION restore_unreported_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE messages SET hidden = false WHERE id = OLD.message_id AND hidden
    AND NOT EXISTS (SELECT FROM reports WHERE message_id = OLD.message_id AND status = 'open');
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER open_report_deleted AFTER DELETE ON reports
FOR EACH ROW WHEN (OLD.status = 'open') EXECUTE FUNCTION restore_unreported_message();

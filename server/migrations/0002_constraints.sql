-- Constraints that Drizzle's table definitions cannot express.
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER stock_moves_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_moves
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
-- A receipt updates neighbouring variants together. With room for a second version of each row on
-- its page, those updates write no index entries.
ALTER TABLE variants SET (fillfactor = 45);
--> statement-breakpoint
CREATE FUNCTION copy_low_stock_level() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stock_levels SET low_stock_level = NEW.low_stock_level WHERE variant_id = NEW.id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER variants_low_stock_level AFTER UPDATE OF low_stock_level ON variants
  FOR EACH ROW WHEN (OLD.low_stock_level <> NEW.low_stock_level)
  EXECUTE FUNCTION copy_low_stock_level();

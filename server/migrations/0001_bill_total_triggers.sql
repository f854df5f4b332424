INSERT OR IGNORE INTO bill_totals (business_id, status, bill_count, amount)
  SELECT business_id, status, count(*), sum(total) FROM bills GROUP BY business_id, status;
--> statement-breakpoint
CREATE TRIGGER bill_totals_insert AFTER INSERT ON bills BEGIN
  INSERT INTO bill_totals (business_id, status, bill_count, amount)
    VALUES (NEW.business_id, NEW.status, 1, NEW.total)
    ON CONFLICT DO UPDATE SET bill_count = bill_count + excluded.bill_count, amount = amount + excluded.amount;
END;
--> statement-breakpoint
CREATE TRIGGER bill_totals_update AFTER UPDATE OF status, total ON bills BEGIN
  INSERT INTO bill_totals (business_id, status, bill_count, amount)
    VALUES (OLD.business_id, OLD.status, -1, -OLD.total)
    ON CONFLICT DO UPDATE SET bill_count = bill_count + excluded.bill_count, amount = amount + excluded.amount;
  INSERT INTO bill_totals (business_id, status, bill_count, amount)
    VALUES (NEW.business_id, NEW.status, 1, NEW.total)
    ON CONFLICT DO UPDATE SET bill_count = bill_count + excluded.bill_count, amount = amount + excluded.amount;
END;
--> statement-breakpoint
CREATE TRIGGER bill_totals_delete AFTER DELETE ON bills BEGIN
  INSERT INTO bill_totals (business_id, status, bill_count, amount)
    VALUES (OLD.business_id, OLD.status, -1, -OLD.total)
    ON CONFLICT DO UPDATE SET bill_count = bill_count + excluded.bill_count, amount = amount + excluded.amount;
END;

-- The terms of a row: one trigram for its business, then the address. The trigram is not
-- unique, so queries also filter on business_id.
CREATE VIRTUAL TABLE subscriber_search USING fts5(terms, content = '', contentless_delete = 1, tokenize = 'trigram');
--> statement-breakpoint
INSERT INTO subscriber_search (rowid, terms) SELECT id, '§' || substr(business_id, 1, 2) || ' ' || email FROM subscribers;
--> statement-breakpoint
INSERT OR IGNORE INTO subscriber_counts (business_id, subscriber_count)
  SELECT business_id, sum(NOT unsubscribed) FROM subscribers GROUP BY business_id;
--> statement-breakpoint
CREATE TRIGGER subscribers_insert AFTER INSERT ON subscribers BEGIN
  INSERT INTO subscriber_search (rowid, terms) VALUES (NEW.id, '§' || substr(NEW.business_id, 1, 2) || ' ' || NEW.email);
  INSERT INTO subscriber_counts (business_id, subscriber_count) VALUES (NEW.business_id, NOT NEW.unsubscribed)
    ON CONFLICT DO UPDATE SET subscriber_count = subscriber_count + excluded.subscriber_count;
END;
--> statement-breakpoint
CREATE TRIGGER subscribers_update_email AFTER UPDATE OF email ON subscribers BEGIN
  UPDATE subscriber_search SET terms = '§' || substr(NEW.business_id, 1, 2) || ' ' || NEW.email WHERE rowid = NEW.id;
END;
--> statement-breakpoint
CREATE TRIGGER subscribers_update_status AFTER UPDATE OF unsubscribed ON subscribers BEGIN
  UPDATE subscriber_counts SET subscriber_count = subscriber_count + OLD.unsubscribed - NEW.unsubscribed
    WHERE business_id = NEW.business_id;
END;
--> statement-breakpoint
CREATE TRIGGER subscribers_delete AFTER DELETE ON subscribers BEGIN
  DELETE FROM subscriber_search WHERE rowid = OLD.id;
  UPDATE subscriber_counts SET subscriber_count = subscriber_count - (NOT OLD.unsubscribed)
    WHERE business_id = OLD.business_id;
END;

-- The terms of a row: a token for its business, the name without apostrophes, the phone
-- number, its last 6, 4 and 3 digits, and the order number. src/lib/buyer-search.ts builds the queries.
-- FTS5 reads an indexed prefix lazily, so a LIMIT bounds the work however common the prefix is.
CREATE VIRTUAL TABLE order_search USING fts5(
  terms,
  content = '',
  contentless_delete = 1,
  tokenize = "unicode61 remove_diacritics 2 tokenchars '§'",
  prefix = '1 2 3 4 5 6 7 8 9 10 11 12'
);
--> statement-breakpoint
INSERT INTO order_search (rowid, terms)
  SELECT row_id, concat_ws(' ',
    '§' || substr(business_id, 1, 8),
    replace(replace(replace(replace(replace(buyer_name, '''', ''), '’', ''), '‘', ''), 'ʼ', ''), '`', ''),
    buyer_phone, substr(buyer_phone, -6), substr(buyer_phone, -4), substr(buyer_phone, -3), number
  ) FROM orders;
--> statement-breakpoint
CREATE TRIGGER order_search_insert AFTER INSERT ON orders BEGIN
  INSERT INTO order_search (rowid, terms) VALUES (NEW.row_id, concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    replace(replace(replace(replace(replace(NEW.buyer_name, '''', ''), '’', ''), '‘', ''), 'ʼ', ''), '`', ''),
    NEW.buyer_phone, substr(NEW.buyer_phone, -6), substr(NEW.buyer_phone, -4), substr(NEW.buyer_phone, -3), NEW.number
  ));
END;
--> statement-breakpoint
CREATE TRIGGER order_search_update AFTER UPDATE OF buyer_name, buyer_phone ON orders
WHEN NEW.buyer_name <> OLD.buyer_name OR NEW.buyer_phone <> OLD.buyer_phone BEGIN
  UPDATE order_search SET terms = concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    replace(replace(replace(replace(replace(NEW.buyer_name, '''', ''), '’', ''), '‘', ''), 'ʼ', ''), '`', ''),
    NEW.buyer_phone, substr(NEW.buyer_phone, -6), substr(NEW.buyer_phone, -4), substr(NEW.buyer_phone, -3), NEW.number
  ) WHERE rowid = NEW.row_id;
END;
--> statement-breakpoint
CREATE TRIGGER order_search_delete AFTER DELETE ON orders BEGIN
  DELETE FROM order_search WHERE rowid = OLD.row_id;
END;
--> statement-breakpoint
CREATE VIRTUAL TABLE customer_search USING fts5(
  terms,
  content = '',
  contentless_delete = 1,
  tokenize = "unicode61 remove_diacritics 2 tokenchars '§'",
  prefix = '1 2 3 4 5 6 7 8 9 10 11 12'
);
--> statement-breakpoint
INSERT INTO customer_search (rowid, terms)
  SELECT row_id, concat_ws(' ',
    '§' || substr(business_id, 1, 8),
    replace(replace(replace(replace(replace(name, '''', ''), '’', ''), '‘', ''), 'ʼ', ''), '`', ''),
    phone, substr(phone, -6), substr(phone, -4), substr(phone, -3)
  ) FROM customers;
--> statement-breakpoint
CREATE TRIGGER customer_search_insert AFTER INSERT ON customers BEGIN
  INSERT INTO customer_search (rowid, terms) VALUES (NEW.row_id, concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    replace(replace(replace(replace(replace(NEW.name, '''', ''), '’', ''), '‘', ''), 'ʼ', ''), '`', ''),
    NEW.phone, substr(NEW.phone, -6), substr(NEW.phone, -4), substr(NEW.phone, -3)
  ));
END;
--> statement-breakpoint
CREATE TRIGGER customer_search_update AFTER UPDATE OF name, phone ON customers
WHEN NEW.name <> OLD.name OR NEW.phone <> OLD.phone BEGIN
  UPDATE customer_search SET terms = concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    replace(replace(replace(replace(replace(NEW.name, '''', ''), '’', ''), '‘', ''), 'ʼ', ''), '`', ''),
    NEW.phone, substr(NEW.phone, -6), substr(NEW.phone, -4), substr(NEW.phone, -3)
  ) WHERE rowid = NEW.row_id;
END;
--> statement-breakpoint
CREATE TRIGGER customer_search_delete AFTER DELETE ON customers BEGIN
  DELETE FROM customer_search WHERE rowid = OLD.row_id;
END;

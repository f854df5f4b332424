-- The terms of a row: a token for its business, the phone number, its last 6, 4 and 3 digits,
-- the order number and the name's terms. src/lib/buyer-search.ts builds those and the queries.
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
    buyer_phone, substr(buyer_phone, -6), substr(buyer_phone, -4), substr(buyer_phone, -3), number,
    name_terms
  ) FROM orders;
--> statement-breakpoint
CREATE TRIGGER order_search_insert AFTER INSERT ON orders BEGIN
  INSERT INTO order_search (rowid, terms) VALUES (NEW.row_id, concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    NEW.buyer_phone, substr(NEW.buyer_phone, -6), substr(NEW.buyer_phone, -4), substr(NEW.buyer_phone, -3), NEW.number,
    NEW.name_terms
  ));
END;
--> statement-breakpoint
CREATE TRIGGER order_search_update AFTER UPDATE OF name_terms, buyer_phone ON orders
WHEN NEW.name_terms <> OLD.name_terms OR NEW.buyer_phone <> OLD.buyer_phone BEGIN
  UPDATE order_search SET terms = concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    NEW.buyer_phone, substr(NEW.buyer_phone, -6), substr(NEW.buyer_phone, -4), substr(NEW.buyer_phone, -3), NEW.number,
    NEW.name_terms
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
    phone, substr(phone, -6), substr(phone, -4), substr(phone, -3),
    name_terms
  ) FROM customers;
--> statement-breakpoint
CREATE TRIGGER customer_search_insert AFTER INSERT ON customers BEGIN
  INSERT INTO customer_search (rowid, terms) VALUES (NEW.row_id, concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    NEW.phone, substr(NEW.phone, -6), substr(NEW.phone, -4), substr(NEW.phone, -3),
    NEW.name_terms
  ));
END;
--> statement-breakpoint
CREATE TRIGGER customer_search_update AFTER UPDATE OF name_terms, phone ON customers
WHEN NEW.name_terms <> OLD.name_terms OR NEW.phone <> OLD.phone BEGIN
  UPDATE customer_search SET terms = concat_ws(' ',
    '§' || substr(NEW.business_id, 1, 8),
    NEW.phone, substr(NEW.phone, -6), substr(NEW.phone, -4), substr(NEW.phone, -3),
    NEW.name_terms
  ) WHERE rowid = NEW.row_id;
END;
--> statement-breakpoint
CREATE TRIGGER customer_search_delete AFTER DELETE ON customers BEGIN
  DELETE FROM customer_search WHERE rowid = OLD.row_id;
END;

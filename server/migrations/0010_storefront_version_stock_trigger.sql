-- Product lists only tell 0, 1 and more apart, and a product's own page is keyed by its stock levels.
DROP TRIGGER storefront_version_variants_update;
--> statement-breakpoint
CREATE TRIGGER storefront_version_variants_update AFTER UPDATE OF id, product_id, size, color, position, archived_at ON variants BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = (SELECT business_id FROM products WHERE id = NEW.product_id);
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_variants_stock AFTER UPDATE OF stock ON variants WHEN min(OLD.stock, NEW.stock) <= 1 BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = (SELECT business_id FROM products WHERE id = NEW.product_id);
END;

CREATE TRIGGER storefront_version_businesses_insert AFTER INSERT ON businesses BEGIN
  INSERT INTO storefront_versions (business_id, version) VALUES (NEW.id, 0);
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_businesses_update AFTER UPDATE ON businesses BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = NEW.id;
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_products_insert AFTER INSERT ON products BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = NEW.business_id;
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_products_update AFTER UPDATE ON products BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = NEW.business_id;
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_products_delete AFTER DELETE ON products BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = OLD.business_id;
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_variants_insert AFTER INSERT ON variants BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = (SELECT business_id FROM products WHERE id = NEW.product_id);
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_variants_update AFTER UPDATE ON variants BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = (SELECT business_id FROM products WHERE id = NEW.product_id);
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_variants_delete AFTER DELETE ON variants BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = (SELECT business_id FROM products WHERE id = OLD.product_id);
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_delivery_areas_insert AFTER INSERT ON delivery_areas BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = NEW.business_id;
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_delivery_areas_update AFTER UPDATE ON delivery_areas BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = NEW.business_id;
END;
--> statement-breakpoint
CREATE TRIGGER storefront_version_delivery_areas_delete AFTER DELETE ON delivery_areas BEGIN
  UPDATE storefront_versions SET version = version + 1 WHERE business_id = OLD.business_id;
END;

ALTER TABLE `products` ADD `sizes_in_stock` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `products_sizes_in_stock` ON `products` (`business_id`,`active`,`sizes_in_stock`) WHERE archived_at is null;--> statement-breakpoint
UPDATE products SET sizes_in_stock = (
  SELECT json_group_array(DISTINCT size ORDER BY size) FROM variants
  WHERE product_id = products.id AND archived_at IS NULL AND (products.unlimited OR stock > 0) AND size IS NOT NULL
);

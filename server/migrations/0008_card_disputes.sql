CREATE TABLE `disputes` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`payment_id` text NOT NULL,
	`provider_ref` text NOT NULL,
	`acquirer_ref` text,
	`amount` integer,
	`stage` text NOT NULL,
	`status` text NOT NULL,
	`reason` text,
	`evidence_due_at` integer,
	`needs_review` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `disputes_providerRef_unique` ON `disputes` (`provider_ref`);--> statement-breakpoint
CREATE INDEX `disputes_payment` ON `disputes` (`payment_id`);--> statement-breakpoint
CREATE INDEX `disputes_needing_review` ON `disputes` (`created_at`) WHERE needs_review = 1;--> statement-breakpoint
ALTER TABLE `orders` ADD `disputed_amount` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `payments` ADD `disputed_amount` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `orders` DROP COLUMN `dispute_lost_at`;--> statement-breakpoint
-- Every earlier dispute was debited as a whole one.
UPDATE payments SET disputed_amount = received_amount WHERE dispute_lost_at IS NOT NULL;--> statement-breakpoint
UPDATE orders SET disputed_amount = total
WHERE id IN (SELECT payable_id FROM payments WHERE status = 'confirmed' AND disputed_amount > 0);--> statement-breakpoint
UPDATE tracking_links SET sales_amount = sales_amount - disputed.amount
FROM (
  SELECT tracking_link_id, sum(disputed_amount) AS amount FROM orders
  WHERE disputed_amount > 0 AND status <> 'cancelled' AND items_returned_at IS NULL GROUP BY tracking_link_id
) AS disputed
WHERE id = disputed.tracking_link_id;

CREATE TABLE `audit_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`operator_email` text NOT NULL,
	`action` text NOT NULL,
	`business_id` text NOT NULL,
	`target_id` text NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `audit_entries_business` ON `audit_entries` (`business_id`);--> statement-breakpoint
CREATE TABLE `bill_texts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`bill_id` text NOT NULL,
	`offset_days` integer,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`bill_id`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bill_texts_offset` ON `bill_texts` (`bill_id`,`offset_days`);--> statement-breakpoint
CREATE TABLE `bill_totals` (
	`business_id` text NOT NULL,
	`status` text NOT NULL,
	`bill_count` integer NOT NULL,
	`amount` integer NOT NULL,
	PRIMARY KEY(`business_id`, `status`)
);
--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`number` integer NOT NULL,
	`token` text NOT NULL,
	`customer_name` text NOT NULL,
	`customer_phone` text NOT NULL,
	`language` text NOT NULL,
	`lines` text NOT NULL,
	`currency` text NOT NULL,
	`total` integer NOT NULL,
	`due_date` text NOT NULL,
	`status` text NOT NULL,
	`overdue_at` integer NOT NULL,
	`next_reminder_at` integer,
	`created_at` integer NOT NULL,
	`closed_at` integer,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "bills_total" CHECK(total > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bills_token_unique` ON `bills` (`token`);--> statement-breakpoint
CREATE UNIQUE INDEX `bills_number` ON `bills` (`business_id`,`number`);--> statement-breakpoint
CREATE INDEX `bills_status` ON `bills` (`business_id`,`status`,`number`);--> statement-breakpoint
CREATE INDEX `bills_overdue` ON `bills` (`overdue_at`) WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX `bills_next_reminder` ON `bills` (`next_reminder_at`) WHERE next_reminder_at is not null;--> statement-breakpoint
CREATE TABLE `job_runs` (
	`name` text PRIMARY KEY NOT NULL,
	`ran_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`slug` text NOT NULL,
	`country` text NOT NULL,
	`currency` text NOT NULL,
	`time_zone` text NOT NULL,
	`whatsapp_number` text NOT NULL,
	`theme` text DEFAULT 'classic' NOT NULL,
	`logo_image_id` text,
	`banner_image_id` text,
	`colors` text NOT NULL,
	`headline` text DEFAULT '' NOT NULL,
	`about` text DEFAULT '' NOT NULL,
	`plan` text DEFAULT 'free' NOT NULL,
	`plan_expires_at` integer,
	`verified` text DEFAULT 'none' NOT NULL,
	`suspended_at` integer,
	`deleted_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `businesses_slug_unique` ON `businesses` (`slug`);--> statement-breakpoint
CREATE TABLE `members` (
	`business_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`name` text,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`business_id`, `user_id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `members_user` ON `members` (`user_id`);--> statement-breakpoint
CREATE TABLE `sequences` (
	`business_id` text NOT NULL,
	`name` text NOT NULL,
	`last_value` integer NOT NULL,
	PRIMARY KEY(`business_id`, `name`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `delivery_areas` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`name` text NOT NULL,
	`fee` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "delivery_areas_fee" CHECK(fee >= 0)
);
--> statement-breakpoint
CREATE INDEX `delivery_areas_business` ON `delivery_areas` (`business_id`);--> statement-breakpoint
CREATE TABLE `images` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`visibility` text NOT NULL,
	`storage_id` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`created_at` integer NOT NULL,
	`unreferenced_since` integer,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `orphaned_image_files` (
	`storage_id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`item_number` integer NOT NULL,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`price` integer NOT NULL,
	`photos` text NOT NULL,
	`active` integer NOT NULL,
	`unlimited` integer NOT NULL,
	`sold_out` integer DEFAULT false NOT NULL,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "products_price" CHECK(price >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `products_item_number` ON `products` (`business_id`,`item_number`);--> statement-breakpoint
CREATE INDEX `products_storefront` ON `products` (`business_id`,`active`,`sold_out`,item_number desc) WHERE archived_at is null;--> statement-breakpoint
CREATE TABLE `variants` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`size` text,
	`color` text,
	`stock` integer NOT NULL,
	`position` integer NOT NULL,
	`archived_at` integer,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "variants_stock" CHECK(stock >= 0)
);
--> statement-breakpoint
CREATE INDEX `variants_product` ON `variants` (`product_id`,`position`);--> statement-breakpoint
CREATE TABLE `rider_cash` (
	`order_id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`rider_phone` text NOT NULL,
	`amount` integer NOT NULL,
	`collected_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "rider_cash_amount" CHECK(amount > 0)
);
--> statement-breakpoint
CREATE INDEX `rider_cash_rider` ON `rider_cash` (`business_id`,`rider_phone`,`collected_at`);--> statement-breakpoint
CREATE TABLE `rider_links` (
	`token` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rider_links_open` ON `rider_links` (`order_id`) WHERE status = 'open';--> statement-breakpoint
CREATE TABLE `riders` (
	`business_id` text NOT NULL,
	`phone` text NOT NULL,
	`name` text NOT NULL,
	`last_dispatched_at` integer NOT NULL,
	`cash_amount` integer DEFAULT 0 NOT NULL,
	`cash_order_count` integer DEFAULT 0 NOT NULL,
	PRIMARY KEY(`business_id`, `phone`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `riders_recent` ON `riders` (`business_id`,`last_dispatched_at`);--> statement-breakpoint
CREATE INDEX `riders_holding_cash` ON `riders` (`business_id`,`cash_amount`,`phone`) WHERE cash_amount > 0;--> statement-breakpoint
CREATE TABLE `campaign_deliveries` (
	`campaign_id` text NOT NULL,
	`subscriber_id` integer NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`subscriber_id`, `campaign_id`),
	FOREIGN KEY (`campaign_id`) REFERENCES `campaigns`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`subscriber_id`) REFERENCES `subscribers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `campaign_deliveries_status` ON `campaign_deliveries` (`campaign_id`,`status`);--> statement-breakpoint
CREATE TABLE `campaigns` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`subject` text NOT NULL,
	`body_html` text NOT NULL,
	`body_text` text NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`recipient_count` integer DEFAULT 0 NOT NULL,
	`sent_count` integer DEFAULT 0 NOT NULL,
	`queued_subscriber_id` integer DEFAULT 0 NOT NULL,
	`last_subscriber_id` integer DEFAULT 0 NOT NULL,
	`sent_at` integer,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `campaigns_business` ON `campaigns` (`business_id`,`updated_at`,`id`);--> statement-breakpoint
CREATE TABLE `restock_requests` (
	`variant_id` text NOT NULL,
	`email` text NOT NULL,
	`language` text NOT NULL,
	`notified` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`variant_id`, `email`),
	FOREIGN KEY (`variant_id`) REFERENCES `variants`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `restock_requests_pending` ON `restock_requests` (`variant_id`) WHERE notified = 0;--> statement-breakpoint
CREATE TABLE `subscriber_counts` (
	`business_id` text PRIMARY KEY NOT NULL,
	`subscriber_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subscribers` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`business_id` text NOT NULL,
	`email` text NOT NULL,
	`language` text DEFAULT 'en' NOT NULL,
	`source` text NOT NULL,
	`unsubscribed` integer DEFAULT false NOT NULL,
	`unsubscribe_token` text NOT NULL,
	`consented_at` integer NOT NULL,
	`consent_text` text NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `subscribers_unsubscribeToken_unique` ON `subscribers` (`unsubscribe_token`);--> statement-breakpoint
CREATE UNIQUE INDEX `subscribers_email` ON `subscribers` (`business_id`,`email`);--> statement-breakpoint
CREATE INDEX `subscribers_business` ON `subscribers` (`business_id`,`id`);--> statement-breakpoint
CREATE INDEX `subscribers_status` ON `subscribers` (`business_id`,`unsubscribed`);--> statement-breakpoint
CREATE TABLE `id_submissions` (
	`business_id` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`document_type` text NOT NULL,
	`full_name` text NOT NULL,
	`front_image_id` text NOT NULL,
	`back_image_id` text,
	`rejection_reason` text,
	`submitted_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `id_submissions_id_unique` ON `id_submissions` (`id`);--> statement-breakpoint
CREATE TABLE `discount_reservations` (
	`order_id` text PRIMARY KEY NOT NULL,
	`discount_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`discount_id`) REFERENCES `discounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `discount_reservations_discount` ON `discount_reservations` (`discount_id`,`expires_at`);--> statement-breakpoint
CREATE TABLE `stock_deductions` (
	`order_id` text NOT NULL,
	`variant_id` text NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`order_id`, `variant_id`),
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`variant_id`) REFERENCES `variants`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `stock_reservations` (
	`order_id` text NOT NULL,
	`variant_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`expires_at` integer NOT NULL,
	PRIMARY KEY(`order_id`, `variant_id`),
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`variant_id`) REFERENCES `variants`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_reservations_variant` ON `stock_reservations` (`variant_id`,`expires_at`);--> statement-breakpoint
CREATE TABLE `invitations` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`phone` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invitations_business_phone` ON `invitations` (`business_id`,`phone`);--> statement-breakpoint
CREATE INDEX `invitations_phone` ON `invitations` (`phone`);--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`type` text NOT NULL,
	`source_id` text NOT NULL,
	`amount` integer NOT NULL,
	`balance_after` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `ledger_entries_business` ON `ledger_entries` (`business_id`);--> statement-breakpoint
CREATE INDEX `ledger_entries_created` ON `ledger_entries` (`business_id`,`created_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `ledger_entries_source` ON `ledger_entries` (`source_id`,`type`);--> statement-breakpoint
CREATE TABLE `action_items` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`subject_type` text NOT NULL,
	`subject_id` text NOT NULL,
	`subject_label` text NOT NULL,
	`reason` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `action_items_subject` ON `action_items` (`subject_id`,`reason`);--> statement-breakpoint
CREATE INDEX `action_items_business` ON `action_items` (`business_id`);--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`business_id` text NOT NULL,
	`user_id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`path` text NOT NULL,
	`read_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `notifications_recipient` ON `notifications` (`user_id`,`business_id`);--> statement-breakpoint
CREATE INDEX `notifications_unread` ON `notifications` (`user_id`,`business_id`) WHERE read_at is null;--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`lane` text NOT NULL,
	`payload` text NOT NULL,
	`subject` text,
	`subject_id` text,
	`status` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`run_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_due` ON `outbox` (`lane`,`status`,`run_at`);--> statement-breakpoint
CREATE INDEX `outbox_subject` ON `outbox` (`subject_id`) WHERE subject_id is not null;--> statement-breakpoint
CREATE TABLE `customers` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`phone` text NOT NULL,
	`name` text NOT NULL,
	`name_terms` text NOT NULL,
	`last_order_number` integer NOT NULL,
	`order_count` integer NOT NULL,
	`amount_spent` integer NOT NULL,
	`failed_delivery_count` integer NOT NULL,
	`blocked_at` integer,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `customers_phone` ON `customers` (`business_id`,`phone`);--> statement-breakpoint
CREATE INDEX `customers_recent` ON `customers` (`business_id`,`last_order_number`);--> statement-breakpoint
CREATE TABLE `daily_sales` (
	`business_id` text NOT NULL,
	`date` text NOT NULL,
	`net_amount` integer NOT NULL,
	`order_count` integer NOT NULL,
	PRIMARY KEY(`business_id`, `date`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `order_counts` (
	`business_id` text PRIMARY KEY NOT NULL,
	`needs_action` integer NOT NULL,
	`paid` integer NOT NULL,
	`out` integer NOT NULL,
	`done` integer NOT NULL,
	`total` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `order_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`type` text NOT NULL,
	`actor_type` text NOT NULL,
	`actor_user_id` text,
	`details` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `order_events_order` ON `order_events` (`order_id`);--> statement-breakpoint
CREATE TABLE `order_items` (
	`order_id` text NOT NULL,
	`position` integer NOT NULL,
	`variant_id` text NOT NULL,
	`name` text NOT NULL,
	`size` text,
	`color` text,
	`image_id` text,
	`unit_price` integer NOT NULL,
	`quantity` integer NOT NULL,
	PRIMARY KEY(`order_id`, `position`),
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`variant_id`) REFERENCES `variants`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "order_items_quantity" CHECK(quantity > 0)
);
--> statement-breakpoint
CREATE INDEX `order_items_image` ON `order_items` (`image_id`);--> statement-breakpoint
CREATE TABLE `orders` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`business_id` text NOT NULL,
	`number` integer NOT NULL,
	`token` text NOT NULL,
	`idempotency_key` text,
	`source` text NOT NULL,
	`language` text NOT NULL,
	`buyer_name` text NOT NULL,
	`name_terms` text NOT NULL,
	`buyer_phone` text NOT NULL,
	`buyer_email` text,
	`area_id` text,
	`area_name` text,
	`address` text NOT NULL,
	`note` text NOT NULL,
	`cover_image_id` text,
	`currency` text NOT NULL,
	`subtotal` integer NOT NULL,
	`discount_id` text,
	`discount_code` text,
	`discount_amount` integer NOT NULL,
	`delivery_fee` integer NOT NULL,
	`total` integer NOT NULL,
	`method` text NOT NULL,
	`status` text NOT NULL,
	`problems` text NOT NULL,
	`action_reason` text,
	`stage` text NOT NULL,
	`tracking_link_id` text,
	`rider_name` text,
	`rider_phone` text,
	`proof_image_id` text,
	`cash_collected` integer,
	`cash_received_at` integer,
	`delivery_failure_reason` text,
	`reminders_sent` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`confirmed_at` integer,
	`paid_at` integer,
	`delivered_at` integer,
	`items_returned_at` integer,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`discount_id`) REFERENCES `discounts`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`tracking_link_id`) REFERENCES `tracking_links`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "orders_total" CHECK(total = subtotal - discount_amount + delivery_fee),
	CONSTRAINT "orders_discount" CHECK(discount_amount between 0 and subtotal)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `orders_id_unique` ON `orders` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `orders_token_unique` ON `orders` (`token`);--> statement-breakpoint
CREATE UNIQUE INDEX `orders_number` ON `orders` (`business_id`,`number`);--> statement-breakpoint
CREATE UNIQUE INDEX `orders_idempotency_key` ON `orders` (`business_id`,`idempotency_key`);--> statement-breakpoint
CREATE INDEX `orders_created` ON `orders` (`business_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `orders_stage` ON `orders` (`business_id`,`stage`,`number`);--> statement-breakpoint
CREATE INDEX `orders_needing_action` ON `orders` (`business_id`,`number`) WHERE action_reason is not null;--> statement-breakpoint
CREATE INDEX `orders_not_needing_action` ON `orders` (`business_id`,`number`) WHERE action_reason is null;--> statement-breakpoint
CREATE INDEX `orders_cover_image` ON `orders` (`cover_image_id`);--> statement-breakpoint
CREATE INDEX `orders_proof_image` ON `orders` (`proof_image_id`);--> statement-breakpoint
CREATE INDEX `orders_buyer` ON `orders` (`business_id`,`buyer_phone`,`number`);--> statement-breakpoint
CREATE INDEX `orders_awaiting_payment` ON `orders` (`created_at`) WHERE status = 'pending_payment';--> statement-breakpoint
CREATE INDEX `orders_not_yet_overdue` ON `orders` (`created_at`) WHERE status = 'pending_payment' and action_reason is null;--> statement-breakpoint
CREATE TABLE `payments` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`business_id` text NOT NULL,
	`payable_type` text NOT NULL,
	`payable_id` text NOT NULL,
	`provider` text NOT NULL,
	`provider_ref` text,
	`callback_token` text NOT NULL,
	`phone` text,
	`checkout_url` text,
	`currency` text NOT NULL,
	`amount` integer NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	`is_outcome_unknown` integer DEFAULT false NOT NULL,
	`received_amount` integer,
	`receipt` text,
	`processor_fee_basis_points` integer DEFAULT 0 NOT NULL,
	`processor_fee` integer DEFAULT 0 NOT NULL,
	`platform_fee_basis_points` integer DEFAULT 0 NOT NULL,
	`platform_fee` integer DEFAULT 0 NOT NULL,
	`net` integer DEFAULT 0 NOT NULL,
	`raw` text,
	`query_count` integer DEFAULT 0 NOT NULL,
	`next_query_at` integer,
	`reported_paid_at` integer,
	`claimed_receipt` text,
	`claim_status` text,
	`claimed_at` integer,
	`dispute_lost_at` integer,
	`created_at` integer NOT NULL,
	`settled_at` integer,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payments_net" CHECK(status <> 'confirmed' or (received_amount = amount and net = amount - processor_fee - platform_fee))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payments_id_unique` ON `payments` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `payments_callbackToken_unique` ON `payments` (`callback_token`);--> statement-breakpoint
CREATE INDEX `payments_payable` ON `payments` (`payable_id`);--> statement-breakpoint
CREATE INDEX `payments_provider_ref` ON `payments` (`provider_ref`);--> statement-breakpoint
CREATE UNIQUE INDEX `payments_receipt` ON `payments` (`provider`,`receipt`);--> statement-breakpoint
CREATE UNIQUE INDEX `payments_one_confirmed` ON `payments` (`payable_id`) WHERE status = 'confirmed';--> statement-breakpoint
CREATE INDEX `payments_next_query` ON `payments` (`next_query_at`) WHERE next_query_at is not null;--> statement-breakpoint
CREATE INDEX `payments_outcome_unknown` ON `payments` (`created_at`) WHERE is_outcome_unknown = 1;--> statement-breakpoint
CREATE INDEX `payments_open` ON `payments` (`business_id`) WHERE status = 'initiated';--> statement-breakpoint
CREATE TABLE `refunds` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`payment_id` text NOT NULL,
	`amount` integer NOT NULL,
	`status` text NOT NULL,
	`submission_token` text,
	`failure_reason` text,
	`created_at` integer NOT NULL,
	`submitted_at` integer,
	`completed_at` integer,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `refunds_paymentId_unique` ON `refunds` (`payment_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `refunds_submissionToken_unique` ON `refunds` (`submission_token`);--> statement-breakpoint
CREATE INDEX `refunds_status` ON `refunds` (`status`,`business_id`);--> statement-breakpoint
CREATE TABLE `payout_settings` (
	`business_id` text PRIMARY KEY NOT NULL,
	`destination` text,
	`held_until` integer NOT NULL,
	`schedule` text NOT NULL,
	`next_run_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `payout_settings_next_run` ON `payout_settings` (`next_run_at`);--> statement-breakpoint
CREATE TABLE `payouts` (
	`row_id` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`business_id` text NOT NULL,
	`amount` integer NOT NULL,
	`destination` text NOT NULL,
	`schedule` text,
	`channel` text NOT NULL,
	`status` text NOT NULL,
	`result_token` text NOT NULL,
	`receipt` text,
	`failure_reason` text,
	`late_success_of_id` text,
	`created_at` integer NOT NULL,
	`submitted_at` integer,
	`completed_at` integer,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payouts_amount" CHECK(amount > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payouts_id_unique` ON `payouts` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `payouts_resultToken_unique` ON `payouts` (`result_token`);--> statement-breakpoint
CREATE UNIQUE INDEX `payouts_lateSuccessOfId_unique` ON `payouts` (`late_success_of_id`);--> statement-breakpoint
CREATE INDEX `payouts_business` ON `payouts` (`business_id`);--> statement-breakpoint
CREATE INDEX `payouts_status` ON `payouts` (`status`,`business_id`);--> statement-breakpoint
CREATE TABLE `plan_notices` (
	`business_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	`type` text NOT NULL,
	PRIMARY KEY(`business_id`, `expires_at`, `type`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `plan_purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`plan` text NOT NULL,
	`price` integer NOT NULL,
	`created_at` integer NOT NULL,
	`paid_at` integer,
	`term` text,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `plan_purchases_business` ON `plan_purchases` (`business_id`);--> statement-breakpoint
CREATE TABLE `discounts` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`code` text NOT NULL,
	`kind` text NOT NULL,
	`value` integer NOT NULL,
	`expires_on` text,
	`max_uses` integer,
	`used` integer DEFAULT 0 NOT NULL,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "discounts_value" CHECK(value > 0),
	CONSTRAINT "discounts_used" CHECK(used >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `discounts_code` ON `discounts` (`business_id`,`code`) WHERE archived_at is null;--> statement-breakpoint
CREATE TABLE `tracking_links` (
	`id` text PRIMARY KEY NOT NULL,
	`business_id` text NOT NULL,
	`label` text NOT NULL,
	`token` text NOT NULL,
	`target_product_id` text,
	`is_automatic` integer DEFAULT false NOT NULL,
	`clicks` integer DEFAULT 0 NOT NULL,
	`order_count` integer DEFAULT 0 NOT NULL,
	`sales_amount` integer DEFAULT 0 NOT NULL,
	`archived_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`target_product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tracking_links_token_unique` ON `tracking_links` (`token`);--> statement-breakpoint
CREATE INDEX `tracking_links_business` ON `tracking_links` (`business_id`,`created_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `tracking_links_automatic` ON `tracking_links` (`target_product_id`) WHERE is_automatic and archived_at is null;--> statement-breakpoint
CREATE TABLE `storefront_versions` (
	`business_id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `idempotency_keys` (
	`user_id` text NOT NULL,
	`key` text NOT NULL,
	`request_hash` text NOT NULL,
	`response` text,
	PRIMARY KEY(`user_id`, `key`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `one_time_codes` (
	`identifier` text NOT NULL,
	`purpose` text NOT NULL,
	`code_hash` text NOT NULL,
	`created_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	PRIMARY KEY(`identifier`, `purpose`)
);
--> statement-breakpoint
CREATE TABLE `rate_limit_counters` (
	`key` text PRIMARY KEY NOT NULL,
	`count` integer NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`audience` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`phone` text,
	`email` text,
	`language` text DEFAULT 'en' NOT NULL,
	`receives_order_texts` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_phone_unique` ON `users` (`phone`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);
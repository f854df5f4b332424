CREATE TABLE `transfer_pauses` (
	`backed_up_at` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_audit_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`operator_email` text NOT NULL,
	`action` text NOT NULL,
	`business_id` text,
	`target_id` text,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
INSERT INTO `__new_audit_entries`("id", "operator_email", "action", "business_id", "target_id", "note", "created_at") SELECT "id", "operator_email", "action", "business_id", "target_id", "note", "created_at" FROM `audit_entries`;--> statement-breakpoint
DROP TABLE `audit_entries`;--> statement-breakpoint
ALTER TABLE `__new_audit_entries` RENAME TO `audit_entries`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `audit_entries_business` ON `audit_entries` (`business_id`);--> statement-breakpoint
ALTER TABLE `orders` ADD `dispute_lost_at` integer;
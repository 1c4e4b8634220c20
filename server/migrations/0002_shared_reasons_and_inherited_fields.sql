ALTER TABLE `bills` ADD `inherited_fields` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `history_entries` ADD `is_reason_shared` integer DEFAULT false NOT NULL;
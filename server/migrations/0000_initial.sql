CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`repository_directory` text,
	`last_backup_at` text
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_restore` (
	`id` integer PRIMARY KEY NOT NULL,
	`backup_created_at` text NOT NULL,
	`lost_file_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bill_suppliers` (
	`abn` text PRIMARY KEY NOT NULL,
	`supplier_name` text NOT NULL,
	`terms` text NOT NULL,
	`account_code` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`supplier_name` text NOT NULL,
	`abn` text NOT NULL,
	`invoice_number` text NOT NULL,
	`invoice_key` text NOT NULL,
	`invoice_date` text,
	`subtotal_cents` integer,
	`gst_cents` integer,
	`total_cents` integer,
	`is_credit` integer NOT NULL,
	`terms` text NOT NULL,
	`account_code` text NOT NULL,
	`is_charged_to_customer` integer NOT NULL,
	`material_line_id` text,
	`doubtful_fields` text NOT NULL,
	`created_at` text NOT NULL,
	`decided_at` text,
	`export_id` text,
	`exported_at` text,
	FOREIGN KEY (`id`) REFERENCES `captures`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `bills_status` ON `bills` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `bills_export` ON `bills` (`export_id`,`status`);--> statement-breakpoint
CREATE INDEX `bills_invoice_key` ON `bills` (`invoice_key`);--> statement-breakpoint
CREATE INDEX `bills_invoice_date` ON `bills` (`invoice_date`);--> statement-breakpoint
CREATE TABLE `captures` (
	`id` text PRIMARY KEY NOT NULL,
	`worker_id` text NOT NULL,
	`kind` text NOT NULL,
	`mime` text NOT NULL,
	`file_count` integer NOT NULL,
	`page_count` integer NOT NULL,
	`document_name` text NOT NULL,
	`captured_at` text NOT NULL,
	`job_id` text,
	`is_paid_by_worker` integer NOT NULL,
	`job_change_count` integer NOT NULL,
	`retry_count` integer NOT NULL,
	`status` text NOT NULL,
	`uploaded_at` text,
	`error` text,
	`card` text,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `captures_status` ON `captures` (`status`);--> statement-breakpoint
CREATE INDEX `captures_job` ON `captures` (`job_id`);--> statement-breakpoint
CREATE TABLE `catalogue_changes` (
	`revision_id` text NOT NULL,
	`shard_index` integer NOT NULL,
	`lines` text NOT NULL,
	PRIMARY KEY(`revision_id`, `shard_index`)
);
--> statement-breakpoint
CREATE TABLE `catalogue_revisions` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `catalogue_revisions_id_unique` ON `catalogue_revisions` (`id`);--> statement-breakpoint
CREATE TABLE `catalogue_shards` (
	`list_id` text NOT NULL,
	`shard_index` integer NOT NULL,
	`lines` text NOT NULL,
	PRIMARY KEY(`list_id`, `shard_index`)
);
--> statement-breakpoint
CREATE TABLE `catalogue_suppliers` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`list_id` text,
	`item_count` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `catalogue_suppliers_name_unique` ON `catalogue_suppliers` (`name`);--> statement-breakpoint
CREATE UNIQUE INDEX `catalogue_suppliers_listId_unique` ON `catalogue_suppliers` (`list_id`);--> statement-breakpoint
CREATE TABLE `price_file_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`supplier_id` integer NOT NULL,
	`file_name` text NOT NULL,
	`status` text NOT NULL,
	`mapping` text,
	`report` text,
	`error_message` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`supplier_id`) REFERENCES `catalogue_suppliers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `price_file_imports_status` ON `price_file_imports` (`status`);--> statement-breakpoint
CREATE TABLE `contact_match_keys` (
	`contact_id` text NOT NULL,
	`match_key` text NOT NULL,
	PRIMARY KEY(`contact_id`, `match_key`),
	FOREIGN KEY (`contact_id`) REFERENCES `contacts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `contact_match_keys_key` ON `contact_match_keys` (`match_key`);--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`company` text NOT NULL,
	`role` text NOT NULL,
	`phones` text NOT NULL,
	`email` text NOT NULL,
	`added_by_worker_id` text NOT NULL,
	`added_at` text NOT NULL,
	FOREIGN KEY (`added_by_worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `history_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`actor` text NOT NULL,
	`action` text NOT NULL,
	`reason` text NOT NULL,
	`snapshot` text NOT NULL,
	`recorded_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `history_entries_record` ON `history_entries` (`entity_id`);--> statement-breakpoint
CREATE INDEX `history_entries_action` ON `history_entries` (`action`);--> statement-breakpoint
CREATE TABLE `extra_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`description` text NOT NULL,
	`qty_thousandths` integer NOT NULL,
	`unit_price_cents` integer NOT NULL,
	`added_at` text NOT NULL,
	`invoice_id` text,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `extra_lines_job` ON `extra_lines` (`job_id`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`number` integer NOT NULL,
	`job_id` text NOT NULL,
	`job_number` text NOT NULL,
	`job_description` text NOT NULL,
	`site_address` text NOT NULL,
	`buyer_name` text NOT NULL,
	`buyer_address` text NOT NULL,
	`reference` text NOT NULL,
	`issue_date` text NOT NULL,
	`due_date` text NOT NULL,
	`markup_basis_points` integer NOT NULL,
	`subtotal_cents` integer NOT NULL,
	`gst_cents` integer NOT NULL,
	`total_cents` integer NOT NULL,
	`created_at` text NOT NULL,
	`voided_at` text,
	`seller` text NOT NULL,
	`lines` text NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_number_unique` ON `invoices` (`number`);--> statement-breakpoint
CREATE INDEX `invoices_job` ON `invoices` (`job_id`);--> statement-breakpoint
CREATE INDEX `invoices_issue_date` ON `invoices` (`issue_date`);--> statement-breakpoint
CREATE TABLE `waivers` (
	`source_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`customer_name` text NOT NULL,
	`customer_phone` text NOT NULL,
	`site_address` text NOT NULL,
	`site_suburb` text NOT NULL,
	`description` text NOT NULL,
	`distance_from_depot_metres` integer,
	`is_billable` integer NOT NULL,
	`is_provisional` integer NOT NULL,
	`created_by_worker_id` text,
	`merged_into_job_id` text,
	`created_at` text NOT NULL,
	`closed_at` text,
	FOREIGN KEY (`created_by_worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`merged_into_job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `jobs_list` ON `jobs` (`merged_into_job_id`,`is_provisional`,`created_at`,`number`,`closed_at`);--> statement-breakpoint
CREATE TABLE `leave_balances` (
	`worker_id` text NOT NULL,
	`type` text NOT NULL,
	`centihours` integer NOT NULL,
	`as_of` text NOT NULL,
	PRIMARY KEY(`worker_id`, `type`),
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `leave_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`worker_id` text NOT NULL,
	`kind` text NOT NULL,
	`type` text NOT NULL,
	`from_date` text,
	`to_date` text,
	`centihours` integer NOT NULL,
	`note` text NOT NULL,
	`status` text NOT NULL,
	`reply` text NOT NULL,
	`requested_at` text NOT NULL,
	`decided_at` text,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `leave_requests_status` ON `leave_requests` (`status`,`to_date`);--> statement-breakpoint
CREATE INDEX `leave_requests_requested` ON `leave_requests` (`requested_at`);--> statement-breakpoint
CREATE TABLE `material_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`barcode` text,
	`photo_id` text,
	`description` text NOT NULL,
	`qty_thousandths` integer NOT NULL,
	`unit` text NOT NULL,
	`unit_price_cents` integer,
	`units_per_price` integer NOT NULL,
	`supplier_name` text NOT NULL,
	`sku` text NOT NULL,
	`is_priced_by_office` integer NOT NULL,
	`added_by_worker_id` text,
	`added_at` text NOT NULL,
	`invoice_id` text,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`added_by_worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `material_lines_job` ON `material_lines` (`job_id`);--> statement-breakpoint
CREATE INDEX `material_lines_invoice` ON `material_lines` (`invoice_id`,`job_id`);--> statement-breakpoint
CREATE TABLE `office` (
	`computer_id` text PRIMARY KEY NOT NULL,
	`computer_name` text NOT NULL,
	`business_name` text NOT NULL,
	`password_hash` text NOT NULL,
	`backup_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payroll_category_names` (
	`category` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payroll_employees` (
	`worker_id` text PRIMARY KEY NOT NULL,
	`employee_id` text NOT NULL,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `payroll_exports` (
	`number` integer PRIMARY KEY NOT NULL,
	`to_date` text NOT NULL,
	`last_history_entry_id` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payroll_lines` (
	`id` integer PRIMARY KEY NOT NULL,
	`export_number` integer NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text NOT NULL,
	`worker_id` text NOT NULL,
	`worker_name` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`centihours` integer NOT NULL,
	`is_correction` integer NOT NULL,
	`pay_rate_cents` integer,
	`job_number` text NOT NULL,
	`customer_name` text NOT NULL,
	FOREIGN KEY (`export_number`) REFERENCES `payroll_exports`(`number`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `payroll_lines_export` ON `payroll_lines` (`export_number`);--> statement-breakpoint
CREATE INDEX `payroll_lines_source` ON `payroll_lines` (`source_type`,`source_id`);--> statement-breakpoint
CREATE TABLE `pairing_codes` (
	`secret_hash` text PRIMARY KEY NOT NULL,
	`worker_id` text NOT NULL,
	`phone_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `phones` (
	`id` text PRIMARY KEY NOT NULL,
	`worker_id` text NOT NULL,
	`secret_hash` text NOT NULL,
	`device_name` text NOT NULL,
	`paired_at` text NOT NULL,
	`last_sync_at` text,
	`revoked_at` text,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `phones_secretHash_unique` ON `phones` (`secret_hash`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`worker_id` text NOT NULL,
	`taken_at` text NOT NULL,
	`uploaded_at` text,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `worker_bank_accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`account_name` text NOT NULL,
	`bsb` text NOT NULL,
	`encrypted_number` text NOT NULL,
	`number_id` text NOT NULL,
	`last_digits` text NOT NULL,
	`unacknowledged_change_id` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `worker_contact_details` (
	`id` text PRIMARY KEY NOT NULL,
	`phone` text NOT NULL,
	`address_line1` text NOT NULL,
	`address_line2` text NOT NULL,
	`suburb` text NOT NULL,
	`state` text NOT NULL,
	`postcode` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `worker_super_funds` (
	`id` text PRIMARY KEY NOT NULL,
	`super_usi` text NOT NULL,
	`super_member_no` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `worker_tax_details` (
	`id` text PRIMARY KEY NOT NULL,
	`encrypted_number` text NOT NULL,
	`number_id` text NOT NULL,
	`last_digits` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`abn` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`account_name` text DEFAULT '' NOT NULL,
	`bsb` text DEFAULT '' NOT NULL,
	`account_number` text DEFAULT '' NOT NULL,
	`payment_terms_days` integer DEFAULT 14 NOT NULL,
	`invoice_footer` text DEFAULT '' NOT NULL,
	`next_invoice_number` integer DEFAULT 1001 NOT NULL,
	`charge_out_rate_cents` integer,
	`markup_basis_points` integer DEFAULT 0 NOT NULL,
	`xero_labour_account_code` text DEFAULT '200' NOT NULL,
	`xero_materials_account_code` text DEFAULT '200' NOT NULL,
	`xero_purchases_account_code` text DEFAULT '310' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `epochs` (
	`id` text PRIMARY KEY NOT NULL,
	`last_sequence` integer
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`change_ids` text NOT NULL,
	`sequence` integer NOT NULL,
	`owner_worker_id` text,
	`is_shared` integer NOT NULL,
	PRIMARY KEY(`entity`, `entity_id`)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `record_versions_sequence_unique` ON `record_versions` (`sequence`);--> statement-breakpoint
CREATE TABLE `shift_overtime` (
	`shift_id` text PRIMARY KEY NOT NULL,
	`shift_centihours` integer NOT NULL,
	`time_and_a_half_centihours` integer NOT NULL,
	`double_time_centihours` integer NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`worker_id` text NOT NULL,
	`job_id` text NOT NULL,
	`work_date` text NOT NULL,
	`start_at` text NOT NULL,
	`end_at` text,
	`breaks` text NOT NULL,
	`note` text NOT NULL,
	`received_at` text NOT NULL,
	`approved_at` text,
	`approved_pay_rate_cents` integer,
	`invoice_id` text,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `shifts_worker_date` ON `shifts` (`worker_id`,`work_date`);--> statement-breakpoint
CREATE INDEX `shifts_job` ON `shifts` (`job_id`);--> statement-breakpoint
CREATE INDEX `shifts_unapproved` ON `shifts` (`work_date`) WHERE "shifts"."approved_at" is null;--> statement-breakpoint
CREATE INDEX `shifts_uninvoiced` ON `shifts` (`job_id`) WHERE "shifts"."invoice_id" is null;--> statement-breakpoint
CREATE TABLE `odometer_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`worker_id` text,
	`km` integer NOT NULL,
	`at` text NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`photo_id` text,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `odometer_readings_vehicle_time` ON `odometer_readings` (`vehicle_id`,`at`,`km`);--> statement-breakpoint
CREATE INDEX `odometer_readings_vehicle_date` ON `odometer_readings` (`vehicle_id`,`date`);--> statement-breakpoint
CREATE TABLE `trip_suggestion_queue` (
	`worker_id` text NOT NULL,
	`work_date` text NOT NULL,
	PRIMARY KEY(`work_date`, `worker_id`)
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`worker_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`leg_index` integer,
	`from_location_id` text,
	`to_location_id` text,
	`from_label` text NOT NULL,
	`to_label` text NOT NULL,
	`km` real,
	`decision` text NOT NULL,
	`purpose` text NOT NULL,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `trips_worker_date` ON `trips` (`worker_id`,`date`);--> statement-breakpoint
CREATE INDEX `trips_vehicle_date` ON `trips` (`vehicle_id`,`date`);--> statement-breakpoint
CREATE INDEX `trips_route` ON `trips` (`from_location_id`,`to_location_id`,`decision`);--> statement-breakpoint
CREATE TABLE `vehicle_assignments` (
	`worker_id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text,
	`start_location` text NOT NULL,
	FOREIGN KEY (`worker_id`) REFERENCES `workers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`registration` text NOT NULL,
	`engine_capacity` text NOT NULL,
	`log_book_start_date` text,
	`is_archived` integer NOT NULL,
	`is_placeholder` integer NOT NULL,
	`merged_into_vehicle_id` text,
	FOREIGN KEY (`merged_into_vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `workers` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`pay_rate_cents` integer NOT NULL,
	`week_starts_on` integer NOT NULL,
	`is_archived` integer NOT NULL
);

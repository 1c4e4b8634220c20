DROP INDEX `invoices_issue_date`;--> statement-breakpoint
CREATE INDEX `invoices_search` ON `invoices` (`number`,`buyer_name`,`job_number`,`reference`);--> statement-breakpoint
CREATE INDEX `invoices_issue_date` ON `invoices` (`issue_date`,`number`,`voided_at`,`id`);--> statement-breakpoint
DROP INDEX `payroll_lines_export`;--> statement-breakpoint
CREATE INDEX `payroll_lines_export` ON `payroll_lines` (`export_number`,`worker_id`,`centihours`);
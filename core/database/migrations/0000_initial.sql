CREATE TABLE `local_settings` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_versions` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`is_dirty` integer NOT NULL,
	`is_deleted` integer NOT NULL,
	`rejection_code` text,
	PRIMARY KEY(`table_name`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `record_versions_dirty` ON `record_versions` (`updated_at`) WHERE is_dirty = 1;
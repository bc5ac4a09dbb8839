CREATE TABLE `activity_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`activity` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activity_entries_created` ON `activity_entries` (`created_at`);--> statement-breakpoint
CREATE TABLE `bill_cancellations` (
	`id` text PRIMARY KEY NOT NULL,
	`bill_id` text NOT NULL,
	`business_date` text NOT NULL,
	`cancelled_at` integer NOT NULL,
	`reason` text NOT NULL,
	`is_wasted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bill_cancellations_bill` ON `bill_cancellations` (`bill_id`);--> statement-breakpoint
CREATE INDEX `bill_cancellations_business_date` ON `bill_cancellations` (`business_date`);--> statement-breakpoint
CREATE INDEX `bill_cancellations_cancelled_at` ON `bill_cancellations` (`cancelled_at`);--> statement-breakpoint
CREATE TABLE `bill_counters` (
	`id` text PRIMARY KEY NOT NULL,
	`series` text NOT NULL,
	`financial_year` integer NOT NULL,
	`last_sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`bill_number` text NOT NULL,
	`series` text NOT NULL,
	`financial_year` integer NOT NULL,
	`sequence` integer NOT NULL,
	`created_at` integer NOT NULL,
	`invoice_date` text NOT NULL,
	`business_date` text NOT NULL,
	`meal_time` text NOT NULL,
	`order_type` text NOT NULL,
	`table_label` text,
	`seats` text NOT NULL,
	`token_number` integer,
	`customer_name` text,
	`customer_phone` text,
	`tax_mode` text NOT NULL,
	`place_of_supply` text NOT NULL,
	`subtotal_paise` integer NOT NULL,
	`discount_paise` integer NOT NULL,
	`taxable_paise` integer NOT NULL,
	`cgst_paise` integer NOT NULL,
	`sgst_paise` integer NOT NULL,
	`igst_paise` integer NOT NULL,
	`round_off_paise` integer NOT NULL,
	`total_paise` integer NOT NULL,
	`cash_received_paise` integer,
	`payments` text NOT NULL,
	`discount` text,
	`business_customer` text,
	`tax_groups` text NOT NULL,
	`outlet` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bills_business_date` ON `bills` (`business_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `bills_invoice_date` ON `bills` (`invoice_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `bills_order` ON `bills` (`order_id`);--> statement-breakpoint
CREATE INDEX `bills_sequence` ON `bills` (`sequence`);--> statement-breakpoint
CREATE INDEX `bills_customer_phone` ON `bills` (`customer_phone`);--> statement-breakpoint
CREATE TABLE `payment_corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`bill_id` text NOT NULL,
	`business_date` text NOT NULL,
	`corrected_at` integer NOT NULL,
	`payments` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payment_corrections_bill` ON `payment_corrections` (`bill_id`);--> statement-breakpoint
CREATE TABLE `cash_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`business_date` text NOT NULL,
	`created_at` integer NOT NULL,
	`kind` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `cash_entries_date` ON `cash_entries` (`business_date`,`created_at`);--> statement-breakpoint
CREATE TABLE `day_closings` (
	`id` text PRIMARY KEY NOT NULL,
	`business_date` text NOT NULL,
	`closed_at` integer NOT NULL,
	`figures` text NOT NULL,
	`movements` text NOT NULL,
	`counted_paise` integer NOT NULL,
	`denominations` text NOT NULL,
	`note` text,
	`earlier_counts` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `day_closings_date` ON `day_closings` (`business_date`);--> statement-breakpoint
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
CREATE INDEX `record_versions_dirty` ON `record_versions` (`updated_at`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stock_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`stock_item_id` text NOT NULL,
	`kind` text NOT NULL,
	`occurred_at` integer NOT NULL,
	`quantity_milli` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `stock_adjustments_occurred_at` ON `stock_adjustments` (`occurred_at`);--> statement-breakpoint
CREATE TABLE `stock_balances` (
	`stock_item_id` text PRIMARY KEY NOT NULL,
	`quantity_milli` integer NOT NULL,
	`average_cost_paise` real
);
--> statement-breakpoint
CREATE TABLE `stock_days` (
	`stock_item_id` text NOT NULL,
	`date` text NOT NULL,
	`quantity_milli` integer NOT NULL,
	`average_cost_paise` real,
	`movements` text NOT NULL,
	PRIMARY KEY(`stock_item_id`, `date`)
);
--> statement-breakpoint
CREATE INDEX `stock_days_date` ON `stock_days` (`date`);--> statement-breakpoint
CREATE TABLE `stock_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`low_stock_milli` integer
);
--> statement-breakpoint
CREATE TABLE `stock_purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`stock_item_id` text NOT NULL,
	`kind` text NOT NULL,
	`occurred_at` integer NOT NULL,
	`quantity_milli` integer NOT NULL,
	`unit_cost_paise` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_purchases_occurred_at` ON `stock_purchases` (`occurred_at`);--> statement-breakpoint
CREATE TABLE `meal_schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`windows` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`names` text NOT NULL,
	`sort_order` integer NOT NULL,
	`is_archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `menu_items` (
	`id` text PRIMARY KEY NOT NULL,
	`category_id` text NOT NULL,
	`names` text NOT NULL,
	`price_paise` integer,
	`variations` text NOT NULL,
	`gst_rate` integer NOT NULL,
	`hsn_code` text,
	`meal_times` text NOT NULL,
	`is_in_stock` integer NOT NULL,
	`is_archived` integer NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `menu_items_category` ON `menu_items` (`category_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `kot_tickets` (
	`id` text PRIMARY KEY NOT NULL,
	`order_id` text NOT NULL,
	`kind` text NOT NULL,
	`ticket_number` integer NOT NULL,
	`created_at` integer NOT NULL,
	`order_type` text NOT NULL,
	`table_label` text,
	`seats` text NOT NULL,
	`token_number` integer,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `kot_tickets_order` ON `kot_tickets` (`order_id`);--> statement-breakpoint
CREATE TABLE `open_orders` (
	`id` text PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`status` text NOT NULL,
	`order_type` text NOT NULL,
	`table_id` text,
	`table_label` text,
	`seats` text NOT NULL,
	`token_number` integer,
	`customer_name` text,
	`customer_phone` text,
	`business_customer` text,
	`meal_time` text NOT NULL,
	`opened_at` integer NOT NULL,
	`packing_charge_paise` integer NOT NULL,
	`discount` text,
	`logged_discount_paise` integer,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `logos` (
	`id` text PRIMARY KEY NOT NULL,
	`png_base64` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outlets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`gstin` text,
	`gst_scheme` text,
	`state_code` text NOT NULL,
	`address_lines` text NOT NULL,
	`contact_phone` text,
	`fssai_number` text,
	`logo_id` text,
	`print_language` text NOT NULL,
	`default_gst_rate` integer NOT NULL,
	`prices_include_gst` integer NOT NULL,
	`packing_charge_paise` integer NOT NULL,
	`bill_prefix` text NOT NULL,
	`upi_id` text,
	`prints_upi_qr_code` integer NOT NULL,
	`receipt_footer` text,
	`day_end_minute` integer NOT NULL,
	`is_back_office_locked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `owner_pins` (
	`id` text PRIMARY KEY NOT NULL,
	`salt` text NOT NULL,
	`hash` text NOT NULL,
	`reset_at` integer
);
--> statement-breakpoint
CREATE TABLE `print_jobs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`subject_key` text NOT NULL,
	`status` text NOT NULL,
	`failure_code` text,
	`created_at` integer NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `print_jobs_status` ON `print_jobs` (`status`);--> statement-breakpoint
CREATE INDEX `print_jobs_subject` ON `print_jobs` (`subject_key`);--> statement-breakpoint
CREATE TABLE `printed_bills` (
	`bill_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`dimension` text NOT NULL,
	`business_date` text NOT NULL,
	`key` text NOT NULL,
	`names` text,
	`count` integer NOT NULL,
	`amount_paise` integer NOT NULL,
	`discount_paise` integer NOT NULL,
	`taxable_paise` integer NOT NULL,
	`cgst_paise` integer NOT NULL,
	`sgst_paise` integer NOT NULL,
	`igst_paise` integer NOT NULL,
	`food_cost_paise` integer NOT NULL,
	`costed_taxable_paise` integer NOT NULL,
	PRIMARY KEY(`dimension`, `business_date`, `key`)
);
--> statement-breakpoint
CREATE TABLE `salary_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`staff_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`note` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `salary_entries_staff_date` ON `salary_entries` (`staff_id`,`date`);--> statement-breakpoint
CREATE TABLE `salary_months` (
	`staff_id` text NOT NULL,
	`start_date` text NOT NULL,
	`day_count` integer NOT NULL,
	`paid_half_day_count` integer NOT NULL,
	`advance_paise` integer NOT NULL,
	`payment_paise` integer NOT NULL,
	`deduction_paise` integer NOT NULL,
	PRIMARY KEY(`staff_id`, `start_date`)
);
--> statement-breakpoint
CREATE TABLE `staff_members` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`joined_on` text NOT NULL,
	`is_active` integer NOT NULL,
	`salaries` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_progress` (
	`id` integer PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dining_tables` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`seat_count` integer NOT NULL,
	`sort_order` integer NOT NULL
);

CREATE TABLE `assignments` (
	`id` integer PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clock_offsets` (
	`id` integer PRIMARY KEY NOT NULL,
	`offset_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox_items` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`parent_id` text,
	`payload` text NOT NULL,
	`lane` text NOT NULL,
	`priority` integer NOT NULL,
	`state` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`last_attempt_at` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	`error_detail` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_items_id_unique` ON `outbox_items` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_items_send_order` ON `outbox_items` (`lane`,`state`,`priority`,`sequence`);--> statement-breakpoint
CREATE INDEX `outbox_items_batch` ON `outbox_items` (`kind`,`parent_id`,`state`,`sequence`);--> statement-breakpoint
CREATE TABLE `pulls` (
	`resource` text PRIMARY KEY NOT NULL,
	`etag` text
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`sender` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`sent_at` integer NOT NULL,
	`read_at` integer
);
--> statement-breakpoint
CREATE INDEX `messages_sent_at` ON `messages` (`sent_at`);--> statement-breakpoint
CREATE TABLE `package_receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`scanned_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `form_versions` (
	`form_id` text NOT NULL,
	`version` integer NOT NULL,
	`definition` text NOT NULL,
	PRIMARY KEY(`form_id`, `version`)
);
--> statement-breakpoint
CREATE TABLE `forms` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`title` text NOT NULL,
	`opens_at` integer NOT NULL,
	`closes_at` integer NOT NULL,
	`is_repeatable` integer NOT NULL,
	`is_withdrawn` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `report_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`field_id` text NOT NULL,
	`taken_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`form_id` text NOT NULL,
	`form_version` integer NOT NULL,
	`station_id` text NOT NULL,
	`answers` text NOT NULL,
	`started_at` integer NOT NULL,
	`submitted_at` integer,
	`server_ack` text,
	`received_at` integer,
	`is_late` integer DEFAULT false NOT NULL,
	`uploaded_photo_ids` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `alarms` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`activated_at` integer,
	`acknowledged_at` integer,
	`sms_opened_at` integer,
	`ended_at` integer,
	`resolved_by` text,
	`is_resolution_seen` integer NOT NULL,
	`last_slot_at` integer,
	`last_sent_point` text,
	`last_sent_at` integer,
	`sent_clip_count` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `alarms_id_unique` ON `alarms` (`id`);--> statement-breakpoint
CREATE TABLE `audio_recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`alarm_id` text NOT NULL,
	`path` text NOT NULL,
	`chunk_offset` integer NOT NULL,
	`chunk_started_at` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tracking_states` (
	`id` integer PRIMARY KEY NOT NULL,
	`session` text NOT NULL,
	`last_slot_at` integer,
	`answered_request_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lesson_progress` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`resume_sec` integer NOT NULL,
	`furthest_sec` integer NOT NULL,
	`queued_sec` integer NOT NULL,
	`is_viewed` integer NOT NULL,
	`best_score_percent` integer,
	`is_quiz_passed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lessons` (
	`id` text PRIMARY KEY NOT NULL,
	`order` integer NOT NULL,
	`module_title` text NOT NULL,
	`title` text NOT NULL,
	`summary` text,
	`video_url` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`quiz` text
);
--> statement-breakpoint
CREATE TABLE `quiz_drafts` (
	`quiz_id` text PRIMARY KEY NOT NULL,
	`answers` text NOT NULL
);

CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`day` text NOT NULL,
	`energy` integer NOT NULL,
	`mood` integer NOT NULL,
	`sleep` integer NOT NULL,
	`libido` integer NOT NULL,
	`morning_erection` integer,
	`note` text NOT NULL,
	CONSTRAINT "check_ins_energy" CHECK("check_ins"."energy" BETWEEN 1 AND 5),
	CONSTRAINT "check_ins_mood" CHECK("check_ins"."mood" BETWEEN 1 AND 5),
	CONSTRAINT "check_ins_sleep" CHECK("check_ins"."sleep" BETWEEN 1 AND 5),
	CONSTRAINT "check_ins_libido" CHECK("check_ins"."libido" BETWEEN 1 AND 5),
	CONSTRAINT "check_ins_morning_erection" CHECK("check_ins"."morning_erection" BETWEEN 1 AND 5)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `check_ins_day_unique` ON `check_ins` (`day`);--> statement-breakpoint
CREATE TABLE `compounds` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`unit` text NOT NULL,
	`template_key` text,
	`notes` text NOT NULL,
	`rotation_zones` text NOT NULL,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "compounds_name" CHECK("compounds"."name" <> ''),
	CONSTRAINT "compounds_category" CHECK("compounds"."category" IN ('glp1', 'trt', 'hrt', 'peptide', 'other')),
	CONSTRAINT "compounds_unit" CHECK("compounds"."unit" IN ('mg', 'mcg', 'iu', 'ml'))
);
--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`compound_id` text NOT NULL,
	`vial_id` text,
	`schedule_id` text,
	`scheduled_date` text,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`taken_at` text NOT NULL,
	`site_zone` text,
	`note` text NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vial_id`) REFERENCES `vials`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`schedule_id`) REFERENCES `schedules`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "dose_logs_occurrence" CHECK("dose_logs"."schedule_id" IS NULL OR "dose_logs"."scheduled_date" NOT NULL),
	CONSTRAINT "dose_logs_amount" CHECK("dose_logs"."amount" > 0),
	CONSTRAINT "dose_logs_unit" CHECK("dose_logs"."unit" IN ('mg', 'mcg', 'iu', 'ml')),
	CONSTRAINT "dose_logs_site_zone" CHECK("dose_logs"."site_zone" IN ('leftDeltoid', 'rightDeltoid', 'leftAbdomen', 'rightAbdomen', 'leftLowerAbdomen', 'rightLowerAbdomen', 'leftThigh', 'rightThigh', 'leftUpperArm', 'rightUpperArm', 'leftFlank', 'rightFlank', 'leftHip', 'rightHip', 'leftGlute', 'rightGlute')),
	CONSTRAINT "dose_logs_status" CHECK("dose_logs"."status" IN ('taken', 'skipped'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `dose_logs_by_occurrence` ON `dose_logs` (`schedule_id`,`scheduled_date`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_time` ON `dose_logs` (`taken_at`,`id`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_compound` ON `dose_logs` (`compound_id`,`taken_at`,`id`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_zone` ON `dose_logs` (`site_zone`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_vial` ON `dose_logs` (`vial_id`);--> statement-breakpoint
CREATE TABLE `health_exports` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_imports` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `insights` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`period_start` text NOT NULL,
	`period_end` text NOT NULL,
	`language` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `insights_by_time` ON `insights` (`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `lab_results` (
	`id` text PRIMARY KEY NOT NULL,
	`marker` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL,
	`drawn_on` text NOT NULL,
	`note` text NOT NULL,
	CONSTRAINT "lab_results_marker" CHECK("lab_results"."marker" <> ''),
	CONSTRAINT "lab_results_value" CHECK("lab_results"."value" >= 0)
);
--> statement-breakpoint
CREATE INDEX `lab_results_by_date` ON `lab_results` (`drawn_on`,`id`);--> statement-breakpoint
CREATE INDEX `lab_results_by_marker` ON `lab_results` (`marker`,`drawn_on`);--> statement-breakpoint
CREATE TABLE `progress_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`taken_at` text NOT NULL,
	`file_path` text NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `progress_photos_file_path_unique` ON `progress_photos` (`file_path`);--> statement-breakpoint
CREATE INDEX `progress_photos_by_time` ON `progress_photos` (`taken_at`,`id`);--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`compound_id` text NOT NULL,
	`type` text NOT NULL,
	`weekdays` text NOT NULL,
	`interval_days` integer,
	`time_of_day` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`tracking_start_date` text NOT NULL,
	`amount` real NOT NULL,
	`reminders_on` integer NOT NULL,
	`active` integer NOT NULL,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "schedules_type" CHECK("schedules"."type" IN ('daily', 'weekly', 'everyN')),
	CONSTRAINT "schedules_weekdays" CHECK("schedules"."type" <> 'weekly' OR "schedules"."weekdays" <> '[]'),
	CONSTRAINT "schedules_has_interval" CHECK("schedules"."type" <> 'everyN' OR "schedules"."interval_days" NOT NULL),
	CONSTRAINT "schedules_interval" CHECK("schedules"."interval_days" BETWEEN 1 AND 60),
	CONSTRAINT "schedules_end_date" CHECK("schedules"."end_date" >= "schedules"."start_date"),
	CONSTRAINT "schedules_amount" CHECK("schedules"."amount" > 0)
);
--> statement-breakpoint
CREATE INDEX `schedules_by_compound` ON `schedules` (`compound_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`lock_enabled` integer NOT NULL,
	`rotation_days` integer NOT NULL,
	`weight_unit` text,
	`disclaimer_accepted_at` text,
	`protocol_type` text,
	`health_sync_on` integer NOT NULL,
	`last_health_sync` text,
	`ai_consent_at` text,
	`is_pro` integer NOT NULL,
	`pro_expires_at` text,
	`show_reminder_details` integer NOT NULL,
	`tracks_morning_erection` integer NOT NULL,
	`last_backup_at` text,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_rotation_days" CHECK("settings"."rotation_days" BETWEEN 3 AND 14),
	CONSTRAINT "settings_weight_unit" CHECK("settings"."weight_unit" IN ('kg', 'lb')),
	CONSTRAINT "settings_protocol_type" CHECK("settings"."protocol_type" IN ('glp1', 'trt', 'hrt', 'peptide', 'other'))
);
--> statement-breakpoint
CREATE TABLE `titration_steps` (
	`id` text PRIMARY KEY NOT NULL,
	`schedule_id` text NOT NULL,
	`from_date` text NOT NULL,
	`amount` real NOT NULL,
	FOREIGN KEY (`schedule_id`) REFERENCES `schedules`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "titration_steps_amount" CHECK("titration_steps"."amount" > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `titration_steps_by_schedule` ON `titration_steps` (`schedule_id`,`from_date`);--> statement-breakpoint
CREATE TABLE `vials` (
	`id` text PRIMARY KEY NOT NULL,
	`compound_id` text NOT NULL,
	`content_mg` real,
	`content_iu` real,
	`diluent_ml` real,
	`is_premixed` integer NOT NULL,
	`opened_on` text NOT NULL,
	`finished` integer NOT NULL,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "vials_one_content" CHECK(("vials"."content_mg" IS NULL) <> ("vials"."content_iu" IS NULL)),
	CONSTRAINT "vials_content" CHECK(coalesce("vials"."content_mg", "vials"."content_iu") > 0),
	CONSTRAINT "vials_diluent" CHECK("vials"."diluent_ml" > 0)
);
--> statement-breakpoint
CREATE INDEX `vials_by_compound` ON `vials` (`compound_id`,`finished`,`opened_on`);--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`measured_at` text NOT NULL,
	`kg` real NOT NULL,
	`source` text NOT NULL,
	`health_id` text,
	CONSTRAINT "weight_entries_kg" CHECK("weight_entries"."kg" BETWEEN 20 AND 400),
	CONSTRAINT "weight_entries_source" CHECK("weight_entries"."source" IN ('manual', 'health'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weight_entries_health_id_unique` ON `weight_entries` (`health_id`);--> statement-breakpoint
CREATE INDEX `weight_entries_by_time` ON `weight_entries` (`measured_at`,`id`);
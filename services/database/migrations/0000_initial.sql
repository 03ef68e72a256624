CREATE TABLE `content_meta` (
	`loaded_content_version` integer PRIMARY KEY NOT NULL,
	`list_version` text,
	`question_total` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exam_blueprint` (
	`topic_id` text PRIMARY KEY NOT NULL,
	`questions_per_exam` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `figures` (
	`id` text PRIMARY KEY NOT NULL,
	`asset_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`credit_id` text,
	`family` text NOT NULL,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`description` text NOT NULL,
	`meaning` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `glossary` (
	`term` text PRIMARY KEY NOT NULL,
	`forms` text NOT NULL,
	`search_text` text NOT NULL,
	`definition` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `image_credits` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `question_groups` (
	`id` text PRIMARY KEY NOT NULL,
	`topic_id` text NOT NULL,
	`title` text NOT NULL,
	`explanation` text NOT NULL,
	`law_reference` text
);
--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`topic_id` text NOT NULL,
	`group_id` text NOT NULL,
	`answer` integer NOT NULL,
	`figure_id` text,
	`duplicate_of_id` text,
	`search_text` text NOT NULL,
	`text` text NOT NULL,
	`correction` text
);
--> statement-breakpoint
CREATE INDEX `questions_by_topic` ON `questions` (`topic_id`,`id`,`group_id`,`answer`,`duplicate_of_id`);--> statement-breakpoint
CREATE INDEX `questions_by_figure` ON `questions` (`figure_id`);--> statement-breakpoint
CREATE TABLE `topics` (
	`id` text PRIMARY KEY NOT NULL,
	`number` integer NOT NULL,
	`title` text NOT NULL,
	`question_count` integer NOT NULL,
	`thumbnail_figure_id` text NOT NULL,
	`explanation` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `question_stats` (
	`question_id` text PRIMARY KEY NOT NULL,
	`times_answered` integer NOT NULL,
	`times_wrong` integer NOT NULL,
	`last_answer` integer,
	`last_answered_at` integer,
	`in_review` integer NOT NULL,
	`review_streak` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `session_items` (
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`question_id` text NOT NULL,
	`given_answer` integer,
	`is_correct` integer,
	`answered_at` integer,
	PRIMARY KEY(`session_id`, `position`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`mode` text NOT NULL,
	`topic_id` text,
	`size` integer NOT NULL,
	`question_order` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`deadline_at` integer,
	`error_count` integer,
	`passed` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_id_unique` ON `sessions` (`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_state` ON `sessions` (`state`,`mode`,`sequence`,`passed`);
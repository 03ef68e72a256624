-- A NOT NULL column can be added only to an empty table. The next import fills these again.
DELETE FROM `content_meta`;--> statement-breakpoint
DELETE FROM `topics`;--> statement-breakpoint
DELETE FROM `questions`;--> statement-breakpoint
DELETE FROM `figures`;--> statement-breakpoint
DELETE FROM `glossary`;--> statement-breakpoint
CREATE TABLE `guides` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`summary` text NOT NULL,
	`question_ids` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `intersections` (
	`figure_id` text PRIMARY KEY NOT NULL,
	`background` text NOT NULL,
	`steps` text NOT NULL,
	`vehicles` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lesson_sections` (
	`id` text PRIMARY KEY NOT NULL,
	`topic_id` text NOT NULL,
	`title` text NOT NULL,
	`group_ids` text NOT NULL,
	`word_count` integer NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_corpus` (
	`questions` text NOT NULL,
	`figures` text NOT NULL,
	`theory` text NOT NULL,
	`glossary` text NOT NULL,
	`vocabulary` text NOT NULL,
	`accented_words` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `learner_state_meta` (
	`grouping` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rule_records` (
	`group_id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `topic_evidence` (
	`topic_id` text PRIMARY KEY NOT NULL,
	`evidence` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `figures` ADD `has_scene` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `figures` ADD `aliases` text NOT NULL;--> statement-breakpoint
ALTER TABLE `figures` DROP COLUMN `search_text`;--> statement-breakpoint
ALTER TABLE `glossary` ADD `tested_in` text NOT NULL;--> statement-breakpoint
ALTER TABLE `glossary` ADD `excluded_from` text NOT NULL;--> statement-breakpoint
ALTER TABLE `glossary` ADD `is_statement_only` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `glossary` DROP COLUMN `search_text`;--> statement-breakpoint
ALTER TABLE `questions` ADD `key_phrase` text;--> statement-breakpoint
ALTER TABLE `questions` ADD `explanation` text NOT NULL;--> statement-breakpoint
CREATE INDEX `questions_by_group` ON `questions` (`group_id`);--> statement-breakpoint
ALTER TABLE `questions` DROP COLUMN `search_text`;--> statement-breakpoint
ALTER TABLE `questions` DROP COLUMN `correction`;--> statement-breakpoint
ALTER TABLE `topics` ADD `key_points` text NOT NULL;--> statement-breakpoint
ALTER TABLE `session_items` ADD `grade_sequence` integer;--> statement-breakpoint
CREATE INDEX `session_items_by_time` ON `session_items` (`answered_at`,`is_correct`);--> statement-breakpoint
CREATE INDEX `session_items_by_grade` ON `session_items` (`grade_sequence`) WHERE grade_sequence is not null;--> statement-breakpoint
ALTER TABLE `sessions` ADD `subject_id` text;--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `first_answer`;--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `first_answered_at`;--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `last_retest_answer`;--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `last_retested_at`;
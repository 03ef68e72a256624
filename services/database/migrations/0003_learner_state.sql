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
ALTER TABLE `session_items` ADD `grade_sequence` integer;--> statement-breakpoint
CREATE INDEX `session_items_by_grade` ON `session_items` (`grade_sequence`) WHERE grade_sequence is not null;--> statement-breakpoint
CREATE INDEX `questions_by_group` ON `questions` (`group_id`);--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `first_answer`;--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `first_answered_at`;--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `last_retest_answer`;--> statement-breakpoint
ALTER TABLE `question_stats` DROP COLUMN `last_retested_at`;--> statement-breakpoint
-- Forces an import, whose last transaction derives the learner state from the stored answers.
DELETE FROM `content_meta`;

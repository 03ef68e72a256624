CREATE TABLE `saved_questions` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `saved_questions_question_id_unique` ON `saved_questions` (`question_id`);--> statement-breakpoint
ALTER TABLE `sessions` ADD `figure_id` text;
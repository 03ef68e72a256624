ALTER TABLE `question_stats` ADD `first_answer` integer;--> statement-breakpoint
ALTER TABLE `question_stats` ADD `first_answered_at` integer;--> statement-breakpoint
ALTER TABLE `question_stats` ADD `last_retest_answer` integer;--> statement-breakpoint
ALTER TABLE `question_stats` ADD `last_retested_at` integer;--> statement-breakpoint
-- The answers that question_stats counts. Those of an exam are graded and dated at its submission.
CREATE TEMP VIEW `graded_answers` AS
SELECT `question_id`, `given_answer`, `is_correct`, `sequence`,
	CASE `mode` WHEN 'exam' THEN `ended_at` ELSE `answered_at` END AS `graded_at`
FROM `session_items` JOIN `sessions` ON `sessions`.`id` = `session_id`
WHERE `given_answer` IS NOT NULL AND `is_correct` IS NOT NULL;
--> statement-breakpoint
-- With min() or max(), SQLite takes given_answer from the row that has the extreme value.
UPDATE `question_stats` SET `first_answer` = `given_answer`, `first_answered_at` = `graded_at`
FROM (
	SELECT `question_id`, `given_answer`, min(`graded_at`) AS `graded_at` FROM `graded_answers` GROUP BY `question_id`
) AS `first_answers`
WHERE `first_answers`.`question_id` = `question_stats`.`question_id`;
--> statement-breakpoint
-- A retest follows the previous answer by at least an hour, and neither of the two previous answers is wrong.
UPDATE `question_stats` SET `last_retest_answer` = `given_answer`, `last_retested_at` = `graded_at`
FROM (
	SELECT `question_id`, `given_answer`, max(`graded_at`) AS `graded_at`
	FROM (
		SELECT *,
			`graded_at` - lag(`graded_at`) OVER `history` >= 3600000
				AND lag(`is_correct`) OVER `history` AND lag(`is_correct`, 2, 1) OVER `history` AS `is_retest`
		FROM `graded_answers`
		WINDOW `history` AS (PARTITION BY `question_id` ORDER BY `graded_at`, `sequence`)
	)
	WHERE `is_retest` GROUP BY `question_id`
) AS `retests`
WHERE `retests`.`question_id` = `question_stats`.`question_id`;
--> statement-breakpoint
DROP VIEW `graded_answers`;

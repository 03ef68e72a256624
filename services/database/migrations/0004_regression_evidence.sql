-- The next import derives the learner state again, with the evidence that the regression reads.
DELETE FROM `learner_state_meta`;--> statement-breakpoint
DELETE FROM `content_meta`;

export const STUDY_CATEGORIES = ['A1', 'A2', 'A', 'B1', 'B', 'B96', 'BE'] as const;

export type StudyCategory = (typeof STUDY_CATEGORIES)[number];

export interface Preferences {
  onboarded: boolean;
  /** A label only: every category studies the same list. */
  studyCategory: StudyCategory;
  hasExtraTime: boolean;
  readsAutomatically: boolean;
}

import type { TextMark } from '../components/MarkedText';
import { fontFamilies } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import type { QuestionDetail } from '../domain/content';

/** Returns the mark that highlights the question's key phrase, if it has one. */
export function useKeyPhraseMarks({ text, keyPhrase }: QuestionDetail): TextMark[] {
  const style = { backgroundColor: useColors().highlight, fontFamily: fontFamilies.semiBold };
  if (keyPhrase === null) return [];
  const start = text.indexOf(keyPhrase);
  return [{ start, end: start + keyPhrase.length, style }];
}

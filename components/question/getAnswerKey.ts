/** Returns the resource key of "Vero" or "Falso". */
export function getAnswerKey(answer: boolean): 'common.true' | 'common.false' {
  return answer ? 'common.true' : 'common.false';
}

import { getAnswerReason } from '../../domain/content';

const question = {
  id: 'Q1',
  text: 'Statement',
  figure: null,
  rule: { title: 'Title', explanation: 'Explanation', lawReference: null },
};

test('the reason for a false statement is its correction', () => {
  expect(getAnswerReason({ ...question, answer: false, correction: 'Correction' })).toBe('Correction');
});

test('the reason for a true statement is the explanation of its rule', () => {
  expect(getAnswerReason({ ...question, answer: true, correction: null })).toBe('Explanation');
});

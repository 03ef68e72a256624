import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDevice } from './support/app';
import { getHeading, type ScreenElement } from './support/interactions';
import {
  answerExamQuestions,
  answerQuestion,
  getAnswerButton,
  launchIntoExam,
  launchIntoQuiz,
  submitExam,
} from './support/sessions';
import { Icon } from '../../components/Icon';
import { type TestDevice } from '../support/createTestDevice';

function listIconNames(element: ScreenElement): string[] {
  return element.findAllByType(Icon).map((icon: ScreenElement) => icon.props.name);
}

let device: TestDevice;

beforeEach(async () => {
  device = await createDevice();
});

test('the result marks correct and wrong answers with different icons', async () => {
  await launchIntoExam(device);
  await answerExamQuestions(device, ['correct', 'wrong']);
  await submitExam();

  const [correctIcons, wrongIcons] = screen.getAllByTestId(/^correction-/).map(listIconNames);
  expect(correctIcons).toContain('checkmark');
  expect(wrongIcons).toContain('close');
  expect(wrongIcons).not.toContain('checkmark');
});

describe('in a quiz', () => {
  beforeEach(() => launchIntoQuiz(device));

  test('feedback marks the correct and the wrong answer with different icons', async () => {
    await answerQuestion(device, 'wrong');
    expect(listIconNames(getAnswerButton(device, 'correct'))).toEqual(['checkmark']);
    expect(listIconNames(getAnswerButton(device, 'wrong'))).toEqual(['close']);
  });

  test.each([
    ['correct', 'Giusto'],
    ['wrong', 'Sbagliato'],
  ] as const)('feedback on a %s answer shows and announces "%s"', async (outcome, expectedWord) => {
    await answerQuestion(device, outcome);
    expect(getHeading(expectedWord)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(expectedWord),
    );
  });
});

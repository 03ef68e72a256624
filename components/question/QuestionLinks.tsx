import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/theme';
import type { QuestionDetail } from '../../domain/content';
import { LinkButton } from '../LinkButton';

/** The links from an answered question to its rule and, for an intersection, to its order of passage. */
export function QuestionLinks({
  question: { groupId, figure },
  color,
}: {
  question: QuestionDetail;
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {figure?.hasScene && (
        <LinkButton
          label={t('intersections.watchOrder')}
          color={color}
          onPress={() => navigation.navigate('Intersection', { figureId: figure.id })}
        />
      )}
      <LinkButton
        label={t('quiz.readRule')}
        color={color}
        onPress={() => navigation.navigate('Rule', { groupId })}
      />
    </>
  );
}

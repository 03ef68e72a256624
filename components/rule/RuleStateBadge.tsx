import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName, Tone } from '../../constants/theme';
import type { RuleState } from '../../domain/ruleProgress';
import type { RuleStatus } from '../../services/courseService';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';

export const RULE_STATE_APPEARANCES = {
  learned: { tone: 'success', color: 'success', icon: 'checkmark' },
  retestPending: { tone: 'warning', color: 'warningGraphic', icon: 'refresh' },
  learning: { tone: 'accent', color: 'accent', icon: 'book-outline' },
  unseen: { tone: 'neutral', color: 'divider', icon: 'ellipse-outline' },
} as const satisfies Record<RuleState, { tone: Tone; color: ColorName; icon: IconName }>;

export function RuleStateBadge({ status: { state, daysUntilRetest } }: { status: RuleStatus }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = RULE_STATE_APPEARANCES[state];
  const label =
    state === 'retestPending' ? t('rule.retest', { count: daysUntilRetest }) : t(`rule.states.${state}`);
  return <Badge label={label} tone={tone} icon={icon} />;
}

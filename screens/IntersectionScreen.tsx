import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScenePlayer } from '../components/intersection/ScenePlayer';
import { ScenePractice } from '../components/intersection/ScenePractice';
import { HeaderCounter } from '../components/layout/HeaderCounter';
import { PendingFrame, StackFrame } from '../components/layout/StackFrame';
import { SegmentedControl } from '../components/SegmentedControl';
import { useScene } from '../hooks/contentQueries';
import type { RootScreenProps } from '../navigation/routes';

const MODES = ['watch', 'practice'] as const;

export function IntersectionScreen({ navigation, route }: RootScreenProps<'Intersection'>): ReactNode {
  const { t } = useTranslation();
  const { figureId, mode = 'watch' } = route.params;
  const sceneQuery = useScene(figureId);
  const scene = sceneQuery.data;
  if (!scene) return <PendingFrame title={t('intersections.title')} query={sceneQuery} />;

  const modeControl = (
    <SegmentedControl
      label={t('intersections.mode')}
      options={MODES.map((value) => ({ value, label: t(`intersections.modes.${value}`) }))}
      value={mode}
      onChange={(value) => navigation.setParams({ mode: value })}
    />
  );
  return (
    <StackFrame
      key={figureId}
      title={t('intersections.title')}
      trailing={<HeaderCounter value={scene.sceneNumber} total={scene.sceneCount} />}
    >
      {mode === 'watch' ? (
        <ScenePlayer scene={scene}>{modeControl}</ScenePlayer>
      ) : (
        <ScenePractice
          scene={scene}
          onOpenScene={(nextFigureId) => navigation.setParams({ figureId: nextFigureId })}
        >
          {modeControl}
        </ScenePractice>
      )}
    </StackFrame>
  );
}

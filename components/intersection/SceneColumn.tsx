import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useMotionDuration } from '../../context/ThemeContext';
import { ScrollColumn } from '../layout/Column';

interface SceneColumnProps extends PropsWithChildren {
  header: ReactNode;
  /** Changes with the caption; 0 before the first action. */
  captionKey: number;
}

/** On a short screen, each new caption scrolls `header` out of view to make room for itself. */
export function SceneColumn({ header, captionKey, children }: SceneColumnProps): ReactNode {
  const animated = useMotionDuration() > 0;
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (captionKey === 0) return;
    // Android runs scrollTo before pending mounts.
    const frame = requestAnimationFrame(() =>
      scrollView.current?.scrollTo({ y: sizes.touchTarget + spacing.gutter, animated }),
    );
    return () => cancelAnimationFrame(frame);
  }, [captionKey, animated]);

  return (
    <ScrollColumn ref={scrollView}>
      {header}
      {children}
    </ScrollColumn>
  );
}

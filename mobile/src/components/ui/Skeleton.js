import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { Column, Row } from './Layout';
import { ListGroup } from './ListGroup';
import { radii, spacing, useTheme } from '../../theme';

const PULSE_DURATION_MS = 700;

export function Skeleton({ width, height, radius = radii.control }) {
  const { colors, isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(0.7));

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.35), fadeTo(0.7)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={{ width, height, borderRadius: radius, opacity, backgroundColor: colors.outline }}
    />
  );
}

/** The shape of a `ListGroup` of rows with a thumbnail. */
export function RowsSkeleton({ rowCount = 6 }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={{ paddingVertical: spacing.md }}>
          <Skeleton width={48} height={48} />
          <Column gap="sm" flex={1}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="70%" height={12} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

import { Column, Skeleton } from '../../components/ui';
import { radii } from '../../theme';

export function RondaSkeleton() {
  return (
    <Column>
      <Skeleton height={184} radius={radii.card} />
      <Skeleton width="75%" height={16} />
      <Skeleton height={50} />
    </Column>
  );
}

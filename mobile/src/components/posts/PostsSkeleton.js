import { radii } from '../../theme';
import { Card, Column, Row, Skeleton } from '../ui';

export function PostsSkeleton({ postCount = 3 }) {
  return (
    <Column>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={40} height={40} radius={radii.full} />
            <Skeleton width="45%" height={16} />
          </Row>
          <Skeleton width="80%" height={14} />
          <Skeleton height={66} />
        </Card>
      ))}
    </Column>
  );
}

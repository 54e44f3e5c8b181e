import { GourdLogo } from '../../components/art/Gourd';
import { AppText, Column } from '../../components/ui';

export function AuthGreeting({ title, message }) {
  return (
    <Column gap="xs" align="center">
      <GourdLogo height={84} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </Column>
  );
}

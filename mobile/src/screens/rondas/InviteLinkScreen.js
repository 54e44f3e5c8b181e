import { useTranslation } from 'react-i18next';

import { RondaOverview } from './RondaOverview';
import { RondaSkeleton } from './RondaSkeleton';
import { useRedirectToRonda } from './useRedirectToRonda';
import { useGetInvitedRondaQuery, useJoinRondaByCodeMutation } from '../../api/rondaInvites';
import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useLocale } from '../../i18n/LocaleProvider';
import { useAuthGuard } from '../../navigation/AuthGuard';

/** Opening a link never joins by itself, because joining shows the user to the members. */
function InvitePreview({ code }) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const requireAuth = useAuthGuard();
  const rondaQuery = useGetInvitedRondaQuery(code);
  const [joinRonda, { data: joinedRonda, error, isLoading }] = useJoinRondaByCodeMutation();
  useRedirectToRonda(joinedRonda?.id);

  return (
    <QueryView query={rondaQuery} skeleton={<RondaSkeleton />}>
      {(ronda) => (
        <>
          <RondaOverview ronda={ronda} />
          {error && <Notice tone="error" message={formatError(error)} />}
          {/* A member sends the code too: it unlocks what was shared before they joined. */}
          <Button
            label={ronda.role ? t('rondas.inviteLink.open') : t('rondas.joinRonda')}
            isLoading={isLoading}
            onPress={() => requireAuth(() => joinRonda(code), 'SignUp')}
          />
          <Notice
            message={t(
              ronda.role ? 'rondas.inviteLink.alreadyMember' : 'rondas.membersOnlyMessage',
            )}
          />
        </>
      )}
    </QueryView>
  );
}

export function InviteLinkScreen({ route }) {
  const code = route.params?.code;
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader hasCloseButton title={t('rondas.inviteLink.title')} />
      <ScrollContent>
        {code ? (
          // A second link reuses this screen, and must not show the first one's refusal.
          <InvitePreview key={code} code={code} />
        ) : (
          <EmptyState
            artwork="sprigs"
            title={t('common.notFoundTitle')}
            message={t('errors.invalid_invite_code')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

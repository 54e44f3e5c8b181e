import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { InviteCodeCard } from './InviteCodeCard';
import { RondaSkeleton } from './RondaSkeleton';
import { combineQueries } from '../../api/combineQueries';
import { useGetInviteQuery, useReplaceInviteMutation } from '../../api/rondaInvites';
import { useGetRondaQuery } from '../../api/rondas';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  useActionSheet,
  useToast,
} from '../../components/ui';
import { useShare } from '../../hooks/useShare';

function InviteOptions({ ronda: { id: rondaId, name }, invite: { inviteCode, inviteUrl } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareText = useShare();
  const { confirmAction } = useActionSheet();
  const { showError, showResult, showToast } = useToast();
  const [replaceInvite] = useReplaceInviteMutation();

  function copyText(text, successMessage) {
    setStringAsync(text).then(() => showToast(successMessage), showError);
  }

  function confirmReplacement() {
    confirmAction({
      title: t('rondas.invite.replaceTitle'),
      message: t('rondas.invite.replaceMessage'),
      confirmLabel: t('rondas.invite.replace'),
      onConfirm: () => showResult(replaceInvite(rondaId), t('rondas.invite.replaced')),
    });
  }

  return (
    <>
      <EmptyState
        isCompact
        artwork="circle"
        title={t('rondas.invite.title')}
        message={t('rondas.invite.message', { name })}
      />
      <InviteCodeCard
        code={inviteCode}
        onCopy={() => copyText(inviteCode, t('rondas.invite.codeCopied'))}
      />
      <Button
        icon="share-outline"
        label={t('rondas.invite.shareLink')}
        onPress={() => shareText(t('rondas.invite.shareText', { name, url: inviteUrl }))}
      />
      <ListGroup>
        <ListRow
          icon="link-outline"
          title={t('rondas.invite.copyLink')}
          onPress={() => copyText(inviteUrl, t('rondas.invite.linkCopied'))}
        />
        <ListRow
          hasChevron
          icon="mail-outline"
          title={t('rondas.invite.email')}
          onPress={() => navigation.navigate('InviteEmail', { rondaId })}
        />
        <ListRow
          icon="refresh-outline"
          title={t('rondas.invite.replace')}
          onPress={confirmReplacement}
        />
      </ListGroup>
    </>
  );
}

export function RondaInviteScreen({ route }) {
  const { rondaId } = route.params;
  const { t } = useTranslation();
  const query = combineQueries(useGetRondaQuery(rondaId), useGetInviteQuery(rondaId));
  return (
    <Screen>
      <ScreenHeader title={t('rondas.invite.action')} />
      <ScrollContent>
        <QueryView query={query} skeleton={<RondaSkeleton />}>
          {([ronda, invite]) => <InviteOptions ronda={ronda} invite={invite} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

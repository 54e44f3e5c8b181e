import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListRondaMembersInfiniteQuery } from '../../api/rondaMembers';
import { DebouncedSearchField, EmptyState, PagedList, Tag } from '../../components/ui';
import { UserRow } from '../../components/users/UserRow';
import { useLocale } from '../../i18n/LocaleProvider';

/**
 * @param {object} props
 * @param {(member: import('../../api/schema').RondaMemberResponse) => object} props.getRowProps
 *   Extra `UserRow` props for each member besides the owner.
 */
export function MemberList({ rondaId, getRowProps }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useLocale();
  const searchFieldRef = useRef(null);
  const [query, setQuery] = useState('');
  const membersQuery = useListRondaMembersInfiniteQuery({ rondaId, query });

  function renderMember(member) {
    const time = formatRelativeTime(member.joinedAt, 'long');
    const rowProps =
      member.role === 'owner'
        ? { trailing: <Tag label={t('rondas.members.owner')} /> }
        : getRowProps(member);
    return (
      <UserRow user={member} subtitle={t('rondas.members.joinedAt', { time })} {...rowProps} />
    );
  }

  return (
    <PagedList
      isGrouped
      query={membersQuery}
      renderItem={renderMember}
      header={
        <DebouncedSearchField
          ref={searchFieldRef}
          label={t('rondas.members.search')}
          onChangeQuery={setQuery}
        />
      }
      emptyState={
        <EmptyState
          isCompact
          artwork="sprigs"
          title={t('rondas.members.noMatch')}
          actions={[
            { label: t('common.seeAll'), onPress: () => searchFieldRef.current.clearText() },
          ]}
        />
      }
    />
  );
}

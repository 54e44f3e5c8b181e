import { useTranslation } from 'react-i18next';

import { LinkRow } from './LinkRow';
import { useGetOperatorQuery } from '../../api/accounts';
import { ListGroup, Notice, QueryView, RowsSkeleton, SectionHeader } from '../../components/ui';

export function ContactSection() {
  const { t } = useTranslation();
  const operatorQuery = useGetOperatorQuery();
  return (
    <>
      <SectionHeader title={t('about.contact')} />
      <QueryView isCompact query={operatorQuery} skeleton={<RowsSkeleton rowCount={1} />}>
        {({ contactEmail }) =>
          contactEmail ? (
            <ListGroup>
              <LinkRow
                url={`mailto:${contactEmail}`}
                icon="mail-outline"
                title={t('about.writeToUs')}
                subtitle={contactEmail}
              />
            </ListGroup>
          ) : (
            <Notice message={t('about.noContact')} />
          )
        }
      </QueryView>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '../../components/ui';

function NavigationRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow hasChevron onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}

export function AccountSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('accounts.title')} />
      <ListGroup>
        <NavigationRow
          routeName="ChangePassword"
          icon="key-outline"
          title={t('passwords.change')}
        />
        <NavigationRow routeName="ExportData" icon="download-outline" title={t('export.title')} />
        <NavigationRow
          isDestructive
          routeName="DeleteAccount"
          icon="trash-outline"
          title={t('deletion.title')}
        />
      </ListGroup>
    </>
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('common.appName')} />
      <ListGroup>
        <NavigationRow routeName="Guidelines" icon="people-outline" title={t('guidelines.title')} />
        <NavigationRow routeName="Privacy" icon="lock-closed-outline" title={t('privacy.title')} />
        <NavigationRow
          routeName="About"
          icon="information-circle-outline"
          title={t('about.title')}
        />
      </ListGroup>
    </>
  );
}

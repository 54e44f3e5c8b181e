import { useEffect } from 'react';

import { useCurrentUser } from './useCurrentUser';
import { useGetAccountQuery, useUpdateAccountMutation } from '../api/users';
import { useLocale } from '../i18n/LocaleProvider';

/** Refreshes the stored account, and tells the server which language to write to the user in. */
export function useAccountSync() {
  const user = useCurrentUser();
  const { language } = useLocale();
  const { isSuccess } = useGetAccountQuery(undefined, { skip: !user });
  const [updateAccount] = useUpdateAccountMutation();
  const isLanguageStale = isSuccess && user !== null && user.language !== language;

  // A failed update leaves the language stale, so the next launch sends it again.
  useEffect(() => {
    if (isLanguageStale) updateAccount({ language });
  }, [isLanguageStale, language, updateAccount]);
}

import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StockField } from './StockField';
import { StoreFields } from './StoreFields';
import {
  buildStoreIdentity,
  buildStoreRequest,
  EMPTY_STORE_VALUES,
  INLINE_ERROR_FIELDS,
} from './storeValues';
import { useCreateStoreMutation, useFindDuplicateStoresMutation } from '../../../api/stores';
import { StoreChoiceSheet } from '../../../components/stores/StoreChoiceSheet';
import { useOpenMap } from '../../../components/stores/useOpenMap';
import { Button, FormScreen, useSheet, useToast } from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';

/** @type {import('../../../api/client').ApiError} */
const DUPLICATE_ERROR = { status: 409, code: 'possible_duplicate_store', fields: [] };

/** `isOnline` and `variant` are the filters of the search that the store was missing from. */
export function AddStoreScreen({ navigation, route }) {
  const { isOnline, variant } = route.params ?? {};
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { openSheet, closeSheet } = useSheet();
  const openMap = useOpenMap();
  const [findDuplicateStores] = useFindDuplicateStoresMutation();
  const [createStore, { data: createdStore, originalArgs: previousRequest }] =
    useCreateStoreMutation();
  const dismissedIdsRef = useRef([]);
  const [initialKey] = useState(randomUUID);

  const form = useApiForm({
    defaultValues: {
      ...EMPTY_STORE_VALUES,
      ...(isOnline && { type: 'online' }),
      variants: variant ? [variant] : [],
      idempotencyKey: initialKey,
    },
    draftKey: 'store',
    inlineErrorFields: INLINE_ERROR_FIELDS,
    onSubmit: saveStore,
  });

  function showDuplicates(duplicates) {
    function saveAnyway() {
      closeSheet();
      dismissedIdsRef.current = duplicates.map(({ id }) => id);
      form.submitForm();
    }

    openSheet(
      <StoreChoiceSheet
        title={t('storeForm.duplicateTitle')}
        message={t('storeForm.duplicateMessage')}
        stores={duplicates}
        onSelect={(storeId) => navigation.navigate('StoreDetail', { storeId })}
      >
        <Button variant="secondary" label={t('storeForm.saveAnyway')} onPress={saveAnyway} />
      </StoreChoiceSheet>,
    );
  }

  async function checkDuplicates(values) {
    const duplicates = await findDuplicateStores(buildStoreIdentity(values)).unwrap();
    if (duplicates.some(({ id }) => !dismissedIdsRef.current.includes(id))) {
      showDuplicates(duplicates);
      throw DUPLICATE_ERROR;
    }
  }

  async function saveStore({ variants, idempotencyKey, ...values }) {
    const variantIds = variants.map(({ id }) => id);
    const request = { ...buildStoreRequest(values), variantIds, idempotencyKey };
    // After a lost response, the check would find the store that `previousRequest` created.
    if (JSON.stringify(request) !== JSON.stringify(previousRequest)) await checkDuplicates(values);
    await createStore(request).unwrap();
    showToast(t('storeForm.added'));
  }

  useEffect(() => {
    if (form.isSaved && createdStore) openMap({ store: createdStore });
  }, [form.isSaved, createdStore, openMap]);

  return (
    <FormScreen
      title={t('stores.add')}
      form={form}
      submitLabel={t('storeForm.save')}
      closesOnSave={false}
    >
      <StoreFields form={form}>
        <StockField control={form.control} />
      </StoreFields>
    </FormScreen>
  );
}

import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCreateCommentMutation } from '../../api/comments';
import inputLimits from '../../api/inputLimits.json';
import {
  AppText,
  Button,
  IconButton,
  ScreenFooter,
  TextField,
  useDiscardConfirmation,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDraft } from '../../hooks/useDraft';
import { useLocale } from '../../i18n/LocaleProvider';
import { countCharacters } from '../../lib/text';
import { useAuthGuard } from '../../navigation/AuthGuard';
import { spacing } from '../../theme';

const { maxLength } = inputLimits.CommentRequest.text;
const COUNTER_THRESHOLD = maxLength * 0.8;
const SINGLE_LINE_HEIGHT = 46;

/** @param {{postId: string, inputRef: React.Ref, onPosted: (commentId: string) => void}} props */
export function CommentComposer({ postId, inputRef, onPosted }) {
  const { t } = useTranslation();
  const { formatError } = useLocale();
  const requireAuth = useAuthGuard();
  const currentUser = useCurrentUser();
  const [createComment, { error, isLoading }] = useCreateCommentMutation();
  // The key changes only after a success, so that a retry after a lost response posts nothing twice.
  const [initialKey] = useState(randomUUID);
  const form = useForm({ defaultValues: { text: '', idempotencyKey: initialKey } });
  const { field } = useController({ control: form.control, name: 'text' });
  const { value: text, onChange: setText } = field;
  useDraft(form, `comment:${postId}`);
  // `isLoading` would update too late for the second tap of a double tap.
  const isSendingRef = useRef(false);
  const length = countCharacters(text.trim());
  const isTooLong = length > maxLength;
  useDiscardConfirmation(length > 0);

  async function sendComment() {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    const { data: comment } = await createComment({ postId, ...form.getValues() });
    isSendingRef.current = false;
    if (!comment) return;
    form.setValue('idempotencyKey', randomUUID());
    // Keeps the text that was typed during the request.
    setText(form.getValues('text').replace(text, ''));
    onPosted(comment.id);
  }

  if (!currentUser) {
    return (
      <ScreenFooter>
        <Button variant="tonal" label={t('comments.signIn')} onPress={() => requireAuth(null)} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <TextField
        ref={inputRef}
        multiline
        isLabelHidden
        label={t('comments.add')}
        placeholder={t('comments.add')}
        value={text}
        onChangeText={setText}
        errorMessage={
          isTooLong ? t('form.tooLong', { count: maxLength }) : error && formatError(error)
        }
        style={[styles.input, text === '' && styles.emptyInput]}
        trailing={
          <IconButton
            variant="plain"
            icon="send"
            color="primary"
            label={t('comments.send')}
            aria-busy={isLoading}
            disabled={length === 0 || isTooLong || isLoading}
            onPress={sendComment}
          />
        }
        footer={
          length >= COUNTER_THRESHOLD && (
            <AppText
              variant="caption"
              color={isTooLong ? 'error' : 'onSurfaceSubtle'}
              align="right"
            >
              {t('form.counter', { length, maxLength })}
            </AppText>
          )
        }
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SINGLE_LINE_HEIGHT, maxHeight: 120, paddingBottom: spacing.md },
  emptyInput: { height: SINGLE_LINE_HEIGHT, paddingBottom: 0 },
});

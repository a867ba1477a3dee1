import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listTagCompletions } from '../../core/details/details-form';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../core/documents/document';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { TextField } from '../../ui/text-field';
import { sizes, spacing } from '../../ui/theme';
import type { DetailsForm } from './use-details-form';

interface TagsFieldProps {
  readonly form: DetailsForm;
  readonly knownTags: readonly string[];
}

export function TagsField({ form, knownTags }: TagsFieldProps): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const { tags, pendingTag } = form.values;
  const [isEditing, setIsEditing] = useState(false);
  const isInvalid = form.invalidFields.includes('tags');
  const isInputVisible = isEditing || pendingTag !== '' || isInvalid;

  function submitInput(): void {
    if (pendingTag === '') setIsEditing(false);
    else if (!isInvalid) form.changeValues({ tags: form.details.tags, pendingTag: '' });
  }

  return (
    <>
      <View style={styles.row}>
        <Text>{t('fields.tags')}</Text>
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              variant="filled"
              trailingIcon="close"
              label={tag}
              aria-label={t('tags.remove', { tag })}
              onPress={() =>
                form.changeValues({ tags: tags.filter((otherTag) => otherTag !== tag) })
              }
            />
          ))}
          {!isInputVisible && (
            <Chip
              leadingIcon="add"
              label={t('tags.add')}
              aria-label={t('tags.addLabel')}
              onPress={() => setIsEditing(true)}
            />
          )}
        </View>
      </View>
      {isInputVisible && (
        <TextField
          autoFocus={isEditing}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          label={t('tags.newTag')}
          placeholder={t('placeholders.tag')}
          value={pendingTag}
          onFocus={() => setIsEditing(true)}
          onChangeText={(text) => form.changeValues({ pendingTag: text })}
          onSubmitEditing={submitInput}
          error={
            isInvalid
              ? t('errors.tags', { maxCount: MAX_TAG_COUNT, maxLength: MAX_TAG_LENGTH })
              : null
          }
          trailing={
            <TextButton
              color="brand"
              label={pendingTag === '' ? t('common:done') : t('tags.add')}
              isDisabled={isInvalid}
              onPress={submitInput}
            />
          }
        >
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.completions}
          >
            {listTagCompletions(tags, pendingTag, knownTags).map((tag) => (
              <Chip
                key={tag}
                leadingIcon="add"
                label={tag}
                aria-label={t('tags.addNamed', { tag })}
                onPress={() => form.changeValues({ tags: [...tags, tag], pendingTag: '' })}
              />
            ))}
          </ScrollView>
        </TextField>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  tags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  completions: { gap: spacing.sm },
});

import { useFormikContext } from 'formik';
import type { ProfileValues } from '../../../domain/profileDraft';
import {
  isSameStyleTag,
  MAX_STYLE_TAG_COUNT,
  mergeStyleTags,
  parseStyleTags,
} from '../../../domain/styleTags';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FieldFrame } from '../common/FieldFrame';
import { TextField } from '../common/TextField';

const SUGGESTED_TAGS = t('profile.styleTags.suggestions', {
  returnObjects: true,
});

export function StyleTagFields() {
  const savedTags = useProfile().styleTags;
  const { values, setValues } = useFormikContext<ProfileValues>();
  const { styleTags } = values;
  const typedTags = parseStyleTags(values.styleTagInput);
  const isFull = styleTags.length >= MAX_STYLE_TAG_COUNT;

  const isSelected = (tag: string) =>
    styleTags.some(other => isSameStyleTag(other, tag));

  const toggleTag = (tag: string) =>
    setValues({
      ...values,
      styleTags: isSelected(tag)
        ? styleTags.filter(other => !isSameStyleTag(other, tag))
        : [...styleTags, tag],
    });

  const addTypedTags = () =>
    setValues({
      ...values,
      styleTags: mergeStyleTags(styleTags, typedTags),
      styleTagInput: '',
    });

  return (
    <>
      <FieldFrame
        label={t('profile.styleTags.label')}
        hint={
          isFull
            ? t('profile.styleTags.tooMany', { max: MAX_STYLE_TAG_COUNT })
            : undefined
        }
      >
        <ChipRow>
          {mergeStyleTags(SUGGESTED_TAGS, [...savedTags, ...styleTags]).map(
            tag => (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                isSelected={isSelected(tag)}
                isDisabled={isFull && !isSelected(tag)}
                onPress={() => toggleTag(tag)}
              />
            ),
          )}
        </ChipRow>
      </FieldFrame>
      <TextField
        name="styleTagInput"
        label={t('profile.styleTags.custom')}
        placeholder={t('profile.styleTags.customPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={addTypedTags}
        accessory={
          <Button
            label={t('common.add')}
            accessibilityLabel={t('profile.styleTags.add')}
            variant="link"
            isDisabled={typedTags.length === 0}
            onPress={addTypedTags}
          />
        }
      />
    </>
  );
}

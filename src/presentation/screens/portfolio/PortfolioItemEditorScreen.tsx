import { StyleSheet } from 'react-native';
import { object } from 'yup';
import { MAX_STYLE_TAG_LENGTH } from '../../../domain/styleTags';
import { EditorScreen } from '../../components/common/EditorScreen';
import { TextField } from '../../components/common/TextField';
import { SuggestionField } from '../../components/portfolio/SuggestionField';
import { PhotoTile } from '../../components/requests/PhotoTile';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useProfile } from '../../providers/profile';
import {
  useDeletePortfolioItemMutation,
  useUpdatePortfolioItemMutation,
} from '../../queries/portfolioItems';
import { createTextSchema } from '../../validation/fieldSchemas';

const itemSchema = object({
  caption: createTextSchema(200),
  styleTag: createTextSchema(MAX_STYLE_TAG_LENGTH),
  placement: createTextSchema(80),
});

export function PortfolioItemEditorScreen({
  route,
}: RouteProps<'PortfolioItemEditor'>) {
  const { item } = route.params;
  const { caption, styleTag, placement } = item;
  const { styleTags } = useProfile();
  const updateItem = useUpdatePortfolioItemMutation(item.id);
  const deleteItem = useDeletePortfolioItemMutation(item);

  return (
    <EditorScreen
      title={t('portfolio.item.title')}
      initialValues={{ caption, styleTag, placement }}
      validationSchema={itemSchema}
      onSave={async values => {
        await updateItem.mutateAsync(values);
        return t('portfolio.item.saved');
      }}
      deletion={{
        label: t('portfolio.item.delete'),
        confirmationTitle: t('portfolio.item.deletionTitle'),
        confirmationMessage: t(
          item.isHealed
            ? 'portfolio.item.healedDeletionMessage'
            : 'portfolio.item.deletionMessage',
        ),
        async onDelete() {
          await deleteItem.mutateAsync();
          return t('portfolio.item.deleted');
        },
      }}
    >
      {() => (
        <>
          <PhotoTile photos={[item]} index={0} isLarge style={styles.photo} />
          <TextField
            name="caption"
            label={t('portfolio.item.caption')}
            placeholder={t('portfolio.item.captionPlaceholder')}
            isOptional
            returnKeyType="done"
          />
          <SuggestionField
            name="styleTag"
            label={t('portfolio.item.styleTag')}
            suggestions={styleTags}
            isOptional
            returnKeyType="done"
          />
          <SuggestionField
            name="placement"
            label={t('portfolio.item.placement')}
            suggestions={t('portfolio.item.placementSuggestions', {
              returnObjects: true,
            })}
            isOptional
            returnKeyType="done"
          />
        </>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: 200, height: 200, alignSelf: 'center' },
});

import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import type { PickedFile } from '../../../domain/device/FilePickers';
import { generateId } from '../../../domain/id';
import { EditorScreen } from '../../components/common/EditorScreen';
import { Notice } from '../../components/common/Notice';
import { FlashDesignFields } from '../../components/portfolio/FlashDesignFields';
import { FlashImageField } from '../../components/portfolio/FlashImageField';
import { usePickImages } from '../../hooks/usePickImages';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/routes';
import { useProfile } from '../../providers/profile';
import {
  useDeleteFlashDesignMutation,
  useSaveFlashDesignMutation,
} from '../../queries/flashDesigns';
import { useUploadImageMutation } from '../../queries/images';
import {
  createFlashDesignSchema,
  type FlashDesignValues,
  getFlashDesignValues,
  toFlashDesignInput,
} from '../../validation/flashDesignForm';

export function FlashDesignEditorScreen({
  route,
}: RouteProps<'FlashDesignEditor'>) {
  const { design } = route.params;
  const { currency } = useProfile();
  const [id] = useState(() => design?.id ?? generateId());
  const [imageFile, setImageFile] = useState<PickedFile>();
  const pickImages = usePickImages();
  const uploadImage = useUploadImageMutation();
  const saveDesign = useSaveFlashDesignMutation(design?.id);
  const deleteDesign = useDeleteFlashDesignMutation();

  async function saveValues(values: FlashDesignValues): Promise<string> {
    const image = imageFile && (await uploadImage.mutateAsync(imageFile));
    await saveDesign.mutateAsync({
      ...toFlashDesignInput(values, currency),
      id,
      imageId: image?.id,
    });
    return t('portfolio.flash.saved');
  }

  return (
    <EditorScreen
      title={t(
        design ? 'portfolio.flash.editTitle' : 'portfolio.flash.newTitle',
      )}
      submitLabel={t('portfolio.flash.save')}
      initialValues={getFlashDesignValues(design)}
      validationSchema={createFlashDesignSchema(currency, !design)}
      onSave={saveValues}
      deletion={
        design && {
          label: t('portfolio.flash.delete'),
          confirmationTitle: t('portfolio.flash.deletionTitle'),
          confirmationMessage: t('portfolio.flash.deletionMessage'),
          async onDelete() {
            await deleteDesign.mutateAsync(design.id);
            return t('portfolio.flash.deleted');
          },
        }
      }
    >
      {({ values, errors, submitCount, setFieldValue }) => (
        <>
          {design?.isTaken && (
            <Notice
              icon={Lock}
              title={t('portfolio.flash.taken')}
              message={t('portfolio.flash.takenMessage')}
            />
          )}
          <FlashImageField
            url={values.imageUri || design?.thumbnailUrl}
            progress={uploadImage.isPending ? uploadImage.progress : undefined}
            error={submitCount > 0 ? errors.imageUri : undefined}
            onPress={async () => {
              const [file] = await pickImages(1);
              if (file) {
                setImageFile(file);
                setFieldValue('imageUri', file.uri);
              }
            }}
          />
          <FlashDesignFields currency={currency} />
        </>
      )}
    </EditorScreen>
  );
}

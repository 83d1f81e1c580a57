import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../../domain/device/FilePickers';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  files: PickedFile[];
  onChange(files: PickedFile[]): void;
}

/** The photos of a draft. A tap removes one. */
export function AttachmentList({ files, onChange }: Props) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {files.map((file, index) => (
        <Touchable
          key={index}
          aria-label={t('chat.composer.removePhoto', { position: index + 1 })}
          onPress={() => onChange(files.filter(other => other !== file))}
        >
          <Image source={{ uri: file.uri }} style={styles.photo} />
          <View style={styles.removeIcon}>
            <Icon glyph={X} size={14} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  photo: {
    width: 72,
    height: 72,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  removeIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
});

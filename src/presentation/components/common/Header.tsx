import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isTab = false,
  actions,
}: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !isTab && styles.withBackButton]}>
      {!isTab && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          variant="plain"
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'barTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  withBackButton: { paddingLeft: spacing.xs },
  titles: { flex: 1, marginRight: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

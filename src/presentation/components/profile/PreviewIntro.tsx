import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Thumbnail } from '../common/Thumbnail';
import { SerifHeading } from './SerifHeading';

const MAX_LARGE_NAME_LENGTH = 24;

interface Props {
  profile: Schema<'Profile'>;
  isIntakeOpen: boolean;
}

export function PreviewIntro({ profile, isIntakeOpen }: Props) {
  const { avatarUrl, displayName, city, bio, styleTags } = profile;
  return (
    <View style={styles.intro}>
      <View style={styles.identity}>
        <Thumbnail url={avatarUrl} name={displayName} size={84} isRound />
        <View style={styles.name}>
          <SerifHeading isLarge={displayName.length <= MAX_LARGE_NAME_LENGTH}>
            {displayName}
          </SerifHeading>
          <View style={styles.tags}>
            {city ? (
              <View style={styles.city}>
                <Icon glyph={MapPin} color="textSecondary" size={14} />
                <AppText variant="secondary" style={styles.cityName}>
                  {city}
                </AppText>
              </View>
            ) : null}
            <Badge
              label={t(
                isIntakeOpen
                  ? 'profile.preview.intakeOpen'
                  : 'profile.preview.intakeClosed',
              )}
              tone={isIntakeOpen ? 'success' : 'neutral'}
            />
          </View>
        </View>
      </View>
      {bio ? <AppText>{bio}</AppText> : null}
      {styleTags.length > 0 && (
        <View style={styles.tags}>
          {styleTags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingTop: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  name: { flex: 1, gap: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  city: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  cityName: { flexShrink: 1 },
});

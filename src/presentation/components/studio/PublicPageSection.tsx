import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import User from 'lucide-react-native/icons/user';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatIntakeState } from '../../i18n/studioText';
import { useWallClock } from '../../providers/profile';
import { useFormDraftStore } from '../../store/formDraftStore';
import { useProfileDraft } from '../../store/profileDraftStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface Props {
  summary?: Schema<'StudioSummary'>;
  intake?: Schema<'Intake'>;
}

export function PublicPageSection({ summary, intake }: Props) {
  const navigation = useNavigation();
  const clock = useWallClock();
  const profileDraft = useProfileDraft();
  const formDraft = useFormDraftStore(state => state.draftsByKey.booking);

  return (
    <Section title={t('studio.page.title')}>
      <ListGroup>
        <ListRow
          icon={User}
          title={t('studio.page.profile')}
          value={profileDraft && t('studio.page.draft')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <ListRow
          icon={ListChecks}
          title={t('studio.page.form')}
          value={
            formDraft
              ? t('studio.page.draft')
              : summary &&
                t('studio.page.questionCount', { count: summary.questionCount })
          }
          onPress={() => navigation.navigate('FormBuilder')}
        />
        <ListRow
          icon={Images}
          title={t('portfolio.title')}
          value={
            summary &&
            t('studio.page.pieceCount', {
              count: summary.portfolioItemCount + summary.flashDesignCount,
            })
          }
          onPress={() => navigation.navigate('Portfolio')}
        />
        <ListRow
          icon={BookOpen}
          title={t('studio.intake.title')}
          value={intake && formatIntakeState(clock, intake)}
          onPress={() => navigation.navigate('Intake')}
        />
      </ListGroup>
    </Section>
  );
}

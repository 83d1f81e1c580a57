import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { useShareBookingLink } from '../../hooks/useShareBookingLink';
import { t } from '../../i18n';
import { useProfile } from '../../providers/profile';
import { useStudioSummaryQuery } from '../../queries/studioSummary';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

/** Renders nothing once every step is done. */
function SetupChecklist() {
  const navigation = useNavigation();
  const { published, studioAddress } = useProfile();
  const summary = useStudioSummaryQuery().data;
  if (!summary) {
    return null;
  }

  const steps = [
    { name: 'publish', route: 'ProfileEditor', isDone: published },
    { name: 'address', route: 'ProfileEditor', isDone: studioAddress !== '' },
    {
      name: 'hours',
      route: 'Availability',
      isDone: summary.hasSavedAvailability,
    },
    {
      name: 'portfolio',
      route: 'Portfolio',
      isDone: summary.portfolioItemCount > 0,
    },
  ] as const;
  const doneCount = steps.filter(step => step.isDone).length;
  if (doneCount === steps.length) {
    return null;
  }

  return (
    <Section
      title={t('requests.firstUse.checklist', {
        doneCount,
        total: steps.length,
      })}
    >
      <ListGroup>
        {steps.map(({ name, route, isDone }) => (
          <ListRow
            key={name}
            icon={isDone ? CircleCheck : Circle}
            title={t(`requests.firstUse.${name}`)}
            value={isDone ? t('common.done') : undefined}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** What Requests shows until the first request arrives. */
export function FirstUseState() {
  const shareBookingLink = useShareBookingLink();
  return (
    <View>
      <EmptyState
        icon={Inbox}
        title={t('requests.firstUse.title')}
        message={t('requests.firstUse.message')}
      >
        <Button
          label={t('common.share')}
          icon={Share}
          onPress={shareBookingLink}
        />
      </EmptyState>
      <SetupChecklist />
    </View>
  );
}

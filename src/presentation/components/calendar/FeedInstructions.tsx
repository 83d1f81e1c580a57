import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const CALENDAR_PROVIDERS = ['apple', 'google', 'outlook'] as const;

export function FeedInstructions() {
  return (
    <Section title={t('calendar.feed.instructions.title')}>
      <ListGroup>
        {CALENDAR_PROVIDERS.map(provider => (
          <ListRow
            key={provider}
            title={t(`calendar.feed.instructions.${provider}`)}
            subtitle={t(`calendar.feed.instructions.${provider}Steps`)}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary">
        {t('calendar.feed.instructions.delay')}
      </AppText>
    </Section>
  );
}

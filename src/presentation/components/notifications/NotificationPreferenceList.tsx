import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { useAccountQuery } from '../../queries/account';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Section } from '../common/Section';
import { ToggleRow } from '../common/ToggleRow';

type Preferences = Schema<'NotificationPreferences'>;

const KINDS: Schema<'NotificationKind'>[] = [
  'newRequest',
  'reply',
  'slotPicked',
  'offerExpired',
  'sendFailed',
  'depositOverdue',
  'depositReported',
  'consentSigned',
  'healedPhoto',
  'clientErased',
];

function formatLeadTime(leadMin: number): string {
  return leadMin === 0
    ? t('notifications.settings.reminderOff')
    : t('notifications.settings.reminderBefore', {
        duration: formatDuration(leadMin),
      });
}

const LEAD_TIME_OPTIONS = [0, 15, 30, 60, 120, 240, 1440].map(leadMin => ({
  value: leadMin,
  label: formatLeadTime(leadMin),
}));

interface Props {
  preferences: Preferences;
  onChange(change: Partial<Preferences>): void;
}

function ReminderSection({ preferences, onChange }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t('notifications.settings.appointments')}>
      <ListGroup>
        <ListRow
          title={t('notifications.settings.reminder')}
          value={formatLeadTime(preferences.appointmentReminderMin)}
          needsConnection
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('notifications.settings.reminder')}
          options={LEAD_TIME_OPTIONS}
          value={preferences.appointmentReminderMin}
          onSelect={leadMin => onChange({ appointmentReminderMin: leadMin })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

function EmailSection({ preferences, onChange }: Props) {
  const isUnverified = useAccountQuery().data?.isEmailVerified === false;
  return (
    <Section title={t('notifications.settings.email')}>
      <ListGroup>
        <ToggleRow
          title={t('notifications.settings.emailFallback')}
          subtitle={
            isUnverified
              ? t('notifications.settings.emailUnverified')
              : undefined
          }
          value={preferences.isEmailFallbackEnabled}
          needsConnection
          onChange={isEnabled =>
            onChange({ isEmailFallbackEnabled: isEnabled })
          }
        />
      </ListGroup>
      <AppText variant="secondary">
        {t('notifications.settings.emailFallbackHint')}
      </AppText>
    </Section>
  );
}

function KindSection({ preferences: { mutedKinds }, onChange }: Props) {
  const setKindEnabled = (
    kind: Schema<'NotificationKind'>,
    isEnabled: boolean,
  ) =>
    onChange({
      mutedKinds: isEnabled
        ? mutedKinds.filter(mutedKind => mutedKind !== kind)
        : [...mutedKinds, kind],
    });

  return (
    <Section title={t('notifications.settings.kinds')}>
      <ListGroup>
        {KINDS.map(kind => (
          <ToggleRow
            key={kind}
            title={t(`notifications.settings.kind.${kind}`)}
            value={!mutedKinds.includes(kind)}
            needsConnection
            onChange={isEnabled => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary">
        {t('notifications.settings.kindsHint')}
      </AppText>
    </Section>
  );
}

export function NotificationPreferenceList(props: Props) {
  return (
    <>
      <ReminderSection {...props} />
      <EmailSection {...props} />
      <KindSection {...props} />
    </>
  );
}

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import {
  type RequestAction,
  useRequestActions,
} from '../../hooks/useRequestActions';
import { t } from '../../i18n';
import { useWallClock } from '../../providers/profile';
import { useUpdateRequestMutation } from '../../queries/request';
import { useIsOffline } from '../../store/connectivityStore';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';

/** In menu order. The footer always has the chat. */
const MENU_ACTIONS: RequestAction[] = [
  'moveToConsultation',
  'offerSlot',
  'confirm',
  'addAppointment',
  'complete',
  'bookTouchUp',
  'withdrawOffer',
  'decline',
  'cancel',
];

interface Props {
  request: Schema<'BookingRequest'>;
}

function ShortlistButton({ request }: Props) {
  const mutation = useUpdateRequestMutation(request.id);
  const isOffline = useIsOffline();
  const { isShortlisted } = mutation.isPending ? mutation.variables : request;
  return (
    <IconButton
      icon={Star}
      label={
        isShortlisted
          ? t('requests.actions.removeFromShortlist')
          : t('requests.actions.addToShortlist')
      }
      variant={isShortlisted ? 'primary' : 'raised'}
      isDisabled={isOffline || mutation.isPending}
      onPress={() => mutation.mutate({ isShortlisted: !isShortlisted })}
    />
  );
}

export function RequestDetailHeader({ request }: Props) {
  const clock = useWallClock();
  const { controls, allowedActions, isBusy } = useRequestActions(request);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { client } = request;
  const menuItems = MENU_ACTIONS.filter(action =>
    allowedActions.includes(action),
  ).map(action => {
    const { label, ...control } = controls[action];
    return { ...control, title: label, needsConnection: true };
  });
  const channelText = client.preferredChannel
    ? t(`common.channel.${client.preferredChannel}`)
    : t('requests.detail.noContact');
  const sourceText = t(`requests.detail.source.${request.source}`, {
    time: clock.formatPattern(request.submittedAt, 'D MMM'),
  });

  return (
    <>
      <Header
        title={request.clientName}
        subtitle={`${channelText} · ${sourceText}`}
        actions={
          <>
            {(request.isShortlisted || allowedActions.includes('decline')) && (
              <ShortlistButton request={request} />
            )}
            {menuItems.length > 0 && (
              <IconButton
                icon={Ellipsis}
                label={t('common.moreActions')}
                isDisabled={isBusy}
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </>
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title={request.clientName}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

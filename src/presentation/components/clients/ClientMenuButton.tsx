import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import {
  useDeleteClientMutation,
  useUpdateClientMutation,
} from '../../queries/clients';
import { requestConfirmation } from '../../store/confirmationStore';
import { showError, showToast } from '../../store/toastStore';
import { IconButton } from '../common/IconButton';
import { MenuSheet } from '../common/MenuSheet';

export function ClientMenuButton({ client }: { client: Schema<'Client'> }) {
  const { id: clientId, name, isSubmissionDenied } = client;
  const navigation = useNavigation();
  const updateClient = useUpdateClientMutation(clientId);
  const deleteClient = useDeleteClientMutation(clientId);
  const [isOpen, setIsOpen] = useState(false);

  async function allowSubmissions(): Promise<void> {
    await updateClient.mutateAsync({ isSubmissionDenied: false });
    showToast(t('clients.submissionDenial.unblocked', { name }));
  }

  async function confirmSubmissionDenial(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clients.submissionDenial.title', { name }),
      message: t('clients.submissionDenial.message'),
      confirmLabel: t('clients.submissionDenial.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateClient.mutateAsync({ isSubmissionDenied: true });
      showToast(t('clients.submissionDenial.blocked', { name }));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const message = t('clients.deletion.message', {
      count: client.requestCount,
    });
    const isConfirmed = await requestConfirmation({
      title: t('clients.deletion.title', { name }),
      message: isSubmissionDenied
        ? `${message}\n\n${t('clients.deletion.unblockWarning')}`
        : message,
      confirmLabel: t('clients.deletion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await deleteClient.mutateAsync();
    showToast(t('clients.deletion.done', { name }));
    if (navigation.isFocused()) {
      // The screens beneath this one can show the deleted requests.
      navigation.dispatch(StackActions.popToTop());
    }
  }

  // The booking form recognises a denied client by contact only.
  const isDenialUnavailable =
    !isSubmissionDenied && !client.email && !client.whatsappNumber;
  const toggleSubmissionDenial = isSubmissionDenied
    ? allowSubmissions
    : confirmSubmissionDenial;

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        isDisabled={updateClient.isPending || deleteClient.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: Ban,
              title: t(
                `clients.submissionDenial.${isSubmissionDenied ? 'unblock' : 'block'}`,
              ),
              subtitle: isDenialUnavailable
                ? t('clients.submissionDenial.noContact')
                : undefined,
              isDisabled: isDenialUnavailable,
              needsConnection: true,
              onPress: () => toggleSubmissionDenial().catch(showError),
            },
            {
              icon: Trash,
              title: t('clients.deletion.action'),
              isDestructive: true,
              needsConnection: true,
              onPress: () => confirmDeletion().catch(showError),
            },
          ]}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Schema } from '../../../domain/schema';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { RequestCard } from './RequestCard';

interface Props {
  request: Schema<'RequestSummary'>;
  /** Omits the status badge, in a list whose requests share one status. */
  isStatusHidden?: boolean;
}

/** A list row that opens the detail of `request`. */
export const RequestRow = memo(({ request, isStatusHidden }: Props) => {
  const navigation = useNavigation();
  return (
    <RequestCard
      request={request}
      isStatusHidden={isStatusHidden}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
    />
  );
}, arePropsDeepEqual);

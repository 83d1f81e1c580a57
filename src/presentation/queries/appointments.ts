import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../../data/api/ApiClient';
import { getUpcomingRange, type TimeRange } from '../../domain/calendarRange';
import { isTimeReserved } from '../../domain/daySchedule';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { useWallClock } from '../providers/profile';
import { useBookingInvalidation } from './bookingInvalidation';
import { invalidateBookingQueries, queryKeys } from './queryKeys';

async function fetchAppointments(api: ApiClient, range: TimeRange) {
  return (await api.request('get', '/appointments', { query: range })).items;
}

export function getAppointmentsQueryOptions(api: ApiClient, range: TimeRange) {
  return queryOptions({
    queryKey: [...queryKeys.appointments, range],
    queryFn: () => fetchAppointments(api, range),
  });
}

export function useUpcomingAppointmentsQuery() {
  const range = getUpcomingRange(useWallClock());
  return useQuery(getAppointmentsQueryOptions(useApi(), range));
}

/** Reads the appointments in a range that a form is editing. The result is not kept. */
export function useOverlappingAppointmentsQuery(range: TimeRange) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.appointments, 'overlap', range],
    queryFn: () => fetchAppointments(api, range),
    select: appointments => appointments.filter(isTimeReserved),
    gcTime: 0,
    meta: { persistence: 'never' },
  });
}

export function useCreateManualBookingMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'ManualBookingInput'>) =>
      api.request('post', '/requests', { body }),
    onSuccess(request) {
      queryClient.setQueryData(queryKeys.request(request.id), request);
      invalidateBookingQueries(queryClient, request.id);
    },
  });
}

export function useCreateAppointmentMutation(requestId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'AppointmentInput'>) =>
      api.request('post', '/requests/{id}/appointments', {
        path: { id: requestId },
        body,
      }),
    ...useBookingInvalidation(requestId),
  });
}

export function useRescheduleAppointmentMutation({
  id,
  requestId,
}: Schema<'Appointment'>) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'RescheduleInput'>) =>
      api.request('patch', '/appointments/{id}', { path: { id }, body }),
    ...useBookingInvalidation(requestId),
  });
}

export function useChangeAppointmentStatusMutation({
  id,
  requestId,
}: Schema<'Appointment'>) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schema<'AppointmentStatusInput'>) =>
      api.request('post', '/appointments/{id}/status-changes', {
        path: { id },
        body,
      }),
    ...useBookingInvalidation(requestId),
  });
}

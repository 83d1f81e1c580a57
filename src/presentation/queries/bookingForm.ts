import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schema } from '../../domain/schema';
import { useApi } from '../providers/dependencies';
import { queryKeys } from './queryKeys';

export function useFormVersionQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.formVersion,
    queryFn: () => api.request('get', '/form-versions/current', {}),
  });
}

export function usePredefinedQuestionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.predefinedQuestions,
    queryFn: async () =>
      (await api.request('get', '/predefined-questions', {})).items,
  });
}

export function useCreateFormVersionMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'FormVersionInput'>) =>
      api.request('post', '/form-versions', { body }),
    onSuccess(formVersion) {
      queryClient.setQueryData(queryKeys.formVersion, formVersion);
      queryClient.invalidateQueries({ queryKey: queryKeys.studioSummary });
    },
  });
}

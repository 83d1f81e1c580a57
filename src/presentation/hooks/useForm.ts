import { type FormikConfig, type FormikValues, getIn, useFormik } from 'formik';
import { ApiError } from '../../data/api/ApiError';
import { hideToast, showError } from '../store/toastStore';

/**
 * `useFormik` that shows a rejection of `onSubmit`: under its fields when the server names
 * fields that the form has, and otherwise as a toast.
 */
export function useForm<Values extends FormikValues>(
  config: FormikConfig<Values>,
) {
  return useFormik<Values>({
    ...config,
    // Validation on blur would erase the errors that came from the server.
    validateOnBlur: false,
    onSubmit: async (values, actions) => {
      try {
        await config.onSubmit(values, actions);
      } catch (error) {
        const serverErrors =
          error instanceof ApiError ? (error.problem.errors ?? []) : [];
        const fieldErrors = serverErrors.filter(
          ({ field }) => typeof getIn(values, field) === 'string',
        );
        if (fieldErrors.length === 0) {
          showError(error);
          return;
        }
        // The failed mutation has shown the same text as a toast.
        hideToast();
        fieldErrors.forEach(({ field, message }) =>
          actions.setFieldError(field, message),
        );
      }
    },
  });
}

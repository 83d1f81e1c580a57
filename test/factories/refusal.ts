import { Refusal } from '../StubServer';

export function buildFieldRefusal(field: string, message: string): Refusal {
  return new Refusal({
    status: 422,
    code: 'validation_failed',
    detail: message,
    errors: [{ field, message }],
  });
}

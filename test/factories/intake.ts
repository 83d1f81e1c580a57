import type { Schema } from '../../src/domain/schema';

export function buildIntake(
  overrides: Partial<Schema<'Intake'>> = {},
): Schema<'Intake'> {
  return { mode: 'open', isIntakeOpen: true, waitlistCount: 0, ...overrides };
}

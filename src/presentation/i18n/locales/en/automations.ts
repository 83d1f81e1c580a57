export const automations = {} as const;

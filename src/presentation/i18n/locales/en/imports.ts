export const imports = {
  exportStarted: 'Your export is downloading in the browser',
} as const;

export const settings = { search: 'Search' } as const;

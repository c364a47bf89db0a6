export const labs = {} as const;

export const logMenu = {} as const;

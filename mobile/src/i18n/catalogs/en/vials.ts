export const vials = {} as const;

export const sos = {} as const;

export const categories = { defaultName: 'General' } as const;

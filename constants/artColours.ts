export const markColours = { ground: '#00796B', paper: '#FFFFFF', shade: '#4DD0C0' } as const;
export const stoolColours = { light: '#9A6638', dark: '#C08A55' } as const;

export const shadows = {
  card: { boxShadow: '0 3px 10px rgba(15, 23, 42, 0.05)' },
  floating: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.16)' },
  glow: { boxShadow: '0 6px 14px rgba(249, 112, 21, 0.35)' },
} as const;

export const RAFU_COLORS = { primary: '#f7a737', accent: '#0a0a0a' }

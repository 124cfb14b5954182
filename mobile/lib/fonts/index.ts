/** Phone builds embed Inter (see app.config.ts). Expo Go shows the system font instead. */
export const fontFamily = 'Inter';

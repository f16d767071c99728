/** Phones use their own typeface, which their users have sized and tuned. */
export const FONT_FAMILY: string | undefined = undefined;

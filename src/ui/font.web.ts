import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

const inter = new FontFace('Inter', `url(${interUrl})`, { weight: '100 900', display: 'swap' });
document.fonts.add(inter);

export const FONT_FAMILY: string | undefined = 'Inter, system-ui, sans-serif';
